import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sizes, spacing, type SpacingName } from '@/design';
import { getErrorMessage } from '@/network/errorMessage';

import { Notice } from './Notice';
import { Spinner } from './Progress';
import { CONTENT_BOTTOM_PADDING, useBottomInset } from './Screen';
import { isUnavailableError, QueryView, type QueryState } from './StateViews';
import { useRefreshControl } from './useRefreshControl';

/** A `useQuery` or `useInfiniteQuery` result. */
interface ListQueryState extends QueryState<unknown> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => unknown;
}

interface PagedListProps<Item> extends FlashListProps<Item> {
  query: ListQueryState;
  /** Shown when the query succeeded and `data` has no items. */
  empty: ReactNode;
  skeleton?: ReactNode;
  gap?: SpacingName;
  /** Use the smaller error view. Defaults to true when `ListHeaderComponent` is set. */
  compact?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList with gutters, pull to refresh, paging and every query state. Use inside `Screen`. */
export function PagedList<Item>({
  query,
  data,
  empty,
  skeleton,
  gap = 'md',
  ListHeaderComponent,
  compact = Boolean(ListHeaderComponent),
  renderItem,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const paddingBottom = CONTENT_BOTTOM_PADDING + useBottomInset();
  const fetchNextPage = () => query.fetchNextPage?.({ cancelRefetch: false });

  const nextPageError = query.isFetchNextPageError ? (
    <Notice
      tone="danger"
      message={getErrorMessage(query.error)}
      action={{ label: t('actions.retry'), onPress: fetchNextPage }}
    />
  ) : null;

  return (
    <FlashList
      data={isUnavailableError(query.error) ? [] : data}
      renderItem={(info) => (
        <View style={{ paddingBottom: spacing[gap] }}>{renderItem?.(info)}</View>
      )}
      refreshControl={useRefreshControl(() => query.refetch())}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchNextPageError) fetchNextPage();
      }}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton} compact={compact}>
          {() => empty}
        </QueryView>
      }
      ListHeaderComponent={ListHeaderComponent}
      ListHeaderComponentStyle={{ paddingBottom: spacing.md }}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : nextPageError}
      contentContainerStyle={[
        { flexGrow: 1, paddingHorizontal: sizes.gutter, paddingTop: spacing.xs, paddingBottom },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}
