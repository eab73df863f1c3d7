import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useLanguage } from '@/i18n/useLanguage';
import { listBreeds } from '@/network/generated';
import { persistentQueryOptions } from '@/query/persistence';

const STALE_TIME_MS = 24 * 60 * 60 * 1000;
const BREED_CODE = /^[a-z_]+$/;

export function useBreedList() {
  return useQuery({
    queryKey: ['breeds'],
    queryFn: async () => (await listBreeds()).data.items,
    staleTime: STALE_TIME_MS,
    ...persistentQueryOptions,
  });
}

/** Returns a function that translates a breed code and leaves free text unchanged. */
export function useFormatBreed(): (breed: string) => string {
  const language = useLanguage();
  const { data: breeds } = useBreedList();
  return useCallback(
    (breed) => {
      // A code cannot be told from free text until the catalogue has loaded.
      if (!breeds) return BREED_CODE.test(breed) ? '' : breed;
      return breeds.find(({ code }) => code === breed)?.names[language] ?? breed;
    },
    [breeds, language],
  );
}
