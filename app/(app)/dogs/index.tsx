import { useTranslation } from 'react-i18next';

import { DogList } from '@/components/dogs/DogList';
import { NavigationHeader } from '@/components/navigation';
import { QueryView, ScrollScreen } from '@/components/ui';
import { useDogList } from '@/hooks/dogs';

export default function DogListRoute() {
  const { t } = useTranslation('dogs');
  const query = useDogList();
  return (
    <ScrollScreen header={<NavigationHeader title={t('list.title')} />} onRefresh={query.refetch}>
      <QueryView query={query}>{(dogs) => <DogList dogs={dogs} />}</QueryView>
    </ScrollScreen>
  );
}
