import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Stack, Text } from '@/components/ui';

export function DogChoicePanel({ onChooseVirtualDog }: { onChooseVirtualDog: () => void }) {
  const { t } = useTranslation('meadow');
  const router = useRouter();
  return (
    <Stack gap="sm">
      <Text variant="heading" role="heading" align="center">
        {t('choice.title')}
      </Text>
      <Button label={t('choice.virtual')} icon="sparkles" onPress={onChooseVirtualDog} />
      <Button
        label={t('choice.real')}
        icon="paw"
        variant="tinted"
        onPress={() => router.push('/dogs/new')}
      />
    </Stack>
  );
}
