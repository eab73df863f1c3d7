import { useLocalSearchParams } from 'expo-router';

import { PostLoader } from '@/components/community/PostLoader';
import { PostThread } from '@/components/community/PostThread';

export default function PostRoute() {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  return (
    <PostLoader postId={postId}>
      {(post, refetch) => <PostThread post={post} refetchPost={refetch} />}
    </PostLoader>
  );
}
