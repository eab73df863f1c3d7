import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { VenueResponse } from '@/network/generated';
import { mockApi, renderRoute } from '@/testing';
import { buildHotelPriceList, buildVenue } from '@/testing/staffBuilders';

async function renderVenue(overrides: Partial<VenueResponse> = {}) {
  mockApi('GET /venue', buildVenue(overrides));
  mockApi('GET /prices', buildHotelPriceList());
  await renderRoute('/venue');
  await screen.findByText('₩50,000');
}

test('an open venue shows its closing time in venue time', async () => {
  await renderVenue();

  expect(screen.getByText('Closes at 22:00')).toBeOnTheScreen();
});

test('an expired open status is not shown', async () => {
  await renderVenue({ openStatus: { isOpen: true, changesAt: '2027-02-28T22:00:00+09:00' } });

  expect(screen.queryByText('Open now')).toBeNull();
});

test('contacts that are not filled in are not shown', async () => {
  await renderVenue();

  expect(screen.queryByText('Contact')).toBeNull();
});

test('pressing the grooming contact dials its international number', async () => {
  const groomingPhone = { number: '+82220001001', displayNumber: '02-2000-1001' };
  await renderVenue({ contacts: { generalPhone: null, groomingPhone } });

  fireEvent.press(screen.getByRole('button', { name: /Grooming bookings/ }));

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+82220001001');
});
