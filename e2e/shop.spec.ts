import { expect, test } from './support/fixtures';

test('an item that staff add opens its link for a guardian', async ({ createUser, openApp }) => {
  const staffPage = await openApp(await createUser({ role: 'staff' }), '/staff/shop');
  await staffPage.getByRole('button', { name: 'Add item' }).click();
  await staffPage.getByRole('textbox', { name: 'Name' }).fill('Squeaky ball');
  await staffPage.getByRole('textbox', { name: 'Price' }).fill('6,900');
  await staffPage.getByRole('textbox', { name: 'Purchase link' }).fill('shop.example.com/ball');
  await staffPage.getByRole('button', { name: 'Save' }).click();
  await expect(staffPage.getByRole('button', { name: /Squeaky ball ₩6,900/ })).toBeVisible();
  const page = await openApp(await createUser(), '/shop');
  await page
    .context()
    .route('https://shop.example.com/**', (route) => route.fulfill({ body: 'Seller' }));

  const popup = page.waitForEvent('popup');
  await page.getByRole('link', { name: 'Squeaky ball, ₩6,900' }).click();

  await expect(await popup).toHaveURL('https://shop.example.com/ball');
});
