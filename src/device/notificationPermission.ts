import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n';

export type NotificationPermissionStatus = 'granted' | 'denied' | 'undetermined';

/** The one permission that covers both pushes and local reminders. */
export interface NotificationPermission {
  getStatus(): Promise<NotificationPermissionStatus>;
  /** Shows the system prompt if the user has not answered it yet. */
  request(): Promise<NotificationPermissionStatus>;
}

export const NOTIFICATION_CHANNEL_IDS = ['default', 'reminders'] as const;

/** Creates or renames the Android channels; a no-op on iOS. */
export async function createNotificationChannels(): Promise<void> {
  for (const channelId of NOTIFICATION_CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t(`notificationChannels.${channelId}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

function toStatus(response: Notifications.NotificationPermissionsStatus) {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export const notificationPermission: NotificationPermission = {
  async getStatus() {
    return toStatus(await Notifications.getPermissionsAsync());
  },
  async request() {
    // Android shows no prompt until a channel exists.
    await createNotificationChannels();
    const response = await Notifications.requestPermissionsAsync();
    return response.granted ? 'granted' : 'denied';
  },
};
