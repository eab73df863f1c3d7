import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormChoiceField, FormTextField } from '@/components/ui';
import { playHaptic } from '@/design';
import type { RecordWrite } from '@/domain/recordWrites';
import { ISO_WEEKDAYS, type Reminder } from '@/domain/reminderSchedule';
import { reminderSchema } from '@/validation/diarySchemas';

import { RecordSheet } from './RecordSheet';
import { ScheduleFields } from './ScheduleFields';

const KINDS = ['meal', 'medicine'] as const;
const DEFAULT_VALUES: z.input<typeof reminderSchema> = {
  kind: 'meal',
  label: '',
  times: ['08:00'],
  days: ISO_WEEKDAYS,
  endDate: null,
};

interface ReminderSheetProps {
  dogId: string;
  /** Absent for a new reminder. */
  reminder?: Reminder;
  /** Resolves to whether the write was queued. */
  onWrite: (write: RecordWrite<Reminder>) => Promise<boolean>;
  onClose: () => void;
}

export function ReminderSheet({ dogId, reminder, onWrite, onClose }: ReminderSheetProps) {
  const { t } = useTranslation('diary');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reminderSchema),
    defaultValues: reminder ?? DEFAULT_VALUES,
  });
  const kind = useWatch({ control, name: 'kind' });

  async function queueWrite(write: RecordWrite<Reminder>) {
    if (!(await onWrite(write))) return;
    playHaptic('success');
    onClose();
  }

  function saveReminder(fields: z.output<typeof reminderSchema>) {
    return reminder
      ? queueWrite({ action: 'update', record: { ...reminder, ...fields } })
      : queueWrite({
          action: 'create',
          record: { ...fields, id: randomUUID(), dogId, enabled: true },
        });
  }

  return (
    <RecordSheet
      title={t('reminders.formTitle')}
      isDirty={formState.isDirty}
      isSaving={formState.isSubmitting}
      onSave={handleSubmit(saveReminder)}
      deletion={
        reminder && {
          subject: reminder.label,
          message: t('reminders.deletionMessage'),
          onConfirm: () => queueWrite({ action: 'delete', record: reminder }),
        }
      }
      onClose={onClose}
    >
      <FormChoiceField
        control={control}
        name="kind"
        label={t('form.kind')}
        hideLabel
        variant="segments"
        options={KINDS.map((value) => ({ value, label: t(`reminders.kinds.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="label"
        label={t('form.label')}
        placeholder={t(`reminders.placeholders.${kind}`)}
      />
      <ScheduleFields control={control} />
    </RecordSheet>
  );
}
