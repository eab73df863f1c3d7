import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { setSession } from '@/stores/sessionStore';
import { buildSession } from '@/testing/builders';
import { createUploadError, mockUploads, type RecordedUpload } from '@/testing/mockUploads';
import { createTestAdapters } from '@/testing/testAdapters';

import { startUploadQueue, UploadQueue, uploadQueueStore, type TaggedFile } from './uploadQueue';

const adapters = createTestAdapters();
let stopQueue = () => {};

function buildFile(id: string): TaggedFile {
  const dogs = [{ id: 'bori', name: 'Bori' }];
  const uri = `file:///picker/${id}.jpg`;
  return {
    id,
    uri,
    kind: 'photo',
    mimeType: 'image/jpeg',
    isOversized: false,
    isTooLong: false,
    dogs,
  };
}

/** Starts a queue, as a launch of the app does. */
function launchQueue(userId = 'user-1'): UploadQueue {
  stopQueue();
  setSession(buildSession(userId));
  const queue = new UploadQueue(userId, adapters, { onIdle: jest.fn(), onRefused: jest.fn() });
  stopQueue = startUploadQueue(queue);
  return queue;
}

async function enqueueFiles(...ids: string[]): Promise<UploadQueue> {
  const queue = launchQueue();
  await queue.enqueue(ids.map(buildFile));
  await jest.advanceTimersByTimeAsync(0);
  return queue;
}

function listKeys(uploads: RecordedUpload[]) {
  return uploads.map(({ config }) => config.headers['Idempotency-Key']);
}

function getQueuedUploads() {
  return uploadQueueStore.getState().uploads;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => stopQueue());

test('an upload carries its stored copy as a {uri, name, type} part', async () => {
  const uploads = mockUploads();

  await enqueueFiles('a');

  expect(uploads[0]?.parts).toMatchObject([
    { fieldName: 'file', uri: 'file:///uploads/a.jpeg', name: 'a.jpeg', type: 'image/jpeg' },
    { fieldName: 'batchId' },
    { fieldName: 'dogIds', string: 'bori' },
  ]);
});

test('a sent upload leaves the queue and the phone', async () => {
  mockUploads();

  await enqueueFiles('a');

  expect(getQueuedUploads()).toEqual([]);
  expect(adapters.uploadFileStore.remove).toHaveBeenCalledWith('a.jpeg');
});

test('a restart repeats only the interrupted upload, under the same key', async () => {
  const uploads = mockUploads({ status: 201, data: {} }, 'stall');
  await enqueueFiles('a', 'b', 'c');

  launchQueue();
  await jest.advanceTimersByTimeAsync(0);

  expect(listKeys(uploads)).toEqual(['a', 'b', 'b', 'c']);
});

test.each([
  [422, 'idempotency_key_reused'],
  [409, 'already_applied'],
])('an upload answered with %i %s counts as sent', async (status, code) => {
  mockUploads(createUploadError(status, code));

  await enqueueFiles('a');

  expect(getQueuedUploads()).toEqual([]);
});

test('a refused upload keeps its copy and is not repeated', async () => {
  const uploads = mockUploads(createUploadError(409, 'dog_not_checked_in'));

  await enqueueFiles('a', 'b');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listKeys(uploads)).toEqual(['a', 'b']);
  expect(getQueuedUploads()).toMatchObject([{ id: 'a', failure: { code: 'dog_not_checked_in' } }]);
  expect(adapters.uploadFileStore.remove).not.toHaveBeenCalledWith('a.jpeg');
});

test('an upload that fails with 503 is repeated after the others', async () => {
  const uploads = mockUploads(createUploadError(503, 'storage_unavailable'));

  await enqueueFiles('a', 'b');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listKeys(uploads)).toEqual(['a', 'b', 'a']);
});

test('an upload times out only after 30 seconds without progress', async () => {
  const uploads = mockUploads('stall');
  await enqueueFiles('a');

  await jest.advanceTimersByTimeAsync(29_000);
  uploads[0]?.config.onUploadProgress?.({ loaded: 1, bytes: 1, lengthComputable: true });
  await jest.advanceTimersByTimeAsync(29_000);
  expect(getQueuedUploads()[0]?.failure).toBeUndefined();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getQueuedUploads()[0]?.failure?.code).toBe('timeout');
});

test('uploads wait for the connection', async () => {
  const uploads = mockUploads();
  onlineManager.setOnline(false);
  await enqueueFiles('a');
  expect(uploads).toEqual([]);

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listKeys(uploads)).toEqual(['a']);
});

test('cancelling the active upload continues with the next', async () => {
  const uploads = mockUploads('stall');
  const queue = await enqueueFiles('a', 'b');

  await queue.remove([buildFile('a')]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listKeys(uploads)).toEqual(['a', 'b']);
});

test("another user's session sends none of the stored uploads", async () => {
  const uploads = mockUploads('stall');
  await enqueueFiles('a');

  launchQueue('user-2');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(uploads).toHaveLength(1);
});

test('the copies are deleted when the queue cannot be stored', async () => {
  const error = new Error('ENOSPC');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  await expect(enqueueFiles('unstored')).rejects.toThrow('ENOSPC');

  expect(adapters.uploadFileStore.remove).toHaveBeenCalledWith('unstored.jpeg');
});

test('nothing is queued when a file cannot be copied', async () => {
  jest
    .mocked(adapters.uploadFileStore.save)
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(enqueueFiles('a', 'b')).rejects.toThrow('ENOSPC');

  expect(getQueuedUploads()).toEqual([]);
});
