import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AdapterContext } from '@/device/AdapterContext';
import type { Adapters } from '@/device/adapters';
import { setApiUrl } from '@/network/apiClient';

/** Registers the root component, which runs on `adapters` against the server at `apiUrl`. */
export function registerApp(adapters: Adapters, apiUrl: string): void {
  setApiUrl(apiUrl);
  void preventAutoHideAsync();

  function App() {
    return (
      <AdapterContext value={adapters}>
        <ExpoRoot context={require.context('../app')} />
      </AdapterContext>
    );
  }

  registerRootComponent(App);
}
