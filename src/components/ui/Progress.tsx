import * as Progress from '@rn-primitives/progress';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import {
  createThemedStyles,
  durationsMs,
  radius,
  spacing,
  tones,
  useTheme,
  type Tone,
} from '@/design';

import { Row } from './Layout';

interface ProgressBarProps {
  label: string;
  value: number;
  max?: number;
  tone?: Tone;
  size?: 'regular' | 'small';
}

export function ProgressBar({ label, value, max = 100, tone = 'primary', size }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durationsMs.regular }),
  }));
  return (
    <Progress.Root
      aria-label={label}
      value={Math.min(value, max)}
      max={Math.max(max, 1)}
      style={size === 'small' ? styles.smallTrack : styles.track}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[tones[tone].fill] }, fillStyle]}
      />
    </Progress.Root>
  );
}

/** `current` counts from 1. */
export function StepIndicator({ current, total }: { current: number; total: number }) {
  const styles = useStyles();
  return (
    <Row gap="xs" aria-hidden>
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.step, index < current && styles.completedStep]} />
      ))}
    </Row>
  );
}

export function Spinner() {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.primary}
      style={useStyles().spinner}
    />
  );
}

const useStyles = createThemedStyles((colors) => {
  const track = {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.border,
  } as const;
  return {
    track: { ...track, height: 10 },
    smallTrack: { ...track, height: 6 },
    fill: { height: '100%', borderRadius: radius.full },
    step: { ...track, flex: 1, height: spacing.xs },
    completedStep: { backgroundColor: colors.primary },
    spinner: { padding: spacing.lg },
  };
});
