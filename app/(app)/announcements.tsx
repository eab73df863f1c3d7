import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { EmptyState, PagedList, Screen, SkeletonList } from '@/components/ui';
import { AnnouncementCard } from '@/components/venue/AnnouncementCard';
import { useAnnouncementList } from '@/hooks/announcements';

export default function AnnouncementsRoute() {
  const { t } = useTranslation('venue');
  const announcements = useAnnouncementList();
  return (
    <Screen header={<NavigationHeader title={t('announcements.title')} />}>
      <PagedList
        query={announcements}
        skeleton={<SkeletonList hasBody />}
        data={announcements.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AnnouncementCard announcement={item} />}
        empty={<EmptyState picture="notifications" message={t('announcements.none')} />}
      />
    </Screen>
  );
}
