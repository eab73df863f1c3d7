import { useQuery } from '@tanstack/react-query';

import {
  createShopItem,
  deleteShopItem,
  listShopItems,
  listStaffShopItems,
  reorderShopItems,
  updateShopItem,
  type ShopItemInput,
  type ShopItemResponse,
} from '@/network/generated';
import { queryClient } from '@/query/queryClient';

import { useApiMutation } from './useApiMutation';

const shopKeys = {
  all: ['shop'] as const,
  visible: ['shop', 'visible'] as const,
  staff: ['shop', 'staff'] as const,
};

export function useShopItems() {
  return useQuery({
    queryKey: shopKeys.visible,
    queryFn: async () => (await listShopItems()).data.items,
  });
}

/** Includes the hidden items. */
export function useStaffShopItems() {
  return useQuery({
    queryKey: shopKeys.staff,
    queryFn: async () => (await listStaffShopItems()).data.items,
  });
}

/** Creates an item if `itemId` is undefined. */
export function useSaveShopItem(itemId?: string) {
  return useApiMutation({
    mutationFn: (body: ShopItemInput, { headers }) =>
      itemId
        ? updateShopItem({ path: { item_id: itemId }, body, headers })
        : createShopItem({ body, headers }),
    invalidates: [shopKeys.all],
  });
}

export function useDeleteShopItem() {
  return useApiMutation({
    mutationFn: (itemId: string, { headers }) =>
      deleteShopItem({ path: { item_id: itemId }, headers }),
    invalidates: [shopKeys.all],
  });
}

export function useReorderShopItems() {
  return useApiMutation({
    mutationFn: (items: ShopItemResponse[], { headers }) =>
      reorderShopItems({ body: { itemIds: items.map(({ id }) => id) }, headers }),
    // A scope sends quick successive changes in order.
    scope: { id: 'shopItemOrder' },
    onMutate: async (items) => {
      await queryClient.cancelQueries({ queryKey: shopKeys.staff });
      const previousItems = queryClient.getQueryData<ShopItemResponse[]>(shopKeys.staff);
      queryClient.setQueryData(shopKeys.staff, items);
      return previousItems;
    },
    onError: (_error, _items, previousItems) => {
      queryClient.setQueryData(shopKeys.staff, previousItems);
      void queryClient.invalidateQueries({ queryKey: shopKeys.staff });
    },
    invalidates: [shopKeys.visible],
  });
}
