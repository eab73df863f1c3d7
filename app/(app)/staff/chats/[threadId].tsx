import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ChatScreen } from '@/components/chat/ChatScreen';
import { CustomerPanel } from '@/components/chat/CustomerPanel';
import { MessageComposer } from '@/components/chat/MessageComposer';
import { MessageList } from '@/components/chat/MessageList';
import { NavigationHeader } from '@/components/navigation';
import { EmptyState, IconButton, isUnavailableError, UnavailableState } from '@/components/ui';
import { useChatThread } from '@/hooks/chat';

export default function ChatThreadRoute() {
  const { t } = useTranslation('chat');
  const router = useRouter();
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  const { data: thread, error } = useChatThread(threadId);
  const title = thread?.customerName ?? t('inbox.title');
  const customerButton = thread && (
    <IconButton
      icon="person-outline"
      label={t('customer.open')}
      onPress={() => router.push(`/staff/customers/${thread.userId}`)}
    />
  );
  return (
    <ChatScreen
      header={
        <NavigationHeader title={title} trailing={customerButton} fallbackHref="/staff/chats" />
      }
    >
      {isUnavailableError(error) ? (
        <UnavailableState />
      ) : (
        <>
          {thread && <CustomerPanel thread={thread} />}
          <MessageList
            threadId={threadId}
            empty={<EmptyState picture="chat" message={t('noMessages')} />}
          />
          <MessageComposer context={{ threadId }} />
        </>
      )}
    </ChatScreen>
  );
}
