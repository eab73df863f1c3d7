import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import {
  createCustomer,
  createCustomerNote,
  createOwnerInvite,
  deleteCustomer,
  deleteCustomerNote,
  getCustomer,
  listCustomerBookings,
  listCustomers,
  updateCustomer,
  type CustomerNoteRequest,
  type CustomerRequest,
} from '@/network/generated';

import { bookingKeys } from './bookings';
import { useApiMutation } from './useApiMutation';
import { useCursorList } from './useCursorList';

export const customerKeys = {
  all: ['customers'] as const,
  list: (searchText: string) => ['customers', 'list', searchText] as const,
  detail: (customerId?: string | null) => ['customers', 'detail', customerId] as const,
};

const invalidates = [customerKeys.all];

export function useCustomerList(searchText: string) {
  return useCursorList({
    queryKey: customerKeys.list(searchText),
    fetchPage: (cursor) => listCustomers({ query: { search: searchText, cursor } }),
    placeholderData: keepPreviousData,
  });
}

/** Sends no request without a `customerId`. */
export function useCustomer(customerId: string | null | undefined) {
  return useQuery({
    queryKey: customerKeys.detail(customerId),
    queryFn: customerId
      ? async () => (await getCustomer({ path: { customer_id: customerId } })).data
      : skipToken,
  });
}

export function useCustomerBookingList(customerId: string, scope: 'upcoming' | 'past') {
  return useCursorList({
    queryKey: [...bookingKeys.all, 'customer', customerId, scope],
    fetchPage: (cursor) =>
      listCustomerBookings({ path: { customer_id: customerId }, query: { scope, cursor } }),
  });
}

/** Creates a customer when `customerId` is undefined. */
export function useSaveCustomer(customerId: string | undefined) {
  return useApiMutation({
    mutationFn: async (body: CustomerRequest, { headers }) => {
      const response = customerId
        ? await updateCustomer({ path: { customer_id: customerId }, body, headers })
        : await createCustomer({ body, headers });
      return response.data;
    },
    invalidates,
  });
}

export function useDeleteCustomer() {
  return useApiMutation({
    mutationFn: (customerId: string, { headers }) =>
      deleteCustomer({ path: { customer_id: customerId }, headers }),
    invalidates: [customerKeys.all, bookingKeys.all],
  });
}

export function useCreateCustomerNote(customerId: string) {
  return useApiMutation({
    mutationFn: (body: CustomerNoteRequest, { headers }) =>
      createCustomerNote({ path: { customer_id: customerId }, body, headers }),
    invalidates,
  });
}

export function useDeleteCustomerNote() {
  return useApiMutation({
    mutationFn: (noteId: string, { headers }) =>
      deleteCustomerNote({ path: { note_id: noteId }, headers }),
    invalidates,
  });
}

export function useCreateOwnerInvite() {
  return useApiMutation({
    mutationFn: async (customerId: string, { headers }) =>
      (await createOwnerInvite({ path: { customer_id: customerId }, headers })).data,
  });
}
