import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser, createErrorResponse, mockApi, renderRoute } from '@/testing';
import { buildVoucher } from '@/testing/rewardBuilders';

async function checkCode(code: string) {
  await renderRoute('/staff/redeem-voucher', { user: buildUser({ role: 'staff' }) });
  fireEvent.changeText(await screen.findByLabelText('Voucher code'), code);
  fireEvent.press(screen.getByRole('button', { name: 'Check code' }));
}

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
