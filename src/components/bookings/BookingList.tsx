import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, InlineNote, PagedList, SegmentedControl, Stack } from '@/components/ui';
import { useBookingList, type BookingScope } from '@/hooks/bookings';
import { useIsFamilyOnly } from '@/hooks/dogs';

import { BookingListItem } from './BookingListItem';
import { ServiceShortcuts } from './ServiceShortcuts';

const SCOPES: BookingScope[] = ['upcoming', 'past'];

export function BookingList() {
  const { t } = useTranslation('booking');
  const router = useRouter();
  const [scope, setScope] = useState<BookingScope>('upcoming');
  const bookings = useBookingList(scope);
  const isFamilyOnly = useIsFamilyOnly();
  const bookAction = { label: t('list.bookVisit'), onPress: () => router.push('/bookings/new') };
  return (
    <PagedList
      query={bookings}
      data={bookings.data}
      keyExtractor={(booking) => booking.id}
      renderItem={({ item }) => <BookingListItem booking={item} />}
      ListHeaderComponent={
        <Stack gap="lg">
          {isFamilyOnly ? (
            <InlineNote icon="eye" text={t('flow.familyOnly')} />
          ) : (
            <ServiceShortcuts />
          )}
          <SegmentedControl
            options={SCOPES.map((value) => ({ value, label: t(`list.scopes.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        </Stack>
      }
      empty={
        <EmptyState
          compact
          picture="calendar"
          message={t(`list.empty.${scope}`)}
          action={isFamilyOnly ? undefined : bookAction}
        />
      }
    />
  );
}
