import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { Button, QueryView, ScrollScreen, SkeletonDetail } from '@/components/ui';
import { VenueDetails } from '@/components/venue/VenueDetails';
import { useVenue } from '@/hooks/venue';

export default function VenueRoute() {
  const { t } = useTranslation('venue');
  const venue = useVenue();
  return (
    <ScrollScreen
      header={<NavigationHeader title={t('title')} />}
      footer={
        <Button
          label={t('chat')}
          icon="chatbubble-ellipses-outline"
          onPress={() => router.push('/chat')}
        />
      }
      onRefresh={venue.refetch}
      gap="xl"
    >
      <QueryView query={venue} skeleton={<SkeletonDetail />}>
        {(data) => <VenueDetails venue={data} />}
      </QueryView>
    </ScrollScreen>
  );
}
