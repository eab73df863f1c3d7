import type { Page } from '@playwright/test';

const ANIMATION_DURATION_MS = 400;
const LOADING_INDICATOR = '[role=progressbar]:not([aria-valuenow])';

/** Waits until the app has rendered and its entry animations have ended. */
export async function waitUntilRendered(page: Page): Promise<void> {
  await page.locator('#root [role]').first().waitFor({ state: 'attached' });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Also waits until the first requests have been answered and no skeleton is left. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await waitUntilRendered(page);
  await page.waitForLoadState('networkidle');
  await page
    .locator(LOADING_INDICATOR)
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'hidden' });
  await waitUntilRendered(page);
}
