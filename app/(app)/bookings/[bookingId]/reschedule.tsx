import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RescheduleForm } from '@/components/bookings/RescheduleForm';
import { useBookingFormatters } from '@/components/bookings/useBookingFormatters';
import { NavigationHeader } from '@/components/navigation';
import { QueryView, ScrollScreen, SkeletonDetail, UnavailableState } from '@/components/ui';
import { useBooking } from '@/hooks/bookings';
import { useIsStaff } from '@/hooks/currentUser';

const CALENDAR_HEIGHT = 340;

export default function RescheduleBookingRoute() {
  const { t } = useTranslation('booking');
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const { formatTitle } = useBookingFormatters();
  const query = useBooking(bookingId);
  const isStaff = useIsStaff();
  const booking = query.data;
  const header = (
    <NavigationHeader
      title={t('reschedule.title')}
      subtitle={booking && formatTitle(booking.service, [booking.dog])}
      fallbackHref={`/bookings/${bookingId}`}
    />
  );
  if (booking && isStaff) return <RescheduleForm header={header} booking={booking} />;
  return (
    <ScrollScreen header={header}>
      <QueryView query={query} skeleton={<SkeletonDetail heroHeight={CALENDAR_HEIGHT} />}>
        {() => <UnavailableState />}
      </QueryView>
    </ScrollScreen>
  );
}
