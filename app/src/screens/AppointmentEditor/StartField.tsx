import { type Control, type Path, useWatch } from 'react-hook-form';
import { useField } from '../../components';
import { StartPicker } from './StartPicker';

interface StartValues {
  date: string;
  time: string;
}

interface StartFieldProps<Values extends StartValues, Output> {
  control: Control<Values, unknown, Output>;
  durationMin: number;
  movedVisitId?: string;
}

/** Binds a `StartPicker` to the form's `date` and `time`. */
export function StartField<Values extends StartValues, Output>({
  control,
  ...pickerProps
}: StartFieldProps<Values, Output>) {
  const { field: dateField, error: dateError } = useField(control, 'date' as Path<Values>);
  const { field: timeField, error: timeError } = useField(control, 'time' as Path<Values>);
  const [date, time] = useWatch({ control, name: [dateField.name, timeField.name] });
  return (
    <StartPicker
      {...pickerProps}
      value={{ date, time: time || null }}
      errors={{ date: dateError, time: timeError }}
      onChange={(start) => {
        dateField.onChange(start.date);
        timeField.onChange(start.time ?? '');
      }}
    />
  );
}
