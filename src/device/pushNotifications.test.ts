import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationPermission } from './notificationPermission';
import { pushNotifications } from './pushNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  addPushTokenListener: () => ({ remove: jest.fn() }),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);

test('getToken returns the native token with its platform', async () => {
  native.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS as 'ios', data: 'abc' });

  expect(await pushNotifications.getToken()).toEqual({ token: 'abc', platform: Platform.OS });
});

test('request creates the named channels before it shows the prompt', async () => {
  await notificationPermission.request();

  const { setNotificationChannelAsync, requestPermissionsAsync } = native;
  expect(setNotificationChannelAsync).toHaveBeenCalledWith('media', {
    name: 'Photos and videos',
    importance: 6,
  });
  expect(Math.max(...setNotificationChannelAsync.mock.invocationCallOrder)).toBeLessThan(
    requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('subscribe reports and clears the tap that started the app', () => {
  const response = { notification: { request: { content: { data: { route: '/chat' } } } } };
  native.getLastNotificationResponse.mockReturnValue(response as never);
  const onOpen = jest.fn();

  pushNotifications.subscribe({ onOpen, shouldPresent: () => true, onTokenChange: jest.fn() });

  expect(onOpen).toHaveBeenCalledWith({ route: '/chat' });
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});
