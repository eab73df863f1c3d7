import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  opacity,
  radius,
  shadows,
  sizes,
  spacing,
  type SpacingName,
} from '@/design';

import { DividedStack } from './Layout';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  variant?: 'surface' | 'hero' | 'inset' | 'voucher';
  gap?: SpacingName;
  padding?: SpacingName;
  flex?: boolean;
  /** Makes the whole card a button; it must then contain no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  variant = 'surface',
  gap = 'md',
  padding = 'lg',
  flex,
  onPress,
  style,
  ...props
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    styles[variant],
    { gap: spacing[gap], padding: spacing[padding] },
    flex && styles.flex,
    style,
  ];
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.surface, styles.list]}>
      <DividedStack>{children}</DividedStack>
    </View>
  );
}

interface SelectableCardProps extends PropsWithChildren {
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  flex?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** Lays its children out in a row. */
export function SelectableCard({ selected, flex, style, ...props }: SelectableCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      {...props}
      style={[
        styles.card,
        styles.surface,
        styles.selectable,
        selected && styles.selected,
        flex && styles.flex,
        props.disabled && styles.disabled,
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radius.card },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  hero: { backgroundColor: colors.hero },
  inset: { backgroundColor: colors.background, borderRadius: radius.chip },
  voucher: {
    backgroundColor: colors.warningTint,
    borderWidth: sizes.hairline,
    borderStyle: 'dashed',
    borderColor: colors.warningFill,
  },
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
  flex: { flex: 1 },
  selectable: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    minHeight: sizes.control,
    borderWidth: sizes.selectedBorder,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.selectedSurface },
  disabled: { opacity: opacity.disabled },
}));
