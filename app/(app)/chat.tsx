import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChatScreen } from '@/components/chat/ChatScreen';
import { CustomerComposer } from '@/components/chat/CustomerComposer';
import { MessageList } from '@/components/chat/MessageList';
import { NavigationHeader } from '@/components/navigation';
import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import { EmptyState } from '@/components/ui';

export default function ChatRoute() {
  const { t } = useTranslation('chat');
  const { bookingId, topic } = useLocalSearchParams<{ bookingId?: string; topic?: string }>();
  return (
    <ChatScreen header={<NavigationHeader title={t('title')} subtitle={t('subtitle')} />}>
      <MessageList
        empty={<EmptyState picture="chat" title={t('emptyTitle')} message={t('emptyMessage')} />}
        footer={<NotificationPermissionNotice reason="chat" />}
      />
      <CustomerComposer key={bookingId} initialBookingId={bookingId} initialTopic={topic} />
    </ChatScreen>
  );
}
