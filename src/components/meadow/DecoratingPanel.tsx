import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { DecorationPicture } from '@/components/illustrations';
import { Button, Icon, Row, ScrollRow, Stack, Text, Touchable } from '@/components/ui';
import { createThemedStyles, radius, sizes, spacing } from '@/design';
import type { Meadow } from '@/network/generated';

import { DecorationShopSheet } from './DecorationShopSheet';
import { PlacementControls } from './PlacementControls';
import type { TrayDrag } from './TrayDrag';
import type { Decorating } from './useDecorating';

const PICTURE_SIZE = sizes.tile - spacing.lg;

interface DecoratingPanelProps {
  meadow: Meadow;
  decorating: Decorating;
  trayDrag: TrayDrag;
}

export function DecoratingPanel({ meadow, decorating, trayDrag }: DecoratingPanelProps) {
  const { t } = useTranslation(['meadow', 'common']);
  const styles = useStyles();
  const { ownedDecorations, selected } = decorating;
  const [isShopOpen, setIsShopOpen] = useState(false);

  if (selected?.position) {
    return (
      <PlacementControls
        label={t(`decorations.${selected.name}`)}
        position={selected.position}
        onMove={(position) => decorating.move(selected.id, position)}
        onDone={decorating.start}
      />
    );
  }
  return (
    <Stack>
      <Row>
        <Stack gap="none" flex>
          <Text variant="subheading" role="heading">
            {t('decorate.title')}
          </Text>
          <Text variant="caption">
            {t(ownedDecorations.length > 0 ? 'decorate.hint' : 'decorate.empty')}
          </Text>
        </Stack>
        <Button label={t('common:actions.done')} size="small" onPress={decorating.finish} />
      </Row>
      <ScrollRow>
        <Touchable
          aria-label={t('shop.title')}
          onPress={() => setIsShopOpen(true)}
          style={[styles.tile, styles.shopTile]}
        >
          <Icon name="storefront" size={sizes.iconLarge} color="onAccent" />
          <Text variant="captionStrong" color="onAccent">
            {t('shop.open')}
          </Text>
        </Touchable>
        {ownedDecorations.map((decoration) => (
          <GestureDetector
            key={decoration.id}
            gesture={trayDrag.createGesture(decoration)}
            touchAction="pan-x"
          >
            <Touchable
              aria-label={t(decoration.position ? 'decorate.select' : 'decorate.place', {
                name: t(`decorations.${decoration.name}`),
              })}
              onPress={() => decorating.bringIntoScene(decoration)}
              style={styles.tile}
            >
              <DecorationPicture
                name={decoration.name}
                width={PICTURE_SIZE}
                height={PICTURE_SIZE}
              />
              {decoration.position && (
                <View style={styles.placedMark}>
                  <Icon name="checkmark-circle" size={sizes.iconSmall} color="success" />
                </View>
              )}
            </Touchable>
          </GestureDetector>
        ))}
      </ScrollRow>
      {isShopOpen && (
        <DecorationShopSheet
          meadow={meadow}
          decorating={decorating}
          onClose={() => setIsShopOpen(false)}
        />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: sizes.tile,
    minHeight: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.grass,
  },
  shopTile: { gap: spacing.xs, padding: spacing.sm, backgroundColor: colors.accent },
  placedMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
