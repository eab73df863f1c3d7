import type { Locator, Page } from '@playwright/test';

export function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}
