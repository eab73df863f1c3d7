import { useQueryClient } from '@tanstack/react-query';

import { playHaptic, showToast } from '@/design';
import { hasErrorCode } from '@/network/apiError';
import { getErrorMessage } from '@/network/errorMessage';
import { createStamp } from '@/network/generated';

import { currentUserKeys } from './currentUser';
import { homeKeys } from './home';
import { meadowKeys } from './meadow';
import { rewardKeys } from './rewards';
import { useApiMutation } from './useApiMutation';

function isAlreadyStampedError(error: Error): boolean {
  return hasErrorCode(error, 'already_stamped');
}

export function useCreateStamp() {
  const queryClient = useQueryClient();
  return useApiMutation({
    // The date is not sent. It only keeps a failed attempt's idempotency key from being reused
    // on a later day.
    mutationFn: async (_dateKst: string, { headers }) => (await createStamp({ headers })).data,
    invalidates: [homeKeys.all, rewardKeys.all, meadowKeys.all, currentUserKeys.all],
    isErrorHandled: isAlreadyStampedError,
    onSuccess: ({ voucher }) => playHaptic(voucher ? 'success' : 'impact'),
    onError: (error) => {
      if (!isAlreadyStampedError(error)) return;
      showToast(getErrorMessage(error), 'info');
      // The stamp may have been made on another phone.
      void queryClient.invalidateQueries({ queryKey: homeKeys.all });
    },
  });
}
