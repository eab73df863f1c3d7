import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildUser, createPage, mockApi, pressButton, renderRoute } from '@/testing';
import { buildHotelPriceList, buildVenue } from '@/testing/staffBuilders';

const user = buildUser({ role: 'staff' });
const specialDate = {
  date: '2027-03-06',
  name: '',
  hours: null,
  closedServices: [],
  peakSurchargeKrw: 10000,
  peakServices: ['hotel' as const],
  acceptsVouchers: true,
};

test('the menu hides the team editor from staff who are not admins', async () => {
  await renderRoute('/staff/menu', { user });

  expect(await screen.findByText('Capacity')).toBeOnTheScreen();
  expect(screen.queryByText('Team')).toBeNull();
});

test('a price typed with full-width digits is saved as a number', async () => {
  mockApi('GET /prices', buildHotelPriceList());
  const requests = mockApi('PATCH /prices');
  await renderRoute('/staff/prices', { user });

  await pressButton('Edit Hotel prices');
  fireEvent.changeText(screen.getByLabelText('Price, size M'), '５５,000');
  await pressButton('Save');

  await waitFor(() => expect(requests[0]?.body.rules[0]).toMatchObject({ baseKrw: 55000 }));
});

test('the venue editor saves a chosen closing time', async () => {
  mockApi('GET /venue', buildVenue());
  const requests = mockApi('PUT /venue');
  await renderRoute('/staff/venue', { user });

  await pressButton('Weekdays, until, 22:00');
  fireEvent.press(screen.getByRole('radio', { name: '22:30' }));
  await pressButton('Save');

  await waitFor(() => expect(requests[0]?.body.hours.weekday.closesAt).toBe('22:30'));
});

test('the saved peak surcharge is shown with a thousands separator', async () => {
  mockApi('GET /venue', buildVenue({ specialDates: [specialDate] }));

  await renderRoute('/staff/special-dates/edit?date=2027-03-06', { user });

  expect(await screen.findByLabelText('Amount per dog')).toHaveDisplayValue('10,000');
});

test('turning off the peak surcharge saves an amount of 0', async () => {
  mockApi('GET /venue', buildVenue({ specialDates: [specialDate] }));
  const requests = mockApi('PUT /venue/special-dates');
  await renderRoute('/staff/special-dates/edit?date=2027-03-06', { user });

  fireEvent.press(await screen.findByRole('switch', { name: 'Peak surcharge' }));
  await pressButton('Save');

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({ ...specialDate, peakSurchargeKrw: 0, peakServices: [] }),
  );
});

test('an admin removes a teacher after confirming', async () => {
  const member = {
    id: 'user-2',
    displayAuthId: 'hana@example.org',
    displayName: 'Hana',
    role: 'staff',
  };
  mockApi('GET /staff/members', createPage([member]));
  const requests = mockApi('PUT /users/user-2/role', member);
  await renderRoute('/staff/team', { user: buildUser({ role: 'admin' }) });

  await pressButton(/Hana/);
  await pressButton('Remove from team');
  await screen.findByText(/loses the Staff tab/);
  await pressButton('Remove from team');

  await waitFor(() => expect(requests[0]?.body).toEqual({ role: 'guardian' }));
});

test('a name typed as the identifier of a teacher asks for a phone number or e-mail', async () => {
  mockApi('GET /staff/members', createPage([]));
  await renderRoute('/staff/team', { user: buildUser({ role: 'admin' }) });

  await pressButton('Add a teacher');
  fireEvent.changeText(screen.getByLabelText('Phone number or e-mail'), 'hana');
  await pressButton('Add');

  expect(await screen.findByText('Enter a phone number or an e-mail address.')).toBeOnTheScreen();
});

test('the default breed group is named in the language of the app', async () => {
  const breedGroups = [{ id: 'group-1', name: null, breeds: ['poodle'] }];
  mockApi('GET /prices', { ...buildHotelPriceList(), breedGroups });

  await renderRoute('/staff/prices', { user });

  expect(await screen.findByText('Curly and double coats')).toBeOnTheScreen();
});

test('the menu counts the unread chat messages', async () => {
  mockApi('GET /me/unread-counts', { notificationCount: 0, chatCount: 0, staffChatCount: 3 });

  await renderRoute('/staff/menu', { user });

  const inboxLink = await screen.findByRole('button', { name: /Chat inbox/ });
  expect(await within(inboxLink).findByText('3')).toBeOnTheScreen();
});
