import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FriendsPostForm } from '@/components/community/FriendsPostForm';
import { PostForm } from '@/components/community/PostForm';
import { EmptyState } from '@/components/ui';
import { useDogList } from '@/hooks/dogs';

export default function NewPostRoute() {
  const { t } = useTranslation('community');
  const router = useRouter();
  const { board } = useLocalSearchParams<{ board?: string }>();
  const dogsQuery = useDogList();
  if (board !== 'friends') return <PostForm title={t('form.newTitle')} board="community" />;
  return (
    <FriendsPostForm
      title={t('friends.write')}
      dogsQuery={dogsQuery}
      empty={
        <EmptyState
          picture="dog"
          message={t('form.noDogs')}
          action={{ label: t('form.addDog'), onPress: () => router.push('/dogs/new') }}
        />
      }
    />
  );
}
