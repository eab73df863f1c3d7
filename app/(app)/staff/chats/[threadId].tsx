import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChatScreen } from '@/components/chat/ChatScreen';
import { MessageComposer } from '@/components/chat/MessageComposer';
import { MessageList } from '@/components/chat/MessageList';
import { CustomerBar } from '@/components/customers/CustomerBar';
import { NavigationHeader } from '@/components/navigation';
import { EmptyState, isUnavailableError, UnavailableState } from '@/components/ui';
import { sizes, spacing } from '@/design';
import { useChatThread } from '@/hooks/chat';

export default function ChatThreadRoute() {
  const { t } = useTranslation('chat');
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  const { data: thread, error } = useChatThread(threadId);
  const title = thread?.customerName ?? t('inbox.threadTitle');
  return (
    <ChatScreen header={<NavigationHeader title={title} fallbackHref="/staff/chats" />}>
      {isUnavailableError(error) ? (
        <UnavailableState />
      ) : (
        <>
          {thread && (
            <View style={styles.customerBar}>
              <CustomerBar customerId={thread.userId} />
            </View>
          )}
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

const styles = StyleSheet.create({
  customerBar: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
