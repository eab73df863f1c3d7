import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface CursorPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Cursor = string | undefined;

interface CursorListOptions<Item> extends Omit<
  UseInfiniteQueryOptions<CursorPage<Item>, Error, Item[], QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam' | 'select'
> {
  /** Calls the generated SDK function; `cursor` is undefined for the first page. */
  fetchPage: (cursor: Cursor) => Promise<{ data: CursorPage<Item> }>;
}

export type CursorList<Item> = UseInfiniteQueryResult<Item[]> & {
  /** For a list's `onEndReached`. */
  loadMore: () => void;
};

function flattenPages<Item>({ pages }: InfiniteData<CursorPage<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** An infinite query over an `{items, nextCursor}` endpoint, whose `data` is the items so far. */
export function useCursorList<Item>({
  fetchPage,
  ...options
}: CursorListOptions<Item>): CursorList<Item> {
  const query = useInfiniteQuery({
    ...options,
    queryFn: async ({ pageParam }) => (await fetchPage(pageParam ?? undefined)).data,
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
  });

  function loadMore(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...query, loadMore };
}
