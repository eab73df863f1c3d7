import { millisecondsInDay } from 'date-fns/constants';

import type { DiaryEntry } from './diaryEntries';
import { addCalendarMonths, toVenueDate } from './venueTime';

const WEIGHT_STEPS_KG = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50];
const MAX_WEIGHT_INTERVAL_COUNT = 4;
const MAX_DATE_TICK_COUNT = 4;

export const RANGE_MONTH_COUNTS = { month: 1, halfYear: 6, year: 12, all: null };
export type WeightRange = keyof typeof RANGE_MONTH_COUNTS;

/** A type rather than an interface, because the chart requires an index signature. */
export type WeightPoint = { date: string; dayNumber: number; weightKg: number };

/** One point per date, oldest first. `entries` are in the order of `sortEntries`. */
export function buildWeightSeries(
  entries: readonly DiaryEntry[],
  range: WeightRange,
  today: string,
): WeightPoint[] {
  const monthCount = RANGE_MONTH_COUNTS[range];
  const firstDate = monthCount ? addCalendarMonths(today, -monthCount) : '';
  const points: WeightPoint[] = [];
  for (const { date, valueKg } of entries) {
    if (valueKg === null || date < firstDate || date === points.at(-1)?.date) continue;
    points.push({ date, dayNumber: Date.parse(date) / millisecondsInDay, weightKg: valueKg });
  }
  return points.reverse();
}

/** Round, evenly spaced weights that enclose every point with some margin. */
export function calculateWeightTicks(points: readonly WeightPoint[]): number[] {
  const weightsKg = points.map((point) => point.weightKg);
  const minKg = Math.min(...weightsKg) - 0.1;
  const maxKg = Math.max(...weightsKg) + 0.1;
  const countIntervals = (stepKg: number) => Math.ceil(maxKg / stepKg) - Math.floor(minKg / stepKg);
  const stepKg = WEIGHT_STEPS_KG.find((step) => countIntervals(step) <= MAX_WEIGHT_INTERVAL_COUNT)!;
  return Array.from(
    { length: countIntervals(stepKg) + 1 },
    (_, index) => (Math.floor(minKg / stepKg) + index) * stepKg,
  );
}

/** Evenly spaced days from the first point to the last. */
export function calculateDateTicks(points: readonly WeightPoint[]) {
  const firstDayNumber = points[0]?.dayNumber ?? 0;
  const dayCount = (points.at(-1)?.dayNumber ?? 0) - firstDayNumber;
  const intervalCount = Math.min(dayCount, MAX_DATE_TICK_COUNT - 1);
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const dayNumber = firstDayNumber + Math.round((dayCount * index) / (intervalCount || 1));
    return { dayNumber, date: toVenueDate(new Date(dayNumber * millisecondsInDay)) };
  });
}
