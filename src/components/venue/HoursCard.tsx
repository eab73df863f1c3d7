import { useTranslation } from 'react-i18next';

import { Card, DetailRow, Divider, Section, Text } from '@/components/ui';
import type { TimeRangeResponse, VenueResponse, WeeklyHoursResponse } from '@/network/generated';

export function formatTimeRange({ opensAt, closesAt }: TimeRangeResponse): string {
  return `${opensAt} – ${closesAt}`;
}

function WeeklyHoursRows({ hours }: { hours: WeeklyHoursResponse }) {
  const { t } = useTranslation('venue');
  return (
    <>
      <DetailRow label={t('weekday')} value={formatTimeRange(hours.weekday)} />
      <DetailRow label={t('weekend')} value={formatTimeRange(hours.weekend)} />
    </>
  );
}

export function HoursCard({ venue }: { venue: VenueResponse }) {
  const { t } = useTranslation('venue');
  return (
    <Section title={t('hours')} detail={t('everyDay')}>
      <Card>
        <WeeklyHoursRows hours={venue.hours} />
        <Divider />
        <Text variant="bodyStrong">{t('playroomHours')}</Text>
        <WeeklyHoursRows hours={venue.playroomHours} />
      </Card>
    </Section>
  );
}
