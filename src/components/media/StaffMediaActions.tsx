import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, confirmDeletion, IconButton, Row } from '@/components/ui';
import { DogTagSheet } from '@/components/uploads/DogTagSheet';
import { showToast } from '@/design';
import { useDeleteMedia, useMediaTags, useSetMediaTags } from '@/hooks/media';
import { useFormatters } from '@/i18n/useFormatters';
import type { TaggedDog } from '@/services/uploadQueue';

/** Shows who is tagged, and retags or deletes a mistake. `onChanged` follows either change. */
export function StaffMediaActions(props: { mediaId: string; onChanged: () => void }) {
  const { mediaId, onChanged } = props;
  const { t } = useTranslation(['media', 'common']);
  const { formatList } = useFormatters();
  const { data: dogs = [] } = useMediaTags(mediaId);
  const setTags = useSetMediaTags(mediaId);
  const deleteMedia = useDeleteMedia();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const names = formatList(dogs.map(({ name }) => name));

  function finish(message: string) {
    setIsSheetOpen(false);
    showToast(message);
    onChanged();
  }

  function saveTags(taggedDogs: TaggedDog[]) {
    const dogIds = taggedDogs.map(({ id }) => id);
    setTags.mutate(dogIds, { onSuccess: () => finish(t('common:saved')) });
  }

  async function requestDeletion() {
    const isConfirmed = await confirmDeletion({
      title: t('viewer.deleteTitle'),
      message: t('viewer.deleteMessage'),
    });
    if (isConfirmed) deleteMedia.mutate(mediaId, { onSuccess: () => finish(t('viewer.deleted')) });
  }

  return (
    <Row>
      <Button
        flex
        size="small"
        variant="tinted"
        icon="pricetag-outline"
        label={names || t('tags.change')}
        aria-label={`${t('tags.change')}, ${names}`}
        disabled={dogs.length === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      <IconButton
        icon="trash-outline"
        variant="overlay"
        label={t('common:actions.delete')}
        loading={deleteMedia.isPending}
        onPress={requestDeletion}
      />
      {isSheetOpen && (
        <DogTagSheet
          initialIds={dogs.map(({ id }) => id)}
          taggedDogs={dogs}
          isSaving={setTags.isPending}
          onSave={saveTags}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}
