import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import type { DeviceEvent } from '../../dev/deviceEvents';
import { STORAGE_KEYS } from '../../dev/storageKeys';

import { ApiClient, createSession } from './ApiClient';
import { seedAppStorage, type AppState } from './browser';
import { DEMO_TIME, startServers, type Servers } from './servers';

export { expect };

/** Every test without demo data starts on this Monday morning. */
export const START_TIME = '2027-03-01T09:00:00+09:00';

const SERVER_START_TIMEOUT_MS = 300_000;

export interface TestUser {
  id: string;
  authId: string;
  displayName: string;
  /** Calls the API as this user. */
  api: ApiClient;
}

type UserOptions = { role?: 'guardian' | 'staff' | 'admin'; displayName?: string; locale?: string };
type AppOptions = BrowserContextOptions & Pick<AppState, 'notificationPermission'>;

interface TestFixtures {
  /** Calls the API, `/dev/*` included, without a session. */
  api: ApiClient;
  /** Creates an account that has completed onboarding. */
  createUser: (options?: UserOptions) => Promise<TestUser>;
  /** Opens `path` on a phone of its own, signed in as `user` or, with null, signed out. */
  openApp: (user: { authId: string } | null, path?: string, options?: AppOptions) => Promise<Page>;
  /** Sets the clock of the server and of every phone. It keeps running from `instant`. */
  setClock: (instant: string) => Promise<void>;
}

export const test = base.extend<TestFixtures, { hasDemoData: boolean; servers: Servers }>({
  hasDemoData: [false, { option: true, scope: 'worker' }],

  servers: [
    async ({ hasDemoData }, provide) => {
      const frozenTime = hasDemoData ? DEMO_TIME : undefined;
      const servers = await startServers({ hasDemoData, frozenTime });
      await provide(servers);
      await servers.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  api: async ({ servers, hasDemoData }, provide) => {
    const api = new ApiClient(servers.apiUrl);
    // The demo data is for tests that only read, so it needs no reset.
    if (!hasDemoData) {
      await api.post('/dev/reset');
      await api.put('/dev/clock', { now: START_TIME });
    }
    await provide(api);
  },

  createUser: async ({ api }, provide) => {
    await provide(async (options = {}) => {
      const { user } = await api.post('/dev/users', options);
      return { ...user, api: new ApiClient(api.apiUrl, user.authId) };
    });
  },

  setClock: async ({ api, browser }, provide) => {
    await provide(async (now) => {
      await api.put('/dev/clock', { now });
      for (const context of browser.contexts()) await context.clock.setSystemTime(now);
    });
  },

  openApp: async ({ api, browser, servers }, provide) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (user, path = '/', { notificationPermission, ...options } = {}) => {
      const context = await browser.newContext({ baseURL: servers.previewUrl, ...options });
      const session = user ? await createSession(api.apiUrl, user.authId) : undefined;
      await seedAppStorage(context, { apiUrl: api.apiUrl, session, notificationPermission });
      await context.clock.setSystemTime((await api.get('/dev/clock')).now);
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Makes the API unreachable over HTTP. Unlike with `context.setOffline`, a reload still works. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const apiUrl = await page.evaluate((key) => localStorage.getItem(key), STORAGE_KEYS.apiUrl);
  if (isOffline) await page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
  else await page.unroute(`${apiUrl}/**`);
}

/** Lists what the fake adapters recorded, such as local notifications and shared files. */
export async function listDeviceEvents(page: Page): Promise<DeviceEvent[]> {
  const json = await page.evaluate((key) => localStorage.getItem(key), STORAGE_KEYS.deviceEvents);
  return JSON.parse(json ?? '[]');
}
