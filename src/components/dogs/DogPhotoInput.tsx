import { useTranslation } from 'react-i18next';

import type { useImageUpload } from '@/components/images/useImageUpload';
import { Button, DogAvatar, Row, Stack, type DogAvatarSource } from '@/components/ui';
import { sizes } from '@/design';
import type { StoredImage } from '@/network/generated';

interface DogPhotoInputProps {
  value: StoredImage | null;
  onChange: (photo: StoredImage | null) => void;
  /** Drawn while there is no photo. */
  appearance: DogAvatarSource['appearance'];
  upload: ReturnType<typeof useImageUpload>;
}

export function DogPhotoInput({ value, onChange, appearance, upload }: DogPhotoInputProps) {
  const { t } = useTranslation('dogs');

  async function selectPhoto() {
    const [photo] = await upload.selectImages();
    if (photo) onChange(photo);
  }

  return (
    <Stack align="center" gap="sm">
      <DogAvatar dog={{ appearance, photoUrl: value?.thumbnailUrl }} size={sizes.avatarLarge} />
      <Row wrap justify="center">
        <Button
          label={t(value ? 'form.changePhoto' : 'form.addPhoto')}
          icon="camera-outline"
          variant="tinted"
          size="small"
          loading={upload.isUploading}
          onPress={selectPhoto}
        />
        {value && (
          <Button
            label={t('form.removePhoto')}
            variant="plain"
            size="small"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {upload.sheet}
    </Stack>
  );
}
