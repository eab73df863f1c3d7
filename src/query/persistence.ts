import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { queryClient } from './queryClient';

/** Increment when the shape of a persisted response changes; older caches are then discarded. */
const CACHE_VERSION = 2;

/** Android cannot read back an AsyncStorage entry larger than 2 MB. */
export const MAX_CACHE_BYTES = 1_800_000;

/** Spread into a query's options to keep its data across restarts. */
export const persistentQueryOptions = { meta: { isPersistent: true }, gcTime: Infinity } as const;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isPersistentQuery(query: Query): boolean {
  // The status is ignored, because a refetch that fails offline must not evict the data.
  return query.meta?.isPersistent === true && query.state.data !== undefined;
}

function clearQueryError(query: PersistedQuery): PersistedQuery {
  const state = {
    ...query.state,
    status: 'success',
    error: null,
    fetchFailureReason: null,
  } as const;
  return { ...query, state };
}

/** Serializes the most recently updated queries that fit in MAX_CACHE_BYTES. */
function serializeCache(client: PersistedClient): string {
  const newestFirstQueries = client.clientState.queries
    .map(clearQueryError)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries: PersistedQuery[] = [];
  let totalByteCount = 0;
  for (const query of newestFirstQueries) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (totalByteCount + byteCount > MAX_CACHE_BYTES) continue;
    totalByteCount += byteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const cachePersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'queryCache',
  serialize: serializeCache,
});

function createPersistOptions(userId: string) {
  return { queryClient, persister: cachePersister, buster: `${CACHE_VERSION}:${userId}` };
}

/** Loads the stored cache if it belongs to `userId`. An unreadable cache is discarded. */
export async function restoreCache(userId: string): Promise<void> {
  await persistQueryClientRestore({
    ...createPersistOptions(userId),
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).catch(() => undefined);
}

/** Stores the cache for `userId` after each change. Returns a function that stops it. */
export function startCachePersistence(userId: string): () => void {
  return persistQueryClientSubscribe({
    ...createPersistOptions(userId),
    dehydrateOptions: { shouldDehydrateQuery: isPersistentQuery },
  });
}

export async function clearCache(): Promise<void> {
  queryClient.clear();
  await cachePersister.removeClient();
}
