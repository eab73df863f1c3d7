import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { radius, sizes, spacing, tones, useTheme, useIsLargeText } from '@/design';
import type { CareRefusal } from '@/domain/meadowCare';
import type { CareActionRule } from '@/network/generated';

import { BoneAmount } from './BoneAmount';

const MS_PER_MINUTE = 60_000;

const CARE_STYLES = {
  meal: { icon: 'restaurant', tone: 'warning' },
  treat: { icon: 'heart', tone: 'danger' },
  play: { icon: 'tennisball', tone: 'success' },
  walk: { icon: 'footsteps', tone: 'hotel' },
} as const;

interface CareButtonProps {
  rule: CareActionRule;
  refusal: CareRefusal | null;
  remainingCooldownMs: number;
  /** Ignores presses while its animation plays, so that a double tap does not spend twice. */
  isRunning: boolean;
  onPress: () => void;
}

export function CareButton({
  rule,
  refusal,
  remainingCooldownMs,
  isRunning,
  onPress,
}: CareButtonProps) {
  const { t } = useTranslation('meadow');
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isUnavailable = refusal === 'care_on_cooldown' || refusal === 'meter_full';
  const { icon, tone } = CARE_STYLES[rule.action];
  const { text, tint } = tones[isUnavailable ? 'neutral' : tone];
  const label = t(`care.${rule.action}`);

  function getStatus(): string | undefined {
    if (refusal === 'meter_full') return t(`care.full.${rule.meter}`);
    if (refusal !== 'care_on_cooldown') return rule.costBones === 0 ? t('care.free') : undefined;
    return remainingCooldownMs > MS_PER_MINUTE
      ? t('care.inMinutes', { value: Math.ceil(remainingCooldownMs / MS_PER_MINUTE) })
      : t('care.inSeconds', { value: Math.ceil(remainingCooldownMs / 1000) });
  }
  const status = getStatus();

  return (
    <Touchable
      aria-label={`${label}, ${status ?? t('bones', { count: rule.costBones })}`}
      disabled={isUnavailable || isRunning}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[tint], borderColor: colors[isRunning ? text : tint] },
        isLargeText && styles.wide,
      ]}
    >
      <Icon name={icon} size={sizes.iconLarge} color={text} />
      <Text variant="bodyStrong" align="center">
        {label}
      </Text>
      {status ? (
        <Text variant="caption" align="center">
          {status}
        </Text>
      ) : (
        <BoneAmount amount={rule.costBones} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: sizes.selectedBorder,
  },
  wide: { flexBasis: '40%' },
});
