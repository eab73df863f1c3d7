import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChipGroup,
  DateInput,
  Field,
  FormDateInput,
  FormSwitchRow,
  FormTextField,
  ListCard,
  SegmentedControl,
} from '@/components/ui';
import { suggestDueDate, VACCINE_INTERVAL_MONTHS } from '@/domain/diaryEntries';
import { addCalendarDays } from '@/domain/venueTime';
import { useToday } from '@/hooks/useNow';
import type { Vaccine } from '@/network/generated';
import { MAX_DATE, MIN_DATE } from '@/validation/diaryFields';
import type { DiaryEntryFormInput, DiaryEntryFormOutput } from '@/validation/diarySchemas';

const VACCINE_CHOICES = [...(Object.keys(VACCINE_INTERVAL_MONTHS) as Vaccine[]), 'other'] as const;
const HEALTH_TYPES = ['vaccine', 'vet'] as const;

interface FieldsProps {
  form: UseFormReturn<DiaryEntryFormInput, unknown, DiaryEntryFormOutput>;
}

export function DdayFields({ form: { control } }: FieldsProps) {
  const { t } = useTranslation('diary');
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.ddayPlaceholder')}
      />
      <FormDateInput
        control={control}
        name="date"
        label={t('form.date')}
        minimumDate={MIN_DATE}
        maximumDate={MAX_DATE}
      />
      <ListCard>
        <FormSwitchRow control={control} name="repeatsYearly" label={t('form.repeatsYearly')} />
      </ListCard>
    </>
  );
}

export function WeightFields({ form: { control } }: FieldsProps) {
  const { t } = useTranslation('diary');
  return (
    <>
      <FormTextField
        control={control}
        name="valueKg"
        label={t('sections.weight')}
        suffix="kg"
        inputMode="decimal"
      />
      <FormDateInput
        control={control}
        name="date"
        label={t('form.date')}
        minimumDate={MIN_DATE}
        maximumDate={useToday()}
      />
    </>
  );
}

function getSuggestedDueDate({ type, vaccine, date }: DiaryEntryFormInput): string | null {
  return type === 'vaccine' && vaccine !== 'other' ? suggestDueDate(vaccine, date) : null;
}

export function HealthFields({ form }: FieldsProps) {
  const { t } = useTranslation('diary');
  const { control } = form;
  const today = useToday();
  const [type, vaccine] = useWatch({ control, name: ['type', 'vaccine'] });
  const date = useController({ control, name: 'date' });

  /** Sets a field. The due date follows, unless the user has chosen one of their own. */
  function setValue(name: 'type' | 'vaccine' | 'date', value: string) {
    const isSuggested = form.getValues('nextDueDate') === getSuggestedDueDate(form.getValues());
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    form.setValue(name, value, options);
    if (isSuggested) form.setValue('nextDueDate', getSuggestedDueDate(form.getValues()), options);
  }

  return (
    <>
      <SegmentedControl
        options={HEALTH_TYPES.map((value) => ({ value, label: t(`entryTypes.${value}`) }))}
        value={type}
        onChange={(value) => setValue('type', value)}
      />
      {type === 'vaccine' && (
        <Field label={t('form.vaccine')}>
          <ChipGroup
            aria-label={t('form.vaccine')}
            options={VACCINE_CHOICES.map((value) => ({ value, label: t(`vaccines.${value}`) }))}
            value={vaccine}
            onChange={(value) => setValue('vaccine', value)}
          />
        </Field>
      )}
      {(type === 'vet' || vaccine === 'other') && (
        <FormTextField
          control={control}
          name="title"
          label={t(type === 'vet' ? 'form.visitReason' : 'form.vaccineName')}
        />
      )}
      <DateInput
        label={t('form.date')}
        value={date.field.value}
        error={date.fieldState.error?.message}
        onChange={(value) => setValue('date', value)}
        minimumDate={MIN_DATE}
        maximumDate={today}
      />
      <FormDateInput
        control={control}
        name="nextDueDate"
        label={t(type === 'vet' ? 'form.nextVisit' : 'form.nextDueDate')}
        hint={type === 'vaccine' ? t('form.nextDueHint') : undefined}
        minimumDate={addCalendarDays(date.field.value, 1)}
        maximumDate={MAX_DATE}
        clearable
      />
      <FormTextField control={control} name="clinic" label={t('form.clinic')} />
    </>
  );
}
