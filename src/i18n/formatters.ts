import { differenceInMinutes, format, isSameMonth, setISODay, type Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import { ko } from 'date-fns/locale/ko';
import { zhCN } from 'date-fns/locale/zh-CN';

import {
  countCalendarDays,
  toLocalCalendarDate,
  toTimestampMs,
  toVenueTime,
  type DateValue,
} from '@/domain/venueTime';

import { i18n } from './index';
import type { Language } from './languages';

const DATE_LOCALES: Record<Language, Locale> = { ko, en: enGB, ja, zh: zhCN };

const DATE_PATTERNS = {
  /** Fri 22 Jan */
  short: { en: 'EEE d MMM', ko: 'M월 d일(EEE)', ja: 'M月d日(EEE)', zh: 'M月d日 EEE' },
  /** Friday, 22 January */
  long: { en: 'EEEE, d MMMM', ko: 'M월 d일 EEEE', ja: 'M月d日 EEEE', zh: 'M月d日 EEEE' },
  /** 22 Jan 2027 */
  withYear: { en: 'd MMM yyyy', ko: 'yyyy년 M월 d일', ja: 'yyyy年M月d日', zh: 'yyyy年M月d日' },
  /** 22 Jan */
  monthDay: { en: 'd MMM', ko: 'M월 d일', ja: 'M月d日', zh: 'M月d日' },
  /** January 2027 */
  yearMonth: { en: 'MMMM yyyy', ko: 'yyyy년 M월', ja: 'yyyy年M月', zh: 'yyyy年M月' },
  /** Jan */
  month: { en: 'MMM', ko: 'M월', ja: 'M月', zh: 'M月' },
  /** Fri 22 */
  weekdayDay: { en: 'EEE d', ko: 'd일(EEE)', ja: 'd日(EEE)', zh: 'd日 EEE' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;

const WEEKDAY_PATTERNS = { narrow: 'EEEEE', short: 'EEE', long: 'EEEE' };
const NEARBY_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** Creates the formatters for `language`. Dates and times are always in venue time. */
export function createFormatters(language: Language) {
  const locale = DATE_LOCALES[language];
  const t = i18n.getFixedT(language, 'common');
  const numberFormat = new Intl.NumberFormat(language);

  function formatNumber(value: number): string {
    return numberFormat.format(value);
  }

  /** ₩30,000, or 30,000원 in Korean. */
  function formatKrw(amountKrw: number): string {
    const sign = amountKrw < 0 ? '−' : '';
    const digits = formatNumber(Math.abs(amountKrw));
    return language === 'ko' ? `${sign}${digits}원` : `${sign}₩${digits}`;
  }

  /** 8.2 kg */
  function formatWeight(weightKg: number): string {
    return `${weightKg.toFixed(1)} kg`;
  }

  /** Bori, Kong. Hermes has no `Intl.ListFormat`. */
  function formatList(items: string[]): string {
    return items.join(t('listSeparator'));
  }

  function formatDate(value: DateValue, style: DateStyle = 'short'): string {
    return format(toLocalCalendarDate(value), DATE_PATTERNS[style][language], { locale });
  }

  /** Fri 22 Jan, 09:00 */
  function formatDateTime(value: DateValue, style: DateStyle = 'short'): string {
    return `${formatDate(value, style)}${language === 'en' ? ',' : ''} ${toVenueTime(value)}`;
  }

  /** Fri 22 – Mon 25 Jan; one date when both are on the same day. */
  function formatDateRange(start: DateValue, end: DateValue): string {
    if (countCalendarDays(start, end) === 0) return formatDate(start);
    if (!isSameMonth(toLocalCalendarDate(start), toLocalCalendarDate(end))) {
      return `${formatDate(start)} – ${formatDate(end)}`;
    }
    return language === 'en'
      ? `${formatDate(start, 'weekdayDay')} – ${formatDate(end)}`
      : `${formatDate(start)} – ${formatDate(end, 'weekdayDay')}`;
  }

  /** `isoWeekday` is 1 for Monday to 7 for Sunday. */
  function formatWeekday(isoWeekday: number, width: keyof typeof WEEKDAY_PATTERNS = 'short') {
    return format(setISODay(0, isoWeekday), WEEKDAY_PATTERNS[width], { locale });
  }

  /** Yesterday, Today, Tomorrow, or the date; with its year when that is not the current one. */
  function formatDayHeading(value: DateValue, today: DateValue): string {
    const nearbyDayKey = NEARBY_DAY_KEYS[countCalendarDays(today, value) + 1];
    if (nearbyDayKey) return t(nearbyDayKey);
    return formatDate(value, isSameVenueYear(value, today) ? 'long' : 'withYear');
  }

  /** 5 min ago; the date after a week. */
  function formatElapsedTime(value: DateValue, now: Date): string {
    const minuteCount = differenceInMinutes(now, toTimestampMs(value));
    if (minuteCount < 1) return t('relativeTime.now');
    if (minuteCount < MINUTES_PER_HOUR) return t('relativeTime.minutes', { value: minuteCount });
    if (minuteCount < MINUTES_PER_DAY) {
      return t('relativeTime.hours', { value: Math.floor(minuteCount / MINUTES_PER_HOUR) });
    }
    if (minuteCount < MINUTES_PER_WEEK) {
      return t('relativeTime.days', { value: Math.floor(minuteCount / MINUTES_PER_DAY) });
    }
    return formatDate(value, isSameVenueYear(value, now) ? 'monthDay' : 'withYear');
  }

  return {
    formatNumber,
    formatKrw,
    formatWeight,
    formatList,
    formatDate,
    formatTime: toVenueTime,
    formatDateTime,
    formatDateRange,
    formatWeekday,
    formatDayHeading,
    formatElapsedTime,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

function isSameVenueYear(first: DateValue, second: DateValue): boolean {
  return toLocalCalendarDate(first).getFullYear() === toLocalCalendarDate(second).getFullYear();
}
