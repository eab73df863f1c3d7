import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContentMenu } from '@/components/moderation/ContentMenu';
import { Badge, DogAvatar, Row, Stack, Text } from '@/components/ui';
import { useIsLargeText } from '@/design';
import type { PostResponse } from '@/network/generated';

import { AuthorLine, useContentAge } from './AuthorLine';

interface PostHeaderProps {
  post: PostResponse;
  onRemoved?: () => void;
}

/** Leads with the dog on Today's Friends, and with the author on the board. */
export function PostHeader({ post, onRemoved }: PostHeaderProps) {
  const { t } = useTranslation('community');
  const router = useRouter();
  const age = useContentAge(post);
  const { author, dog } = post;
  const menu = (
    <ContentMenu
      key={post.id}
      content={{ kind: 'post', id: post.id }}
      author={author}
      onEdit={() => router.push(`/posts/${post.id}/edit`)}
      onRemoved={onRemoved}
    />
  );
  const isLargeText = useIsLargeText();
  if (!dog) return <AuthorLine content={post} trailing={menu} />;

  const name = author.displayName;
  return (
    <Row gap="md">
      <DogAvatar dog={dog} />
      <Stack gap="none" flex>
        <Row wrap={isLargeText}>
          <Text variant="subheading" numberOfLines={1}>
            {dog.name}
          </Text>
          {post.isVisitorPost && (
            <View>
              <Badge tone="warning" icon="paw" label={t('friends.visitor')} />
            </View>
          )}
        </Row>
        <Text variant="caption">
          {post.isVisitorPost ? t('friends.teacher', { name }) : name} · {age}
        </Text>
      </Stack>
      {menu}
    </Row>
  );
}
