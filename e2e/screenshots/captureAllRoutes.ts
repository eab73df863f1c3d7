/** Captures every route into contact sheets; see docs/development.md. */
import { parseArgs } from 'node:util';

import type { Browser } from '@playwright/test';

import { LANGUAGES } from '../../src/i18n/languages';
import { listAppRoutes, type AppRoute } from '../support/routeCatalog';
import type { Servers } from '../support/servers';
import { waitUntilRendered, waitUntilSettled } from '../support/waits';

import { openPhone, runWithDemoApp, writeContactSheet, type Capture } from './capture';
import {
  interceptRequests,
  isStateApplicable,
  resolveTarget,
  SCREEN_STATES,
  type ScreenState,
} from './screenStates';

const ROUTES_PER_SHEET = 10;

const APPEARANCES = [
  { theme: 'light', width: 390, height: 844 },
  { theme: 'dark', width: 390, height: 844 },
  { theme: 'dark', width: 320, height: 640 },
  { theme: 'light', width: 320, height: 640 },
] as const;

const { values: options } = parseArgs({
  options: {
    language: { type: 'string', multiple: true, default: [...LANGUAGES] },
    state: { type: 'string', multiple: true, default: [...SCREEN_STATES] },
    route: { type: 'string', default: '' },
  },
});

interface Job {
  browser: Browser;
  servers: Servers;
  language: string;
  state: ScreenState;
}

/** Opens `route` once and returns one capture for each of APPEARANCES. */
async function captureRoute(route: AppRoute, job: Job): Promise<Capture[]> {
  const { browser, servers, language, state } = job;
  const { identifier, url } = await resolveTarget(state, route, servers.apiUrl);
  const page = await openPhone(browser, servers, identifier, { language, ...APPEARANCES[0] });
  try {
    await interceptRequests(page, state, servers.apiUrl);
    await page.goto(url);
    if (state !== 'loading') await waitUntilSettled(page);
    const captures: Capture[] = [];
    for (const { theme, width, height } of APPEARANCES) {
      await page.emulateMedia({ colorScheme: theme });
      await page.setViewportSize({ width, height });
      await waitUntilRendered(page);
      captures.push({ label: route.pattern, image: await page.screenshot() });
    }
    const { pathname } = new URL(page.url());
    if (pathname !== url.split('?')[0]) throw new Error(`${url} redirected to ${pathname}`);
    if ((await page.pageErrors()).length > 0) throw new Error(`${url} threw an uncaught error`);
    return captures;
  } finally {
    await page.context().close();
  }
}

async function captureSheets(routes: AppRoute[], sheetNumber: number, job: Job): Promise<void> {
  const capturesByRoute: Capture[][] = [];
  for (const route of routes) {
    try {
      capturesByRoute.push(await captureRoute(route, job));
    } catch (error) {
      console.error(`Missing ${route.pattern} (${job.language}, ${job.state}): ${error}`);
      process.exitCode = 1;
    }
  }
  if (capturesByRoute.length === 0) return;
  for (const [index, { theme, width }] of APPEARANCES.entries()) {
    const name = [job.state, job.language, theme, width, sheetNumber].join('-');
    const captures = capturesByRoute.map((routeCaptures) => routeCaptures[index]);
    console.log(await writeContactSheet(job.browser, name, captures));
  }
}

void runWithDemoApp(async (browser, servers) => {
  const selectedRoutes = listAppRoutes().filter(({ pattern }) => pattern.match(options.route));
  for (const state of SCREEN_STATES.filter((name) => options.state.includes(name))) {
    const routes = selectedRoutes.filter((route) => isStateApplicable(state, route));
    for (const language of options.language) {
      for (let offset = 0; offset < routes.length; offset += ROUTES_PER_SHEET) {
        const sheetRoutes = routes.slice(offset, offset + ROUTES_PER_SHEET);
        const sheetNumber = offset / ROUTES_PER_SHEET + 1;
        await captureSheets(sheetRoutes, sheetNumber, { browser, servers, language, state });
      }
    }
  }
});
