import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

import { Badge, IconButton, RemoteImage, Row, useScreenBlur } from '@/components/ui';
import { createThemedStyles, sizes, spacing } from '@/design';
import type { StoredImage } from '@/network/generated';

interface ImageViewerProps {
  images: StoredImage[];
  initialIndex?: number;
  onClose: () => void;
}

/** Shows `images` full screen, with swiping and pinch zoom, for as long as it is mounted. */
export function ImageViewer({ images, initialIndex = 0, onClose }: ImageViewerProps) {
  const { t } = useTranslation(['community', 'common']);
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  useScreenBlur(onClose);
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <Gallery
          data={images}
          initialIndex={initialIndex}
          keyExtractor={({ key }) => key}
          onIndexChange={setActiveIndex}
          renderItem={(image, index) => (
            <RemoteImage
              url={image.url}
              thumbhash={image.thumbhash}
              label={t('photoPosition', { number: index + 1, total: images.length })}
              style={fitContainer(image.width / image.height, windowSize)}
            />
          )}
        />
        <Row justify="space-between" style={[styles.toolbar, { top: top + spacing.sm }]}>
          <IconButton
            icon="close"
            variant="overlay"
            label={t('common:actions.close')}
            onPress={onClose}
          />
          {images.length > 1 && (
            <Badge tone="overlay" label={`${activeIndex + 1} / ${images.length}`} />
          )}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.mediaBackground },
  toolbar: { position: 'absolute', left: sizes.gutter, right: sizes.gutter },
}));
