import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { ChipGroup, SelectField, Sheet } from '@/components/ui';

const HALF_HOUR_OPTIONS = Array.from({ length: 48 }, (_, index) => {
  const time = `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`;
  return { value: time, label: time };
});

interface HalfHourFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

/** An `HH:mm` time on the booking grid, which the phone's time picker cannot enforce. */
export function HalfHourField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: HalfHourFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        flex
        label={label}
        value={field.value}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <ChipGroup
          shape="box"
          options={HALF_HOUR_OPTIONS}
          value={field.value}
          onChange={(time) => {
            field.onChange(time);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
