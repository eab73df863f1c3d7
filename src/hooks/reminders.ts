import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { applyPendingWrites, type RecordWrite } from '@/domain/recordWrites';
import type { Reminder } from '@/domain/reminderSchedule';
import {
  createReminder,
  deleteReminder,
  listReminders,
  updateReminder,
  type ReminderResponse,
} from '@/network/generated';
import { persistentQueryOptions } from '@/query/persistence';
import type { WriteDefinition } from '@/services/writeQueue';

import { dogKeys } from './dogs';
import { reportRefusedWrite, storeAcknowledgedWrite } from './recordWrites';
import { usePendingWrites } from './writeQueue';

/** Under the dogs' key, so that joining, leaving or deleting a dog refetches the reminders. */
const REMINDERS_KEY = [...dogKeys.all, 'reminders'];

export const reminderWrite: WriteDefinition<RecordWrite<Reminder>, ReminderResponse> = {
  type: 'reminder',
  keepsRefusal: true,

  async send({ action, record }, headers) {
    const { id, dogId, isPending, ...body } = record;
    if (action === 'create') {
      const path = { dog_id: dogId };
      return (await createReminder({ path, body: { id, ...body }, headers })).data;
    }
    const path = { dog_id: dogId, reminder_id: id };
    if (action === 'update') return (await updateReminder({ path, body, headers })).data;
    await deleteReminder({ path, headers });
    return record;
  },

  onAcknowledged: (record, { action }) => storeAcknowledgedWrite(REMINDERS_KEY, { action, record }),
  onRefused: () => reportRefusedWrite(REMINDERS_KEY),
};

function getSortKey({ times, label, id }: Reminder): string {
  return `${times[0]} ${label} ${id}`;
}

/** The reminders of all of the user's dogs with the queued writes applied, earliest first. */
export function useReminders() {
  const query = useQuery({
    queryKey: REMINDERS_KEY,
    queryFn: async () => (await listReminders()).data.items,
    ...persistentQueryOptions,
  });
  const writes = usePendingWrites(reminderWrite);
  const reminders = useMemo(
    () =>
      applyPendingWrites(query.data ?? [], writes).sort((first, second) =>
        getSortKey(first).localeCompare(getSortKey(second)),
      ),
    [query.data, writes],
  );
  return { query, reminders };
}
