import type {
  BookingDetail,
  BookingEstimate,
  Estimate,
  MonthAvailability,
  SlotList,
} from '@/network/generated';

import { buildDogSummary } from './builders';

const HALF_HOUR_MS = 30 * 60 * 1000;

export const BOOKED_DOG = buildDogSummary();

/** Two days of daycare at 30,000 KRW. */
export const DAYCARE_ESTIMATE: Estimate = {
  estimateKrw: 60_000,
  unit: 'day',
  unitCount: 2,
  baseKrw: 30_000,
  lines: [{ kind: 'base', amountKrw: 60_000, date: null }],
};

export function buildBookingEstimate(overrides: Partial<BookingEstimate> = {}): BookingEstimate {
  return {
    estimateKrw: 60_000,
    unit: 'day',
    unitCount: 2,
    dogs: [{ dogId: BOOKED_DOG.id, estimate: DAYCARE_ESTIMATE }],
    fullDates: [],
    cancelDeadlineAt: '2027-03-09T01:00:00Z',
    canCancel: true,
    acceptsVouchers: true,
    availableVoucher: null,
    ...overrides,
  };
}

/** Daycare on 10 and 11 March 2027, from 10:00 to 18:00. */
export function buildBooking(overrides: Partial<BookingDetail> = {}): BookingDetail {
  const createdAt = '2027-03-01T00:00:00Z';
  return {
    id: 'booking-1',
    groupId: null,
    dog: BOOKED_DOG,
    dogId: BOOKED_DOG.id,
    userId: 'user-1',
    guardianName: 'Jiwoo',
    service: 'daycare',
    startAt: '2027-03-10T01:00:00Z',
    endAt: '2027-03-11T09:00:00Z',
    status: 'confirmed',
    unitCount: 2,
    estimateKrw: 60_000,
    calculatedEstimate: DAYCARE_ESTIMATE,
    adjustmentReason: '',
    note: '',
    voucherId: null,
    isOwner: true,
    canCancel: true,
    cancelDeadlineAt: '2027-03-09T01:00:00Z',
    canUndoCheckOut: false,
    timeline: [{ type: 'requested', actorName: 'Jiwoo', reason: '', createdAt }],
    groupBookings: [],
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

/** March 2027. */
export function buildAvailability(fullDates: string[] = []): MonthAvailability {
  const dates = Array.from({ length: 31 }, (_, index) => {
    return `2027-03-${String(index + 1).padStart(2, '0')}`;
  });
  return {
    items: dates.map((date) =>
      fullDates.includes(date)
        ? { date, status: 'full', remainingCount: 0 }
        : { date, status: 'available', remainingCount: 10 },
    ),
    capacity: 10,
    lastBookableDate: '2027-08-28',
  };
}

/** One-hour slots from 10:00 that end by 21:30, with the given remaining counts or else 10. */
export function buildSlots(date: string, remainingCounts: number[] = []): SlotList {
  const opensAtMs = Date.parse(`${date}T10:00:00+09:00`);
  const getInstant = (index: number) => new Date(opensAtMs + index * HALF_HOUR_MS).toISOString();
  return {
    items: Array.from({ length: 22 }, (_, index) => ({
      startAt: getInstant(index),
      endAt: getInstant(index + 2),
      remainingCount: remainingCounts[index] ?? 10,
    })),
    endTimes: Array.from({ length: 24 }, (_, index) => getInstant(index)),
  };
}
