import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';

import {
  buildUser,
  createErrorResponse,
  createPage,
  mockApi,
  pressControl,
  renderRoute,
} from '@/testing';
import {
  BOOKED_DOG,
  buildAvailability,
  buildBooking,
  buildBookingEstimate,
  buildSlots,
} from '@/testing/bookingBuilders';

async function reviewDaycare() {
  const app = await renderRoute('/bookings/new');
  await pressControl('radio', /Daycare/);
  await pressControl('button', 'Choose dates');
  await pressControl('checkbox', 'Wednesday, 10 March');
  await pressControl('checkbox', 'Thursday, 11 March');
  await pressControl('button', 'Review');
  return app;
}

beforeEach(() => {
  mockApi('GET /dogs', createPage([{ ...BOOKED_DOG, role: 'owner' }]));
  mockApi('GET /bookings/:bookingId', buildBooking());
  mockApi('GET /bookings/availability', buildAvailability(['2027-03-16']));
  mockApi('GET /bookings/slots', ({ query }) => buildSlots(query.date));
  mockApi('POST /bookings/estimate', buildBookingEstimate());
});

test('the review itemizes the estimate', async () => {
  await reviewDaycare();

  expect(await screen.findByText('₩30,000 × 2 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Estimated total ₩60,000')).toBeOnTheScreen();
});

test('a request opens the new booking', async () => {
  mockApi('POST /bookings', buildBooking());
  const app = await reviewDaycare();

  await pressControl('button', 'Request booking');

  await waitFor(() => expect(app.getPathname()).toBe('/bookings/booking-1'));
});

test.each([
  [true, /^Cancel in the app until .*9 Mar.*10:00/],
  [false, /^The 24-hour deadline has passed/],
])('with canCancel %s, the review states the deadline as %s', async (canCancel, expectedText) => {
  mockApi('POST /bookings/estimate', buildBookingEstimate({ canCancel }));

  await reviewDaycare();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('requesting offline shows the Offline toast and sends nothing', async () => {
  const requests = mockApi('POST /bookings', buildBooking());
  await reviewDaycare();
  await screen.findByLabelText('Estimated total ₩60,000');
  act(() => onlineManager.setOnline(false));

  await pressControl('button', 'Request booking');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a refused request names the full date and keeps the note', async () => {
  mockApi('POST /bookings', createErrorResponse(409, 'capacity_full', { dates: ['2027-03-11'] }));
  await reviewDaycare();
  fireEvent.changeText(await screen.findByLabelText('Note for the teachers'), 'Half a tablet');

  await pressControl('button', 'Request booking');

  expect(await screen.findByText('Not enough room on Thu 11 Mar.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note for the teachers')).toHaveDisplayValue('Half a tablet');
});

test('the first Saturday slot is sent in venue time from a phone in Los Angeles', async () => {
  const requests = mockApi('POST /bookings/estimate', buildBookingEstimate());
  await renderRoute('/bookings/new?service=playroom');
  await pressControl('checkbox', 'Saturday, 6 March');

  fireEvent.press(within(await screen.findByLabelText('Start')).getAllByRole('radio')[0]);

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(new Date(requests[0].body.startAt).toISOString()).toBe('2027-03-06T01:00:00.000Z');
});

test('a weekday selects each of its dates that has room', async () => {
  const requests = mockApi('POST /bookings/estimate', buildBookingEstimate());
  await renderRoute('/bookings/new?service=daycare');
  await screen.findByRole('checkbox', { name: 'Tuesday, 16 March, Full', disabled: true });
  await pressControl('tab', 'Separate days');

  await pressControl('button', 'Every Tuesday');

  await waitFor(() => expect(requests).toHaveLength(1));
  const periods = [requests[0].body, ...requests[0].body.additionalPeriods];
  expect(periods.map(({ startAt }) => startAt.slice(5, 10))).toEqual([
    '03-02',
    '03-09',
    '03-23',
    '03-30',
  ]);
});

test('a family member without a dog of their own is told who can book', async () => {
  mockApi('GET /dogs', createPage([{ ...BOOKED_DOG, role: 'family' }]));

  await renderRoute('/bookings/new');

  expect(await screen.findByText(/Only a dog's guardian can book/)).toBeOnTheScreen();
});

test('staff confirm before they book a customer over capacity', async () => {
  mockApi('GET /staff/customers/:customerId', { dogs: [BOOKED_DOG] });
  mockApi('POST /staff/bookings/estimate', buildBookingEstimate({ fullDates: ['2027-03-16'] }));
  const requests = mockApi('POST /staff/bookings', buildBooking());
  const user = buildUser({ role: 'staff' });
  await renderRoute('/bookings/new?customerId=user-2&service=daycare', { user });
  await pressControl('checkbox', 'Tuesday, 16 March, Full');
  await pressControl('button', 'Review');

  await pressControl('button', 'Book for customer');
  await pressControl('button', 'Book over capacity');

  await waitFor(() => expect(requests[0].body.overrideCapacity).toBe(true));
});

if (Platform.OS === 'android') {
  test('the back button leaves a screen that a notification opened above the flow', async () => {
    const app = await reviewDaycare();
    act(() => router.push('/vouchers'));

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(app.getPathname()).toBe('/bookings/new');
  });
}
