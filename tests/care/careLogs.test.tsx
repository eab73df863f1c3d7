import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildUser,
  createErrorResponse,
  createPage,
  mockApi,
  pressControl,
  renderRoute,
} from '@/testing';
import { buildCareLog, buildMediaDog } from '@/testing/mediaBuilders';

function renderRoster(search = '') {
  const entries = [
    { dog: buildMediaDog('Bori'), service: 'daycare', careLog: buildCareLog() },
    { dog: buildMediaDog('Kong'), service: 'daycare', careLog: null },
    { dog: buildMediaDog('Mochi'), service: 'hotel', careLog: null },
  ];
  mockApi('GET /staff/care-logs', createPage(entries));
  return renderRoute(`/staff/care-logs${search}`, { user: buildUser({ role: 'staff' }) });
}

test('filling many covers the selected dogs that have no report card', async () => {
  const requests = mockApi('POST /care-logs');
  await renderRoster();

  await pressControl('checkbox', 'Mochi');
  await pressControl('button', 'Fill in for 1 dog');
  await pressControl('button', 'Send to the family');

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({ date: '2027-03-01', dogIds: ['kong'], meal: 'all' }),
  );
});

test("adjusting a dog's report card keeps its other values", async () => {
  const requests = mockApi('PUT /care-logs/log-1');
  await renderRoster();

  await pressControl('button', "Edit Bori's report card");
  await pressControl('radio', 'Half');
  await pressControl('button', 'Save');

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({ meal: 'half', note: 'Played fetch.' }),
  );
});

test('a failed save keeps the typed note', async () => {
  mockApi('POST /care-logs', createErrorResponse(409, 'care_log_exists'));
  await renderRoster('?dogId=kong');

  fireEvent.changeText(await screen.findByLabelText('Note'), 'Made a friend.');
  await pressControl('button', 'Send to the family');

  await screen.findByText(/Another teacher just wrote/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Made a friend.');
});
