import { focusManager, onlineManager, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { showToast } from '@/design/toast';
import { insertMessage } from '@/domain/chat';
import { createOfflineError } from '@/network/apiError';
import { getErrorMessage } from '@/network/errorMessage';
import {
  getChatThread,
  listChatMessages,
  listChatThreads,
  markChatThreadRead,
  openCustomerChatThread,
  type ChatMessagePage,
  type ChatMessageResponse,
  type ChatThreadResponse,
  type ChatTopic,
} from '@/network/generated';
import { queryClient } from '@/query/queryClient';
import {
  chatOutboxStore,
  getThreadKey,
  removePendingMessage,
  resendFailedMessages,
  selectDraft,
  sendDraft,
  type MessageContext,
  type OutboxListeners,
} from '@/services/chatOutbox';
import { emitEvent } from '@/services/socket';
import { getSession } from '@/stores/sessionStore';

import { homeKeys } from './home';
import { unreadCountKeys } from './unreadCounts';
import { useApiMutation } from './useApiMutation';
import { useCursorList } from './useCursorList';
import { useIsOnline } from './useIsOnline';

/** Throughout, `threadId` is given when staff act for the venue, and omitted for one's own. */
export const chatKeys = {
  all: ['chat'] as const,
  thread: (threadId?: string) => ['chat', 'thread', getThreadKey(threadId)] as const,
  messages: (threadId?: string) => ['chat', 'messages', getThreadKey(threadId)] as const,
  inboxes: ['chat', 'inbox'] as const,
  inbox: (topic?: ChatTopic) => ['chat', 'inbox', topic ?? 'all'] as const,
};

/** Recovers events that the server could not relay although the socket stayed connected. */
const POLL_INTERVAL_MS = 30_000;

export function useChatThread(threadId?: string) {
  return useQuery({
    queryKey: chatKeys.thread(threadId),
    queryFn: async () => (await getChatThread({ query: { threadId } })).data.thread,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Newest first. */
export function useChatMessages(threadId?: string) {
  return useCursorList({
    queryKey: chatKeys.messages(threadId),
    fetchPage: (cursor) => listChatMessages({ query: { threadId, cursor } }),
    staleTime: 0,
  });
}

export function useChatInbox(topic?: ChatTopic) {
  return useCursorList({
    queryKey: chatKeys.inbox(topic),
    fetchPage: (cursor) => listChatThreads({ query: { topic, cursor } }),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Returns the customer's thread, which the server creates if they have never written. */
export function useOpenCustomerThread() {
  return useApiMutation({
    mutationFn: async (customerId: string, { headers }) =>
      (await openCustomerChatThread({ path: { customer_id: customerId }, headers })).data,
  });
}

/** The values of `threadId` under which the signed-in user can view this thread. */
export function listThreadViews(threadId: string, customerId: string): (string | undefined)[] {
  return customerId === getSession()?.userId ? [threadId, undefined] : [threadId];
}

/** Adds `message` to the loaded history. Returns the keys of histories that may lack a message. */
export function cacheMessage(message: ChatMessageResponse) {
  const queryKeys = listThreadViews(message.threadId, message.customerId).map(chatKeys.messages);
  const incompleteKeys: typeof queryKeys = [];
  for (const queryKey of queryKeys) {
    const history = queryClient.getQueryData<InfiniteData<ChatMessagePage>>(queryKey);
    const [newestPage, ...olderPages] = history?.pages ?? [];
    const hasGap = message.sequence > (newestPage?.items[0]?.sequence ?? 0) + 1;
    // A response in flight will replace the pages, and may predate the message.
    if (hasGap || queryClient.isFetching({ queryKey }) > 0) incompleteKeys.push(queryKey);
    if (!newestPage) continue;
    const items = insertMessage(newestPage.items, message);
    queryClient.setQueryData(queryKey, {
      ...history,
      pages: [{ ...newestPage, items }, ...olderPages],
    });
  }
  return incompleteKeys;
}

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

/** While the thread is on screen, loads any missing messages and marks those shown as read. */
export function useThreadSync(
  threadId: string | undefined,
  thread: ChatThreadResponse | null | undefined,
  messages: ChatMessageResponse[] | undefined,
): void {
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOnline = useIsOnline();
  const isVisible = useIsFocused() && isAppActive && isOnline;
  const unreadCount = (threadId ? thread?.unreadStaff : thread?.unreadUser) ?? 0;
  const sequence = messages && (messages[0]?.sequence ?? 0);
  const lastSequence = thread?.lastSequence ?? 0;

  useEffect(() => {
    if (!isVisible || sequence === undefined || sequence >= lastSequence) return;
    const queryKey = chatKeys.messages(threadId);
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }, [isVisible, threadId, sequence, lastSequence]);

  useEffect(() => {
    if (!isVisible || sequence === undefined || unreadCount === 0) return;
    const keys = [chatKeys.thread(threadId), chatKeys.inboxes, unreadCountKeys.all, homeKeys.all];
    // A failure needs no message: the messages stay unread until the thread is next shown.
    emitEvent('thread:read', { threadId, sequence }, markChatThreadRead<true>).then(
      () => keys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey })),
      () => undefined,
    );
  }, [isVisible, threadId, sequence, unreadCount]);
}
