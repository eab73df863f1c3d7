import { NARROW_PHONE } from './support/accessibility';
import { setFontScale } from './support/browser';
import { createDog } from './support/factories';
import { expect, test } from './support/fixtures';

test("at 200% text, a request's buttons do not split their labels", async ({
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  const booking = await guardian.api.post('/bookings', {
    dogId: (await createDog(guardian)).id,
    service: 'daycare',
    startAt: '2027-03-02T10:00:00+09:00',
    endAt: '2027-03-02T18:00:00+09:00',
  });
  const staff = await createUser({ role: 'staff' });
  const page = await openApp(staff, `/bookings/${booking.id}`, NARROW_PHONE);

  await setFontScale(page.context(), 2);
  await page.reload();

  // One line of the `button` text variant, doubled.
  await expect(page.getByText('Confirm', { exact: true })).toHaveCSS('height', '44px');
});

test('at 200% text, a row does not split a long word', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/venue', NARROW_PHONE);

  await setFontScale(page.context(), 2);
  await page.reload();

  // One line of the `bodyStrong` text variant, doubled.
  await expect(page.getByText('Announcements', { exact: true })).toHaveCSS('height', '42px');
});

test('at 200% text, a header does not split a long word', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/announcements', NARROW_PHONE);

  await setFontScale(page.context(), 2);
  await page.reload();

  // One line of the `heading` text variant, at MAX_COMPACT_FONT_SCALE.
  const heading = page.getByRole('heading', { name: 'Announcements' });
  await expect(heading).toHaveJSProperty('offsetHeight', 30);
});
