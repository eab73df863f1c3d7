import type { QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { NotificationCategory } from '@/network/generated';
import { createRefetchScheduler } from '@/services/refetchScheduler';
import { startSocket } from '@/services/socket';

import { announcementKeys } from '../announcements';
import { bookingKeys } from '../bookings';
import { careKeys } from '../care';
import { careLogKeys } from '../careLogs';
import { cacheMessage, chatKeys, listThreadViews } from '../chat';
import { currentUserKeys } from '../currentUser';
import { diaryKeys } from '../diaryEntries';
import { familyKeys } from '../family';
import { homeKeys } from '../home';
import { mediaKeys } from '../media';
import { notificationKeys } from '../notifications';
import { postKeys } from '../posts';
import { rewardKeys } from '../rewards';
import { unreadCountKeys } from '../unreadCounts';
import { venueKeys } from '../venue';

// A booking change can return a voucher, grant bones, and start or end a stay's doses.
const BOOKING_KEYS = [bookingKeys.all, rewardKeys.all, careKeys.all, mediaKeys.all];

/** What a notification of each category changes, besides Home and the inbox. `bookingKeys` covers the staff board. */
const QUERY_KEYS_BY_CATEGORY: Record<NotificationCategory, QueryKey[]> = {
  media: [mediaKeys.all, bookingKeys.all],
  care: [careLogKeys.all, bookingKeys.all],
  booking: BOOKING_KEYS,
  staff_booking: BOOKING_KEYS,
  health: [careKeys.all, diaryKeys.all, bookingKeys.all],
  comment: [postKeys.all],
  voucher: [rewardKeys.all],
  family: [familyKeys.all],
  announcement: [announcementKeys.all, venueKeys.all],
  // Chat has its own events.
  chat: [],
  staff_chat: [],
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
