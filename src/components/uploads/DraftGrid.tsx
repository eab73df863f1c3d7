import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TileRow } from '@/components/media/TileRow';
import { Button, ButtonRow, EmptyState, IconButton, Row, Stack, Text } from '@/components/ui';
import { sizes, spacing, useIsNarrowScreen } from '@/design';
import { splitIntoRows } from '@/domain/galleryRows';

import { DraftTile } from './DraftTile';
import type { UploadDraftController } from './useUploadDraft';

/** The picked files, or the ways to pick some. */
export function DraftGrid({ controller }: { controller: UploadDraftController }) {
  const { draft, files, dispatch, pick } = controller;
  const { t } = useTranslation('media');
  const isNarrowScreen = useIsNarrowScreen();
  const libraryAction = {
    label: t('picker.library'),
    icon: 'images-outline',
    onPress: () => pick('library', ['images', 'videos']),
  } as const;
  // Android's camera app takes either a photo or a video, so each has its own button.
  const cameraActions = [
    {
      label: t('picker.takePhoto'),
      icon: 'camera-outline',
      onPress: () => pick('camera', ['images']),
    },
    {
      label: t('upload.record'),
      icon: 'videocam-outline',
      onPress: () => pick('camera', ['videos']),
    },
  ] as const;

  if (files.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.prompt}>
        <EmptyState picture="photos" message={t('upload.prompt')} compact={isNarrowScreen} />
        <Stack gap="sm">
          <Button {...libraryAction} />
          <ButtonRow>
            {cameraActions.map((action) => (
              <Button key={action.icon} {...action} variant="tinted" size="small" flex />
            ))}
          </ButtonRow>
        </Stack>
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={splitIntoRows(files)}
      extraData={draft.focusedIds}
      contentContainerStyle={styles.grid}
      ListHeaderComponent={
        <Row gap="xs" style={styles.header}>
          <Text variant="caption" flex>
            {t('upload.focusHint')}
          </Text>
          {[libraryAction, ...cameraActions].map((action) => (
            <IconButton key={action.icon} {...action} variant="tinted" />
          ))}
        </Row>
      }
      renderItem={({ item: rowFiles }) => (
        <View style={styles.row}>
          <TileRow
            items={rowFiles}
            renderTile={(file) => (
              <DraftTile
                file={file}
                number={files.indexOf(file) + 1}
                isFocused={draft.focusedIds.includes(file.id)}
                onPress={() => dispatch({ type: 'toggleFocus', fileId: file.id })}
              />
            )}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.lg,
  },
  grid: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.sm },
  row: { paddingBottom: spacing.xs },
});
