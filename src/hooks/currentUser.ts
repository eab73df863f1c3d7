import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLanguage } from '@/i18n/useLanguage';
import { isClientError } from '@/network/apiError';
import {
  deleteAccount,
  recordConsents,
  updateProfile,
  withdrawCrashReportConsent,
  type ConsentType,
  type ProfileUpdate,
  type UserResponse,
} from '@/network/generated';
import { currentUserQueryOptions, setCurrentUser } from '@/query/currentUserQuery';
import { queryClient } from '@/query/queryClient';
import { endSession } from '@/services/session';
import { useSessionStore } from '@/stores/sessionStore';

import { homeKeys } from './home';
import { useApiMutation } from './useApiMutation';
import { useIsOnline } from './useIsOnline';

export { currentUserKeys } from '@/query/currentUserQuery';

export function useIsSignedIn(): boolean {
  return useSessionStore(({ session }) => session !== null);
}

/** For the layouts, which also run without a user. */
export function useCurrentUserQuery(): UseQueryResult<UserResponse> {
  return useQuery({ ...currentUserQueryOptions, enabled: useIsSignedIn() });
}

/** The signed-in user. The (app) layout renders its routes only once the user is loaded. */
export function useCurrentUser(): UserResponse {
  // The previous data covers a render between clearing the cache and unmounting, at sign-out.
  const { data: user } = useQuery({
    ...currentUserQueryOptions,
    enabled: useIsSignedIn(),
    refetchOnMount: false,
    placeholderData: keepPreviousData,
  });
  if (!user) throw new Error('useCurrentUser must be called in a route under app/(app)');
  return user;
}

export function useIsStaff(): boolean {
  return useCurrentUser().role !== 'guardian';
}

export function useUpdateProfile() {
  return useApiMutation({
    mutationFn: async (body: ProfileUpdate, { headers }) =>
      (await updateProfile({ body, headers })).data,
    onSuccess: setCurrentUser,
    invalidates: [homeKeys.all],
  });
}

export function useRecordConsents() {
  return useApiMutation({
    mutationFn: async (types: ConsentType[], { headers }) =>
      (await recordConsents({ body: { types }, headers })).data,
    onSuccess: setCurrentUser,
  });
}

export function useSetCrashReportConsent() {
  return useApiMutation({
    mutationFn: async (isGranted: boolean, { headers }) => {
      const response = isGranted
        ? await recordConsents({ body: { types: ['crash_reports'] }, headers })
        : await withdrawCrashReportConsent({ headers });
      return response.data;
    },
    onSuccess: setCurrentUser,
  });
}

export function useDeleteAccount(onDeleted: () => void) {
  return useApiMutation({
    mutationFn: (_variables: void, { headers }) => deleteAccount({ headers }),
    isErrorHandled: isClientError,
    onSuccess: async () => {
      await endSession();
      onDeleted();
    },
  });
}

/** Tells the server the app's language, in which it writes pushes, e-mails and text messages. */
export function useLocaleSync(): void {
  const { locale: storedLocale } = useCurrentUser();
  const locale = useLanguage();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (locale === storedLocale || !isOnline) return;
    // A failure needs no message: the next launch or reconnection repeats the request.
    updateProfile({ body: { locale } }).then(
      () => queryClient.invalidateQueries({ queryKey: currentUserQueryOptions.queryKey }),
      () => undefined,
    );
  }, [locale, storedLocale, isOnline]);
}
