import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DiaryScreen } from '@/components/diary/DiaryScreen';
import { RefusedWriteNotices } from '@/components/diary/RefusedWriteNotices';
import { NoDogsState } from '@/components/dogs/NoDogsState';
import { TabHeader } from '@/components/navigation';
import { QueryView, ScrollScreen, SkeletonDetail } from '@/components/ui';
import { useDogList } from '@/hooks/dogs';

export default function DiaryRoute() {
  const { t } = useTranslation();
  const { dogId, section } = useLocalSearchParams<{ dogId?: string; section?: string }>();
  const query = useDogList();
  const dogs = query.data ?? [];
  const dog = dogs.find(({ id }) => id === dogId) ?? dogs[0];
  if (dog) {
    const isFallback = dogId !== undefined && dogId !== dog.id && !query.isFetching;
    return <DiaryScreen dogs={dogs} dog={dog} sectionName={section} isFallback={isFallback} />;
  }
  return (
    <ScrollScreen header={<TabHeader title={t('tabs.diary')} />} onRefresh={query.refetch}>
      <RefusedWriteNotices />
      <QueryView query={query} skeleton={<SkeletonDetail />}>
        {() => <NoDogsState picture="diary" />}
      </QueryView>
    </ScrollScreen>
  );
}
