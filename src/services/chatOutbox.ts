import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore } from 'zustand';

import { isClientError } from '@/network/apiError';
import {
  sendChatMessage,
  type ChatMessageCreate,
  type ChatMessageResponse,
  type StoredImage,
} from '@/network/generated';

import { BackoffTimer } from './backoffTimer';
import { emitEvent } from './socket';
import { StoredItem, type StorageFormat } from './storedItem';

export interface ChatDraft {
  text: string;
  images: StoredImage[];
  /** The attachment of a failed message that is being edited. */
  bookingId?: MessageContext['bookingId'];
}

/** `threadId` is set when staff write for the venue, and undefined in the user's own thread. */
export type MessageContext = Pick<ChatMessageCreate, 'topic' | 'bookingId'> & { threadId?: string };

export interface PendingMessage extends MessageContext {
  id: string;
  text: string | null;
  image: StoredImage | null;
  status: 'sending' | 'failed';
}

interface OutboxState {
  draftByThread: Record<string, ChatDraft | undefined>;
  /** Oldest first. */
  pendingMessages: PendingMessage[];
}

export interface OutboxListeners {
  onSent: (message: ChatMessageResponse) => void;
  onError: (error: unknown) => void;
}

const STORAGE_FORMAT: StorageFormat = {
  version: 1,
  schema: z.object({
    draftByThread: z.record(z.string(), z.object({ text: z.string() })),
    pendingMessages: z.array(z.object({ id: z.string() })),
  }),
};

const MAX_READ_RETRY_DELAY_MS = 30_000;
const EMPTY_DRAFT: ChatDraft = { text: '', images: [], bookingId: undefined };
const EMPTY_STATE: OutboxState = { draftByThread: {}, pendingMessages: [] };

/** Drafts and unacknowledged messages. They survive a restart. */
export const chatOutboxStore = createStore<OutboxState>()(() => EMPTY_STATE);

let sendQueue = Promise.resolve();

export function getThreadKey(threadId?: string): string {
  return threadId ?? 'own';
}

export function selectDraft(state: OutboxState, threadId?: string): ChatDraft {
  return state.draftByThread[getThreadKey(threadId)] ?? EMPTY_DRAFT;
}

export function updateDraft(
  threadId: string | undefined,
  update: (draft: ChatDraft) => Partial<ChatDraft>,
): void {
  chatOutboxStore.setState((state) => {
    const draft = selectDraft(state, threadId);
    const changedDraft = { [getThreadKey(threadId)]: { ...draft, ...update(draft) } };
    return { draftByThread: { ...state.draftByThread, ...changedDraft } };
  });
}

function updatePendingMessages(update: (messages: PendingMessage[]) => PendingMessage[]): void {
  chatOutboxStore.setState((state) => ({ pendingMessages: update(state.pendingMessages) }));
}

function setStatus(status: PendingMessage['status'], isMatch: (item: PendingMessage) => boolean) {
  updatePendingMessages((items) =>
    items.map((item) => (isMatch(item) ? { ...item, status } : item)),
  );
}

function findPendingMessage(messageId: string): PendingMessage | undefined {
  return chatOutboxStore.getState().pendingMessages.find(({ id }) => id === messageId);
}

export function removePendingMessage(messageId: string): void {
  updatePendingMessages((messages) => messages.filter(({ id }) => id !== messageId));
}

/** Moves a failed message back into the composer, ahead of what has been typed since. */
export function returnMessageToDraft(messageId: string): void {
  const message = findPendingMessage(messageId);
  if (!message) return;
  removePendingMessage(messageId);
  updateDraft(message.threadId, ({ text, images, bookingId }) => ({
    bookingId: message.bookingId ?? bookingId,
    text: [message.text, text].filter(Boolean).join('\n'),
    images: message.image ? [message.image, ...images] : images,
  }));
}

async function deliverMessage(messageId: string, listeners: OutboxListeners): Promise<void> {
  const message = findPendingMessage(messageId);
  if (message?.status !== 'sending') return;
  const { id, threadId, topic, bookingId, text, image } = message;
  const body: ChatMessageCreate = { id, threadId, topic, bookingId, text, imageKey: image?.key };
  try {
    listeners.onSent(await emitEvent('message:send', body, sendChatMessage<true>));
    removePendingMessage(id);
  } catch (error) {
    // After a connection failure the thread's later messages wait too, which keeps their order.
    setStatus('failed', (item) =>
      isClientError(error) ? item.id === id : item.threadId === threadId,
    );
    listeners.onError(error);
  }
}

function enqueueDeliveries(messages: PendingMessage[], listeners: OutboxListeners): void {
  for (const { id } of messages) sendQueue = sendQueue.then(() => deliverMessage(id, listeners));
}

/** Sends the thread's draft as one message per image, then the text, and empties the draft. */
export function sendDraft({ bookingId, ...context }: MessageContext, listeners: OutboxListeners) {
  const draft = selectDraft(chatOutboxStore.getState(), context.threadId);
  const text = draft.text.trim();
  const contents = [
    ...draft.images.map((image) => ({ text: null, image })),
    ...(text ? [{ text, image: null }] : []),
  ];
  const messages = contents.map((content, index): PendingMessage => ({
    ...context,
    ...content,
    id: randomUUID(),
    bookingId: index === 0 ? bookingId : undefined,
    status: 'sending',
  }));
  updatePendingMessages((pendingMessages) => [...pendingMessages, ...messages]);
  updateDraft(context.threadId, () => EMPTY_DRAFT);
  enqueueDeliveries(messages, listeners);
}

/** Resends under the same ids, so a message that did arrive is not stored again. */
export function resendFailedMessages(threadId: string | undefined, listeners: OutboxListeners) {
  const isInThread = (message: PendingMessage) => message.threadId === threadId;
  setStatus('sending', isInThread);
  enqueueDeliveries(chatOutboxStore.getState().pendingMessages.filter(isInThread), listeners);
}

function createStoredOutbox(userId: string): StoredItem<OutboxState> {
  return new StoredItem(`chatOutbox:${userId}`, STORAGE_FORMAT);
}

/** Restores the user's outbox and stores each change, until the returned function is called. */
export function startChatOutbox(userId: string): () => void {
  const storedOutbox = createStoredOutbox(userId);
  const retryTimer = new BackoffTimer(MAX_READ_RETRY_DELAY_MS);
  let isActive = true;
  let unsubscribe: (() => void) | undefined;

  async function restoreState(): Promise<void> {
    const storedState = (await storedOutbox.read()) ?? EMPTY_STATE;
    if (!isActive) return;
    // Subscribing before the read would let an early keystroke overwrite the stored messages.
    unsubscribe = chatOutboxStore.subscribe((state) => {
      storedOutbox.write(state).catch(() => undefined);
    });
    chatOutboxStore.setState(({ draftByThread, pendingMessages }) => ({
      draftByThread: { ...storedState.draftByThread, ...draftByThread },
      pendingMessages: [
        ...storedState.pendingMessages.map((item) => ({ ...item, status: 'failed' as const })),
        ...pendingMessages,
      ],
    }));
  }

  function restoreWithRetry(): void {
    restoreState().catch(() => isActive && retryTimer.schedule(restoreWithRetry));
  }
  restoreWithRetry();

  return () => {
    isActive = false;
    retryTimer.cancel();
    unsubscribe?.();
    chatOutboxStore.setState(EMPTY_STATE);
    sendQueue = Promise.resolve();
  };
}

export async function discardChatOutbox(userId: string): Promise<void> {
  chatOutboxStore.setState(EMPTY_STATE);
  await createStoredOutbox(userId).remove();
}
