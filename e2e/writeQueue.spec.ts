import type { Page } from '@playwright/test';
import fc from 'fast-check';

import { createDog } from './support/factories';
import { expect, setOffline, test } from './support/fixtures';

const STEPS = fc.sample(
  fc.record({
    action: fc.constantFrom('add', 'add', 'edit', 'delete'),
    entryIndex: fc.nat(),
    fault: fc.constantFrom('offlineRestart', 'lostResponse', 'tokenExpiry'),
  }),
  { seed: 3, numRuns: 12 },
);

function getWeightRow(page: Page, weightKg: number) {
  return page.getByRole('button', { name: new RegExp(`\\b${weightKg}\\.0 kg`) });
}

async function saveWeight(page: Page, weightKg: number) {
  await page.getByRole('textbox', { name: 'Weight' }).fill(String(weightKg));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function deleteWeight(page: Page, weightKg: number) {
  await getWeightRow(page, weightKg).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  const confirmation = page.getByRole('dialog', { name: /^Delete/ });
  await confirmation.getByRole('button', { name: 'Delete' }).click();
  await expect(getWeightRow(page, weightKg)).toBeHidden();
}

/** Lets the server apply the next write, and drops its response. */
async function dropNextWriteResponse(page: Page) {
  let hasDropped = false;
  await page.route('**/diary-entries{,/*}', async (route) => {
    if (hasDropped || route.request().method() === 'GET') return route.fallback();
    hasDropped = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}

test('the real server ends with the expected weights after seeded writes and faults', async ({
  api,
  createUser,
  openApp,
  setClock,
}) => {
  test.slow();
  const guardian = await createUser();
  const dog = await createDog(guardian, { weightKg: 9 });
  const page = await openApp(guardian, '/diary?section=weight');
  await expect.poll(() => page.evaluate(() => localStorage.queryCache)).toContain('"valueKg":9');
  const expectedWeightsKg = [9];

  for (const [index, { action, entryIndex, fault }] of STEPS.entries()) {
    if (fault === 'offlineRestart') await setOffline(page, true);
    if (fault === 'lostResponse') await dropNextWriteResponse(page);
    if (fault === 'tokenExpiry') {
      const { now } = await api.get('/dev/clock');
      await setClock(new Date(Date.parse(now) + 16 * 60_000).toISOString());
    }

    const newWeightKg = 10 + index;
    if (action === 'add' || expectedWeightsKg.length === 0) {
      await page.getByRole('button', { name: 'Add weight' }).click();
      await saveWeight(page, newWeightKg);
      expectedWeightsKg.push(newWeightKg);
    } else {
      const [oldWeightKg] = expectedWeightsKg.splice(entryIndex % expectedWeightsKg.length, 1);
      if (action === 'delete') {
        await deleteWeight(page, oldWeightKg);
      } else {
        await getWeightRow(page, oldWeightKg).click();
        await saveWeight(page, newWeightKg);
        expectedWeightsKg.push(newWeightKg);
      }
    }

    if (fault === 'offlineRestart') {
      await page.reload();
      await expect(page.getByRole('button', { name: 'Add weight' })).toBeVisible();
      await setOffline(page, false);
    }
  }

  async function listServerWeightsKg() {
    const { items } = await guardian.api.get(`/dogs/${dog.id}/diary-entries`);
    const weightsKg: number[] = items.map((entry: { valueKg: number }) => entry.valueKg);
    return weightsKg.sort((first, second) => first - second);
  }
  await expect.poll(listServerWeightsKg, { timeout: 90_000 }).toEqual(expectedWeightsKg);
});
