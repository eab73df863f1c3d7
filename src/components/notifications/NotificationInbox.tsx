import { useTranslation } from 'react-i18next';

import { Card, Dot, EmptyState, IconTile, PagedList, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/design';
import { toVenueDate } from '@/domain/venueTime';
import { useNotificationAuthorization } from '@/hooks/notificationPermission';
import { openNotificationRoute } from '@/hooks/notificationRoutes';
import { useNotificationInbox } from '@/hooks/notifications';
import { useToday } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';
import type { NotificationResponse } from '@/network/generated';

import { CATEGORY_STYLES } from './categoryStyles';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';

function NotificationListItem({ notification }: { notification: NotificationResponse }) {
  const { t } = useTranslation('notifications');
  const { formatTime } = useFormatters();
  const { title, body, category, isRead, route } = notification;
  const time = formatTime(notification.createdAt);
  return (
    <Card
      padding="md"
      aria-label={[...(isRead ? [] : [t('unread')]), title, body, time].join(', ')}
      onPress={() => openNotificationRoute(route)}
    >
      <Row gap="md" align="flex-start">
        <IconTile {...CATEGORY_STYLES[category]} />
        <Stack gap="xxs" flex>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">{body}</Text>
          <Text variant="micro">{time}</Text>
        </Stack>
        {!isRead && <Dot tone="danger" />}
      </Row>
    </Card>
  );
}

export function NotificationInbox() {
  const { t } = useTranslation('notifications');
  const { formatDayHeading } = useFormatters();
  const today = useToday();
  const inbox = useNotificationInbox();
  const { status } = useNotificationAuthorization();
  const hasPermissionNotice = status === 'undetermined' || status === 'denied';
  const rows = inbox.data?.map((notification, index, notifications) => {
    const date = toVenueDate(notification.createdAt);
    const previous = notifications[index - 1];
    const isFirstOfDay = !previous || toVenueDate(previous.createdAt) !== date;
    return { notification, heading: isFirstOfDay ? formatDayHeading(date, today) : undefined };
  });

  return (
    <PagedList
      query={inbox}
      data={rows}
      gap="sm"
      keyExtractor={({ notification }) => String(notification.id)}
      ListHeaderComponent={
        hasPermissionNotice ? <NotificationPermissionNotice reason="general" showsDenied /> : null
      }
      renderItem={({ item: { notification, heading }, index }) => (
        <Stack gap="sm" style={heading !== undefined && index > 0 && { paddingTop: spacing.md }}>
          {heading !== undefined && (
            <Text variant="subheading" role="heading">
              {heading}
            </Text>
          )}
          <NotificationListItem notification={notification} />
        </Stack>
      )}
      empty={
        <EmptyState picture="notifications" title={t('emptyTitle')} message={t('emptyMessage')} />
      }
    />
  );
}
