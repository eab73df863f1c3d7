import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import type { ShopItemResponse } from '@/network/generated';
import { buildUser, createErrorResponse, createPage, mockApi, renderRoute } from '@/testing';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const BALL: ShopItemResponse = {
  id: 'ball',
  name: 'Ball',
  imageUrl: null,
  image: null,
  priceKrw: 9000,
  linkUrl: 'https://shop.example.com/ball',
  sort: 0,
  visible: true,
};
const BED = { ...BALL, id: 'bed', name: 'Bed', sort: 1 };
const user = buildUser({ role: 'staff' });

async function submitNewItem(link: string) {
  await renderRoute('/staff/shop/new', { user });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Ball');
  fireEvent.changeText(screen.getByLabelText('Price'), '９,０００');
  fireEvent.changeText(screen.getByLabelText('Purchase link'), link);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('an item opens its link in the browser', async () => {
  mockApi('GET /shop-items', createPage([BALL]));
  await renderRoute('/shop');

  fireEvent.press(await screen.findByRole('link', { name: 'Ball, ₩9,000' }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://shop.example.com/ball');
});

test('a new item is sent with its typed price as a number', async () => {
  const requests = mockApi('POST /staff/shop-items', BALL);

  await submitNewItem('shop.example.com');

  await waitFor(() => expect(requests[0].body).toMatchObject({ priceKrw: 9000, visible: true }));
});

test('the editor shows a saved price with a thousands separator', async () => {
  mockApi('GET /staff/shop-items', createPage([BALL]));

  await renderRoute('/staff/shop/ball', { user });

  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('9,000');
});

test('a refused link is explained and the form keeps its text', async () => {
  const fields = { linkUrl: { code: 'invalid_link' } };
  mockApi('POST /staff/shop-items', createErrorResponse(422, 'invalid_input', { fields }));

  await submitNewItem('ball');

  expect(await screen.findByText(/Enter a web address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Purchase link')).toHaveDisplayValue('ball');
});

test('moving an item sends the whole order', async () => {
  mockApi('GET /staff/shop-items', createPage([BALL, BED]));
  const requests = mockApi('PUT /staff/shop-item-order');
  await renderRoute('/staff/shop', { user });

  fireEvent.press(await screen.findByRole('button', { name: 'Move Bed up' }));

  await waitFor(() => expect(requests[0].body).toEqual({ itemIds: ['bed', 'ball'] }));
});

test('an item is deleted after a confirmation that names it', async () => {
  mockApi('GET /staff/shop-items', createPage([BALL]));
  const requests = mockApi('DELETE /staff/shop-items/ball');
  await renderRoute('/staff/shop/ball', { user });

  fireEvent.press(await screen.findByRole('button', { name: 'Delete item' }));
  await screen.findByText(/“Ball” and its photo will be removed/);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(requests).toHaveLength(1));
});
