import type { ReactNode } from 'react';

import { NavigationHeader } from '@/components/navigation';
import { isUnavailableError, QueryView, ScrollScreen } from '@/components/ui';
import { useDog } from '@/hooks/dogs';
import type { DogResponse } from '@/network/generated';

interface DogLoaderProps {
  dogId: string;
  title: string;
  children: (dog: DogResponse, refetch: () => unknown) => ReactNode;
}

/** Shows a screen with the loading, error or unavailable state until `children` can render one. */
export function DogLoader({ dogId, title, children }: DogLoaderProps) {
  const query = useDog(dogId);
  if (query.data && !isUnavailableError(query.error)) return children(query.data, query.refetch);
  return (
    <ScrollScreen header={<NavigationHeader title={title} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </ScrollScreen>
  );
}
