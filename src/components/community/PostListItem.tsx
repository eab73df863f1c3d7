import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, RemoteImage, Text, Touchable } from '@/components/ui';
import { radius, sizes, spacing } from '@/design';
import type { PostResponse, StoredImage } from '@/network/generated';

import { ImageCarousel } from './ImageCarousel';
import { PostHeader } from './PostHeader';
import { PostReactions } from './PostReactions';

const PREVIEW_LINE_COUNT = 4;

function ImagePreview({ images }: { images: StoredImage[] }) {
  const [image] = images;
  if (!image) return null;
  return (
    <View>
      <RemoteImage url={image.thumbnailUrl} thumbhash={image.thumbhash} style={styles.thumbnail} />
      {images.length > 1 && (
        <View style={styles.imageCount}>
          <Badge tone="overlay" label={`+${images.length - 1}`} />
        </View>
      )}
    </View>
  );
}

/** Today's Friends leads with large photos; the board leads with the text. */
export const PostListItem = memo(function PostListItem({ post }: { post: PostResponse }) {
  const { t } = useTranslation('community');
  const router = useRouter();
  const openPost = () => router.push(`/posts/${post.id}`);
  const hasCarousel = post.board === 'friends' || post.body === '';
  return (
    <Card>
      <PostHeader post={post} />
      {hasCarousel && <ImageCarousel key={post.images[0]?.key} images={post.images} />}
      {post.body !== '' && (
        <Touchable accessibilityHint={t('openPost')} onPress={openPost} style={styles.preview}>
          <Text flex numberOfLines={PREVIEW_LINE_COUNT} style={styles.body}>
            {post.body}
          </Text>
          {!hasCarousel && <ImagePreview images={post.images} />}
        </Touchable>
      )}
      <PostReactions post={post} onOpenComments={openPost} />
    </Card>
  );
});

const THUMBNAIL_SIZE = sizes.avatarLarge - spacing.md;

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    // Extends one line of text to a full touch target.
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  body: { minWidth: 0 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.chip },
  imageCount: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
