import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Card, ProgressBar, Text } from '@/components/ui';
import { useQueuedUploads, useSentUploadCount } from '@/hooks/uploads';
import { getUploadQueue, listPresentDogs, type QueuedUpload } from '@/services/uploadQueue';

function isPartlyAbsent(upload: QueuedUpload): boolean {
  const presentCount = listPresentDogs(upload).length;
  return presentCount > 0 && presentCount < upload.dogs.length;
}

/** The overall progress, and the actions that apply to many uploads. */
export function UploadQueueSummary({ onCancelAll }: { onCancelAll: () => void }) {
  const { t } = useTranslation('media');
  const uploads = useQueuedUploads();
  const sentCount = useSentUploadCount();
  const totalCount = sentCount + uploads.length;
  const progressText = t('queue.progress', { sentCount, totalCount });
  const failedIds = uploads.filter(({ failure }) => failure).map(({ id }) => id);
  const partlyAbsentIds = uploads.filter(isPartlyAbsent).map(({ id }) => id);

  return (
    <Card>
      <Text variant="subheading" role="status">
        {progressText}
      </Text>
      <ProgressBar label={progressText} value={sentCount} max={totalCount} tone="success" />
      <Text variant="caption">{t('queue.hint')}</Text>
      {partlyAbsentIds.length > 0 && (
        <Button
          label={t('queue.sendToPresentDogs', { count: partlyAbsentIds.length })}
          size="small"
          onPress={() => getUploadQueue().retry(partlyAbsentIds, listPresentDogs)}
        />
      )}
      {uploads.length > 1 && (
        <ButtonRow>
          <Button
            label={t('queue.cancelAll')}
            variant="secondary"
            size="small"
            flex
            onPress={onCancelAll}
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
        </ButtonRow>
      )}
    </Card>
  );
}
