import { differenceInMinutes } from 'date-fns';

import type { BoardBooking, BookingStatus, PendingRequest, StaffBoard } from '@/network/generated';

import { isStayService } from './bookingSchedule';
import { countCalendarDays, toVenueDate } from './venueTime';

export const BOARD_FILTERS = ['all', 'requests', 'arriving', 'inCare', 'done'] as const;
export type BoardFilter = (typeof BOARD_FILTERS)[number];

type BookingGroups = Record<Exclude<BoardFilter, 'requests'>, BoardBooking[]>;

export type BoardEntry = { key: string } & (
  | { type: 'request'; booking: BoardBooking; bookings: BoardBooking[] }
  | { type: 'moreRequests'; count: number }
  | { type: 'booking'; booking: BoardBooking; isFirst: boolean; isLast: boolean }
);

/** A stay's row offers Check out from this long before its end. */
const CHECK_OUT_LEAD_MIN = 60;

/** A dog counts as late from this long after its booking's start. */
const LATE_ARRIVAL_MIN = 15;

const STATUS_ORDER: BookingStatus[] = ['requested', 'confirmed', 'checked_in', 'completed'];

export function isCheckOutDue(booking: BoardBooking, now: Date): boolean {
  return (
    !isStayService(booking.service) || differenceInMinutes(booking.endAt, now) <= CHECK_OUT_LEAD_MIN
  );
}

export function isArrivalLate({ status, startAt }: BoardBooking, now: Date): boolean {
  return status === 'confirmed' && differenceInMinutes(now, startAt) >= LATE_ARRIVAL_MIN;
}

/** The 1-based day or night of the stay on `date`. */
export function getStayPosition(booking: BoardBooking, date: string): number {
  return Math.max(1, countCalendarDays(booking.startAt, date) + 1);
}

/** The earliest `HH:mm` at which a dog in care has an unrecorded dose. */
export function getNextDoseTime(bookings: BoardBooking[]): string | undefined {
  return bookings
    .flatMap(({ status, nextDoseTime }) => (status === 'checked_in' && nextDoseTime) || [])
    .sort()[0];
}

/** Counts the dogs that have arrived, and those of them that have a care log. */
export function countCareLogs(bookings: BoardBooking[]) {
  const arrivals = bookings.filter(
    ({ dog, status }) => dog && (status === 'checked_in' || status === 'completed'),
  );
  const countDogs = (items: BoardBooking[]) => new Set(items.map(({ dog }) => dog?.id)).size;
  return {
    writtenCount: countDogs(arrivals.filter(({ hasCareLog }) => hasCareLog)),
    totalCount: countDogs(arrivals),
  };
}

/** On today's board, a dog that was due on an earlier day is still expected. */
function isArriving(booking: BoardBooking, date: string, today: string): boolean {
  return (
    booking.status === 'confirmed' && (date === today || toVenueDate(booking.startAt) === date)
  );
}

function getNextEventTime({ status, startAt, endAt }: BoardBooking): number {
  return Date.parse(status === 'requested' || status === 'confirmed' ? startAt : endAt);
}

function compareBookings(first: BoardBooking, second: BoardBooking): number {
  return (
    STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
    getNextEventTime(first) - getNextEventTime(second)
  );
}

/** The rows under each filter. `all` omits the bookings that a request card already shows. */
export function groupBoardBookings(
  { date, items, requests }: StaffBoard,
  today: string,
): BookingGroups {
  const bookings = [...items].sort(compareBookings);
  const cardBookingIds = requests.flatMap((request) => request.bookings.map(({ id }) => id));
  return {
    all: bookings.filter(({ id }) => !cardBookingIds.includes(id)),
    arriving: bookings.filter((booking) => isArriving(booking, date, today)),
    inCare: bookings.filter(({ status }) => status === 'checked_in'),
    done: bookings.filter(({ status }) => status === 'completed'),
  };
}

function toRequestEntries({ id, bookings }: PendingRequest): BoardEntry[] {
  const [booking] = bookings;
  return booking ? [{ type: 'request', key: `request-${id}`, booking, bookings }] : [];
}

/** `allRequests` is loaded only under the `requests` filter. */
export function listBoardEntries(
  filter: BoardFilter,
  board: StaffBoard,
  groups: BookingGroups,
  allRequests: PendingRequest[] = [],
): BoardEntry[] {
  if (filter === 'requests') return allRequests.flatMap(toRequestEntries);
  const rows = groups[filter].map((booking, index, { length }): BoardEntry => ({
    type: 'booking',
    key: booking.id,
    booking,
    isFirst: index === 0,
    isLast: index === length - 1,
  }));
  if (filter !== 'all') return rows;
  const count = board.requestCount - board.requests.length;
  const links: BoardEntry[] = count > 0 ? [{ type: 'moreRequests', key: 'more', count }] : [];
  return [...board.requests.flatMap(toRequestEntries), ...links, ...rows];
}
