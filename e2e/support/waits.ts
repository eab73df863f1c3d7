import type { Locator, Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 4;

/** Bounds the wait on a screen that animates continuously, such as the Meadow. */
const MAX_FRAME_COUNT = 60;

/** Runs in the page. Ends CSS transitions, then waits for frames that do not change the DOM. */
async function waitForStableFrames([stableFrameCount, maxFrameCount]: readonly [number, number]) {
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => (unchangedFrameCount = 0));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  for (let frameIndex = 0; frameIndex < maxFrameCount; frameIndex++) {
    for (const animation of document.getAnimations()) {
      if (animation.effect?.getTiming().iterations !== Infinity) animation.finish();
    }
    await new Promise(requestAnimationFrame);
    unchangedFrameCount += 1;
    if (unchangedFrameCount >= stableFrameCount) break;
  }
  observer.disconnect();
  await document.fonts.ready;
}

/** Runs in the page. An image outside the viewport is loaded lazily, and so is skipped. */
function areImagesLoaded(): boolean {
  return [...document.images].every((image) => {
    const { top, left, width } = image.getBoundingClientRect();
    return image.complete || width === 0 || top > innerHeight || left > innerWidth;
  });
}

/** Locates the visible skeletons and spinners. */
export function getLoadingIndicators(page: Page): Locator {
  return page.locator('[role=progressbar]:not([aria-valuenow]):visible');
}

/** Waits until the layout has stopped changing. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(waitForStableFrames, [STABLE_FRAME_COUNT, MAX_FRAME_COUNT] as const);
}

/** Waits until the app has rendered and its entry animations have ended. */
export async function waitUntilRendered(page: Page): Promise<void> {
  await page.locator('#root [role]').first().waitFor({ state: 'attached' });
  await waitUntilStable(page);
}

/** Also waits until the first requests have been answered and no skeleton is left. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await waitUntilRendered(page);
  await page.waitForLoadState('networkidle');
  await getLoadingIndicators(page).first().waitFor({ state: 'hidden' });
  await page.waitForFunction(areImagesLoaded);
  await waitUntilStable(page);
}
