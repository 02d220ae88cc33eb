import { createContext } from 'react';

/** The part of a form that its fields and its submit button use. */
export interface FormHandle {
  submit(): Promise<void>;
  isSubmitting: boolean;
  isDirty: boolean;
  /** An error that no mounted field shows. */
  errorMessage: string | undefined;
  mountedFieldNames: Set<string>;
}

export const FormContext = createContext<FormHandle | null>(null);
