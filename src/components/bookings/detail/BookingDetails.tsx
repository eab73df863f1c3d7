import { useTranslation } from 'react-i18next';

import { BookingCareSection } from '@/components/care/BookingCareSection';
import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import { Card, Text } from '@/components/ui';
import { isOpenStatus } from '@/domain/bookingStatus';
import type { BookingDetail } from '@/network/generated';

import { BookingOverviewCard } from '../BookingOverviewCard';
import { CancelDeadlineNote } from '../CancelDeadlineNote';

import { BookingEstimateCard } from './BookingEstimateCard';
import { BookingGroupSection } from './BookingGroupSection';
import { BookingLinks } from './BookingLinks';
import { BookingStatusNotice } from './BookingStatusNotice';
import { BookingTimeline } from './BookingTimeline';

export function BookingDetails({ booking }: { booking: BookingDetail }) {
  const { t } = useTranslation('booking');
  // During a stay, the guardian opens the booking for its photos.
  const areLinksFirst = booking.status === 'checked_in';
  return (
    <>
      <BookingStatusNotice booking={booking} />
      <BookingOverviewCard service={booking.service} dogs={[booking.dog]} periods={[booking]} />
      {areLinksFirst && <BookingLinks booking={booking} />}
      {booking.isOwner && isOpenStatus(booking.status) && (
        <NotificationPermissionNotice reason="booking" />
      )}
      {booking.note ? (
        <Card gap="xs">
          <Text variant="captionStrong">{t('note.label')}</Text>
          <Text selectable>{booking.note}</Text>
        </Card>
      ) : null}
      <BookingEstimateCard booking={booking} />
      {booking.isOwner && isOpenStatus(booking.status) && <CancelDeadlineNote {...booking} />}
      <BookingGroupSection booking={booking} />
      <BookingCareSection bookingId={booking.id} />
      {!areLinksFirst && <BookingLinks booking={booking} />}
      <BookingTimeline booking={booking} />
    </>
  );
}
