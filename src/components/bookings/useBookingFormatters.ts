import { useTranslation } from 'react-i18next';

import type { Period } from '@/domain/bookingSchedule';
import { countCalendarDays } from '@/domain/venueTime';
import { useFormatters } from '@/i18n/useFormatters';
import { hasErrorCode } from '@/network/apiError';
import { getErrorMessage } from '@/network/errorMessage';
import type { BookingSummary, DogSummary, PriceUnit, Service } from '@/network/generated';

/** Errors whose `details.date` says which of the requested dates is the cause. */
const DATED_ERROR_CODES = [
  'capacity_full',
  'service_closed',
  'outside_opening_hours',
  'booking_overlap',
] as const;

export const PRICE_UNITS: Record<Service, PriceUnit> = {
  playroom: 'hour',
  daycare: 'day',
  hotel: 'night',
  grooming: 'session',
};

export function useBookingFormatters() {
  const { t } = useTranslation(['booking', 'common']);
  const { formatDate, formatDateRange, formatTime, formatWeight, formatList } = useFormatters();

  /** 3 nights */
  function formatUnits(unit: PriceUnit, count: number): string {
    return t(`units.${unit}`, { count });
  }

  /** 10:00–18:00 */
  function formatTimeRange({ startAt, endAt }: Period): string {
    return `${formatTime(startAt)}–${formatTime(endAt)}`;
  }

  /** Fri 22 – Mon 25 Jan · 3 nights, or Fri 22 Jan · 10:00–18:00 */
  function formatPeriod(booking: Period & Pick<BookingSummary, 'service' | 'unitCount'>): string {
    const { startAt, endAt, service, unitCount } = booking;
    const detail =
      countCalendarDays(startAt, endAt) === 0
        ? formatTimeRange(booking)
        : formatUnits(PRICE_UNITS[service], unitCount);
    return `${formatDateRange(startAt, endAt)} · ${detail}`;
  }

  function formatDogNames(dogs: (Pick<DogSummary, 'name'> | null)[]): string {
    return formatList(dogs.map((dog) => dog?.name ?? t('deletedDog')));
  }

  /** Hotel · Bori */
  function formatTitle(service: Service, dogs: (Pick<DogSummary, 'name'> | null)[]): string {
    return `${t(`common:services.${service}`)} · ${formatDogNames(dogs)}`;
  }

  /** 8.2 kg · M */
  function formatDogSize(dog: Pick<DogSummary, 'weightKg' | 'sizeClass'>): string {
    return dog.weightKg === null ? '' : `${formatWeight(dog.weightKg)} · ${dog.sizeClass}`;
  }

  function formatDateList(dates: string[]): string {
    return formatList(dates.map((date) => formatDate(date)));
  }

  /** Like `getErrorMessage`, but names the dates that caused the error. */
  function formatError(error: unknown): string {
    const code = DATED_ERROR_CODES.find((datedCode) => hasErrorCode(error, datedCode));
    if (!code || !hasErrorCode(error, code)) return getErrorMessage(error);
    const { date, dates = [date], dogName } = error.details;
    return t(`datedErrors.${code}`, { dates: formatDateList(dates as string[]), dogName });
  }

  return {
    formatUnits,
    formatTimeRange,
    formatPeriod,
    formatDogNames,
    formatTitle,
    formatDogSize,
    formatDateList,
    formatError,
  };
}
