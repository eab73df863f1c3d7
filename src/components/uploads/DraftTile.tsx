import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, DogAvatar, Icon, Row, Touchable } from '@/components/ui';
import { createThemedStyles, radius, sizes, spacing } from '@/design';
import { useFormatters } from '@/i18n/useFormatters';
import type { DogSummary } from '@/network/generated';
import type { PickedFile } from '@/services/mediaPicker';

import { LocalPreview } from './LocalPreview';

const MAX_AVATAR_COUNT = 3;

interface DraftTileProps {
  file: PickedFile & { dogs: DogSummary[] };
  /** The position in the selection, from 1. */
  number: number;
  isFocused: boolean;
  onPress: () => void;
}

export function DraftTile({ file, number, isFocused, onPress }: DraftTileProps) {
  const { t } = useTranslation('media');
  const { formatList } = useFormatters();
  const styles = useStyles();
  const { dogs } = file;
  const names = formatList(dogs.map(({ name }) => name)) || t('upload.noTag');
  const avatarCount = dogs.length > MAX_AVATAR_COUNT ? MAX_AVATAR_COUNT - 1 : dogs.length;
  return (
    <Touchable
      role="checkbox"
      aria-label={`${t(`kind.${file.kind}`)} ${number}, ${names}`}
      aria-checked={isFocused}
      onPress={onPress}
      style={styles.tile}
    >
      <LocalPreview kind={file.kind} uri={file.uri} />
      {isFocused && (
        <View style={[StyleSheet.absoluteFill, styles.focusFrame]}>
          <View style={styles.focusMark}>
            <Icon name="checkmark" size={sizes.iconSmall} color="onAccent" />
          </View>
        </View>
      )}
      <Row gap="none">
        {dogs.length === 0 && <Badge tone="overlay" label={t('upload.noTag')} />}
        {dogs.slice(0, avatarCount).map((dog) => (
          <View key={dog.id} style={styles.avatar}>
            <DogAvatar dog={dog} size={sizes.iconLarge} />
          </View>
        ))}
        {dogs.length > avatarCount && (
          <Badge tone="overlay" label={`+${dogs.length - avatarCount}`} />
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: spacing.xs,
    borderRadius: radius.chip,
    overflow: 'hidden',
  },
  focusFrame: {
    alignItems: 'flex-end',
    borderRadius: radius.chip,
    borderWidth: spacing.xs,
    borderColor: colors.accent,
  },
  focusMark: {
    padding: spacing.xs,
    borderBottomLeftRadius: radius.chip,
    backgroundColor: colors.accent,
  },
  avatar: {
    borderRadius: radius.full,
    borderWidth: sizes.hairline,
    borderColor: colors.onScrim,
  },
}));
