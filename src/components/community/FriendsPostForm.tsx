import type { ReactNode } from 'react';

import { NavigationHeader } from '@/components/navigation';
import { QueryView, ScrollScreen, SkeletonForm, type QueryState } from '@/components/ui';

import type { DogOption } from './PostDogField';
import { PostForm } from './PostForm';

interface FriendsPostFormProps {
  title: string;
  dogsQuery: QueryState<DogOption[]>;
  /** Shown when there is no dog to post. */
  empty: ReactNode;
}

export function FriendsPostForm({ title, dogsQuery, empty }: FriendsPostFormProps) {
  if (dogsQuery.data?.length)
    return <PostForm title={title} board="friends" dogs={dogsQuery.data} />;
  return (
    <ScrollScreen
      header={<NavigationHeader title={title} fallbackHref="/community" />}
      onRefresh={dogsQuery.refetch}
    >
      <QueryView query={dogsQuery} skeleton={<SkeletonForm fieldCount={3} />}>
        {() => empty}
      </QueryView>
    </ScrollScreen>
  );
}
