import { existsSync } from 'node:fs';

import type { BrowserContext, BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { STORAGE_KEYS } from '../../dev/storageKeys';
import type { Session } from '../../src/stores/sessionStore';

const CHROMIUM_PATHS = [
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/usr/bin/google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const BROWSER_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? CHROMIUM_PATHS.find(existsSync),
};

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Asia/Seoul',
  hasTouch: true,
} satisfies BrowserContextOptions;

export interface AppState {
  apiUrl: string;
  session?: Session;
  notificationPermission?: 'granted' | 'denied' | 'undetermined';
}

export function buildStorageEntries(state: AppState): Record<string, string> {
  return {
    [STORAGE_KEYS.apiUrl]: state.apiUrl,
    [STORAGE_KEYS.isToolbarHidden]: 'true',
    [STORAGE_KEYS.notificationPermission]: state.notificationPermission ?? 'granted',
    [STORAGE_KEYS.session]: state.session ? JSON.stringify(state.session) : '',
  };
}

/** Fills the app's storage before its first start. A reload keeps what the app stored since. */
export async function seedAppStorage(context: BrowserContext, state: AppState): Promise<void> {
  const entries = buildStorageEntries(state);
  await context.addInitScript((initialEntries) => {
    if (location.protocol === 'http:' && localStorage.length === 0) {
      Object.assign(localStorage, initialEntries);
    }
  }, entries);
}

/** Sets the phone's text size (2 is 200%) from the next page load. Call after `seedAppStorage`. */
export async function setFontScale(context: BrowserContext, fontScale: number): Promise<void> {
  await context.addInitScript(
    ([key, value]) => {
      if (location.protocol === 'http:') localStorage.setItem(key, value);
    },
    [STORAGE_KEYS.fontScale, String(fontScale)] as const,
  );
}
