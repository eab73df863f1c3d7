import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getRouteIdentifier, listAppRoutes, resolveRouteUrl } from './support/routeCatalog';
import { waitUntilRendered, waitUntilSettled } from './support/waits';

const SERIOUS_IMPACTS = ['serious', 'critical'];

// A phone scrolls by touch and by screen reader gesture, so this keyboard rule does not apply.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

async function listSeriousViolations(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.include('#root').setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

async function switchToDarkTheme(page: Page): Promise<void> {
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitUntilRendered(page);
}

test.use({ hasDemoData: true });

for (const route of listAppRoutes()) {
  test(`${route.pattern} has no serious accessibility violation`, async ({ api, openApp }) => {
    const authId = getRouteIdentifier(route.login);
    const page = await openApp(
      authId ? { authId } : null,
      await resolveRouteUrl(route, api.apiUrl),
    );
    await waitUntilSettled(page);

    const lightViolations = await listSeriousViolations(
      new AxeBuilder({ page }).disableRules(BROWSER_ONLY_RULES),
    );
    await switchToDarkTheme(page);
    const darkViolations = await listSeriousViolations(
      new AxeBuilder({ page }).withRules('color-contrast'),
    );

    await expect(page.getByText('Something went wrong')).toBeHidden();
    expect([...lightViolations, ...darkViolations]).toEqual([]);
  });
}
