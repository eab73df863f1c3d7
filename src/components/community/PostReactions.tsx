import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import { durationsMs, playHaptic, sizes, spacing } from '@/design';
import { useSetPostLike } from '@/hooks/posts';
import type { PostResponse } from '@/network/generated';

const LIKE_PEAK_SCALE = 1.35;

function LikeToggle({ post }: { post: PostResponse }) {
  const { t } = useTranslation('community');
  const setLike = useSetPostLike(post.id);
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const color = post.isLiked ? 'danger' : 'textSecondary';

  function toggleLike() {
    const timing = { duration: durationsMs.fast };
    scale.set(withSequence(withTiming(LIKE_PEAK_SCALE, timing), withTiming(1, timing)));
    playHaptic('selection');
    setLike.mutate(!post.isLiked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={post.isLiked}
      aria-label={t('likeLabel', { count: post.likeCount })}
      onPress={toggleLike}
      style={styles.control}
    >
      <Animated.View style={heartStyle}>
        <Icon
          name={post.isLiked ? 'heart' : 'heart-outline'}
          size={sizes.iconLarge}
          color={color}
        />
      </Animated.View>
      <Text variant="bodyStrong" color={color}>
        {post.likeCount}
      </Text>
    </Touchable>
  );
}

interface PostReactionsProps {
  post: PostResponse;
  /** Omit it where the comments are already shown. */
  onOpenComments?: () => void;
}

export function PostReactions({ post, onOpenComments }: PostReactionsProps) {
  const { t } = useTranslation('community');
  return (
    <Row gap="md" style={styles.bar}>
      <LikeToggle key={post.id} post={post} />
      {onOpenComments && (
        <Touchable
          aria-label={t('comments.count', { count: post.commentCount })}
          onPress={onOpenComments}
          style={styles.control}
        >
          <Icon name="chatbubble-outline" color="textSecondary" />
          <Text variant="bodyStrong" color="textSecondary">
            {post.commentCount}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -spacing.sm },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
