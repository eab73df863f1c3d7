import { hashKey, type QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/query/queryClient';

const MIN_INTERVAL_MS = 800;

export type ScheduleRefetch = (queryKey: QueryKey) => void;

async function refetchAfterCurrentFetch(queryKey: QueryKey): Promise<void> {
  // A request in flight may have been answered before the change, and cancelling it on every
  // event would starve a slow connection. So it completes first.
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** Refetches at once, and merges the calls that follow within a short interval into one more. */
export function createRefetchScheduler(): ScheduleRefetch {
  const runningHashes = new Set<string>();
  const requestedHashes = new Set<string>();

  return async function scheduleRefetch(queryKey) {
    const hash = hashKey(queryKey);
    requestedHashes.add(hash);
    if (runningHashes.has(hash)) return;
    runningHashes.add(hash);
    while (requestedHashes.delete(hash)) {
      await refetchAfterCurrentFetch(queryKey);
      await new Promise((resolve) => setTimeout(resolve, MIN_INTERVAL_MS));
    }
    runningHashes.delete(hash);
  };
}
