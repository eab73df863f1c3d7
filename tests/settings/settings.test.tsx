import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { registerSignOutHandler } from '@/services/signOutHandlers';
import { buildUser, createErrorResponse, mockApi, pressButton, renderRoute } from '@/testing';

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByText('Never miss a wag');
}

test("choosing a language stores it as the user's locale", async () => {
  const requests = mockApi('PATCH /me', buildUser({ locale: 'ko' }));
  await renderRoute('/settings');

  await pressButton(/Language/);
  fireEvent.press(screen.getByRole('radio', { name: '한국어' }));

  await waitFor(() => expect(requests[0].body).toEqual({ locale: 'ko' }));
});

test('choosing a theme applies it to the system controls', async () => {
  const { adapters } = await renderRoute('/settings');

  await pressButton(/Theme/);
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(adapters.systemSettings.setTheme).toHaveBeenLastCalledWith('dark');
});

test('consenting to crash reports enables the reporter', async () => {
  const consents = ['terms', 'privacy', 'age', 'crash_reports'] as const;
  mockApi('POST /me/consents', buildUser({ consents: [...consents] }));
  const { adapters } = await renderRoute('/settings');

  fireEvent.press(await screen.findByRole('switch', { name: 'Crash reports' }));

  await waitFor(() => expect(adapters.crashReporter.setEnabled).toHaveBeenLastCalledWith(true));
});

test("a denied notification permission shows a banner that opens the phone's Settings", async () => {
  const getStatus = async () => 'denied' as const;
  const notificationPermission = { getStatus, request: getStatus };
  const { adapters } = await renderRoute('/settings', { adapters: { notificationPermission } });

  await pressButton('Open Settings');

  expect(adapters.systemSettings.open).toHaveBeenCalled();
});

test('a saved display name shows in Settings', async () => {
  mockApi('PATCH /me', buildUser({ displayName: 'Mina' }));
  await renderRoute('/settings');

  await pressButton(/Edit profile/);
  fireEvent.changeText(await screen.findByLabelText('Display name'), 'Mina');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Edit profile, Mina' })).toBeOnTheScreen();
});

test('signing out revokes the session with its refresh token', async () => {
  const requests = mockApi('POST /auth/sign-out');
  await renderRoute('/settings');

  await signOut();

  await waitFor(() =>
    expect(requests[0].headers.get('Authorization')).toBe('Bearer refresh-token'),
  );
});

test("signing out removes the tokens and the user's cached data", async () => {
  const { adapters } = await renderRoute('/settings');

  await signOut();
  await act(() => jest.advanceTimersByTimeAsync(2_000));

  expect(await adapters.tokenStorage.read()).toBeNull();
  expect((await AsyncStorage.getItem('queryCache')) ?? '').not.toContain('Jiwoo');
});

test('signing out removes the cached photos', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  await renderRoute('/settings');

  await signOut();

  expect(clearDiskCache).toHaveBeenCalled();
});

test('a screen reader cannot reach the screen under a sheet', async () => {
  await renderRoute('/settings');

  await pressButton(/Language/);

  expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
});

test('signing out warns about unsent writes', async () => {
  const unregister = registerSignOutHandler({ countPendingWrites: () => 2, cleanUp: jest.fn() });
  await renderRoute('/settings');

  await pressButton('Sign out');
  unregister();

  expect(await screen.findByText(/2 changes haven't been sent yet/)).toBeOnTheScreen();
});

test('deleting the account returns to sign-in', async () => {
  const requests = mockApi('DELETE /me');
  await renderRoute('/settings/delete-account');

  await pressButton('Delete my account');
  fireEvent.press(await screen.findByRole('button', { name: 'Delete for good' }));

  expect(await screen.findByText('Never miss a wag')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

test('a refused deletion shows the reason', async () => {
  mockApi('DELETE /me', createErrorResponse(409, 'last_admin'));
  await renderRoute('/settings/delete-account');

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
});
