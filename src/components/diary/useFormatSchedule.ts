import { useTranslation } from 'react-i18next';

import { ISO_WEEKDAYS, type Schedule } from '@/domain/reminderSchedule';
import { useFormatters } from '@/i18n/useFormatters';

/** Returns a function that formats a schedule as "08:00, 20:00 · Every day · until 5 Mar". */
export function useFormatSchedule(): (schedule: Schedule) => string {
  const { t } = useTranslation('diary');
  const { formatDate, formatList, formatWeekday } = useFormatters();
  return function formatSchedule({ times, days, endDate }) {
    const weekdays = formatList(days.map((day) => formatWeekday(day)));
    return [
      formatList(times),
      days.length === ISO_WEEKDAYS.length ? t('reminders.everyDay') : weekdays,
      endDate && t('reminders.until', { date: formatDate(endDate, 'monthDay') }),
    ]
      .filter(Boolean)
      .join(' · ');
  };
}
