import { addMonths, format, parseISO } from 'date-fns';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

// Asia/Seoul as a fixed offset: Korea has no daylight saving, and Hermes mishandles named zones.
const VENUE_UTC_OFFSET = '+09:00';
const VENUE_UTC_OFFSET_MS = 9 * millisecondsInHour;

const CALENDAR_DATE = /^\d{4}-\d{2}-\d{2}$/;

/** A `YYYY-MM-DD` calendar date, which stands for its venue midnight; an instant; or a Date. */
export type DateValue = string | Date;

export function toTimestampMs(value: DateValue): number {
  if (typeof value !== 'string') return value.getTime();
  return Date.parse(CALENDAR_DATE.test(value) ? toVenueInstant(value, '00:00') : value);
}

function toVenueIsoString(timestampMs: number): string {
  return new Date(timestampMs + VENUE_UTC_OFFSET_MS).toISOString();
}

/** Returns the venue's calendar date as `YYYY-MM-DD`. */
export function toVenueDate(value: DateValue): string {
  return toVenueIsoString(toTimestampMs(value)).slice(0, 10);
}

/** Returns the venue's calendar date as a Date in the phone's zone, where date-fns operates. */
export function toLocalCalendarDate(value: DateValue): Date {
  return parseISO(toVenueDate(value));
}

/** Returns the venue's time of day as `HH:mm`. */
export function toVenueTime(value: DateValue): string {
  return toVenueIsoString(toTimestampMs(value)).slice(11, 16);
}

/** Combines a `YYYY-MM-DD` date and an `HH:mm` venue time into an ISO 8601 instant. */
export function toVenueInstant(date: string, time: string): string {
  return `${date}T${time}:00${VENUE_UTC_OFFSET}`;
}

export function addCalendarDays(date: DateValue, dayCount: number): string {
  return toVenueDate(new Date(toTimestampMs(date) + dayCount * millisecondsInDay));
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addCalendarMonths(date: DateValue, monthCount: number): string {
  return format(addMonths(toLocalCalendarDate(date), monthCount), 'yyyy-MM-dd');
}

/** Counts venue calendar days from `start` to `end`; negative when `end` is earlier. */
export function countCalendarDays(start: DateValue, end: DateValue): number {
  return (toTimestampMs(toVenueDate(end)) - toTimestampMs(toVenueDate(start))) / millisecondsInDay;
}
