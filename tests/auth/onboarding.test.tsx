import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser, mockApi, renderRoute } from '@/testing';

const NEW_USER = buildUser({ displayName: '', consents: [], hasRequiredConsents: false });
const UNNAMED_USER = buildUser({ displayName: '' });

async function pressCheckboxes(...names: RegExp[]) {
  for (const name of names) fireEvent.press(await screen.findByRole('checkbox', { name }));
}

test('onboarding sends nothing while a required consent is missing', async () => {
  const requests = mockApi('POST /me/consents');
  await renderRoute('/', { user: NEW_USER });

  await pressCheckboxes(/terms/, /privacy/);
  fireEvent.press(screen.getByRole('button', { name: 'Agree and continue' }));

  expect(await screen.findByText('Tick the three required items to continue.')).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

test('onboarding records the required consents without crash reports', async () => {
  const requests = mockApi('POST /me/consents', UNNAMED_USER);
  await renderRoute('/', { user: NEW_USER });

  await pressCheckboxes(/terms/, /privacy/, /14 or older/);
  fireEvent.press(screen.getByRole('button', { name: 'Agree and continue' }));

  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ types: ['terms', 'privacy', 'age'] });
});

test('one checkbox grants the required consents and not the optional one', async () => {
  const requests = mockApi('POST /me/consents', UNNAMED_USER);
  await renderRoute('/', { user: NEW_USER });

  await pressCheckboxes(/Select all required/);
  fireEvent.press(screen.getByRole('button', { name: 'Agree and continue' }));

  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ types: ['terms', 'privacy', 'age'] });
});

test('a display name of 31 characters is refused with the limit', async () => {
  await renderRoute('/', { user: UNNAMED_USER });

  fireEvent.changeText(await screen.findByLabelText('Display name'), 'a'.repeat(31));
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Use 30 characters or fewer.')).toBeOnTheScreen();
});

test('saving the display name opens the ways to start', async () => {
  mockApi('PATCH /me', buildUser());
  await renderRoute('/', { user: UNNAMED_USER });

  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Jiwoo');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Nice to meet you, Jiwoo')).toBeOnTheScreen();
});

test.each([
  ['Add my dog', '/dogs/new'],
  ['Play with a virtual dog', '/meadow'],
  ['I have an invite code', '/join'],
  ['Skip for now', '/'],
])('choosing "%s" opens %s', async (name, expectedPathname) => {
  const app = await renderRoute('/welcome');

  fireEvent.press(await screen.findByRole('button', { name }));

  await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
});

test.each([
  ['/legal/terms', '2. Bookings and prices'],
  ['/legal/privacy', '1. What we collect'],
])('%s is readable before onboarding', async (url, expectedHeading) => {
  await renderRoute(url, { user: NEW_USER });

  expect(await screen.findByText(expectedHeading)).toBeOnTheScreen();
});
