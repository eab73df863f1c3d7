// Gallery uploads. Each file is copied and recorded before it is sent, and sent under its own
// idempotency key, so a restart neither loses nor repeats it.
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { createStore } from 'zustand';

import type { Adapters } from '@/device/adapters';
import { ApiError, hasErrorCode, hasErrorStatus } from '@/network/apiError';
import { uploadMedia } from '@/network/generated';
import { createIdempotencyHeaders } from '@/network/idempotency';
import { sendMultipart } from '@/network/multipart';
import { getSession } from '@/stores/sessionStore';

import { BackoffTimer } from './backoffTimer';
import { getFileName, prepareUpload, type PickedFile } from './mediaPicker';
import { StoredItem, type StorageFormat } from './storedItem';

const REFUSAL_STATUSES = [403, 404, 409, 413, 422];
const MAX_RETRY_DELAY_MS = 30_000;

export interface TaggedDog {
  id: string;
  name: string;
}

export interface TaggedFile extends PickedFile {
  dogs: TaggedDog[];
}

export interface QueuedUpload extends Omit<TaggedFile, 'uri'> {
  batchId: string;
  /** The last attempt's error. A refused upload waits for the user; any other is retried. */
  failure?: Pick<ApiError, 'code' | 'status' | 'details'> & { isRefusal: boolean };
}

const STORAGE_FORMAT: StorageFormat = {
  version: 1,
  schema: z.array(z.object({ id: z.string(), mimeType: z.string(), dogs: z.array(z.object()) })),
};

interface UploadQueueState {
  uploads: QueuedUpload[];
  active: { id: string; progress: number } | null;
  /** The uploads sent since the queue was last empty. */
  sentCount: number;
}

export const uploadQueueStore = createStore<UploadQueueState>()(() => ({
  uploads: [],
  active: null,
  sentCount: 0,
}));

type QueueAdapters = Pick<Adapters, 'fileParts' | 'uploadFileStore'>;

interface QueueListeners {
  /** Called when the queue has sent all that it can. */
  onIdle: () => void;
  onRefused: () => void;
}

/** The tagged dogs that the server did not report as not checked in. */
export function listPresentDogs({ dogs, failure }: QueuedUpload): TaggedDog[] {
  const absentIds = failure?.details.dogIds;
  return Array.isArray(absentIds) ? dogs.filter(({ id }) => !absentIds.includes(id)) : dogs;
}

function toFailure(error: unknown): NonNullable<QueuedUpload['failure']> {
  if (!(error instanceof ApiError)) {
    return { code: 'unreadable_file', status: null, details: {}, isRefusal: true };
  }
  const { code, status, details } = error;
  return { code, status, details, isRefusal: hasErrorStatus(error, ...REFUSAL_STATUSES) };
}

/** The queue of one user, from sign-in until the session ends. */
export class UploadQueue {
  private readonly storedUploads: StoredItem<QueuedUpload[]>;
  private loadPromise?: Promise<void>;
  private readonly retryTimer = new BackoffTimer(MAX_RETRY_DELAY_MS);
  private isStopped = false;
  private isSending = false;
  private controller?: AbortController;

  constructor(
    private readonly userId: string,
    private readonly adapters: QueueAdapters,
    private readonly listeners: QueueListeners,
  ) {
    this.storedUploads = new StoredItem(`uploadQueue:${userId}`, STORAGE_FORMAT);
  }

  /** Resolves once every file is stored on the phone. Otherwise it rejects and queues none. */
  async enqueue(files: TaggedFile[]): Promise<void> {
    await this.load();
    const batchId = randomUUID();
    const newUploads = files.map(({ uri: _uri, ...file }) => ({ ...file, batchId }));
    try {
      for (const file of files)
        await this.adapters.uploadFileStore.save(getFileName(file), file.uri);
      if (uploadQueueStore.getState().uploads.length === 0) this.setState({ sentCount: 0 });
      await this.updateUploads((uploads) => [...uploads, ...newUploads]);
    } catch (error) {
      // A queue that cannot be stored does not refer to the copies, so they are deleted either way.
      await this.remove(newUploads).catch(() => this.deleteFiles(newUploads));
      throw error;
    }
    void this.resume();
  }

  /** Cancels `removedUploads` and deletes their files. */
  async remove(removedUploads: Pick<QueuedUpload, 'id' | 'mimeType'>[]): Promise<void> {
    const ids = new Set<string | undefined>(removedUploads.map(({ id }) => id));
    if (ids.has(uploadQueueStore.getState().active?.id)) this.controller?.abort();
    await this.updateUploads((uploads) => uploads.filter(({ id }) => !ids.has(id)));
    if (!this.isStopped) await this.deleteFiles(removedUploads);
  }

