import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '@/components/ui';
import { radius, sizes } from '@/design';
import { useUploadPreviewUri, useUploadProgress } from '@/hooks/uploads';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useFormatters } from '@/i18n/useFormatters';
import { ApiError } from '@/network/apiError';
import { getErrorMessage } from '@/network/errorMessage';
import { getUploadQueue, type QueuedUpload } from '@/services/uploadQueue';

import { LocalPreview } from './LocalPreview';

function UploadStatus({ upload: { id, failure } }: { upload: QueuedUpload }) {
  const { t } = useTranslation('media');
  const progress = useUploadProgress(id);
  const isOnline = useIsOnline();
  if (progress !== undefined) {
    return <ProgressBar label={t('picker.uploading')} value={progress * 100} size="small" />;
  }
  if (failure?.isRefusal) {
    return (
      <Text variant="captionStrong" color="danger">
        {getErrorMessage(new ApiError(failure.code, failure.status, failure.details))}
      </Text>
    );
  }
  const onlineKey = failure ? 'queue.willRetry' : 'queue.waiting';
  return <Text variant="caption">{t(isOnline ? onlineKey : 'queue.waitingForConnection')}</Text>;
}

interface UploadQueueRowProps {
  upload: QueuedUpload;
  onRetag: () => void;
  onCancel: () => void;
}

export function UploadQueueRow({ upload, onRetag, onCancel }: UploadQueueRowProps) {
  const { t } = useTranslation(['media', 'common']);
  const { formatList } = useFormatters();
  const previewUri = useUploadPreviewUri(upload);
  return (
    <Card padding="md" gap="sm">
      <Row gap="md">
        <View style={styles.preview}>
          <LocalPreview kind={upload.kind} uri={previewUri} />
        </View>
        <Stack gap="xs" flex>
          <Text variant="bodyStrong" numberOfLines={2}>
            {formatList(upload.dogs.map(({ name }) => name))}
          </Text>
          <UploadStatus upload={upload} />
        </Stack>
        <IconButton icon="close" variant="plain" label={t('queue.cancel')} onPress={onCancel} />
      </Row>
      {upload.failure && (
        <ButtonRow>
          {upload.failure.code === 'dog_not_checked_in' && (
            <Button
              label={t('tags.change')}
              variant="secondary"
              size="small"
              flex
              onPress={onRetag}
            />
          )}
          <Button
            label={t('common:actions.retry')}
            variant="tinted"
            size="small"
            flex
            onPress={() => getUploadQueue().retry([upload.id])}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.chip,
    overflow: 'hidden',
  },
});
