import { useFormatBreed } from '@/hooks/breeds';
import { useFormatters } from '@/i18n/useFormatters';
import type { DogSummary } from '@/network/generated';

/** Returns a function that gives "Shiba · 10.4 kg". */
export function useDescribeDog(): (dog: DogSummary) => string {
  const formatBreed = useFormatBreed();
  const { formatWeight } = useFormatters();
  return ({ breed, weightKg }) =>
    [formatBreed(breed), weightKg && formatWeight(weightKg)].filter(Boolean).join(' · ');
}
