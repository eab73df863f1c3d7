import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/device/AdapterContext';
import type { DateTimePickerProps } from '@/device/dateTimePicker';
import { useToday } from '@/hooks/useNow';
import { useFormatters } from '@/i18n/useFormatters';

import { Button } from './Button';
import { SelectField, type FieldProps } from './Field';
import { Stack } from './Layout';
import { Sheet } from './Sheet';

const DEFAULT_TIME = '09:00';

type DateLimits = Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>;

interface DateTimePromptProps extends DateLimits {
  mode: DateTimePickerProps['mode'];
  title: string;
  initialValue: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}

/** Opens the phone's picker while it is mounted: a dialog on Android, a sheet on iOS. */
export function DateTimePrompt(props: DateTimePromptProps) {
  const { title, initialValue, onSelect, onClose, ...picker } = props;
  const { t } = useTranslation();
  const { Picker, presentation } = useAdapters().dateTimePicker;
  const [draft, setDraft] = useState(initialValue);
  const select = (value: string) => {
    onClose();
    onSelect(value);
  };

  if (presentation === 'dialog') {
    return <Picker {...picker} value={initialValue} onChange={select} onDismiss={onClose} />;
  }
  return (
    <Sheet visible title={title} onClose={onClose} isContentDraggable={false}>
      <Stack align="center">
        <Picker {...picker} accessibilityLabel={title} value={draft} onChange={setDraft} />
      </Stack>
      <Button label={t('actions.done')} onPress={() => select(draft)} />
    </Sheet>
  );
}

export interface DateInputProps extends FieldProps, DateLimits {
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Shows a clear button while there is a value. */
  onClear?: () => void;
  placeholder?: string;
  disabled?: boolean;
}

interface PickerFieldProps extends DateInputProps {
  mode: DateTimePickerProps['mode'];
  displayValue: string | null | undefined;
  defaultValue: string;
}

function PickerField(props: PickerFieldProps) {
  const { mode, value, displayValue, defaultValue, onChange, onClear, ...rest } = props;
  const { minimumDate, maximumDate, ...field } = rest;
  const { t } = useTranslation('ui');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        placeholder={t(mode === 'date' ? 'chooseDate' : 'chooseTime')}
        {...field}
        value={displayValue}
        onPress={() => setIsOpen(true)}
        clearAction={onClear && { label: t('clear', { label: field.label }), onPress: onClear }}
      />
      {isOpen && (
        <DateTimePrompt
          mode={mode}
          title={field.label}
          initialValue={value || defaultValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function clampDate(date: string, { minimumDate, maximumDate }: DateLimits): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

export function DateInput(props: DateInputProps) {
  const { formatDate } = useFormatters();
  const today = useToday();
  return (
    <PickerField
      {...props}
      mode="date"
      displayValue={props.value && formatDate(props.value, 'withYear')}
      defaultValue={clampDate(today, props)}
    />
  );
}

export function TimeInput(props: Omit<DateInputProps, keyof DateLimits>) {
  return (
    <PickerField {...props} mode="time" displayValue={props.value} defaultValue={DEFAULT_TIME} />
  );
}
