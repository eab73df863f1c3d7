import { useState } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DateTimePrompt,
  Field,
  FormDateInput,
  FormMultiChoiceField,
  Row,
  TimeInput,
} from '@/components/ui';
import { ISO_WEEKDAYS, toLocalDate } from '@/domain/reminderSchedule';
import { useNow } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';
import type { ReminderResponse } from '@/network/generated';
import { MAX_DATE, MAX_TIME_COUNT } from '@/validation/diaryFields';

const DEFAULT_ADDED_TIME = '18:00';

export type Schedule = Pick<ReminderResponse, 'times' | 'days' | 'endDate'>;

interface TimeListProps {
  times: string[];
  error?: string;
  onChange: (times: string[]) => void;
}

function TimeList({ times, error, onChange }: TimeListProps) {
  const { t } = useTranslation('diary');
  const [isAdding, setIsAdding] = useState(false);
  const setTimes = (newTimes: string[]) => onChange([...new Set(newTimes)].sort());
  return (
    <Field label={t('form.times')} error={error}>
      {times.map((time, index) => {
        const otherTimes = times.filter((otherTime) => otherTime !== time);
        return (
          <TimeInput
            key={index}
            label={t('form.time', { position: index + 1 })}
            hideLabel
            value={time}
            onChange={(newTime) => setTimes([...otherTimes, newTime])}
            onClear={times.length > 1 ? () => setTimes(otherTimes) : undefined}
          />
        );
      })}
      {times.length < MAX_TIME_COUNT && (
        <Row>
          <Button
            label={t('form.addTime')}
            icon="add"
            variant="tinted"
            size="small"
            onPress={() => setIsAdding(true)}
          />
        </Row>
      )}
      {isAdding && (
        <DateTimePrompt
          mode="time"
          title={t('form.addTime')}
          initialValue={DEFAULT_ADDED_TIME}
          onSelect={(time) => setTimes([...times, time])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Field>
  );
}

/** The times, weekdays and end date of a reminder or a stay medicine. */
export function ScheduleFields<Values extends Schedule, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation('diary');
  const { formatWeekday } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'times' as FieldPath<Values> });
  return (
    <>
      <TimeList
        times={field.value as string[]}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <FormMultiChoiceField
        control={control}
        name={'days' as FieldPath<Values>}
        label={t('form.days')}
        options={ISO_WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
      />
      <FormDateInput
        control={control}
        name={'endDate' as FieldPath<Values>}
        label={t('form.endDate')}
        minimumDate={toLocalDate(useNow())}
        maximumDate={MAX_DATE}
        clearable
      />
    </>
  );
}

/** Returns a function that formats a schedule as "08:00, 20:00 · Every day · until 5 Mar". */
export function useFormatSchedule(): (schedule: Schedule) => string {
  const { t } = useTranslation('diary');
  const { formatDate, formatWeekday } = useFormatters();
  return function formatSchedule({ times, days, endDate }) {
    const weekdays = days.map((day) => formatWeekday(day)).join(', ');
    return [
      times.join(', '),
      days.length === ISO_WEEKDAYS.length ? t('reminders.everyDay') : weekdays,
      endDate && t('reminders.until', { date: formatDate(endDate, 'monthDay') }),
    ]
      .filter(Boolean)
      .join(' · ');
  };
}
