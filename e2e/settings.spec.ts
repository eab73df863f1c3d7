import { expect, test } from './support/fixtures';

test('the chosen language reaches the server and survives a restart', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user, '/settings');

  await page.getByRole('button', { name: /Language/ }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect.poll(async () => (await user.api.get('/me')).locale).toBe('ja');
  await page.reload();

  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();
});

test('a sheet gives screen readers no untranslated control', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/settings');

  await page.getByRole('button', { name: /Language/ }).click();

  await expect(page.getByRole('dialog', { name: 'Language' })).toBeVisible();
  await expect(page.getByLabel('Bottom sheet')).toHaveCount(0);
});

test('deleting the account removes it and signs out', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Never miss a wag')).toBeVisible();
  // Signing in again with the same address creates a new account.
  expect((await user.api.get('/me')).id).not.toBe(user.id);
});
