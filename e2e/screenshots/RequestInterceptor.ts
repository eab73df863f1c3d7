import type { CDPSession } from '@playwright/test';

/** What happens to the requests of the route under capture. */
export type NetworkMode = 'online' | 'stalled' | 'failing' | 'offline' | 'writable';

/** The requests that a signed-in app needs before it can show any route. */
const SESSION_PATH = '/me';
const SOCKET_PATH = '/socket.io/';

/** Home is mounted beneath every route, where its content would double the cost of a render. */
const HOME_PATH = '/home';

/** POST requests that change nothing. */
const READ_ONLY_PATH = /estimate$/;

const SERVER_ERROR = {
  responseCode: 500,
  responseHeaders: [
    { name: 'Content-Type', value: 'application/json' },
    { name: 'Access-Control-Allow-Origin', value: '*' },
  ],
  body: btoa(JSON.stringify({ code: 'internal_error' })),
};

/**
 * Applies a NetworkMode to API requests. It uses the DevTools protocol because `page.route`
 * disables the cache, which makes every load of the bundle slower.
 *
 * Unless the mode is `writable`, a write is never answered. That shows the `slow` state, and keeps
 * the data the same for all workers.
 */
export class RequestInterceptor {
  mode: NetworkMode = 'online';
  private isHomeShown = false;
  private readonly pendingRequestIds = new Set<string>();

  constructor(private readonly session: CDPSession) {
    session.on('Fetch.requestPaused', ({ requestId, networkId, request }) => {
      // The command fails when the page has already cancelled the request.
      this.handleRequest(requestId, networkId, request).catch(() => undefined);
    });
    session.on('Page.frameNavigated', () => this.pendingRequestIds.clear());
    session.on('Network.loadingFinished', ({ requestId }) =>
      this.pendingRequestIds.delete(requestId),
    );
    session.on('Network.loadingFailed', ({ requestId }) =>
      this.pendingRequestIds.delete(requestId),
    );
  }

  get hasPendingRequests(): boolean {
    return this.pendingRequestIds.size > 0;
  }

  async start(apiUrl: string, mode: NetworkMode, isHomeShown: boolean): Promise<void> {
    this.mode = mode;
    this.isHomeShown = isHomeShown;
    await this.session.send('Page.enable');
    await this.session.send('Network.enable');
    await this.session.send('Fetch.enable', { patterns: [{ urlPattern: `${apiUrl}/*` }] });
  }

  private async handleRequest(
    requestId: string,
    networkId: string | undefined,
    { method, url }: { method: string; url: string },
  ): Promise<unknown> {
    const { pathname } = new URL(url);
    if (this.mode === 'offline') {
      return this.session.send('Fetch.failRequest', {
        requestId,
        errorReason: 'InternetDisconnected',
      });
    }
    if (method === 'OPTIONS' || pathname === SOCKET_PATH) {
      return this.session.send('Fetch.continueRequest', { requestId });
    }
    const isWrite = method !== 'GET' && !READ_ONLY_PATH.test(pathname);
    if (isWrite && this.mode !== 'writable') return;
    const mode = pathname === SESSION_PATH ? 'online' : this.mode;
    if (mode === 'stalled' || (pathname === HOME_PATH && !this.isHomeShown)) return;
    if (networkId) this.pendingRequestIds.add(networkId);
    return mode === 'failing'
      ? this.session.send('Fetch.fulfillRequest', { requestId, ...SERVER_ERROR })
      : this.session.send('Fetch.continueRequest', { requestId });
  }
}
