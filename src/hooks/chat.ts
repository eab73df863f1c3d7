import { focusManager, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { insertMessage } from '@/domain/chat';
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
import { getThreadKey } from '@/services/chatOutbox';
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
