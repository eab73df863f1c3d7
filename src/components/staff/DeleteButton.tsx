import { useTranslation } from 'react-i18next';

import { confirmDeletion, IconButton } from '@/components/ui';

interface DeleteButtonProps {
  /** `title` and `message` are those of the confirmation sheet. */
  title: string;
  message: string;
  loading: boolean;
  onDelete: () => void;
}

export function DeleteButton({ title, message, loading, onDelete }: DeleteButtonProps) {
  const { t } = useTranslation();
  const label = t('actions.delete');

  async function requestDeletion() {
    if (await confirmDeletion({ title, message })) onDelete();
  }

  return (
    <IconButton
      icon="trash-outline"
      variant="plain"
      label={label}
      loading={loading}
      onPress={requestDeletion}
    />
  );
}
