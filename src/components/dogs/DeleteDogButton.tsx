import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, confirmDeletion } from '@/components/ui';
import { showToast } from '@/design';
import { useDeleteDog } from '@/hooks/dogs';
import type { DogResponse } from '@/network/generated';

export function DeleteDogButton({ dog, onDeleted }: { dog: DogResponse; onDeleted: () => void }) {
  const { t } = useTranslation('dogs');
  const router = useRouter();
  const deletion = useDeleteDog(dog.id);

  function leaveDeletedDog() {
    showToast(t('deletion.done', { name: dog.name }));
    onDeleted();
    router.dismissTo(dog.role ? '/dogs' : '/staff');
  }

  async function requestDeletion() {
    const isConfirmed = await confirmDeletion({
      title: t('deletion.title', { name: dog.name }),
      message: t('deletion.message'),
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: leaveDeletedDog });
  }

  return (
    <Button
      label={t('deletion.action')}
      icon="trash-outline"
      variant="dangerTinted"
      loading={deletion.isPending}
      onPress={requestDeletion}
    />
  );
}
