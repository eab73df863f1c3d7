import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dateTimePicker, type DateTimePickerProps } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(props: DateTimePickerProps) {
  render(<dateTimePicker.Picker {...props} />);
  const nativePicker =
    Platform.OS === 'android' ? DateTimePickerAndroid.open : NativeDateTimePicker;
  return jest.mocked(nativePicker).mock.calls[0][0];
}

test("the picker opens on the calendar date in the phone's time zone", () => {
  const nativeProps = renderPicker({ mode: 'date', value: '2020-07-22', onChange: jest.fn() });

  expect(nativeProps.value).toEqual(new Date(2020, 6, 22));
});

test.each([
  ['date', '2020-01-01', '2020-07-22'],
  ['time', '08:00', '23:30'],
] as const)('a picked %s does not pass through UTC', (mode, value, expectedValue) => {
  const onChange = jest.fn();
  const nativeProps = renderPicker({ mode, value, onChange });

  nativeProps.onValueChange!({} as never, new Date(2020, 6, 22, 23, 30));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

if (Platform.OS === 'android') {
  test('rendering again does not reset the open dialog', () => {
    const view = render(<dateTimePicker.Picker mode="time" value="08:00" onChange={jest.fn()} />);

    view.rerender(<dateTimePicker.Picker mode="time" value="08:00" onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
