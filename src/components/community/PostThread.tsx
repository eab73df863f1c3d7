import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationHeader, useGoBack } from '@/components/navigation';
import {
  Card,
  EmptyState,
  PagedList,
  Screen,
  SectionHeader,
  SkeletonList,
  Stack,
  Text,
} from '@/components/ui';
import { useCommentList } from '@/hooks/comments';
import type { CommentResponse, PostResponse } from '@/network/generated';

import { CommentComposer } from './CommentComposer';
import { CommentEditSheet } from './CommentEditSheet';
import { CommentListItem } from './CommentListItem';
import { ImageCarousel } from './ImageCarousel';
import { PostHeader } from './PostHeader';
import { PostReactions } from './PostReactions';

interface PostThreadProps {
  post: PostResponse;
  refetchPost: () => unknown;
}

/** A post in full, its comments and the composer. */
export function PostThread({ post, refetchPost }: PostThreadProps) {
  const { t } = useTranslation('community');
  const goBack = useGoBack('/community');
  const comments = useCommentList(post.id);
  const listRef = useRef<FlashListRef<CommentResponse>>(null);
  const [editedComment, setEditedComment] = useState<CommentResponse>();
  const [sentCommentId, setSentCommentId] = useState<string>();
  const listedSentCommentId = comments.data?.find(({ id }) => id === sentCommentId)?.id;

  useEffect(() => {
    if (listedSentCommentId) listRef.current?.scrollToEnd();
  }, [listedSentCommentId]);

  const title = t(post.board === 'friends' ? 'friends.title' : 'board.title');
  return (
    <Screen
      header={<NavigationHeader title={title} fallbackHref="/community" />}
      footer={<CommentComposer postId={post.id} onSent={setSentCommentId} />}
    >
      <PagedList
        ref={listRef}
        query={{ ...comments, refetch: () => Promise.all([refetchPost(), comments.refetch()]) }}
        data={comments.data}
        gap="sm"
        keyExtractor={({ id }) => id}
        skeleton={<SkeletonList rowCount={2} />}
        empty={<EmptyState compact picture="chat" message={t('comments.empty')} />}
        ListHeaderComponent={
          <Stack gap="xl">
            <Card>
              <PostHeader post={post} onRemoved={goBack} />
              {post.body !== '' && <Text selectable>{post.body}</Text>}
              <ImageCarousel key={post.editedAt} images={post.images} />
              <PostReactions post={post} />
            </Card>
            <SectionHeader title={t('comments.count', { count: post.commentCount })} />
          </Stack>
        }
        renderItem={({ item: comment }) => (
          <CommentListItem
            comment={comment}
            isByPostAuthor={comment.author.id === post.author.id}
            onEdit={setEditedComment}
          />
        )}
      />
      {editedComment && (
        <CommentEditSheet comment={editedComment} onClose={() => setEditedComment(undefined)} />
      )}
    </Screen>
  );
}
