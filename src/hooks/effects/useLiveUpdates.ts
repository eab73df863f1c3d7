import type { QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { NotificationCategory } from '@/network/generated';
import { createRefetchScheduler } from '@/services/refetchScheduler';
import { startSocket } from '@/services/socket';

import { cacheMessage, chatKeys, listThreadViews } from '../chat';
import { currentUserKeys } from '../currentUser';
import { homeKeys } from '../home';
import { notificationKeys } from '../notifications';
import { unreadCountKeys } from '../unreadCounts';

/** What a notification of each category changes, besides Home and the inbox. */
const QUERY_KEYS_BY_CATEGORY: Partial<Record<NotificationCategory, QueryKey[]>> = {
  media: [],
};

const NOTIFICATION_KEYS = [homeKeys.all, notificationKeys.inboxes];
const ALL_LIVE_KEYS = [
  ...NOTIFICATION_KEYS,
  ...new Set(Object.values(QUERY_KEYS_BY_CATEGORY).flat()),
  chatKeys.all,
  unreadCountKeys.all,
];

/** Applies the socket's events to the query cache, so that open screens update by themselves. */
export function useLiveUpdates(userId: string | undefined): void {
  useEffect(() => {
    if (!userId) return;
    const scheduleRefetch = createRefetchScheduler();
    const refetchKeys = (queryKeys: QueryKey[]) => queryKeys.forEach(scheduleRefetch);

    return startSocket({
      onConnect: () => refetchKeys(ALL_LIVE_KEYS),
      onServerDisconnect: () => scheduleRefetch(currentUserKeys.all),
      onMessage: (message) => refetchKeys(cacheMessage(message)),
      onThreadState: (thread) => {
        refetchKeys(listThreadViews(thread.id, thread.userId).map(chatKeys.thread));
        refetchKeys([chatKeys.inboxes, unreadCountKeys.all]);
        if (thread.userId === userId) scheduleRefetch(homeKeys.all);
      },
      onNotification: ({ category }) =>
        refetchKeys([...NOTIFICATION_KEYS, ...(QUERY_KEYS_BY_CATEGORY[category] ?? [])]),
    });
  }, [userId]);
}
