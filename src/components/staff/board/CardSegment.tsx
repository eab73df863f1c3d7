import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui';
import { createThemedStyles, radius, shadows, sizes, spacing } from '@/design';

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list that looks like a single `ListCard`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={styles.clip}>
      <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Keeps the shadow at the sides, off the neighboring segments.
  clip: { overflow: 'hidden', marginHorizontal: -sizes.gutter, paddingHorizontal: sizes.gutter },
  segment: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  first: {
    marginTop: spacing.xxs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
