import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BoneIcon } from '@/components/illustrations';
import {
  Card,
  EmptyState,
  IconTile,
  PagedList,
  Row,
  RowContent,
  SectionHeader,
  Skeleton,
  Stack,
  Text,
  type IconName,
} from '@/components/ui';
import { sizes, type Tone } from '@/design';
import { useBoneSummary, useBoneTransactionList } from '@/hooks/rewards';
import { useFormatters } from '@/i18n/useFormatters';
import type { BoneReason, BoneSummaryResponse, BoneTransactionResponse } from '@/network/generated';

const BALANCE_CARD_HEIGHT = 148;

const REASON_STYLES: Record<BoneReason, { icon: IconName; tone: Tone }> = {
  stamp: { icon: 'paw', tone: 'primary' },
  booking: { icon: 'home', tone: 'hotel' },
  meal: { icon: 'restaurant', tone: 'warning' },
  treat: { icon: 'heart', tone: 'danger' },
  decoration: { icon: 'color-palette', tone: 'success' },
};

function BoneBalanceCard({ summary }: { summary: BoneSummaryResponse }) {
  const { t } = useTranslation('rewards');
  const { formatNumber } = useFormatters();
  const earningRules = [
    { label: t('bones.perStamp'), amount: summary.bonesPerStamp },
    { label: t('bones.perStay'), amount: summary.bonesPerCompletedStay },
  ];
  return (
    <Card variant="hero">
      <Row>
        <Stack gap="none" flex>
          <Text variant="caption" color="onHeroSecondary">
            {t('bones.balance')}
          </Text>
          <Text variant="figureHuge" color="onHero">
            {formatNumber(summary.boneBalance)}
          </Text>
        </Stack>
        <BoneIcon size={sizes.control} />
      </Row>
      <Stack gap="xs">
        {earningRules.map(({ label, amount }) => (
          <Row key={label} justify="space-between">
            <Text variant="caption" color="onHeroSecondary">
              {label}
            </Text>
            <Text variant="captionStrong" color="accent">
              +{amount}
            </Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

function BoneTransactionRow({ transaction }: { transaction: BoneTransactionResponse }) {
  const { t } = useTranslation('rewards');
  const { formatDateTime } = useFormatters();
  const { amount, reason, createdAt } = transaction;
  return (
    <Card padding="md">
      <Row gap="md" accessible>
        <RowContent
          leading={<IconTile {...REASON_STYLES[reason]} />}
          title={t(`bones.reason.${reason}`)}
          subtitle={formatDateTime(createdAt)}
        />
        <Text variant="figure" color={amount > 0 ? 'success' : 'text'}>
          {amount > 0 ? `+${amount}` : `−${-amount}`}
        </Text>
      </Row>
    </Card>
  );
}

export function BoneHistory() {
  const { t } = useTranslation('rewards');
  const router = useRouter();
  const summary = useBoneSummary();
  const transactions = useBoneTransactionList();
  const refetch = () => Promise.all([summary.refetch(), transactions.refetch()]);
  return (
    <PagedList
      query={{ ...transactions, refetch }}
      data={transactions.data}
      gap="sm"
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <BoneTransactionRow transaction={item} />}
      ListHeaderComponent={
        <Stack gap="xl">
          {summary.data && <BoneBalanceCard summary={summary.data} />}
          {summary.isPending && <Skeleton height={BALANCE_CARD_HEIGHT} shape="card" />}
          <SectionHeader title={t('bones.history')} />
        </Stack>
      }
      empty={
        <EmptyState
          compact
          picture="dog"
          message={t('bones.empty')}
          action={{ label: t('goToStampCard'), onPress: () => router.dismissTo('/') }}
        />
      }
    />
  );
}
