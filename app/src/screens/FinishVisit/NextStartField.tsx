import { useWatch } from 'react-hook-form';
import { useField } from '../../components/form/useField';
import { StartPicker, type VisitStart } from '../AppointmentEditor';
import type { FinishVisitControl } from './useFinishVisitForm';

export function NextStartField({ control, durationMin }: { control: FinishVisitControl; durationMin: number }) {
  const { field: dateField, error: dateError } = useField(control, 'date');
  const { field: timeField, error: timeError } = useField(control, 'time');
  const [date, time] = useWatch({ control, name: ['date', 'time'] });

  function handleChange(start: VisitStart) {
    dateField.onChange(start.date);
    timeField.onChange(start.time ?? '');
  }

  return (
    <StartPicker
      value={{ date, time: time || null }}
      errors={{ date: dateError, time: timeError }}
      durationMin={durationMin}
      onChange={handleChange}
    />
  );
}
