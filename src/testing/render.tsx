import { render, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/components/root/AppProviders';
import { AdapterContext } from '@/device/AdapterContext';
import type { Adapters } from '@/device/adapters';
import type { UserResponse } from '@/network/generated';
import { setCurrentUser } from '@/query/currentUserQuery';
import { setSession } from '@/stores/sessionStore';

import { buildSession, buildUser } from './builders';
import { mockApi } from './mockApi';
import { createInMemoryTokenStorage, createTestAdapters } from './testAdapters';

/** A Monday morning at the venue. */
export const START_TIME = '2027-03-01T09:00:00+09:00';

interface RenderOptions {
  /** The signed-in user; null renders the app signed out. */
  user?: UserResponse | null;
  adapters?: Partial<Adapters>;
  /** The time at which Jest's fake timers start. */
  now?: string;
}

function setUpApp({ user = buildUser(), adapters, now = START_TIME }: RenderOptions): Adapters {
  jest.useFakeTimers({ now: new Date(now) });
  const session = user && buildSession(user.id);
  if (user) {
    mockApi('GET /me', user);
    setSession(session);
    setCurrentUser(user);
  }
  const tokenStorage = createInMemoryTokenStorage(session && JSON.stringify(session));
  return createTestAdapters({ tokenStorage, ...adapters });
}

/** Starts the whole app at `url`. Returns its adapters and the router's `getPathname` and so on. */
export async function renderRoute(url: string, options: RenderOptions = {}) {
  const adapters = setUpApp(options);
  const view = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AdapterContext value={adapters}>{children}</AdapterContext>,
  });
  await waitFor(() => expect(adapters.crashReporter.setEnabled).toHaveBeenCalled());
  return Object.assign(view, { adapters });
}

/** Returns the app's providers, without a router, as a `wrapper` for `render` or `renderHook`. */
export function createWrapper(options: RenderOptions = {}) {
  const adapters = setUpApp(options);
  return function Wrapper({ children }: PropsWithChildren) {
    return (
      <AdapterContext value={adapters}>
        <SafeAreaProvider>
          <AppProviders>{children}</AppProviders>
        </SafeAreaProvider>
      </AdapterContext>
    );
  };
}

export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  return render(element, { wrapper: createWrapper(options) });
}
