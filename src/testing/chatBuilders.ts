import type { ChatMessageResponse, ChatThreadResponse } from '@/network/generated';

export function buildChatMessage(
  overrides: Partial<ChatMessageResponse> = {},
): ChatMessageResponse {
  const sequence = overrides.sequence ?? 1;
  return {
    id: `message-${sequence}`,
    threadId: 'thread-1',
    customerId: 'user-1',
    sequence,
    senderId: 'user-1',
    senderName: 'Jiwoo',
    isFromStaff: false,
    topic: 'grooming',
    text: 'Is Friday free?',
    imageKey: null,
    image: null,
    booking: null,
    sentAt: '2027-03-01T08:30:00+09:00',
    ...overrides,
  };
}

export function buildChatReply(sequence: number, text: string): ChatMessageResponse {
  return buildChatMessage({
    sequence,
    text,
    senderId: 'staff-1',
    senderName: 'Hana',
    isFromStaff: true,
  });
}

export function buildChatThread(overrides: Partial<ChatThreadResponse> = {}): ChatThreadResponse {
  return {
    id: 'thread-1',
    userId: 'user-1',
    customerName: 'Jiwoo',
    dogNames: ['Bori'],
    topic: 'grooming',
    lastMessageAt: '2027-03-01T08:30:00+09:00',
    lastMessagePreview: 'Is Friday free?',
    lastSequence: 1,
    unreadUser: 0,
    unreadStaff: 0,
    userReadSequence: 0,
    staffReadSequence: 0,
    ...overrides,
  };
}
