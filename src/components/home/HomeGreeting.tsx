import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/navigation';
import { IconButton } from '@/components/ui';
import { useCurrentUser } from '@/hooks/currentUser';
import { useToday } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';
import type { UnreadCounts } from '@/network/generated';

export function HomeGreeting({ unreadCounts }: { unreadCounts?: UnreadCounts }) {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatters();
  const { displayName } = useCurrentUser();
  const today = useToday();
  const { chatCount = 0, notificationCount = 0 } = unreadCounts ?? {};

  function getLabel(name: string, unreadCount: number): string {
    return unreadCount > 0 ? t('withUnread', { name, unreadCount }) : name;
  }

  return (
    <TabHeader title={t('greeting', { name: displayName })} overline={formatDate(today, 'long')}>
      <IconButton
        icon="chatbubble-ellipses-outline"
        label={getLabel(t('chat'), chatCount)}
        hasBadge={chatCount > 0}
        onPress={() => router.push('/chat')}
      />
      <IconButton
        icon="notifications-outline"
        label={getLabel(t('notifications'), notificationCount)}
        hasBadge={notificationCount > 0}
        onPress={() => router.push('/notifications')}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings')}
        onPress={() => router.push('/settings')}
      />
    </TabHeader>
  );
}
