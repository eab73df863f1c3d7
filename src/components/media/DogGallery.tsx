import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import { ChipGroup, EmptyState, Screen, Stack } from '@/components/ui';
import { sizes, spacing } from '@/design';
import { useCareLogList } from '@/hooks/careLogs';
import { useDog, useDogList } from '@/hooks/dogs';

import { MediaGrid } from './MediaGrid';

export function DogGallery({ dogId }: { dogId: string }) {
  const { t } = useTranslation('media');
  const router = useRouter();
  const { data: dog } = useDog(dogId);
  const { data: ownDogs = [] } = useDogList();
  const careLogs = useCareLogList(dogId);
  const isMember = ownDogs.some(({ id }) => id === dogId);
  const title = dog ? t('gallery.dogTitle', { name: dog.name }) : t('gallery.title');
  const bookAction = {
    label: t('gallery.book'),
    onPress: () => router.push(`/bookings/new?dogId=${dogId}`),
  };

  return (
    <Screen header={<NavigationHeader title={title} />}>
      {ownDogs.length > 1 && isMember && (
        <Stack style={{ paddingHorizontal: sizes.gutter, paddingBottom: spacing.xs }}>
          <ChipGroup
            scrollable
            options={ownDogs.map(({ id, name }) => ({ value: id, label: name }))}
            value={dogId}
            onChange={(id) => router.setParams({ dogId: id })}
          />
        </Stack>
      )}
      <MediaGrid
        key={dogId}
        dogId={dogId}
        careLogs={careLogs}
        header={isMember ? <NotificationPermissionNotice reason="media" /> : undefined}
        empty={
          <EmptyState
            picture="photos"
            message={t('gallery.empty')}
            action={dog?.role === 'owner' ? bookAction : undefined}
          />
        }
      />
    </Screen>
  );
}
