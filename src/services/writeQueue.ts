// Writes that work offline. Each is stored before it is sent, sent in order under its own
// idempotency key, and removed once the server has acknowledged or refused it.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore } from 'zustand';

import { ApiError, hasErrorStatus } from '@/network/apiError';
import { createIdempotencyHeaders, type IdempotencyHeaders } from '@/network/idempotency';
import { getSession } from '@/stores/sessionStore';

import { BackoffTimer } from './backoffTimer';
import { StoredItem, type StorageFormat } from './storedItem';

const REFUSAL_STATUSES = [403, 404, 409, 422];
const MAX_RETRY_DELAY_MS = 60_000;

/** Keeps the stored queue under Android's limit of 2 MB for an AsyncStorage entry. */
const MAX_WRITE_COUNT = 800;

/** One kind of write. `Payload` must survive JSON serialization. */
export interface WriteDefinition<Payload = unknown, Result = unknown> {
  /** Stored with each write, so it must be unique and must not change between releases. */
  type: string;
  send(payload: Payload, headers: IdempotencyHeaders): Promise<Result>;
  /** Updates the query cache. The write stays pending until this has finished. */
  onAcknowledged(result: Result, payload: Payload): unknown;
  onRefused(error: ApiError, payload: Payload): void;
  /** Moves a refused write to `refusedWrites`, where it stays until it is dismissed. */
  keepsRefusal?: boolean;
}

export interface QueuedWrite<Payload = unknown> {
  /** Also the idempotency key. */
  id: string;
  type: string;
  payload: Payload;
}

export interface RefusedWrite<Payload = unknown> extends QueuedWrite<Payload> {
  error: Pick<ApiError, 'code' | 'status' | 'details'>;
}

interface StoredQueue {
  pendingWrites: QueuedWrite[];
  refusedWrites: RefusedWrite[];
}

const writeListSchema = z.array(z.object({ id: z.string(), type: z.string() }));

const STORAGE_FORMAT: StorageFormat = {
  version: 1,
  schema: z.object({ pendingWrites: writeListSchema, refusedWrites: writeListSchema }),
};

export const writeQueueStore = createStore<StoredQueue & { isLoaded: boolean }>()(() => ({
  pendingWrites: [],
  refusedWrites: [],
  isLoaded: false,
}));

function removePendingWrite(writeId: string): void {
  writeQueueStore.setState(({ pendingWrites }) => ({
    pendingWrites: pendingWrites.filter(({ id }) => id !== writeId),
  }));
}

/** The queue of one user, from sign-in until the session ends. */
class WriteQueue {
  private readonly storedQueue: StoredItem<StoredQueue>;
  private readonly retryTimer = new BackoffTimer(MAX_RETRY_DELAY_MS);
  private isStopped = false;
  private isFlushing = false;

  constructor(
    private readonly userId: string,
    private readonly definitions: readonly WriteDefinition[],
  ) {
    this.storedQueue = new StoredItem(`writeQueue:${userId}`, STORAGE_FORMAT);
  }

  async enqueue(write: QueuedWrite): Promise<void> {
    await this.load();
    if (this.isStopped) throw new ApiError('unauthorized', 401);
    const { pendingWrites, refusedWrites } = writeQueueStore.getState();
    if (pendingWrites.length + refusedWrites.length >= MAX_WRITE_COUNT) {
      throw new ApiError('write_queue_full', null);
    }
    writeQueueStore.setState({ pendingWrites: [...pendingWrites, write] });
    try {
      await this.save();
    } catch (error) {
      removePendingWrite(write.id);
      throw error;
    }
    void this.flush();
  }

  /** Sends the pending writes in order, and retries later from the first one that fails. */
  async flush(): Promise<void> {
    if (this.isFlushing) return;
    this.isFlushing = true;
    this.retryTimer.cancel();
    try {
      await this.load();
      for (let write = this.getNextWrite(); write; write = this.getNextWrite()) {
        await this.save();
        if (write === this.getNextWrite()) await this.send(write);
      }
      this.retryTimer.resetDelay();
    } catch {
      if (!this.isStopped) this.retryTimer.schedule(() => this.flush());
    } finally {
      this.isFlushing = false;
    }
  }

  async save(): Promise<void> {
    if (this.isStopped) return;
    const { pendingWrites, refusedWrites } = writeQueueStore.getState();
    await this.storedQueue.write({ pendingWrites, refusedWrites });
  }

  stop(): void {
    if (this.isStopped) return;
    this.isStopped = true;
    this.retryTimer.cancel();
    writeQueueStore.setState(writeQueueStore.getInitialState());
  }

  async discard(): Promise<void> {
    this.stop();
    await this.storedQueue.remove();
  }

  private async load(): Promise<void> {
    if (writeQueueStore.getState().isLoaded) return;
    const queue = await this.storedQueue.read();
    if (this.isStopped || writeQueueStore.getState().isLoaded) return;
    writeQueueStore.setState({ ...queue, isLoaded: true });
  }

  private getNextWrite(): QueuedWrite | undefined {
    const canSend = !this.isStopped && getSession()?.userId === this.userId;
    return canSend && onlineManager.isOnline()
      ? writeQueueStore.getState().pendingWrites[0]
      : undefined;
  }

  private async send(write: QueuedWrite): Promise<void> {
    const definition = this.definitions.find(({ type }) => type === write.type);
    if (!definition) throw new Error(`No WriteDefinition has type "${write.type}"`);
    try {
      const result = await definition.send(write.payload, createIdempotencyHeaders(write.id));
      if (!this.isStopped) await definition.onAcknowledged(result, write.payload);
    } catch (error) {
      if (!hasErrorStatus(error, ...REFUSAL_STATUSES)) throw error;
      if (!this.isStopped) this.recordRefusal(definition, write, error);
    }
    if (this.isStopped) return;
    removePendingWrite(write.id);
    await this.save();
  }

  private recordRefusal(definition: WriteDefinition, write: QueuedWrite, error: ApiError): void {
    definition.onRefused(error, write.payload);
    if (!definition.keepsRefusal) return;
    const { code, status, details } = error;
    writeQueueStore.setState(({ refusedWrites }) => ({
      refusedWrites: [...refusedWrites, { ...write, error: { code, status, details } }],
    }));
  }
}

let activeQueue: WriteQueue | undefined;

/** Loads and replays the queue of `userId`. Returns a function that stops it and keeps it stored. */
export function startWriteQueue(userId: string, definitions: readonly WriteDefinition[]) {
  const queue = new WriteQueue(userId, definitions);
  const unsubscribeFromOnline = onlineManager.subscribe(() => queue.flush());
  const unsubscribeFromFocus = focusManager.subscribe(() => queue.flush());
  activeQueue = queue;
  void queue.flush();
  return function stopWriteQueue(): void {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
    queue.stop();
  };
}

/** Resolves once the write is stored on the phone, and rejects if it could not be stored. */
export async function enqueueWrite<Payload>(
  definition: WriteDefinition<Payload>,
  payload: Payload,
): Promise<void> {
  if (!activeQueue) throw new Error('enqueueWrite was called before startWriteQueue');
  await activeQueue.enqueue({ id: randomUUID(), type: definition.type, payload });
}

export async function dismissRefusedWrite(writeId: string): Promise<void> {
  writeQueueStore.setState(({ refusedWrites }) => ({
    refusedWrites: refusedWrites.filter(({ id }) => id !== writeId),
  }));
  await activeQueue?.save();
}

/** Stops the queue and deletes its stored writes. */
export async function discardWriteQueue(): Promise<void> {
  await activeQueue?.discard();
}
