import { act, screen, waitFor } from '@testing-library/react-native';

import { setCurrentUser } from '@/query/currentUserQuery';
import { queryClient } from '@/query/queryClient';
import { startSession } from '@/services/session';
import { buildSession, buildUser, createPage, mockApi, renderRoute } from '@/testing';

const STAFF_USER = buildUser({ role: 'staff' });
const INBOX_FILTER = { name: 'All' };

beforeEach(() => {
  mockApi('GET /chat/threads', createPage([]));
});

test('a staff link opens once the uncached user has loaded', async () => {
  const rendering = renderRoute('/staff/chats', { user: STAFF_USER });
  queryClient.clear();
  const app = await rendering;

  await screen.findByRole('radio', INBOX_FILTER);
  expect(app.getPathname()).toBe('/staff/chats');
});

test('a staff link that was opened while signed out opens after sign-in', async () => {
  const app = await renderRoute('/staff/chats', { user: null });
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  mockApi('GET /me', STAFF_USER);

  act(() => startSession({ ...buildSession(), user: STAFF_USER }));

  await screen.findByRole('radio', INBOX_FILTER);
  expect(app.getPathname()).toBe('/staff/chats');
});

test('a restored staff role opens the staff menu', async () => {
  const app = await renderRoute('/staff/chats', { user: STAFF_USER });
  await screen.findByRole('radio', INBOX_FILTER);
  act(() => setCurrentUser(buildUser()));
  await screen.findByText("You don't have access to this.");

  act(() => setCurrentUser(STAFF_USER));

  await waitFor(() => expect(app.getPathname()).toBe('/staff/menu'));
});
