import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CareSheetScreen } from '@/components/care/CareSheetScreen';
import { DogLoader } from '@/components/dogs/DogLoader';
import { SkeletonForm } from '@/components/ui';

export default function CareSheetRoute() {
  const { t } = useTranslation('care');
  const { dogId } = useLocalSearchParams<{ dogId: string }>();
  return (
    <DogLoader dogId={dogId} skeleton={<SkeletonForm />} title={t('sheet.title')}>
      {(dog) => <CareSheetScreen dog={dog} />}
    </DogLoader>
  );
}
