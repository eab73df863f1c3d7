import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { StaffBoard } from '@/network/generated';
import {
  buildUser,
  createErrorResponse,
  createPage,
  mockApi,
  pressButton,
  renderRoute,
} from '@/testing';
import { buildBoard, buildBoardBooking, buildCustomer } from '@/testing/staffBuilders';

const user = buildUser({ role: 'staff' });

async function renderBoard(overrides: Partial<StaffBoard>) {
  const requests = mockApi('GET /staff/board', buildBoard(overrides));
  await renderRoute('/staff', { user });
  await screen.findByText('/ 25');
  return requests;
}

test('checking in takes two taps', async () => {
  const booking = buildBoardBooking();
  const requests = mockApi('POST /bookings/booking-1/check-in', booking);
  await renderBoard({ items: [booking] });

  await pressButton('Check in, Bori');
  await pressButton(/^Check in$/);

  await waitFor(() => expect(requests).toHaveLength(1));
});

test('checking in a booking that starts on another day asks first', async () => {
  await renderBoard({ items: [buildBoardBooking({ startAt: '2027-02-28T10:00:00+09:00' })] });

  await pressButton('Check in, Bori');

  expect(await screen.findByText(/starts on Sun 28 Feb, not today/)).toBeOnTheScreen();
});

test('a hotel row shows its night, its next dose and the missing photo', async () => {
  const booking = buildBoardBooking({
    service: 'hotel',
    status: 'checked_in',
    startAt: '2027-02-28T10:00:00+09:00',
    endAt: '2027-03-03T10:00:00+09:00',
    unitCount: 3,
    nextDoseTime: '13:00',
  });

  await renderBoard({ items: [booking] });

  expect(
    screen.getByText('Hotel · night 2 of 3 · medicine 13:00 · no photo yet'),
  ).toBeOnTheScreen();
});

test('the doses shortcut names the earliest dose of a dog in care', async () => {
  const items = [
    buildBoardBooking({ id: 'booking-1', status: 'checked_in', nextDoseTime: '18:00' }),
    buildBoardBooking({ id: 'booking-2', status: 'checked_in', nextDoseTime: '13:00' }),
    buildBoardBooking({ id: 'booking-3', status: 'confirmed', nextDoseTime: '10:00' }),
  ];

  await renderBoard({ items });

  expect(screen.getByRole('button', { name: 'Doses, Next 13:00' })).toBeOnTheScreen();
});

test('the doses shortcut flags a dose whose time has passed', async () => {
  await renderBoard({
    items: [buildBoardBooking({ status: 'checked_in', nextDoseTime: '08:30' })],
  });

  expect(screen.getByRole('button', { name: 'Doses, Due 08:30' })).toBeOnTheScreen();
});

test('the report card shortcut counts a dog with two bookings once', async () => {
  const items = [
    buildBoardBooking({ id: 'booking-1', status: 'completed', hasCareLog: true }),
    buildBoardBooking({ id: 'booking-2', status: 'checked_in', hasCareLog: true }),
  ];

  await renderBoard({ items });

  expect(screen.getByRole('button', { name: 'Report cards, 1/1 sent' })).toBeOnTheScreen();
});

test.each([
  ['2027-03-01T11:00:00+09:00', 'Daycare · 11:00'],
  ['2027-03-01T08:50:00+09:00', 'Daycare · 08:50'],
  ['2027-03-01T08:30:00+09:00', 'Daycare · expected 08:30'],
  ['2027-02-28T10:00:00+09:00', 'Daycare · expected 28 Feb, 10:00'],
])('at 09:00, the row of an arrival at %s reads %s', async (startAt, expectedText) => {
  await renderBoard({ items: [buildBoardBooking({ startAt })] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('checking out shows the staff notes on the customer', async () => {
  const body = 'Minjun collects her on Mondays';
  const note = { id: 'note-1', body, authorName: 'Hana', createdAt: '2027-02-01T09:00:00+09:00' };
  mockApi('GET /staff/customers/customer-1', buildCustomer({ notes: [note] }));
  await renderBoard({ items: [buildBoardBooking({ service: 'playroom', status: 'checked_in' })] });

  await pressButton('Check out, Bori');

  expect(await screen.findByText(body)).toBeOnTheScreen();
});

test('a common reason fills the rejection in one tap', async () => {
  const booking = buildBoardBooking({ status: 'requested' });
  await renderBoard({ requests: [{ id: booking.id, bookings: [booking] }], requestCount: 1 });
  await pressButton('Reject, Bori');

  await pressButton('Fully booked');

  expect(screen.getByLabelText('Reason (optional)')).toHaveDisplayValue('Fully booked');
});

test('a request for several dates is confirmed as one group', async () => {
  const bookings = ['booking-1', 'booking-2'].map((id) =>
    buildBoardBooking({ id, groupId: 'group-1', status: 'requested' }),
  );
  const requests = mockApi('POST /booking-groups/group-1/confirm', { items: [] });
  await renderBoard({ requests: [{ id: 'group-1', bookings }], requestCount: 1 });

  await pressButton('Confirm all 2, Bori');

  await waitFor(() => expect(requests).toHaveLength(1));
});

test('rejecting a request from the full list sends the reason', async () => {
  const booking = buildBoardBooking({ status: 'requested' });
  mockApi('GET /staff/requests', createPage([{ id: booking.id, bookings: [booking] }]));
  const requests = mockApi('POST /bookings/booking-1/reject', booking);
  await renderBoard({ requestCount: 1 });

  fireEvent.press(screen.getByRole('radio', { name: 'Requests 1' }));
  await pressButton('Reject, Bori');
  fireEvent.changeText(screen.getByLabelText('Reason (optional)'), ' No groomer ');
  await pressButton(/^Reject$/);

  await waitFor(() => expect(requests[0]?.body).toEqual({ reason: 'No groomer' }));
});

test('the next day button requests the next venue date', async () => {
  const requests = await renderBoard({});

  await pressButton('Next day');

  await waitFor(() => expect(requests.at(-1)?.query).toEqual({ date: '2027-03-02' }));
});

test('a day without bookings has no upload button', async () => {
  await renderBoard({ items: [] });

  expect(screen.queryByRole('button', { name: 'Upload' })).toBeNull();
});

test('a day with a booking has the upload button', async () => {
  await renderBoard({ items: [buildBoardBooking({ status: 'checked_in' })] });

  expect(screen.getByRole('button', { name: 'Upload' })).toBeOnTheScreen();
});

test('a failed request does not look like an empty day', async () => {
  mockApi('GET /staff/board', createErrorResponse(409, 'conflict'));

  await renderRoute('/staff', { user });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No dogs are booked for this day.')).toBeNull();
});
