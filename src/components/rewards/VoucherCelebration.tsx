import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { DogIllustration, palette } from '@/components/illustrations';
import { createThemedStyles, durationsMs, radius, sizes, spacing } from '@/design';

const CONFETTI_COUNT = 26;
const CONFETTI_COLORS = [palette.honey, palette.coral, palette.violet, palette.water, palette.leaf];
const CONFETTI_RADIUS_X = 150;
const CONFETTI_RADIUS_Y = 72;
const GOLDEN_ANGLE_RAD = 2.4;
const DOG_SIZE = 136;

function ConfettiPiece({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const styles = useStyles();
  const angle = index * GOLDEN_ANGLE_RAD;
  const distance = 0.55 + (0.45 * index) / CONFETTI_COUNT;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.cos(angle) * distance * CONFETTI_RADIUS_X * progress.get() },
      { translateY: Math.sin(angle) * distance * CONFETTI_RADIUS_Y * progress.get() },
      { rotate: `${angle + 2 * Math.PI * progress.get()}rad` },
    ],
  }));
  return (
    <Animated.View
      style={[
        index % 3 === 0 ? styles.dot : styles.strip,
        { backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length] },
        animatedStyle,
      ]}
    />
  );
}

/** A dog in a burst of confetti. Reduce Motion shows the last frame. */
export function VoucherCelebration() {
  const styles = useStyles();
  const progress = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: durationsMs.slow, easing: Easing.out(Easing.back(1.5)) };
    progress.set(withDelay(durationsMs.regular, withTiming(1, timing)));
  }, [progress]);

  const dogStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.7 + 0.3 * progress.get() }] }));

  return (
    <View aria-hidden style={styles.scene}>
      {Array.from({ length: CONFETTI_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
      <Animated.View style={dogStyle}>
        <DogIllustration size={DOG_SIZE} expression="joyful" />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scene: {
    height: sizes.illustration,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.hero,
  },
  dot: { position: 'absolute', width: spacing.sm, height: spacing.sm, borderRadius: radius.full },
  strip: { position: 'absolute', width: spacing.md, height: spacing.xs, borderRadius: spacing.xxs },
}));
