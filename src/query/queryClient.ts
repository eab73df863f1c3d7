import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 10_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // With `networkMode: 'always'` an offline request fails instead of pausing, so that a screen
    // without cached data shows an error with Retry rather than an endless skeleton.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: STALE_TIME_MS,
    },
    mutations: { networkMode: 'always' },
  },
});
