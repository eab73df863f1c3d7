import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingRow } from '@/components/bookings/BookingRow';
import {
  EmptyState,
  ListCard,
  PagedList,
  Section,
  SegmentedControl,
  Stack,
  useRefreshControl,
} from '@/components/ui';
import { useCustomerBookingList } from '@/hooks/customers';
import type { CustomerDetail } from '@/network/generated';

import { CustomerDogList } from './CustomerDogList';
import { CustomerNotes } from './CustomerNotes';
import { CustomerProfileCard } from './CustomerProfileCard';
import { OwnerInviteRow } from './OwnerInviteRow';

const SCOPES = ['upcoming', 'past'] as const;

interface CustomerPageProps {
  customer: CustomerDetail;
  onRefresh: () => unknown;
}

export function CustomerPage({ customer, onRefresh }: CustomerPageProps) {
  const { t } = useTranslation('customers');
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('upcoming');
  const bookings = useCustomerBookingList(customer.id, scope);
  const refreshControl = useRefreshControl(() => Promise.all([onRefresh(), bookings.refetch()]));
  const hasDogWithoutLogin = !customer.hasLogin && customer.dogs.length > 0;
  const addDogAction = {
    label: t('addDog'),
    onPress: () => router.push(`/dogs/new?ownerId=${customer.id}`),
  };

  return (
    <PagedList
      query={bookings}
      data={bookings.data}
      gap="sm"
      refreshControl={refreshControl}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ListCard>
          <BookingRow booking={item} />
        </ListCard>
      )}
      empty={<EmptyState compact picture="calendar" message={t(`noBookings.${scope}`)} />}
      ListHeaderComponent={
        <Stack gap="xl">
          <Stack>
            <CustomerProfileCard customer={customer} />
            {hasDogWithoutLogin && <OwnerInviteRow customer={customer} />}
          </Stack>
          <Section title={t('dogs')} action={hasDogWithoutLogin ? addDogAction : undefined}>
            <CustomerDogList customer={customer} onSelect={(id) => router.push(`/dogs/${id}`)} />
          </Section>
          <CustomerNotes customer={customer} />
          <SegmentedControl
            options={SCOPES.map((value) => ({ value, label: t(`scope.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        </Stack>
      }
    />
  );
}
