import { screen } from '@testing-library/react-native';

import { buildUser, createErrorResponse, mockApi, renderRoute } from '@/testing';

import { buildRouteUrl, listAppRoutes } from '../../e2e/support/routeCatalog';

const USER_BY_LOGIN = {
  none: null,
  new: buildUser({ displayName: '', consents: [], hasRequiredConsents: false }),
  guardian: buildUser(),
  admin: buildUser({ role: 'admin' }),
};

test.each(listAppRoutes())('$pattern offers an action while the server fails', async (route) => {
  mockApi('GET /*', createErrorResponse(503, 'service_unavailable'));
  const url = buildRouteUrl(route, 'id-1');

  const app = await renderRoute(url, { user: USER_BY_LOGIN[route.login] });

  expect(await screen.findAllByRole('button')).not.toHaveLength(0);
  expect(screen.queryByText(/This screen couldn't be shown/)).toBeNull();
  expect(app.getPathname()).toBe(url.split('?')[0]);
});
