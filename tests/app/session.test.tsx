import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/query/queryClient';
import { buildUser, createErrorResponse, mockApi, renderRoute } from '@/testing';

test.each([
  ['guardian', 5],
  ['staff', 6],
  ['admin', 6],
] as const)('the role %s has %i tabs', async (role, expectedTabCount) => {
  await renderRoute('/', { user: buildUser({ role }) });

  const name = /^(Home|Booking|Diary|Meadow|Community|Staff)/;
  expect(await screen.findAllByRole('tab', { name })).toHaveLength(expectedTabCount);
});

test('a guardian who opens a staff route sees why it is unavailable', async () => {
  await renderRoute('/staff/prices');

  expect(await screen.findByText("You don't have access to this.")).toBeOnTheScreen();
});

test('an unknown route offers a way back', async () => {
  await renderRoute('/no-such-route');

  expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
});

test('a revoked session returns to sign-in', async () => {
  const app = await renderRoute('/settings');
  mockApi('GET /me', createErrorResponse(401, 'session_revoked'));
  mockApi('POST /auth/refresh', createErrorResponse(401, 'session_revoked'));

  act(() => void queryClient.invalidateQueries());

  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
});
