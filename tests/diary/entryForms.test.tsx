import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { DiaryEntryResponse } from '@/network/generated';
import { createPage, mockApi, pickValue, pressButton, renderRoute } from '@/testing';
import { buildDiaryEntry, buildDog } from '@/testing/diaryBuilders';

import { FakeDiaryServer } from './FakeDiaryServer';
import { confirmDeletion } from './interactions';

const DDAY = buildDiaryEntry({ type: 'dday', title: 'Trip', date: '2027-03-04' });
const VET_VISIT = buildDiaryEntry({ type: 'vet', title: 'Checkup' });

/** Returns a function that lists the server's entries. */
async function openSection(section: string, entries: DiaryEntryResponse[] = []) {
  mockApi('GET /dogs', createPage([buildDog()]));
  const server = new FakeDiaryServer(entries);
  await renderRoute(`/diary?section=${section}`);
  return () => [...server.entries.values()];
}

async function openEntry(title: string) {
  const [button] = await screen.findAllByRole('button', { name: new RegExp(title) });
  fireEvent.press(button);
}

test('a D-day is added with its title and date', async () => {
  const listEntries = await openSection('ddays');

  await pressButton('Add D-day');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Trip');
  await pickValue('date', /^Date/, '2027-03-10');
  await pressButton('Save');

  await waitFor(() =>
    expect(listEntries()).toMatchObject([{ type: 'dday', title: 'Trip', date: '2027-03-10' }]),
  );
});

test('a vet visit is added with its reason and clinic', async () => {
  const listEntries = await openSection('health');

  await pressButton('Add record');
  fireEvent.press(await screen.findByRole('tab', { name: 'Vet visit' }));
  fireEvent.changeText(screen.getByLabelText('Reason for the visit'), 'Checkup');
  fireEvent.changeText(screen.getByLabelText('Clinic (optional)'), 'Hangang');
  await pressButton('Save');

  await waitFor(() =>
    expect(listEntries()).toMatchObject([{ type: 'vet', title: 'Checkup', clinic: 'Hangang' }]),
  );
});

describe.each([
  ['ddays', DDAY, 'Title'],
  ['health', VET_VISIT, 'Reason for the visit'],
])('an entry under %s', (section, entry, titleLabel) => {
  test('is edited under the same id', async () => {
    const listEntries = await openSection(section, [entry]);

    await openEntry(entry.title);
    fireEvent.changeText(await screen.findByLabelText(titleLabel), 'Renamed');
    await pressButton('Save');

    await waitFor(() => expect(listEntries()).toMatchObject([{ id: entry.id, title: 'Renamed' }]));
  });

  test('is deleted after a confirmation', async () => {
    const listEntries = await openSection(section, [entry]);

    await openEntry(entry.title);
    await confirmDeletion();

    await waitFor(() => expect(listEntries()).toEqual([]));
  });
});
