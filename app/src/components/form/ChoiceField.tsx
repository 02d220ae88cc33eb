import type { FieldValues } from 'react-hook-form';
import { ChipGroup, type ChoiceOption } from '../Chip';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly ChoiceOption<string | number>[];
  /** Pressing the selected option sets the value to `null`. */
  isClearable?: boolean;
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  isClearable,
}: ChoiceFieldProps<Values, Output>) {
  const { field, error } = useField(control, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChipGroup
        label={label}
        options={options}
        value={field.value}
        onChange={(value) => field.onChange(isClearable && value === field.value ? null : value)}
      />
    </FieldFrame>
  );
}
