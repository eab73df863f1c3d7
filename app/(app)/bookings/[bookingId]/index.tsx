import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BookingDetails } from '@/components/bookings/detail/BookingDetails';
import { GuardianBookingActions } from '@/components/bookings/detail/GuardianBookingActions';
import { NavigationHeader } from '@/components/navigation';
import { isUnavailableError, QueryView, ScrollScreen } from '@/components/ui';
import { useBooking } from '@/hooks/bookings';

export default function BookingDetailRoute() {
  const { t } = useTranslation('booking');
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const query = useBooking(bookingId);
  const booking = isUnavailableError(query.error) ? undefined : query.data;
  return (
    <ScrollScreen
      header={<NavigationHeader title={t('detail.title')} fallbackHref="/booking" />}
      footer={booking?.isOwner && <GuardianBookingActions booking={booking} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(data) => <BookingDetails booking={data} />}</QueryView>
    </ScrollScreen>
  );
}
