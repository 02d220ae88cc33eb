import { useEffect } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useRequiredContext } from '../../utils/useRequiredContext';
import { FormContext } from './formContext';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: NoInfer<Path<Values>>;
  label: string;
  hint?: string;
}

/** Binds a control to a form value, and tells the form that the errors of `name` are shown beside it. */
export function useField<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: Path<Values>,
) {
  const { mountedFieldNames } = useRequiredContext(FormContext, 'Form');
  const { field, fieldState } = useController({ control, name });

  useEffect(() => {
    mountedFieldNames.add(name);
    return () => {
      mountedFieldNames.delete(name);
    };
  }, [mountedFieldNames, name]);

  return { field, error: fieldState.error?.message };
}
