import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction, EmptyState, PagedList } from '@/components/ui';
import { useQueuedUploads, useSentUploadCount } from '@/hooks/uploads';
import type { DogSummary } from '@/network/generated';
import { getUploadQueue, type QueuedUpload } from '@/services/uploadQueue';

import { DogTagSheet } from './DogTagSheet';
import { UploadQueueRow } from './UploadQueueRow';
import { UploadQueueSummary } from './UploadQueueSummary';

export function UploadQueueList({ onUploadMore }: { onUploadMore: () => void }) {
  const { t } = useTranslation('media');
  const uploads = useQueuedUploads();
  const sentCount = useSentUploadCount();
  const [retaggedUpload, setRetaggedUpload] = useState<QueuedUpload>();

  async function confirmCancellation(cancelled: QueuedUpload[]) {
    const isConfirmed = await confirmAction({
      title: t('queue.cancelTitle', { count: cancelled.length }),
      message: t('queue.cancelMessage'),
      confirmLabel: t('queue.cancel'),
      cancelLabel: t('queue.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await getUploadQueue().remove(cancelled);
  }

  async function retag({ id: uploadId }: QueuedUpload, dogs: DogSummary[]) {
    setRetaggedUpload(undefined);
    const taggedDogs = dogs.map(({ id, name }) => ({ id, name }));
    await getUploadQueue().retry([uploadId], () => taggedDogs);
  }

  return (
    <>
      <PagedList
        query={{
          data: uploads,
          error: null,
          isFetching: false,
          refetch: () => getUploadQueue().resume(),
        }}
        data={uploads}
        keyExtractor={({ id }) => id}
        gap="sm"
        ListHeaderComponent={
          uploads.length > 0 ? (
            <UploadQueueSummary onCancelAll={() => confirmCancellation(uploads)} />
          ) : null
        }
        renderItem={({ item }) => (
          <UploadQueueRow
            upload={item}
            onRetag={() => setRetaggedUpload(item)}
            onCancel={() => confirmCancellation([item])}
          />
        )}
        empty={
          <EmptyState
            picture="done"
            message={sentCount > 0 ? t('queue.done', { count: sentCount }) : t('queue.empty')}
            action={{ label: t('queue.uploadMore'), onPress: onUploadMore }}
          />
        }
      />
      {retaggedUpload && (
        <DogTagSheet
          initialIds={retaggedUpload.dogs.map(({ id }) => id)}
          onSave={(dogs) => retag(retaggedUpload, dogs)}
          onClose={() => setRetaggedUpload(undefined)}
        />
      )}
    </>
  );
}
