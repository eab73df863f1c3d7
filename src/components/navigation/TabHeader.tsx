import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack, Text } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/design';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  /** A small line above the title, such as today's date. */
  overline?: string;
}

/** The large header of a tab. `children` are the controls at its end, or above a long title. */
export function TabHeader({ title, overline, children }: TabHeaderProps) {
  return (
    <Row gap="xs" justify="flex-end" style={styles.header}>
      <Stack gap="none" style={styles.titles}>
        {overline ? (
          <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {overline}
          </Text>
        ) : null}
        <Text
          variant="title"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
      </Stack>
      <Row gap="xs">{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    flexWrap: 'wrap-reverse',
    alignContent: 'center',
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
});
