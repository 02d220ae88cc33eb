import * as z from 'zod';
import { measurementInputSchema, measurementSchema } from '../measurements';
import { patientSchema } from '../patients';
import { calendarDateSchema, createTextSchema, idSchema } from '../validation';
import { IMPORT_FIELDS } from './fields';

export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

export const NAMESAKE_POLICIES = ['same', 'different'] as const;

const importFieldSchema = z.enum(IMPORT_FIELDS).nullable();

export const importOptionsSchema = z.object({
  filename: createTextSchema(255).optional(),
  patientId: idSchema.optional().describe('Imports every row into this record, as readings of a scale'),
  heightCm: z.coerce
    .number<number>()
    .pipe(measurementInputSchema.shape.heightCm)
    .optional()
    .describe('With patientId: the height to use when neither the file nor the record has one'),
  sheet: z.string().max(255).optional().describe('The name of the worksheet to read'),
  mapping: z
    .string()
    .max(4000)
    .transform((text) => text.split(',').map((field) => field || null))
    .pipe(z.array(importFieldSchema))
    .optional()
    .describe('The field of each column, separated by commas; an empty item skips its column'),
  dateOrder: z.enum(DATE_ORDERS).optional().describe('How to read a date such as 03/04/2027'),
  namesakes: z
    .enum(NAMESAKE_POLICIES)
    .optional()
    .describe('Whether a person who shares only a name with a patient is that patient; by default they are not'),
});

const importedMeasurementSchema = measurementSchema.omit({ id: true, patientId: true });

const importedPatientSchema = patientSchema
  .pick({ name: true, email: true, phone: true, birthDate: true, sex: true })
  .extend({ isNew: z.boolean(), measurements: z.array(importedMeasurementSchema) });

const importColumnSchema = z.object({
  header: z.string(),
  example: z.string(),
  field: importFieldSchema,
  /** The header names no unit, so the column is read as metric. */
  isUnitAssumed: z.boolean(),
});

export const importSummarySchema = z.object({
  /** The patients that the import creates or adds measurements to, with those measurements. */
  patients: z.array(importedPatientSchema),
  /** Ordered by spreadsheet row. It is shorter than `problemCount` when the list is truncated. */
  problems: z.array(z.object({ row: z.number(), message: z.string() })),
  problemCount: z.number(),
  sheets: z.array(z.string()),
  sheet: z.string(),
  columns: z.array(importColumnSchema),
  /** A date that needs `dateOrder`, with both of its readings. */
  ambiguousDate: z
    .object({ text: z.string(), dayFirst: calendarDateSchema, monthFirst: calendarDateSchema })
    .nullable(),
  /** A scale import needs `heightCm`, because neither the file nor the record has a height. */
  needsHeight: z.boolean(),
  /** The people to whom `namesakes` applies. */
  namesakes: z.array(z.string()),
  existingPatientCount: z.number(),
  existingMeasurementCount: z.number(),
  /** New measurements whose row has no height, and which take the nearest known one. */
  inferredHeightCount: z.number(),
});

export type DateOrder = (typeof DATE_ORDERS)[number];

export type ImportQuery = z.input<typeof importOptionsSchema>;

export type ImportOptions = z.output<typeof importOptionsSchema>;

export type ImportedMeasurement = z.output<typeof importedMeasurementSchema>;

export type ImportedPatient = z.output<typeof importedPatientSchema>;

export type ImportColumn = z.output<typeof importColumnSchema>;

export type ImportSummary = z.output<typeof importSummarySchema>;
