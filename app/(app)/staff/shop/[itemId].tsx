import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { ShopItemForm } from '@/components/shop/ShopItemForm';
import { QueryView, ScrollScreen, SkeletonForm, UnavailableState } from '@/components/ui';
import { useStaffShopItems } from '@/hooks/shop';

export default function EditShopItemRoute() {
  const { t } = useTranslation('shop');
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const items = useStaffShopItems();
  const item = items.data?.find(({ id }) => id === itemId);
  if (item) return <ShopItemForm item={item} />;
  return (
    <ScrollScreen header={<NavigationHeader title={t('editor.edit')} fallbackHref="/staff/shop" />}>
      <QueryView query={items} skeleton={<SkeletonForm />}>
        {() => <UnavailableState />}
      </QueryView>
    </ScrollScreen>
  );
}
