import { screen } from '@testing-library/react-native';

import { createPage, mockApi, renderRoute } from '@/testing';
import { buildVoucher } from '@/testing/rewardBuilders';

test('only an active café voucher shows its code', async () => {
  const expiredVoucher = buildVoucher({
    id: '2',
    service: 'cafe',
    status: 'expired',
    code: 'AAABBB',
  });
  mockApi('GET /vouchers', createPage([buildVoucher({ service: 'cafe' }), expiredVoucher]));

  await renderRoute('/vouchers');

  expect(await screen.findByText('K7M 2QX')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Expired' })).toBeOnTheScreen();
  expect(screen.queryByText('AAA BBB')).toBeNull();
});

test("a voucher's last day is its date in Seoul", async () => {
  mockApi('GET /vouchers', createPage([buildVoucher()]));

  await renderRoute('/vouchers');

  expect(await screen.findByText('Until Fri 30 Apr')).toBeOnTheScreen();
  expect(screen.getByText('60 days left')).toBeOnTheScreen();
});
