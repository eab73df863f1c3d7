import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser, type Page } from '@playwright/test';

import { createSession } from '../support/ApiClient';
import { BROWSER_OPTIONS, PHONE_OPTIONS, seedAppStorage } from '../support/browser';
import buildPreview from '../support/previewBuild';
import { startServers, type Servers } from '../support/servers';

export const OUTPUT_DIRECTORY = 'screenshots';

const SHEET_COLUMN_COUNT = 5;

export interface Variant {
  language: string;
  theme: 'light' | 'dark';
  width: number;
  height: number;
}

export interface Capture {
  label: string;
  image: Buffer;
}

/** Runs `callback` with a browser, and with servers that hold the demo data. */
export async function runWithDemoApp(
  callback: (browser: Browser, servers: Servers) => Promise<void>,
): Promise<void> {
  buildPreview();
  const servers = await startServers({ hasDemoData: true });
  try {
    const browser = await chromium.launch(BROWSER_OPTIONS);
    await callback(browser, servers).finally(() => browser.close());
  } finally {
    await servers.stop();
  }
}

/** Opens a blank page on a new phone. A null `identifier` leaves it signed out. */
export async function openPhone(
  browser: Browser,
  { apiUrl, previewUrl }: Servers,
  identifier: string | null,
  { language, theme, width, height }: Variant,
): Promise<Page> {
  const context = await browser.newContext({
    ...PHONE_OPTIONS,
    baseURL: previewUrl,
    locale: language,
    colorScheme: theme,
    viewport: { width, height },
  });
  const session = identifier ? await createSession(apiUrl, identifier) : undefined;
  await seedAppStorage(context, { apiUrl, session });
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`${page.url()}: ${error.stack}`));
  return page;
}

/** Writes `captures` side by side, with their labels, to one image. Returns its path. */
export async function writeContactSheet(browser: Browser, name: string, captures: Capture[]) {
  const figures = captures.map(
    ({ label, image }) =>
      `<div><p>${label.replaceAll('<', '&lt;')}</p><img src="data:image/png;base64,${image.toString('base64')}"></div>`,
  );
  const columnCount = Math.min(captures.length, SHEET_COLUMN_COUNT);
  const page = await browser.newPage();
  await page.setContent(`<style>
    main { display: inline-grid; grid-template-columns: repeat(${columnCount}, min-content); gap: 12px; padding: 12px; background: #c5d2d6 }
    p { margin: 0 0 4px; font: 14px system-ui; overflow-wrap: anywhere }
    img { display: block; border-radius: 16px }
  </style><main>${figures.join('')}</main>`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const sheetPath = path.resolve(OUTPUT_DIRECTORY, `${name}.png`);
  await page.locator('main').screenshot({ path: sheetPath });
  await page.close();
  return sheetPath;
}
