import { useTranslation } from 'react-i18next';

import { useBookingFormatters } from '@/components/bookings/useBookingFormatters';
import { isStayService } from '@/domain/bookingSchedule';
import { getStayPosition, isArrivalLate } from '@/domain/staffBoard';
import { toVenueDate } from '@/domain/venueTime';
import { useFormatters } from '@/i18n/useFormatters';
import type { BoardBooking } from '@/network/generated';

/** Returns a line such as "Hotel · night 2 of 3 · no photo yet". */
export function useBoardSubtitle(booking: BoardBooking, date: string, now: Date): string {
  const { t } = useTranslation(['staff', 'common']);
  const { formatTime, formatDateTime } = useFormatters();
  const { formatTimeRange, formatUnits } = useBookingFormatters();
  const { service, status, startAt, endAt, unitCount, nextDoseTime, hasAllergies } = booking;
  const isToday = date === toVenueDate(now);
  const isInCare = isToday && status === 'checked_in';
  const [startDate, endDate] = [toVenueDate(startAt), toVenueDate(endAt)];

  /** Includes the date only if it is not the board's. */
  function formatInstant(instant: string): string {
    return toVenueDate(instant) === date
      ? formatTime(instant)
      : formatDateTime(instant, 'monthDay');
  }

  function describeSchedule(): string {
    if (isInCare && now > new Date(endAt))
      return t('board.overdue', { time: formatInstant(endAt) });
    if (isToday && isArrivalLate(booking, now))
      return t('board.late', { time: formatInstant(startAt) });
    if (isToday && status === 'confirmed' && startDate === endDate) return formatInstant(startAt);
    if (!isInCare && startDate === endDate) return formatTimeRange(booking);
    if (endDate === date) return t('board.until', { time: formatTime(endAt) });
    if (startDate === date && status !== 'checked_in') {
      const unit = service === 'hotel' ? 'night' : 'day';
      return `${formatTime(startAt)} · ${formatUnits(unit, unitCount)}`;
    }
    if (startDate === endDate) return t('board.until', { time: formatInstant(endAt) });
    const position = { current: getStayPosition(booking, date), total: unitCount };
    return t(service === 'hotel' ? 'board.nightOfStay' : 'board.dayOfStay', position);
  }

  return [
    t(`common:services.${service}`),
    describeSchedule(),
    isToday && nextDoseTime && t('board.medicine', { time: nextDoseTime }),
    isInCare && hasAllergies && t('board.allergies'),
    isInCare && isStayService(booking.service) && !booking.hasMedia && t('board.noPhoto'),
  ]
    .filter(Boolean)
    .join(' · ');
}
