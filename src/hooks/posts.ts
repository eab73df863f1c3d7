import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import * as api from '@/network/generated';

import { useApiMutation } from './useApiMutation';
import { useCursorList } from './useCursorList';

export const postKeys = {
  all: ['posts'] as const,
  lists: ['posts', 'list'] as const,
  list: (board: api.Board, searchText: string) => ['posts', 'list', board, searchText] as const,
  detail: (postId: string) => ['posts', 'detail', postId] as const,
  comments: (postId: string) => ['posts', 'comments', postId] as const,
  like: (postId: string) => ['posts', 'like', postId] as const,
  visitorDogs: ['posts', 'visitorDogs'] as const,
  reports: ['posts', 'reports'] as const,
  blockedUsers: ['posts', 'blockedUsers'] as const,
  suspendedUsers: ['posts', 'suspendedUsers'] as const,
};

type PostPages = InfiniteData<api.PostPage>;

function findListedPost(queryClient: QueryClient, postId: string): api.PostResponse | undefined {
  return queryClient
    .getQueriesData<PostPages>({ queryKey: postKeys.lists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((post) => post.id === postId);
}

function setCachedLike(queryClient: QueryClient, postId: string, isLiked: boolean): void {
  function applyLike(post: api.PostResponse): api.PostResponse {
    if (post.id !== postId || post.isLiked === isLiked) return post;
    return { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
  }
  queryClient.setQueryData<api.PostResponse>(
    postKeys.detail(postId),
    (post) => post && applyLike(post),
  );
  queryClient.setQueriesData<PostPages>(
    { queryKey: postKeys.lists },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(applyLike) })),
      },
  );
}

export function usePostList(board: api.Board, searchText = '') {
  return useCursorList({
    queryKey: postKeys.list(board, searchText),
    fetchPage: (cursor) => api.listPosts({ query: { board, search: searchText, cursor } }),
  });
}

/** Starts from a cached list, if one has the post. */
export function usePostById(postId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: postKeys.detail(postId),
    queryFn: async () => (await api.getPost({ path: { post_id: postId } })).data,
    initialData: () => findListedPost(queryClient, postId),
    staleTime: 0,
  });
}

export function useVisitorDogList() {
  return useQuery({
    queryKey: postKeys.visitorDogs,
    queryFn: async () => (await api.listVisitorDogs()).data.items,
    staleTime: 0,
  });
}

/** Creates a post, or updates the one with `postId`. */
export function useSavePost(postId?: string) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: async (body: api.PostCreate, { headers }) => {
      const response = postId
        ? await api.updatePost({ path: { post_id: postId }, body, headers })
        : await api.createPost({ body, headers });
      return response.data;
    },
    onSuccess: (post) => queryClient.setQueryData(postKeys.detail(post.id), post),
    invalidates: [postKeys.lists],
  });
}

/** Shows the change at once, and rolls it back on a failure. */
export function useSetPostLike(postId: string) {
  const queryClient = useQueryClient();
  const mutationKey = postKeys.like(postId);
  return useApiMutation({
    mutationKey,
    // Rapid taps reach the server in order.
    scope: { id: postId },
    // Both calls are idempotent, so they need no idempotency key.
    mutationFn: (isLiked: boolean) =>
      (isLiked ? api.likePost : api.unlikePost)({ path: { post_id: postId } }),
    onMutate: (isLiked) => setCachedLike(queryClient, postId, isLiked),
    // A success is applied again, as a concurrent refetch may have overwritten it.
    onSettled: (_response, error, isLiked) => {
      const isLastTap = queryClient.isMutating({ mutationKey }) === 1;
      if (isLastTap) setCachedLike(queryClient, postId, error ? !isLiked : isLiked);
    },
  });
}
