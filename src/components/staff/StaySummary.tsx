import { useTranslation } from 'react-i18next';

import { useBookingFormatters } from '@/components/bookings/useBookingFormatters';
import { DogAvatar, Row, RowContent } from '@/components/ui';
import type { BookingSummary } from '@/network/generated';

export function StaySummary({ booking }: { booking: BookingSummary }) {
  const { t } = useTranslation();
  const { formatPeriod } = useBookingFormatters();
  return (
    <Row gap="md">
      <RowContent
        title={t(`services.${booking.service}`)}
        subtitle={formatPeriod(booking)}
        leading={booking.dog && <DogAvatar dog={booking.dog} />}
      />
    </Row>
  );
}
