import { useTranslation } from 'react-i18next';

import type { DiaryEntry } from '@/domain/diaryEntries';
import { useFormatters } from '@/i18n/useFormatters';

export function useFormatEntryTitle(): (entry: DiaryEntry) => string {
  const { t } = useTranslation('diary');
  const { formatWeight } = useFormatters();
  return function formatEntryTitle({ vaccine, valueKg, title }) {
    if (vaccine) return t(`vaccines.${vaccine}`);
    return valueKg === null ? title : formatWeight(valueKg);
  };
}
