import { tz, type TZDate } from '@date-fns/tz';
import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';

/** Asia/Seoul as a fixed offset: Korea has no daylight saving, and Hermes mishandles named zones. */
export const VENUE_UTC_OFFSET = '+09:00';

/** A `YYYY-MM-DD` calendar date, an ISO 8601 instant, or a Date. */
export type DateValue = string | Date;

const inVenueZone = tz(VENUE_UTC_OFFSET);

/** Returns a Date whose fields are in venue time. A calendar date becomes its venue midnight. */
export function toVenueDateTime(value: DateValue): TZDate {
  return typeof value === 'string' ? parseISO(value, { in: inVenueZone }) : inVenueZone(value);
}

/** Returns the venue's calendar date as `YYYY-MM-DD`. */
export function toVenueDate(value: DateValue): string {
  return format(toVenueDateTime(value), 'yyyy-MM-dd');
}

/** Returns the venue's time of day as `HH:mm`. */
export function toVenueTime(value: DateValue): string {
  return format(toVenueDateTime(value), 'HH:mm');
}

/** Combines a `YYYY-MM-DD` date and an `HH:mm` venue time into an ISO 8601 instant. */
export function toVenueInstant(date: string, time: string): string {
  return `${date}T${time}:00${VENUE_UTC_OFFSET}`;
}

export function addCalendarDays(date: DateValue, dayCount: number): string {
  return toVenueDate(addDays(toVenueDateTime(date), dayCount));
}

/** Counts venue calendar days from `start` to `end`; negative when `end` is earlier. */
export function countCalendarDays(start: DateValue, end: DateValue): number {
  return differenceInCalendarDays(toVenueDateTime(end), toVenueDateTime(start));
}
