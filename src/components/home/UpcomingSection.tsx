import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BookingRow } from '@/components/bookings/BookingRow';
import { DiaryEventRow } from '@/components/diary/DiaryEventRow';
import { IconTile, ListCard, ListRow, Section } from '@/components/ui';
import { useUpcomingDiaryEvents } from '@/hooks/upcomingDiaryEvents';
import type { HomeResponse } from '@/network/generated';

export function UpcomingSection({ home }: { home: HomeResponse }) {
  const { t } = useTranslation('home');
  const diaryEvents = useUpcomingDiaryEvents(home.dogs, home.diaryEntries);
  const hasBookings = home.upcomingBookings.length > 0;
  const canBook = home.dogs.some((dog) => dog.role === 'owner');
  return (
    <Section title={t('upcoming.title')}>
      <ListCard>
        {home.upcomingBookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
        {!hasBookings && (
          <ListRow
            title={canBook ? t('upcoming.book') : t('upcoming.noBookings')}
            subtitle={canBook ? t('upcoming.services') : t('upcoming.ownerBooks')}
            leading={<IconTile icon="calendar" />}
            onPress={canBook ? () => router.push('/bookings/new') : undefined}
          />
        )}
        {diaryEvents.map((event) => (
          <DiaryEventRow key={event.key} event={event} />
        ))}
      </ListCard>
    </Section>
  );
}
