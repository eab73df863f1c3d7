import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Stack, Text } from '@/components/ui';
import { durationsMs, spacing, useIsLargeText } from '@/design';
import { advanceCardToDate, selectLatestCard } from '@/domain/rewards';
import { useCreateStamp } from '@/hooks/stamps';
import { useToday } from '@/hooks/useNow';
import type { StampCardResponse, StampResponse } from '@/network/generated';

import { BoneGrantBadge } from './BoneGrantBadge';
import { StampGrid } from './StampGrid';
import { VoucherServiceSheet } from './VoucherServiceSheet';

/** Home's attendance card. Every tap goes to the server, which alone decides the date. */
export function StampCard({ card: homeCard }: { card: StampCardResponse }) {
  const { t } = useTranslation('rewards');
  const isLargeText = useIsLargeText();
  const createStamp = useCreateStamp();
  const [stamp, setStamp] = useState<StampResponse>();
  const [isCelebrating, setIsCelebrating] = useState(false);
  const card = advanceCardToDate(selectLatestCard(homeCard, stamp?.card), useToday());
  const remainingCount = card.stampsPerVoucher - card.stampCount;

  // The sheet would cover the stamp animation, so it opens after it.
  useEffect(() => {
    if (!stamp?.voucher) return;
    const timeoutId = setTimeout(() => setIsCelebrating(true), durationsMs.slow);
    return () => clearTimeout(timeoutId);
  }, [stamp]);

  return (
    <Card variant="hero">
      <Row wrap justify="space-between">
        <Stack gap="none" style={[styles.summary, isLargeText && styles.fullWidth]}>
          <Text variant="caption" color="onHeroSecondary">
            {remainingCount > 0 ? t('card.remaining', { count: remainingCount }) : t('card.full')}
          </Text>
          <Row>
            <Row gap="xs" align="baseline" aria-hidden>
              <Text variant="figureHuge" color="onHero">
                {card.stampCount}
              </Text>
              <Text variant="figure" color="onHeroSecondary">
                / {card.stampsPerVoucher}
              </Text>
            </Row>
            {stamp?.card === card && <BoneGrantBadge amount={stamp.grantedBones} />}
          </Row>
        </Stack>
        <Button
          size="small"
          variant={card.isStampedToday ? 'tinted' : 'accent'}
          icon={card.isStampedToday ? 'checkmark-circle' : 'paw'}
          label={t(card.isStampedToday ? 'card.stamped' : 'card.stamp')}
          loading={createStamp.isPending}
          onPress={() => createStamp.mutate(card.dateKst, { onSuccess: setStamp })}
        />
      </Row>
      <StampGrid card={card} animatesLastStamp={stamp?.card === card} />
      {isCelebrating && stamp?.voucher && (
        <VoucherServiceSheet
          voucher={stamp.voucher}
          grantedBones={stamp.grantedBones}
          onClose={() => setIsCelebrating(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexBasis: 3 * spacing.xxl },
  fullWidth: { flexBasis: '100%' },
});
