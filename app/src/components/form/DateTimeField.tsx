import type { FieldValues } from 'react-hook-form';
import type { DateTimeInputProps } from '../../platform/services';
import { useServices } from '../../platform/useServices';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

type DateTimeFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Partial<Pick<DateTimeInputProps, 'mode' | 'minDate' | 'maxDate' | 'isClearable'>>;

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  mode = 'date',
  ...inputProps
}: DateTimeFieldProps<Values, Output>) {
  const { DateTimeInput } = useServices();
  const { field, error } = useField(control, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DateTimeInput
        {...inputProps}
        mode={mode}
        label={label}
        value={field.value ?? null}
        onChange={field.onChange}
        isInvalid={error !== undefined}
      />
    </FieldFrame>
  );
}
