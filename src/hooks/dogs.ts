import { useQuery, useQueryClient } from '@tanstack/react-query';

import { ApiError } from '@/network/apiError';
import {
  createDog,
  deleteDog,
  getDog,
  listDogs,
  updateDog,
  type DogCreate,
  type DogDetail,
  type DogResponse,
  type DogUpdate,
} from '@/network/generated';
import { persistentQueryOptions } from '@/query/persistence';

import { ALL_QUERY_KEYS, useApiMutation } from './useApiMutation';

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

/** Whether the user follows dogs as a family member and owns none, and so cannot book. */
export function useIsFamilyOnly(): boolean {
  const dogs = useDogList().data ?? [];
  return dogs.length > 0 && dogs.every((dog) => dog.role === 'family');
}

/** A virtual dog has no profile or gallery, so their screens treat it as not found. */
function toRealDog({ weightKg, sizeClass, ...dog }: DogDetail): DogResponse {
  if (weightKg === null || sizeClass === null) throw new ApiError('not_found', 404);
  return { ...dog, weightKg, sizeClass };
}

/** One real dog, for its members and for staff. It starts from the cached list, also offline. */
export function useDog(dogId: string) {
  const queryClient = useQueryClient();
  const listState = queryClient.getQueryState<DogResponse[]>(dogKeys.list);
  return useQuery({
    queryKey: dogKeys.detail(dogId),
    queryFn: async () => toRealDog((await getDog({ path: { dog_id: dogId } })).data),
    initialData: listState?.data?.find((dog) => dog.id === dogId),
    initialDataUpdatedAt: listState?.isInvalidated ? 0 : listState?.dataUpdatedAt,
  });
}

/** A dog is embedded in most other resources, so a change refetches every query. */
const DOG_DEPENDENT_KEYS = ALL_QUERY_KEYS;

function useStoreDog() {
  const queryClient = useQueryClient();
  return function storeDog(dog: DogResponse): void {
    queryClient.setQueryData(dogKeys.detail(dog.id), dog);
  };
}

export function useCreateDog() {
  return useApiMutation({
    mutationFn: async (body: DogCreate, { headers }) =>
      toRealDog((await createDog({ body, headers })).data),
    onSuccess: useStoreDog(),
    invalidates: DOG_DEPENDENT_KEYS,
  });
}

export function useUpdateDog(dogId: string) {
  return useApiMutation({
    mutationFn: async (body: DogUpdate, { headers }) =>
      toRealDog((await updateDog({ path: { dog_id: dogId }, body, headers })).data),
    onSuccess: useStoreDog(),
    invalidates: DOG_DEPENDENT_KEYS,
  });
}

export function useDeleteDog(dogId: string) {
  return useApiMutation({
    mutationFn: (_: void, { headers }) => deleteDog({ path: { dog_id: dogId }, headers }),
    invalidates: DOG_DEPENDENT_KEYS,
  });
}
