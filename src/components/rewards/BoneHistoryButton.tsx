import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BoneIcon } from '@/components/illustrations';
import { Text, Touchable } from '@/components/ui';
import { createThemedStyles, radius, shadows, sizes, spacing } from '@/design';
import { useBoneSummary } from '@/hooks/rewards';

export function BoneHistoryButton() {
  const { t } = useTranslation('rewards');
  const styles = useStyles();
  const router = useRouter();
  const { data: summary } = useBoneSummary();
  return (
    <Touchable
      aria-label={t('bones.title')}
      onPress={() => router.push('/bones')}
      style={styles.button}
    >
      <BoneIcon />
      {summary && <Text variant="figure">{summary.boneBalance}</Text>}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
