import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DogForm } from '@/components/dogs/DogForm';
import { useGoBack } from '@/components/navigation';
import { useCreateDog } from '@/hooks/dogs';

/** Staff pass `ownerId` to add a dog for a customer who has no login. */
export default function NewDogRoute() {
  const { t } = useTranslation('dogs');
  const { ownerId } = useLocalSearchParams<{ ownerId?: string }>();
  const router = useRouter();
  const goBack = useGoBack();
  const creation = useCreateDog();
  return (
    <DogForm
      title={t('form.addTitle')}
      onSubmit={(fields) => creation.mutateAsync({ ...fields, ownerId })}
      onSaved={(dog) => (ownerId ? goBack() : router.replace(`/dogs/${dog.id}`))}
    />
  );
}
