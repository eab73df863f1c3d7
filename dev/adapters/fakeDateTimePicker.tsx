import type { DateTimePicker, DateTimePickerProps } from '@/device/dateTimePicker';

function Picker(props: DateTimePickerProps) {
  return (
    <input
      type={props.mode}
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      min={props.minimumDate}
      max={props.maximumDate}
      onChange={({ target }) => target.value && props.onChange(target.value)}
      style={{ font: '20px system-ui', padding: 12, borderRadius: 14, border: '1px solid gray' }}
    />
  );
}

export const fakeDateTimePicker: DateTimePicker = { presentation: 'inline', Picker };
