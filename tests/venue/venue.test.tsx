import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { VenueResponse } from '@/network/generated';
import { createPage, mockApi, pressButton, renderRoute } from '@/testing';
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

test('the opening hours of the venue and of the playroom are shown', async () => {
  await renderVenue();

  for (const hours of [/08:00.+22:00/, /10:00.+22:00/, /09:00.+21:30/, /10:00.+21:30/]) {
    expect(screen.getByText(hours)).toBeOnTheScreen();
  }
});

test('pressing the social handle opens its profile', async () => {
  await renderVenue({ socialHandle: 'sallang' });

  await pressButton(/Instagram/);

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.instagram.com/sallang/');
});

test('the announcements screen shows each announcement', async () => {
  const announcement = {
    id: 'announcement-1',
    title: 'Spring picnic',
    body: 'Join us on the roof.',
    isPinned: false,
    pushedAt: null,
    createdAt: '2027-02-28T23:00:00Z',
  };
  mockApi('GET /announcements', createPage([announcement]));

  await renderRoute('/announcements');

  expect(await screen.findByText('Join us on the roof.')).toBeOnTheScreen();
});
