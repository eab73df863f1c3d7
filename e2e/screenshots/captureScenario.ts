import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { STORAGE_KEYS } from '../../dev/storageKeys';
import type { Language } from '../../src/i18n/languages';
import { buildStorageEntries } from '../support/browser';

import { isFullLength, listAppearanceGroups, type Appearance } from './appearances';
import { CAPTURE_DIRECTORY, getMaxCaptureHeight, type Capture } from './contactSheets';
import { performStep } from './controls';
import type { Login } from './logins';
import type { Phone } from './Phone';
import type { NetworkMode } from './RequestInterceptor';
import type { ScreenState } from './scenarios/definitions';
import type { RouteScenario } from './scenarios/listScenarios';
import { assertState, getStateMarker } from './stateMarkers';

const NETWORK_MODES: Partial<Record<ScreenState, NetworkMode>> = {
  loading: 'stalled',
  error: 'failing',
};

/** These states translate their message once, when it appears, so each language needs a launch. */
const RELAUNCHED_STATES: ScreenState[] = ['invalid', 'denied', 'confirmation'];

/** In these states the marker can be below the fold. */
const SCROLLED_STATES: ScreenState[] = ['invalid', 'slow'];

export interface Job extends RouteScenario {
  url: string;
  login: Login;
}

/** Runs in the page. `scrollIntoView` would also shift containers that only clip, such as a sheet. */
function scrollToCenter(element: Element): void {
  let view = element.parentElement;
  while (view && getComputedStyle(view).overflowY !== 'auto') view = view.parentElement;
  if (!view) return;
  const offset = element.getBoundingClientRect().top - view.getBoundingClientRect().top;
  view.scrollTop += offset - view.clientHeight / 2;
}

function buildJobStorage({ state, login }: Job, language: Language): Record<string, string> {
  const isDenied = state === 'denied';
  return {
    ...buildStorageEntries({
      apiUrl: login.servers.apiUrl,
      session: login.session,
      notificationPermission: isDenied ? 'denied' : 'granted',
    }),
    preferences: JSON.stringify({ state: { language }, version: 1 }),
    ...(isDenied && { [STORAGE_KEYS.isMediaDenied]: 'true' }),
    ...(state === 'large-text' && { [STORAGE_KEYS.fontScale]: '2' }),
  };
}

async function enterState(phone: Phone, job: Job, language: Language): Promise<void> {
  const { state, url, login, steps = [] } = job;
  if (job.isServerTranslated) await login.api.patch('/me', { locale: language });
  await phone.launchApp({
    servers: login.servers,
    url,
    storageEntries: buildJobStorage(job, language),
    networkMode: NETWORK_MODES[state] ?? 'online',
  });
  // Some fields are validated only by the server, which refuses the write.
  if (state === 'invalid') phone.allowWrites();
  for (const step of steps) {
    await performStep(phone.page, language, step);
    await phone.waitUntilIdle();
  }
  if (state === 'offline') {
    await assertState(phone.page, language, { ...job, state: 'content' });
    await phone.disconnect();
  }
}

/** Returns the name of the job's picture, such as `invalid-dogs-new.png`. */
export function getFileName({ state, label }: Job): string {
  return `${`${state} ${label}`.match(/\w+/g)?.join('-')}.png`;
}

async function captureAppearance(
  phone: Phone,
  job: Job,
  language: Language,
  appearance: Appearance,
): Promise<Capture> {
  const { page } = phone;
  const { state, label } = job;
  await phone.setAppearance(appearance);
  await phone.waitUntilIdle();
  if (isFullLength(state, appearance)) await phone.expandViewport(getMaxCaptureHeight(appearance));
  if (SCROLLED_STATES.includes(state)) {
    await getStateMarker(page, language, state)?.evaluate(scrollToCenter);
  }
  const filePath = path.resolve(CAPTURE_DIRECTORY, language, appearance.name, getFileName(job));
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await phone.takeScreenshot());
  return { language, appearance, state, label, filePath, height: page.viewportSize()!.height };
}

async function assertRouteIntact({ page }: Phone, { url }: Job): Promise<void> {
  const { pathname } = new URL(page.url());
  if (pathname !== url.split('?')[0]) throw new Error(`${url} redirected to ${pathname}`);
  const [pageError] = await page.pageErrors();
  if (pageError) throw pageError;
}

/** Launches the app once, then changes its language and appearance in place. */
async function captureLaunch(phone: Phone, job: Job, languages: Language[]): Promise<Capture[]> {
  const captures: Capture[] = [];
  const appearanceGroups = listAppearanceGroups(job.state);
  const languageOrder = [...languages];
  await phone.setAppearance(appearanceGroups[0]![0]!);
  await enterState(phone, job, languageOrder[0]!);
  // Each change costs a render, a theme's the most. Reversing makes a pass start where the last ended.
  for (const appearances of appearanceGroups) {
    for (const [index, language] of languageOrder.entries()) {
      if (index > 0) await phone.setLanguage(language);
      await assertState(phone.page, language, job);
      for (const appearance of appearances) {
        captures.push(await captureAppearance(phone, job, language, appearance));
      }
    }
    languageOrder.reverse();
  }
  await assertRouteIntact(phone, job);
  return captures;
}

/** Captures `job` in each language and appearance. Throws if it does not reach its state. */
export async function captureScenario(
  phone: Phone,
  job: Job,
  languages: Language[],
): Promise<Capture[]> {
  const hasFixedMessage = RELAUNCHED_STATES.includes(job.state) && job.steps !== undefined;
  if (!hasFixedMessage && !job.isServerTranslated) return captureLaunch(phone, job, languages);
  const captures: Capture[] = [];
  for (const language of languages) captures.push(...(await captureLaunch(phone, job, [language])));
  return captures;
}
