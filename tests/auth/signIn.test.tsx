import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  buildUser,
  createErrorResponse,
  mockApi,
  mockUnreachableServer,
  renderRoute,
} from '@/testing';

const CODE_URL = '/code?identifier=010-1234-5678';

function mockVerification(user = buildUser()) {
  mockApi('GET /me', user);
  return mockApi('POST /auth/verify', { accessToken: 'access', refreshToken: 'refresh', user });
}

async function submitPhoneNumber(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Phone number'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), text);
}

test('a signed-out user is redirected to sign-in', async () => {
  const app = await renderRoute('/', { user: null });

  expect(await screen.findByText('Never miss a wag')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/sign-in');
});

test("requesting a code sends the identifier and the app's language", async () => {
  const requests = mockApi('POST /auth/request-code');
  await renderRoute('/sign-in', { user: null });

  await submitPhoneNumber(' 010-1234-5678 ');

  expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ identifier: '010-1234-5678', locale: 'en' });
});

test('a number that the server refuses is kept, with the reason under it', async () => {
  const fields = { identifier: { code: 'invalid_phone_number' } };
  mockApi('POST /auth/request-code', createErrorResponse(422, 'invalid_input', { fields }));
  await renderRoute('/sign-in', { user: null });

  await submitPhoneNumber('09012345678');

  expect(await screen.findByText(/start with \+ and the country code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('09012345678');
});

test('requesting a code from an unreachable server shows the Offline toast', async () => {
  mockUnreachableServer();
  await renderRoute('/sign-in', { user: null });

  await submitPhoneNumber('010-1234-5678');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('only e-mail is offered when the server has no SMS gateway', async () => {
  mockApi('GET /auth/methods', { methods: ['email'] });
  await renderRoute('/sign-in', { user: null });

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Phone' })).toBeNull();
});

test('the language can be changed before sign-in', async () => {
  await renderRoute('/sign-in', { user: null });

  fireEvent.press(await screen.findByRole('button', { name: 'Language, English' }));
  fireEvent.press(screen.getByRole('radio', { name: '日本語' }));

  expect(await screen.findByRole('button', { name: '認証コードを送る' })).toBeOnTheScreen();
});

test('a code with full-width digits and a hyphen is submitted as six digits', async () => {
  const requests = mockVerification();
  await renderRoute(CODE_URL, { user: null });

  await enterCode('１２３-４５６');

  await waitFor(() => expect(requests[0].body.code).toBe('123456'));
});

test('signing in stores the tokens', async () => {
  mockVerification();
  const app = await renderRoute(CODE_URL, { user: null });

  await enterCode('123456');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect(JSON.parse((await app.adapters.tokenStorage.read())!)).toEqual({
    userId: 'user-1',
    accessToken: 'access',
    refreshToken: 'refresh',
  });
});

test('a wrong code shows the reason under the field', async () => {
  mockApi('POST /auth/verify', createErrorResponse(422, 'code_incorrect'));
  await renderRoute(CODE_URL, { user: null });

  await enterCode('000000');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

test('a link that was opened while signed out opens after sign-in', async () => {
  mockApi('POST /auth/request-code');
  mockVerification();
  const app = await renderRoute('/settings?source=link', { user: null });

  await submitPhoneNumber('010-1234-5678');
  await enterCode('123456');

  await waitFor(() => expect(app.getPathnameWithParams()).toBe('/settings?source=link'));
});

test('a link that arrives on the code screen opens after sign-in, with only Home beneath', async () => {
  mockApi('POST /auth/request-code');
  mockVerification();
  const app = await renderRoute(CODE_URL, { user: null });
  await screen.findByText('Enter your code');

  await act(async () => router.navigate('/settings'));
  await submitPhoneNumber('010-1234-5678');
  await enterCode('123456');
  await waitFor(() => expect(app.getPathname()).toBe('/settings'));
  act(() => router.back());

  expect(app.getPathname()).toBe('/');
  expect(router.canGoBack()).toBe(false);
});

test('a new code can be requested after 30 seconds', async () => {
  const requests = mockApi('POST /auth/request-code');
  await renderRoute(CODE_URL, { user: null });
  await screen.findByText(/New code in/);

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
  expect(requests[0].body.identifier).toBe('010-1234-5678');
});
