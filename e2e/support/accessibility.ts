import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { waitUntilRendered, waitUntilSettled } from './waits';

/** The narrowest supported phone, on which touch targets are smallest. */
export const NARROW_PHONE = { viewport: { width: 320, height: 844 } };

const SERIOUS_IMPACTS = ['serious', 'critical'];
const MIN_TARGET_SIZE = 44;
const CONTROL = ':is(input, textarea, [tabindex="0"], button):visible';

// A phone scrolls by touch and by screen reader gesture, so this keyboard rule does not apply.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

async function listSeriousViolations(axe: AxeBuilder, scope: string): Promise<string[]> {
  const { violations } = await axe.include(scope).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Lists the controls without a role or under MIN_TARGET_SIZE. axe-core checks their labels. */
async function listControlViolations(page: Page, scope: string): Promise<string[]> {
  const controls = await page.locator(`${scope} ${CONTROL}`).evaluateAll((elements) =>
    elements.map((element) => ({
      label: element.getAttribute('aria-label') ?? element.textContent,
      hasRole: element.matches('input, textarea, [role]'),
      width: (element as HTMLElement).offsetWidth,
      height: (element as HTMLElement).offsetHeight,
    })),
  );
  return controls.flatMap(({ label, hasRole, width, height }) => {
    if (!hasRole) return `role: "${label}" has none`;
    const isTooSmall = Math.min(width, height) < MIN_TARGET_SIZE;
    return isTooSmall ? `target size: "${label}" is ${width} × ${height}` : [];
  });
}

/** Checks `scope` in the current theme, and its contrast in the other one, which it leaves on. */
export async function expectAccessible(page: Page, name: string, scope = '#root'): Promise<void> {
  await waitUntilSettled(page);
  const violations = [
    ...(await listControlViolations(page, scope)),
    ...(await listSeriousViolations(
      new AxeBuilder({ page }).disableRules(BROWSER_ONLY_RULES),
      scope,
    )),
  ];
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  await waitUntilRendered(page);
  violations.push(
    ...(await listSeriousViolations(new AxeBuilder({ page }).withRules('color-contrast'), scope)),
  );

  await expect(page.getByText('Something went wrong')).toBeHidden();
  expect.soft(violations, name).toEqual([]);
}

/** Opens a sheet with the first button named `buttonName`, checks the sheet and closes it. */
export async function expectAccessibleSheet(page: Page, buttonName: string | RegExp) {
  const sheet = page.getByRole('dialog');
  await page.getByRole('button', { name: buttonName, exact: true }).first().click();
  await expect(sheet).toBeVisible();
  await expectAccessible(page, `the sheet of ${buttonName}`, '[role=dialog]');
  await sheet.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(sheet).toBeHidden();
}
