import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getDog, listDogs, type DogResponse } from '@/network/generated';
import { persistentQueryOptions } from '@/query/persistence';

export const dogKeys = {
  all: ['dogs'] as const,
  list: ['dogs', 'list'] as const,
  detail: (dogId: string) => ['dogs', 'detail', dogId] as const,
};

/** The user's real dogs: their own, then those shared with them. */
export function useDogList() {
  return useQuery({
    queryKey: dogKeys.list,
    queryFn: async () => (await listDogs()).data.items,
    ...persistentQueryOptions,
  });
}

/** One dog, for its members and for staff. It starts from the cached list, also offline. */
export function useDog(dogId: string) {
  const queryClient = useQueryClient();
  const listState = queryClient.getQueryState<DogResponse[]>(dogKeys.list);
  return useQuery({
    queryKey: dogKeys.detail(dogId),
    queryFn: async () => (await getDog({ path: { dog_id: dogId } })).data,
    initialData: listState?.data?.find((dog) => dog.id === dogId),
    initialDataUpdatedAt: listState?.isInvalidated ? 0 : listState?.dataUpdatedAt,
  });
}
