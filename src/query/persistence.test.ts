import {
  MAX_CACHE_BYTES,
  persistentQueryOptions,
  restoreCache,
  startCachePersistence,
} from './persistence';
import { queryClient } from './queryClient';

const THROTTLE_INTERVAL_MS = 1_000;

function fetchQuery(
  name: string,
  queryFn: () => unknown,
  options: object = persistentQueryOptions,
) {
  return queryClient.prefetchQuery({ queryKey: [name], queryFn, staleTime: 0, ...options });
}

/** Runs `fillCache` as user-1, then empties the memory as a killed app would. */
async function persistAndKill(fillCache: () => Promise<unknown>) {
  const stopPersistence = startCachePersistence('user-1');
  await fillCache();
  await jest.advanceTimersByTimeAsync(3 * THROTTLE_INTERVAL_MS);
  stopPersistence();
  queryClient.clear();
}

// The persister's throttle outlives a test, so the fake clock must never move backwards.
let startTimeMs = 0;
beforeEach(() => {
  startTimeMs += 1_000_000_000_000;
  jest.useFakeTimers({ now: startTimeMs });
});

test('a persistent query is restored a month later', async () => {
  await persistAndKill(() => fetchQuery('diary', () => 8.2));
  jest.advanceTimersByTime(30 * 24 * 3_600_000);

  await restoreCache('user-1');

  expect(queryClient.getQueryData(['diary'])).toBe(8.2);
});

test('a query that did not opt in is not restored', async () => {
  await persistAndKill(() => fetchQuery('board', () => 1, {}));

  await restoreCache('user-1');

  expect(queryClient.getQueryData(['board'])).toBeUndefined();
});

test("another user's cache is not restored", async () => {
  await persistAndKill(() => fetchQuery('diary', () => 8.2));

  await restoreCache('user-2');

  expect(queryClient.getQueryData(['diary'])).toBeUndefined();
});

test('data is restored although its last refetch failed', async () => {
  await persistAndKill(async () => {
    await fetchQuery('diary', () => 8.2);
    await fetchQuery('diary', () => Promise.reject(new Error('offline')));
  });

  await restoreCache('user-1');

  expect(queryClient.getQueryState(['diary'])).toMatchObject({ data: 8.2, error: null });
});

test('a query that exceeds the size limit in bytes is left out, and the others are kept', async () => {
  await persistAndKill(async () => {
    await fetchQuery('diary', () => 8.2);
    await fetchQuery('large', () => '가'.repeat(MAX_CACHE_BYTES / 2));
  });

  await restoreCache('user-1');

  expect(
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryKey }) => queryKey),
  ).toEqual([['diary']]);
});
