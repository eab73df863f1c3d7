import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildUser,
  createErrorResponse,
  createPage,
  mockApi,
  pressButton,
  renderRoute,
} from '@/testing';
import { buildMediaDog } from '@/testing/mediaBuilders';

const MEMBERS = [
  { userId: 'user-1', displayName: 'Jiwoo', role: 'owner' },
  { userId: 'user-2', displayName: 'Minjun', role: 'family' },
];

function mockFamily(role: 'owner' | 'family') {
  mockApi('GET /dogs/bori/family', { dog: buildMediaDog(), role, members: MEMBERS, invites: [] });
}

test('an owner invites to several dogs with one code', async () => {
  mockFamily('owner');
  mockApi(
    'GET /dogs',
    createPage(['Bori', 'Mochi'].map((name) => ({ ...buildMediaDog(name), role: 'owner' }))),
  );
  const requests = mockApi('POST /invites');
  await renderRoute('/dogs/bori/family');

  await pressButton('Invite family');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Mochi' }));
  await pressButton('Create code');

  await waitFor(() => expect(requests[0]?.body).toEqual({ dogIds: ['bori', 'mochi'] }));
});

test('an owner removes a member after a confirmation', async () => {
  mockFamily('owner');
  const requests = mockApi('DELETE /dogs/bori/members/user-2');
  await renderRoute('/dogs/bori/family');

  await pressButton('Remove');
  await screen.findByText('Remove Minjun?');
  await pressButton('Remove');

  await waitFor(() => expect(requests).toHaveLength(1));
});

test('a family member can leave but not invite', async () => {
  mockFamily('family');
  await renderRoute('/dogs/bori/family', { user: buildUser({ id: 'user-2' }) });

  expect(await screen.findByRole('button', { name: 'Leave' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invite family' })).toBeNull();
});

test.each([' ac3-4ＤＥ ', 'Open sallang://join?code=AC34DE'])('joining reads %j', async (text) => {
  const requests = mockApi('POST /invites/accept', { role: 'family', dogs: [buildMediaDog()] });
  await renderRoute('/join');

  fireEvent.changeText(await screen.findByLabelText('Invite code'), text);
  await pressButton('Join');

  await screen.findByText("You're part of Bori's family");
  expect(requests[0]?.body).toEqual({ code: 'AC34DE' });
});

test('an expired code from a link is explained and kept', async () => {
  mockApi('POST /invites/accept', createErrorResponse(409, 'invite_expired'));
  await renderRoute('/join?code=AC34DE');

  await pressButton('Join');

  expect(await screen.findByText('This code has expired. Ask for a new one.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('AC34DE');
});
