import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useEffect, useEffectEvent, type ComponentType } from 'react';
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

function toNativeProps({ mode, value, minimumDate, maximumDate, onChange }: DateTimePickerProps) {
  const pattern = VALUE_PATTERNS[mode];
  const parseText = (text: string) => parse(text, pattern, REFERENCE_DATE);
  return {
    mode,
    value: parseText(value),
    minimumDate: minimumDate ? parseText(minimumDate) : undefined,
    maximumDate: maximumDate ? parseText(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, pattern)),
  };
}

function InlinePicker(props: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      {...toNativeProps(props)}
      display="spinner"
      locale={useLanguage()}
      accessibilityLabel={props.accessibilityLabel}
    />
  );
}

/** Opens once. The library's component would reset the user's selection on every render. */
function DialogPicker(props: DateTimePickerProps) {
  const { mode, onDismiss } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...toNativeProps(props), onDismiss }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogPicker }
    : { presentation: 'inline', Picker: InlinePicker };
