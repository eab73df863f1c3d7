import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, CardSegment, EmptyState, PagedList, Skeleton, Stack } from '@/components/ui';
import { sizes, spacing } from '@/design';
import {
  groupBoardBookings,
  listBoardEntries,
  type BoardEntry,
  type BoardFilter,
} from '@/domain/staffBoard';
import { toVenueDate } from '@/domain/venueTime';
import { usePendingRequestList, useStaffBoard } from '@/hooks/staffBoard';
import { useNow } from '@/hooks/useNow';

import { BoardFilters } from './BoardFilters';
import { BoardRow } from './BoardRow';
import type { BoardSheet } from './BoardSheets';
import { OccupancyTiles } from './OccupancyTiles';
import { RequestCard } from './RequestCard';

interface BoardListProps {
  date: string;
  toolbar: ReactNode;
  onOpenSheet: (sheet: BoardSheet) => void;
}

export function BoardList({ date, toolbar, onOpenSheet }: BoardListProps) {
  const { t } = useTranslation('staff');
  const now = useNow();
  const [filter, setFilter] = useState<BoardFilter>('all');
  const boardQuery = useStaffBoard(date);
  const requestQuery = usePendingRequestList(filter === 'requests');
  const board = boardQuery.data;
  const groups = board && groupBoardBookings(board, toVenueDate(now));
  const entries = board && groups && listBoardEntries(filter, board, groups, requestQuery.data);

  function renderEntry(entry: BoardEntry) {
    if (entry.type === 'moreRequests') {
      const label = t('board.moreRequests', { count: entry.count });
      return (
        <Button
          label={label}
          variant="tinted"
          size="small"
          style={styles.spaced}
          onPress={() => setFilter('requests')}
        />
      );
    }
    const { booking } = entry;
    if (entry.type === 'request') {
      const bookingCount = entry.bookings.length;
      return (
        <View key={entry.key} style={styles.spaced}>
          <RequestCard
            booking={booking}
            bookings={entry.bookings}
            onReject={() => onOpenSheet({ name: 'reject', booking, bookingCount })}
          />
        </View>
      );
    }
    return (
      <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
        <BoardRow
          booking={booking}
          date={date}
          now={now}
          onOpenSheet={(name) => onOpenSheet({ name, booking })}
        />
      </CardSegment>
    );
  }

  const bookAction = {
    label: t('board.bookForCustomer'),
    onPress: () => router.push('/staff/customers'),
  };
  return (
    <PagedList
      query={filter === 'requests' && board ? requestQuery : boardQuery}
      data={entries}
      gap="none"
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderEntry(item)}
      empty={
        <EmptyState
          compact
          picture={filter === 'all' ? 'calendar' : 'done'}
          message={t(`board.empty.${filter}`)}
          action={filter === 'all' ? bookAction : undefined}
        />
      }
      ListHeaderComponent={
        <Stack>
          {toolbar}
          {board && groups ? (
            <>
              <OccupancyTiles occupancy={board.occupancy} />
              <BoardFilters
                value={filter}
                onChange={setFilter}
                counts={{
                  requests: board.requestCount,
                  arriving: groups.arriving.length,
                  inCare: groups.inCare.length,
                  done: groups.done.length,
                }}
              />
            </>
          ) : (
            !boardQuery.error && <Skeleton height={sizes.avatarLarge} />
          )}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ spaced: { marginBottom: spacing.md } });
