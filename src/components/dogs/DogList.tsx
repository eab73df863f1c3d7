import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge, Button, DogAvatar, ListCard, ListRow } from '@/components/ui';
import { sizes } from '@/design';
import { useFormatBreed } from '@/hooks/breeds';
import { useFormatters } from '@/i18n/useFormatters';
import type { DogResponse } from '@/network/generated';

import { NoDogsState } from './NoDogsState';

export function DogList({ dogs }: { dogs: DogResponse[] }) {
  const { t } = useTranslation('dogs');
  const router = useRouter();
  const formatBreed = useFormatBreed();
  const { formatWeight } = useFormatters();
  if (dogs.length === 0) return <NoDogsState />;
  return (
    <>
      <ListCard>
        {dogs.map((dog) => (
          <ListRow
            key={dog.id}
            title={dog.name}
            subtitle={[formatBreed(dog.breed), formatWeight(dog.weightKg), dog.sizeClass]
              .filter(Boolean)
              .join(' · ')}
            leading={<DogAvatar dog={dog} size={sizes.control} />}
            detail={dog.role === 'family' ? <Badge label={t('sharedBadge')} /> : undefined}
            onPress={() => router.push(`/dogs/${dog.id}`)}
          />
        ))}
      </ListCard>
      <Button
        label={t('form.addTitle')}
        icon="add"
        variant="tinted"
        onPress={() => router.push('/dogs/new')}
      />
      <Button label={t('joinFamily')} variant="plain" onPress={() => router.push('/join')} />
    </>
  );
}
