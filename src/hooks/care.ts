import { useQuery, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/network/apiError';
import {
  deleteDoseRecord,
  getBookingCare,
  getCareSheet,
  listDoseRecords,
  listVenueDoses,
  recordHomeDose,
  recordVenueDose,
  replaceStayMedicines,
  saveCareSheet,
  type CareSheetFields,
  type DoseCreate,
  type StayMedicineFields,
} from '@/network/generated';

import { staffBoardKeys } from './staffBoard';
import { useApiMutation } from './useApiMutation';

/** Somebody else may give a dose while the list is open. */
const DOSE_REFETCH_INTERVAL_MS = 60_000;

export const careKeys = {
  all: ['care'] as const,
  sheet: (dogId: string) => ['care', 'sheet', dogId] as const,
  booking: (bookingId: string) => ['care', 'booking', bookingId] as const,
  dogDoses: (dogId: string, date: string) => ['care', 'doses', dogId, date] as const,
  venueDoses: ['care', 'venueDoses'] as const,
};

export function useCareSheet(dogId: string) {
  return useQuery({
    queryKey: careKeys.sheet(dogId),
    queryFn: async () => (await getCareSheet({ path: { dog_id: dogId } })).data,
  });
}

export function useSaveCareSheet(dogId: string) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: async (body: CareSheetFields, { headers }) =>
      (await saveCareSheet({ path: { dog_id: dogId }, body, headers })).data,
    onSuccess: (careSheet) => queryClient.setQueryData(careKeys.sheet(dogId), careSheet),
    invalidates: [careKeys.all, staffBoardKeys.all],
  });
}

export function useBookingCare(bookingId: string) {
  return useQuery({
    queryKey: careKeys.booking(bookingId),
    queryFn: async () => (await getBookingCare({ path: { booking_id: bookingId } })).data,
    staleTime: 0,
  });
}

export function useReplaceStayMedicines(bookingId: string) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: async (items: StayMedicineFields[], { headers }) => {
      const path = { booking_id: bookingId };
      return (await replaceStayMedicines({ path, body: { items }, headers })).data;
    },
    onSuccess: (care) => queryClient.setQueryData(careKeys.booking(bookingId), care),
    invalidates: [careKeys.venueDoses, staffBoardKeys.all],
    isErrorHandled: (error) => hasErrorCode(error, 'time_outside_stay'),
  });
}

export function useVenueDoses() {
  return useQuery({
    queryKey: careKeys.venueDoses,
    queryFn: async () => (await listVenueDoses()).data.items,
    refetchInterval: DOSE_REFETCH_INTERVAL_MS,
  });
}

export function useDoseRecords(dogId: string, date: string) {
  return useQuery({
    queryKey: careKeys.dogDoses(dogId, date),
    queryFn: async () =>
      (await listDoseRecords({ path: { dog_id: dogId }, query: { date } })).data.items,
    refetchInterval: DOSE_REFETCH_INTERVAL_MS,
  });
}

/** Returns a function that resolves once the dose lists are current. */
export function useRefetchDoses() {
  const queryClient = useQueryClient();
  return function refetchDoses() {
    void queryClient.invalidateQueries({ queryKey: staffBoardKeys.all });
    return queryClient.invalidateQueries({ queryKey: careKeys.all });
  };
}

/** A dose with a `bookingId` is given at the venue; any other is given at home. */
export type DoseTarget = DoseCreate & { dogId: string; bookingId?: string };

export function useRecordDose() {
  return useApiMutation({
    mutationFn: ({ dogId, bookingId, ...body }: DoseTarget, { headers }) =>
      bookingId
        ? recordVenueDose({ path: { booking_id: bookingId }, body, headers })
        : recordHomeDose({ path: { dog_id: dogId }, body, headers }),
    onSettled: useRefetchDoses(),
  });
}

export function useUndoDose() {
  return useApiMutation({
    mutationFn: (recordId: string, { headers }) =>
      deleteDoseRecord({ path: { record_id: recordId }, headers }),
    onSettled: useRefetchDoses(),
  });
}
