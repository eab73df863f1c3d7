import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DogIllustration } from '@/components/illustrations';
import { Card, Row, Stack, Text } from '@/components/ui';
import { sizes } from '@/design';
import { formatCountdown, listDdayEvents, type DiaryEvent } from '@/domain/diaryEntries';
import { useDiaryEntries } from '@/hooks/diaryEntries';
import { useToday } from '@/hooks/useNow';
import type { DogResponse } from '@/network/generated';

import { CountdownRow } from './DiaryEventRow';
import { DiaryList } from './DiaryList';
import { useDescribeEvent } from './useDescribeEvent';
import { useEntrySheet } from './useEntrySheet';

function NearestDdayCard({ dog, event }: { dog: DogResponse; event: DiaryEvent }) {
  const { title, detail } = useDescribeEvent()(event);
  return (
    <Card variant="hero">
      <Row>
        <Stack gap="xxs" flex>
          <Text variant="bodyStrong" color="onHero">
            {title}
          </Text>
          <Text variant="figureHuge" color="accent">
            {formatCountdown(event.remainingDayCount)}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {detail}
          </Text>
        </Stack>
        <DogIllustration
          size={sizes.avatarLarge}
          appearance={dog.appearance}
          expression={event.remainingDayCount === 0 ? 'joyful' : 'happy'}
        />
      </Row>
    </Card>
  );
}

export function DdaySection({ dog }: { dog: DogResponse }) {
  const { t } = useTranslation('diary');
  const router = useRouter();
  const { query, entries } = useDiaryEntries(dog.id);
  const { openSheet, sheet } = useEntrySheet();
  const events = listDdayEvents(dog, entries, useToday());

  function editEvent({ entry }: DiaryEvent) {
    if (entry) openSheet(entry);
    else router.push(`/dogs/${dog.id}/edit`);
  }

  return (
    <>
      <DiaryList
        dog={dog}
        query={query}
        items={events}
        getKey={(event) => event.key}
        renderRow={(event) => (
          <CountdownRow
            event={event}
            showsMemo
            onPress={dog.canEdit ? () => editEvent(event) : undefined}
          />
        )}
        summary={events[0] && <NearestDdayCard dog={dog} event={events[0]} />}
        title={t('ddays.title')}
        addAction={{
          label: t('ddays.add'),
          onPress: () => openSheet({ dogId: dog.id, type: 'dday' }),
        }}
        empty={{ picture: 'calendar', message: t('ddays.empty') }}
      />
      {sheet}
    </>
  );
}
