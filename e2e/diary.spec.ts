import type { Page } from '@playwright/test';

import { createDog } from './support/factories';
import { expect, listDeviceEvents, setOffline, test } from './support/fixtures';

async function saveWeight(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Weight' }).fill(text);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** The cache is written up to a second after a response. */
async function waitForCachedText(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => localStorage.getItem('queryCache'))).toContain(text);
}

test('acceptance check 9: a medicine reminder added offline fires a minute later', async ({
  createUser,
  openApp,
  setClock,
}) => {
  const guardian = await createUser();
  await createDog(guardian, { weightKg: 7.9 });
  const page = await openApp(guardian, '/diary?section=reminders');
  await expect(page.getByText(/^Get a nudge/)).toBeVisible();
  await setClock('2027-03-01T09:30:00+09:00');
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Add reminder' }).click();
  await page.getByRole('tab', { name: 'Medicine' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ear drops');
  await page.getByRole('button', { name: /^Time 1/ }).click();
  await page.locator('input[type=time]').fill('09:31');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Not synced yet')).toBeVisible();
  await setClock('2027-03-01T09:31:00+09:00');

  await expect
    .poll(() => listDeviceEvents(page))
    .toContainEqual({ type: 'localNotification', text: "Time for Bori's medicine: Ear drops" });
});

test('a weight added and edited offline survives a restart and syncs 25 hours later', async ({
  createUser,
  openApp,
  setClock,
}) => {
  const guardian = await createUser();
  const dog = await createDog(guardian, { weightKg: 7.9 });
  const page = await openApp(guardian, '/diary?section=weight');
  await waitForCachedText(page, '"valueKg":7.9');
  await setOffline(page, true);

  await page.getByRole('button', { name: 'Add weight' }).click();
  await saveWeight(page, '8.2');
  await page.getByRole('button', { name: /8\.2 kg/ }).click();
  await saveWeight(page, '8.4');
  await setClock('2027-03-02T10:00:00+09:00');
  await page.reload();

  await expect(page.getByRole('button', { name: /7\.9 kg/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /8\.4 kg/ })).toBeVisible();
  await expect(page.getByText('Not synced yet')).toBeVisible();

  await setOffline(page, false);

  await expect(page.getByText('Not synced yet')).toBeHidden();
  await expect(page.getByRole('button', { name: /8\.4 kg/ })).toBeVisible();
  const { items } = await guardian.api.get(`/dogs/${dog.id}/diary-entries`);
  expect(items).toMatchObject([{ valueKg: 8.4 }, { valueKg: 7.9 }]);
});

test('Home starts offline with a due vaccination and a D-day that is still queued', async ({
  createUser,
  openApp,
}) => {
  const guardian = await createUser();
  const dog = await createDog(guardian, { weightKg: 7.9 });
  await guardian.api.post(`/dogs/${dog.id}/diary-entries`, {
    type: 'vaccine',
    vaccine: 'rabies',
    date: '2026-03-06',
    nextDueDate: '2027-03-06',
  });
  const page = await openApp(guardian, '/');
  await waitForCachedText(page, '"queryKey":["home"]');
  await page.getByRole('tab', { name: 'Diary' }).click();
  await page.getByRole('button', { name: 'Add D-day' }).click();
  await waitForCachedText(page, '"queryKey":["dogs","list"]');
  await setOffline(page, true);

  await page.getByRole('textbox', { name: 'Title' }).fill('Beach trip');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goto('/');

  await expect(page.getByRole('button', { name: /Beach trip · Bori.*D-Day/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Rabies · Bori.*D-5/ })).toBeVisible();
});

test('touching the weight chart reads out the nearest entry', async ({ createUser, openApp }) => {
  const guardian = await createUser();
  const dog = await createDog(guardian, { weightKg: 7.9 });
  const entry = { type: 'weight', date: '2027-01-01', valueKg: 6.5 };
  await guardian.api.post(`/dogs/${dog.id}/diary-entries`, entry);
  const page = await openApp(guardian, '/diary?section=weight');

  await page.getByRole('img', { name: /^Weight chart/ }).hover({ position: { x: 60, y: 80 } });
  await page.mouse.down();

  await expect(page.getByText('Size S')).toBeVisible();
});
