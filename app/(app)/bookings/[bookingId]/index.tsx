import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BookingDetails } from '@/components/bookings/detail/BookingDetails';
import { GuardianBookingActions } from '@/components/bookings/detail/GuardianBookingActions';
import { NavigationHeader } from '@/components/navigation';
import { StaffBookingActions } from '@/components/staff/StaffBookingActions';
import { isUnavailableError, QueryView, ScrollScreen, SkeletonDetail } from '@/components/ui';
import { useBooking } from '@/hooks/bookings';
import { useIsStaff } from '@/hooks/currentUser';

export default function BookingDetailRoute() {
  const { t } = useTranslation('booking');
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const query = useBooking(bookingId);
  const booking = isUnavailableError(query.error) ? undefined : query.data;
  const isStaff = useIsStaff();
  const hasActions = isStaff ? booking?.userId !== null : booking?.isOwner;
  const Actions = isStaff ? StaffBookingActions : GuardianBookingActions;
  return (
    <ScrollScreen
      header={<NavigationHeader title={t('detail.title')} fallbackHref="/booking" />}
      footer={booking && hasActions && <Actions booking={booking} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonDetail />}>
        {(data) => <BookingDetails booking={data} />}
      </QueryView>
    </ScrollScreen>
  );
}
