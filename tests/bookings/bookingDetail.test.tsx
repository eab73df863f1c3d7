import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, createPage, mockApi, pressButton, renderRoute } from '@/testing';
import { buildBooking } from '@/testing/bookingBuilders';
import { buildDog } from '@/testing/diaryBuilders';

test('a booking in the list opens its details', async () => {
  mockApi('GET /bookings', createPage([buildBooking()]));
  const app = await renderRoute('/booking');

  await pressButton(/Wed 10 – Thu 11 Mar · 2 days/);

  expect(app.getPathname()).toBe('/bookings/booking-1');
});

test('a family member who owns no dog is not offered a new booking', async () => {
  mockApi('GET /bookings', createPage([buildBooking()]));
  mockApi('GET /dogs', createPage([buildDog({ role: 'family' })]));

  await renderRoute('/booking');

  await screen.findByText(/Only a dog's guardian can book/);
  expect(screen.queryByRole('button', { name: 'New booking' })).toBeNull();
});

test('an open booking offers to turn on notifications', async () => {
  mockApi('GET /bookings/:bookingId', buildBooking());
  const notificationPermission = {
    getStatus: async () => 'undetermined' as const,
    request: jest.fn(),
  };

  await renderRoute('/bookings/booking-1', { adapters: { notificationPermission } });

  expect(await screen.findByRole('button', { name: 'Turn on notifications' })).toBeOnTheScreen();
});

test('an adjusted estimate shows both amounts and the reason', async () => {
  const booking = buildBooking({ estimateKrw: 55_000, adjustmentReason: 'Regular guest' });
  mockApi('GET /bookings/:bookingId', booking);

  await renderRoute('/bookings/booking-1');

  expect(await screen.findByLabelText('Estimated total ₩55,000')).toBeOnTheScreen();
  expect(screen.getByText('Original estimate')).toBeOnTheScreen();
  expect(screen.getByText('Regular guest')).toBeOnTheScreen();
});

test('a late cancellation opens the chat with the booking attached', async () => {
  mockApi('GET /bookings/:bookingId', buildBooking({ canCancel: false }));
  const app = await renderRoute('/bookings/booking-1');

  await pressButton('Cancel booking');
  const chatButton = await screen.findByRole('button', { name: 'Chat with staff' });
  await act(async () => fireEvent.press(chatButton));

  expect(app.getPathname()).toBe('/chat');
  expect(app.getSearchParams()).toMatchObject({ bookingId: 'booking-1', topic: 'booking' });
});

test('a deadline that passes while the screen is open also offers the chat', async () => {
  mockApi('GET /bookings/:bookingId', buildBooking());
  mockApi('POST /bookings/:bookingId/cancel', createErrorResponse(409, 'cancel_deadline_passed'));
  await renderRoute('/bookings/booking-1');

  await pressButton('Cancel booking');
  await pressButton('Yes, cancel');

  expect(await screen.findByRole('button', { name: 'Chat with staff' })).toBeOnTheScreen();
});

test('a family member can neither cancel nor book again', async () => {
  mockApi('GET /bookings/:bookingId', buildBooking({ isOwner: false, canCancel: false }));

  await renderRoute('/bookings/booking-1');

  await screen.findByText("Bori's daycare");
  expect(screen.queryByRole('button', { name: /Cancel booking|Book again/ })).toBeNull();
});
