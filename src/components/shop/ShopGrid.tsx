import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  EmptyState,
  Icon,
  PagedList,
  Row,
  showToast,
  Skeleton,
  SkeletonGroup,
  Stack,
  Text,
  Touchable,
} from '@/components/ui';
import { sizes, useIsLargeText } from '@/design';
import { splitIntoRows } from '@/domain/galleryRows';
import { useShopItems } from '@/hooks/shop';
import { useVenue } from '@/hooks/venue';
import { useFormatters } from '@/i18n/useFormatters';
import type { ShopItemResponse } from '@/network/generated';

import { ShopItemImage } from './ShopItemImage';

function ShopItemCard({ item }: { item: ShopItemResponse }) {
  const { t } = useTranslation('shop');
  const price = useFormatters().formatKrw(item.priceKrw);
  const openLink = () =>
    openBrowserAsync(item.linkUrl).catch(() => showToast(t('openFailed'), 'error'));
  return (
    <Touchable
      role="link"
      aria-label={`${item.name}, ${price}`}
      onPress={openLink}
      style={styles.cell}
    >
      <Card padding="sm" gap="xs" style={styles.grow}>
        <ShopItemImage image={item.image} />
        <Stack gap="xs" padding="xs" justify="space-between" style={styles.grow}>
          <Text numberOfLines={3}>{item.name}</Text>
          <Row justify="space-between">
            <Text variant="figure">{price}</Text>
            <Icon name="open-outline" size={sizes.iconSmall} color="textSecondary" />
          </Row>
        </Stack>
      </Card>
    </Touchable>
  );
}

function ShopGridSkeleton() {
  return (
    <SkeletonGroup>
      {[0, 1].map((rowIndex) => (
        <Row key={rowIndex} gap="md">
          {[0, 1].map((columnIndex) => (
            <Card key={columnIndex} padding="sm" flex>
              <Skeleton height={sizes.illustration} />
              <Skeleton width="60%" />
            </Card>
          ))}
        </Row>
      ))}
    </SkeletonGroup>
  );
}

export function ShopGrid() {
  const { t } = useTranslation(['shop', 'venue']);
  const items = useShopItems();
  const registrationNumber = useVenue().data?.businessRegistrationNumber;
  const columnCount = useIsLargeText() ? 1 : 2;
  // The cards of a row share one height.
  const rows = splitIntoRows(items.data ?? [], columnCount);
  return (
    <PagedList
      query={items}
      data={rows}
      keyExtractor={(row) => row.map(({ id }) => id).join()}
      renderItem={({ item: row }) => (
        <Row gap="md" align="stretch">
          {row.map((item, index) => (
            <ShopItemCard key={index} item={item} />
          ))}
          {row.length < columnCount && <View style={styles.cell} />}
        </Row>
      )}
      ListHeaderComponent={
        rows.length > 0 ? (
          <Card variant="hero" gap="xs">
            <Text variant="heading" color="onHero" role="heading">
              {t('heading')}
            </Text>
            <Text variant="caption" color="onHeroSecondary">
              {t('note')}
            </Text>
          </Card>
        ) : null
      }
      ListFooterComponent={
        rows.length > 0 && registrationNumber ? (
          <Text variant="caption" align="center">
            {`${t('venue:registrationNumber')} ${registrationNumber}`}
          </Text>
        ) : null
      }
      skeleton={<ShopGridSkeleton />}
      empty={<EmptyState picture="shop" message={t('empty')} />}
    />
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 }, grow: { flexGrow: 1 } });
