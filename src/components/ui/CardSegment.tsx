import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, shadows, sizes, spacing } from '@/design';

import { Divider } from './Layout';

interface CardSegmentProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/**
 * One row of a virtualized list that looks like a `ListCard`. Each row draws a whole card and clips
 * the ends that touch its neighbors, so that the shadow has no seams.
 */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const styles = useStyles();
  return (
    <View style={[styles.clip, isFirst && styles.firstClip, isLast && styles.lastClip]}>
      <View style={[styles.card, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  clip: { overflow: 'hidden', marginHorizontal: -sizes.gutter, paddingHorizontal: sizes.gutter },
  firstClip: { paddingTop: spacing.sm },
  lastClip: { paddingBottom: spacing.md },
  card: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  openTop: { marginTop: -spacing.xxl, paddingTop: spacing.xxl },
  openBottom: { marginBottom: -spacing.xxl, paddingBottom: spacing.xxl },
}));
