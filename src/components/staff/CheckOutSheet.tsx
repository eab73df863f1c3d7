import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice, playHaptic, Row, Sheet, showToast, Text } from '@/components/ui';
import { isStayService } from '@/domain/bookingSchedule';
import { toVenueDate } from '@/domain/venueTime';
import { useCheckOutBooking } from '@/hooks/bookingActions';
import { useStaffBoard } from '@/hooks/staffBoard';
import { usePendingUploadCount } from '@/hooks/uploads';
import { useToday } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';
import type { BoardBooking, BookingResponse } from '@/network/generated';

import { StaffNoteNotices } from './StaffNoteNotices';
import { StaySummary } from './StaySummary';

interface CheckOutSheetProps {
  booking: BoardBooking | BookingResponse;
  onClose: () => void;
}

export function CheckOutSheet({ booking, onClose }: CheckOutSheetProps) {
  const { t } = useTranslation('staff');
  const { formatDate, formatKrw } = useFormatters();
  const today = useToday();
  const checkOut = useCheckOutBooking();
  const { id: dogId = '', name } = booking.dog ?? {};
  const pendingUploadCount = usePendingUploadCount(dogId);
  const boardBooking = useStaffBoard(today).data?.items.find(({ id }) => id === booking.id);
  const nextDoseTime = boardBooking?.nextDoseTime;
  const lacksCareLog = isStayService(booking.service) && boardBooking?.hasCareLog === false;

  function handleCheckedOut() {
    onClose();
    playHaptic('success');
    showToast(t('done.checkedOut', { name }));
  }

  function createLink(label: string, href: string) {
    const onPress = () => {
      onClose();
      router.push(href);
    };
    return { label, onPress };
  }

  return (
    <Sheet
      visible
      title={t('checkOut.title', { name })}
      onClose={onClose}
      footer={
        <Button
          label={t(pendingUploadCount > 0 ? 'checkOut.anyway' : 'actions.checkOut')}
          loading={checkOut.isPending}
          onPress={() =>
            checkOut.mutate({ bookingId: booking.id }, { onSuccess: handleCheckedOut })
          }
        />
      }
    >
      <StaySummary booking={booking} />
      {pendingUploadCount > 0 && (
        <Notice
          tone="danger"
          message={t('checkOut.pendingUploads', { count: pendingUploadCount })}
        />
      )}
      {toVenueDate(booking.endAt) > today && (
        <Notice
          tone="warning"
          message={t('checkOut.otherDay', { date: formatDate(booking.endAt) })}
          action={createLink(t('actions.reschedule'), `/bookings/${booking.id}/reschedule`)}
        />
      )}
      {nextDoseTime ? (
        <Notice
          tone="warning"
          icon="medkit"
          message={t('checkOut.dosePending', { time: nextDoseTime })}
        />
      ) : null}
      {lacksCareLog && (
        <Notice
          icon="document-text"
          message={t('checkOut.noCareLog')}
          action={createLink(t('actions.careLog'), `/staff/care-logs?dogId=${dogId}`)}
        />
      )}
      <StaffNoteNotices customerId={booking.userId} />
      <Card>
        <Row justify="space-between" wrap>
          <Text variant="bodyStrong">{t('checkOut.estimate')}</Text>
          <Text variant="figureLarge" color="primary">
            {formatKrw(booking.estimateKrw)}
          </Text>
        </Row>
      </Card>
    </Sheet>
  );
}
