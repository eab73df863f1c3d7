import { useTranslation } from 'react-i18next';

import { Button, confirmDeletion } from '@/components/ui';
import { showToast } from '@/design';
import { useDeleteDog } from '@/hooks/dogs';
import type { MeadowDog } from '@/network/generated';

interface DeleteVirtualDogButtonProps {
  dog: MeadowDog;
  onDeleted: () => void;
}

export function DeleteVirtualDogButton({ dog, onDeleted }: DeleteVirtualDogButtonProps) {
  const { t } = useTranslation(['dogs', 'meadow']);
  const deletion = useDeleteDog(dog.id);

  function finishDeletion() {
    showToast(t('deletion.done', { name: dog.name }));
    onDeleted();
  }

  async function requestDeletion() {
    const isConfirmed = await confirmDeletion({
      title: t('deletion.title', { name: dog.name }),
      message: t('meadow:editor.deletionMessage'),
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: finishDeletion });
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
