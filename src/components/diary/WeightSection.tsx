import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Text } from '@/components/ui';
import type { DiaryEntry } from '@/domain/diaryEntries';
import { formatWeightChange } from '@/domain/weight';
import { useDiaryEntries } from '@/hooks/diaryEntries';
import { useFormatters } from '@/i18n/useFormatters';
import type { DogResponse } from '@/network/generated';

import { DiaryList } from './DiaryList';
import { RecordRow } from './RecordRow';
import { useEntrySheet } from './useEntrySheet';
import { WeightCard } from './WeightCard';

interface WeightRowProps {
  entry: DiaryEntry;
  previousEntry?: DiaryEntry;
  onPress?: () => void;
}

function WeightRow({ entry, previousEntry, onPress }: WeightRowProps) {
  const { formatDate, formatWeight } = useFormatters();
  const weightKg = entry.valueKg ?? 0;
  const previousWeightKg = previousEntry?.valueKg;
  return (
    <RecordRow
      title={formatDate(entry.date, 'withYear')}
      subtitle={entry.memo}
      detail={
        <Row gap="md">
          {previousWeightKg ? (
            <Text variant="caption">{formatWeightChange(weightKg - previousWeightKg)}</Text>
          ) : null}
          <Text variant="figure">{formatWeight(weightKg)}</Text>
        </Row>
      }
      isPending={entry.isPending}
      onPress={onPress}
    />
  );
}

export function WeightSection({ dog }: { dog: DogResponse }) {
  const { t } = useTranslation('diary');
  const { query, entries } = useDiaryEntries(dog.id);
  const { openSheet, sheet } = useEntrySheet();
  const weightEntries = useMemo(() => entries.filter(({ type }) => type === 'weight'), [entries]);
  return (
    <>
      <DiaryList
        dog={dog}
        query={query}
        items={weightEntries}
        getKey={(entry) => entry.id}
        renderRow={(entry, index) => (
          <WeightRow
            entry={entry}
            previousEntry={weightEntries[index + 1]}
            onPress={dog.canEdit ? () => openSheet(entry) : undefined}
          />
        )}
        summary={<WeightCard entries={weightEntries} fallbackWeightKg={dog.weightKg} />}
        title={t('records')}
        addAction={{
          label: t('weight.add'),
          onPress: () => openSheet({ dogId: dog.id, type: 'weight' }),
        }}
        empty={{ picture: 'diary', message: t('weight.empty') }}
      />
      {sheet}
    </>
  );
}
