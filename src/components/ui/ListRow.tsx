import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing, useIsLargeText, useIsNarrowScreen, type ColorName } from '@/design';

import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Below this screen width, divided by the font scale, a long word does not fit beside `leading`. */
const MIN_WIDTH_WITH_LEADING = 220;

interface RowContentProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** An amount at the end of the row. With large text it moves under the subtitle. */
  detail?: ReactNode;
  /** Like `detail`, but it also moves under the subtitle on a narrow screen. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

/** The parts of a row without its container, for use inside a `Row` or a `SelectableCard`. */
export function RowContent(props: RowContentProps) {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const isLeadingAbove = isLargeText && width / fontScale < MIN_WIDTH_WITH_LEADING;
  const isBadgeBelow = isLargeText || isNarrowScreen;
  const details = (
    <>
      {props.value ? (
        <Text color="textSecondary" style={!isLargeText && styles.value}>
          {props.value}
        </Text>
      ) : null}
      {props.detail}
    </>
  );
  return (
    <>
      {!isLeadingAbove && props.leading}
      <Stack gap="none" flex>
        {isLeadingAbove && props.leading ? (
          <Row style={styles.leadingAbove}>{props.leading}</Row>
        ) : null}
        <Text variant="bodyStrong" color={props.titleColor}>
          {props.title}
        </Text>
        {props.subtitle ? (
          <Text variant="caption" numberOfLines={props.subtitleLineCount}>
            {props.subtitle}
          </Text>
        ) : null}
        {isLargeText && <Row wrap>{details}</Row>}
        {isBadgeBelow && props.badge ? <Row style={styles.badgeBelow}>{props.badge}</Row> : null}
      </Stack>
      {!isLargeText && details}
      {!isBadgeBelow && props.badge}
      {props.trailing}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** A control at the end of the row, outside the area that `onPress` covers. */
  action?: ReactNode;
  'aria-label'?: string;
}

export function ListRow({ onPress, action, 'aria-label': label, ...content }: ListRowProps) {
  const hasChevron =
    onPress && content.trailing === undefined && !content.detail && !content.badge && !action;
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isLargeText ? styles.wrappingRow : styles.fillingRow];
  return (
    <Row wrap={isLargeText} justify="flex-end" style={isLargeText && !!action && styles.actionGap}>
      {onPress ? (
        <Touchable aria-label={label} onPress={() => onPress()} style={rowStyle}>
          <RowContent {...content} />
          {hasChevron && !isLargeText && (
            <Icon name="chevron-forward" size={sizes.iconSmall} color="textSecondary" />
          )}
        </Touchable>
      ) : (
        <View style={rowStyle}>
          <RowContent {...content} />
        </View>
      )}
      {action}
    </Row>
  );
}

interface DetailRowProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A label and its value on one line, as in an itemized estimate. */
export function DetailRow({ label, value, color }: DetailRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Row wrap={isLargeText} align="flex-start" gap="none" style={styles.detailRow}>
      <Text color={color ?? 'textSecondary'}>{label}</Text>
      <Text color={color} align="right" style={styles.detailValue}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  fillingRow: { flex: 1 },
  // An icon button or a switch still fits beside this; a text button wraps under it.
  wrappingRow: { flexGrow: 1, flexShrink: 1, flexBasis: '70%' },
  leadingAbove: { marginBottom: spacing.xs },
  badgeBelow: { marginTop: spacing.xs },
  value: { maxWidth: '50%', textAlign: 'right' },
  actionGap: { paddingBottom: spacing.md },
  detailRow: { columnGap: spacing.lg },
  detailValue: { flexGrow: 1 },
});
