import { findSignInCode, type OutboxMessage } from '../../dev/testLogins';
import type { Session } from '../../src/stores/sessionStore';

/** Calls the server for a test's fixtures. Each method returns the JSON body, or throws. */
export class ApiClient {
  private accessToken?: string;

  /** With an `identifier`, the client signs in as that account when it needs to. */
  constructor(
    readonly apiUrl: string,
    private readonly identifier?: string,
  ) {}

  get = (path: string) => this.requestJson('GET', path);
  post = (path: string, body?: object) => this.requestJson('POST', path, body);
  put = (path: string, body?: object) => this.requestJson('PUT', path, body);
  patch = (path: string, body?: object) => this.requestJson('PATCH', path, body);
  delete = (path: string) => this.requestJson('DELETE', path);

  /** Returns the response whatever its status. `body` is JSON, or FormData for an upload. */
  async request(method: string, path: string, body?: object): Promise<Response> {
    const response = await this.sendRequest(method, path, body);
    if (response.status !== 401 || !this.identifier) return response;
    this.accessToken = (await createSession(this.apiUrl, this.identifier)).accessToken;
    return this.sendRequest(method, path, body);
  }

  async listOutbox(): Promise<OutboxMessage[]> {
    return (await this.get('/dev/outbox')).items;
  }

  private sendRequest(method: string, path: string, body?: object): Promise<Response> {
    const headers = new Headers();
    if (this.accessToken) headers.set('Authorization', `Bearer ${this.accessToken}`);
    if (body instanceof FormData) return fetch(this.apiUrl + path, { method, headers, body });
    if (body) headers.set('Content-Type', 'application/json');
    return fetch(this.apiUrl + path, { method, headers, body: JSON.stringify(body) });
  }

  private async requestJson(method: string, path: string, body?: object): Promise<any> {
    const response = await this.request(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
}

/** Signs in through the real flow, with the code from the outbox. */
export async function createSession(apiUrl: string, identifier: string): Promise<Session> {
  const api = new ApiClient(apiUrl);
  await api.post('/auth/request-code', { identifier });
  const code = findSignInCode(await api.listOutbox(), identifier);
  const { user, accessToken, refreshToken } = await api.post('/auth/verify', { identifier, code });
  return { userId: user.id, accessToken, refreshToken };
}
