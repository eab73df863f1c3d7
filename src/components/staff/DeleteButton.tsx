import { useTranslation } from 'react-i18next';

import { confirmAction, IconButton } from '@/components/ui';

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

  async function confirmDeletion() {
    if (await confirmAction({ title, message, confirmLabel: label, isDestructive: true })) {
      onDelete();
    }
  }

  return (
    <IconButton
      icon="trash-outline"
      variant="plain"
      label={label}
      loading={loading}
      onPress={confirmDeletion}
    />
  );
}
