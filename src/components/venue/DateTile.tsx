import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createThemedStyles, radius, sizes, spacing } from '@/design';
import { useFormatters } from '@/i18n/useFormatters';

/** The month and day of a `YYYY-MM-DD` date, which its row also states in words. */
export function DateTile({ date }: { date: string }) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="microStrong" color="warning">
        {formatDate(date, 'month')}
      </Text>
      <Text variant="figure" color="warning">
        {Number(date.slice(-2))}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: sizes.avatar,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.warningTint,
  },
}));
