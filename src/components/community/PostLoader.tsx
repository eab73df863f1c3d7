import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/navigation';
import { QueryLoader } from '@/components/ui';
import { usePostById } from '@/hooks/posts';
import type { PostResponse } from '@/network/generated';

import { PostListSkeleton } from './PostListSkeleton';

interface PostLoaderProps {
  postId: string;
  skeleton?: ReactNode;
  /** Renders the whole screen once the post is loaded. */
  children: (post: PostResponse, refetch: () => unknown) => ReactNode;
}

export function PostLoader({ postId, skeleton, children }: PostLoaderProps) {
  const { t } = useTranslation('community');
  const query = usePostById(postId);
  return (
    <QueryLoader
      query={query}
      header={<NavigationHeader title={t('kind.post')} fallbackHref="/community" />}
      skeleton={skeleton ?? <PostListSkeleton />}
    >
      {(post) => children(post, query.refetch)}
    </QueryLoader>
  );
}
