import { useTranslation } from 'react-i18next';

import { confirmDeletion } from '@/components/ui';
import { showToast } from '@/design';
import { useDeleteContent, type ContentReference } from '@/hooks/moderation';

export function useDeletePrompt(content: ContentReference, onDeleted?: () => void) {
  const { t } = useTranslation('community');
  const deleteContent = useDeleteContent(content);

  async function promptDelete() {
    const isConfirmed = await confirmDeletion({
      title: t(`delete.${content.kind}.title`),
      message: t(`delete.${content.kind}.message`),
    });
    if (!isConfirmed) return;
    deleteContent.mutate(undefined, {
      onSuccess: () => {
        showToast(t('delete.done'));
        onDeleted?.();
      },
    });
  }

  return { promptDelete, isDeleting: deleteContent.isPending };
}
