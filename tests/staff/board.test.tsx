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
import { buildBoard, buildBoardBooking } from '@/testing/staffBuilders';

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

test('a failed request does not look like an empty day', async () => {
  mockApi('GET /staff/board', createErrorResponse(409, 'conflict'));

  await renderRoute('/staff', { user });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('No dogs are booked for this day.')).toBeNull();
});
