import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { ImageViewer } from '@/components/images/ImageViewer';
import { Badge, RemoteImage, Touchable } from '@/components/ui';
import { createThemedStyles, radius, spacing } from '@/design';
import type { StoredImage } from '@/network/generated';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;

/** One image per page, in the first image's shape. A tap opens the full-screen viewer. */
export function ImageCarousel({ images }: { images: StoredImage[] }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [activeIndex, setActiveIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number>();
  const [firstImage] = images;
  if (!firstImage) return null;
  const aspectRatio = clamp(
    firstImage.width / firstImage.height,
    MIN_ASPECT_RATIO,
    MAX_ASPECT_RATIO,
  );

  return (
    <View
      style={[styles.frame, { aspectRatio }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && (
        <FlatList
          horizontal
          pagingEnabled
          data={images}
          initialNumToRender={1}
          windowSize={3}
          scrollEnabled={images.length > 1}
          showsHorizontalScrollIndicator={false}
          onScroll={({ nativeEvent }) =>
            setActiveIndex(Math.round(nativeEvent.contentOffset.x / size.width))
          }
          renderItem={({ item: image, index }) => (
            <Touchable
              aria-label={t('photoPosition', { number: index + 1, total: images.length })}
              onPress={() => setViewerIndex(index)}
            >
              <RemoteImage url={image.url} thumbhash={image.thumbhash} style={size} />
            </Touchable>
          )}
        />
      )}
      {images.length > 1 && (
        <View style={styles.position}>
          <Badge tone="overlay" label={`${activeIndex + 1} / ${images.length}`} />
        </View>
      )}
      {viewerIndex !== undefined && (
        <ImageViewer
          images={images}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radius.chip, backgroundColor: colors.neutralTint },
  position: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
