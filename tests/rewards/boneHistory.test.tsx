import { screen } from '@testing-library/react-native';

import { createPage, mockApi, renderRoute } from '@/testing';

test('the bone history signs each amount', async () => {
  const createdAt = '2027-03-01T00:00:00Z';
  mockApi(
    'GET /bones/transactions',
    createPage([
      { id: 2, amount: -5, reason: 'meal', createdAt },
      { id: 1, amount: 10, reason: 'stamp', createdAt },
    ]),
  );

  await renderRoute('/bones');

  expect(await screen.findByText('−5')).toBeOnTheScreen();
  expect(screen.getByText('+10')).toBeOnTheScreen();
});
