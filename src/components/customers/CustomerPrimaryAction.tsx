import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, InlineNote } from '@/components/ui';
import type { CustomerDetail } from '@/network/generated';

export function CustomerPrimaryAction({ customer }: { customer: CustomerDetail }) {
  const { t } = useTranslation('customers');
  const { id, dogs, sharedDogs, hasLogin } = customer;
  const [dog] = dogs;
  if (dog) {
    return (
      <Button
        label={t('book')}
        icon="calendar-outline"
        onPress={() => router.push(`/bookings/new?customerId=${id}&dogId=${dog.id}`)}
      />
    );
  }
  return hasLogin ? (
    <InlineNote
      icon="information-circle-outline"
      text={t(sharedDogs.length > 0 ? 'needsOwner' : 'needsOwnDog')}
    />
  ) : (
    <Button label={t('addDog')} icon="add" onPress={() => router.push(`/dogs/new?ownerId=${id}`)} />
  );
}
