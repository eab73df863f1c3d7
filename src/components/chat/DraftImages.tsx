import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, RemoteImage, ScrollRow } from '@/components/ui';
import { radius, sizes, spacing } from '@/design';
import type { StoredImage } from '@/network/generated';

const TILE_SIZE = sizes.avatarLarge - spacing.lg;

interface DraftImagesProps {
  images: StoredImage[];
  onChange: (images: StoredImage[]) => void;
}

export function DraftImages({ images, onChange }: DraftImagesProps) {
  const { t } = useTranslation('chat');
  if (images.length === 0) return null;
  return (
    <ScrollRow>
      {images.map((image, index) => (
        <View key={image.key} style={styles.tile}>
          <RemoteImage
            url={image.thumbnailUrl}
            thumbhash={image.thumbhash}
            style={StyleSheet.absoluteFill}
          />
          <IconButton
            icon="close"
            variant="overlay"
            label={t('removePhoto', { number: index + 1 })}
            onPress={() => onChange(images.filter(({ key }) => key !== image.key))}
          />
        </View>
      ))}
    </ScrollRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.chip,
  },
});
