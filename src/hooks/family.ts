import { useQuery } from '@tanstack/react-query';

import { isClientError } from '@/network/apiError';
import {
  acceptInvite,
  createInvite,
  getDogFamily,
  removeDogMember,
  revokeInvite,
} from '@/network/generated';

import { ALL_QUERY_KEYS, useApiMutation } from './useApiMutation';

export const familyKeys = {
  all: ['family'] as const,
  detail: (dogId: string) => ['family', dogId] as const,
};

/** Membership decides which dogs, bookings, diaries and reminders a user has. */
const MEMBERSHIP_DEPENDENT_KEYS = ALL_QUERY_KEYS;

export function useDogFamily(dogId: string) {
  return useQuery({
    queryKey: familyKeys.detail(dogId),
    queryFn: async () => (await getDogFamily({ path: { dog_id: dogId } })).data,
  });
}

export function useCreateInvite() {
  return useApiMutation({
    mutationFn: (dogIds: string[], { headers }) => createInvite({ body: { dogIds }, headers }),
    invalidates: [familyKeys.all],
  });
}

export function useRevokeInvite() {
  return useApiMutation({
    mutationFn: (inviteId: string, { headers }) =>
      revokeInvite({ path: { invite_id: inviteId }, headers }),
    invalidates: [familyKeys.all],
  });
}

export function useAcceptInvite() {
  return useApiMutation({
    mutationFn: async (code: string, { headers }) =>
      (await acceptInvite({ body: { code }, headers })).data,
    isErrorHandled: isClientError,
    invalidates: MEMBERSHIP_DEPENDENT_KEYS,
  });
}

export function useRemoveMember(dogId: string) {
  return useApiMutation({
    mutationFn: (userId: string, { headers }) =>
      removeDogMember({ path: { dog_id: dogId, user_id: userId }, headers }),
    invalidates: MEMBERSHIP_DEPENDENT_KEYS,
  });
}
