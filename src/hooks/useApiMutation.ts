import {
  hashKey,
  onlineManager,
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { showToast } from '@/design/toast';
import { createOfflineError, isClientError } from '@/network/apiError';
import { getErrorMessage } from '@/network/errorMessage';
import { createIdempotencyHeaders, type IdempotencyHeaders } from '@/network/idempotency';

/** A value for `invalidates`. The empty key is a prefix of every query key. */
export const ALL_QUERY_KEYS: readonly QueryKey[] = [[]];

export interface ApiMutationOptions<Data, Variables, Context> extends Omit<
  UseMutationOptions<Data, Error, Variables, Context>,
  'mutationFn'
> {
  /** Pass `headers` to the generated SDK function. */
  mutationFn: (variables: Variables, request: { headers: IdempotencyHeaders }) => Promise<Data>;
  /** Query keys to refetch after a success. */
  invalidates?: readonly QueryKey[];
  /** Return true for errors that the screen shows itself, to suppress their toast. */
  isErrorHandled?: (error: Error) => boolean;
}

/**
 * `useMutation` for a write that is not queued: it fails at once when offline, shows failures as
 * a toast, and repeats the idempotency key when the user retries a request of unknown outcome.
 */
export function useApiMutation<Data, Variables = void, Context = unknown>({
  mutationFn,
  invalidates = [],
  isErrorHandled,
  onSuccess,
  onError,
  ...options
}: ApiMutationOptions<Data, Variables, Context>): UseMutationResult<
  Data,
  Error,
  Variables,
  Context
> {
  const queryClient = useQueryClient();
  const [retryKeyByVariables] = useState(() => new Map<string, string>());

  async function sendRequest(variables: Variables): Promise<Data> {
    if (!onlineManager.isOnline()) throw createOfflineError();
    const variablesHash = hashKey([variables]);
    const idempotencyKey = retryKeyByVariables.get(variablesHash) ?? randomUUID();
    // Any other action supersedes a failed one, whose stored response would now be stale.
    retryKeyByVariables.clear();
    try {
      return await mutationFn(variables, { headers: createIdempotencyHeaders(idempotencyKey) });
    } catch (error) {
      if (!isClientError(error)) retryKeyByVariables.set(variablesHash, idempotencyKey);
      throw error;
    }
  }

  return useMutation({
    ...options,
    mutationFn: sendRequest,
    onSuccess: async (...callbackArguments) => {
      await onSuccess?.(...callbackArguments);
      for (const queryKey of invalidates) void queryClient.invalidateQueries({ queryKey });
    },
    onError: (error, ...callbackArguments) => {
      if (!isErrorHandled?.(error)) showToast(getErrorMessage(error), 'error');
      return onError?.(error, ...callbackArguments);
    },
  });
}
