import { isDeepStrictEqual } from 'node:util';
import { ApiError, type ErrorDefinition } from '../http/errors';

const ALREADY_SAVED: ErrorDefinition = {
  status: 409,
  code: 'already_saved',
  message: {
    en: 'Your first attempt was saved, without these changes. Close this form and make them in the file.',
    es: 'Tu primer intento se guardó, sin estos cambios. Cierra este formulario y hazlos en el expediente.',
  },
};

/**
 * Throws unless `record` has every value of `input`. A retry with the same client id returns the record of the first
 * request, and must not report success for values that the user edited in between.
 */
export function assertStored<Input extends object>(
  record: Partial<Record<keyof NoInfer<Input>, unknown>>,
  input: Input,
): void {
  const fields = Object.keys(input) as (keyof Input)[];
  if (fields.some((field) => !isDeepStrictEqual(record[field] ?? null, input[field] ?? null))) {
    throw new ApiError(ALREADY_SAVED);
  }
}
