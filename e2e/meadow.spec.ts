import type { Page } from '@playwright/test';

import { expect, setOffline, test, type TestUser } from './support/fixtures';

const VIRTUAL_DOG = { name: 'Kong', appearance: { coat: 'red', ears: 'erect' } };

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getBalance(page: Page, boneCount: number) {
  return getButton(page, `${boneCount} bones, open history`);
}

async function createVirtualDog(page: Page) {
  await getButton(page, 'Play with a virtual dog').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Kong');
  await getButton(page, 'Bring home').click();
}

async function getBall(user: TestUser) {
  const { decorations } = await user.api.get('/meadow');
  return decorations.find(({ name }: { name: string }) => name === 'ball');
}

/** Lists the transform of every layer of the dog, whether or not it is visible. */
function readDogPose(page: Page) {
  return page
    .getByLabel('Pet Kong')
    .locator('..')
    .locator('[style*="transform"]')
    .evaluateAll((layers) => layers.map((layer) => layer.style.transform).join());
}

async function isDogMoving(page: Page) {
  const initialPose = await readDogPose(page);
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 10; frameIndex++)
      await new Promise(requestAnimationFrame);
  });
  return (await readDogPose(page)) !== initialPose;
}

let player: TestUser;

test.beforeEach(async ({ api, createUser }) => {
  player = await createUser();
  await api.post(`/dev/users/${player.id}/rewards`, { bones: 20 });
});

test('acceptance check 8: feeding a virtual dog costs 5 bones and raises hunger', async ({
  openApp,
}) => {
  const page = await openApp(player, '/meadow');
  const hunger = page.getByRole('progressbar', { name: 'Hunger' });
  await createVirtualDog(page);
  await expect(hunger).toHaveAttribute('aria-valuenow', '50');

  await getButton(page, 'Meal, 5 bones').click();

  await expect(getBalance(page, 15)).toBeVisible();
  await expect(hunger).toHaveAttribute('aria-valuenow', '80');
  await expect
    .poll(() => player.api.get('/meadow'))
    .toMatchObject({ boneBalance: 15, dogs: [{ hunger: 80 }] });
});

test('a dog created and fed offline survives a restart and reaches the server', async ({
  openApp,
}) => {
  const page = await openApp(player, '/meadow');
  await expect(getBalance(page, 20)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('queryCache')))
    .toContain('decayIntervalSec');
  await setOffline(page, true);
  await createVirtualDog(page);
  await getButton(page, 'Meal, 5 bones').click();
  await expect(getBalance(page, 15)).toBeVisible();

  await page.reload();
  await expect(getBalance(page, 15)).toBeVisible();
  await setOffline(page, false);
  await page.reload();

  await expect
    .poll(() => player.api.get('/meadow'))
    .toMatchObject({ boneBalance: 15, dogs: [{ name: 'Kong', hunger: 80 }] });
});

test('a dragged decoration stays in place after a restart', async ({ openApp }) => {
  await player.api.post('/meadow/virtual-dog', VIRTUAL_DOG);
  const page = await openApp(player, '/meadow');
  for (const name of ['Decorate', 'Decoration shop', 'Ball, 10 bones', 'Buy for 10 bones']) {
    await getButton(page, name).click();
  }
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const ball = getButton(page, 'Ball');

  await ball.hover();
  await page.mouse.down();
  await page.mouse.move(60, 520, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await getBall(player)).position?.x).toBeLessThan(0.3);
  const droppedBox = await ball.boundingBox();
  await page.reload();

  await expect.poll(() => ball.boundingBox()).toEqual(droppedBox);
});

test('the dog stops moving while another tab is shown', async ({ openApp }) => {
  await player.api.post('/meadow/virtual-dog', VIRTUAL_DOG);
  const page = await openApp(player, '/meadow');
  await expect.poll(() => isDogMoving(page)).toBe(true);

  await page.getByRole('tab', { name: 'Home' }).click();

  await expect.poll(() => isDogMoving(page)).toBe(false);
});

test('the dog holds still with Reduce Motion', async ({ openApp }) => {
  await player.api.post('/meadow/virtual-dog', VIRTUAL_DOG);

  const page = await openApp(player, '/meadow', { reducedMotion: 'reduce' });

  await expect(getButton(page, 'Pet Kong')).toBeVisible();
  await expect.poll(() => isDogMoving(page)).toBe(false);
});
