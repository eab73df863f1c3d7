import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PostForm } from '@/components/community/PostForm';
import { PostLoader } from '@/components/community/PostLoader';
import { SkeletonForm } from '@/components/ui';

export default function EditPostRoute() {
  const { t } = useTranslation('community');
  const { postId } = useLocalSearchParams<{ postId: string }>();
  return (
    <PostLoader postId={postId} skeleton={<SkeletonForm fieldCount={2} />}>
      {(post) => <PostForm title={t('form.editTitle')} board={post.board} post={post} />}
    </PostLoader>
  );
}
