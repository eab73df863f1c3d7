import { useEffect } from 'react';

import { useAdapters } from '@/device/AdapterContext';
import { queryClient } from '@/query/queryClient';
import { registerSignOutHandler } from '@/services/signOutHandlers';
import { startUploadQueue, UploadQueue, uploadQueueStore } from '@/services/uploadQueue';

import { useCurrentUser } from '../currentUser';
import { MEDIA_DEPENDENT_KEYS } from '../media';

function refetchMedia(): void {
  for (const queryKey of MEDIA_DEPENDENT_KEYS) void queryClient.invalidateQueries({ queryKey });
}

/** Runs the upload queue while a user is signed in. */
export function useMediaEffects(): void {
  const { id: userId } = useCurrentUser();
  const adapters = useAdapters();
  useEffect(() => {
    const queue = new UploadQueue(userId, adapters, refetchMedia);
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
