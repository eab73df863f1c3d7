import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, shadows, sizes, spacing, type SpacingName } from '@/design';

import { ConnectionBanner } from './Notice';
import { useRefreshControl } from './useRefreshControl';

/** Bottom padding of scrolling content, which clears a floating action button. */
export const CONTENT_BOTTOM_PADDING = sizes.control + spacing.xxl;

/** Returns the bottom safe-area inset, or 0 where the tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  onFooterLayout?: (height: number) => void;
}

/** A screen whose content manages its own scrolling and gutters. */
export function Screen({ header, footer, floatingAction, onFooterLayout, children }: ScreenProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      {header}
      <ConnectionBanner />
      <View style={styles.body}>
        {children}
        {floatingAction ? (
          <View style={[styles.floating, { bottom: spacing.lg + (footer ? 0 : bottomInset) }]}>
            {floatingAction}
          </View>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => onFooterLayout?.(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

interface ScrollScreenProps extends Omit<ScreenProps, 'onFooterLayout'> {
  gap?: SpacingName;
  /** Enables pull to refresh; the indicator shows until the returned promise settles. */
  onRefresh?: () => unknown;
}

export function ScrollScreen({ gap = 'lg', onRefresh, children, ...screen }: ScrollScreenProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const paddingBottom = (screen.floatingAction ? CONTENT_BOTTOM_PADDING : spacing.xl) + bottomInset;
  return (
    <Screen {...screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        contentContainerStyle={[styles.content, { gap: spacing[gap], paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

/** Keeps the focused field and the footer above the keyboard. */
export function FormScreen({
  gap = 'lg',
  children,
  ...screen
}: Omit<ScrollScreenProps, 'onRefresh'>) {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.xl + useBottomInset();
  return (
    <Screen {...screen} onFooterLayout={setFooterHeight}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { gap: spacing[gap], paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: sizes.gutter, paddingTop: spacing.xs },
  floating: { position: 'absolute', right: sizes.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
}));
