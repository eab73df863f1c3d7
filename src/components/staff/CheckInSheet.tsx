import { useTranslation } from 'react-i18next';

import { CheckInCareSummary } from '@/components/care/CheckInCareSummary';
import { Button, Notice, playHaptic, Sheet, showToast } from '@/components/ui';
import { toVenueDate } from '@/domain/venueTime';
import { useCheckInBooking } from '@/hooks/bookingActions';
import { useToday } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';
import type { BoardBooking, BookingResponse } from '@/network/generated';

import { StaffNoteNotices } from './StaffNoteNotices';
import { StaySummary } from './StaySummary';

interface CheckInSheetProps {
  booking: BoardBooking | BookingResponse;
  onClose: () => void;
}

export function CheckInSheet({ booking, onClose }: CheckInSheetProps) {
  const { t } = useTranslation('staff');
  const { formatDate } = useFormatters();
  const checkIn = useCheckInBooking();
  const isForOtherDay = toVenueDate(booking.startAt) !== useToday();
  const name = booking.dog?.name;

  function handleCheckedIn() {
    onClose();
    playHaptic('success');
    showToast(t('done.checkedIn', { name }));
  }

  return (
    <Sheet
      visible
      title={t('checkIn.title', { name })}
      onClose={onClose}
      footer={
        <Button
          label={t(isForOtherDay ? 'checkIn.anyway' : 'actions.checkIn')}
          loading={checkIn.isPending}
          onPress={() => checkIn.mutate({ bookingId: booking.id }, { onSuccess: handleCheckedIn })}
        />
      }
    >
      <StaySummary booking={booking} />
      {isForOtherDay && (
        <Notice
          tone="warning"
          message={t('checkIn.otherDay', { date: formatDate(booking.startAt) })}
        />
      )}
      {booking.note ? (
        <Notice icon="chatbox" title={t('checkIn.guardianNote')} message={booking.note} />
      ) : null}
      <StaffNoteNotices customerId={booking.userId} />
      <CheckInCareSummary bookingId={booking.id} />
    </Sheet>
  );
}
