import { Image } from 'expo-image';
import { useEffect } from 'react';

import { showToast } from '@/design';
import { useAdapters } from '@/device/AdapterContext';
import { i18n } from '@/i18n';
import { queryClient } from '@/query/queryClient';
import { registerSignOutHandler } from '@/services/signOutHandlers';
import { startUploadQueue, UploadQueue, uploadQueueStore } from '@/services/uploadQueue';

import { useCurrentUser } from '../currentUser';
import { MEDIA_DEPENDENT_KEYS } from '../media';

function refetchMedia(): void {
  for (const queryKey of MEDIA_DEPENDENT_KEYS) void queryClient.invalidateQueries({ queryKey });
}

async function clearImageCache(): Promise<void> {
  await Image.clearDiskCache();
}

/** Runs the upload queue while a user is signed in, and removes their photos at sign-out. */
export function useMediaEffects(): void {
  const { id: userId } = useCurrentUser();
  const adapters = useAdapters();
  useEffect(() => registerSignOutHandler({ cleanUp: clearImageCache }), []);
  useEffect(() => {
    const queue = new UploadQueue(userId, adapters, {
      onIdle: refetchMedia,
      onRefused: () => showToast(i18n.t('media:queue.refused'), 'error'),
    });
    const stopUploadQueue = startUploadQueue(queue);
    const unregisterSignOutHandler = registerSignOutHandler({
      countPendingWrites: () => uploadQueueStore.getState().uploads.length,
      cleanUp: () => queue.discard(),
    });
    return () => {
      unregisterSignOutHandler();
      stopUploadQueue();
    };
  }, [userId, adapters]);
}
