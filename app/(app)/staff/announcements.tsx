import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { Button, EmptyState, PagedList, Screen, SkeletonList } from '@/components/ui';
import { AnnouncementActions } from '@/components/venue/AnnouncementActions';
import { AnnouncementCard } from '@/components/venue/AnnouncementCard';
import { AnnouncementSheet } from '@/components/venue/AnnouncementSheet';
import { useAnnouncementList } from '@/hooks/announcements';
import type { AnnouncementResponse } from '@/network/generated';

export default function StaffAnnouncementsRoute() {
  const { t } = useTranslation('venue', { keyPrefix: 'announcements' });
  const announcements = useAnnouncementList();
  const [editor, setEditor] = useState<{ announcement?: AnnouncementResponse }>();
  return (
    <Screen
      header={<NavigationHeader title={t('title')} fallbackHref="/staff/menu" />}
      footer={<Button label={t('add')} icon="add" onPress={() => setEditor({})} />}
    >
      <PagedList
        query={announcements}
        skeleton={<SkeletonList hasBody />}
        data={announcements.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AnnouncementCard announcement={item}>
            <AnnouncementActions
              key={item.id}
              announcement={item}
              onEdit={() => setEditor({ announcement: item })}
            />
          </AnnouncementCard>
        )}
        empty={<EmptyState picture="notifications" message={t('empty')} />}
      />
      {editor && <AnnouncementSheet {...editor} onClose={() => setEditor(undefined)} />}
    </Screen>
  );
}
