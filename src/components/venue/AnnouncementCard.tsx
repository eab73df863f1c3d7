import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, StackingRow, Text } from '@/components/ui';
import { useFormatters } from '@/i18n/useFormatters';
import type { AnnouncementResponse } from '@/network/generated';

export function AnnouncementCard({
  announcement,
  children,
}: PropsWithChildren<{ announcement: AnnouncementResponse }>) {
  const { t } = useTranslation('venue');
  const { formatDate } = useFormatters();
  return (
    <Card gap="sm">
      <StackingRow gap="sm">
        <Text variant="caption" flex>
          {formatDate(announcement.createdAt, 'withYear')}
        </Text>
        {announcement.isPinned && (
          <Badge label={t('announcements.pinned')} icon="pin" tone="warning" />
        )}
      </StackingRow>
      <Text variant="subheading">{announcement.title}</Text>
      {announcement.body ? <Text selectable>{announcement.body}</Text> : null}
      {children}
    </Card>
  );
}
