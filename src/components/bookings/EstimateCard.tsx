import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow, Divider, Row, Stack, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { Estimate, EstimateLine } from '@/network/generated';

import { useBookingFormatters } from './useBookingFormatters';

export function EstimateLines({ estimate, title }: { estimate: Estimate; title?: string }) {
  const { t } = useTranslation('booking');
  const { formatKrw, formatDate } = useFormatters();
  const { formatUnits } = useBookingFormatters();

  function formatLabel({ kind, date }: EstimateLine): string {
    switch (kind) {
      case 'base':
        return `${formatKrw(estimate.baseKrw)} × ${formatUnits(estimate.unit, estimate.unitCount)}`;
      case 'voucher':
        return t('estimate.voucher', { units: formatUnits(estimate.unit, 1) });
      case 'breed_surcharge':
        return t('estimate.breedSurcharge');
      case 'peak_surcharge':
        return t('estimate.peakSurcharge', { date: date ? formatDate(date, 'monthDay') : '' });
    }
  }

  return (
    <Stack gap="xs">
      {title ? <Text variant="captionStrong">{title}</Text> : null}
      {estimate.lines.map((line) => (
        <DetailRow
          key={`${line.kind}-${line.date}`}
          label={formatLabel(line)}
          value={formatKrw(line.amountKrw)}
          color={line.kind === 'voucher' ? 'success' : 'text'}
        />
      ))}
    </Stack>
  );
}

interface EstimateCardProps extends PropsWithChildren {
  totalKrw: number;
  footnote?: string;
}

/** `children` are the lines that add up to `totalKrw`. */
export function EstimateCard({ totalKrw, footnote, children }: EstimateCardProps) {
  const { t } = useTranslation('booking');
  const { formatKrw } = useFormatters();
  return (
    <Card>
      {children}
      <Divider />
      <Stack gap="xs">
        <Row
          accessible
          aria-label={`${t('estimate.total')} ${formatKrw(totalKrw)}`}
          justify="space-between"
          wrap
        >
          <Text variant="bodyStrong">{t('estimate.total')}</Text>
          <Text variant="figureLarge" color="primary">
            {formatKrw(totalKrw)}
          </Text>
        </Row>
        {footnote ? <Text variant="caption">{footnote}</Text> : null}
      </Stack>
    </Card>
  );
}
