import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Card,
  EmptyState,
  IconButton,
  PagedList,
  Row,
  Stack,
  StackingRow,
  Text,
  Touchable,
} from '@/components/ui';
import { sizes, spacing } from '@/design';
import { useReorderShopItems, useStaffShopItems } from '@/hooks/shop';
import { useFormatters } from '@/i18n/useFormatters';
import type { ShopItemResponse } from '@/network/generated';

import { ShopItemImage } from './ShopItemImage';

interface ShopEditorRowProps {
  item: ShopItemResponse;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: -1 | 1) => void;
}

function ShopEditorRow({ item, isFirst, isLast, onMove }: ShopEditorRowProps) {
  const { t } = useTranslation('shop');
  const router = useRouter();
  const { formatKrw } = useFormatters();
  const { name } = item;
  return (
    <Card padding="sm">
      <Row gap="none">
        <Touchable style={{ flex: 1 }} onPress={() => router.push(`/staff/shop/${item.id}`)}>
          <StackingRow gap="md">
            <ShopItemImage image={item.image} size={sizes.control + spacing.md} />
            <Stack gap="xxs" align="flex-start" flex>
              <Text variant="bodyStrong">{name}</Text>
              <Row wrap>
                <Text variant="caption">{formatKrw(item.priceKrw)}</Text>
                {!item.visible && (
                  <Badge tone="neutral" icon="eye-off" label={t('editor.hidden')} />
                )}
              </Row>
            </Stack>
          </StackingRow>
        </Touchable>
        <IconButton
          icon="arrow-up"
          variant="plain"
          label={t('editor.moveUp', { name })}
          disabled={isFirst}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          variant="plain"
          label={t('editor.moveDown', { name })}
          disabled={isLast}
          onPress={() => onMove(1)}
        />
      </Row>
    </Card>
  );
}

export function ShopEditorList() {
  const { t } = useTranslation('shop');
  const query = useStaffShopItems();
  const reorderItems = useReorderShopItems();
  const items = query.data ?? [];

  function moveItem(item: ShopItemResponse, targetIndex: number) {
    const reorderedItems = items.filter(({ id }) => id !== item.id);
    reorderedItems.splice(targetIndex, 0, item);
    reorderItems.mutate(reorderedItems);
  }

  return (
    <PagedList
      query={query}
      data={items}
      gap="sm"
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ShopEditorRow
          item={item}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          onMove={(offset) => moveItem(item, index + offset)}
        />
      )}
      empty={<EmptyState picture="shop" message={t('editor.empty')} />}
    />
  );
}
