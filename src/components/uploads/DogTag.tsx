import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DogAvatar, Icon, Text, Touchable } from '@/components/ui';
import {
  createThemedStyles,
  opacity,
  playHaptic,
  radius,
  showToast,
  sizes,
  spacing,
  useIsLargeText,
} from '@/design';
import type { UploadTarget } from '@/network/generated';

interface DogTagProps {
  target: UploadTarget;
  state: boolean | 'mixed';
  onToggle: () => void;
}

/** A dog's avatar as a checkbox. A dog that is not checked in can be untagged, but not tagged. */
export function DogTag({ target, state, onToggle }: DogTagProps) {
  const { dog, isCheckedIn, todayMediaCount } = target;
  const { t } = useTranslation('media');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasNoPhoto = isCheckedIn && todayMediaCount === 0;

  function handlePress() {
    if (!isCheckedIn && state !== true) return showToast(t('errors.dog_not_checked_in'), 'error');
    playHaptic('selection');
    onToggle();
  }

  function getStatusText(): string {
    if (!isCheckedIn) return t('tags.absent');
    return hasNoPhoto ? t('tags.noPhoto') : t('tags.todayCount', { count: todayMediaCount });
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={`${dog.name}, ${getStatusText()}`}
      aria-checked={state}
      onPress={handlePress}
      style={[styles.tag, isLargeText && styles.wideTag]}
    >
      <View style={[styles.ring, state && styles.taggedRing, !isCheckedIn && styles.dimmed]}>
        <DogAvatar dog={dog} size={sizes.control} />
        {state && (
          <View style={styles.mark}>
            <Icon name={state === 'mixed' ? 'remove-circle' : 'checkmark-circle'} color="primary" />
          </View>
        )}
      </View>
      <Text
        variant="captionStrong"
        color={isCheckedIn ? 'text' : 'textSecondary'}
        numberOfLines={1}
      >
        {dog.name}
      </Text>
      <Text variant="micro" color={hasNoPhoto ? 'warning' : 'textSecondary'} align="center">
        {getStatusText()}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: { width: sizes.control + spacing.lg, alignItems: 'center' },
  wideTag: { width: sizes.avatarLarge },
  ring: {
    padding: spacing.xxs,
    borderRadius: radius.full,
    borderWidth: sizes.selectedBorder,
    borderColor: colors.transparent,
  },
  taggedRing: { borderColor: colors.primary },
  dimmed: { opacity: opacity.disabled },
  mark: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
