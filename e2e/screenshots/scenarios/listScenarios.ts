import { hasRouteParameter, listAppRoutes, type AppRoute } from '../../support/routeCatalog';

import { ACCOUNT_ROUTES } from './accountRoutes';
import type { Account, RouteDefinition, RouteTable, Scenario, ScreenState } from './definitions';
import { GUARDIAN_ROUTES } from './guardianRoutes';
import { STAFF_ROUTES } from './staffRoutes';

const ROUTE_TABLE: RouteTable = { ...ACCOUNT_ROUTES, ...GUARDIAN_ROUTES, ...STAFF_ROUTES };

export interface RouteScenario extends Scenario {
  route: AppRoute;
  account: Account;
  isServerTranslated: boolean;
  /** The caption on a contact sheet. It is unique within a state. */
  label: string;
}

function listDerivedStates(route: AppRoute, { isStatic }: RouteDefinition): ScreenState[] {
  const states: ScreenState[] = ['content', 'large-text'];
  if (!isStatic) states.push('loading', 'error');
  if (route.login !== 'none') states.push('offline');
  if (hasRouteParameter(route)) states.push('gone');
  return states;
}

function getDefaultAccount({ login }: AppRoute, state: ScreenState): Account {
  if (state !== 'empty') return login;
  return login === 'admin' ? 'emptyAdmin' : 'emptyGuardian';
}

function listRouteScenarios(route: AppRoute): RouteScenario[] {
  const definition = ROUTE_TABLE[route.pattern];
  if (!definition) throw new Error(`e2e/screenshots/scenarios has no entry for ${route.pattern}`);
  const derivedScenarios = listDerivedStates(route, definition).map((state) => ({ state }));
  return [...derivedScenarios, ...(definition.scenarios ?? [])].map((scenario: Scenario) => ({
    ...scenario,
    route,
    account: scenario.account ?? getDefaultAccount(route, scenario.state),
    isServerTranslated: definition.isServerTranslated ?? false,
    label: [route.pattern, scenario.name].filter(Boolean).join(' '),
  }));
}

/** Throws when the route files and the route tables do not list the same routes. */
export function listScenarios(): RouteScenario[] {
  const routes = listAppRoutes();
  const patterns = routes.map(({ pattern }) => pattern);
  const stalePatterns = Object.keys(ROUTE_TABLE).filter((pattern) => !patterns.includes(pattern));
  if (stalePatterns.length > 0) throw new Error(`app/ has no route ${stalePatterns.join(', ')}`);
  return routes.flatMap(listRouteScenarios);
}
