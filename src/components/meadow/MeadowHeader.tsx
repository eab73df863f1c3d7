import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner, DogSwitcher, IconButton, Row, Touchable } from '@/components/ui';
import { createThemedStyles, radius, shadows, sizes, spacing } from '@/design';
import type { Meadow } from '@/network/generated';

import { BoneAmount } from './BoneAmount';
import type { Decorating } from './useDecorating';
import type { DogSelection } from './useDogSelection';

interface MeadowHeaderProps {
  meadow: Meadow;
  selection: DogSelection;
  decorating: Decorating;
}

export function MeadowHeader({ meadow, selection, decorating }: MeadowHeaderProps) {
  const { t } = useTranslation('meadow');
  const router = useRouter();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { dog } = selection;

  const editAction = {
    label: t('editor.editTitle'),
    icon: 'color-wand-outline',
    onPress: selection.openEditor,
  } as const;
  const createAction = {
    label: t('choice.virtual'),
    icon: 'sparkles-outline',
    onPress: selection.openCreator,
  } as const;

  return (
    <View style={[styles.header, { top }]}>
      <Row style={styles.controls}>
        <Row flex>
          {dog && (
            <DogSwitcher
              dogs={meadow.dogs}
              selectedId={dog.id}
              onSelect={selection.select}
              actions={[
                ...(dog.isOwner ? [editAction] : []),
                ...(selection.virtualDog ? [] : [createAction]),
              ]}
            />
          )}
        </Row>
        <Touchable
          aria-label={t('balance', { count: meadow.boneBalance })}
          onPress={() => router.push('/bones')}
          style={styles.balance}
        >
          <BoneAmount amount={meadow.boneBalance} variant="figure" />
        </Touchable>
        <IconButton
          icon="color-palette-outline"
          variant={decorating.isActive ? 'primary' : 'surface'}
          label={t('decorate.title')}
          onPress={decorating.isActive ? decorating.finish : decorating.start}
        />
      </Row>
      <ConnectionBanner />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', left: 0, right: 0 },
  controls: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  balance: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
