import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, IconButton, Row, Text } from '@/components/ui';
import { CHAT_TOPICS } from '@/domain/chat';
import { useBooking } from '@/hooks/bookings';
import { useChatThread } from '@/hooks/chat';
import { useChatDraft } from '@/hooks/chatOutbox';
import { updateDraft } from '@/services/chatOutbox';

import { ChatBookingSummary } from './ChatBookingSummary';
import { MessageComposer } from './MessageComposer';
import { useTopicOptions } from './topicStyles';

function AttachedBooking({ bookingId, onRemove }: { bookingId: string; onRemove: () => void }) {
  const { t } = useTranslation('chat');
  const { data: booking } = useBooking(bookingId);
  return (
    <Card variant="inset" padding="sm" aria-label={t('booking.attached')}>
      <Row>
        {booking ? (
          <ChatBookingSummary booking={{ ...booking, dogName: booking.dog?.name ?? null }} />
        ) : (
          <Text flex>{t('booking.attached')}</Text>
        )}
        <IconButton icon="close" variant="plain" label={t('booking.remove')} onPress={onRemove} />
      </Row>
    </Card>
  );
}

interface CustomerComposerProps {
  initialBookingId?: string;
  /** From the route, so it may be any text. */
  initialTopic?: string;
}

/** The composer of the user's own thread, with the topic and an attached booking. */
export function CustomerComposer({ initialBookingId, initialTopic }: CustomerComposerProps) {
  const { t } = useTranslation('chat');
  const topicOptions = useTopicOptions();
  const { data: thread } = useChatThread();
  const [linkedBookingId, setLinkedBookingId] = useState(initialBookingId);
  const draftBookingId = useChatDraft().bookingId;
  const bookingId = linkedBookingId ?? draftBookingId ?? undefined;
  const [selectedTopic, setSelectedTopic] = useState(
    CHAT_TOPICS.find((topic) => topic === initialTopic) ?? (bookingId ? 'booking' : undefined),
  );
  const topic = selectedTopic ?? thread?.topic;

  function removeBooking() {
    setLinkedBookingId(undefined);
    updateDraft(undefined, () => ({ bookingId: undefined }));
  }

  return (
    <MessageComposer context={{ topic, bookingId }} onSent={removeBooking}>
      <ChipGroup
        scrollable
        aria-label={t('topic')}
        options={topicOptions}
        value={topic}
        onChange={setSelectedTopic}
      />
      {bookingId !== undefined && (
        <AttachedBooking bookingId={bookingId} onRemove={removeBooking} />
      )}
    </MessageComposer>
  );
}
