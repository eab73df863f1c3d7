import { useState } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Chip,
  DateTimePrompt,
  Field,
  FormDateInput,
  Row,
  TimeInput,
} from '@/components/ui';
import { useIsNarrowScreen } from '@/design';
import { ISO_WEEKDAYS, toLocalDate, type Schedule } from '@/domain/reminderSchedule';
import { useNow } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';
import { MAX_DATE, MAX_TIME_COUNT } from '@/validation/diaryFields';

const DEFAULT_ADDED_TIME = '18:00';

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

interface WeekdayListProps {
  days: number[];
  error?: string;
  onChange: (days: number[]) => void;
}

function WeekdayList({ days, error, onChange }: WeekdayListProps) {
  const { t } = useTranslation('diary');
  const { formatWeekday } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Field label={t('form.days')} error={error}>
      <Row wrap gap="xs">
        {ISO_WEEKDAYS.map((day) => (
          <View key={day} style={isNarrowScreen && styles.quarterWidth}>
            <Chip
              role="checkbox"
              label={formatWeekday(day, isNarrowScreen ? 'short' : 'narrow')}
              aria-label={formatWeekday(day, 'long')}
              selected={days.includes(day)}
              onPress={() =>
                onChange(
                  days.includes(day) ? days.filter((other) => other !== day) : [...days, day],
                )
              }
            />
          </View>
        ))}
      </Row>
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
  const times = useController({ control, name: 'times' as FieldPath<Values> });
  const days = useController({ control, name: 'days' as FieldPath<Values> });
  return (
    <>
      <TimeList
        times={times.field.value as string[]}
        error={times.fieldState.error?.message}
        onChange={times.field.onChange}
      />
      <WeekdayList
        days={days.field.value as number[]}
        error={days.fieldState.error?.message}
        onChange={days.field.onChange}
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

// Seven 44 pt chips do not fit in one row of a narrow screen, so they form rows of four and three.
const styles = StyleSheet.create({ quarterWidth: { minWidth: '23%' } });
