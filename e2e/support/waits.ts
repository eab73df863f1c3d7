import type { Page } from '@playwright/test';

const ANIMATION_DURATION_MS = 600;

/** Waits until the app has rendered and its entry animations have ended. */
export async function waitUntilRendered(page: Page): Promise<void> {
  await page.locator('#root [role]').first().waitFor({ state: 'attached' });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Also waits until the first requests have been answered. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.locator('#root [role]').first().waitFor({ state: 'attached' });
  await page.waitForLoadState('networkidle');
  await waitUntilRendered(page);
}
