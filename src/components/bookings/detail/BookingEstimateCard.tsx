import { useTranslation } from 'react-i18next';

import { DetailRow, Stack, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { BookingDetail, BookingStatus } from '@/network/generated';

import { EstimateCard, EstimateLines } from '../EstimateCard';

const FOOTNOTE_KEYS = {
  requested: 'estimate.requestFootnote',
  confirmed: 'estimate.paymentFootnote',
  checked_in: 'estimate.paymentFootnote',
  completed: undefined,
  cancelled: undefined,
  rejected: undefined,
} as const satisfies Record<BookingStatus, string | undefined>;

export function BookingEstimateCard({ booking }: { booking: BookingDetail }) {
  const { t } = useTranslation('booking');
  const { formatKrw } = useFormatters();
  const { calculatedEstimate, estimateKrw, adjustmentReason } = booking;
  const adjustmentKrw = estimateKrw - calculatedEstimate.estimateKrw;
  const footnoteKey = FOOTNOTE_KEYS[booking.status];
  return (
    <EstimateCard totalKrw={estimateKrw} footnote={footnoteKey && t(footnoteKey)}>
      <EstimateLines estimate={calculatedEstimate} />
      {adjustmentKrw !== 0 && (
        <Stack gap="xs">
          <DetailRow
            label={t('estimate.original')}
            value={formatKrw(calculatedEstimate.estimateKrw)}
          />
          <DetailRow
            label={t('estimate.adjustment')}
            value={`${adjustmentKrw > 0 ? '+' : ''}${formatKrw(adjustmentKrw)}`}
            color={adjustmentKrw > 0 ? 'warning' : 'success'}
          />
          {adjustmentReason ? <Text variant="caption">{adjustmentReason}</Text> : null}
        </Stack>
      )}
    </EstimateCard>
  );
}
