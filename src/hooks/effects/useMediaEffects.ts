import { Image } from 'expo-image';
import { useEffect } from 'react';

import { showToast } from '@/design';
import { useAdapters } from '@/device/AdapterContext';
import { i18n } from '@/i18n';
import { queryClient } from '@/query/queryClient';
import { hasInterruptedCapture } from '@/services/captureRecovery';
import { registerSignOutHandler } from '@/services/signOutHandlers';
import { startUploadQueue, UploadQueue, uploadQueueStore } from '@/services/uploadQueue';
import { setPendingHref } from '@/stores/sessionStore';

import { useReportError } from '../crashReports';
import { useCurrentUser, useIsStaff } from '../currentUser';
import { MEDIA_DEPENDENT_KEYS } from '../media';

function refetchMedia(): void {
  for (const queryKey of MEDIA_DEPENDENT_KEYS) void queryClient.invalidateQueries({ queryKey });
}

async function clearImageCache(): Promise<void> {
  await Image.clearDiskCache();
}

/** Returns a teacher to the upload screen if the app was killed while the camera was open. */
function useCaptureRecovery(userId: string): void {
  const reportError = useReportError();
  const isStaff = useIsStaff();
  useEffect(() => {
    if (!isStaff) return;
    hasInterruptedCapture(userId)
      .then((isInterrupted) => isInterrupted && setPendingHref('/staff/upload'))
      .catch(reportError);
  }, [userId, isStaff, reportError]);
}

/** Runs the upload queue while a user is signed in, and removes their photos at sign-out. */
export function useMediaEffects(): void {
  const { id: userId } = useCurrentUser();
  const adapters = useAdapters();
  useCaptureRecovery(userId);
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
