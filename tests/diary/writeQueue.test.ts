import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import type { RecordWrite } from '@/domain/recordWrites';
import { diaryEntryWrite } from '@/hooks/diaryEntries';
import { queryClient } from '@/query/queryClient';
import {
  discardWriteQueue,
  enqueueWrite,
  startWriteQueue,
  writeQueueStore,
} from '@/services/writeQueue';
import { setSession } from '@/stores/sessionStore';
import { buildSession } from '@/testing/builders';
import { buildDiaryEntry } from '@/testing/diaryBuilders';
import { createErrorResponse, mockApi } from '@/testing/mockApi';

import { FakeDiaryServer } from './FakeDiaryServer';

let stopQueue = () => {};

/** Loses everything that is only in memory, as when the app is killed. */
function restartApp(userId = 'user-1') {
  stopQueue();
  queryClient.clear();
  setSession(buildSession(userId));
  stopQueue = startWriteQueue(userId, [diaryEntryWrite]);
}

function queueWeight(action: RecordWrite<unknown>['action'], id: string, valueKg = 8.2) {
  return enqueueWrite(diaryEntryWrite, { action, record: buildDiaryEntry({ id, valueKg }) });
}

function waitForEmptyQueue() {
  return waitFor(
    () => {
      onlineManager.setOnline(true);
      expect(writeQueueStore.getState()).toMatchObject({ isLoaded: true, pendingWrites: [] });
    },
    { interval: 5 },
  );
}

beforeEach(() => restartApp());
afterEach(() => stopQueue());

test('a write is stored before it is sent', async () => {
  let storedText: string | null = null;
  mockApi('POST /dogs/:dogId/diary-entries', async () => {
    storedText = await AsyncStorage.getItem('writeQueue:user-1');
    return buildDiaryEntry();
  });

  await queueWeight('create', 'entry-1');
  await waitForEmptyQueue();

  expect(storedText).toContain('entry-1');
});

test('a write that cannot be stored is rejected and not queued', async () => {
  await waitForEmptyQueue();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

  await expect(queueWeight('create', 'entry-1')).rejects.toThrow('disk is full');

  expect(writeQueueStore.getState().pendingWrites).toEqual([]);
});

test.each([403, 404, 409, 422])('a %i is kept as a refusal and blocks nothing', async (status) => {
  const server = new FakeDiaryServer();
  mockApi('PUT /dogs/:dogId/diary-entries/:id', createErrorResponse(status, 'refused'));

  await queueWeight('update', 'refused');
  await queueWeight('create', 'accepted');
  await waitForEmptyQueue();

  expect([...server.entries.keys()]).toEqual(['accepted']);
  expect(writeQueueStore.getState().refusedWrites).toMatchObject([{ error: { status } }]);
});

test.each([429, 500])('a %i is retried under the same key before later writes', async (status) => {
  const requests = mockApi('POST /dogs/:dogId/diary-entries', ({ body }) =>
    requests.length === 1 ? createErrorResponse(status, 'failed') : buildDiaryEntry(body),
  );

  await queueWeight('create', 'first');
  await queueWeight('create', 'second');
  await waitForEmptyQueue();

  const [firstKey, retryKey] = requests.map(({ headers }) => headers.get('Idempotency-Key'));
  expect(requests.map(({ body }) => body.id)).toEqual(['first', 'first', 'second']);
  expect(retryKey).toBe(firstKey);
});

test("one user's writes wait for that user while another is signed in", async () => {
  const server = new FakeDiaryServer();
  onlineManager.setOnline(false);
  await queueWeight('create', 'entry-1');

  restartApp('user-2');
  await waitForEmptyQueue();
  expect(server.listWeights()).toEqual([]);

  restartApp('user-1');
  await waitForEmptyQueue();
  expect(server.listWeights()).toEqual([8.2]);
});

test('discardWriteQueue removes the stored writes', async () => {
  onlineManager.setOnline(false);
  await queueWeight('create', 'entry-1');

  await discardWriteQueue();

  expect(await AsyncStorage.getItem('writeQueue:user-1')).toBeNull();
});

test('the server ends with the expected entries after any sequence of writes and faults', async () => {
  const step = fc.record({
    action: fc.constantFrom('create', 'update', 'delete'),
    entryIndex: fc.nat(),
    valueKg: fc.integer({ min: 1, max: 120 }),
    fault: fc.constantFrom(
      'none',
      'offline',
      'restart',
      'lostResponse',
      'tokenExpiry',
      'sessionExpiry',
    ),
    waitsForSync: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
    const server = new FakeDiaryServer();
    const expectedWeightById = new Map<string, number>();
    const faults = {
      none: () => {},
      offline: () => onlineManager.setOnline(false),
      restart: () => restartApp(),
      lostResponse: () => (server.dropsNextResponse = true),
      tokenExpiry: () => (server.accessToken += '-next'),
      sessionExpiry: () => setSession(null),
    };
    restartApp();

    for (const [index, { action, entryIndex, valueKg, fault, waitsForSync }] of steps.entries()) {
      const existingId = [...expectedWeightById.keys()][entryIndex % expectedWeightById.size];
      const isCreation = action === 'create' || existingId === undefined;
      const id = isCreation ? `entry-${index}` : existingId;
      await queueWeight(isCreation ? 'create' : action, id, valueKg);
      if (isCreation || action === 'update') expectedWeightById.set(id, valueKg);
      else expectedWeightById.delete(id);

      faults[fault]();
      if (fault === 'sessionExpiry') restartApp();
      if (waitsForSync) await waitForEmptyQueue();
    }
    await waitForEmptyQueue();

    const weightById = new Map([...server.entries].map(([id, entry]) => [id, entry.valueKg]));
    expect(weightById).toEqual(expectedWeightById);
    expect(writeQueueStore.getState().refusedWrites).toEqual([]);
  });

  await fc.assert(property, { seed: 1, numRuns: 30 });
});
