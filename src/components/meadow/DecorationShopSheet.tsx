import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DecorationPicture } from '@/components/illustrations';
import { Button, Row, Sheet, Text, Touchable } from '@/components/ui';
import { createThemedStyles, radius, sizes, spacing, useIsLargeText } from '@/design';
import type { Meadow } from '@/network/generated';

import { BoneAmount } from './BoneAmount';
import type { DrawnDecoration } from './drawnDecorations';
import { EarnBonesSheet } from './EarnBonesSheet';
import type { Decorating } from './useDecorating';

const THUMBNAIL_SIZE = sizes.tile - spacing.sm;

interface DecorationShopSheetProps {
  meadow: Meadow;
  decorating: Decorating;
  onClose: () => void;
}

export function DecorationShopSheet({ meadow, decorating, onClose }: DecorationShopSheetProps) {
  const { t } = useTranslation('meadow');
  const styles = useStyles();
  const [offer, setOffer] = useState<DrawnDecoration | null>(null);
  const missingBoneCount = (offer?.costBones ?? 0) - meadow.boneBalance;
  const closeOffer = () => setOffer(null);
  const bringIntoScene = (decoration: DrawnDecoration) => {
    onClose();
    void decorating.bringIntoScene(decoration);
  };

  return (
    <>
      <Sheet
        visible
        fullHeight
        title={t('shop.title')}
        onClose={onClose}
        header={
          <Row justify="space-between" style={styles.balance}>
            <Text color="textSecondary">{t('shop.balance')}</Text>
            <BoneAmount amount={meadow.boneBalance} variant="figure" />
          </Row>
        }
      >
        <View style={styles.grid}>
          {decorating.decorations.map((decoration) => (
            <ShopTile
              key={decoration.id}
              decoration={decoration}
              onPress={decoration.isOwned ? bringIntoScene : setOffer}
            />
          ))}
        </View>
      </Sheet>
      {offer && missingBoneCount > 0 && (
        <EarnBonesSheet
          missingBoneCount={missingBoneCount}
          rules={meadow.rules}
          onClose={closeOffer}
          onNavigate={onClose}
        />
      )}
      {offer && missingBoneCount <= 0 && (
        <Sheet visible title={t(`decorations.${offer.name}`)} onClose={closeOffer}>
          <View style={styles.picture}>
            <DecorationPicture
              name={offer.name}
              width={sizes.illustration}
              height={sizes.illustration}
            />
          </View>
          <Text color="textSecondary" align="center">
            {t('shop.remaining', { count: meadow.boneBalance - offer.costBones })}
          </Text>
          <Button
            label={t('shop.buy', { count: offer.costBones })}
            variant="accent"
            onPress={() => bringIntoScene(offer)}
          />
        </Sheet>
      )}
    </>
  );
}

interface ShopTileProps {
  decoration: DrawnDecoration;
  onPress: (decoration: DrawnDecoration) => void;
}

function ShopTile({ decoration, onPress }: ShopTileProps) {
  const { t } = useTranslation('meadow');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { name, costBones, isOwned } = decoration;
  const label = t(`decorations.${name}`);
  return (
    <Touchable
      aria-label={`${label}, ${isOwned ? t('shop.owned') : t('bones', { count: costBones })}`}
      onPress={() => onPress(decoration)}
      style={[styles.tile, isLargeText && styles.wideTile]}
    >
      <View style={styles.picture}>
        <DecorationPicture name={name} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
      </View>
      <Text variant="captionStrong" align="center" style={styles.name}>
        {label}
      </Text>
      {isOwned ? (
        <Text variant="captionStrong" color="success">
          {t('shop.owned')}
        </Text>
      ) : (
        <BoneAmount amount={costBones} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  balance: { paddingBottom: spacing.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.lg,
    marginHorizontal: -spacing.xs,
  },
  tile: { width: '33.33%', alignItems: 'center', paddingHorizontal: spacing.xs },
  wideTile: { width: '50%' },
  picture: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.grass,
  },
  name: { marginTop: spacing.sm },
}));
