import { useQuery } from '@tanstack/react-query';

import { getLanguage } from '@/i18n';
import { isClientError } from '@/network/apiError';
import {
  listSignInMethods,
  requestCode,
  verifyCode,
  type CodeVerification,
} from '@/network/generated';
import { startSession } from '@/services/session';
import { hasFieldErrors } from '@/validation/fieldErrors';
import type { SignInMethod } from '@/validation/signIn';

import { useApiMutation } from './useApiMutation';

const ALL_METHODS: SignInMethod[] = ['phone', 'email'];

/** Both methods, unless the server reports that it has no SMS gateway. */
export function useSignInMethods(): SignInMethod[] {
  const { data } = useQuery({
    queryKey: ['signInMethods'],
    queryFn: async () => (await listSignInMethods()).data,
  });
  return data?.methods ?? ALL_METHODS;
}

export function useRequestCode() {
  return useApiMutation({
    mutationFn: async (identifier: string) =>
      (await requestCode({ body: { identifier, locale: getLanguage() } })).data,
    isErrorHandled: hasFieldErrors,
  });
}

export function useVerifyCode() {
  return useApiMutation({
    mutationFn: async (body: CodeVerification) => (await verifyCode({ body })).data,
    isErrorHandled: isClientError,
    onSuccess: startSession,
  });
}
