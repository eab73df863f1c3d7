import { readdirSync } from 'node:fs';

import { getLoginIdentifier, type TestLogin } from '../../dev/testLogins';

import { ApiClient } from './ApiClient';

/** The account that a route is opened with. `new` has not completed onboarding. */
export type RouteLogin = TestLogin | 'new' | 'none';

export interface AppRoute {
  /** The path with its parameters in brackets, such as `/dogs/[dogId]/edit`. */
  pattern: string;
  login: RouteLogin;
}

/** For each route parameter, the list endpoint whose first item supplies a value. */
const LIST_PATH_BY_PARAMETER: Record<string, string> = {
  bookingId: '/bookings',
  customerId: '/staff/customers',
  dogId: '/dogs',
  itemId: '/staff/shop-items',
  mediaId: '/dogs/[dogId]/media',
  postId: '/posts?board=community',
  threadId: '/staff/chat-threads',
};

const QUERY_BY_PATTERN: Record<string, string> = {
  '/code': '?identifier=010-1234-5678',
  '/media/[mediaId]': '?dogId=[dogId]',
};

const STAFF_ROUTE_FILE = /\/(staff|reschedule)[./]/;
const ROUTE_PARAMETER = /\[(\w+)\]/;

function selectLogin(filePath: string): RouteLogin {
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

function getUrlPattern({ pattern }: AppRoute): string {
  return pattern + (QUERY_BY_PATTERN[pattern] ?? '');
}

export function buildRouteUrl(route: AppRoute, parameterValue: string): string {
  return getUrlPattern(route).replace(new RegExp(ROUTE_PARAMETER, 'g'), parameterValue);
}

/** Replaces each parameter in `pattern` with an id from the demo data. */
async function resolvePattern(pattern: string, apiUrl: string): Promise<string> {
  const parameter = pattern.match(ROUTE_PARAMETER)?.[1];
  if (!parameter) return pattern;
  const listPath = LIST_PATH_BY_PARAMETER[parameter];
  if (!listPath) throw new Error(`LIST_PATH_BY_PARAMETER has no entry for ${parameter}`);
  const login = listPath.startsWith('/staff') ? 'admin' : 'guardian';
  const api = new ApiClient(apiUrl, getLoginIdentifier(login));
  const { items } = await api.get(await resolvePattern(listPath, apiUrl));
  // Only its author can open a post's edit route.
  const { id: userId } = await api.get('/me');
  const item = items.find(({ author }: any) => author?.id === userId) ?? items[0];
  if (!item) throw new Error(`GET ${listPath} returned no item for ${pattern}`);
  return resolvePattern(pattern.replace(ROUTE_PARAMETER, item.id), apiUrl);
}

/** Returns the route's URL in the demo data. Throws if its parameter has no value there. */
export async function resolveRouteUrl(route: AppRoute, apiUrl: string): Promise<string> {
  return resolvePattern(getUrlPattern(route), apiUrl);
}
