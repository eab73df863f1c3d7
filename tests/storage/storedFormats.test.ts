// version1.json is what the first release stores on phones. Never edit it to make a test pass.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { diaryEntryWrite } from '@/hooks/diaryEntries';
import { meadowWrite } from '@/hooks/meadow';
import { reminderWrite } from '@/hooks/reminders';
import { getErrorMessage } from '@/network/errorMessage';
import { chatOutboxStore, startChatOutbox, updateDraft } from '@/services/chatOutbox';
import { restoreSession } from '@/services/sessionPersistence';
import { UploadQueue, uploadQueueStore } from '@/services/uploadQueue';
import {
  discardWriteQueue,
  enqueueWrite,
  startWriteQueue,
  writeQueueStore,
} from '@/services/writeQueue';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { getSession, setSession } from '@/stores/sessionStore';
import { buildSession } from '@/testing/builders';
import { buildDiaryEntry } from '@/testing/diaryBuilders';
import { mockApi } from '@/testing/mockApi';
import { mockUploads } from '@/testing/mockUploads';
import { createInMemoryTokenStorage, createTestAdapters } from '@/testing/testAdapters';

import version1 from './version1.json';

const LATER_VERSION_TEXT = '{"version":99,"data":{"entries":[]}}';

let stopService = () => {};

function launchWriteQueue(): void {
  stopService = startWriteQueue('user-1', [diaryEntryWrite, reminderWrite, meadowWrite]);
}

function createUploadQueue(): UploadQueue {
  const listeners = { onIdle: jest.fn(), onRefused: jest.fn() };
  const queue = new UploadQueue('user-1', createTestAdapters(), listeners);
  stopService = () => queue.stop();
  return queue;
}

function queueDiaryEntry(): Promise<void> {
  return enqueueWrite(diaryEntryWrite, { action: 'create', record: buildDiaryEntry() });
}

beforeEach(() => setSession(buildSession('user-1')));
afterEach(() => stopService());

describe('version 1', () => {
  beforeEach(() =>
    AsyncStorage.multiSet([
      ['preferences', JSON.stringify(version1.preferences)],
      ['writeQueue:user-1', JSON.stringify(version1.writeQueue)],
      ['uploadQueue:user-1', JSON.stringify(version1.uploadQueue)],
      ['chatOutbox:user-1', JSON.stringify(version1.chatOutbox)],
    ]),
  );

  test('the write queue is loaded with its pending and refused writes', async () => {
    onlineManager.setOnline(false);

    launchWriteQueue();

    await waitFor(() => expect(writeQueueStore.getState()).toMatchObject(version1.writeQueue.data));
  });

  test.each([
    ['POST /dogs/dog-1/diary-entries', { id: 'entry-1', vaccine: 'rabies', memo: 'Left leg' }],
    ['PUT /dogs/dog-1/reminders/reminder-1', { label: 'Ear drops', days: [1, 7] }],
    ['POST /meadow/virtual-dog', { id: 'dog-2', name: 'Kong', createdAt: '2027-03-01T00:00:00Z' }],
    ['PATCH /meadow/dogs/dog-2', { name: 'Dubu', appearance: { coat: 'white', ears: 'erect' } }],
    ['POST /dogs/dog-2/care-actions', { action: 'meal', performedAt: '2027-03-01T00:01:00Z' }],
    ['POST /meadow/decorations/ball-1/purchase', { position: { x: 0.5, y: 0.25 } }],
    ['PUT /meadow/decorations/ball-1/placement', { position: null }],
  ] as const)('a stored write is replayed as %s', async (route, expectedBody) => {
    const requests = mockApi(route, {});

    launchWriteQueue();

    await waitFor(() =>
      expect(writeQueueStore.getState()).toMatchObject({ isLoaded: true, pendingWrites: [] }),
    );
    expect(requests).toMatchObject([{ body: expectedBody }]);
  });

  test('a stored upload is sent from its stored file', async () => {
    const uploads = mockUploads();

    await createUploadQueue().resume();

    expect(uploads.flatMap(({ parts }) => parts)).toMatchObject([
      { fieldName: 'file', uri: 'file:///uploads/upload-1.mov' },
      { fieldName: 'batchId', string: 'batch-1' },
      { fieldName: 'dogIds', string: 'dog-1' },
    ]);
  });

  test('the upload queue is loaded with its refusals', async () => {
    onlineManager.setOnline(false);

    await createUploadQueue().resume();

    expect(uploadQueueStore.getState().uploads).toEqual(version1.uploadQueue.data);
  });

  test('the chat outbox is loaded with its draft and unsent message', async () => {
    stopService = startChatOutbox('user-1');

    await waitFor(() => expect(chatOutboxStore.getState()).toEqual(version1.chatOutbox.data));
  });

  test('the chat outbox is loaded and stored again after its first read fails', async () => {
    jest.useFakeTimers();
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('database is locked'));
    stopService = startChatOutbox('user-1');

    updateDraft('new-thread', () => ({ text: 'Hello' }));
    await jest.advanceTimersByTimeAsync(1_000);

    const { data } = JSON.parse((await AsyncStorage.getItem('chatOutbox:user-1')) ?? '');
    expect(data.draftByThread['new-thread'].text).toBe('Hello');
    expect(data.pendingMessages).toHaveLength(version1.chatOutbox.data.pendingMessages.length);
  });

  test('the preferences are loaded', async () => {
    await usePreferencesStore.persist.rehydrate();

    expect(usePreferencesStore.getState()).toEqual({ language: 'ja', theme: 'dark' });
  });

  test('the session is loaded', async () => {
    setSession(null);

    await restoreSession(createInMemoryTokenStorage(JSON.stringify(version1.session)));

    expect(getSession()).toEqual(version1.session);
  });
});

