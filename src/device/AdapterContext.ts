import { createContext, use } from 'react';

import type { Adapters } from './adapters';

export const AdapterContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdapterContext);
  if (!adapters) throw new Error('useAdapters must be called inside AdapterContext');
  return adapters;
}
