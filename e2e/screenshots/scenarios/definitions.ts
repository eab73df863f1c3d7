import type { ParseKeys } from 'i18next';

import type { en } from '../../../src/i18n/locales/en';
import type { AppRoute } from '../../support/routeCatalog';

export const SCREEN_STATES = [
  'content',
  'empty',
  'loading',
  'error',
  'offline',
  'gone',
  'slow',
  'invalid',
  'denied',
  'confirmation',
  'large-text',
] as const;

export type ScreenState = (typeof SCREEN_STATES)[number];

/** A key with its namespace, such as `common:actions.save`. */
export type TranslationKey = Extract<ParseKeys<(keyof typeof en)[]>, `${string}:${string}`>;

/**
 * `unnamed` has given its consents but no display name. The `empty…` accounts belong to a venue
 * without demo data, where only `emptyOwner` has a dog and has blocked a user.
 */
export type Account = AppRoute['login'] | 'unnamed' | 'emptyGuardian' | 'emptyOwner' | 'emptyAdmin';

export type Step =
  | { action: 'press'; key: TranslationKey }
  | { action: 'pressText'; text: string }
  | { action: 'fill'; key: TranslationKey; value: string };

export interface Scenario {
  state: ScreenState;
  /** Distinguishes the scenarios of one route and state. */
  name?: string;
  /** Defaults to the route's login; in the `empty` state, to its counterpart without data. */
  account?: Account;
  /** Replaces the route's URL. Its parameters are those of routeCatalog.ts. */
  url?: string;
  steps?: Step[];
  /** A text that proves the state was reached. Required in the `empty` state. */
  expectedText?: TranslationKey;
}

export interface RouteDefinition {
  /** The route renders without a request of its own, so it has no loading or error state. */
  isStatic?: boolean;
  /** The server writes the route's text, in the account's stored language. */
  isServerTranslated?: boolean;
  /** The scenarios beyond those that listScenarios.ts derives for every route. */
  scenarios?: Scenario[];
}

export type RouteTable = Record<string, RouteDefinition>;

/** Presses the first control with this label, in the top sheet if one is open. */
export const press = (key: TranslationKey): Step => ({ action: 'press', key });

/** Like `press`, for a text that is not translated, such as a dog's name or a day of the month. */
export const pressText = (text: string): Step => ({ action: 'pressText', text });

export const fill = (key: TranslationKey, value: string): Step => ({ action: 'fill', key, value });

export const SAVE = press('common:actions.save');
export const DELETE = press('common:actions.delete');
export const TAKE_PHOTO = press('media:picker.takePhoto');
