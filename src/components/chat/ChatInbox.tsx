import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionNotice } from '@/components/notifications/NotificationPermissionNotice';
import {
  Badge,
  Card,
  ChipGroup,
  CountBadge,
  EmptyState,
  PagedList,
  Row,
  Stack,
  Text,
  UserAvatar,
} from '@/components/ui';
import { useIsLargeText } from '@/design';
import { useChatInbox } from '@/hooks/chat';
import { useNow } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';
import type { ChatThreadResponse, ChatTopic } from '@/network/generated';

import { TOPIC_STYLES, useTopicOptions } from './topicStyles';

function ThreadListItem({ thread, now }: { thread: ChatThreadResponse; now: Date }) {
  const { t } = useTranslation('chat');
  const router = useRouter();
  const { formatList, formatElapsedTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const { customerName, unreadStaff } = thread;
  const dogNames = formatList(thread.dogNames);
  const topic = t(`topics.${thread.topic}`);
  const preview = thread.lastMessagePreview ?? t('photo');
  const time = formatElapsedTime(thread.lastMessageAt, now);
  const unreadLabel = unreadStaff > 0 && t('inbox.unread', { value: unreadStaff });
  return (
    <Card
      padding="md"
      aria-label={[customerName, dogNames, unreadLabel, topic, preview, time]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/staff/chats/${thread.id}`)}
    >
      <Row gap="md" align="flex-start">
        <UserAvatar name={customerName} />
        <Stack gap="xs" flex>
          <Row wrap={isLargeText} justify="space-between">
            <Text variant="bodyStrong" numberOfLines={1} flex={!isLargeText}>
              {customerName}
              {dogNames ? <Text variant="caption">{`  ${dogNames}`}</Text> : null}
            </Text>
            <Text variant="caption">{time}</Text>
          </Row>
          <Row align="flex-start">
            <Text numberOfLines={2} color={unreadStaff > 0 ? 'text' : 'textSecondary'} flex>
              {preview}
            </Text>
            <CountBadge count={unreadStaff} />
          </Row>
          <Row>
            <Badge label={topic} {...TOPIC_STYLES[thread.topic]} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

export function ChatInbox() {
  const { t } = useTranslation('chat');
  const now = useNow();
  const topicOptions = useTopicOptions();
  const [filter, setFilter] = useState<ChatTopic | 'all'>('all');
  const inbox = useChatInbox(filter === 'all' ? undefined : filter);
  return (
    <PagedList
      query={inbox}
      data={inbox.data}
      gap="sm"
      compact={false}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ThreadListItem thread={item} now={now} />}
      ListHeaderComponent={
        <Stack>
          <ChipGroup
            scrollable
            aria-label={t('topic')}
            options={[{ value: 'all', label: t('inbox.all') }, ...topicOptions]}
            value={filter}
            onChange={setFilter}
          />
          <NotificationPermissionNotice reason="staff" />
        </Stack>
      }
      empty={
        filter === 'all' ? (
          <EmptyState picture="chat" message={t('inbox.empty')} />
        ) : (
          <EmptyState
            picture="search"
            message={t('inbox.emptyTopic')}
            action={{ label: t('inbox.showAll'), onPress: () => setFilter('all') }}
          />
        )
      }
    />
  );
}
