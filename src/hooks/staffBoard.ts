import { useQuery } from '@tanstack/react-query';

import { getStaffBoard, listPendingRequests } from '@/network/generated';

import { bookingKeys } from './bookings';
import { useCursorList } from './useCursorList';

/** Socket events refresh the board at once; this interval covers a lost event. */
const REFETCH_INTERVAL_MS = 60_000;

// Under the bookings' root key, so that every booking change refetches them.
const BOARD_KEY = [...bookingKeys.all, 'board'] as const;

export const staffBoardKeys = {
  all: BOARD_KEY,
  day: (date: string) => [...BOARD_KEY, date] as const,
  requests: [...BOARD_KEY, 'requests'] as const,
};

export function useStaffBoard(date: string) {
  return useQuery({
    queryKey: staffBoardKeys.day(date),
    queryFn: async () => (await getStaffBoard({ query: { date } })).data,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function usePendingRequestList(isEnabled: boolean) {
  return useCursorList({
    queryKey: staffBoardKeys.requests,
    fetchPage: (cursor) => listPendingRequests({ query: { cursor } }),
    enabled: isEnabled,
  });
}
