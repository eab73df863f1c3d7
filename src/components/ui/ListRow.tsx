import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useIsLargeText, type ColorName } from '@/design';

import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** A badge or an amount at the end of the row. With large text it moves under the subtitle. */
  detail?: ReactNode;
  trailing?: ReactNode;
}

/** The parts of a row without its container, for use inside a `Row` or a `SelectableCard`. */
export function RowContent(props: RowContentProps) {
  const isLargeText = useIsLargeText();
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
      {props.leading}
      <Stack gap="none" flex>
        <Text variant="bodyStrong" color={props.titleColor}>
          {props.title}
        </Text>
        {props.subtitle ? (
          <Text variant="caption" numberOfLines={props.subtitleLineCount}>
            {props.subtitle}
          </Text>
        ) : null}
        {isLargeText && <Row wrap>{details}</Row>}
      </Stack>
      {!isLargeText && details}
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
  const hasChevron = onPress && content.trailing === undefined && !content.detail && !action;
  return (
    <Row>
      {onPress ? (
        <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
          <RowContent {...content} />
          {hasChevron && (
            <Icon name="chevron-forward" size={sizes.iconSmall} color="textSecondary" />
          )}
        </Touchable>
      ) : (
        <View style={styles.row}>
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
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '50%', textAlign: 'right' },
  detailRow: { columnGap: spacing.lg },
  detailValue: { flexGrow: 1 },
});
