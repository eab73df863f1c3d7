import {
  getEndDate,
  isStayService,
  listPeriods,
  listSessionEndOptions,
  listStartOptions,
  listStayEndOptions,
  resolveEndTime,
  resolveStartTime,
  type BookingSchedule,
  type Period,
  type TimeOption,
} from '@/domain/bookingSchedule';
import { toVenueDate, toVenueTime } from '@/domain/venueTime';
import type { Service } from '@/network/generated';

import { useSlots } from './bookings';

export interface ScheduleContext {
  service: Service;
  dogCount: number;
  /** Staff may choose times earlier today, and dates and times without capacity. */
  isStaffAction: boolean;
  /** The booking whose dates are being changed. */
  currentBooking?: Period & { id: string };
}

/** Keeps a booking's own time selectable after it has passed or the opening hours have changed. */
function includeCurrentTime(options: TimeOption[], date?: string, currentAt?: string) {
  if (!currentAt || toVenueDate(currentAt) !== date) return options;
  const time = toVenueTime(currentAt);
  if (options.some((option) => option.time === time)) return options;
  return [...options, { time, isFull: false }].sort((first, second) =>
    first.time.localeCompare(second.time),
  );
}

/** Loads the times offered on the chosen dates, and resolves `draft` against them. */
export function useScheduleSelection(context: ScheduleContext, draft: BookingSchedule) {
  const { service, dogCount, isStaffAction, currentBooking } = context;
  const query = { service, includesPast: isStaffAction, excludedBookingId: currentBooking?.id };
  const [startDate] = draft.dates;
  const endDate = getEndDate(service, draft);
  const startSlots = useSlots(query, startDate);
  const endSlots = useSlots(query, endDate);

  const listSelectableTimes = (options: TimeOption[]) =>
    options.filter(({ isFull }) => isStaffAction || !isFull).map(({ time }) => time);

  const startOptions = startSlots.data
    ? includeCurrentTime(
        listStartOptions(startSlots.data, dogCount),
        startDate,
        currentBooking?.startAt,
      )
    : [];
  const startTime = resolveStartTime(service, listSelectableTimes(startOptions), draft.startTime);

  let endOptions: TimeOption[] = [];
  if (endSlots.data && isStayService(service)) {
    endOptions = listStayEndOptions(endSlots.data, startDate === endDate ? startTime : null);
  } else if (endSlots.data) {
    endOptions = listSessionEndOptions(endSlots.data, startTime, dogCount);
  }
  const endTime = resolveEndTime(service, listSelectableTimes(endOptions), draft.endTime);

  const schedule = { ...draft, startTime, endTime };
  return {
    context,
    query,
    schedule,
    periods: listPeriods(service, schedule),
    start: { date: startDate, slots: startSlots, options: startOptions, time: startTime },
    end: { date: endDate, slots: endSlots, options: endOptions, time: endTime },
  };
}

export type ScheduleSelection = ReturnType<typeof useScheduleSelection>;
