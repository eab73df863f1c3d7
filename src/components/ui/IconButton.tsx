import { ActivityIndicator, View } from 'react-native';

import {
  createThemedStyles,
  opacity,
  radius,
  shadows,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '@/design';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_BUTTON_VARIANTS = {
  surface: { background: 'surface', content: 'text' },
  primary: { background: 'primary', content: 'onPrimary' },
  tinted: { background: 'primaryTint', content: 'primary' },
  plain: { background: 'transparent', content: 'textSecondary' },
  overlay: { background: 'scrim', content: 'onScrim' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof ICON_BUTTON_VARIANTS;
  color?: ColorName;
  /** Shows a dot. State the count in `label` for screen readers. */
  hasBadge?: boolean;
  disabled?: boolean;
  loading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  hasBadge,
  disabled,
  loading,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, content } = ICON_BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View
        style={[
          styles.circle,
          { backgroundColor: colors[background] },
          variant === 'surface' && styles.raised,
        ]}
      >
        {loading ? (
          <ActivityIndicator color={colors[content]} aria-hidden />
        ) : (
          <Icon name={icon} color={color ?? content} size={ICON_SIZE} />
        )}
        {hasBadge && <View style={styles.badge} />}
      </View>
    </Touchable>
  );
}

const ICON_SIZE = 22;

const useStyles = createThemedStyles((colors) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xxs },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  raised: { boxShadow: shadows.card },
  disabled: { opacity: opacity.disabled },
  badge: {
    position: 'absolute',
    top: spacing.xs + spacing.xxs,
    right: spacing.xs + spacing.xxs,
    width: spacing.md,
    height: spacing.md,
    borderRadius: radius.full,
    borderWidth: sizes.selectedBorder,
    borderColor: colors.surface,
    backgroundColor: colors.dangerFill,
  },
}));
