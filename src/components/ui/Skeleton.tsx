import { useEffect, type ComponentProps } from 'react';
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

/** Announces the skeletons inside it as one loading indicator. */
export function SkeletonGroup(props: ComponentProps<typeof Stack>) {
  const { t } = useTranslation('ui');
  return <Stack accessible role="progressbar" aria-label={t('loading')} {...props} />;
}

interface SkeletonListProps {
  rowCount?: number;
  /** For cards with details or buttons under their first row. */
  hasBody?: boolean;
}

function SkeletonRows({ rowCount = 4, hasBody }: SkeletonListProps) {
  return Array.from({ length: rowCount }, (_, index) => (
    <Card key={index}>
      <Row gap="md">
        <Skeleton width={sizes.avatar} height={sizes.avatar} />
        <Stack gap="sm" flex>
          <Skeleton width="55%" />
          <Skeleton width="80%" height={spacing.md} />
        </Stack>
      </Row>
      {hasBody && <Skeleton height={sizes.control} />}
    </Card>
  ));
}

/** Placeholder for a list of rows, each with a tile and two lines. */
export function SkeletonList(props: SkeletonListProps) {
  return (
    <SkeletonGroup>
      <SkeletonRows {...props} />
    </SkeletonGroup>
  );
}

/** Placeholder for a large card, such as a profile or a calendar, with rows under it. */
export function SkeletonDetail({ heroHeight = sizes.illustration }: { heroHeight?: number }) {
  return (
    <SkeletonGroup>
      <Skeleton height={heroHeight} shape="card" />
      <SkeletonRows rowCount={3} />
    </SkeletonGroup>
  );
}

/** Placeholder for labelled fields. */
export function SkeletonForm({ fieldCount = 4 }: { fieldCount?: number }) {
  return (
    <SkeletonGroup gap="xl">
      {Array.from({ length: fieldCount }, (_, index) => (
        <Stack key={index} gap="sm">
          <Skeleton width="30%" height={spacing.md} />
          <Skeleton height={sizes.control} shape="control" />
        </Stack>
      ))}
    </SkeletonGroup>
  );
}
