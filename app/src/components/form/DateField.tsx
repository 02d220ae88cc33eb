import type { FieldValues } from 'react-hook-form';
import type { DateTimeInputProps } from '../../platform/services';
import { useServices } from '../../platform/useServices';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

type DateFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Pick<DateTimeInputProps, 'maxDate' | 'isClearable'>;

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: DateFieldProps<Values, Output>) {
  const { DateTimeInput } = useServices();
  const { field, error } = useField(control, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DateTimeInput
        {...inputProps}
        mode="date"
        label={label}
        value={field.value ?? null}
        onChange={field.onChange}
        isInvalid={error !== undefined}
      />
    </FieldFrame>
  );
}
