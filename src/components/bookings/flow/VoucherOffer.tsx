import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, confirmAction, Icon, SwitchRow } from '@/components/ui';
import { sizes, spacing } from '@/design';
import { useSelectVoucherService } from '@/hooks/rewards';
import { useFormatters } from '@/i18n/useFormatters';
import type { Service, VoucherResponse } from '@/network/generated';

const VOUCHER_SERVICES = { playroom: 'cafe', daycare: 'daycare', hotel: 'hotel' } as const;

interface VoucherOfferProps {
  service: Exclude<Service, 'grooming'>;
  voucher: VoucherResponse;
  isAccepted: boolean;
  isApplied: boolean;
  onChange: (voucherId: string | null) => void;
}

export function VoucherOffer(props: VoucherOfferProps) {
  const { service, voucher, isAccepted, isApplied, onChange } = props;
  const { t } = useTranslation('booking');
  const { formatDate } = useFormatters();
  const selectService = useSelectVoucherService(voucher.id);
  const title = t(`voucher.titles.${service}`);
  const benefit = t(`voucher.benefits.${service}`);
  const validity = t('voucher.until', { date: formatDate(voucher.expiresAt, 'monthDay') });

  async function toggleVoucher(shouldApply: boolean): Promise<void> {
    if (!shouldApply || voucher.service !== null) return onChange(shouldApply ? voucher.id : null);
    const isConfirmed = await confirmAction({
      title: t('voucher.selectTitle', { title }),
      message: t('voucher.selectMessage'),
      confirmLabel: t('voucher.selectConfirm'),
    });
    if (!isConfirmed) return;
    selectService.mutate(VOUCHER_SERVICES[service], { onSuccess: () => onChange(voucher.id) });
  }

  return (
    <Card variant="voucher" padding="xxs">
      <View style={styles.content}>
        <SwitchRow
          label={voucher.service === null ? t('voucher.unassignedTitle') : title}
          description={isAccepted ? `${benefit} · ${validity}` : t('errors.voucher_not_accepted')}
          leading={<Icon name="ticket" size={sizes.iconLarge} color="warning" />}
          value={isApplied}
          disabled={!isAccepted || selectService.isPending}
          onChange={toggleVoucher}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.md } });
