import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmptyPictureName } from '@/components/illustrations';
import {
  Button,
  Card,
  CardSegment,
  EmptyState,
  InlineNote,
  Notice,
  PagedList,
  SectionHeader,
  Stack,
  type QueryState,
} from '@/components/ui';
import { spacing } from '@/design';
import type { DogResponse } from '@/network/generated';

import { RefusedWriteNotices } from './RefusedWriteNotices';

interface DiaryListProps<Item> {
  dog: DogResponse;
  query: QueryState<unknown>;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactNode;
  /** Shown above the list's title. */
  summary?: ReactNode;
  footer?: ReactElement | null;
  title: string;
  addAction: { label: string; onPress: () => void };
  empty: { picture: EmptyPictureName; message: string };
}

/** The layout of each sub-tab. The add button needs neither a connection nor a loaded list. */
export function DiaryList<Item>(props: DiaryListProps<Item>) {
  const { dog, query, items, getKey, renderRow, summary, footer, title, addAction, empty } = props;
  const { t } = useTranslation(['diary', 'common']);
  const isIncomplete = query.data === undefined && Boolean(query.error) && items.length > 0;
  const addButton = <Button {...addAction} icon="add" variant="tinted" size="small" />;
  return (
    <PagedList
      query={query}
      data={items}
      gap="none"
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item, index)}
        </CardSegment>
      )}
      empty={
        <Card padding="xl" style={{ marginTop: spacing.sm }}>
          <EmptyState compact {...empty} message={dog.canEdit ? empty.message : t('empty')} />
        </Card>
      }
      ListFooterComponent={footer}
      ListHeaderComponentStyle={{ paddingBottom: spacing.xs }}
      ListHeaderComponent={
        <Stack gap="lg">
          <RefusedWriteNotices />
          {isIncomplete && (
            <Notice
              tone="warning"
              message={t('incomplete')}
              action={{ label: t('common:actions.retry'), onPress: () => query.refetch() }}
            />
          )}
          {summary}
          <SectionHeader
            title={title}
            trailing={dog.canEdit ? addButton : <InlineNote icon="eye" text={t('readOnly')} />}
          />
        </Stack>
      }
    />
  );
}
