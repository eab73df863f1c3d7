import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, tones, useTheme, type Tone } from '@/design';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  label: string;
  /** `overlay` is for use on top of a photo. */
  tone?: Tone | 'overlay';
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { text, tint } =
    tone === 'overlay' ? ({ text: 'onScrim', tint: 'scrim' } as const) : tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={spacing.md} color={text} />}
      <Text variant={tone === 'overlay' ? 'microStrong' : 'captionStrong'} color={text}>
        {label}
      </Text>
    </View>
  );
}

/** An unread count. Renders nothing for 0. */
export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.danger }]}>
      <Text variant="microStrong" color="onDanger">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

export function Dot({ tone = 'success' }: { tone?: Tone }) {
  const { colors } = useTheme();
  const { fill, tint } = tones[tone];
  return (
    <View style={[styles.dot, { backgroundColor: colors[fill], borderColor: colors[tint] }]} />
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    maxWidth: '100%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
  count: {
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    paddingHorizontal: radius.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  dot: { width: 14, height: 14, borderWidth: 3, borderRadius: radius.full },
});
