import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, InlineNote, Row, Stack, Text, UserAvatar } from '@/components/ui';
import { sizes, spacing } from '@/design';
import { retryChatMessages } from '@/hooks/chatOutbox';
import { useFormatters } from '@/i18n/useFormatters';
import type { StoredImage } from '@/network/generated';
import { returnMessageToDraft } from '@/services/chatOutbox';

import { MessageContent } from './MessageContent';
import type { MessageRow } from './messageRows';
import { TOPIC_STYLES } from './topicStyles';

interface MessageListItemProps {
  row: MessageRow;
  threadId?: string;
  today: string;
  onOpenImage: (image: StoredImage) => void;
}

function MessageSeparator({ row: { date, topic }, today }: { row: MessageRow; today: string }) {
  const { t } = useTranslation('chat');
  const { formatDayHeading } = useFormatters();
  if (!date && !topic) return null;
  return (
    <Stack gap="sm" align="center" padding="sm">
      {date && (
        <Text variant="captionStrong" color="textSecondary" role="heading">
          {formatDayHeading(date, today)}
        </Text>
      )}
      {topic && <Badge label={t(`topics.${topic}`)} {...TOPIC_STYLES[topic]} />}
    </Stack>
  );
}

function FailedMessageActions({ messageId, threadId }: { messageId: string; threadId?: string }) {
  const { t } = useTranslation(['chat', 'common']);
  return (
    <Row justify="flex-end" wrap>
      <InlineNote icon="alert-circle" color="danger" text={t('status.failed')} />
      <Button
        size="small"
        variant="plain"
        label={t('common:actions.edit')}
        onPress={() => returnMessageToDraft(messageId)}
      />
      <Button
        size="small"
        variant="tinted"
        label={t('common:actions.retry')}
        onPress={() => retryChatMessages(threadId)}
      />
    </Row>
  );
}

export function MessageListItem({ row, threadId, today, onOpenImage }: MessageListItemProps) {
  const { t } = useTranslation('chat');
  const { isOutgoing, staffName, status, time } = row;
  const align = isOutgoing ? 'flex-end' : 'flex-start';
  const hasAvatarColumn = !isOutgoing && threadId === undefined;
  return (
    <Stack gap="xs" style={{ paddingTop: row.isGroupStart ? spacing.md : spacing.xs }}>
      <MessageSeparator row={row} today={today} />
      <Row align="flex-start">
        {hasAvatarColumn && (
          <View style={styles.avatar}>
            {staffName !== undefined && <UserAvatar name={staffName} size={sizes.avatarSmall} />}
          </View>
        )}
        <Stack gap="xs" flex>
          {staffName !== undefined && (
            <Text variant="captionStrong" color="textSecondary" style={{ alignSelf: align }}>
              {t('teacherName', { name: staffName })}
            </Text>
          )}
          <Row gap="xs" align="flex-end" style={isOutgoing && styles.reversed}>
            <MessageContent row={row} onOpenImage={onOpenImage} />
            <Stack gap="none" align={align} style={styles.details}>
              {status && status !== 'failed' && (
                <Text variant="microStrong" color={status === 'read' ? 'primary' : 'textSecondary'}>
                  {t(`status.${status}`)}
                </Text>
              )}
              {time && <Text variant="micro">{time}</Text>}
            </Stack>
          </Row>
        </Stack>
      </Row>
      {status === 'failed' && <FailedMessageActions messageId={row.id} threadId={threadId} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  avatar: { width: sizes.avatarSmall },
  reversed: { flexDirection: 'row-reverse' },
  details: { minWidth: sizes.touchTarget },
});
