// Controls bound to react-hook-form. Each takes `control` and `name`, and shows the field's error.
import type { ComponentProps } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { ChipGroup, MultiChipGroup, type Option } from './Chip';
import { DateInput, type DateInputProps } from './DateInput';
import { Field, type FieldProps } from './Field';
import { SegmentedControl } from './SegmentedControl';
import { TextField, type TextFieldProps } from './TextField';
import { SwitchRow } from './Toggles';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Bound<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** With `clearable`, the clear button sets the field to null. */
export function FormDateInput<Values extends FieldValues, Output>({
  control,
  name,
  clearable,
  ...props
}: Bound<DateInputProps, Values, Output> & { clearable?: boolean }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput
      onClear={clearable ? () => field.onChange(null) : undefined}
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<ComponentProps<typeof SwitchRow>, Values, Output>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}

const CHOICE_CONTROLS = { chips: ChipGroup, segments: SegmentedControl };

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
}

/** One value out of `options`. */
export function FormChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  variant = 'chips',
  ...props
}: Bound<ChoiceFieldProps<string | number | boolean>, Values, Output> & {
  variant?: keyof typeof CHOICE_CONTROLS;
}) {
  const { field, fieldState } = useController({ control, name });
  const Choices = CHOICE_CONTROLS[variant];
  return (
    <Field {...props} error={fieldState.error?.message}>
      <Choices
        aria-label={props.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** An array of values out of `options`. */
export function FormMultiChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: Bound<ChoiceFieldProps<string | number>, Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...props} error={fieldState.error?.message}>
      <MultiChipGroup options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
