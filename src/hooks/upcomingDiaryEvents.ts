import { listUpcomingEvents, type DiaryDog, type DiaryEvent } from '@/domain/diaryEntries';
import { applyPendingWrites } from '@/domain/recordWrites';
import type { DiaryEntryResponse } from '@/network/generated';

import { diaryEntryWrite } from './diaryEntries';
import { useToday } from './useNow';
import { usePendingWrites } from './writeQueue';

/** Derives Home's D-days and due vaccinations from its response and the queued writes. */
export function useUpcomingDiaryEvents(
  dogs: readonly DiaryDog[],
  entries: readonly DiaryEntryResponse[],
): DiaryEvent[] {
  const writes = usePendingWrites(diaryEntryWrite);
  return listUpcomingEvents(dogs, applyPendingWrites(entries, writes), useToday());
}
