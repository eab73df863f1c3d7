import { useCallback, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { RemoteImage } from '@/components/ui';
import type { MediaItem } from '@/network/generated';

interface MediaPagerProps {
  ref: Ref<GalleryRefType>;
  items: MediaItem[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
}

/** Swipes between photos and video posters, with pinch and double-tap zoom. */
export function MediaPager({ items, ...galleryProps }: MediaPagerProps) {
  const { t } = useTranslation('media');
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });

  const renderItem = useCallback(
    ({ kind, url, thumbnailUrl, thumbhash, width, height }: MediaItem) => (
      <RemoteImage
        url={(kind === 'photo' && url) || thumbnailUrl}
        thumbhash={thumbhash}
        label={t(`kind.${kind}`)}
        style={fitContainer(width / height, containerSize)}
      />
    ),
    [containerSize, t],
  );

  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}>
      <Gallery
        {...galleryProps}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.id}
        windowSize={3}
        tapOnEdgeToItem={false}
      />
    </View>
  );
}
