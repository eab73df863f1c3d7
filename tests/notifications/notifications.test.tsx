import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { NotificationPermissionStatus } from '@/device/notificationPermission';
import type { NotificationData, NotificationListeners } from '@/device/pushNotifications';
import type { NotificationResponse } from '@/network/generated';
import { endSession } from '@/services/session';
import {
  createErrorResponse,
  createPage,
  createTestAdapters,
  mockApi,
  renderRoute,
} from '@/testing';
import { getFakeSocket } from '@/testing/fakeSocket';

const NOTIFICATION: NotificationResponse = {
  id: 7,
  type: 'announcement',
  category: 'announcement',
  title: 'News from Sallang',
  body: 'New toys are in',
  route: '/shop',
  isRead: false,
  createdAt: '2027-03-01T08:30:00+09:00',
};

function createPermissionAdapters(status: NotificationPermissionStatus) {
  const request = jest.fn(async () => 'granted' as const);
  return { notificationPermission: { getStatus: async () => status, request } };
}

/** Adapters for an app that a tap on a notification with `data` has started. */
function createLaunchAdapters(data: NotificationData) {
  function subscribe({ onOpen }: NotificationListeners) {
    onOpen(data);
    return () => {};
  }
  return { pushNotifications: { ...createTestAdapters().pushNotifications, subscribe } };
}

beforeEach(() => {
  mockApi('GET /me/notification-settings', createPage([{ category: 'media', isEnabled: true }]));
});

test('the device token is registered after sign-in', async () => {
  const requests = mockApi('PUT /me/push-token');

  await renderRoute('/notifications');

  await waitFor(() => expect(requests[0].body).toEqual({ token: 'device-token', platform: 'ios' }));
});

test('signing out unregisters the device', async () => {
  const { adapters } = await renderRoute('/notifications');

  await act(endSession);

  expect(adapters.pushNotifications.unregister).toHaveBeenCalled();
});

test('a tap that starts the app opens its route', async () => {
  const app = await renderRoute('/', { adapters: createLaunchAdapters({ route: '/shop' }) });

  await waitFor(() => expect(app.getPathname()).toBe('/shop'));
});

test('a tap on a push marks its inbox item as read', async () => {
  const requests = mockApi('POST /notifications/read-by-route');
  const adapters = createLaunchAdapters({ type: 'announcement', route: '/announcements' });

  await renderRoute('/', { adapters });

  await waitFor(() => expect(requests[0].body).toEqual({ route: '/announcements' }));
});

test('a tap with a route outside the app opens nothing', async () => {
  const adapters = createLaunchAdapters({ route: '//example.com/shop' });

  const app = await renderRoute('/notifications', { adapters });

  expect(app.getPathname()).toBe('/notifications');
});

test('a foreground push is presented unless its screen is open', async () => {
  const { adapters } = await renderRoute('/shop');
  const [{ shouldPresent }] = jest.mocked(adapters.pushNotifications.subscribe).mock.calls[0];

  expect([shouldPresent({ route: '/shop' }), shouldPresent({ route: '/chat' })]).toEqual([
    false,
    true,
  ]);
});

test('opening the inbox marks its notifications as read', async () => {
  mockApi('GET /notifications', createPage([NOTIFICATION]));
  const requests = mockApi('POST /notifications/read');

  await renderRoute('/notifications');

  await waitFor(() => expect(requests[0].body).toEqual({ throughId: 7 }));
});

test('an inbox item opens its route', async () => {
  mockApi('GET /notifications', createPage([NOTIFICATION]));
  const app = await renderRoute('/notifications');

  fireEvent.press(await screen.findByRole('button', { name: /New toys are in/ }));

  expect(app.getPathname()).toBe('/shop');
});

test('an inbox item about the diary returns to the existing tabs', async () => {
  mockApi('GET /notifications', createPage([{ ...NOTIFICATION, route: '/diary?section=health' }]));
  const app = await renderRoute('/');
  fireEvent.press(await screen.findByRole('button', { name: 'Notifications' }));

  fireEvent.press(await screen.findByRole('button', { name: /New toys are in/ }));

  expect(app.getPathname()).toBe('/diary');
  expect(router.canDismiss()).toBe(false);
});

test('a socket event refreshes the inbox', async () => {
  mockApi('GET /notifications', createPage([]));
  await renderRoute('/notifications');
  await screen.findByText('No news yet');
  mockApi('GET /notifications', createPage([NOTIFICATION]));

  getFakeSocket().receive('notification:new', { category: 'announcement' });

  expect(await screen.findByText('New toys are in')).toBeOnTheScreen();
});

test('a toggle that the server refuses is restored', async () => {
  const requests = mockApi('PATCH /me/notification-settings', createErrorResponse(500, 'unknown'));
  await renderRoute('/settings/notifications');

  fireEvent.press(await screen.findByRole('switch', { name: 'Photos and videos' }));

  await screen.findByText('Something went wrong. Please try again.');
  expect(requests[0].body).toEqual({ category: 'media', isEnabled: false });
  await waitFor(() =>
    expect(screen.getByRole('switch', { name: 'Photos and videos' })).toBeChecked(),
  );
});

test('the system prompt appears only after the user asks for it', async () => {
  const adapters = createPermissionAdapters('undetermined');
  await renderRoute('/settings/notifications', { adapters });
  const button = await screen.findByRole('button', { name: 'Turn on notifications' });
  expect(adapters.notificationPermission.request).not.toHaveBeenCalled();

  fireEvent.press(button);

  await waitFor(() => expect(screen.queryByText('Turn on notifications')).toBeNull());
});

test("the denied banner opens the phone's Settings", async () => {
  const adapters = createPermissionAdapters('denied');
  const app = await renderRoute('/settings/notifications', { adapters });

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(app.adapters.systemSettings.open).toHaveBeenCalled();
});
