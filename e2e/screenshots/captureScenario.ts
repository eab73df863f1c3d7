import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { STORAGE_KEYS } from '../../dev/storageKeys';
import type { Language } from '../../src/i18n/languages';
import { buildStorageEntries } from '../support/browser';

import { isFullLength, listAppearances, type Appearance } from './appearances';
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
const SCROLLED_STATES: ScreenState[] = ['invalid', 'slow', 'error'];

export interface Job extends RouteScenario {
  url: string;
  login: Login;
}

function buildJobStorage({ state, login }: Job, language: Language): Record<string, string> {
  const isDenied = state === 'denied';
  return {
    ...buildStorageEntries({
      apiUrl: login.servers.apiUrl,
      session: login.session,
      notificationPermission: isDenied ? 'denied' : 'granted',
    }),
    preferences: JSON.stringify({ state: { language }, version: 0 }),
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

async function captureAppearance(
  phone: Phone,
  job: Job,
  language: Language,
  appearance: Appearance,
): Promise<Capture> {
  const { page } = phone;
  const { state, label } = job;
  await page.emulateMedia({ colorScheme: appearance.theme });
  await page.setViewportSize({ width: appearance.width, height: appearance.height });
  await phone.waitUntilIdle();
  if (isFullLength(state, appearance)) await phone.expandViewport(getMaxCaptureHeight(appearance));
  if (SCROLLED_STATES.includes(state)) {
    await getStateMarker(page, language, state)?.evaluate((marker) =>
      marker.scrollIntoView({ block: 'nearest' }),
    );
  }
  const fileName = `${state}-${label}.png`.replace(/[^\w.]+/g, '-');
  const filePath = path.resolve(CAPTURE_DIRECTORY, language, appearance.name, fileName);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await phone.takeScreenshot());
  return { language, appearance, state, label, filePath, height: page.viewportSize()!.height };
}

/** Captures `job` in each language and appearance. Throws if it does not reach its state. */
export async function captureScenario(
  phone: Phone,
  job: Job,
  languages: Language[],
): Promise<Capture[]> {
  const { page } = phone;
  const captures: Capture[] = [];
  const appearances = listAppearances(job.state);
  const isRelaunched = job.isServerTranslated || RELAUNCHED_STATES.includes(job.state);
  await page.emulateMedia({ colorScheme: appearances[0]!.theme });
  await page.setViewportSize(appearances[0]!);
  for (const [index, language] of languages.entries()) {
    if (index === 0 || isRelaunched) await enterState(phone, job, language);
    else await phone.setLanguage(language);
    await assertState(page, language, job);
    for (const appearance of appearances) {
      captures.push(await captureAppearance(phone, job, language, appearance));
    }
    // The next language starts in the appearance that this one ended in.
    appearances.reverse();

    const { pathname } = new URL(page.url());
    if (pathname !== job.url.split('?')[0]) throw new Error(`${job.url} redirected to ${pathname}`);
    const [pageError] = await page.pageErrors();
    if (pageError) throw pageError;
  }
  return captures;
}
