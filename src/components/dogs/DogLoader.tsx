import type { ReactNode } from 'react';

import { NavigationHeader } from '@/components/navigation';
import { QueryLoader } from '@/components/ui';
import { useDog } from '@/hooks/dogs';
import type { DogResponse } from '@/network/generated';

interface DogLoaderProps {
  dogId: string;
  title: string;
  skeleton: ReactNode;
  children: (dog: DogResponse, refetch: () => unknown) => ReactNode;
}

/** Shows a screen with the loading, error or unavailable state until `children` can render one. */
export function DogLoader({ dogId, title, skeleton, children }: DogLoaderProps) {
  const query = useDog(dogId);
  return (
    <QueryLoader query={query} header={<NavigationHeader title={title} />} skeleton={skeleton}>
      {(dog) => children(dog, query.refetch)}
    </QueryLoader>
  );
}
