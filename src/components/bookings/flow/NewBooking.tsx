import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { EmptyState, QueryView, ScrollScreen, UnavailableState } from '@/components/ui';
import { useCustomer } from '@/hooks/customers';
import { useDogList } from '@/hooks/dogs';

import { BookingFlow, type BookingFlowProps } from './BookingFlow';

type InitialChoices = Pick<BookingFlowProps, 'initialDogId' | 'initialService'>;

function NewBookingHeader() {
  const { t } = useTranslation('booking');
  return <NavigationHeader title={t('flow.title')} fallbackHref="/booking" />;
}

export function NewGuardianBooking(props: InitialChoices) {
  const { t } = useTranslation('booking');
  const router = useRouter();
  const dogList = useDogList();
  const ownedDogs = dogList.data?.filter((dog) => dog.role === 'owner') ?? [];
  if (ownedDogs.length > 0)
    return <BookingFlow {...props} dogs={ownedDogs} isForCustomer={false} />;
  return (
    <ScrollScreen header={<NewBookingHeader />}>
      <QueryView query={dogList}>
        {(sharedDogs) => (
          <EmptyState
            picture="dog"
            message={t(sharedDogs.length > 0 ? 'flow.familyOnly' : 'flow.noDogs')}
            action={{ label: t('flow.addDog'), onPress: () => router.push('/dogs/new') }}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}

export function NewCustomerBooking({
  customerId,
  ...props
}: InitialChoices & { customerId: string }) {
  const { t } = useTranslation('booking');
  const customer = useCustomer(customerId);
  const dogs = customer.data?.dogs ?? [];
  if (dogs.length > 0) return <BookingFlow {...props} dogs={dogs} isForCustomer />;
  return (
    <ScrollScreen header={<NewBookingHeader />}>
      <QueryView query={customer}>
        {() => <UnavailableState message={t('flow.customerHasNoDogs')} />}
      </QueryView>
    </ScrollScreen>
  );
}
