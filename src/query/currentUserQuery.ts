import { queryOptions } from '@tanstack/react-query';

import { getProfile, type UserResponse } from '@/network/generated';

import { persistentQueryOptions } from './persistence';
import { queryClient } from './queryClient';

export const currentUserKeys = { all: ['currentUser'] as const };

export const currentUserQueryOptions = queryOptions({
  queryKey: currentUserKeys.all,
  queryFn: async () => (await getProfile()).data,
  ...persistentQueryOptions,
});

export function setCurrentUser(user: UserResponse): void {
  queryClient.setQueryData(currentUserKeys.all, user);
}
