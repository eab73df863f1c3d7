import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser, createPage, mockApi, pressButton, renderRoute } from '@/testing';
import { buildAuthor, buildPost, buildReportedContent } from '@/testing/postBuilders';

async function openPostMenu(post = buildPost()) {
  mockApi('GET /posts', createPage([post]));
  await renderRoute('/community');
  await pressButton("Options for Seoyeon's post");
}

test("another user's post can be reported but not edited", async () => {
  await openPostMenu();

  expect(screen.getByRole('button', { name: 'Report' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('a report requires a reason', async () => {
  await openPostMenu();
  await pressButton('Report');

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test("a report for another reason sends the reporter's words", async () => {
  const requests = mockApi('POST /posts/post-1/reports');
  await openPostMenu();
  await pressButton('Report');

  fireEvent.press(screen.getByRole('radio', { name: 'Something else' }));
  fireEvent.changeText(screen.getByLabelText('Tell us more'), ' Asks for money ');
  await pressButton('Send report');

  await waitFor(() => expect(requests[0]?.body).toEqual({ reason: 'Asks for money' }));
});

test('the queue counts equal reasons and shows free text', async () => {
  mockApi('GET /staff/reports', createPage([buildReportedContent()]));

  await renderRoute('/staff/reports', { user: buildUser({ role: 'staff' }) });

  expect(await screen.findByText('Spam or advertising × 2')).toBeOnTheScreen();
  expect(screen.getByText('Asks for money')).toBeOnTheScreen();
});

test('an unblocked user leaves the list', async () => {
  const requests = mockApi('DELETE /me/blocked-users/user-2');
  mockApi('GET /me/blocked-users', () => createPage(requests.length > 0 ? [] : [buildAuthor()]));
  await renderRoute('/settings/blocked-users');

  await pressButton('Unblock, Seoyeon');

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});
