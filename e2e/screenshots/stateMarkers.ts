import type { Locator, Page } from '@playwright/test';

import type { Language } from '../../src/i18n/languages';
import { getLoadingIndicators } from '../support/waits';

import { getByKeys } from './controls';
import type { ScreenState, TranslationKey } from './scenarios/definitions';
import type { RouteScenario } from './scenarios/listScenarios';

const FAILURE_TITLES: TranslationKey[] = ['ui:errorTitle', 'ui:offlineTitle', 'common:crash.title'];

/** For a state, the element that only that state shows. */
const MARKERS: Partial<Record<ScreenState, (page: Page, language: Language) => Locator>> = {
  loading: getLoadingIndicators,
  error: (page, language) => getByKeys(page, language, 'ui:errorTitle'),
  offline: (page, language) => getByKeys(page, language, 'ui:connectionBanner'),
  gone: (page, language) => getByKeys(page, language, 'ui:unavailableTitle'),
  slow: (page) => page.locator('[aria-busy=true]:visible'),
  invalid: (page) => page.locator('[role=alert]:visible'),
  denied: (page, language) => getByKeys(page, language, 'ui:openSettings'),
  confirmation: (page) => page.getByRole('dialog'),
};

export function getStateMarker(
  page: Page,
  language: Language,
  state: ScreenState,
): Locator | undefined {
  return MARKERS[state]?.(page, language).first();
}

/** Throws unless the page shows the scenario's state, and no skeleton or failure besides it. */
export async function assertState(
  page: Page,
  language: Language,
  scenario: RouteScenario,
): Promise<void> {
  const { state, expectedText, route } = scenario;
  if (state === 'empty' && !expectedText) throw new Error('An empty state needs expectedText');
  await page.locator(`html[lang=${language}]`).waitFor({ state: 'attached' });
  await getStateMarker(page, language, state)?.waitFor();
  if (expectedText) await getByKeys(page, language, expectedText).first().waitFor();
  if (state !== 'loading' && state !== 'slow') {
    await getLoadingIndicators(page).first().waitFor({ state: 'hidden' });
  }
  if (state === 'error' || state === 'gone' || route.pattern === '/+not-found') return;
  const failures = getByKeys(page, language, ...FAILURE_TITLES, 'ui:unavailableTitle');
  const [failureTitle] = await failures.allTextContents();
  if (failureTitle) throw new Error(`The page shows "${failureTitle}"`);
}
