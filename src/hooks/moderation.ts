import * as api from '@/network/generated';

import { postKeys } from './posts';
import { useApiMutation } from './useApiMutation';
import { useCursorList } from './useCursorList';

/** A post or a comment. */
export interface ContentReference {
  kind: api.ContentKind;
  id: string;
}

const invalidates = [postKeys.all];

export function useReportContent({ kind, id }: ContentReference) {
  return useApiMutation({
    mutationFn: (reason: string, { headers }) =>
      kind === 'post'
        ? api.reportPost({ path: { post_id: id }, body: { reason }, headers })
        : api.reportComment({ path: { comment_id: id }, body: { reason }, headers }),
    invalidates,
  });
}

export function useDeleteContent({ kind, id }: ContentReference) {
  return useApiMutation({
    mutationFn: (_variables: void, { headers }) =>
      kind === 'post'
        ? api.deletePost({ path: { post_id: id }, headers })
        : api.deleteComment({ path: { comment_id: id }, headers }),
    invalidates,
  });
}

export function useRestoreContent({ kind, id }: ContentReference) {
  return useApiMutation({
    mutationFn: (_variables: void, { headers }) =>
      kind === 'post'
        ? api.restorePost({ path: { post_id: id }, headers })
        : api.restoreComment({ path: { comment_id: id }, headers }),
    invalidates,
  });
}

export function useReportedContentList() {
  return useCursorList({
    queryKey: postKeys.reports,
    fetchPage: (cursor) => api.listReportedContent({ query: { cursor } }),
    staleTime: 0,
  });
}

export function useBlockedUserList() {
  return useCursorList({
    queryKey: postKeys.blockedUsers,
    fetchPage: (cursor) => api.listBlockedUsers({ query: { cursor } }),
  });
}

export function useSetUserBlocked(userId: string) {
  return useApiMutation({
    mutationFn: (isBlocked: boolean, { headers }) =>
      (isBlocked ? api.blockUser : api.unblockUser)({ path: { user_id: userId }, headers }),
    invalidates,
  });
}

export function useSuspendedUserList() {
  return useCursorList({
    queryKey: postKeys.suspendedUsers,
    fetchPage: (cursor) => api.listSuspendedUsers({ query: { cursor } }),
  });
}

export function useSetUserSuspended(userId: string) {
  return useApiMutation({
    mutationFn: (isSuspended: boolean, { headers }) =>
      (isSuspended ? api.suspendUser : api.liftSuspension)({ path: { user_id: userId }, headers }),
    invalidates: [postKeys.reports, postKeys.suspendedUsers],
  });
}
