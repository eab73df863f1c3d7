import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { showToast } from '@/design/toast';
import { createOfflineError } from '@/network/apiError';
import { getErrorMessage } from '@/network/errorMessage';
import type { ChatMessageResponse } from '@/network/generated';
import { queryClient } from '@/query/queryClient';
import {
  chatOutboxStore,
  removePendingMessage,
  resendFailedMessages,
  selectDraft,
  sendDraft,
  type MessageContext,
  type OutboxListeners,
} from '@/services/chatOutbox';

import { cacheMessage } from './chat';

const OUTBOX_LISTENERS: OutboxListeners = {
  onSent(message) {
    for (const queryKey of cacheMessage(message)) {
      // Cancelling first also restarts an initial load, which invalidation alone would keep.
      void queryClient
        .cancelQueries({ queryKey }, { revert: false, silent: true })
        .then(() => queryClient.invalidateQueries({ queryKey }));
    }
  },
  onError: (error) => showToast(getErrorMessage(error), 'error'),
};

function runIfOnline(action: () => void): boolean {
  if (onlineManager.isOnline()) action();
  else OUTBOX_LISTENERS.onError(createOfflineError());
  return onlineManager.isOnline();
}

/** Returns false, and keeps the draft, while offline. */
export function sendChatDraft(context: MessageContext): boolean {
  return runIfOnline(() => sendDraft(context, OUTBOX_LISTENERS));
}

export function retryChatMessages(threadId?: string): void {
  runIfOnline(() => resendFailedMessages(threadId, OUTBOX_LISTENERS));
}

export function useChatDraft(threadId?: string) {
  return useStore(chatOutboxStore, (state) => selectDraft(state, threadId));
}

/** The thread's unacknowledged messages, without those that `messages` shows to have arrived. */
export function usePendingMessages(threadId?: string, messages: ChatMessageResponse[] = []) {
  const pendingMessages = useStore(
    chatOutboxStore,
    useShallow((state) => state.pendingMessages.filter((item) => item.threadId === threadId)),
  );
  const hasArrived = (messageId: string) => messages.some(({ id }) => id === messageId);
  useEffect(() => {
    for (const { id } of pendingMessages) if (hasArrived(id)) removePendingMessage(id);
  });
  return pendingMessages.filter(({ id }) => !hasArrived(id));
}
