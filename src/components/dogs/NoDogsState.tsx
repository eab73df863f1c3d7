import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { EmptyPictureName } from '@/components/illustrations';
import { Button, EmptyState } from '@/components/ui';

export function NoDogsState({ picture = 'dog' }: { picture?: EmptyPictureName }) {
  const { t } = useTranslation('dogs');
  const router = useRouter();
  return (
    <EmptyState
      picture={picture}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ label: t('addDog'), icon: 'add', onPress: () => router.push('/dogs/new') }}
    >
      <Button label={t('joinFamily')} variant="plain" onPress={() => router.push('/join')} />
    </EmptyState>
  );
}
