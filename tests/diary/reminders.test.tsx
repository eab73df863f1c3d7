import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import type { Adapters } from '@/device/adapters';
import { localNotifications } from '@/device/localNotifications';
import type { ReminderResponse } from '@/network/generated';
import { endSession } from '@/services/session';
import {
  createErrorResponse,
  createPage,
  mockApi,
  mockUnreachableServer,
  pickValue,
  pressButton,
  renderRoute,
} from '@/testing';
import { buildDog, buildDoseRecord, buildReminder } from '@/testing/diaryBuilders';

import { confirmDeletion } from './interactions';

const mockPendingRequests = new Map<string, Notifications.NotificationRequestInput>();

jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'exactAlarm' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly', DATE: 'date' },
  setNotificationChannelAsync: async () => null,
  getAllScheduledNotificationsAsync: async () => [...mockPendingRequests.values()],
  scheduleNotificationAsync: async (request: any) =>
    mockPendingRequests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier: string) =>
    mockPendingRequests.delete(identifier),
}));

/** Monday 1 March, 08:00 on the phone. */
const NOW = '2027-03-01T08:00:00-08:00';

function waitForTriggers(expectedTriggers: object[]) {
  return waitFor(() =>
    expect([...mockPendingRequests.values()].map(({ trigger }) => trigger)).toEqual(
      expectedTriggers.map((trigger) => ({ ...trigger, channelId: 'reminders' })),
    ),
  );
}

async function openReminders(reminders: ReminderResponse[], adapters: Partial<Adapters> = {}) {
  mockApi('GET /reminders', createPage(reminders));
  mockApi('PUT /dogs/:dogId/reminders/:id', ({ body }) => buildReminder(body));
  mockApi('DELETE /dogs/:dogId/reminders/:id');
  return renderRoute('/diary?section=reminders', {
    now: NOW,
    adapters: { localNotifications, ...adapters },
  });
}

async function openDailyReminder() {
  await openReminders([buildReminder()]);
  await waitForTriggers([{ type: 'daily', hour: 16, minute: 0 }]);
}

beforeEach(() => {
  mockPendingRequests.clear();
  mockApi('GET /dogs', createPage([buildDog()]));
  mockApi('GET /dogs/:dogId/doses', createPage([]));
});

test('a medicine reminder added offline for the next minute is scheduled', async () => {
  await openReminders([]);
  await screen.findByText(/^Get a nudge/);
  mockUnreachableServer();

  await pressButton('Add reminder');
  fireEvent.press(await screen.findByRole('tab', { name: 'Medicine' }));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ear drops');
  await pickValue('time', /^Time 1/, '08:01');
  await pressButton('Save');

  await waitForTriggers([{ type: 'daily', hour: 8, minute: 1 }]);
  expect([...mockPendingRequests.values()][0].content).toEqual({
    title: "Time for Bori's medicine",
    body: 'Ear drops',
    data: { route: '/diary?dogId=dog-1&section=reminders' },
    sound: true,
  });
});

test('changing the time of a daily reminder replaces its trigger', async () => {
  await openDailyReminder();

  await pressButton(/Every day/);
  await pickValue('time', /^Time 1/, '17:50');
  await pressButton('Save');

  await waitForTriggers([{ type: 'daily', hour: 17, minute: 50 }]);
});

test('a reminder on Sunday and Monday has weekly triggers on weekdays 1 and 2', async () => {
  await openReminders([buildReminder({ days: [1, 7] })]);

  await pressButton(/Mon, Sun/);
  await pickValue('time', /^Time 1/, '09:00');
  await pressButton('Save');

  await waitForTriggers([
    { type: 'weekly', weekday: 2, hour: 9, minute: 0 },
    { type: 'weekly', weekday: 1, hour: 9, minute: 0 },
  ]);
});

test('disabling a reminder cancels its trigger', async () => {
  await openDailyReminder();

  fireEvent.press(await screen.findByRole('switch', { name: 'Ear drops' }));

  await waitForTriggers([]);
});

test('deleting a reminder cancels its trigger', async () => {
  await openDailyReminder();

  await pressButton(/Every day/);
  await confirmDeletion();

  await waitForTriggers([]);
});

test('signing out cancels every trigger', async () => {
  await openDailyReminder();

  await act(endSession);

  await waitForTriggers([]);
});

test("a family member's phone schedules the dog's reminders", async () => {
  mockApi('GET /dogs', createPage([buildDog({ role: 'family', canEdit: false })]));

  await openReminders([buildReminder({ endDate: '2027-03-01' })]);

  await waitForTriggers([{ type: 'date', date: Date.parse('2027-03-01T16:00:00-08:00') }]);
});

test('beyond the limit, 64 notifications are scheduled and the user is told', async () => {
  await openReminders([buildReminder({ endDate: '2027-12-31' })]);

  expect(await screen.findByText(/which last until Mon 3 May/)).toBeOnTheScreen();
  await waitFor(() => expect(mockPendingRequests.size).toBe(64));
});

test("a denied permission offers the phone's Settings", async () => {
  const notificationPermission = { getStatus: async () => 'denied' as const, request: jest.fn() };
  const { adapters } = await openReminders([buildReminder()], { notificationPermission });

  await pressButton('Open Settings');

  expect(adapters.systemSettings.open).toHaveBeenCalled();
});

test('a phone that needs the exact alarm permission is offered its settings page', async () => {
  const openExactAlarmSettings = jest.fn();
  await openReminders([buildReminder()], {
    localNotifications: { ...localNotifications, openExactAlarmSettings },
  });

  await pressButton(/Ring on the minute/);

  expect(openExactAlarmSettings).toHaveBeenCalled();
});

test('marking a dose that another member just gave shows who gave it', async () => {
  await openReminders([buildReminder()]);
  const button = await screen.findByRole('button', { name: 'Mark given: Ear drops, 16:00' });
  mockApi('POST /dogs/:dogId/doses', createErrorResponse(409, 'dose_already_given'));
  mockApi('GET /dogs/:dogId/doses', createPage([buildDoseRecord()]));

  fireEvent.press(button);

  expect(await screen.findByText(/^Already given/)).toBeOnTheScreen();
  expect(await screen.findByText('Given by Minjun at 16:04')).toBeOnTheScreen();
});
