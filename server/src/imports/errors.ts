import { MAX_IMPORT_ROW_COUNT } from '@mesura/domain/imports';
import type { LocalizedText } from '@mesura/domain/language';
import { formatNumber } from '@mesura/domain/numbers';
import type { ErrorDefinition } from '../http/errors';
import { MAX_CELL_COUNT, MAX_COLUMN_COUNT, MAX_NAMESAKE_COUNT, MAX_UNPACKED_MEGABYTES } from './limits';

function defineLimitError(message: LocalizedText): ErrorDefinition {
  return { status: 413, code: 'too_large', message };
}

function defineFileError(message: LocalizedText, field?: string): ErrorDefinition {
  return { status: 422, code: 'validation', message, field };
}

export const TOO_MANY_ROWS = defineLimitError({
  en: `The file has more than ${formatNumber(MAX_IMPORT_ROW_COUNT, 'en')} rows. Split it and import each part.`,
  es: `El archivo tiene más de ${formatNumber(MAX_IMPORT_ROW_COUNT, 'es')} filas. Divídelo e importa cada parte.`,
});

export const TOO_MANY_COLUMNS = defineLimitError({
  en: `The file has more than ${MAX_COLUMN_COUNT} columns. Delete those you do not need.`,
  es: `El archivo tiene más de ${MAX_COLUMN_COUNT} columnas. Elimina las que no necesites.`,
});

export const TOO_MANY_CELLS = defineLimitError({
  en: `The file spans more than ${formatNumber(MAX_CELL_COUNT, 'en')} cells. Copy the data you need to a new file.`,
  es: `El archivo ocupa más de ${formatNumber(MAX_CELL_COUNT, 'es')} celdas. Copia los datos que necesites a uno nuevo.`,
});

export const UNPACKED_TOO_LARGE = defineLimitError({
  en: `The file unpacks to more than the ${MAX_UNPACKED_MEGABYTES} MB limit. Split it, or save the sheet as CSV.`,
  es: `El archivo descomprimido supera el límite de ${MAX_UNPACKED_MEGABYTES} MB. Divídelo o guarda la hoja como CSV.`,
});

export const UNREADABLE_FILE = defineFileError({
  en: 'The file is damaged, has a password or is in another format. Save it as .xlsx or CSV and try again.',
  es: 'El archivo está dañado, tiene contraseña o está en otro formato. Guárdalo como .xlsx o CSV e inténtalo de nuevo.',
});

export const EMPTY_FILE = defineFileError({
  en: 'The file has no data. It needs a row of headers and at least one row below it.',
  es: 'El archivo no tiene datos. Necesita una fila de encabezados y al menos una fila debajo.',
});

export const UNKNOWN_SHEET = defineFileError(
  { en: 'The file has no sheet with that name.', es: 'El archivo no tiene ninguna hoja con ese nombre.' },
  'sheet',
);

export const SEVERAL_PEOPLE = defineFileError({
  en: 'The file names several people, so it cannot go into one patient’s file. Import it from the patient list.',
  es: 'El archivo nombra a varias personas y no puede ir a un solo expediente. Impórtalo desde la lista de pacientes.',
});

export const TOO_MANY_NAMESAKES = defineFileError({
  en: `More than ${MAX_NAMESAKE_COUNT} different people in the file have the same name. Check the name and ID columns.`,
  es: `Más de ${MAX_NAMESAKE_COUNT} personas del archivo tienen el mismo nombre. Revisa las columnas de nombre e ID.`,
});

export const NAME_COLUMN_REQUIRED = defineFileError(
  {
    en: 'No column holds the patient’s name: choose it under Columns. A scale’s export is imported from the patient’s Measurements tab.',
    es: 'Ninguna columna tiene el nombre del paciente: elígela en Columnas. Los datos de una báscula se importan desde el expediente del paciente.',
  },
  'mapping',
);

export const READING_COLUMNS_REQUIRED = defineFileError(
  {
    en: 'No measurement is imported without a date column and a weight column. Choose them under Columns.',
    es: 'No se importan mediciones sin una columna de fecha y otra de peso. Elígelas en Columnas.',
  },
  'mapping',
);

export const DATE_ORDER_REQUIRED = defineFileError(
  {
    en: 'The dates can be read two ways. Choose whether the day or the month comes first.',
    es: 'Las fechas se pueden leer de dos formas. Elige si va primero el día o el mes.',
  },
  'dateOrder',
);

export const HEIGHT_REQUIRED = defineFileError(
  {
    en: 'There is no height on file for this patient. Enter one.',
    es: 'El expediente no tiene ninguna estatura. Escribe una.',
  },
  'heightCm',
);

export function defineQuoteError(row: number): ErrorDefinition {
  return defineFileError({
    en: `Row ${row} has a misplaced or unclosed quotation mark ("). Correct it and try again.`,
    es: `La fila ${row} tiene unas comillas (") mal colocadas o sin cerrar. Corrígelas e inténtalo de nuevo.`,
  });
}
