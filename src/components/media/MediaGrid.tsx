import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CareLogCard } from '@/components/careLogs/CareLogCard';
import { PagedList, Row, SectionHeader, Skeleton, SkeletonGroup } from '@/components/ui';
import { spacing } from '@/design';
import { buildGalleryRows, GALLERY_COLUMN_COUNT, type GalleryRow } from '@/domain/galleryRows';
import { useMediaList } from '@/hooks/media';
import type { CursorList } from '@/hooks/useCursorList';
import { useToday } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';
import type { CareLog, MediaItem } from '@/network/generated';

import { MediaTile } from './MediaTile';
import { TileRow } from './TileRow';

type MediaRow = GalleryRow<MediaItem, CareLog>;

function GridSkeleton() {
  const tileSize = useWindowDimensions().width / GALLERY_COLUMN_COUNT - spacing.md;
  const indexes = [...Array(GALLERY_COLUMN_COUNT).keys()];
  return (
    <SkeletonGroup gap="xs">
      <View style={styles.dayHeader}>
        <Skeleton width="40%" />
      </View>
      {indexes.map((rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {indexes.map((index) => (
            <Skeleton key={index} height={tileSize} />
          ))}
        </Row>
      ))}
    </SkeletonGroup>
  );
}

function DayHeader({ day, dogId }: { day: Extract<MediaRow, { type: 'day' }>; dogId?: string }) {
  const { t } = useTranslation(['media', 'common']);
  const { formatDayHeading } = useFormatters();
  const service = dogId && day.items[0]?.service;
  const count = day.isComplete ? day.items.length : 0;
  const details = [service && t(`common:services.${service}`), count && t('itemCount', { count })];
  return (
    <View style={styles.dayHeader}>
      <SectionHeader
        title={formatDayHeading(day.date, useToday())}
        detail={details.filter(Boolean).join(' · ')}
      />
    </View>
  );
}

interface MediaGridProps {
  /** Without it, the grid lists every upload for staff. */
  dogId?: string;
  careLogs?: CursorList<CareLog>;
  header?: ReactElement;
  empty: ReactNode;
}

/** Thumbnails grouped by day, each day headed by its report card. */
export function MediaGrid({ dogId, careLogs, header, empty }: MediaGridProps) {
  const media = useMediaList(dogId);
  // The list that failed, or else the one that is still loading, decides the state to show.
  const lists = careLogs ? [media, careLogs] : [media];
  const primaryList = lists.find(({ error }) => error) ?? lists.find(({ data }) => !data) ?? media;
  const isLoaded = lists.every(({ data }) => data);

  const rows = useMemo(
    () =>
      buildGalleryRows(
        { items: media.data ?? [], hasMore: media.hasNextPage },
        { items: careLogs?.data ?? [], hasMore: careLogs?.hasNextPage ?? false },
      ),
    [media.data, media.hasNextPage, careLogs?.data, careLogs?.hasNextPage],
  );

  function renderRow({ item: row }: { item: MediaRow }) {
    if (row.type === 'day') return <DayHeader day={row} dogId={dogId} />;
    if (row.type === 'careLog') return <CareLogCard careLog={row.careLog} style={styles.careLog} />;
    return (
      <TileRow
        items={row.items}
        renderTile={(item) => <MediaTile item={item} dogId={dogId} style={styles.tile} />}
      />
    );
  }

  return (
    <PagedList
      query={{
        ...primaryList,
        hasNextPage: lists.some((list) => list.hasNextPage),
        refetch: () => Promise.all(lists.map((list) => list.refetch())),
        fetchNextPage: () => lists.forEach((list) => list.loadMore()),
      }}
      data={isLoaded ? rows : []}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      gap="xs"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={null}
      skeleton={<GridSkeleton />}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  dayHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  careLog: { marginBottom: spacing.sm },
  tile: { flex: 1 },
});
