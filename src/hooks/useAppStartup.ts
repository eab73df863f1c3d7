import { useEffect, useLayoutEffect, useState } from 'react';

import { useAdapters } from '@/device/AdapterContext';
import { startConnectivityMonitor } from '@/services/connectivity';
import { startApplyingPreferences } from '@/services/preferences';
import { restoreSession, startSessionPersistence } from '@/services/sessionPersistence';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { configureValidationMessages } from '@/validation/defaultMessages';

configureValidationMessages();

/** Restores the stored preferences, session and cache. Returns true once they are loaded. */
export function useAppStartup(): boolean {
  const adapters = useAdapters();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => startConnectivityMonitor(), []);

  useEffect(() => {
    void Promise.all([
      usePreferencesStore.persist.rehydrate(),
      restoreSession(adapters.tokenStorage),
    ]).then(() => setIsRestored(true));
  }, [adapters]);

  // A layout effect runs before the first screen is painted and before its effects.
  useLayoutEffect(() => {
    if (!isRestored) return;
    const stopApplyingPreferences = startApplyingPreferences(adapters.systemSettings);
    const stopSessionPersistence = startSessionPersistence(adapters.tokenStorage);
    return () => {
      stopApplyingPreferences();
      stopSessionPersistence();
    };
  }, [adapters, isRestored]);

  return isRestored;
}
