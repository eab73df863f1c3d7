import { useTranslation } from 'react-i18next';

import type { DiaryEvent } from '@/domain/diaryEntries';
import { useFormatters } from '@/i18n/useFormatters';

import { useFormatEntryTitle } from './useFormatEntryTitle';

/** Dates this close are shown with their weekday instead of their year. */
const NEARBY_DAY_COUNT = 90;

export function useDescribeEvent(): (event: DiaryEvent) => { title: string; detail: string } {
  const { t } = useTranslation('diary');
  const { formatDate } = useFormatters();
  const formatEntryTitle = useFormatEntryTitle();

  function describeOccasion({ kind, yearCount, remainingDayCount }: DiaryEvent): string {
    if (kind === 'due') return remainingDayCount < 0 ? t('health.overdue') : '';
    if (yearCount === 0) return '';
    return t(kind === 'birthday' ? 'ddays.turns' : 'ddays.anniversary', { count: yearCount });
  }

  return function describeEvent(event) {
    const isNearby = Math.abs(event.remainingDayCount) <= NEARBY_DAY_COUNT;
    const date = formatDate(event.date, isNearby ? 'short' : 'withYear');
    return {
      title: event.entry
        ? formatEntryTitle(event.entry)
        : t('ddays.birthday', { name: event.dog.name }),
      detail: [date, describeOccasion(event)].filter(Boolean).join(' · '),
    };
  };
}
