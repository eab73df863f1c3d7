import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { StampCard } from '@/components/rewards/StampCard';
import { createErrorResponse, mockApi, pressButton, renderWithProviders } from '@/testing';
import { buildStamp, buildStampCard, buildVoucher } from '@/testing/rewardBuilders';

function getProgress() {
  return screen.getByRole('progressbar', { name: 'Stamp card' });
}

test('stamping fills the next slot and shows the bones', async () => {
  mockApi('POST /stamps', buildStamp(4));
  renderWithProviders(<StampCard card={buildStampCard({ stampCount: 3 })} />);

  await pressButton('Stamp today');

  expect(await screen.findByLabelText('You got 10 bones')).toBeOnTheScreen();
  expect(getProgress()).toHaveAccessibilityValue({ now: 4, max: 15 });
});

test('a second tap says that today is already stamped', async () => {
  mockApi('POST /stamps', createErrorResponse(409, 'already_stamped'));
  renderWithProviders(<StampCard card={buildStampCard({ isStampedToday: true })} />);

  await pressButton('Stamped');

  expect(await screen.findByText('Already stamped today')).toBeOnTheScreen();
});

test('the 15th stamp offers the service choice', async () => {
  mockApi('POST /stamps', buildStamp(15, buildVoucher({ service: null })));
  const requests = mockApi('PUT /vouchers/voucher-1/service', buildVoucher());
  renderWithProviders(<StampCard card={buildStampCard({ stampCount: 14 })} />);

  await pressButton('Stamp today');
  fireEvent.press(await screen.findByRole('radio', { name: /Hotel voucher/ }));
  await pressButton('Get this voucher');

  await waitFor(() => expect(requests[0]?.body).toEqual({ service: 'hotel' }));
});

test('a card filled at 23:50 is empty and can be stamped on resuming at 00:10', async () => {
  const card = buildStampCard({ stampCount: 15, isStampedToday: true });
  renderWithProviders(<StampCard card={card} />, { now: '2027-03-01T23:50:00+09:00' });
  await screen.findByRole('button', { name: 'Stamped' });

  act(() => {
    focusManager.setFocused(false);
    jest.setSystemTime(new Date('2027-03-02T00:10:00+09:00'));
    focusManager.setFocused(true);
  });

  expect(screen.getByRole('button', { name: 'Stamp today' })).toBeOnTheScreen();
  expect(getProgress()).toHaveAccessibilityValue({ now: 0 });
});
