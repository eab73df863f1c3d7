import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { Service, SpecialDateResponse } from '@/network/generated';

import { DateTile } from './DateTile';
import { formatTimeRange } from './HoursCard';

interface SpecialDateRowProps {
  specialDate: SpecialDateResponse;
  onPress?: () => void;
}

export function SpecialDateRow({ specialDate, onPress }: SpecialDateRowProps) {
  const { t } = useTranslation(['venue', 'common']);
  const { formatDate, formatKrw, formatList } = useFormatters();
  const { date, name, hours, closedServices, peakSurchargeKrw, peakServices } = specialDate;
  const formatServices = (services: Service[]) =>
    formatList(services.map((service) => t(`common:services.${service}`)));

  const changes = [
    hours && t('specialDates.summaryHours', { hours: formatTimeRange(hours) }),
    closedServices.length > 0 &&
      t('specialDates.summaryClosed', { services: formatServices(closedServices) }),
    peakSurchargeKrw > 0 &&
      t('specialDates.summaryPeak', {
        services: formatServices(peakServices),
        amount: formatKrw(peakSurchargeKrw),
      }),
    !specialDate.acceptsVouchers && t('specialDates.summaryNoVouchers'),
  ];
  return (
    <ListRow
      title={name || formatDate(date)}
      subtitle={[name && formatDate(date), ...changes].filter(Boolean).join('\n')}
      leading={<DateTile date={date} />}
      onPress={onPress}
    />
  );
}
