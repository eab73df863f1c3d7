import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import {
  estimateBooking,
  estimateCustomerBooking,
  estimateReschedule,
  getBooking,
  getBookingAvailability,
  listBookings,
  listBookingSlots,
  type BookingPeriod,
  type BookingRequest,
  type Service,
} from '@/network/generated';
import { persistentQueryOptions } from '@/query/persistence';

import { useCursorList } from './useCursorList';

export type BookingScope = 'upcoming' | 'past';

export interface ScheduleQuery {
  service: Service;
  includesPast?: boolean;
  excludedBookingId?: string;
}

export const bookingKeys = {
  all: ['bookings'] as const,
  list: (scope: BookingScope) => ['bookings', 'list', scope] as const,
  detail: (bookingId: string) => ['bookings', 'detail', bookingId] as const,
  availability: (query: object) => ['bookings', 'availability', query] as const,
  slots: (query: object) => ['bookings', 'slots', query] as const,
  estimate: (request: object) => ['bookings', 'estimate', request] as const,
};

export function useBookingList(scope: BookingScope) {
  return useCursorList({
    queryKey: bookingKeys.list(scope),
    fetchPage: (cursor) => listBookings({ query: { scope, cursor } }),
    ...(scope === 'upcoming' && persistentQueryOptions),
  });
}

export function useBooking(bookingId: string) {
  return useQuery({
    queryKey: bookingKeys.detail(bookingId),
    queryFn: async () => (await getBooking({ path: { booking_id: bookingId } })).data,
  });
}

/** `month` is `YYYY-MM`. */
export function useMonthAvailability(query: ScheduleQuery & { month: string; dogCount: number }) {
  return useQuery({
    queryKey: bookingKeys.availability(query),
    queryFn: async () => (await getBookingAvailability({ query })).data,
  });
}

export function useSlots(query: ScheduleQuery, date: string | undefined) {
  return useQuery({
    queryKey: bookingKeys.slots({ ...query, date }),
    queryFn: date
      ? async () => (await listBookingSlots({ query: { ...query, date } })).data
      : skipToken,
  });
}

/** While `isPlaceholderData` is true, `data` still belongs to the previous request. */
export function useBookingEstimate(body: BookingRequest | null, isForCustomer: boolean) {
  const estimate = isForCustomer ? estimateCustomerBooking : estimateBooking;
  return useQuery({
    queryKey: bookingKeys.estimate({ body, isForCustomer }),
    queryFn: body ? async () => (await estimate({ body })).data : skipToken,
    placeholderData: body ? keepPreviousData : undefined,
  });
}

export function useRescheduleEstimate(bookingId: string, body: BookingPeriod | undefined) {
  return useQuery({
    queryKey: bookingKeys.estimate({ bookingId, body }),
    queryFn: body
      ? async () => (await estimateReschedule({ path: { booking_id: bookingId }, body })).data
      : skipToken,
  });
}
