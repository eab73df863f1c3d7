import { createComment, listComments, updateComment } from '@/network/generated';

import { postKeys } from './posts';
import { useApiMutation } from './useApiMutation';
import { useCursorList } from './useCursorList';

const COMMENT_PAGE_SIZE = 100;

export function useCommentList(postId: string) {
  return useCursorList({
    queryKey: postKeys.comments(postId),
    fetchPage: (cursor) =>
      listComments({ path: { post_id: postId }, query: { cursor, limit: COMMENT_PAGE_SIZE } }),
    staleTime: 0,
  });
}

export function useCreateComment(postId: string) {
  return useApiMutation({
    mutationFn: async (body: string, { headers }) =>
      (await createComment({ path: { post_id: postId }, body: { body }, headers })).data,
    invalidates: [postKeys.all],
  });
}

export function useUpdateComment(postId: string, commentId: string) {
  return useApiMutation({
    mutationFn: (body: string, { headers }) =>
      updateComment({ path: { comment_id: commentId }, body: { body }, headers }),
    invalidates: [postKeys.comments(postId)],
  });
}
