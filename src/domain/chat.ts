export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_DRAFT_IMAGE_COUNT = 5;
export const CHAT_TOPICS = ['booking', 'grooming', 'hotel', 'other'] as const;

/** Counts code points, as the server does, so that most emoji count once. */
export function isMessageTooLong(text: string): boolean {
  return [...text.trim()].length > MAX_MESSAGE_LENGTH;
}

/** Adds `message` to a newest-first list, in sequence order and at most once. */
export function insertMessage<Message extends { sequence: number }>(
  messages: Message[],
  message: Message,
): Message[] {
  if (messages.some(({ sequence }) => sequence === message.sequence)) return messages;
  return [message, ...messages].sort((first, second) => second.sequence - first.sequence);
}
