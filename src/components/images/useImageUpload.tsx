import { onlineManager } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import { showToast } from '@/design';
import { useAdapters } from '@/device/AdapterContext';
import { createOfflineError } from '@/network/apiError';
import { getErrorMessage } from '@/network/errorMessage';
import { uploadImage, type StoredImage } from '@/network/generated';
import { sendMultipart } from '@/network/multipart';
import { prepareUpload, type PickedFile, type PickRequest } from '@/services/mediaPicker';

import { pickFilesWithPermission } from './pickFilesWithPermission';

type Source = PickRequest['source'];

interface ImageUpload {
  /** Asks for the source, then picks and uploads. Resolves to the images that were stored. */
  selectImages: (maxCount?: number) => Promise<StoredImage[]>;
  isUploading: boolean;
  /** The files that are being uploaded, for previews. */
  pendingFiles: PickedFile[];
  /** The source sheet, which the caller renders. */
  sheet: ReactNode;
}

/** Uploads profile, post, chat and shop images. Failures are shown as a toast. */
export function useImageUpload(): ImageUpload {
  const { t } = useTranslation('media');
  const adapters = useAdapters();
  const [sourcePrompt, setSourcePrompt] = useState<{ resolve: (source?: Source) => void }>();
  const [pendingFiles, setPendingFiles] = useState<PickedFile[]>([]);

  async function uploadFiles(files: PickedFile[]): Promise<StoredImage[]> {
    const images: StoredImage[] = [];
    setPendingFiles(files);
    for (const pickedFile of files) {
      try {
        const body = { file: await adapters.fileParts.create(await prepareUpload(pickedFile)) };
        images.push(await sendMultipart((options) => uploadImage({ body, ...options })));
      } catch (error) {
        showToast(getErrorMessage(error), 'error');
      }
    }
    setPendingFiles([]);
    return images;
  }

  async function selectImages(maxCount = 1): Promise<StoredImage[]> {
    if (!onlineManager.isOnline()) {
      showToast(getErrorMessage(createOfflineError()), 'error');
      return [];
    }
    const source = await new Promise<Source | undefined>((resolve) => setSourcePrompt({ resolve }));
    if (!source) return [];
    const request: PickRequest = { source, mediaTypes: ['images'], maxCount };
    return uploadFiles(await pickFilesWithPermission(request, adapters));
  }

  function closeSheet(): void {
    setSourcePrompt(undefined);
    // The sheet closes before it runs the pressed action, which must settle the prompt first.
    queueMicrotask(() => sourcePrompt?.resolve());
  }

  const sheet = (
    <ActionSheet
      visible={sourcePrompt !== undefined}
      onClose={closeSheet}
      title={t('picker.addPhoto')}
      actions={[
        {
          label: t('picker.library'),
          icon: 'images-outline',
          onPress: () => sourcePrompt?.resolve('library'),
        },
        {
          label: t('picker.takePhoto'),
          icon: 'camera-outline',
          onPress: () => sourcePrompt?.resolve('camera'),
        },
      ]}
    />
  );

  return { selectImages, isUploading: pendingFiles.length > 0, pendingFiles, sheet };
}
