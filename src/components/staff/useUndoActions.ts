import { useTranslation } from 'react-i18next';

import { confirmAction, showToast } from '@/components/ui';
import { useUndoCheckIn, useUndoCheckOut } from '@/hooks/bookingActions';
import { hasErrorCode } from '@/network/apiError';
import type { BookingSummary } from '@/network/generated';

function isCapacityError(error: unknown): boolean {
  return hasErrorCode(error, 'capacity_full');
}

/** Each action asks first, because it notifies the guardian. */
export function useUndoActions({ id: bookingId, dog }: BookingSummary) {
  const { t } = useTranslation('staff');
  const checkInUndo = useUndoCheckIn();
  const checkOutUndo = useUndoCheckOut({ isErrorHandled: isCapacityError });
  const onSuccess = () => showToast(t('done.undone'));

  async function undoCheckIn() {
    const title = t('actions.undoCheckIn');
    const message = t('undo.checkInMessage', { name: dog?.name });
    if (await confirmAction({ title, message, confirmLabel: title })) {
      checkInUndo.mutate({ bookingId }, { onSuccess });
    }
  }

  async function offerCapacityOverride(error: Error) {
    if (!isCapacityError(error)) return;
    const isConfirmed = await confirmAction({
      title: t('undo.fullTitle'),
      message: t('undo.fullMessage'),
      confirmLabel: t('actions.undoCheckOut'),
    });
    if (isConfirmed) checkOutUndo.mutate({ bookingId, overrideCapacity: true }, { onSuccess });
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
