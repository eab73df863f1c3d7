import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';
import { playHaptic } from '@/design';
import { suggestDueDate, type DiaryEntry } from '@/domain/diaryEntries';
import type { RecordWrite } from '@/domain/recordWrites';
import { diaryEntryWrite } from '@/hooks/diaryEntries';
import { useToday } from '@/hooks/useNow';
import { submitWrite } from '@/hooks/writeQueue';
import {
  diaryEntrySchema,
  type DiaryEntryFormInput,
  type DiaryEntryFormOutput,
} from '@/validation/diarySchemas';

import { DdayFields, HealthFields, WeightFields } from './EntryFields';
import { RecordSheet } from './RecordSheet';
import { useFormatEntryTitle } from './useFormatEntryTitle';

const FIELDS_BY_TYPE = {
  dday: DdayFields,
  weight: WeightFields,
  vaccine: HealthFields,
  vet: HealthFields,
};

/** An existing entry, which has an `id`, or the initial values of a new one. */
export type EntryDraft = Pick<DiaryEntry, 'dogId' | 'type'> & Partial<DiaryEntry>;

function isSavedEntry(draft: EntryDraft): draft is DiaryEntry {
  return draft.id !== undefined;
}

function buildDefaultValues(draft: EntryDraft, today: string): DiaryEntryFormInput {
  const suggestedDueDate = draft.vaccine ? suggestDueDate(draft.vaccine, today) : null;
  return {
    type: draft.type,
    date: draft.date ?? today,
    title: draft.title ?? '',
    memo: draft.memo ?? '',
    valueKg: draft.valueKg?.toFixed(1) ?? '',
    repeatsYearly: draft.repeatsYearly ?? false,
    vaccine: draft.vaccine ?? 'other',
    clinic: draft.clinic ?? '',
    nextDueDate: isSavedEntry(draft) ? draft.nextDueDate : suggestedDueDate,
  };
}

function buildEntry(draft: EntryDraft, fields: DiaryEntryFormOutput): DiaryEntry {
  const vaccine = fields.type === 'vaccine' ? fields.vaccine : null;
  return {
    ...fields,
    vaccine,
    title: vaccine ? '' : fields.title,
    id: draft.id ?? randomUUID(),
    dogId: draft.dogId,
    // Until the server assigns it, the time orders a new entry after all existing ones.
    sequenceNumber: draft.sequenceNumber ?? Date.now(),
  };
}

export function EntrySheet({ draft, onClose }: { draft: EntryDraft; onClose: () => void }) {
  const { t } = useTranslation('diary');
  const formatEntryTitle = useFormatEntryTitle();
  const today = useToday();
  const form = useForm<DiaryEntryFormInput, unknown, DiaryEntryFormOutput>({
    resolver: zodResolver(diaryEntrySchema),
    defaultValues: buildDefaultValues(draft, today),
  });
  const type = useWatch({ control: form.control, name: 'type' });
  const Fields = FIELDS_BY_TYPE[type];

  async function queueWrite(write: RecordWrite<DiaryEntry>) {
    if (!(await submitWrite(diaryEntryWrite, write))) return;
    playHaptic('success');
    onClose();
  }

  function saveEntry(fields: DiaryEntryFormOutput) {
    const record = buildEntry(draft, fields);
    return queueWrite({ action: draft.id ? 'update' : 'create', record });
  }

  return (
    <RecordSheet
      title={t(`entryTypes.${type}`)}
      isDirty={form.formState.isDirty}
      isSaving={form.formState.isSubmitting}
      onSave={form.handleSubmit(saveEntry)}
      deletion={
        isSavedEntry(draft)
          ? {
              subject: formatEntryTitle(draft),
              message: t('form.deletionMessage'),
              onConfirm: () => queueWrite({ action: 'delete', record: draft }),
            }
          : undefined
      }
      onClose={onClose}
    >
      <Fields form={form} />
      <FormTextField
        control={form.control}
        name="memo"
        label={t('form.memo')}
        multiline={type === 'vet'}
      />
    </RecordSheet>
  );
}
