import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, StackingRow, Text } from '@/components/ui';
import { formatVoucherCode, VOUCHER_BOOKING_SERVICES } from '@/domain/rewards';
import type { VoucherResponse } from '@/network/generated';

import { VoucherTicket } from './VoucherTicket';

interface VoucherListItemProps {
  voucher: VoucherResponse;
  onSelectService: (voucher: VoucherResponse) => void;
}

export function VoucherListItem({ voucher, onSelectService }: VoucherListItemProps) {
  const { t } = useTranslation('rewards');
  const router = useRouter();
  const { service } = voucher;
  if (voucher.status !== 'active') return <VoucherTicket voucher={voucher} />;
  return (
    <VoucherTicket voucher={voucher}>
      {service === 'cafe' && (
        <Card variant="voucher" gap="none" padding="md">
          <Text variant="caption" color="warning" align="center">
            {t('vouchers.counterCode')}
          </Text>
          <Text variant="figureHuge" align="center" selectable>
            {formatVoucherCode(voucher.code)}
          </Text>
        </Card>
      )}
      <StackingRow gap="md">
        <Text flex>{t(`voucher.${service ?? 'unselected'}.benefit`)}</Text>
        {service ? (
          <Button
            size="small"
            variant="tinted"
            label={t('vouchers.book')}
            onPress={() =>
              router.push(`/bookings/new?service=${VOUCHER_BOOKING_SERVICES[service]}`)
            }
          />
        ) : (
          <Button
            size="small"
            variant="accent"
            label={t('vouchers.choose')}
            onPress={() => onSelectService(voucher)}
          />
        )}
      </StackingRow>
    </VoucherTicket>
  );
}
