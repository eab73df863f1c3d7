import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n';

export type NotificationPermissionStatus = 'granted' | 'denied' | 'undetermined';

/** The one permission that covers both pushes and local reminders. */
export interface NotificationPermission {
  getStatus(): Promise<NotificationPermissionStatus>;
  /** Shows the system prompt if the user has not answered it yet. */
  request(): Promise<NotificationPermissionStatus>;
}

/** The server sends each push to the channel that is named after its category. */
const PUSH_CHANNEL_IDS = [
  'media',
  'care',
  'booking',
  'chat',
  'health',
  'comment',
  'voucher',
  'family',
  'announcement',
] as const;

/** Creates or renames the Android channels; a no-op on iOS. */
export async function createNotificationChannels(): Promise<void> {
  const channels = [
    ...PUSH_CHANNEL_IDS.map((id) => ({ id, name: i18n.t(`notifications:categories.${id}.title`) })),
    { id: 'reminders', name: i18n.t('notificationChannels.reminders') },
  ];
  const importance = Notifications.AndroidImportance.HIGH;
  await Promise.all(
    channels.map(({ id, name }) =>
      Notifications.setNotificationChannelAsync(id, { name, importance }),
    ),
  );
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
