import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import {
  createThemedStyles,
  durationsMs,
  opacity,
  radius,
  sizes,
  spacing,
  useIsLargeText,
} from '@/design';

import { Icon } from './Icon';
import { RowContent } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch without visible text; `label` is for screen readers. */
export function Switch({ children, ...props }: ToggleProps & { children?: ReactNode }) {
  const { label, value, onChange, disabled } = props;
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      {children}
      <View style={[styles.track, value && styles.checked]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

interface SwitchRowProps extends ToggleProps {
  description?: string;
  /** A decoration, which large text leaves no room for. */
  leading?: ReactNode;
}

export function SwitchRow({ description, leading, ...props }: SwitchRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Switch {...props}>
      <RowContent title={props.label} subtitle={description} leading={!isLargeText && leading} />
    </Switch>
  );
}

export function Checkbox({ description, ...props }: ToggleProps & { description?: string }) {
  const { label, value, onChange, disabled } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, styles.checkboxRow, disabled && styles.disabled]}
    >
      <View style={[styles.box, value && styles.checked]}>
        {value && <Icon name="checkmark" size={sizes.iconSmall} color="onPrimary" />}
      </View>
      <View style={styles.checkboxText}>
        <Text>{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  checkboxRow: { flexShrink: 1 },
  checkboxText: { flexShrink: 1 },
  disabled: { opacity: opacity.disabled },
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radius.full,
    backgroundColor: colors.textDisabled,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  box: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: sizes.selectedBorder,
    borderColor: colors.textSecondary,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
