import * as z from 'zod';
import { type Language, LANGUAGES, type LocalizedText } from '../language';
import { formatShortNumber, isInRange, type NumberRange } from '../numbers';
import { attachMessage, REQUIRED_MESSAGE } from './validateInput';

// PostgreSQL stores neither NUL nor an unpaired surrogate. With the `u` flag, a valid pair does not match.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

const SUPPORTED_YEARS = attachMessage({
  en: 'Enter a date between 1900 and 2099.',
  es: 'Escribe una fecha entre 1900 y 2099.',
});

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2100';
}

function isTimeZone(timeZone: string): boolean {
  try {
    // Intl also accepts a bare offset such as "+01:00", which has no daylight-saving rules.
    return /^[a-z]/i.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

export const idSchema = z.guid().toLowerCase();

export const languageSchema = z.enum(LANGUAGES);

export const calendarDateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, SUPPORTED_YEARS);

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((text) => hasSupportedYear(new Date(text).toISOString()), SUPPORTED_YEARS);

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, attachMessage({ en: 'Choose a valid time zone.', es: 'Elige una zona horaria válida.' }));

export function describeRange({ min, max, unit }: NumberRange): LocalizedText {
  const formatBound = (bound: number, language: Language) => formatShortNumber(bound, language, 3);
  const suffix = unit ? ` ${unit}` : '';
  return {
    en: `Enter a value from ${formatBound(min, 'en')} to ${formatBound(max, 'en')}${suffix}.`,
    es: `Escribe un valor entre ${formatBound(min, 'es')} y ${formatBound(max, 'es')}${suffix}.`,
  };
}

export function createNumberSchema(range: NumberRange) {
  return z
    .number()
    .refine((value) => isInRange(value, range), attachMessage(describeRange(range)))
    .meta({ minimum: range.min, maximum: range.max });
}

/** Trimmed text of at most `maxLength` code points. It may be empty. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      attachMessage({ en: 'This text has an invalid character.', es: 'Este texto tiene un carácter no válido.' }),
    )
    .refine(
      (text) => [...text].length <= maxLength,
      attachMessage({ en: `Use at most ${maxLength} characters.`, es: `Usa como máximo ${maxLength} caracteres.` }),
    )
    .meta({ maxLength });
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .refine((text) => text !== '', attachMessage(REQUIRED_MESSAGE))
    .meta({ minLength: 1, maxLength });
}

/** An invite code or a password reset code. Case, spaces and hyphens are ignored. */
export const oneTimeCodeSchema = createRequiredTextSchema(40).overwrite((code) =>
  code.replace(/[\s-]/g, '').toUpperCase(),
);

/** Makes a text field optional: blank text parses to `null`, and an absent key stays absent. */
export function allowBlank<Schema extends z.ZodType<unknown, string>>(schema: Schema) {
  return z
    .string()
    .nullable()
    .transform((text) => text?.trim() || null)
    .pipe(z.nullable(schema as z.ZodType<z.output<Schema>, string>))
    .optional();
}

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().optional() });
}
