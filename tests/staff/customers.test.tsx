import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildUser,
  createErrorResponse,
  createPage,
  mockApi,
  pressButton,
  renderRoute,
} from '@/testing';
import { buildChatThread } from '@/testing/chatBuilders';
import { buildCustomer } from '@/testing/staffBuilders';

const user = buildUser({ role: 'staff' });

test('typing in the search field lists the matching customers', async () => {
  mockApi('GET /staff/customers', ({ query }) =>
    createPage(query.search === '7788' ? [buildCustomer()] : []),
  );
  await renderRoute('/staff/customers', { user });

  fireEvent.changeText(await screen.findByLabelText('Guardian, dog or last digits'), '7788 ');

  expect(await screen.findByText('Bori · 010-2000-7788')).toBeOnTheScreen();
});

test('a refused phone number keeps the typed name', async () => {
  const fields = { contactPhone: { code: 'invalid_phone_number', message: '', context: {} } };
  mockApi('GET /staff/customers', createPage([]));
  mockApi('POST /staff/customers', createErrorResponse(422, 'invalid_input', { fields }));
  await renderRoute('/staff/customers', { user });

  fireEvent.press(await screen.findByRole('button', { name: 'New customer' }));
  fireEvent.changeText(screen.getByLabelText("Guardian's name"), 'Junghee');
  fireEvent.changeText(screen.getByLabelText('Contact number (optional)'), '010');
  fireEvent.press(screen.getByRole('button', { name: 'Save and add their dog' }));

  await waitFor(() => expect(screen.queryByText(/For calls only/)).toBeNull());
  expect(screen.getByLabelText("Guardian's name")).toHaveDisplayValue('Junghee');
});

test('a customer with a login has no owner invite', async () => {
  mockApi('GET /staff/customers/customer-1', buildCustomer({ hasLogin: true }));
  mockApi('GET /staff/customers/customer-1/bookings', createPage([]));

  await renderRoute('/staff/customers/customer-1', { user });

  expect(await screen.findByText('Junghee')).toBeOnTheScreen();
  expect(screen.queryByText('Invite to the app')).toBeNull();
});

test.each([
  ['Junghee', "Guardian's name"],
  ['010-2000-7788', 'Contact number (optional)'],
])('a search for %s prefills the field %s of a new customer', async (searchText, label) => {
  mockApi('GET /staff/customers', createPage([]));
  await renderRoute('/staff/customers', { user });
  fireEvent.changeText(await screen.findByLabelText('Guardian, dog or last digits'), searchText);

  await pressButton('New customer');

  expect(screen.getByLabelText(label)).toHaveDisplayValue(searchText);
});

test("the message button opens the customer's chat thread", async () => {
  mockApi('GET /staff/customers/customer-1', buildCustomer({ hasLogin: true }));
  mockApi('GET /staff/customers/customer-1/bookings', createPage([]));
  mockApi('PUT /staff/customers/customer-1/chat-thread', buildChatThread({ id: 'thread-7' }));
  const app = await renderRoute('/staff/customers/customer-1', { user });

  await pressButton('Message');

  await waitFor(() => expect(app.getPathname()).toBe('/staff/chats/thread-7'));
});

test('a customer without a login has no message button', async () => {
  mockApi('GET /staff/customers/customer-1', buildCustomer({ hasLogin: false }));
  mockApi('GET /staff/customers/customer-1/bookings', createPage([]));

  await renderRoute('/staff/customers/customer-1', { user });

  expect(await screen.findByText('Junghee')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
});
