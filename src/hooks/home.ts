import { useQuery } from '@tanstack/react-query';

import { getHome } from '@/network/generated';
import { persistentQueryOptions } from '@/query/persistence';

export const homeKeys = {
  all: ['home'] as const,
};

export function useHome() {
  return useQuery({
    queryKey: homeKeys.all,
    queryFn: async () => (await getHome()).data,
    ...persistentQueryOptions,
  });
}
