import type {
  Author,
  CommentResponse,
  PostResponse,
  ReportedContentResponse,
} from '@/network/generated';

export function buildAuthor(overrides: Partial<Author> = {}): Author {
  return { id: 'user-2', displayName: 'Seoyeon', isStaff: false, ...overrides };
}

export function buildPost(overrides: Partial<PostResponse> = {}): PostResponse {
  return {
    id: 'post-1',
    board: 'community',
    authorId: 'user-2',
    author: buildAuthor(),
    dogId: null,
    dog: null,
    hidden: false,
    isVisitorPost: false,
    body: 'Any tips for a first bath?',
    imageKeys: [],
    images: [],
    likeCount: 2,
    isLiked: false,
    commentCount: 0,
    createdAt: '2027-02-28T23:30:00Z',
    editedAt: null,
    ...overrides,
  };
}

export function buildComment(overrides: Partial<CommentResponse> = {}): CommentResponse {
  return {
    id: 'comment-1',
    postId: 'post-1',
    authorId: 'user-2',
    author: buildAuthor(),
    body: 'Use warm water.',
    createdAt: '2027-02-28T23:45:00Z',
    editedAt: null,
    ...overrides,
  };
}

export function buildReportedContent(
  overrides: Partial<ReportedContentResponse> = {},
): ReportedContentResponse {
  return {
    id: 'post-1',
    kind: 'post',
    author: buildAuthor(),
    isAuthorSuspended: false,
    body: 'Buy now',
    images: [],
    hidden: true,
    reasons: ['spam', 'spam', 'Asks for money'],
    createdAt: '2027-02-28T23:30:00Z',
    ...overrides,
  };
}
