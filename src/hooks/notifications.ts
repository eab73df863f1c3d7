import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useLanguage } from '@/i18n/useLanguage';
import {
  listNotifications,
  listNotificationSettings,
  markNotificationsRead,
  markRouteNotificationsRead,
  updateNotificationSetting,
  type NotificationSetting,
} from '@/network/generated';
import { queryClient } from '@/query/queryClient';

import { homeKeys } from './home';
import { useApiMutation } from './useApiMutation';
import { useCursorList } from './useCursorList';

export const notificationKeys = {
  inboxes: ['notifications', 'inbox'] as const,
  inbox: (language: string) => ['notifications', 'inbox', language] as const,
  settings: ['notifications', 'settings'] as const,
};

/** A failure needs no message: the items stay unread until the inbox is next opened. */
function refreshUnreadCountAfter(request: Promise<unknown>): void {
  request.then(
    () => queryClient.invalidateQueries({ queryKey: homeKeys.all }),
    () => undefined,
  );
}

/** Marks the inbox items that open `route` as read. */
export function markRouteRead(route: string): void {
  refreshUnreadCountAfter(markRouteNotificationsRead({ body: { route } }));
}

/** Marks what it loads as read on the server. The items keep `isRead` until the next fetch. */
export function useNotificationInbox() {
  const inbox = useCursorList({
    queryKey: notificationKeys.inbox(useLanguage()),
    fetchPage: (cursor) => listNotifications({ query: { cursor } }),
    staleTime: 0,
  });
  const isFocused = useIsFocused();
  const throughId = inbox.data?.find(({ isRead }) => !isRead)?.id;

  useEffect(() => {
    if (!isFocused || throughId === undefined) return;
    refreshUnreadCountAfter(markNotificationsRead({ body: { throughId } }));
  }, [isFocused, throughId]);

  return inbox;
}

export function useNotificationSettings() {
  return useQuery({
    queryKey: notificationKeys.settings,
    queryFn: async () => (await listNotificationSettings()).data.items,
  });
}

function cacheSetting(setting: NotificationSetting): void {
  queryClient.setQueryData<NotificationSetting[]>(notificationKeys.settings, (settings) =>
    settings?.map((item) => (item.category === setting.category ? setting : item)),
  );
}

export function useUpdateNotificationSetting() {
  return useApiMutation({
    mutationFn: (body: NotificationSetting, { headers }) =>
      updateNotificationSetting({ body, headers }),
    // A scope sends quick successive changes in order.
    scope: { id: 'notificationSettings' },
    onMutate: async (setting) => {
      await queryClient.cancelQueries({ queryKey: notificationKeys.settings });
      cacheSetting(setting);
    },
    onError: (_error, setting) => cacheSetting({ ...setting, isEnabled: !setting.isEnabled }),
  });
}
