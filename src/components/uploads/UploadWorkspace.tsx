import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaGrid } from '@/components/media/MediaGrid';
import { NavigationHeader } from '@/components/navigation';
import { EmptyState, Screen, SegmentedControl, useDiscardGuard } from '@/components/ui';
import { sizes, spacing } from '@/design';
import { usePendingUploadCount } from '@/hooks/uploads';

import { DraftGrid } from './DraftGrid';
import { TaggingPanel } from './TaggingPanel';
import { UploadQueueList } from './UploadQueueList';
import { useUploadDraft } from './useUploadDraft';

type UploadSection = 'new' | 'queue' | 'sent';

export function UploadWorkspace(props: { dogId?: string; initialSection: UploadSection }) {
  const { t } = useTranslation('media');
  const [section, setSection] = useState(props.initialSection);
  const controller = useUploadDraft(props.dogId, () => setSection('queue'));
  const pendingCount = usePendingUploadCount();
  useDiscardGuard(controller.files.length > 0);

  const showNewSection = () => setSection('new');
  return (
    <Screen
      header={<NavigationHeader title={t('upload.title')} fallbackHref="/staff" />}
      footer={section === 'new' && <TaggingPanel controller={controller} />}
    >
      <View style={styles.sections}>
        <SegmentedControl<UploadSection>
          value={section}
          onChange={setSection}
          options={[
            { value: 'new', label: t('upload.sections.new') },
            { value: 'queue', label: `${t('upload.sections.queue')} ${pendingCount || ''}`.trim() },
            { value: 'sent', label: t('upload.sections.sent') },
          ]}
        />
      </View>
      {section === 'new' && <DraftGrid controller={controller} />}
      {section === 'queue' && <UploadQueueList onUploadMore={showNewSection} />}
      {section === 'sent' && (
        <MediaGrid
          empty={
            <EmptyState
              picture="photos"
              message={t('upload.noneSent')}
              action={{ label: t('queue.uploadMore'), onPress: showNewSection }}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