  /** Sends failed uploads again, each for the dogs that `selectDogs` returns. */
  async retry(
    uploadIds: string[],
    selectDogs = (upload: QueuedUpload) => upload.dogs,
  ): Promise<void> {
    await this.updateUploads((uploads) =>
      uploads.map((upload) =>
        uploadIds.includes(upload.id)
          ? { ...upload, dogs: selectDogs(upload), failure: undefined }
          : upload,
      ),
    );
    void this.resume();
  }

  /** Sends uploads one at a time, until none is left or one fails for a temporary reason. */
  async resume(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    this.retryTimer.cancel();
    const { sentCount } = uploadQueueStore.getState();
    try {
      await this.load();
      for (let upload = this.getNextUpload(); upload; upload = this.getNextUpload()) {
        await this.attempt(upload);
        this.retryTimer.resetDelay();
      }
    } catch {
      if (!this.isStopped) this.retryTimer.schedule(() => this.resume());
    } finally {
      this.isSending = false;
      this.setState({ active: null });
    }
    if (uploadQueueStore.getState().sentCount > sentCount) this.listeners.onIdle();
  }

  /** Stops sending. The stored queue stays for the user's next session. */
  stop(): void {
    this.setState(uploadQueueStore.getInitialState());
    this.isStopped = true;
    this.controller?.abort();
    this.retryTimer.cancel();
  }

  async discard(): Promise<void> {
    await this.load();
    await this.remove(uploadQueueStore.getState().uploads);
    await this.storedUploads.remove();
  }

  private async deleteFiles(uploads: Pick<QueuedUpload, 'id' | 'mimeType'>[]): Promise<void> {
    for (const upload of uploads) await this.adapters.uploadFileStore.remove(getFileName(upload));
  }

  private setState(state: Partial<UploadQueueState>): void {
    if (!this.isStopped) uploadQueueStore.setState(state);
  }

  private async load(): Promise<void> {
    this.loadPromise ??= this.storedUploads
      .read()
      .then((uploads = []) => this.setState({ uploads }));
    await this.loadPromise.catch((error: unknown) => {
      this.loadPromise = undefined;
      throw error;
    });
  }

  private async updateUploads(update: (uploads: QueuedUpload[]) => QueuedUpload[]): Promise<void> {
    if (this.isStopped) return;
    const uploads = update(uploadQueueStore.getState().uploads);
    this.setState({ uploads });
    await this.storedUploads.write(uploads);
  }

  private getNextUpload(): QueuedUpload | undefined {
    if (this.isStopped || getSession()?.userId !== this.userId) return undefined;
    if (!onlineManager.isOnline()) return undefined;
    return uploadQueueStore.getState().uploads.find(({ failure }) => !failure?.isRefusal);
  }

  /** Rejects if `upload` should be retried later. */
  private async attempt(upload: QueuedUpload): Promise<void> {
    try {
      await this.send(upload);
    } catch (error) {
      if (!uploadQueueStore.getState().uploads.some(({ id }) => id === upload.id)) return;
      // A key is recorded only with a success, so an earlier attempt at this upload did arrive.
      const hasArrived = hasErrorCode(error, 'idempotency_key_reused', 'already_applied');
      if (!hasArrived) return this.recordFailure(upload, error);
    }
    this.setState({ active: null, sentCount: uploadQueueStore.getState().sentCount + 1 });
    await this.remove([upload]);
  }

  private async recordFailure(upload: QueuedUpload, error: unknown): Promise<void> {
    const failure = toFailure(error);
    // It moves to the end, so that one file that keeps failing does not block the others.
    await this.updateUploads((uploads) => [
      ...uploads.filter(({ id }) => id !== upload.id),
      { ...upload, failure },
    ]);
    if (!failure.isRefusal) throw error;
    if (!this.isStopped) this.listeners.onRefused();
  }

  private async send(upload: QueuedUpload): Promise<void> {
    const { id, batchId, dogs } = upload;
    const controller = new AbortController();
    const onProgress = (progress: number) => this.setState({ active: { id, progress } });
    this.controller = controller;
    onProgress(0);
    const uri = await this.adapters.uploadFileStore.getUri(getFileName(upload));
    const file = await this.adapters.fileParts.create(await prepareUpload({ ...upload, uri }));
    const body = { file, batchId, dogIds: dogs.map((dog) => dog.id) };
    await sendMultipart((options) => uploadMedia({ body, ...options }), {
      headers: createIdempotencyHeaders(id),
      controller,
      onProgress,
    });
  }
}

let activeQueue: UploadQueue | undefined;

/** Makes `queue` the one that screens use, and resumes it. Returns a function that stops it. */
export function startUploadQueue(queue: UploadQueue): () => void {
  const unsubscribeFromOnline = onlineManager.subscribe(() => queue.resume());
  activeQueue = queue;
  void queue.resume();
  return function stopUploadQueue(): void {
    unsubscribeFromOnline();
    queue.stop();
  };
}

export function getUploadQueue(): UploadQueue {
  if (!activeQueue) throw new Error('getUploadQueue was called before startUploadQueue');
  return activeQueue;
}
