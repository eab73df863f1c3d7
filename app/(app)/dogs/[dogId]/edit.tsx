import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DogForm } from '@/components/dogs/DogForm';
import { DogLoader } from '@/components/dogs/DogLoader';
import { NavigationHeader, useGoBack } from '@/components/navigation';
import { ScrollScreen, SkeletonForm, UnavailableState } from '@/components/ui';
import { useUpdateDog } from '@/hooks/dogs';

export default function EditDogRoute() {
  const { t } = useTranslation('dogs');
  const { dogId } = useLocalSearchParams<{ dogId: string }>();
  const goBack = useGoBack(`/dogs/${dogId}`);
  const update = useUpdateDog(dogId);
  const title = t('profile.edit');
  return (
    <DogLoader dogId={dogId} skeleton={<SkeletonForm />} title={title}>
      {(dog) =>
        dog.canEdit ? (
          <DogForm
            title={title}
            dog={dog}
            // An untouched weight is omitted, because it may be older than the diary's latest.
            onSubmit={({ weightKg, ...fields }, isWeightChanged) =>
              update.mutateAsync(isWeightChanged ? { ...fields, weightKg } : fields)
            }
            onSaved={goBack}
          />
        ) : (
          <ScrollScreen header={<NavigationHeader title={title} />}>
            <UnavailableState message={t('errors.owner_only')} />
          </ScrollScreen>
        )
      }
    </DogLoader>
  );
}
