// Reminders use the phone's local time, unlike everything else.
import { addDays, format, getISODay, set, startOfDay } from 'date-fns';

import type { LocalTrigger } from '@/device/localNotifications';
import type { ReminderResponse } from '@/network/generated';

import type { LocalRecord } from './recordWrites';

/** iOS keeps this many pending notifications and silently drops the rest. */
export const MAX_TRIGGER_COUNT = 64;
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export type Reminder = LocalRecord<ReminderResponse>;
export type Schedule = Pick<ReminderResponse, 'times' | 'days' | 'endDate'>;

interface PlannedTrigger<Trigger = LocalTrigger> {
  reminder: Reminder;
  trigger: Trigger;
}

type DatedTrigger = PlannedTrigger<Extract<LocalTrigger, { type: 'date' }>>;

export interface TriggerPlan {
  triggers: PlannedTrigger[];
  /** The first occurrence that did not fit within MAX_TRIGGER_COUNT, if any. */
  firstOmitted?: DatedTrigger;
}

export function toLocalDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

export function hasEnded({ endDate }: Schedule, day: Date): boolean {
  return endDate !== null && endDate < toLocalDate(day);
}

function isDueOn(reminder: Reminder, day: Date): boolean {
  return reminder.enabled && reminder.days.includes(getISODay(day)) && !hasEnded(reminder, day);
}

/** Each time at which one of `reminders` is due on `day`, earliest first. */
export function listDueTimes(reminders: readonly Reminder[], day: Date) {
  return reminders
    .filter((reminder) => isDueOn(reminder, day))
    .flatMap((reminder) => reminder.times.map((time) => ({ reminder, time })))
    .sort((first, second) => first.time.localeCompare(second.time));
}

function parseTime(time: string) {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

function listRepeatingTriggers(reminder: Reminder): PlannedTrigger[] {
  return reminder.times
    .map(parseTime)
    .flatMap((time): LocalTrigger[] =>
      reminder.days.length === ISO_WEEKDAYS.length
        ? [{ type: 'daily', ...time }]
        : reminder.days.map((isoWeekday) => ({ type: 'weekly', isoWeekday, ...time })),
    )
    .map((trigger) => ({ reminder, trigger }));
}

/** The next occurrences in order, until they end or exceed MAX_TRIGGER_COUNT. */
function listDatedTriggers(reminders: readonly Reminder[], now: Date): DatedTrigger[] {
  const triggers: DatedTrigger[] = [];
  for (let day = startOfDay(now); triggers.length <= MAX_TRIGGER_COUNT; day = addDays(day, 1)) {
    if (reminders.every((reminder) => hasEnded(reminder, day))) break;
    for (const { reminder, time } of listDueTimes(reminders, day)) {
      const { hour, minute } = parseTime(time);
      const timestampMs = set(day, { hours: hour, minutes: minute }).getTime();
      if (timestampMs > now.getTime()) {
        triggers.push({ reminder, trigger: { type: 'date', timestampMs } });
      }
    }
  }
  return triggers;
}

/**
 * A reminder without an end date gets repeating triggers. One with an end date gets a trigger per
 * occurrence, so that it stops on time even if the app is never opened again. Over the limit, the
 * nearest occurrences are kept, and one trigger is left free for a prompt to open the app.
 */
export function planTriggers(reminders: readonly Reminder[], now: Date): TriggerPlan {
  const enabledReminders = reminders.filter(({ enabled }) => enabled);
  const repeating = enabledReminders
    .filter(({ endDate }) => endDate === null)
    .flatMap(listRepeatingTriggers);
  const endingReminders = enabledReminders.filter(({ endDate }) => endDate !== null);
  const dated = listDatedTriggers(endingReminders, now);
  if (repeating.length + dated.length <= MAX_TRIGGER_COUNT) {
    return { triggers: [...repeating, ...dated] };
  }
  return repeating.length <= MAX_TRIGGER_COUNT / 2
    ? truncateTriggers(repeating, dated)
    : truncateTriggers([], listDatedTriggers(enabledReminders, now));
}

function truncateTriggers(repeating: PlannedTrigger[], dated: DatedTrigger[]): TriggerPlan {
  const datedCount = MAX_TRIGGER_COUNT - 1 - repeating.length;
  return {
    triggers: [...repeating, ...dated.slice(0, datedCount)],
    firstOmitted: dated[datedCount],
  };
}
