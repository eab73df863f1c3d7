import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  confirmAction,
  EmptyState,
  PagedList,
  ProgressBar,
  Row,
  Text,
} from '@/components/ui';
import { useQueuedUploads, useSentUploadCount } from '@/hooks/uploads';
import type { DogSummary } from '@/network/generated';
import { getUploadQueue, type QueuedUpload } from '@/services/uploadQueue';

import { DogTagSheet } from './DogTagSheet';
import { UploadQueueRow } from './UploadQueueRow';

export function UploadQueueList({ onUploadMore }: { onUploadMore: () => void }) {
  const { t } = useTranslation('media');
  const uploads = useQueuedUploads();
  const sentCount = useSentUploadCount();
  const [retaggedUpload, setRetaggedUpload] = useState<QueuedUpload>();
  const failedIds = uploads.filter(({ failure }) => failure).map(({ id }) => id);
  const totalCount = sentCount + uploads.length;
  const progressText = t('queue.progress', { sentCount, totalCount });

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
    await getUploadQueue().retry([uploadId], taggedDogs);
  }

  const summary = (
    <Card>
      <Text variant="subheading" role="status">
        {progressText}
      </Text>
      <ProgressBar label={progressText} value={sentCount} max={totalCount} tone="success" />
      <Text variant="caption">{t('queue.hint')}</Text>
      {uploads.length > 1 && (
        <Row>
          <Button
            label={t('queue.cancelAll')}
            variant="secondary"
            size="small"
            flex
            onPress={() => confirmCancellation(uploads)}
          />
          {failedIds.length > 1 && (
            <Button
              label={t('queue.retryAll')}
              variant="tinted"
              size="small"
              flex
              onPress={() => getUploadQueue().retry(failedIds)}
            />
          )}
        </Row>
      )}
    </Card>
  );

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
        ListHeaderComponent={uploads.length > 0 ? summary : null}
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