describe('an unknown version', () => {
  test('a new write is refused with a request to update the app', async () => {
    await AsyncStorage.setItem('writeQueue:user-1', LATER_VERSION_TEXT);
    launchWriteQueue();

    expect(await queueDiaryEntry().catch(getErrorMessage)).toMatch(/^Please update the app/);
    expect(await AsyncStorage.getItem('writeQueue:user-1')).toBe(LATER_VERSION_TEXT);
  });

  test('discarding the write queue keeps the entry', async () => {
    await AsyncStorage.setItem('writeQueue:user-1', LATER_VERSION_TEXT);
    launchWriteQueue();

    await discardWriteQueue();

    expect(await AsyncStorage.getItem('writeQueue:user-1')).toBe(LATER_VERSION_TEXT);
  });

  test('a new upload is refused and the entry is kept', async () => {
    await AsyncStorage.setItem('uploadQueue:user-1', LATER_VERSION_TEXT);

    await expect(createUploadQueue().enqueue([])).rejects.toMatchObject({
      code: 'update_required',
    });

    expect(await AsyncStorage.getItem('uploadQueue:user-1')).toBe(LATER_VERSION_TEXT);
  });

  test('typing a chat message keeps the entry', async () => {
    jest.useFakeTimers();
    await AsyncStorage.setItem('chatOutbox:user-1', LATER_VERSION_TEXT);
    stopService = startChatOutbox('user-1');

    updateDraft(undefined, () => ({ text: 'Hello' }));
    await jest.advanceTimersByTimeAsync(0);

    expect(await AsyncStorage.getItem('chatOutbox:user-1')).toBe(LATER_VERSION_TEXT);
  });
});

test.each(['{"version":1,"da', '{"pendingWrites":[]}', '{"version":1,"data":{"pendingWrites":7}}'])(
  'the malformed entry %s is kept under a backup key when a new write is stored',
  async (text) => {
    onlineManager.setOnline(false);
    await AsyncStorage.setItem('writeQueue:user-1', text);
    launchWriteQueue();

    await queueDiaryEntry();

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(entries).toContainEqual([expect.stringMatching(/^writeQueue:user-1:malformed:/), text]);
    expect(await AsyncStorage.getItem('writeQueue:user-1')).toContain('entry-1');
  },
);
