import type { Page } from '@playwright/test';

import type { ApiClient } from './support/ApiClient';
import { createDog } from './support/factories';
import { expect, listDeviceEvents, setOffline, test, type TestUser } from './support/fixtures';
import { chooseFromLibrary, drawPhoto } from './support/photos';

async function createBookedDog(
  api: ApiClient,
  owner: TestUser,
  name: string,
  status = 'checked_in',
) {
  const dog = await createDog(owner, { name });
  await api.post('/dev/bookings', { dogId: dog.id, status });
  return dog;
}

async function listPushRecipients(api: ApiClient, text: string): Promise<string[]> {
  const messages = await api.listOutbox();
  return messages
    .filter((message) => message.channel === 'push' && message.text.includes(text))
    .map(({ recipient }) => recipient)
    .sort();
}

async function listGallery(user: TestUser, dogId: string, cursor = ''): Promise<any[]> {
  const { items, nextCursor } = await user.api.get(`/dogs/${dogId}/media?cursor=${cursor}`);
  return nextCursor ? [...items, ...(await listGallery(user, dogId, nextCursor))] : items;
}

function getDogTag(page: Page, name: string) {
  return page.getByRole('checkbox', { name: new RegExp(`^${name},`) });
}

function getPhotoTiles(page: Page) {
  return page.getByRole('button', { name: /^Photo, / });
}

test('acceptance check 4: a photo reaches the guardian and a family member who joined by code', async ({
  api,
  createUser,
  openApp,
}) => {
  const guardian = await createUser({ locale: 'en' });
  const familyMember = await createUser({ locale: 'en' });
  const dog = await createBookedDog(api, guardian, 'Bori');
  const guardianPage = await openApp(guardian, `/dogs/${dog.id}/family`);
  await guardianPage.getByRole('button', { name: 'Invite family' }).click();
  const code = await guardianPage.getByText(/^[A-Z0-9]{6}$/).innerText();
  await guardianPage.goto('/');
  await expect(guardianPage.getByRole('heading', { name: 'Bori is in daycare' })).toBeVisible();
  const familyPage = await openApp(familyMember, '/join');
  await familyPage.getByRole('textbox', { name: 'Invite code' }).fill(code.toLowerCase());
  await familyPage.getByRole('button', { name: 'Join' }).click();
  await familyPage.getByRole('button', { name: 'See photos' }).click();
  await expect(familyPage.getByRole('heading', { name: "Bori's gallery" })).toBeVisible();

  const staffPage = await openApp(await createUser({ role: 'staff' }), '/staff/upload');
  await chooseFromLibrary(staffPage, [await drawPhoto(staffPage, 0, 3000, 4000)]);
  await getDogTag(staffPage, 'Bori').click();
  await staffPage.getByRole('button', { name: 'Send 1' }).click();

  await expect
    .poll(() => listPushRecipients(api, 'New photos of Bori'))
    .toEqual([guardian.id, familyMember.id].sort());
  await expect(getPhotoTiles(familyPage).locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    384,
  );
  await expect(getPhotoTiles(guardianPage)).toHaveCount(1);
  await guardianPage.getByRole('button', { name: 'See all' }).first().click();
  await expect(guardianPage.getByText('Daycare · 1 photo')).toBeVisible();
});

test('acceptance check 5: an upload for a dog that is only confirmed is refused', async ({
  api,
  createUser,
  openApp,
}) => {
  await createBookedDog(api, await createUser(), 'Bori', 'confirmed');
  const page = await openApp(await createUser({ role: 'staff' }), '/staff/upload');
  await chooseFromLibrary(page, [await drawPhoto(page)]);

  await getDogTag(page, 'Bori').click();

  await expect(page.getByRole('alert').getByText('Dog not checked in')).toBeVisible();
  await expect(getDogTag(page, 'Bori')).not.toBeChecked();
});

test('80 photos of 10 dogs arrive exactly once across a restart, with one push per dog', async ({
  api,
  createUser,
  openApp,
}) => {
  test.slow();
  const guardian = await createUser({ locale: 'en' });
  const dogs = [];
  for (const letter of 'ABCDEFGHIJ')
    dogs.push(await createBookedDog(api, guardian, `Dog ${letter}`));
  const page = await openApp(await createUser({ role: 'staff' }), '/staff/upload');
  const photos = await Promise.all(
    Array.from({ length: 80 }, (_, index) => drawPhoto(page, index)),
  );
  // The server stores photo 40, but the app is restarted before it receives the response.
  let responseCount = 0;
  await page.exposeFunction('isResponseWithheld', () => ++responseCount === 40);
  await page.evaluate(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      const { onloadend } = this;
      if (body instanceof FormData) {
        this.onloadend = async (event) => {
          if (!(await (window as any).isResponseWithheld())) onloadend?.call(this, event);
        };
      }
      send.call(this, body);
    };
  });

  await chooseFromLibrary(page, photos);
  for (const dog of dogs) await getDogTag(page, dog.name).click();
  await page.getByRole('button', { name: 'Send 80' }).click();
  await expect.poll(() => responseCount, { timeout: 120_000 }).toBe(40);
  await page.goto('/staff/upload?section=queue');

  await expect(page.getByText('All 41 sent.')).toBeVisible({ timeout: 120_000 });
  for (const dog of dogs) expect(await listGallery(guardian, dog.id)).toHaveLength(80);
  await expect.poll(() => listPushRecipients(api, 'New photos')).toHaveLength(10);
});

