import * as Progress from '@rn-primitives/progress';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon, Text, type IconName } from '@/components/ui';
import { createThemedStyles, durationsMs, radius, sizes, spacing } from '@/design';
import type { StampCardResponse } from '@/network/generated';

const COLUMN_COUNT = 8;
const CELL_PADDING = 3;

interface StampGridProps {
  card: StampCardResponse;
  animatesLastStamp: boolean;
}

/** One slot per stamp. The last slot, which earns the voucher, spans two columns. */
export function StampGrid({ card, animatesLastStamp }: StampGridProps) {
  const { t } = useTranslation('rewards');
  const styles = useStyles();
  const slotNumbers = Array.from({ length: card.stampsPerVoucher }, (_, index) => index + 1);
  return (
    <Progress.Root
      aria-label={t('card.progressLabel')}
      value={card.stampCount}
      max={card.stampsPerVoucher}
      getValueLabel={(value, max) => t('card.progressValue', { value, max })}
      style={styles.grid}
    >
      {slotNumbers.map((slotNumber) => {
        const isVoucherSlot = slotNumber === card.stampsPerVoucher;
        return (
          <View key={slotNumber} style={isVoucherSlot ? styles.voucherCell : styles.cell}>
            <View style={[styles.slot, isVoucherSlot && styles.voucherSlot]} aria-hidden>
              {isVoucherSlot ? (
                <Icon name="gift" size={sizes.iconSmall} color="accent" />
              ) : (
                <Text variant="microStrong" color="onHeroSecondary">
                  {slotNumber}
                </Text>
              )}
            </View>
            {slotNumber <= card.stampCount && (
              <StampMark
                icon={isVoucherSlot ? 'gift' : 'paw'}
                isAnimated={animatesLastStamp && slotNumber === card.stampCount}
              />
            )}
          </View>
        );
      })}
    </Progress.Root>
  );
}

/** Scales down onto its slot, then emits a ring. Reduce Motion skips to the last frame. */
function StampMark({ icon, isAnimated }: { icon: IconName; isAnimated: boolean }) {
  const styles = useStyles();
  const progress = useSharedValue(isAnimated ? 0 : 1);

  useEffect(() => {
    if (!isAnimated) return;
    progress.set(0);
    progress.set(withTiming(1, { duration: durationsMs.slow, easing: Easing.linear }));
  }, [isAnimated, progress]);

  const markStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.15, 1], [0, 1, 1]),
    transform: [
      { scale: interpolate(progress.get(), [0, 0.25, 0.4, 0.55, 1], [2.6, 0.85, 1.1, 1, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 0.25, 1], [-25, 0, 0])}deg` },
    ],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.24, 0.25, 1], [0, 0, 0.9, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 0.25, 1], [1, 1, 1.9]) }],
  }));

  return (
    <>
      {isAnimated && <Animated.View style={[styles.ring, ringStyle]} />}
      <Animated.View style={[styles.mark, markStyle]}>
        <Icon name={icon} size={sizes.iconSmall} color="onAccent" />
      </Animated.View>
    </>
  );
}

const SLOT_SHAPE = {
  ...StyleSheet.absoluteFill,
  margin: CELL_PADDING,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.full,
} as const;

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // Just under a full share, so that rounding never wraps the last column.
  cell: { width: `${99.9 / COLUMN_COUNT}%`, aspectRatio: 1 },
  voucherCell: { width: `${(2 * 99.9) / COLUMN_COUNT}%`, aspectRatio: 2 },
  slot: { ...SLOT_SHAPE, backgroundColor: colors.heroTint },
  voucherSlot: { borderWidth: sizes.hairline, borderStyle: 'dashed', borderColor: colors.accent },
  mark: { ...SLOT_SHAPE, backgroundColor: colors.accent },
  ring: { ...SLOT_SHAPE, borderWidth: spacing.xxs, borderColor: colors.accent },
}));
