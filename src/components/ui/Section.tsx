import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, useIsLargeText } from '@/design';

import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** Shown directly after the title, such as a `Dot`. */
  accessory?: ReactNode;
  /** Secondary text at the end of the row. */
  detail?: string;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

export function SectionHeader({ title, accessory, detail, action, trailing }: SectionHeaderProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row wrap={isLargeText}>
      <Row flex={!isLargeText} style={isLargeText && styles.wrappingTitle}>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        {accessory}
      </Row>
      {detail ? <Text variant="caption">{detail}</Text> : null}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionStrong" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
      {trailing}
    </Row>
  );
}

export function Section({ children, ...header }: PropsWithChildren<SectionHeaderProps>) {
  return (
    <Stack>
      <SectionHeader {...header} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  wrappingTitle: { flexGrow: 1, maxWidth: '100%' },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
