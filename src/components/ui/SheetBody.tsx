import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing } from '@/design';

import { useScrollToFocusedInput } from './useScrollToFocusedInput';

interface SheetBodyProps extends PropsWithChildren {
  header: ReactNode;
  footer?: ReactNode;
}

/**
 * Scrolls `children` between a pinned header and a pinned footer. A sheet takes its height from
 * the scrolled content alone, so the content is padded by the footer that overlays it.
 */
export function SheetBody({ header, footer, children }: SheetBodyProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [footerHeight, setFooterHeight] = useState<number>(sizes.control);
  const { scrollViewRef, contentRef } = useScrollToFocusedInput();
  const bottomPadding = insets.bottom + spacing.lg;
  return (
    <>
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[0]}
      >
        <View style={styles.header}>{header}</View>
        <View
          ref={contentRef}
          collapsable={false}
          style={[
            styles.content,
            { paddingBottom: footer ? footerHeight + spacing.sm : bottomPadding },
          ]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          // Above the keyboard it shortens the scroll view instead, to not cover the focused field.
          style={[
            styles.footer,
            !isKeyboardVisible && [styles.overlay, { paddingBottom: bottomPadding }],
          ]}
        >
          {footer}
        </View>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.xs,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.lg, paddingHorizontal: sizes.gutter, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
