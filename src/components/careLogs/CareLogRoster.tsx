import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationHeader, useGoBack } from '@/components/navigation';
import {
  Button,
  EmptyState,
  PagedList,
  ProgressBar,
  Screen,
  SectionHeader,
  SegmentedControl,
  Stack,
} from '@/components/ui';
import { setMembership } from '@/domain/uploadDraft';
import { addCalendarDays } from '@/domain/venueTime';
import { useCareLogRoster } from '@/hooks/careLogs';
import { useToday } from '@/hooks/useNow';

import { CareLogSheet } from './CareLogSheet';
import { RosterRow } from './RosterRow';

/** The day's dogs, those without a log first. With `initialDogId`, that dog's log is open. */
export function CareLogRoster({ initialDogId }: { initialDogId?: string }) {
  const { t } = useTranslation(['careLogs', 'common']);
  const goBack = useGoBack('/staff');
  const today = useToday();
  const [date, setDate] = useState(today);
  const query = useCareLogRoster(date);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [openDogId, setOpenDogId] = useState(initialDogId);
  const [isBulkSheetOpen, setIsBulkSheetOpen] = useState(false);

  const entries = query.data ?? [];
  const missingEntries = entries.filter(({ careLog }) => !careLog);
  const writtenEntries = entries.filter(({ careLog }) => careLog);
  const missingDogs = missingEntries.map(({ dog }) => dog);
  const selectedDogs = missingDogs.filter(({ id }) => !excludedIds.includes(id));
  const openEntry = entries.find(({ dog }) => dog.id === openDogId);
  const progressText = t('roster.progress', {
    writtenCount: writtenEntries.length,
    totalCount: entries.length,
  });
  const selectionAction = {
    label: t(selectedDogs.length > 0 ? 'roster.selectNone' : 'roster.selectAll'),
    onPress: () => setExcludedIds(selectedDogs.length > 0 ? missingDogs.map(({ id }) => id) : []),
  };

  function closeDogSheet() {
    setOpenDogId(undefined);
    if (openDogId === initialDogId) goBack();
  }

  return (
    <Screen
      header={<NavigationHeader title={t('roster.title')} fallbackHref="/staff" />}
      footer={
        selectedDogs.length > 0 && (
          <Button
            label={t('roster.fill', { count: selectedDogs.length })}
            onPress={() => setIsBulkSheetOpen(true)}
          />
        )
      }
    >
      <PagedList
        query={query}
        data={[...missingEntries, ...writtenEntries]}
        extraData={excludedIds}
        keyExtractor={({ dog }) => dog.id}
        gap="sm"
        compact={false}
        ListHeaderComponent={
          <Stack>
            <SegmentedControl
              value={date}
              onChange={setDate}
              options={[
                { value: addCalendarDays(today, -1), label: t('common:yesterday') },
                { value: today, label: t('common:today') },
              ]}
            />
            {entries.length > 0 && (
              <>
                <SectionHeader
                  title={progressText}
                  action={missingDogs.length > 0 ? selectionAction : undefined}
                />
                <ProgressBar
                  label={progressText}
                  value={writtenEntries.length}
                  max={entries.length}
                  tone="success"
                  size="small"
                />
              </>
            )}
          </Stack>
        }
        renderItem={({ item }) => {
          const isSelected = !excludedIds.includes(item.dog.id);
          return (
            <RosterRow
              entry={item}
              isSelected={isSelected}
              onToggle={() => setExcludedIds(setMembership(excludedIds, item.dog.id, isSelected))}
              onOpen={() => setOpenDogId(item.dog.id)}
            />
          );
        }}
        empty={<EmptyState picture="diary" message={t('roster.empty')} />}
      />
      {isBulkSheetOpen && (
        <CareLogSheet date={date} dogs={selectedDogs} onClose={() => setIsBulkSheetOpen(false)} />
      )}
      {openEntry && query.isFetchedAfterMount && (
        <CareLogSheet
          date={date}
          dogs={[openEntry.dog]}
          careLog={openEntry.careLog}
          onClose={closeDogSheet}
        />
      )}
    </Screen>
  );
}
