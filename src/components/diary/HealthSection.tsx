import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, Section } from '@/components/ui';
import { listDueEvents, type DiaryEntry, type DiaryEvent } from '@/domain/diaryEntries';
import { useDiaryEntries } from '@/hooks/diaryEntries';
import { useToday } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';
import type { DogResponse } from '@/network/generated';

import { CountdownRow, ENTRY_ICONS } from './DiaryEventRow';
import { DiaryList } from './DiaryList';
import { RecordRow } from './RecordRow';
import { useEntrySheet } from './useEntrySheet';
import { useFormatEntryTitle } from './useFormatEntryTitle';

function HealthRow({ entry, onPress }: { entry: DiaryEntry; onPress?: () => void }) {
  const { formatDate } = useFormatters();
  const formatEntryTitle = useFormatEntryTitle();
  const detail = [formatDate(entry.date, 'withYear'), entry.clinic].filter(Boolean).join(' · ');
  return (
    <RecordRow
      title={formatEntryTitle(entry)}
      subtitle={entry.memo ? `${detail}\n${entry.memo}` : detail}
      leading={<IconTile {...ENTRY_ICONS[entry.type]} />}
      isPending={entry.isPending}
      onPress={onPress}
    />
  );
}

export function HealthSection({ dog }: { dog: DogResponse }) {
  const { t } = useTranslation('diary');
  const { query, entries } = useDiaryEntries(dog.id);
  const { openSheet, sheet } = useEntrySheet();
  const healthEntries = entries.filter(({ type }) => type === 'vaccine' || type === 'vet');
  const dueEvents = listDueEvents(dog, healthEntries, useToday());

  /** Opens a new entry that repeats the one that has come due. */
  function addFollowUp({ entry }: DiaryEvent) {
    if (!entry) return;
    const { type, vaccine, title, clinic } = entry;
    openSheet({ dogId: dog.id, type, vaccine, title, clinic });
  }

  const dueSection = dueEvents.length > 0 && (
    <Section title={t('health.due')} detail={dog.canEdit ? t('health.dueHint') : undefined}>
      <ListCard>
        {dueEvents.map((event) => (
          <CountdownRow
            key={event.key}
            event={event}
            onPress={dog.canEdit ? () => addFollowUp(event) : undefined}
          />
        ))}
      </ListCard>
    </Section>
  );

  return (
    <>
      <DiaryList
        dog={dog}
        query={query}
        items={healthEntries}
        getKey={(entry) => entry.id}
        renderRow={(entry) => (
          <HealthRow entry={entry} onPress={dog.canEdit ? () => openSheet(entry) : undefined} />
        )}
        summary={dueSection}
        title={t('records')}
        addAction={{
          label: t('health.add'),
          onPress: () => openSheet({ dogId: dog.id, type: 'vaccine', vaccine: 'dhppl' }),
        }}
        empty={{ picture: 'diary', message: t('health.empty') }}
      />
      {sheet}
    </>
  );
}
