import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, SectionHeader, SkeletonList, Stack } from '@/components/ui';
import { spacing } from '@/design';
import { useVoucherList } from '@/hooks/rewards';
import type { VoucherResponse, VoucherStatus } from '@/network/generated';

import { VoucherListItem } from './VoucherListItem';
import { VoucherServiceSheet } from './VoucherServiceSheet';

const STATUS_ORDER: VoucherStatus[] = ['active', 'reserved', 'used', 'expired'];

export function VoucherList() {
  const { t } = useTranslation('rewards');
  const router = useRouter();
  const query = useVoucherList();
  const [selectedVoucher, setSelectedVoucher] = useState<VoucherResponse>();
  const vouchers = STATUS_ORDER.flatMap(
    (status) => query.data?.filter((voucher) => voucher.status === status) ?? [],
  );

  return (
    <>
      <PagedList
        query={query}
        skeleton={<SkeletonList hasBody />}
        data={vouchers}
        keyExtractor={({ id }) => id}
        renderItem={({ item: voucher, index }) => (
          <Stack>
            {voucher.status !== vouchers[index - 1]?.status && (
              <Stack style={index > 0 && { paddingTop: spacing.md }}>
                <SectionHeader title={t(`status.${voucher.status}`)} />
              </Stack>
            )}
            <VoucherListItem voucher={voucher} onSelectService={setSelectedVoucher} />
          </Stack>
        )}
        empty={
          <EmptyState
            picture="voucher"
            title={t('vouchers.emptyTitle')}
            message={t('vouchers.emptyMessage')}
            action={{ label: t('goToStampCard'), onPress: () => router.dismissTo('/') }}
          />
        }
      />
      {selectedVoucher && (
        <VoucherServiceSheet
          voucher={selectedVoucher}
          onClose={() => setSelectedVoucher(undefined)}
        />
      )}
    </>
  );
}
