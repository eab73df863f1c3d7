import { useRouter } from 'expo-router';

import { ListRow, ServiceIcon } from '@/components/ui';
import type { BookingSummary } from '@/network/generated';

import { BookingStatusBadge } from './BookingStatusBadge';
import { useBookingFormatters } from './useBookingFormatters';

/** A row for a `ListCard`, which opens the booking. */
export function BookingRow({ booking }: { booking: BookingSummary }) {
  const router = useRouter();
  const { formatTitle, formatPeriod } = useBookingFormatters();
  return (
    <ListRow
      leading={<ServiceIcon service={booking.service} />}
      title={formatTitle(booking.service, [booking.dog])}
      subtitle={formatPeriod(booking)}
      badge={<BookingStatusBadge status={booking.status} />}
      onPress={() => router.push(`/bookings/${booking.id}`)}
    />
  );
}
