import { useEffect } from 'react';

import { registerSignOutHandler } from '@/services/signOutHandlers';
import { discardWriteQueue, startWriteQueue, writeQueueStore } from '@/services/writeQueue';
import { useSessionStore } from '@/stores/sessionStore';

import { meadowWriteDefinitions } from '../meadowWrites';

const WRITE_DEFINITIONS = [...meadowWriteDefinitions];

function useWriteQueueReplay(): void {
  const userId = useSessionStore((state) => state.session?.userId);
  useEffect(() => (userId ? startWriteQueue(userId, WRITE_DEFINITIONS) : undefined), [userId]);
  useEffect(
    () =>
      registerSignOutHandler({
        countPendingWrites: () => writeQueueStore.getState().pendingWrites.length,
        cleanUp: discardWriteQueue,
      }),
    [],
  );
}

export function useDiaryEffects(): void {
  useWriteQueueReplay();
}
