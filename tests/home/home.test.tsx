import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, mockApi, renderRoute } from '@/testing';
import { buildBooking } from '@/testing/bookingBuilders';
import { buildDog } from '@/testing/diaryBuilders';
import { buildHome } from '@/testing/homeBuilders';

test('a dog without photos shows the empty media state', async () => {
  mockApi('GET /home', buildHome());

  await renderRoute('/');

  expect(
    await screen.findByText('No photos yet — they appear when your dog is in care.'),
  ).toBeOnTheScreen();
});

test('an upcoming booking opens its detail', async () => {
  mockApi('GET /home', buildHome({ upcomingBookings: [buildBooking({ id: 'booking-7' })] }));
  const app = await renderRoute('/');

  fireEvent.press(await screen.findByRole('button', { name: /Daycare · Bori/ }));

  expect(app.getPathname()).toBe('/bookings/booking-7');
});

test('a birthday nine days ahead reads D-9', async () => {
  mockApi('GET /home', buildHome({ dogs: [buildDog({ birthDate: '2024-03-10' })] }));

  await renderRoute('/');

  expect(await screen.findByText('D-9')).toBeOnTheScreen();
});

test('a family member is not offered booking', async () => {
  mockApi('GET /home', buildHome({ dogs: [buildDog({ role: 'family', canEdit: false })] }));

  await renderRoute('/');

  expect(await screen.findByText('No visits planned')).toBeOnTheScreen();
  expect(screen.queryByText('Book the next visit')).toBeNull();
});

test('the chat button announces unread replies', async () => {
  const unreadCounts = { chatCount: 2, notificationCount: 0, staffChatCount: 0 };
  mockApi('GET /home', buildHome({ unreadCounts }));

  await renderRoute('/');

  expect(await screen.findByRole('button', { name: 'Chat, 2 unread' })).toBeOnTheScreen();
});

test('Retry loads Home after a failure', async () => {
  mockApi('GET /home', createErrorResponse(500, 'internal_error'));
  await renderRoute('/');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi('GET /home', buildHome());

  fireEvent.press(retryButton);

  expect(await screen.findByText('Coming up')).toBeOnTheScreen();
});
