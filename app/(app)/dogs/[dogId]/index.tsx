import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DogLoader } from '@/components/dogs/DogLoader';
import { DogProfileCard } from '@/components/dogs/DogProfileCard';
import { DogProfileLinks } from '@/components/dogs/DogProfileLinks';
import { NavigationHeader } from '@/components/navigation';
import { Button, IconButton, ScrollScreen, SkeletonDetail } from '@/components/ui';

export default function DogProfileRoute() {
  const { t } = useTranslation('dogs');
  const { dogId } = useLocalSearchParams<{ dogId: string }>();
  const router = useRouter();
  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('profile.edit')}
      onPress={() => router.push(`/dogs/${dogId}/edit`)}
    />
  );
  const bookButton = (
    <Button
      label={t('profile.book')}
      icon="calendar-outline"
      onPress={() => router.push(`/bookings/new?dogId=${dogId}`)}
    />
  );
  return (
    <DogLoader dogId={dogId} skeleton={<SkeletonDetail />} title={t('profile.title')}>
      {(dog, refetch) => (
        <ScrollScreen
          header={
            <NavigationHeader title={t('profile.title')} trailing={dog.canEdit && editButton} />
          }
          footer={dog.role === 'owner' && bookButton}
          onRefresh={refetch}
        >
          <DogProfileCard dog={dog} />
          <DogProfileLinks dog={dog} />
        </ScrollScreen>
      )}
    </DogLoader>
  );
}