test('a refused file keeps its reason across a restart and does not block the others', async ({
  api,
  createUser,
  openApp,
}) => {
  const dog = await createBookedDog(api, await createUser(), 'Bori');
  const page = await openApp(await createUser({ role: 'staff' }), `/staff/upload?dogId=${dog.id}`);
  const photo = await drawPhoto(page);
  await chooseFromLibrary(page, [{ ...photo, buffer: Buffer.from('plain text') }, photo]);

  await page.getByRole('button', { name: 'Send 2' }).click();
  await expect(page.getByText('1 of 2 sent')).toBeVisible();
  await page.goto('/staff/upload?section=queue');

  await expect(page.getByText("This file is damaged, or its type isn't supported.")).toBeVisible();
});

test('check-out warns about an upload that is waiting for the connection', async ({
  api,
  createUser,
  openApp,
}) => {
  const dog = await createBookedDog(api, await createUser(), 'Bori');
  const page = await openApp(await createUser({ role: 'staff' }), '/staff');
  await expect(page.getByText('Bori')).toBeVisible();
  await page.getByRole('button', { name: 'Upload', exact: true }).click();
  await chooseFromLibrary(page, [await drawPhoto(page)]);
  await getDogTag(page, dog.name).click();
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Send 1' }).click();
  await expect(page.getByText('0 of 1 sent')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Bori/ }).click();
  await page.getByRole('button', { name: 'Check out' }).click();

  await expect(page.getByText("1 file hasn't been uploaded yet.")).toBeVisible();
});

test('staff page through sent photos, save one and move it to another dog', async ({
  api,
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  const bori = await createBookedDog(api, guardian, 'Bori');
  const mochi = await createBookedDog(api, guardian, 'Mochi');
  const page = await openApp(await createUser({ role: 'staff' }), `/staff/upload?dogId=${bori.id}`);
  await chooseFromLibrary(page, [await drawPhoto(page, 0), await drawPhoto(page, 1, 240, 320)]);
  await page.getByRole('button', { name: 'Send 2' }).click();
  await expect(page.getByText('All 2 sent.')).toBeVisible();
  await page.getByRole('tab', { name: 'Sent' }).click();

  await getPhotoTiles(page).first().click();
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
  await page.getByRole('button', { name: 'Save to my phone' }).click();
  await page.getByRole('button', { name: 'Change dogs, Bori' }).click();
  await getDogTag(page, 'Mochi').click();
  await getDogTag(page, 'Bori').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();

  await expect.poll(() => listGallery(guardian, mochi.id)).toMatchObject([{ width: 320 }]);
  expect(await listGallery(guardian, bori.id)).toMatchObject([{ width: 240 }]);
  expect(JSON.stringify(await listDeviceEvents(page))).toContain('saveToLibrary');
});

test('report cards for every dog take three taps from the board, and each reader sees their own language', async ({
  api,
  createUser,
  openApp,
}) => {
  const guardian = await createUser({ locale: 'ko' });
  const bori = await createBookedDog(api, guardian, 'Bori');
  await createBookedDog(api, await createUser(), 'Kong');
  const staff = await createUser({ role: 'staff', displayName: 'Hana' });
  const staffPage = await openApp(staff, '/staff');

  await staffPage.getByRole('button', { name: 'Report cards' }).click();
  await staffPage.getByRole('button', { name: 'Fill in for 2 dogs' }).click();
  await staffPage.getByRole('button', { name: 'Send to the family' }).click();

  await expect(staffPage.getByRole('heading', { name: '2 of 2 sent' })).toBeVisible();
  await expect.poll(() => listPushRecipients(api, '알림장')).toContain(guardian.id);
  const guardianPage = await openApp(guardian, `/dogs/${bori.id}/gallery`, { locale: 'ko' });
  await expect(guardianPage.getByText('Hana 선생님')).toBeVisible();
  await expect(guardianPage.getByText('신나요')).toBeVisible();
});
