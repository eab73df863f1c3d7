import { createDog } from './support/factories';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a first dog of 8.2 kg is size M, and Home has no media', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/');

  await page.getByRole('button', { name: /Add my dog/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bori');
  await page.getByRole('button', { name: 'Breed' }).click();
  await page.getByLabel('Search or type a breed').fill('몰티즈');
  await page.getByRole('button', { name: 'Maltese' }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('8.2');
  await page.getByRole('radio', { name: 'Girl' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Size M')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByText('No photos yet — they appear when your dog is in care.'),
  ).toBeVisible();
});

test('the profile leads to the diary, which has the weight saved on the profile', async ({
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  const dog = await createDog(guardian);
  const page = await openApp(guardian, `/dogs/${dog.id}`);

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('15,1');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Diary/ }).click();
  await page.getByRole('tab', { name: 'Weight' }).click();

  await expect(page.getByRole('button', { name: /15\.1 kg/ })).toBeVisible();
});

test('a photo from the library becomes the profile photo', async ({ createUser, openApp }) => {
  const guardian = await createUser();
  const dog = await createDog(guardian);
  const page = await openApp(guardian, `/dogs/${dog.id}/edit`);

  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(async () => (await guardian.api.get(`/dogs/${dog.id}`)).photoUrl)
    .toEqual(expect.stringContaining('/files/'));
});
