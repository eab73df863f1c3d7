import { useQuery } from '@tanstack/react-query';

import { getStaffBoard, listPendingRequests } from '@/network/generated';

import { bookingKeys } from './bookings';
import { useCursorList } from './useCursorList';

/** Socket events refresh the board at once; this interval covers a lost event. */
const BOARD_REFRESH_MS = 60_000;

// Under the bookings' root key, so that every booking change refetches them.
const staffBoardKeys = {
  day: (date: string) => [...bookingKeys.all, 'board', date] as const,
  requests: [...bookingKeys.all, 'board', 'requests'] as const,
};

export function useStaffBoard(date: string) {
  return useQuery({
    queryKey: staffBoardKeys.day(date),
    queryFn: async () => (await getStaffBoard({ query: { date } })).data,
    refetchInterval: BOARD_REFRESH_MS,
  });
}

export function usePendingRequestList(enabled: boolean) {
  return useCursorList({
    queryKey: staffBoardKeys.requests,
    fetchPage: (cursor) => listPendingRequests({ query: { cursor } }),
    enabled,
  });
}
