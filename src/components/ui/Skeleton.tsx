import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs, opacity, radius, sizes, spacing, useTheme } from '@/design';

import { Card } from './Card';
import { Row, Stack } from './Layout';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  shape?: keyof typeof radius;
}

export function Skeleton({ width = '100%', height = spacing.lg, shape = 'chip' }: SkeletonProps) {
  const { colors } = useTheme();
  const blockOpacity = useSharedValue<number>(1);
  useEffect(() => {
    blockOpacity.set(
      withRepeat(withTiming(opacity.disabled, { duration: durationsMs.slow }), -1, true),
    );
  }, [blockOpacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: blockOpacity.get() }));
  return (
    <Animated.View
      style={[
        { width, height, flexShrink: 1, borderRadius: radius[shape] },
        { backgroundColor: colors.border },
        pulseStyle,
      ]}
    />
  );
}

/** Placeholder for a list of rows, each with a tile and two lines. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation('ui');
  return (
    <Stack role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={sizes.avatar} height={sizes.avatar} />
            <Stack gap="sm" flex>
              <Skeleton width="55%" />
              <Skeleton width="80%" height={spacing.md} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
