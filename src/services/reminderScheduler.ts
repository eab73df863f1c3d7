import type { LocalNotification, LocalNotifications } from '@/device/localNotifications';
import type { DiaryDog } from '@/domain/diaryEntries';
import { planTriggers, type Reminder } from '@/domain/reminderSchedule';
import { i18n } from '@/i18n';

const IDENTIFIER_PREFIX = 'reminder:';

/** What this process has scheduled. It starts empty, so a launch schedules everything again. */
const signatureByIdentifier = new Map<string, string>();
let lastOperation: Promise<unknown> = Promise.resolve();

function runSerially(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

function buildRouteData({ dogId }: Reminder) {
  return { route: `/diary?dogId=${dogId}&section=reminders` };
}

export function buildReminderNotifications(
  reminders: readonly Reminder[],
  dogs: readonly DiaryDog[],
  now: Date,
): LocalNotification[] {
  const nameByDogId = new Map(dogs.map(({ id, name }) => [id, name]));
  const currentReminders = reminders.filter(({ dogId }) => nameByDogId.has(dogId));
  const { triggers, firstOmitted } = planTriggers(currentReminders, now);
  const notifications: LocalNotification[] = triggers.map(({ reminder, trigger }) => ({
    identifier: `${IDENTIFIER_PREFIX}${reminder.id}:${Object.values(trigger).join('-')}`,
    title: i18n.t(`diary:notification.${reminder.kind}`, { name: nameByDogId.get(reminder.dogId) }),
    body: reminder.label,
    data: buildRouteData(reminder),
    trigger,
  }));
  if (firstOmitted) {
    notifications.push({
      identifier: `${IDENTIFIER_PREFIX}renewal`,
      title: i18n.t('diary:notification.renewalTitle'),
      body: i18n.t('diary:notification.renewalBody', { label: firstOmitted.reminder.label }),
      data: buildRouteData(firstOmitted.reminder),
      trigger: firstOmitted.trigger,
    });
  }
  return notifications;
}

/**
 * Makes the phone's pending reminders equal to `notifications`. With `isPartial`, the list may lack
 * reminders that an earlier launch scheduled, so those are kept.
 */
export function reconcileReminders(
  adapter: LocalNotifications,
  notifications: readonly LocalNotification[],
  { isPartial = false } = {},
): Promise<void> {
  return runSerially(async () => {
    const expectedIdentifiers = new Set(notifications.map(({ identifier }) => identifier));
    const pendingIdentifiers = await adapter.listIdentifiers();
    for (const identifier of pendingIdentifiers) {
      if (!identifier.startsWith(IDENTIFIER_PREFIX) || expectedIdentifiers.has(identifier))
        continue;
      if (isPartial && !signatureByIdentifier.has(identifier)) continue;
      await adapter.cancel(identifier);
      signatureByIdentifier.delete(identifier);
    }
    for (const notification of notifications) {
      const { identifier } = notification;
      // Android converts a repeating trigger to an instant, which a new time zone invalidates.
      const signature = JSON.stringify([notification, new Date().getTimezoneOffset()]);
      const isPending = pendingIdentifiers.includes(identifier);
      if (isPending && signatureByIdentifier.get(identifier) === signature) continue;
      await adapter.schedule(notification);
      signatureByIdentifier.set(identifier, signature);
    }
  });
}

/** Makes the next reconciliation schedule every notification again, as after a new permission. */
export function invalidateScheduledReminders(): void {
  signatureByIdentifier.clear();
}
