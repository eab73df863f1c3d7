import { useBookingFormatters } from '@/components/bookings/useBookingFormatters';
import { DogAvatar, Row, RowContent } from '@/components/ui';
import type { BookingSummary } from '@/network/generated';

/** Names the booking that a sheet acts on. */
export function StaySummary({ booking }: { booking: BookingSummary }) {
  const { formatTitle, formatPeriod } = useBookingFormatters();
  return (
    <Row gap="md">
      <RowContent
        title={formatTitle(booking.service, [booking.dog])}
        subtitle={formatPeriod(booking)}
        leading={booking.dog && <DogAvatar dog={booking.dog} />}
      />
    </Row>
  );
}
