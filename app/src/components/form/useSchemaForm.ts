import { type FieldErrors, validateInput } from '@mesura/domain/validation';
import { useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, set, useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { ApiError, describeError } from '../../api/errors';
import { useLanguage } from '../../i18n/LanguageProvider';
import type { FormHandle } from './formContext';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** A rejection is shown beside the fields that it names, or above the submit button. The values remain. */
  onSubmit(values: NoInfer<Output>): unknown;
}

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & FormHandle;

export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const language = useLanguage();
  const [mountedFieldNames] = useState(() => new Set<string>());
  const [errorMessage, setErrorMessage] = useState<string>();
  const isRunning = useRef(false);

  function findUnmountedError(fields: FieldErrors): string | undefined {
    return Object.entries(fields).find(([name]) => !mountedFieldNames.has(name))?.[1];
  }

  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver(values) {
      const result = validateInput(schema, values, language);
      setErrorMessage(result.success ? undefined : findUnmountedError(result.fields));
      if (result.success) {
        return { values: result.data, errors: {} };
      }
      const errors = {};
      for (const [name, message] of Object.entries(result.fields)) {
        set(errors, name || 'form', { type: 'validation', message });
      }
      return { values: {}, errors };
    },
  });

  async function submitValues(values: Output) {
    try {
      await onSubmit(values);
    } catch (error) {
      const fields = error instanceof ApiError ? error.body.fields : undefined;
      for (const [name, message] of Object.entries(fields ?? {})) {
        form.setError(name as Path<Input>, { message }, { shouldFocus: true });
      }
      setErrorMessage(fields ? findUnmountedError(fields) : describeError(error));
    }
  }

  async function submit() {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isRunning.current = false;
    }
  }

  const { isSubmitting, isDirty } = form.formState;
  return { ...form, submit, isSubmitting, isDirty, errorMessage, mountedFieldNames };
}
