import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/native';

export const API_URL = 'http://api.test';

/** Requests without a handler receive a 404, so that no test reaches the network. */
export const mockServer = setupServer(
  http.get(`${API_URL}/health`, () => HttpResponse.json({})),
  http.all('*', () => createErrorResponse(404, 'not_found')),
);

export interface RecordedRequest {
  params: Record<string, unknown>;
  query: Record<string, string>;
  headers: Headers;
  body: any;
}

type Reply = JsonBodyType | Response;
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

/**
 * Answers `route` (such as `POST /dogs/:dogId/invites`) with a JSON body, a Response, or the
 * result of a function. Returns the list to which matching requests are appended.
 */
export function mockApi(
  route: Route,
  reply: Reply | ((request: RecordedRequest) => Reply | Promise<Reply>) = {},
): RecordedRequest[] {
  const [method = '', path] = route.split(' ');
  const createHandler = http[method.toLowerCase() as 'get'];
  const requests: RecordedRequest[] = [];
  mockServer.use(
    createHandler(`${API_URL}${path}`, async ({ request, params }) => {
      const recordedRequest = {
        params,
        query: Object.fromEntries(new URL(request.url).searchParams),
        headers: request.headers,
        body: await request.json().catch(() => undefined),
      };
      requests.push(recordedRequest);
      const result = typeof reply === 'function' ? await reply(recordedRequest) : reply;
      return result instanceof Response ? result.clone() : HttpResponse.json(result);
    }),
  );
  return requests;
}

export function createErrorResponse(status: number, code: string, details: object = {}): Response {
  return HttpResponse.json({ code, message: code, details }, { status });
}

export function createNetworkError(): Response {
  return HttpResponse.error();
}

/** Fails every request, until a later `mockApi` or `mockServer.resetHandlers()`. */
export function mockUnreachableServer(): void {
  mockServer.use(http.all('*', createNetworkError));
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
