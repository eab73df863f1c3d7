import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, confirmAction } from '@/components/ui';
import { showToast } from '@/design';
import { useDeleteDog } from '@/hooks/dogs';
import type { DogResponse } from '@/network/generated';

export function DeleteDogButton({ dog, onDeleted }: { dog: DogResponse; onDeleted: () => void }) {
  const { t } = useTranslation(['dogs', 'common']);
  const router = useRouter();
  const deletion = useDeleteDog(dog.id);

  function leaveDeletedDog() {
    showToast(t('deletion.done', { name: dog.name }));
    onDeleted();
    router.dismissTo(dog.role ? '/dogs' : '/staff');
  }

  async function requestDeletion() {
    const isConfirmed = await confirmAction({
      title: t('deletion.title', { name: dog.name }),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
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
