import { getISODay, isSameMinute } from 'date-fns';

import type {
  LocalNotification,
  LocalNotifications,
  LocalTrigger,
} from '@/device/localNotifications';

import { recordDeviceEvent } from '../deviceEvents';

const TICK_INTERVAL_MS = 1_000;

const scheduledNotifications = new Map<string, LocalNotification>();

function isTriggerDue(trigger: LocalTrigger, now: Date): boolean {
  if (trigger.type === 'date') return isSameMinute(trigger.timestampMs, now);
  if (trigger.type === 'weekly' && trigger.isoWeekday !== getISODay(now)) return false;
  return trigger.hour === now.getHours() && trigger.minute === now.getMinutes();
}

let previousTick = new Date();

setInterval(() => {
  const now = new Date();
  if (isSameMinute(now, previousTick)) return;
  previousTick = now;
  for (const { title, body, trigger } of scheduledNotifications.values()) {
    if (isTriggerDue(trigger, now)) recordDeviceEvent('localNotification', `${title}: ${body}`);
  }
}, TICK_INTERVAL_MS);

export const fakeLocalNotifications: LocalNotifications = {
  listIdentifiers: async () => [...scheduledNotifications.keys()],
  async schedule(notification) {
    scheduledNotifications.set(notification.identifier, notification);
  },
  async cancel(identifier) {
    scheduledNotifications.delete(identifier);
  },
  openExactAlarmSettings: null,
};
