import type { Browser, CDPSession, Page } from '@playwright/test';

import type { Language } from '../../src/i18n/languages';
import { PHONE_OPTIONS } from '../support/browser';
import type { Servers } from '../support/servers';
import { waitUntilRendered, waitUntilStable } from '../support/waits';

import type { Appearance } from './appearances';
import { CAPTURE_TIME } from './logins';
import { RequestInterceptor, type NetworkMode } from './RequestInterceptor';

const ACTION_TIMEOUT_MS = 20_000;
const MINUTE_MS = 60_000;
const STATIC_STYLE =
  '* { caret-color: transparent } [role=progressbar] * { animation: none !important }';

/** Runs in the page. Unlike Playwright's clock, it restarts with each load and keeps the timers. */
function startClockAt(startTimeMs: number): void {
  const getSystemTime = Date.now;
  const offsetMs = startTimeMs - getSystemTime();
  Date.now = () => getSystemTime() + offsetMs;
  window.Date = new Proxy(Date, {
    construct(target, values, subclass) {
      return Reflect.construct(target, values.length > 0 ? values : [Date.now()], subclass);
    },
  });
}

/** Runs in the page. A stalled request must outlast the captures of its scenario. */
function disableRequestTimeout(): void {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
}

/** Runs in the page, before the app. */
function replaceStorage(entries: Record<string, string>): void {
  localStorage.clear();
  Object.assign(localStorage, entries);
}

/** Runs in the page. Returns the largest height that a visible scroll view hides. */
function measureHiddenHeight(): number {
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const hiddenHeights = [...scope.querySelectorAll('div')]
    .filter((element) => element.scrollHeight > element.clientHeight)
    .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

/** Runs in the page. A sheet moves to its new position some frames after the viewport shrinks. */
function areSheetsInViewport(): boolean {
  return [...document.querySelectorAll('[role=dialog]')].every(
    (sheet) => Math.floor(sheet.getBoundingClientRect().bottom) <= innerHeight,
  );
}

export interface LaunchOptions {
  servers: Servers;
  url: string;
  storageEntries: Record<string, string>;
  networkMode: NetworkMode;
}

/** A page that is reused for many launches of the app, so that the bundle stays compiled. */
export class Phone {
  private readonly interceptor: RequestInterceptor;

  private constructor(
    readonly page: Page,
    private readonly session: CDPSession,
  ) {
    this.interceptor = new RequestInterceptor(session);
  }

  static async create(browser: Browser): Promise<Phone> {
    const page = await browser.newPage({ ...PHONE_OPTIONS, reducedMotion: 'reduce' });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await page.addInitScript(startClockAt, Date.parse(CAPTURE_TIME) + MINUTE_MS);
    await page.addInitScript(disableRequestTimeout);
    return new Phone(page, await page.context().newCDPSession(page));
  }

  /** Starts the app with nothing in its storage but `storageEntries`. */
  async launchApp({ servers, url, storageEntries, networkMode }: LaunchOptions): Promise<void> {
    const isHomeShown = url === '/';
    const storageScript = await this.page.addInitScript(replaceStorage, storageEntries);
    await this.interceptor.start(servers.apiUrl, networkMode, isHomeShown);
    await this.page.context().setOffline(false);
    await this.page.clearPageErrors();
    await this.page.goto(servers.previewUrl + url).finally(() => storageScript.dispose());
    await this.page.addStyleTag({ content: STATIC_STYLE });
    await waitUntilRendered(this.page);
    await this.waitUntilIdle();
  }

  allowWrites(): void {
    this.interceptor.mode = 'writable';
  }

  async disconnect(): Promise<void> {
    this.interceptor.mode = 'offline';
    await this.page.context().setOffline(true);
  }

  async setAppearance({ theme, width, height }: Appearance): Promise<void> {
    await this.page.emulateMedia({ colorScheme: theme });
    await this.page.setViewportSize({ width, height });
    await this.page.waitForFunction(areSheetsInViewport);
  }

  async setLanguage(language: Language): Promise<void> {
    await this.page.evaluate((changes) => window.updatePreferences(changes), { language });
  }

  /** Waits until the layout is stable and every request that is not stalled has been answered. */
  async waitUntilIdle(): Promise<void> {
    const deadlineMs = Date.now() + ACTION_TIMEOUT_MS;
    let wasBusy: boolean;
    do {
      if (Date.now() > deadlineMs)
        throw new Error(`Requests are pending after ${ACTION_TIMEOUT_MS} ms`);
      wasBusy = this.interceptor.hasPendingRequests;
      await waitUntilStable(this.page);
    } while (wasBusy || this.interceptor.hasPendingRequests);
  }

  /** Grows the viewport until nothing scrolls, up to `maxHeight`. */
  async expandViewport(maxHeight: number): Promise<void> {
    const { width, height } = this.page.viewportSize()!;
    const hiddenHeight = await this.page.evaluate(measureHiddenHeight);
    if (hiddenHeight === 0) return;
    await this.page.setViewportSize({ width, height: Math.min(height + hiddenHeight, maxHeight) });
    await this.waitUntilIdle();
  }

  /** Returns a PNG, in a quarter of the time that `page.screenshot` takes. */
  async takeScreenshot(): Promise<Buffer> {
    const { data } = await this.session.send('Page.captureScreenshot', { optimizeForSpeed: true });
    return Buffer.from(data, 'base64');
  }
}
