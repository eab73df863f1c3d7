import type { Service, SlotList } from '@/network/generated';

import { toVenueDate, toVenueInstant, toVenueTime } from './venueTime';

export const MAX_DOG_COUNT = 5;
export const MAX_DATE_COUNT = 31;

const DEFAULT_STAY_START_TIME = '10:00';
const DEFAULT_STAY_END_TIME = '18:00';

/** The dates and times chosen so far. Dates are `YYYY-MM-DD` in order, and times are `HH:mm`. */
export interface BookingSchedule {
  /** True when each date is a booking of its own; false when `dates` is a first and a last date. */
  isRepeating: boolean;
  dates: string[];
  startTime: string | null;
  endTime: string | null;
}

export interface Period {
  startAt: string;
  endAt: string;
}

export interface TimeOption {
  time: string;
  isFull: boolean;
}

export const EMPTY_SCHEDULE: BookingSchedule = {
  isRepeating: false,
  dates: [],
  startTime: null,
  endTime: null,
};

export function isStayService(service: Service): service is 'daycare' | 'hotel' {
  return service === 'daycare' || service === 'hotel';
}

export function canRepeat(service: Service): service is 'daycare' | 'playroom' {
  return service === 'daycare' || service === 'playroom';
}

export function toSchedule({ startAt, endAt }: Period): BookingSchedule {
  return {
    isRepeating: false,
    dates: [...new Set([toVenueDate(startAt), toVenueDate(endAt)])],
    startTime: toVenueTime(startAt),
    endTime: toVenueTime(endAt),
  };
}

/** Adds the dates, or removes them when all of them are selected already. */
export function toggleDates(selectedDates: string[], dates: string[]): string[] {
  if (dates.every((date) => selectedDates.includes(date))) {
    return selectedDates.filter((date) => !dates.includes(date));
  }
  return [...new Set([...selectedDates, ...dates])].sort();
}

/** True when pressing `date` would complete a range rather than start a new one. */
export function isRangeEnd(service: Service, schedule: BookingSchedule, date: string): boolean {
  const [firstDate, lastDate] = schedule.dates;
  const isRange = isStayService(service) && !schedule.isRepeating;
  return isRange && firstDate !== undefined && lastDate === undefined && date > firstDate;
}

/** Returns the selected dates after `date` is pressed. */
export function selectDate(service: Service, schedule: BookingSchedule, date: string): string[] {
  if (schedule.isRepeating) return toggleDates(schedule.dates, [date]);
  return isRangeEnd(service, schedule, date) ? [...schedule.dates, date] : [date];
}

/** The date on which the first booking ends; undefined while a hotel stay has none. */
export function getEndDate(service: Service, schedule: BookingSchedule): string | undefined {
  if (service === 'hotel') return schedule.dates[1];
  return schedule.isRepeating ? schedule.dates[0] : schedule.dates.at(-1);
}

export function listStartOptions(slots: SlotList, dogCount: number): TimeOption[] {
  return slots.items.map(({ startAt, remainingCount }) => ({
    time: toVenueTime(startAt),
    isFull: remainingCount < dogCount,
  }));
}

/** `afterTime` is the start time when the stay starts on the same date. */
export function listStayEndOptions(slots: SlotList, afterTime: string | null): TimeOption[] {
  return slots.endTimes
    .map((endAt) => ({ time: toVenueTime(endAt), isFull: false }))
    .filter(({ time }) => afterTime === null || time > afterTime);
}

/** A session can be extended slot by slot, up to the first slot without capacity. */
export function listSessionEndOptions(
  slots: SlotList,
  startTime: string | null,
  dogCount: number,
): TimeOption[] {
  if (startTime === null) return [];
  const laterSlots = slots.items.filter(({ startAt }) => toVenueTime(startAt) >= startTime);
  const fullIndex = laterSlots.findIndex(({ remainingCount }) => remainingCount < dogCount);
  return laterSlots.map(({ endAt }, index) => ({
    time: toVenueTime(endAt),
    isFull: fullIndex !== -1 && index >= fullIndex,
  }));
}

/** A stay defaults to the time nearest 10:00. A session has no default start. */
export function resolveStartTime(service: Service, times: string[], chosenTime: string | null) {
  if (chosenTime !== null && times.includes(chosenTime)) return chosenTime;
  if (!isStayService(service)) return null;
  return times.find((time) => time >= DEFAULT_STAY_START_TIME) ?? times.at(-1) ?? null;
}

/** A stay defaults to the time nearest 18:00, and a session to its shortest length. */
export function resolveEndTime(service: Service, times: string[], chosenTime: string | null) {
  if (service !== 'grooming' && chosenTime !== null && times.includes(chosenTime)) {
    return chosenTime;
  }
  if (!isStayService(service)) return times[0] ?? null;
  return times.find((time) => time >= DEFAULT_STAY_END_TIME) ?? times.at(-1) ?? null;
}

/** Returns one period per booking, or none while the schedule is incomplete. */
export function listPeriods(service: Service, schedule: BookingSchedule): Period[] {
  const { dates, isRepeating, startTime, endTime } = schedule;
  const [firstDate] = dates;
  const endDate = getEndDate(service, schedule);
  if (!firstDate || !endDate || !startTime || !endTime) return [];
  const createPeriod = (start: string, end: string) => ({
    startAt: toVenueInstant(start, startTime),
    endAt: toVenueInstant(end, endTime),
  });
  return isRepeating
    ? dates.map((date) => createPeriod(date, date))
    : [createPeriod(firstDate, endDate)];
}
