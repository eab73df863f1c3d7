import { toVenueDate, toVenueTime } from '@/domain/venueTime';
import type { ChatMessageResponse, ChatThreadState, ChatTopic } from '@/network/generated';
import type { PendingMessage } from '@/services/chatOutbox';

export type MessageStatus = 'sending' | 'failed' | 'sent' | 'read';

export interface MessageRow extends Pick<ChatMessageResponse, 'id' | 'text' | 'image' | 'booking'> {
  /** Written by the viewer's side: the customer, or any staff member. */
  isOutgoing: boolean;
  /** Set on the first of a staff member's consecutive messages. */
  staffName?: string;
  /** Set on the first message of a day. */
  date?: string;
  /** Set where the topic changes. */
  topic?: ChatTopic;
  isGroupStart: boolean;
  /** Set on the last of one sender's messages within a minute. */
  time?: string;
  status?: MessageStatus;
}

function isSameGroup(first?: ChatMessageResponse, second?: ChatMessageResponse): boolean {
  if (!first || !second) return false;
  return (
    first.senderId === second.senderId &&
    first.isFromStaff === second.isFromStaff &&
    first.topic === second.topic &&
    toVenueDate(first.sentAt) === toVenueDate(second.sentAt)
  );
}

interface RowSources {
  /** Newest first. */
  messages: ChatMessageResponse[];
  pendingMessages: PendingMessage[];
  thread?: ChatThreadState | null;
  isStaffView: boolean;
}

/** Returns the list's rows, oldest first. */
export function buildMessageRows(sources: RowSources): MessageRow[] {
  const { messages, pendingMessages, thread, isStaffView } = sources;
  const readSequence = (isStaffView ? thread?.userReadSequence : thread?.staffReadSequence) ?? 0;
  const outgoingMessages = messages.filter(({ isFromStaff }) => isFromStaff === isStaffView);
  const lastReadMessage = outgoingMessages.find(({ sequence }) => sequence <= readSequence);

  function getStatus(message: ChatMessageResponse): MessageStatus | undefined {
    if (message === lastReadMessage) return 'read';
    return message === outgoingMessages[0] ? 'sent' : undefined;
  }

  const storedRows = messages.map((message, index): MessageRow => {
    const [previous, next] = [messages[index + 1], messages[index - 1]];
    const date = toVenueDate(message.sentAt);
    const time = toVenueTime(message.sentAt);
    const isGroupStart = !isSameGroup(previous, message);
    const sharesTimeWithNext =
      next && isSameGroup(message, next) && toVenueTime(next.sentAt) === time;
    return {
      ...message,
      isOutgoing: message.isFromStaff === isStaffView,
      staffName: message.isFromStaff && isGroupStart ? message.senderName : undefined,
      date: previous && toVenueDate(previous.sentAt) === date ? undefined : date,
      topic: message.topic === (previous?.topic ?? 'other') ? undefined : message.topic,
      isGroupStart,
      time: sharesTimeWithNext ? undefined : time,
      status: getStatus(message),
    };
  });

  const pendingRows = pendingMessages.map(({ id, text, image, status }): MessageRow => ({
    id,
    text,
    image,
    status,
    booking: null,
    isOutgoing: true,
    isGroupStart: false,
  }));
  return [...storedRows.reverse(), ...pendingRows];
}
