import { useQueryClient } from '@tanstack/react-query';

import { hasErrorStatus } from '@/network/apiError';
import {
  bookForCustomer,
  cancelBooking,
  cancelBookingGroup,
  checkInBooking,
  checkOutBooking,
  confirmBooking,
  confirmBookingGroup,
  rejectBooking,
  rejectBookingGroup,
  requestBooking,
  rescheduleBooking,
  undoBookingCheckIn,
  undoBookingCheckOut,
  type BookingDetail,
  type BookingResponse,
  type CancellationRequest,
  type CapacityOverride,
  type CustomerBookingRequest,
  type EstimateAdjustment,
  type RejectionRequest,
  type RescheduleRequest,
} from '@/network/generated';
import type { IdempotencyHeaders } from '@/network/idempotency';

import { bookingKeys } from './bookings';
import { currentUserKeys } from './currentUser';
import { customerKeys } from './customers';
import { homeKeys } from './home';
import { rewardKeys } from './rewards';
import { useApiMutation } from './useApiMutation';

type ForBooking<Body = unknown> = Body & { bookingId: string };
type ForGroup<Body = unknown> = Body & { groupId: string };
type BookingResult = BookingResponse | { items: BookingResponse[] };

interface ActionOptions {
  /** Return true for errors that the screen shows itself, to suppress their toast. */
  isErrorHandled?: (error: Error) => boolean;
}

function listBookings(result: BookingResult): BookingResponse[] {
  return 'items' in result ? result.items : [result];
}

function useBookingMutation<Variables, Result extends BookingResult>(
  send: (variables: Variables, headers: IdempotencyHeaders) => Promise<{ data: Result }>,
  options?: ActionOptions,
) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: async (variables: Variables, { headers }) => (await send(variables, headers)).data,
    invalidates: [
      bookingKeys.all,
      homeKeys.all,
      rewardKeys.all,
      customerKeys.all,
      currentUserKeys.all,
    ],
    onSuccess: (result) => {
      for (const booking of listBookings(result)) {
        queryClient.setQueryData<BookingDetail>(
          bookingKeys.detail(booking.id),
          (detail) => detail && { ...detail, ...booking },
        );
      }
    },
    onError: (error) => {
      // A conflict means that the screen shows an outdated status or availability.
      if (hasErrorStatus(error, 409)) {
        void queryClient.invalidateQueries({ queryKey: bookingKeys.all });
      }
    },
    ...options,
  });
}

export function useRequestBooking(isForCustomer: boolean, options?: ActionOptions) {
  const send = isForCustomer ? bookForCustomer : requestBooking;
  return useBookingMutation(
    (body: CustomerBookingRequest, headers) => send({ body, headers }),
    options,
  );
}

export function useConfirmBooking() {
  return useBookingMutation(({ bookingId, ...body }: ForBooking<EstimateAdjustment>, headers) =>
    confirmBooking({ path: { booking_id: bookingId }, body, headers }),
  );
}

export function useRejectBooking() {
  return useBookingMutation(({ bookingId, ...body }: ForBooking<RejectionRequest>, headers) =>
    rejectBooking({ path: { booking_id: bookingId }, body, headers }),
  );
}

export function useCancelBooking(options?: ActionOptions) {
  return useBookingMutation(
    ({ bookingId, ...body }: ForBooking<CancellationRequest>, headers) =>
      cancelBooking({ path: { booking_id: bookingId }, body, headers }),
    options,
  );
}

export function useCheckInBooking() {
  return useBookingMutation(({ bookingId }: ForBooking, headers) =>
    checkInBooking({ path: { booking_id: bookingId }, headers }),
  );
}

export function useCheckOutBooking() {
  return useBookingMutation(({ bookingId }: ForBooking, headers) =>
    checkOutBooking({ path: { booking_id: bookingId }, headers }),
  );
}

export function useUndoCheckIn() {
  return useBookingMutation(({ bookingId }: ForBooking, headers) =>
    undoBookingCheckIn({ path: { booking_id: bookingId }, headers }),
  );
}

export function useUndoCheckOut(options?: ActionOptions) {
  return useBookingMutation(
    ({ bookingId, ...body }: ForBooking<CapacityOverride>, headers) =>
      undoBookingCheckOut({ path: { booking_id: bookingId }, body, headers }),
    options,
  );
}

export function useRescheduleBooking(options?: ActionOptions) {
  return useBookingMutation(
    ({ bookingId, ...body }: ForBooking<RescheduleRequest>, headers) =>
      rescheduleBooking({ path: { booking_id: bookingId }, body, headers }),
    options,
  );
}

export function useConfirmBookingGroup() {
  return useBookingMutation(({ groupId }: ForGroup, headers) =>
    confirmBookingGroup({ path: { group_id: groupId }, headers }),
  );
}

export function useRejectBookingGroup() {
  return useBookingMutation(({ groupId, ...body }: ForGroup<RejectionRequest>, headers) =>
    rejectBookingGroup({ path: { group_id: groupId }, body, headers }),
  );
}

export function useCancelBookingGroup(options?: ActionOptions) {
  return useBookingMutation(
    ({ groupId, ...body }: ForGroup<CancellationRequest>, headers) =>
      cancelBookingGroup({ path: { group_id: groupId }, body, headers }),
    options,
  );
}
