import { useTranslation } from 'react-i18next';

import { playHaptic, showToast } from '@/components/ui';
import { useConfirmBooking, useConfirmBookingGroup } from '@/hooks/bookingActions';
import type { BookingSummary } from '@/network/generated';

/** Confirms at the current estimate. */
export function useConfirmRequest({ id, groupId }: BookingSummary) {
  const { t } = useTranslation('staff');
  const single = useConfirmBooking();
  const group = useConfirmBookingGroup();

  function onSuccess() {
    playHaptic('success');
    showToast(t('done.confirmed'));
  }

  function confirmOne() {
    single.mutate({ bookingId: id }, { onSuccess });
  }

  function confirmAll() {
    if (groupId) group.mutate({ groupId }, { onSuccess });
    else confirmOne();
  }

  return {
    confirmOne,
    confirmAll,
    isPending: single.isPending || group.isPending,
    isSuccess: single.isSuccess || group.isSuccess,
  };
}
