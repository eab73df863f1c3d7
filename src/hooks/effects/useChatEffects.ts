import { useEffect } from 'react';

import { chatOutboxStore, discardChatOutbox, startChatOutbox } from '@/services/chatOutbox';
import { registerSignOutHandler } from '@/services/signOutHandlers';
import { useSessionStore } from '@/stores/sessionStore';

import { useLiveUpdates } from './useLiveUpdates';
import { usePushNotifications } from './usePushNotifications';

function useChatOutbox(userId: string | undefined): void {
  useEffect(() => (userId ? startChatOutbox(userId) : undefined), [userId]);
  useEffect(() => {
    if (!userId) return;
    return registerSignOutHandler({
      countPendingWrites: () => chatOutboxStore.getState().pendingMessages.length,
      cleanUp: () => discardChatOutbox(userId),
    });
  }, [userId]);
}

/** Registers for pushes and keeps the socket connected while a user is signed in. */
export function useChatEffects(): void {
  const userId = useSessionStore((state) => state.session?.userId);
  useChatOutbox(userId);
  useLiveUpdates(userId);
  usePushNotifications(userId);
}
