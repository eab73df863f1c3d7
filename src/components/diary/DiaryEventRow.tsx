import { useRouter } from 'expo-router';

import { IconTile, Text } from '@/components/ui';
import type { ColorName } from '@/design';
import { formatCountdown, type DiaryEvent } from '@/domain/diaryEntries';

import { RecordRow } from './RecordRow';
import { useDescribeEvent } from './useDescribeEvent';

export const ENTRY_ICONS = {
  birthday: { icon: 'gift', tone: 'warning' },
  anniversary: { icon: 'heart', tone: 'danger' },
  dday: { icon: 'flag', tone: 'primary' },
  vaccine: { icon: 'shield-checkmark', tone: 'success' },
  vet: { icon: 'medkit', tone: 'hotel' },
  weight: { icon: 'scale', tone: 'primary' },
} as const;

function getEventIcon({ entry }: DiaryEvent) {
  if (!entry) return ENTRY_ICONS.birthday;
  return ENTRY_ICONS[entry.repeatsYearly ? 'anniversary' : entry.type];
}

function getCountdownColor({ kind, remainingDayCount }: DiaryEvent): ColorName {
  if (remainingDayCount >= 0) return 'primary';
  return kind === 'due' ? 'danger' : 'textSecondary';
}

interface CountdownRowProps {
  event: DiaryEvent;
  showsDogName?: boolean;
  showsMemo?: boolean;
  onPress?: () => void;
}

export function CountdownRow({ event, showsDogName, showsMemo, onPress }: CountdownRowProps) {
  const { title, detail } = useDescribeEvent()(event);
  return (
    <RecordRow
      title={showsDogName && event.entry ? `${title} · ${event.dog.name}` : title}
      subtitle={showsMemo && event.entry?.memo ? `${detail}\n${event.entry.memo}` : detail}
      leading={<IconTile {...getEventIcon(event)} />}
      detail={
        <Text variant="figure" color={getCountdownColor(event)}>
          {formatCountdown(event.remainingDayCount)}
        </Text>
      }
      isPending={event.entry?.isPending}
      onPress={onPress}
    />
  );
}

/** A row for Home, which opens the event's sub-tab of the diary. */
export function DiaryEventRow({ event }: { event: DiaryEvent }) {
  const router = useRouter();
  const section = event.kind === 'due' ? 'health' : 'ddays';
  return (
    <CountdownRow
      event={event}
      showsDogName
      onPress={() => router.navigate(`/diary?dogId=${event.dog.id}&section=${section}`)}
    />
  );
}
