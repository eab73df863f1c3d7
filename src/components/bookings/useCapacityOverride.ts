import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ui';

import { useBookingFormatters } from './useBookingFormatters';

/** Returns a function that resolves to true when no date is full, or staff choose to go over. */
export function useCapacityOverride(): (fullDates: string[]) => Promise<boolean> {
  const { t } = useTranslation('booking');
  const { formatDateList } = useBookingFormatters();
  return async function confirmOverride(fullDates) {
    if (fullDates.length === 0) return true;
    return confirmAction({
      title: t('override.title'),
      message: t('override.message', { dates: formatDateList(fullDates) }),
      confirmLabel: t('override.confirm'),
      isDestructive: true,
    });
  };
}
