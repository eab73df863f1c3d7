import { screen, waitFor } from '@testing-library/react-native';

import { buildUser, mockApi, pressControl, renderRoute } from '@/testing';
import {
  buildAvailability,
  buildBooking,
  buildSlots,
  DAYCARE_ESTIMATE,
} from '@/testing/bookingBuilders';

beforeEach(() => {
  mockApi('GET /bookings/:bookingId', buildBooking());
  mockApi('GET /bookings/availability', buildAvailability([]));
  mockApi('GET /bookings/slots', ({ query }) => buildSlots(query.date));
});

test('staff move a stay to new dates with its times', async () => {
  const plan = { estimate: DAYCARE_ESTIMATE, fullDates: [] };
  mockApi('POST /bookings/:bookingId/reschedule-estimate', plan);
  const requests = mockApi('POST /bookings/:bookingId/reschedule', buildBooking());
  await renderRoute('/bookings/booking-1/reschedule', { user: buildUser({ role: 'staff' }) });
  await pressControl('checkbox', 'Wednesday, 17 March');
  await pressControl('checkbox', 'Thursday, 18 March');

  await pressControl('button', 'Review');
  await pressControl('button', 'Save changes');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toMatchObject({
    startAt: '2027-03-17T10:00:00+09:00',
    endAt: '2027-03-18T18:00:00+09:00',
    estimateKrw: 60_000,
  });
});

test('staff are told that a move to dates without vouchers returns the voucher', async () => {
  const plan = { estimate: DAYCARE_ESTIMATE, fullDates: [], returnsVoucher: true };
  mockApi('POST /bookings/:bookingId/reschedule-estimate', plan);
  await renderRoute('/bookings/booking-1/reschedule', { user: buildUser({ role: 'staff' }) });
  await pressControl('checkbox', 'Wednesday, 17 March');
  await pressControl('checkbox', 'Thursday, 18 March');

  await pressControl('button', 'Review');

  expect(await screen.findByText(/The voucher goes back to the guardian/)).toBeOnTheScreen();
});
