import { useTranslation } from 'react-i18next';

import { useCapacityOverride } from '@/components/bookings/useCapacityOverride';
import { confirmAction, showToast } from '@/components/ui';
import { useUndoCheckIn, useUndoCheckOut } from '@/hooks/bookingActions';
import { hasErrorCode } from '@/network/apiError';
import type { BookingSummary } from '@/network/generated';

/** Each action asks first, because it notifies the guardian. */
export function useUndoActions({ id: bookingId, dog }: BookingSummary) {
  const { t } = useTranslation('staff');
  const checkInUndo = useUndoCheckIn();
  const checkOutUndo = useUndoCheckOut({
    isErrorHandled: (error) => hasErrorCode(error, 'capacity_full'),
  });
  const confirmOverride = useCapacityOverride();
  const onSuccess = () => showToast(t('done.undone'));

  async function undoCheckIn() {
    const title = t('actions.undoCheckIn');
    const message = t('undo.checkInMessage', { name: dog?.name });
    if (await confirmAction({ title, message, confirmLabel: title })) {
      checkInUndo.mutate({ bookingId }, { onSuccess });
    }
  }

  async function offerCapacityOverride(error: Error) {
    if (!hasErrorCode(error, 'capacity_full')) return;
    if (await confirmOverride(error.details.dates as string[])) {
      checkOutUndo.mutate({ bookingId, overrideCapacity: true }, { onSuccess });
    }
  }

  async function undoCheckOut() {
    const title = t('actions.undoCheckOut');
    const message = t('undo.checkOutMessage', { name: dog?.name });
    if (await confirmAction({ title, message, confirmLabel: title })) {
      checkOutUndo.mutate({ bookingId }, { onSuccess, onError: offerCapacityOverride });
    }
  }

  return { undoCheckIn, undoCheckOut, isPending: checkInUndo.isPending || checkOutUndo.isPending };
}
