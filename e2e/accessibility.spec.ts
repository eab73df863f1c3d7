import { expectAccessible, expectAccessibleSheet, NARROW_PHONE } from './support/accessibility';
import { test } from './support/fixtures';
import { getRouteIdentifier, listAppRoutes, resolveRouteUrl } from './support/routeCatalog';

/** A tab to select, or the name of a button that opens a sheet. */
type RouteView = { tab: string } | { sheet: string | RegExp };

/** What is checked after a route's first screen, in order, without loading the app again. */
const VIEWS_BY_ROUTE: Record<string, RouteView[]> = {
  '/booking': [{ tab: 'Past' }],
  '/community': [{ sheet: /^Options for/ }, { tab: 'Board' }],
  '/diary': [
    { sheet: 'Add D-day' },
    { tab: 'Reminders' },
    { sheet: 'Add reminder' },
    { tab: 'Weight' },
    { sheet: 'Add weight' },
    { tab: 'Health' },
    { sheet: 'Add record' },
  ],
  '/dogs/new': [{ sheet: 'Breed' }, { sheet: 'Add a photo' }],
  '/settings': [{ sheet: /^Language/ }, { sheet: 'Sign out' }],
  '/sign-in': [{ tab: 'E-mail' }],
  '/staff/announcements': [{ sheet: 'New announcement' }],
  '/staff/customers': [{ sheet: 'New customer' }],
  '/staff/customers/[customerId]': [{ sheet: 'Add a note' }, { tab: 'History' }],
  '/staff/prices': [{ sheet: 'Edit Hotel prices' }],
  '/staff/reports': [{ tab: 'Suspended' }],
  '/staff/team': [{ sheet: 'Add a teacher' }],
  '/staff/upload': [{ tab: 'Sending' }, { tab: 'Sent' }],
};

test.use({ hasDemoData: true });

for (const route of listAppRoutes()) {
  test(`${route.pattern} has no serious accessibility violation`, async ({ api, openApp }) => {
    const authId = getRouteIdentifier(route.login);
    const url = await resolveRouteUrl(route, api.apiUrl);
    const page = await openApp(authId ? { authId } : null, url, NARROW_PHONE);

    await expectAccessible(page, 'the first screen');
    for (const view of VIEWS_BY_ROUTE[route.pattern] ?? []) {
      if ('sheet' in view) {
        await expectAccessibleSheet(page, view.sheet);
      } else {
        await page.getByRole('tab', { name: view.tab, exact: true }).click();
        await expectAccessible(page, `the tab ${view.tab}`);
      }
    }
  });
}
