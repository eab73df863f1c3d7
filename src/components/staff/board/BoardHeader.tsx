import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/navigation';
import { IconButton } from '@/components/ui';
import { countCalendarDays } from '@/domain/venueTime';
import { useStaffChatUnreadCount } from '@/hooks/unreadCounts';
import { useFormatters } from '@/i18n/useFormatters';

export function BoardHeader({ date, today }: { date: string; today: string }) {
  const { t } = useTranslation('staff');
  const { formatDate, formatDayHeading } = useFormatters();
  const unreadCount = useStaffChatUnreadCount();
  const isNearToday = Math.abs(countCalendarDays(today, date)) <= 1;
  return (
    <TabHeader
      overline={formatDate(date, isNearToday ? 'long' : 'yearMonth')}
      title={isNearToday ? formatDayHeading(date, today) : formatDate(date, 'weekdayDay')}
    >
      <IconButton
        icon="search-outline"
        label={t('board.searchCustomers')}
        onPress={() => router.push('/staff/customers')}
      />
      <IconButton
        icon="chatbubbles-outline"
        label={unreadCount > 0 ? t('board.unreadChats', { count: unreadCount }) : t('board.chats')}
        hasBadge={unreadCount > 0}
        onPress={() => router.push('/staff/chats')}
      />
      <IconButton
        icon="grid-outline"
        label={t('menu.title')}
        onPress={() => router.push('/staff/menu')}
      />
    </TabHeader>
  );
}
