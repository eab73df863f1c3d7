import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeDoseList } from '@/components/care/HomeDoseList';
import { Badge, IconTile, Switch } from '@/components/ui';
import type { RecordWrite } from '@/domain/recordWrites';
import { hasEnded, type Reminder } from '@/domain/reminderSchedule';
import { useRefetchDoses } from '@/hooks/care';
import { useNotificationAuthorization } from '@/hooks/notificationPermission';
import { reminderWrite, useReminders } from '@/hooks/reminders';
import { useNow } from '@/hooks/useNow';
import { submitWrite } from '@/hooks/writeQueue';
import type { DogResponse } from '@/network/generated';

import { DiaryList } from './DiaryList';
import { RecordRow } from './RecordRow';
import { ExactAlarmRow, ReminderNotices } from './ReminderNotices';
import { ReminderSheet } from './ReminderSheet';
import { useFormatSchedule } from './useFormatSchedule';

const KIND_ICONS = {
  meal: { icon: 'restaurant', tone: 'warning' },
  medicine: { icon: 'medical', tone: 'success' },
} as const;

interface ReminderRowProps {
  reminder: Reminder;
  isEnded: boolean;
  /** Absent for a family member. */
  actions?: { onEdit: () => void; onToggle: (enabled: boolean) => void };
}

function ReminderRow({ reminder, isEnded, actions }: ReminderRowProps) {
  const { t } = useTranslation('diary');
  const formatSchedule = useFormatSchedule();
  const { label, enabled, kind } = reminder;
  const isActive = enabled && !isEnded;
  const toggle = actions && !isEnded && (
    <Switch label={label} value={enabled} onChange={actions.onToggle} />
  );
  const badge = <Badge tone="neutral" label={t(isEnded ? 'reminders.ended' : 'reminders.off')} />;
  return (
    <RecordRow
      title={label}
      subtitle={formatSchedule(reminder)}
      leading={<IconTile {...KIND_ICONS[kind]} {...(!isActive && { tone: 'neutral' })} />}
      trailing={!toggle && !isActive ? badge : null}
      action={toggle}
      isPending={reminder.isPending}
      onPress={actions?.onEdit}
    />
  );
}

export function ReminderSection({ dog }: { dog: DogResponse }) {
  const { t } = useTranslation('diary');
  const now = useNow();
  const { query, reminders } = useReminders();
  const refetchDoses = useRefetchDoses();
  const permission = useNotificationAuthorization();
  const [form, setForm] = useState<{ reminder?: Reminder }>();
  const dogReminders = reminders.filter(({ dogId }) => dogId === dog.id);

  async function queueWrite(write: RecordWrite<Reminder>): Promise<boolean> {
    const isQueued = await submitWrite(reminderWrite, write);
    const needsPermission = isQueued && write.action !== 'delete' && write.record.enabled;
    if (needsPermission && permission.status === 'undetermined') void permission.request();
    return isQueued;
  }

  function getActions(reminder: Reminder): ReminderRowProps['actions'] {
    return {
      onEdit: () => setForm({ reminder }),
      onToggle: (enabled) => queueWrite({ action: 'update', record: { ...reminder, enabled } }),
    };
  }

  return (
    <>
      <DiaryList
        dog={dog}
        query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchDoses()]) }}
        items={dogReminders}
        getKey={(reminder) => reminder.id}
        renderRow={(reminder) => (
          <ReminderRow
            reminder={reminder}
            isEnded={hasEnded(reminder, now)}
            actions={dog.canEdit ? getActions(reminder) : undefined}
          />
        )}
        summary={
          <>
            <ReminderNotices reminders={reminders} now={now} />
            <HomeDoseList dogId={dog.id} reminders={dogReminders} now={now} />
          </>
        }
        footer={dogReminders.length > 0 ? <ExactAlarmRow /> : null}
        title={t('reminders.title')}
        addAction={{ label: t('reminders.add'), onPress: () => setForm({}) }}
        empty={{ picture: 'notifications', message: t('reminders.empty') }}
      />
      {form && (
        <ReminderSheet
          dogId={dog.id}
          reminder={form.reminder}
          onWrite={queueWrite}
          onClose={() => setForm(undefined)}
        />
      )}
    </>
  );
}
