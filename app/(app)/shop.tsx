import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { ShopGrid } from '@/components/shop/ShopGrid';
import { Screen } from '@/components/ui';

export default function ShopRoute() {
  const { t } = useTranslation('shop');
  return (
    <Screen header={<NavigationHeader title={t('title')} />}>
      <ShopGrid />
    </Screen>
  );
}
