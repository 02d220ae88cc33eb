import type * as z from 'zod';
import type { Language, LocalizedText } from '../language';

/** Error messages keyed by dotted field path. An issue of the whole input has the empty key. */
export type FieldErrors = Record<string, string>;

export type ValidationResult<Output> = { success: true; data: Output } | { success: false; fields: FieldErrors };

export const REQUIRED_MESSAGE: LocalizedText = { en: 'This field is required.', es: 'Este campo es obligatorio.' };

/** Builds the options of a zod refinement whose message `validateInput` localizes. */
export function attachMessage(message: LocalizedText, path?: PropertyKey[]): z.core.$ZodCustomParams {
  return { params: { message }, path, abort: true };
}

function describeIssue(issue: z.core.$ZodRawIssue): LocalizedText {
  if (issue.code === 'custom' && issue.params?.message) {
    return issue.params.message as LocalizedText;
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return REQUIRED_MESSAGE;
  }
  if (issue.code === 'too_big') {
    return { en: `The maximum is ${issue.maximum}.`, es: `El máximo es ${issue.maximum}.` };
  }
  if (issue.code === 'too_small') {
    return { en: `The minimum is ${issue.minimum}.`, es: `El mínimo es ${issue.minimum}.` };
  }
  if (issue.code === 'invalid_type' && issue.expected === 'number') {
    return { en: 'Enter a number.', es: 'Escribe un número.' };
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') {
    return { en: 'Enter a whole number.', es: 'Escribe un número entero.' };
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return { en: 'Enter a valid email address.', es: 'Escribe un correo electrónico válido.' };
  }
  if (issue.code === 'invalid_format' && (issue.format === 'date' || issue.format === 'datetime')) {
    return { en: 'Enter a valid date.', es: 'Escribe una fecha válida.' };
  }
  return { en: 'This value is not valid.', es: 'Este valor no es válido.' };
}

/** Parses `input` with `schema`. Forms and routes both call it, so they show the same messages. */
export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  language: Language,
): ValidationResult<z.output<Schema>> {
  const result = schema.safeParse(input, { error: (issue) => describeIssue(issue)[language] });
  if (result.success) {
    return { success: true, data: result.data };
  }
  const fields: FieldErrors = {};
  for (const issue of result.error.issues) {
    fields[issue.path.join('.')] ??= issue.message;
  }
  return { success: false, fields };
}
