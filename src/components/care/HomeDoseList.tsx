import { useTranslation } from 'react-i18next';

import { InlineNote, ListCard, Section } from '@/components/ui';
import { listDueTimes, toLocalDate, type Reminder } from '@/domain/reminderSchedule';
import { useDoseRecords } from '@/hooks/care';

import { DoseRow } from './DoseRow';

interface HomeDoseListProps {
  dogId: string;
  reminders: readonly Reminder[];
  now: Date;
}

/** Today's meals and medicine, which any member marks as given. */
export function HomeDoseList({ dogId, reminders, now }: HomeDoseListProps) {
  const { t } = useTranslation(['care', 'common']);
  const date = toLocalDate(now);
  const { data: records, error } = useDoseRecords(dogId, date);
  const doses = listDueTimes(reminders, now).map(({ reminder, time }) => ({
    reminder,
    time,
    record: records?.find((record) => record.scheduleId === reminder.id && record.time === time),
  }));
  if (doses.length === 0) return null;

  const givenCount = doses.filter(({ record }) => record).length;
  return (
    <Section
      title={t('common:today')}
      detail={records && t('doses.progress', { givenCount, totalCount: doses.length })}
    >
      <ListCard>
        {doses.map(({ reminder, time, record }) => (
          <DoseRow
            key={`${reminder.id} ${time}`}
            dose={{ dogId, scheduleId: reminder.id, date, time }}
            title={reminder.label}
            record={record}
            // Until the records are known, a dose must not look as if it were still to be given.
            canRecord={records !== undefined && !reminder.isPending}
          />
        ))}
      </ListCard>
      {error ? (
        <InlineNote icon="alert-circle" color="warning" text={t('doses.unverified')} />
      ) : null}
    </Section>
  );
}
