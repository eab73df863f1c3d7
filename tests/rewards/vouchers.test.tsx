import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser, createErrorResponse, createPage, mockApi, renderRoute } from '@/testing';
import { buildVoucher } from '@/testing/rewardBuilders';

async function checkCode(code: string) {
  await renderRoute('/staff/redeem-voucher', { user: buildUser({ role: 'staff' }) });
  fireEvent.changeText(await screen.findByLabelText('Voucher code'), code);
  fireEvent.press(screen.getByRole('button', { name: 'Check code' }));
}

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

test('staff look up a loosely typed code', async () => {
  const voucher = buildVoucher({ service: 'cafe' });
  const requests = mockApi('POST /staff/vouchers/lookup', { voucher, holderName: 'Seoyeon' });

  await checkCode(' ｋ７m-2qx ');

  expect(await screen.findByText('Seoyeon')).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ code: 'K7M2QX' });
});

test('a refused code keeps its text and names the reason', async () => {
  mockApi('POST /staff/vouchers/lookup', createErrorResponse(409, 'voucher_used'));

  await checkCode('K7M2QX');

  expect(await screen.findByText('This voucher has already been used.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('K7M2QX')).toBeOnTheScreen();
});
