import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createCareLogs,
  deleteCareLog,
  getCareLogRoster,
  listDogCareLogs,
  updateCareLog,
  type CareLog,
  type CareLogValues,
} from '@/network/generated';

import { staffBoardKeys } from './staffBoard';
import { useApiMutation } from './useApiMutation';
import { useCursorList, type CursorList } from './useCursorList';

export const careLogKeys = {
  all: ['careLogs'] as const,
  list: (dogId: string) => ['careLogs', 'list', dogId] as const,
  roster: (date: string) => ['careLogs', 'roster', date] as const,
};

const CARE_LOG_DEPENDENT_KEYS = [careLogKeys.all, staffBoardKeys.all];

export function useCareLogList(dogId: string): CursorList<CareLog> {
  return useCursorList({
    queryKey: careLogKeys.list(dogId),
    fetchPage: (cursor) => listDogCareLogs({ path: { dog_id: dogId }, query: { cursor } }),
    staleTime: 0,
  });
}

export function useCareLogRoster(date: string) {
  return useQuery({
    queryKey: careLogKeys.roster(date),
    queryFn: async () => (await getCareLogRoster({ query: { date } })).data.items,
    staleTime: 0,
  });
}

interface CareLogWrite {
  date: string;
  dogIds: string[];
  /** The log to change. Without it, each of `dogIds` gets a new one. */
  careLogId?: string;
  values: CareLogValues;
}

export function useSaveCareLog() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: async ({ date, dogIds, careLogId, values }: CareLogWrite, { headers }) => {
      await (careLogId
        ? updateCareLog({ path: { care_log_id: careLogId }, body: values, headers })
        : createCareLogs({ body: { ...values, date, dogIds }, headers }));
    },
    invalidates: CARE_LOG_DEPENDENT_KEYS,
    // After a conflict with another teacher, the roster shows which dogs still have no log.
    onError: () => void queryClient.invalidateQueries({ queryKey: careLogKeys.all }),
  });
}

export function useDeleteCareLog() {
  return useApiMutation({
    mutationFn: (careLogId: string, { headers }) =>
      deleteCareLog({ path: { care_log_id: careLogId }, headers }),
    invalidates: CARE_LOG_DEPENDENT_KEYS,
  });
}
