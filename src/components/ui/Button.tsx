import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  opacity,
  radius,
  shadows,
  sizes,
  spacing,
  useIsLargeText,
  useIsNarrowScreen,
  useTheme,
  type ColorName,
} from '@/design';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const BUTTON_VARIANTS = {
  primary: { background: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { background: 'surface', border: 'border', content: 'text' },
  tinted: { background: 'primaryTint', border: 'primaryTint', content: 'primary' },
  accent: { background: 'accent', border: 'accent', content: 'onAccent' },
  danger: { background: 'danger', border: 'danger', content: 'onDanger' },
  dangerTinted: { background: 'dangerTint', border: 'dangerTint', content: 'danger' },
  plain: { background: 'transparent', border: 'transparent', content: 'primary' },
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof BUTTON_VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows only `icon`; screen readers still announce `label`. */
  hideLabel?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  /** Takes an equal share of a row or, with large text, a share that fits its label. */
  flex?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  hideLabel,
  loading = false,
  disabled,
  flex,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { background, border, content } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      {...props}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border] },
        flex && (isLargeText ? styles.fitLabel : styles.flex),
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator color={colors[content]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      {!hideLabel && (
        <Text variant={size === 'small' ? 'bodyStrong' : 'button'} color={content} align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** Holds `flex` buttons. With large text, a button that does not fit moves to the next line. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <Row align="stretch" wrap={useIsLargeText()}>
      {children}
    </Row>
  );
}

type FloatingActionButtonProps = Required<Pick<ButtonProps, 'label' | 'icon' | 'onPress'>>;

/** Pass to `floatingAction`. Icon-only on a narrow screen, where a label covers centered buttons. */
export function FloatingActionButton(props: FloatingActionButtonProps) {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Button
      variant="accent"
      hideLabel={isNarrowScreen}
      style={[styles.floating, isNarrowScreen && styles.circle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderWidth: sizes.hairline,
  },
  regular: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  small: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.control + spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.chip,
  },
  flex: { flex: 1 },
  fitLabel: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: opacity.disabled },
  floating: { borderRadius: radius.full, boxShadow: shadows.floating },
  circle: { width: sizes.control, paddingHorizontal: 0 },
});
