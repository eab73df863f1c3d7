import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { anonymousClient } from '@/network/apiClient';

const PROBE_INTERVAL_MS = 3_000;
const PROBE_TIMEOUT_MS = 10_000;

/** Requests /health while offline. The client's interceptors record the outcome. */
function probeServer(): void {
  if (onlineManager.isOnline() || !focusManager.isFocused()) return;
  anonymousClient.get('/health', { timeout: PROBE_TIMEOUT_MS }).catch(() => undefined);
}

/** Keeps TanStack Query's online and focus state current. Returns a function that stops it. */
export function startConnectivityMonitor(): () => void {
  // NetInfo's own reachability check polls a third-party address; `probeServer` replaces it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else probeServer();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    probeServer();
  });
  const intervalId = setInterval(probeServer, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
    clearInterval(intervalId);
  };
}
