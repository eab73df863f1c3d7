import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  radius,
  shadows,
  sizes,
  spacing,
} from '@/design';

import { DogAvatar, type DogAvatarSource } from './Avatar';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DogSwitcherProps {
  dogs: readonly (DogAvatarSource & { id: string; name: string })[];
  selectedId: string;
  onSelect: (dogId: string) => void;
  /** Buttons under the list of dogs. */
  actions?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>[];
}

export function DogSwitcher({ dogs, selectedId, onSelect, actions }: DogSwitcherProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedDog = dogs.find((dog) => dog.id === selectedId);
  if (!selectedDog) return null;
  return (
    <>
      <Touchable
        aria-label={t('switchDog', { name: selectedDog.name })}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      >
        <DogAvatar dog={selectedDog} size={sizes.avatarSmall} />
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {selectedDog.name}
        </Text>
        <Icon name="chevron-down" size={sizes.iconSmall} />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('chooseDog')}
        options={dogs.map((dog) => ({
          value: dog.id,
          label: dog.name,
          leading: <DogAvatar dog={dog} />,
        }))}
        value={selectedId}
        onChange={onSelect}
        footer={actions?.map((action) => (
          <Button
            key={action.label}
            {...action}
            variant="tinted"
            onPress={() => {
              setIsOpen(false);
              action.onPress();
            }}
          />
        ))}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: radius.small,
    minHeight: sizes.touchTarget,
    maxWidth: 180,
    paddingLeft: radius.small,
    paddingRight: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
