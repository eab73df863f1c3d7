import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { useLanguage } from '@/i18n/useLanguage';

/** Values are `YYYY-MM-DD` or `HH:mm` strings, so that they never pass through a time zone. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accessibilityLabel?: string;
  /** Called on each change of an inline picker, and once when a dialog is confirmed. */
  onChange: (value: string) => void;
  /** Called when a dialog is cancelled. */
  onDismiss?: () => void;
}

export interface DateTimePicker {
  /** A `dialog` opens when `Picker` mounts; an `inline` picker needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// Times are parsed on a date without a daylight saving transition.
const REFERENCE_DATE = new Date(2000, 0, 1);

function parseValue(value: string, mode: DateTimePickerProps['mode']): Date {
  return parse(value, VALUE_PATTERNS[mode], REFERENCE_DATE);
}

function Picker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...props
}: DateTimePickerProps) {
  const language = useLanguage();
  return (
    <NativeDateTimePicker
      {...props}
      mode={mode}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      locale={language}
      value={parseValue(value, mode)}
      minimumDate={minimumDate ? parseValue(minimumDate, 'date') : undefined}
      maximumDate={maximumDate ? parseValue(maximumDate, 'date') : undefined}
      onValueChange={(_event, date) => onChange(format(date, VALUE_PATTERNS[mode]))}
    />
  );
}

export const dateTimePicker: DateTimePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker,
};
