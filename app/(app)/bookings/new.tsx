import { useLocalSearchParams } from 'expo-router';

import { NewCustomerBooking, NewGuardianBooking } from '@/components/bookings/flow/NewBooking';
import { SERVICES } from '@/domain/services';
import { useIsStaff } from '@/hooks/currentUser';

type Params = { dogId?: string; service?: string; customerId?: string };

export default function NewBookingRoute() {
  const { dogId, service, customerId } = useLocalSearchParams<Params>();
  const isStaff = useIsStaff();
  const initialChoices = {
    initialDogId: dogId,
    initialService: SERVICES.find((option) => option === service),
  };
  return isStaff && customerId ? (
    <NewCustomerBooking customerId={customerId} {...initialChoices} />
  ) : (
    <NewGuardianBooking {...initialChoices} />
  );
}
