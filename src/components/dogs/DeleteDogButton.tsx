import { useTranslation } from 'react-i18next';

import { Button, confirmDeletion } from '@/components/ui';
import { showToast } from '@/design';
import { useDeleteDog } from '@/hooks/dogs';
import type { DogResponse } from '@/network/generated';

interface DeleteDogButtonProps {
  dog: Pick<DogResponse, 'id' | 'name'>;
  /** The confirmation's text, which says what is deleted with the dog. */
  message: string;
  onDeleted: () => void;
}

export function DeleteDogButton({ dog, message, onDeleted }: DeleteDogButtonProps) {
  const { t } = useTranslation('dogs');
  const deletion = useDeleteDog(dog.id);

  function finishDeletion() {
    showToast(t('deletion.done', { name: dog.name }));
    onDeleted();
  }

  async function requestDeletion() {
    const isConfirmed = await confirmDeletion({
      title: t('deletion.title', { name: dog.name }),
      message,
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
