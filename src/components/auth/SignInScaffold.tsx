import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInHero } from '@/components/illustrations';
import { Stack, Text } from '@/components/ui';
import { createThemedStyles, radius, sizes, spacing } from '@/design';

const WORDMARK = 'sallang';
const MIN_HERO_HEIGHT = 240;
/** Keeps the error and the button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 2 * sizes.control + spacing.lg;

export function SignInScaffold({ children }: PropsWithChildren) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <SignInHero style={[styles.hero, { minHeight: MIN_HERO_HEIGHT + insets.top }]}>
        <View style={[styles.wordmark, { marginTop: insets.top }]}>
          <Text variant="wordmark" align="center">
            {WORDMARK}
          </Text>
        </View>
      </SignInHero>
      <Stack style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
        <Stack gap="xs">
          <Text variant="title" role="heading">
            {t('signIn.title')}
          </Text>
          <Text color="textSecondary">{t('signIn.subtitle')}</Text>
        </Stack>
        {children}
      </Stack>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1 },
  wordmark: { height: '28%', justifyContent: 'center' },
  panel: {
    marginTop: -radius.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: sizes.gutter + spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
