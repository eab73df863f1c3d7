import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { DogResponse } from '@/network/generated';

import { DogListItem } from './DogListItem';
import { NoDogsState } from './NoDogsState';

export function DogList({ dogs }: { dogs: DogResponse[] }) {
  const { t } = useTranslation('dogs');
  const router = useRouter();
  if (dogs.length === 0) return <NoDogsState />;
  return (
    <>
      {dogs.map((dog) => (
        <DogListItem key={dog.id} dog={dog} />
      ))}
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
