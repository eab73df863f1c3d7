import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { CustomerSummary } from '@/network/generated';

export function CustomerPrimaryAction({ customer }: { customer: CustomerSummary }) {
  const { t } = useTranslation('customers');
  const { id, dogs, hasLogin } = customer;
  const needsDog = dogs.length === 0 && !hasLogin;
  return needsDog ? (
    <Button label={t('addDog')} icon="add" onPress={() => router.push(`/dogs/new?ownerId=${id}`)} />
  ) : (
    <Button
      label={t('book')}
      icon="calendar-outline"
      disabled={dogs.length === 0}
      onPress={() => router.push(`/bookings/new?customerId=${id}&dogId=${dogs[0]?.id}`)}
    />
  );
}
