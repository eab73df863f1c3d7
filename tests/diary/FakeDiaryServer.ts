import type { DiaryEntryResponse } from '@/network/generated';
import {
  createErrorResponse,
  createNetworkError,
  createPage,
  mockApi,
  type RecordedRequest,
} from '@/testing/mockApi';

const ENTRIES_PATH = '/dogs/:dogId/diary-entries';

/** The diary endpoints with the server's rules for tokens, idempotency keys and ids. */
export class FakeDiaryServer {
  readonly entries = new Map<string, DiaryEntryResponse>();
  accessToken = 'access-token';
  isReachable = true;
  /** The next write is applied, but its response never arrives. */
  dropsNextResponse = false;
  private readonly responseByKey = new Map<string | null, object>();

  constructor(initialEntries: DiaryEntryResponse[] = []) {
    for (const entry of initialEntries) this.entries.set(entry.id, entry);
    mockApi('POST /auth/refresh', () => ({ accessToken: this.accessToken, refreshToken: 'next' }));
    mockApi('GET /health', () => (this.isReachable ? {} : createNetworkError()));
    mockApi(`GET ${ENTRIES_PATH}`, () =>
      this.isReachable ? createPage([...this.entries.values()]) : createNetworkError(),
    );
    mockApi(`POST ${ENTRIES_PATH}`, (request) =>
      this.handleWrite(request, () =>
        this.entries.has(request.body.id)
          ? createErrorResponse(409, 'conflict')
          : this.storeEntry(request.body.id, request),
      ),
    );
    mockApi(`PUT ${ENTRIES_PATH}/:id`, (request) =>
      this.handleWrite(request, () =>
        this.entries.has(String(request.params.id))
          ? this.storeEntry(String(request.params.id), request)
          : createErrorResponse(404, 'not_found'),
      ),
    );
    mockApi(`DELETE ${ENTRIES_PATH}/:id`, (request) =>
      this.handleWrite(request, () => {
        this.entries.delete(String(request.params.id));
        return {};
      }),
    );
  }

  listWeights(): (number | null)[] {
    return [...this.entries.values()].map(({ valueKg }) => valueKg);
  }

  private storeEntry(id: string, { body, params }: RecordedRequest): DiaryEntryResponse {
    const entry = { ...body, id, dogId: params.dogId, sequenceNumber: this.responseByKey.size + 1 };
    this.entries.set(id, entry);
    return entry;
  }

  private handleWrite({ headers }: RecordedRequest, applyWrite: () => object): object {
    if (!this.isReachable) return createNetworkError();
    if (headers.get('Authorization') !== `Bearer ${this.accessToken}`) {
      return createErrorResponse(401, 'token_expired');
    }
    const key = headers.get('Idempotency-Key');
    const response = this.responseByKey.get(key) ?? applyWrite();
    this.responseByKey.set(key, response);
    if (!this.dropsNextResponse) return response;
    this.dropsNextResponse = false;
    return createNetworkError();
  }
}
