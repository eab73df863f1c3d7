import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, isCancel, type AxiosInstance } from 'axios';

import { getSession, setSession, type Session } from '@/stores/sessionStore';

import { createOfflineError, hasErrorCode, hasErrorStatus, toApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

type Tokens = Pick<Session, 'accessToken' | 'refreshToken'>;

function createInstance(): AxiosInstance {
  return create({ timeout: REQUEST_TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });
}

/** Sends no access token. Rejects with ApiError, and records whether the server is reachable. */
export const anonymousClient = createInstance();

/** The generated SDK's client: `anonymousClient` plus the access token and its refresh. */
export const apiClient = createInstance();

export function setApiUrl(apiUrl: string): void {
  anonymousClient.defaults.baseURL = apiUrl;
  apiClient.defaults.baseURL = apiUrl;
}

export function getApiUrl(): string {
  return apiClient.defaults.baseURL ?? '';
}

export function createBearerHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

function recordResponse<Response>(response: Response): Response {
  onlineManager.setOnline(true);
  return response;
}

function throwApiError(error: unknown): never {
  if (!isAxiosError(error) || isCancel(error)) throw error;
  const apiError = toApiError(error);
  if (apiError.code === 'offline') onlineManager.setOnline(false);
  if (apiError.status !== null) onlineManager.setOnline(true);
  throw apiError;
}

async function rotateTokens(session: Session): Promise<void> {
  const isSessionCurrent = () => getSession()?.refreshToken === session.refreshToken;
  try {
    const { data } = await anonymousClient.post<Tokens>('/auth/refresh', undefined, {
      headers: createBearerHeaders(session.refreshToken),
    });
    const { accessToken, refreshToken } = data;
    if (isSessionCurrent()) setSession({ userId: session.userId, accessToken, refreshToken });
  } catch (error) {
    // Only a refusal ends the session; a network failure never does.
    if (hasErrorStatus(error, 401) && isSessionCurrent()) setSession(null);
    throw hasErrorCode(error, 'timeout') ? createOfflineError() : error;
  }
}

let pendingRefresh: Promise<void> | null = null;

/** Rotates the session's tokens. Concurrent callers share one request. */
export async function refreshSession(): Promise<void> {
  const session = getSession();
  if (!session) return;
  pendingRefresh ??= rotateTokens(session).finally(() => {
    pendingRefresh = null;
  });
  await pendingRefresh;
}

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    /** The session that authorized the request. */
    session?: Session;
  }
}

/** Repeats a request once with a fresh access token after a 401. */
async function retryUnauthorizedRequest(error: unknown) {
  if (!isAxiosError(error) || error.response?.status !== 401 || !error.config?.session) {
    return throwApiError(error);
  }
  const { session: requestSession, headers } = error.config;
  if (getSession()?.accessToken === requestSession.accessToken) await refreshSession();
  const session = getSession();
  // A request is never repeated on behalf of another user.
  if (session?.userId !== requestSession.userId) return throwApiError(error);
  headers.set(createBearerHeaders(session.accessToken));
  return anonymousClient.request(error.config);
}

anonymousClient.interceptors.response.use(recordResponse, throwApiError);

apiClient.interceptors.request.use(
  (config) => {
    const session = getSession();
    if (session && !config.headers.has('Authorization')) {
      config.headers.set(createBearerHeaders(session.accessToken));
      config.session = session;
    }
    return config;
  },
  null,
  { synchronous: true },
);
apiClient.interceptors.response.use(recordResponse, retryUnauthorizedRequest);

/** Called by the generated client; see `runtimeConfigPath` in openapi-ts.config.mjs. */
export function createClientConfig<Config>(config: Config): Config & { axios: AxiosInstance } {
  return { ...config, axios: apiClient };
}
