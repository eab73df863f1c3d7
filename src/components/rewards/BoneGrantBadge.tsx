import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { BoneIcon } from '@/components/illustrations';
import { Text } from '@/components/ui';
import { createThemedStyles, durationsMs, radius, sizes, spacing } from '@/design';

export function BoneGrantBadge({ amount }: { amount: number }) {
  const { t } = useTranslation('rewards');
  const styles = useStyles();
  return (
    <Animated.View
      accessible
      role="status"
      aria-live="polite"
      aria-label={t('card.bonesGranted', { amount })}
      entering={FadeInDown.delay(durationsMs.fast)}
      style={styles.badge}
    >
      <BoneIcon size={sizes.iconSmall} />
      <Text variant="captionStrong" color="onHero">
        +{amount}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.heroTint,
  },
}));
