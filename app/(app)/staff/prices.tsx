import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { PriceEditor } from '@/components/pricing/PriceEditor';
import { QueryView, ScrollScreen, SkeletonList } from '@/components/ui';
import { usePriceList } from '@/hooks/pricing';

export default function PriceEditorRoute() {
  const { t } = useTranslation('venue');
  const priceList = usePriceList();
  return (
    <ScrollScreen
      header={<NavigationHeader title={t('prices.title')} fallbackHref="/staff/menu" />}
      onRefresh={priceList.refetch}
    >
      <QueryView query={priceList} skeleton={<SkeletonList hasBody />}>
        {(data) => <PriceEditor priceList={data} />}
      </QueryView>
    </ScrollScreen>
  );
}
