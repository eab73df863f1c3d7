import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { diaryKeys } from '@/hooks/diaryEntries';
import { dogKeys } from '@/hooks/dogs';
import type { DiaryEntryResponse } from '@/network/generated';
import { queryClient } from '@/query/queryClient';
import {
  createErrorResponse,
  createPage,
  mockApi,
  mockUnreachableServer,
  pickValue,
  pressButton,
  renderRoute,
} from '@/testing';
import { buildDiaryEntry, buildDog, buildFiveYearsOfWeights } from '@/testing/diaryBuilders';

import { FakeDiaryServer } from './FakeDiaryServer';
import { confirmDeletion } from './interactions';

async function openDiary(section: string, entries: DiaryEntryResponse[] = [], dog = buildDog()) {
  mockApi('GET /dogs', createPage([dog]));
  const server = new FakeDiaryServer(entries);
  await renderRoute(`/diary?section=${section}`);
  return server;
}

async function addWeight(text: string) {
  await pressButton('Add weight');
  fireEvent.changeText(await screen.findByLabelText('Weight'), text);
  await pressButton('Save');
}

test('a user without dogs is offered to add one', async () => {
  mockApi('GET /dogs', createPage([]));

  await renderRoute('/diary');

  expect(await screen.findByRole('button', { name: 'Add my dog' })).toBeOnTheScreen();
});

test.each(['8,2', '８．２'])('a weight typed as %s is saved as 8.2 kg, size M', async (text) => {
  const server = await openDiary('weight', [], buildDog({ weightKg: 5 }));

  await addWeight(text);

  await waitFor(() => expect(server.listWeights()).toEqual([8.2]));
  expect(screen.getByText('Size M')).toBeOnTheScreen();
});

test('an impossible weight and date get messages under their fields while offline', async () => {
  await openDiary('weight');
  await pressButton('Add weight');
  mockUnreachableServer();

  fireEvent.changeText(await screen.findByLabelText('Weight'), '820');
  await pickValue('date', /^Date/, '2027-03-02');
  await pressButton('Save');

  expect(await screen.findByText('Enter a weight from 0.1 to 120 kg.')).toBeOnTheScreen();
  expect(screen.getByText("This date hasn't come yet.")).toBeOnTheScreen();
});

test('a weight added offline is listed as not synced', async () => {
  await openDiary('weight');
  await screen.findByText('Record a weight to start the chart.');
  mockUnreachableServer();

  await addWeight('8.4');

  expect(await screen.findByText('Not synced yet')).toBeOnTheScreen();
  expect(screen.getByText('8.4 kg')).toBeOnTheScreen();
});

test('a refused write is shown with its reason', async () => {
  await openDiary('weight');
  mockApi('POST /dogs/:dogId/diary-entries', createErrorResponse(403, 'owner_only'));

  await addWeight('8.4');

  expect(await screen.findByText("Couldn't save your change to “8.4 kg”")).toBeOnTheScreen();
  expect(screen.getByText(/Only the dog's guardian can do this/)).toBeOnTheScreen();
});

test('deleting an entry removes it after a confirmation', async () => {
  const server = await openDiary('weight', [buildDiaryEntry()]);

  await pressButton(/1 Mar 2027/);
  await confirmDeletion();

  await waitFor(() => expect(server.listWeights()).toEqual([]));
});

test('a vaccination preset suggests its next due date', async () => {
  const server = await openDiary('health');

  await pressButton('Add record');
  fireEvent.press(await screen.findByRole('radio', { name: 'Heartworm' }));
  await pressButton('Save');

  await waitFor(() =>
    expect([...server.entries.values()]).toMatchObject([
      { type: 'vaccine', vaccine: 'heartworm', nextDueDate: '2027-04-01' },
    ]),
  );
});

test('a due date that the user chose survives a change of preset', async () => {
  await openDiary('health');
  await pressButton('Add record');

  await pickValue('date', /^Next due date/, '2027-06-01');
  fireEvent.press(screen.getByRole('radio', { name: 'Heartworm' }));

  expect(screen.getByText('1 Jun 2027')).toBeOnTheScreen();
});

test('a D-day counts down when the app resumes after midnight', async () => {
  await openDiary('ddays', [buildDiaryEntry({ type: 'dday', title: 'Trip', date: '2027-03-04' })]);
  await screen.findAllByText('D-3');

  act(() => focusManager.setFocused(false));
  jest.setSystemTime(new Date('2027-03-02T00:10:00+09:00'));
  act(() => focusManager.setFocused(true));

  expect(await screen.findAllByText('D-2')).not.toHaveLength(0);
});

test('a family member sees the entries without controls', async () => {
  await openDiary('weight', [buildDiaryEntry()], buildDog({ role: 'family', canEdit: false }));

  expect(await screen.findByText('8.2 kg')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Add weight|1 Mar 2027/ })).toBeNull();
});

test('the cached diary of a dog that the user no longer has is removed', async () => {
  await openDiary('weight', [buildDiaryEntry()]);
  await screen.findByText('8.2 kg');
  mockApi('GET /dogs', createPage([]));

  await act(() => queryClient.invalidateQueries({ queryKey: dogKeys.all }));

  await waitFor(() => expect(queryClient.getQueryData(diaryKeys.entries('dog-1'))).toBeUndefined());
});

test('five years of daily weights mount only the visible rows', async () => {
  await openDiary('weight', buildFiveYearsOfWeights());

  expect((await screen.findAllByText(/^8\.\d kg$/)).length).toBeLessThan(40);
});
