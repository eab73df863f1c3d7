import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { Button, EmptyState, ListCard, Notice, PagedList, Screen } from '@/components/ui';
import { SpecialDateRow } from '@/components/venue/SpecialDateRow';
import { useVenue } from '@/hooks/venue';

function openEditor(params: { date?: string }) {
  router.push({ pathname: '/staff/special-dates/edit', params });
}

export default function SpecialDatesRoute() {
  const { t } = useTranslation('venue', { keyPrefix: 'specialDates' });
  const venue = useVenue();
  const hasDates = Boolean(venue.data?.specialDates.length);
  return (
    <Screen
      header={<NavigationHeader title={t('title')} fallbackHref="/staff/menu" />}
      footer={<Button label={t('add')} icon="add" onPress={() => openEditor({})} />}
    >
      <PagedList
        query={venue}
        data={venue.data?.specialDates}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => (
          <ListCard>
            <SpecialDateRow specialDate={item} onPress={() => openEditor({ date: item.date })} />
          </ListCard>
        )}
        ListHeaderComponent={hasDates ? <Notice message={t('introduction')} /> : undefined}
        empty={<EmptyState picture="calendar" message={t('empty')} />}
      />
    </Screen>
  );
}
