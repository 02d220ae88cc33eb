import type { PropsWithChildren } from 'react';
import { useRequiredContext } from '../../utils/useRequiredContext';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';
import { FormContext, type FormHandle } from './formContext';

export function Form({ form, children }: PropsWithChildren<{ form: FormHandle }>) {
  return <FormContext value={form}>{children}</FormContext>;
}

/** Submits the enclosing form, and shows above itself the error that no field shows. */
export function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'isBusy'>) {
  const { submit, isSubmitting, errorMessage } = useRequiredContext(FormContext, 'Form');
  return (
    <>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <Button {...props} isBusy={isSubmitting} onPress={submit} />
    </>
  );
}
