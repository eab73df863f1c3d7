/** The screens that need data or a clock of their own, unlike the read-only demo data. */
import { expectAccessible, expectAccessibleSheet, NARROW_PHONE } from './support/accessibility';
import { createDog } from './support/factories';
import { expect, test } from './support/fixtures';

test('the booking steps have no serious accessibility violation', async ({
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  await createDog(guardian);
  const page = await openApp(guardian, '/bookings/new?service=daycare', NARROW_PHONE);

  await page.getByRole('checkbox', { name: 'Wednesday, 10 March' }).click();
  await expect(page.getByText('₩30,000', { exact: true })).toBeVisible();
  await expectAccessible(page, 'the schedule step');

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('button', { name: 'Request booking' })).toBeEnabled();
  await expectAccessible(page, 'the review step');
});

test("the sheets of a dog's day have no serious accessibility violation", async ({
  createUser,
  openApp,
  setClock,
}) => {
  const [guardian, staff] = [await createUser(), await createUser({ role: 'staff' })];
  const booking = await guardian.api.post('/bookings', {
    dogId: (await createDog(guardian)).id,
    service: 'daycare',
    startAt: '2027-03-01T10:00:00+09:00',
    endAt: '2027-03-01T18:00:00+09:00',
  });
  const page = await openApp(staff, '/staff', NARROW_PHONE);

  await expectAccessibleSheet(page, 'Reject, Bori');
  await page.getByRole('button', { name: 'Confirm, Bori' }).click();
  await expectAccessibleSheet(page, 'Check in, Bori');

  await staff.api.post(`/bookings/${booking.id}/check-in`, {});
  await setClock('2027-03-01T17:45:00+09:00');
  await page.reload();
  await expectAccessibleSheet(page, 'Check out, Bori');

  await page.goto('/staff/care-logs');
  await expectAccessibleSheet(page, "Write Bori's report card");
});

test('decorating the Meadow has no serious accessibility violation', async ({
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  await createDog(guardian);
  const page = await openApp(guardian, '/meadow', NARROW_PHONE);

  await page.getByRole('button', { name: 'Decorate' }).click();

  await expectAccessible(page, 'the decorating panel');
  await expectAccessibleSheet(page, 'Decoration shop');
});
