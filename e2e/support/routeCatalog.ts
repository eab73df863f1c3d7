import { readdirSync } from 'node:fs';

import { getLoginIdentifier, type TestLogin } from '../../dev/testLogins';

import { ApiClient } from './ApiClient';

/** The account that a route is opened with. `new` has not completed onboarding. */
export type RouteLogin = TestLogin | 'new' | 'none';

export interface AppRoute {
  /** The path with its parameters in brackets, such as `/dogs/[dogId]/edit`. */
  pattern: string;
  login: Extract<RouteLogin, 'none' | 'new' | 'guardian' | 'admin'>;
}

/** The accounts whose lists supply parameter values. `admin` reads the paths under /staff. */
export type ListClients = Record<'guardian' | 'admin', ApiClient>;

interface ParameterSource {
  listPath: string;
  /** Selects the item that supplies the value; the default is the first. */
  isMatch?: (item: any, userId: string) => boolean;
}

const PARAMETER_SOURCES: Record<string, ParameterSource> = {
  bookingId: { listPath: '/bookings' },
  confirmedBookingId: {
    listPath: '/bookings',
    isMatch: ({ status, service }) => status === 'confirmed' && service === 'hotel',
  },
  requestedBookingId: { listPath: '/bookings', isMatch: ({ status }) => status === 'requested' },
  customerId: { listPath: '/staff/customers' },
  doglessCustomerId: { listPath: '/staff/customers', isMatch: ({ dogs }) => dogs.length === 0 },
  phoneCustomerId: { listPath: '/staff/customers?limit=100', isMatch: ({ hasLogin }) => !hasLogin },
  dogId: { listPath: '/dogs' },
  itemId: { listPath: '/staff/shop-items' },
  mediaId: { listPath: '/dogs/[dogId]/media' },
  // Only its author can open a post's edit route.
  postId: {
    listPath: '/posts?board=community',
    isMatch: ({ author }, userId) => author?.id === userId,
  },
  uncommentedPostId: {
    listPath: '/posts?board=community',
    isMatch: ({ commentCount }) => commentCount === 0,
  },
  threadId: { listPath: '/staff/chat-threads' },
};

const QUERY_BY_PATTERN: Record<string, string> = {
  '/code': '?identifier=010-1234-5678',
  '/media/[mediaId]': '?dogId=[dogId]',
};

const STAFF_ROUTE_FILE = /\/(staff|reschedule)[./]/;
const ROUTE_PARAMETER = /\[(\w+)\]/;

function selectLogin(filePath: string): AppRoute['login'] {
  if (filePath.startsWith('onboarding')) return 'new';
  if (!filePath.startsWith('(app)')) return 'none';
  return STAFF_ROUTE_FILE.test(filePath) ? 'admin' : 'guardian';
}

/** Lists every route file under app/, so that a new route is covered without an edit here. */
export function listAppRoutes(): AppRoute[] {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
    .map((filePath) => ({
      pattern: `/${filePath.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`,
      login: selectLogin(filePath),
    }))
    .sort((first, second) => first.pattern.localeCompare(second.pattern));
}

export function getRouteIdentifier(login: RouteLogin): string | null {
  if (login === 'none') return null;
  return login === 'new' ? 'new@example.com' : getLoginIdentifier(login);
}

export function hasRouteParameter({ pattern }: AppRoute): boolean {
  return ROUTE_PARAMETER.test(pattern);
}

export function getUrlPattern({ pattern }: AppRoute): string {
  return pattern + (QUERY_BY_PATTERN[pattern] ?? '');
}

export function buildRouteUrl(route: AppRoute, parameterValue: string): string {
  return getUrlPattern(route).replace(new RegExp(ROUTE_PARAMETER, 'g'), parameterValue);
}

/** Replaces each parameter in `pattern` with an id from its entry in PARAMETER_SOURCES. */
export async function resolvePattern(pattern: string, clients: ListClients): Promise<string> {
  const parameter = pattern.match(ROUTE_PARAMETER)?.[1];
  if (!parameter) return pattern;
  const source = PARAMETER_SOURCES[parameter];
  if (!source) throw new Error(`PARAMETER_SOURCES has no entry for ${parameter}`);
  const { listPath, isMatch = () => true } = source;
  const api = listPath.startsWith('/staff') ? clients.admin : clients.guardian;
  const { items } = await api.get(await resolvePattern(listPath, clients));
  const { id: userId } = await api.get('/me');
  const item = items.find((candidate: unknown) => isMatch(candidate, userId));
  if (!item) throw new Error(`GET ${listPath} returned no item for ${pattern}`);
  return resolvePattern(pattern.replace(ROUTE_PARAMETER, item.id), clients);
}

/** Returns the route's URL in the demo data. Throws if its parameter has no value there. */
export async function resolveRouteUrl(route: AppRoute, apiUrl: string): Promise<string> {
  return resolvePattern(getUrlPattern(route), {
    guardian: new ApiClient(apiUrl, getLoginIdentifier('guardian')),
    admin: new ApiClient(apiUrl, getLoginIdentifier('admin')),
  });
}
