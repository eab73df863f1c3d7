import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { sortEntries, type DiaryDog, type DiaryEntry } from '@/domain/diaryEntries';
import { applyPendingWrites, type RecordWrite } from '@/domain/recordWrites';
import {
  createDiaryEntry,
  deleteDiaryEntry,
  listDiaryEntries,
  updateDiaryEntry,
  type DiaryEntryResponse,
} from '@/network/generated';
import { persistentQueryOptions } from '@/query/persistence';
import { queryClient } from '@/query/queryClient';
import type { WriteDefinition } from '@/services/writeQueue';

import { careKeys } from './care';
import { dogKeys } from './dogs';
import { homeKeys } from './home';
import { reportRefusedWrite, storeAcknowledgedWrite } from './recordWrites';
import { usePendingWrites } from './writeQueue';

const PAGE_SIZE = 500;
const STALE_TIME_MS = 5 * 60 * 1000;

export const diaryKeys = {
  all: ['diary'] as const,
  entries: (dogId: string) => ['diary', dogId] as const,
};

async function fetchAllEntries(dogId: string, signal: AbortSignal): Promise<DiaryEntryResponse[]> {
  const entries: DiaryEntryResponse[] = [];
  let cursor: string | null | undefined;
  do {
    const query = { cursor, limit: PAGE_SIZE };
    const { data } = await listDiaryEntries({ path: { dog_id: dogId }, query, signal });
    entries.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return entries;
}

function createEntriesQuery(dogId: string) {
  return queryOptions({
    queryKey: diaryKeys.entries(dogId),
    queryFn: ({ signal }) => fetchAllEntries(dogId, signal),
    staleTime: STALE_TIME_MS,
    ...persistentQueryOptions,
  });
}

export const diaryEntryWrite: WriteDefinition<RecordWrite<DiaryEntry>, DiaryEntryResponse> = {
  type: 'diaryEntry',
  keepsRefusal: true,

  async send({ action, record }, headers) {
    const { id, dogId, sequenceNumber, isPending, ...body } = record;
    if (action === 'create') {
      const path = { dog_id: dogId };
      return (await createDiaryEntry({ path, body: { id, ...body }, headers })).data;
    }
    const path = { dog_id: dogId, entry_id: id };
    if (action === 'update') return (await updateDiaryEntry({ path, body, headers })).data;
    await deleteDiaryEntry({ path, headers });
    return record;
  },

  async onAcknowledged(record, { action }) {
    await storeAcknowledgedWrite(diaryKeys.entries(record.dogId), { action, record });
    const queryKey = record.type === 'weight' ? dogKeys.all : careKeys.all;
    void queryClient.invalidateQueries({ queryKey });
    // Home shows a pending D-day or vaccination, so it must have the saved one before that ends.
    const homeRefetch = queryClient.invalidateQueries({ queryKey: homeKeys.all });
    if (record.type === 'dday' || record.type === 'vaccine') await homeRefetch;
  },

  onRefused: (_error, { record }) => reportRefusedWrite(diaryKeys.entries(record.dogId)),
};

/** A dog's whole diary with the queued writes applied, latest date first. */
export function useDiaryEntries(dogId: string) {
  const query = useQuery(createEntriesQuery(dogId));
  const writes = usePendingWrites(diaryEntryWrite);
  const entries = useMemo(() => {
    const dogWrites = writes.filter(({ record }) => record.dogId === dogId);
    return sortEntries(applyPendingWrites(query.data ?? [], dogWrites));
  }, [query.data, writes, dogId]);
  return { query, entries };
}

/** Caches the diaries of exactly `dogs`, so that each opens offline even if it was never viewed. */
export function useDiaryPrefetch(dogs: readonly DiaryDog[] | undefined): void {
  useQueries({ queries: dogs?.map(({ id }) => createEntriesQuery(id)) ?? [] });
  useEffect(() => {
    if (!dogs) return;
    queryClient.removeQueries({
      queryKey: diaryKeys.all,
      predicate: ({ queryKey: [, dogId] }) => dogs.every(({ id }) => id !== dogId),
    });
  }, [dogs]);
}
