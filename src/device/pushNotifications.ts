import * as Notifications from 'expo-notifications';

import { createNotificationChannels } from './notificationPermission';

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export type NotificationData = Record<string, unknown>;

export interface NotificationListeners {
  /** Decides whether a push or a local reminder is shown while the app is in the foreground. */
  shouldPresent: (data: NotificationData) => boolean;
  /** The user tapped a push or a local reminder, including one that started the app. */
  onOpen: (data: NotificationData) => void;
  onTokenChange: (token: PushToken) => void;
}

export interface PushNotifications {
  /** Also creates the Android channels that pushes name. Rejects in a build without push credentials. */
  getToken(): Promise<PushToken>;
  /** Invalidates the token and removes delivered notifications. */
  unregister(): Promise<void>;
  /** Returns a function that removes the listeners. */
  subscribe(listeners: NotificationListeners): () => void;
}

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
}

function getNotificationData(notification: Notifications.Notification): NotificationData {
  return notification.request.content.data ?? {};
}

export const pushNotifications: PushNotifications = {
  async getToken() {
    await createNotificationChannels();
    return toPushToken(await Notifications.getDevicePushTokenAsync());
  },
  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
  subscribe({ shouldPresent, onOpen, onTokenChange }) {
    // Without a handler nothing is shown while the app is in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: async (notification) => {
        const isPresented = shouldPresent(getNotificationData(notification));
        return {
          shouldShowBanner: isPresented,
          shouldShowList: isPresented,
          shouldPlaySound: isPresented,
          shouldSetBadge: false,
        };
      },
    });

    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      onOpen(getNotificationData(response.notification));
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);

    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleResponse),
      Notifications.addPushTokenListener((token) => onTokenChange(toPushToken(token))),
    ];
    return () => {
      Notifications.setNotificationHandler(null);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};
