import { expect, test } from './support/fixtures';

test('acceptance check 6: the 15th stamp earns a voucher and 10 bones, once', async ({
  api,
  createUser,
  openApp,
}) => {
  const user = await createUser();
  await api.post(`/dev/users/${user.id}/rewards`, { stampCount: 14 });
  const page = await openApp(user);

  await page.getByRole('button', { name: 'Stamp today' }).click();
  const celebration = page.getByRole('dialog', { name: 'You earned a voucher!' });
  await celebration.getByRole('radio', { name: /Hotel voucher/ }).click();
  await celebration.getByRole('button', { name: 'Get this voucher' }).click();
  await page.getByRole('button', { name: 'Stamped' }).click();

  await expect(page.getByText('Already stamped today')).toBeVisible();
  await page.getByRole('button', { name: /Vouchers/ }).click();
  await expect(page.getByText('Until Fri 30 Apr')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Bone history' })).toHaveText('10');
  expect((await user.api.get('/vouchers')).items).toMatchObject([{ service: 'hotel' }]);
});

test('a wrong phone clock earns no second stamp', async ({ createUser, openApp }) => {
  const user = await createUser();
  await user.api.post('/stamps');
  const page = await openApp(user);

  await page.clock.setSystemTime('2027-03-05T09:00:00+09:00');
  await page.reload();
  await page.getByRole('button', { name: 'Stamp today' }).click();

  await expect(page.getByText('Already stamped today')).toBeVisible();
  expect((await user.api.get('/bones')).boneBalance).toBe(10);
});

test('a café voucher is chosen later and redeemed at the counter', async ({
  api,
  createUser,
  openApp,
}) => {
  const user = await createUser({ displayName: 'Seoyeon' });
  const { voucher } = await api.post(`/dev/users/${user.id}/rewards`, { voucherService: null });
  const displayedCode = `${voucher.code.slice(0, 3)} ${voucher.code.slice(3)}`;
  const page = await openApp(user, '/vouchers');
  await page.getByRole('button', { name: 'Choose' }).click();
  await page.getByRole('radio', { name: /Café voucher/ }).click();
  await page.getByRole('button', { name: 'Get this voucher' }).click();
  await expect(page.getByText(displayedCode)).toBeVisible();

  const staffPage = await openApp(await createUser({ role: 'staff' }), '/staff/redeem-voucher');
  await staffPage.getByLabel('Voucher code').fill(displayedCode.toLowerCase());
  await staffPage.getByRole('button', { name: 'Check code' }).click();
  await staffPage.getByRole('button', { name: 'Redeem' }).click();

  await expect(staffPage.getByText("Seoyeon's voucher is redeemed.")).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Used' })).toBeVisible();
});
