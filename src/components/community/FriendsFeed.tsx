import { useTranslation } from 'react-i18next';

import { EmptyState, Notice, PagedList, SectionHeader, Stack } from '@/components/ui';
import { spacing } from '@/design';
import { toVenueDate } from '@/domain/venueTime';
import { usePostList } from '@/hooks/posts';
import { useToday } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';

import { PostListItem } from './PostListItem';
import { PostListSkeleton } from './PostListSkeleton';

/** Today's posts, then earlier days under their own headings. */
export function FriendsFeed({ onWrite }: { onWrite: () => void }) {
  const { t } = useTranslation('community');
  const { formatDayHeading } = useFormatters();
  const today = useToday();
  const query = usePostList('friends');
  const dates = query.data?.map((post) => toVenueDate(post.createdAt)) ?? [];
  const [latestDate = today] = dates;

  return (
    <PagedList
      query={query}
      data={query.data}
      keyExtractor={({ id }) => id}
      skeleton={<PostListSkeleton hasImages />}
      ListHeaderComponent={
        latestDate < today ? <Notice icon="paw" message={t('friends.noneToday')} /> : undefined
      }
      renderItem={({ item: post, index }) => (
        <Stack>
          {dates[index] !== dates[index - 1] && (
            <Stack style={index > 0 && { paddingTop: spacing.md }}>
              <SectionHeader title={formatDayHeading(post.createdAt, today)} />
            </Stack>
          )}
          <PostListItem post={post} />
        </Stack>
      )}
      empty={
        <EmptyState
          picture="photos"
          message={t('friends.empty')}
          action={{ label: t('friends.emptyAction'), onPress: onWrite }}
        />
      }
    />
  );
}
