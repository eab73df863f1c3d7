import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { confirmAction, showToast } from '@/components/ui';
import { useCancelBooking, useCancelBookingGroup } from '@/hooks/bookingActions';
import { hasErrorCode } from '@/network/apiError';
import type { BookingDetail } from '@/network/generated';

import { useBookingFormatters } from '../useBookingFormatters';

const isLateCancellation = (error: Error) => hasErrorCode(error, 'cancel_deadline_passed');

/** Returns a function that opens the chat with `booking` attached. */
export function useOpenBookingChat({ id: bookingId, service }: BookingDetail): () => void {
  const router = useRouter();
  const topic = service === 'hotel' || service === 'grooming' ? service : 'booking';
  return () => router.push({ pathname: '/chat', params: { bookingId, topic } });
}

/** Cancels as the dog's owner. After the deadline, offers the chat instead. */
export function useCancellation(booking: BookingDetail) {
  const { t } = useTranslation(['booking', 'common']);
  const { formatTitle, formatPeriod } = useBookingFormatters();
  const openChat = useOpenBookingChat(booking);
  const bookingCancellation = useCancelBooking({ isErrorHandled: isLateCancellation });
  const groupCancellation = useCancelBookingGroup({ isErrorHandled: isLateCancellation });

  async function offerChat(): Promise<void> {
    const isAccepted = await confirmAction({
      title: t('cancel.lateTitle'),
      message: t('errors.cancel_deadline_passed'),
      confirmLabel: t('cancel.openChat'),
      cancelLabel: t('common:actions.close'),
    });
    if (isAccepted) openChat();
  }

  function handleError(error: Error): void {
    if (isLateCancellation(error)) void offerChat();
  }

  function confirmCancellation(title: string, message: string): Promise<boolean> {
    const labels = { confirmLabel: t('cancel.confirm'), cancelLabel: t('cancel.keep') };
    return confirmAction({ title, message, ...labels, isDestructive: true });
  }

  async function cancelBooking(): Promise<void> {
    if (!booking.canCancel) return offerChat();
    const lines = [formatTitle(booking.service, [booking.dog]), formatPeriod(booking)];
    if (booking.voucherId) lines.push(t('cancel.voucherReturns'));
    if (!(await confirmCancellation(t('cancel.title'), lines.join('\n')))) return;
    bookingCancellation.mutate(
      { bookingId: booking.id },
      { onSuccess: () => showToast(t('cancel.done', { count: 1 })), onError: handleError },
    );
  }

  async function cancelGroup(groupId: string): Promise<void> {
    if (!(await confirmCancellation(t('cancel.groupTitle'), t('cancel.groupMessage')))) return;
    groupCancellation.mutate(
      { groupId },
      {
        onSuccess: ({ items }) => showToast(t('cancel.done', { count: items.length })),
        onError: handleError,
      },
    );
  }

  const isPending = bookingCancellation.isPending || groupCancellation.isPending;
  return { cancelBooking, cancelGroup, isPending };
}
