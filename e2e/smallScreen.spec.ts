import type { Locator } from '@playwright/test';

import { NARROW_PHONE } from './support/accessibility';
import { expect, test } from './support/fixtures';

function getBounds(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
}

test("at 320 pt, the floating button stays clear of an empty state's action", async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/community', NARROW_PHONE);

  const action = await getBounds(page.getByRole('button', { name: 'Post the first photo' }));
  const floatingButton = await getBounds(page.getByRole('button', { name: 'Share my dog' }));

  expect(floatingButton.left).toBeGreaterThan(action.right);
});
