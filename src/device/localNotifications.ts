import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationChannels } from './notificationPermission';

/** Times are the phone's local time. `isoWeekday` is 1 for Monday. */
export type LocalTrigger =
  | { type: 'daily'; hour: number; minute: number }
  | { type: 'weekly'; isoWeekday: number; hour: number; minute: number }
  | { type: 'date'; timestampMs: number };

export interface LocalNotification {
  /** Scheduling an existing identifier replaces that notification. */
  identifier: string;
  title: string;
  body: string;
  data: Record<string, string>;
  trigger: LocalTrigger;
}

export interface LocalNotifications {
  listIdentifiers(): Promise<string[]>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(identifier: string): Promise<void>;
  /** Opens Android's "Alarms & reminders" page; null where exact delivery needs no permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

const ANDROID_12_API_LEVEL = 31;

function toNativeTrigger(trigger: LocalTrigger): Notifications.NotificationTriggerInput {
  const { DAILY, WEEKLY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const channelId = 'reminders';
  if (trigger.type === 'date') return { type: DATE, date: trigger.timestampMs, channelId };
  const { hour, minute } = trigger;
  if (trigger.type === 'daily') return { type: DAILY, hour, minute, channelId };
  // expo-notifications counts 1 as Sunday.
  return { type: WEEKLY, weekday: (trigger.isoWeekday % 7) + 1, hour, minute, channelId };
}

async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${applicationId}`,
  });
}

export const localNotifications: LocalNotifications = {
  async listIdentifiers() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },
  async schedule({ identifier, title, body, data, trigger }) {
    await createNotificationChannels();
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data, sound: true },
      trigger: toNativeTrigger(trigger),
    });
  },
  cancel: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),
  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL
      ? openExactAlarmSettings
      : null,
};
