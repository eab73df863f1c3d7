import type { Page, Route } from '@playwright/test';

import { ApiClient } from '../support/ApiClient';
import {
  buildRouteUrl,
  getRouteIdentifier,
  hasRouteParameter,
  resolveRouteUrl,
  type AppRoute,
} from '../support/routeCatalog';

export const SCREEN_STATES = ['content', 'empty', 'loading', 'error', 'offline', 'gone'] as const;

export type ScreenState = (typeof SCREEN_STATES)[number];

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** The requests that a signed-in app needs before it can show any route. */
const SESSION_PATH = /^\/(me|auth\/.*)$/;

const REQUEST_HANDLERS: Partial<Record<ScreenState, (route: Route) => unknown>> = {
  loading: () => undefined,
  error: (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  offline: (route) => route.abort('internetdisconnected'),
};

export function isStateApplicable(state: ScreenState, route: AppRoute): boolean {
  if (state === 'content') return true;
  if (state === 'gone') return hasRouteParameter(route);
  if (state === 'empty') return route.login === 'guardian' && !hasRouteParameter(route);
  return route.login !== 'none' && route.login !== 'new';
}

/** Returns the account and the URL that show `route` in `state`. */
export async function resolveTarget(state: ScreenState, route: AppRoute, apiUrl: string) {
  const identifier: string | null =
    state === 'empty'
      ? (await new ApiClient(apiUrl).post('/dev/users', {})).user.authId
      : getRouteIdentifier(route.login);
  const url =
    state === 'gone' ? buildRouteUrl(route, UNKNOWN_ID) : await resolveRouteUrl(route, apiUrl);
  return { identifier, url };
}

/** Stalls or fails the route's own requests, for the states that need it. */
export async function interceptRequests(page: Page, state: ScreenState, apiUrl: string) {
  const handleRequest = REQUEST_HANDLERS[state];
  if (!handleRequest) return;
  await page.route(
    (url) => url.origin === apiUrl && !SESSION_PATH.test(url.pathname),
    handleRequest,
  );
}
