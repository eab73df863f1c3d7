import { Image } from 'expo-image';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Field, Icon, IconButton, RemoteImage, Row, Text, Touchable } from '@/components/ui';
import type { FieldProps } from '@/components/ui/Field';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '@/design';
import type { StoredImage } from '@/network/generated';

import { useImageUpload } from './useImageUpload';

type InputImage = Pick<StoredImage, 'key' | 'thumbnailUrl'> & Partial<StoredImage>;

interface ImageInputProps<Value extends InputImage> extends FieldProps {
  value: Value[];
  onChange: (images: (Value | StoredImage)[]) => void;
  maxCount?: number;
  /** Lets a form hold back its submit button until the keys are known. */
  onUploadingChange?: (isUploading: boolean) => void;
}

/** A form field whose photos are uploaded as soon as they are picked. */
export function ImageInput<Value extends InputImage>(props: ImageInputProps<Value>) {
  const { value, onChange, maxCount = 1, onUploadingChange, ...field } = props;
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { colors } = useTheme();
  const { selectImages, isUploading, pendingFiles, sheet } = useImageUpload();

  const reportUploading = useEffectEvent(() => onUploadingChange?.(isUploading));
  useEffect(() => reportUploading(), [isUploading]);

  async function addImages() {
    const images = await selectImages(maxCount - value.length);
    if (images.length > 0) onChange([...value, ...images]);
  }

  return (
    <Field {...field}>
      <Row wrap>
        {value.map((image, index) => (
          <View key={image.key} style={styles.tile}>
            <RemoteImage
              url={image.thumbnailUrl}
              thumbhash={image.thumbhash}
              label={t('picker.photoNumber', { number: index + 1 })}
              style={StyleSheet.absoluteFill}
            />
            {!isUploading && (
              <IconButton
                icon="close"
                variant="overlay"
                label={t('picker.removePhoto', { number: index + 1 })}
                onPress={() => onChange(value.filter(({ key }) => key !== image.key))}
              />
            )}
          </View>
        ))}
        {pendingFiles.map(({ id, uri }) => (
          <View key={id} style={styles.tile}>
            <Image source={{ uri }} style={StyleSheet.absoluteFill} />
            <View style={styles.scrim}>
              <ActivityIndicator color={colors.onScrim} aria-label={t('picker.uploading')} />
            </View>
          </View>
        ))}
        {!isUploading && value.length < maxCount && (
          <Touchable aria-label={t('picker.addPhoto')} onPress={addImages} style={styles.addTile}>
            <Icon name="camera-outline" size={sizes.iconLarge} color="primary" />
            <Text variant="microStrong" color="primary" align="center">
              {maxCount > 1 ? `${value.length} / ${maxCount}` : t('picker.addPhoto')}
            </Text>
          </Touchable>
        )}
      </Row>
      {sheet}
    </Field>
  );
}

const TILE_SHAPE = {
  width: sizes.avatarLarge,
  height: sizes.avatarLarge,
  borderRadius: radius.chip,
};

const useStyles = createThemedStyles((colors) => ({
  tile: { ...TILE_SHAPE, alignItems: 'flex-end', overflow: 'hidden' },
  scrim: { ...TILE_SHAPE, justifyContent: 'center', backgroundColor: colors.scrim },
  addTile: {
    ...TILE_SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: sizes.hairline,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.selectedSurface,
  },
}));
