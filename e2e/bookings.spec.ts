import type { Page } from '@playwright/test';

import { pressButton } from './support/controls';
import { createDog } from './support/factories';
import { expect, test } from './support/fixtures';

async function selectDates(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name }).click();
}

test('acceptance check 2: two days of daycare for an M dog are estimated at ₩60,000', async ({
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  await createDog(guardian);
  const page = await openApp(guardian, '/booking');

  await pressButton(page, 'New booking');
  await page.getByRole('radio', { name: 'Daycare' }).click();
  await pressButton(page, 'Choose dates');
  await selectDates(page, 'Wednesday, 10 March', 'Thursday, 11 March');
  await pressButton(page, 'Review');

  await expect(page.getByLabel('Estimated total ₩60,000')).toBeVisible();

  await pressButton(page, 'Request booking');
  await expect(page.getByText('Booking requested')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /2 days.*₩60,000.*Requested/ })).toBeVisible();
});

test('acceptance check 3: the playroom runs from 10:00 to 21:30 on a Saturday', async ({
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  await createDog(guardian);
  const page = await openApp(guardian, '/bookings/new?service=playroom');
  const getTimes = (name: string) => page.getByRole('radiogroup', { name }).getByRole('radio');

  await selectDates(page, 'Saturday, 6 March');
  await getTimes('Start').first().click();

  await expect(getTimes('Start').first()).toHaveText('10:00');
  await expect(getTimes('End').last()).toHaveText('21:30');
});

test('acceptance check 7: a hotel voucher takes off one night and is used on confirmation', async ({
  api,
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  const staff = await createUser({ role: 'staff' });
  await createDog(guardian);
  await api.post(`/dev/users/${guardian.id}/rewards`, { voucherService: 'hotel' });
  const getVoucherStatus = async () => (await guardian.api.get('/vouchers')).items[0].status;
  const page = await openApp(guardian, '/bookings/new?service=hotel');
  await selectDates(page, 'Friday, 12 March', 'Monday, 15 March');
  await pressButton(page, 'Review');
  await expect(page.getByLabel('Estimated total ₩150,000')).toBeVisible();

  await page.getByRole('switch', { name: 'Hotel voucher' }).click();
  await expect(page.getByLabel('Estimated total ₩100,000')).toBeVisible();
  await pressButton(page, 'Request booking');
  await expect(page.getByText('Booking requested')).toBeVisible();
  expect(await getVoucherStatus()).toBe('reserved');

  const [booking] = (await guardian.api.get('/bookings')).items;
  await staff.api.post(`/bookings/${booking.id}/confirm`);

  await expect(page.getByText('Booking confirmed')).toBeVisible();
  expect(await getVoucherStatus()).toBe('used');
});

test('a voucher without a service gets one in the review and keeps it', async ({
  api,
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  await createDog(guardian);
  await api.post(`/dev/users/${guardian.id}/rewards`, { voucherService: null });
  const page = await openApp(guardian, '/bookings/new?service=hotel');
  await selectDates(page, 'Friday, 12 March', 'Monday, 15 March');
  await pressButton(page, 'Review');

  await page.getByRole('switch', { name: 'Stamp voucher' }).click();
  await pressButton(page, 'Choose and use');
  await expect(page.getByLabel('Estimated total ₩100,000')).toBeVisible();
  await page.getByRole('switch', { name: 'Hotel voucher' }).click();

  await expect(page.getByLabel('Estimated total ₩150,000')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Hotel voucher' })).not.toBeChecked();
});

test('a calendar day is at least 44 pt wide on a 320 pt screen', async ({
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  await createDog(guardian);
  const viewport = { width: 320, height: 640 };
  const page = await openApp(guardian, '/bookings/new?service=hotel', { viewport });

  const day = page.getByRole('checkbox', { name: 'Friday, 12 March' });

  await expect.poll(async () => (await day.boundingBox())?.width).toBeGreaterThanOrEqual(44);
});

test('acceptance check 11: cancelling 12 hours before the start is refused and offers chat', async ({
  api,
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  const dog = await createDog(guardian);
  const booking = await api.post('/dev/bookings', {
    dogId: dog.id,
    service: 'hotel',
    startAt: '2027-03-01T21:00:00+09:00',
  });
  const page = await openApp(guardian, `/bookings/${booking.id}`);

  await pressButton(page, 'Cancel booking');
  await expect(page.getByRole('dialog', { name: 'Too late to cancel in the app' })).toBeVisible();
  await pressButton(page, 'Chat with staff');

  await expect(page).toHaveURL(new RegExp(`/chat\\?bookingId=${booking.id}`));
  expect((await guardian.api.get(`/bookings/${booking.id}`)).status).toBe('confirmed');
});

test('two dogs are booked for every Thursday with one total, then cancelled together', async ({
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  await createDog(guardian);
  await createDog(guardian, { name: 'Mochi', weightKg: 4.1 });
  const page = await openApp(guardian, '/bookings/new?service=daycare');
  await page.getByRole('checkbox', { name: 'Bori' }).click();
  await page.getByRole('checkbox', { name: 'Mochi' }).click();
  await pressButton(page, 'Choose dates');
  await page.getByRole('tab', { name: 'Separate days' }).click();
  await expect(page.getByRole('checkbox', { name: 'Thursday, 4 March' })).toBeEnabled();

  await pressButton(page, 'Every Thursday');
  await pressButton(page, 'Review');
  await pressButton(page, 'Request booking');
  await expect(page.getByText('Total ₩220,000', { exact: true })).toBeVisible();

  await pressButton(page, 'Cancel all of these');
  await pressButton(page, 'Yes, cancel');
  await expect(page.getByText('8 bookings cancelled')).toBeVisible();
});

test('staff extend a stay in progress at an adjusted estimate', async ({
  api,
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  const staff = await createUser({ role: 'staff' });
  const booking = await api.post('/dev/bookings', {
    dogId: (await createDog(guardian)).id,
    status: 'checked_in',
    service: 'hotel',
    startAt: '2027-02-28T11:00:00+09:00',
    endAt: '2027-03-02T18:00:00+09:00',
  });
  const page = await openApp(staff, `/bookings/${booking.id}`);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Change dates and times');

  await selectDates(page, 'Thursday, 4 March');
  await expect(page.getByText('₩200,000')).toBeVisible();
  await pressButton(page, 'Review');
  await page.getByLabel('New estimate (KRW)').fill('180,000');
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Please give a reason.').first()).toBeVisible();
  await page.getByLabel('Reason').fill('Long stay');
  await pressButton(page, 'Save changes');

  await expect(page.getByLabel('Estimated total ₩180,000')).toBeVisible();
});
