import * as z from 'zod';
import type { LocalizedText } from '../language';
import {
  allowBlank,
  attachMessage,
  calendarDateSchema,
  END_BEFORE_START,
  isOrderedRange,
  languageSchema,
} from '../validation';
import { csvSeparatorSchema, paperSizeSchema } from './regions';

/** The sections that a patient may read, in print order. A report has them all by default. */
export const SHARED_SECTIONS = [
  'evaluation',
  'measurements',
  'matrix',
  'goals',
  'recommendations',
  'plan',
  'appointments',
  // Last, because it can be longer than all the others together.
  'diary',
] as const;

export const REPORT_SECTIONS = [...SHARED_SECTIONS, 'visitNotes'] as const;

export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const SECTION_NAMES: Record<ReportSection, LocalizedText> = {
  evaluation: { en: 'Evaluation', es: 'Evaluación' },
  measurements: { en: 'Measurements', es: 'Mediciones' },
  matrix: { en: 'Progress matrix', es: 'Matriz de progreso' },
  goals: { en: 'Goals', es: 'Metas' },
  diary: { en: 'Food diary', es: 'Diario de comidas' },
  plan: { en: 'Meal plan', es: 'Plan de comidas' },
  recommendations: { en: 'Recommendations', es: 'Recomendaciones' },
  appointments: { en: 'Appointments', es: 'Citas' },
  visitNotes: { en: 'Private notes', es: 'Notas privadas' },
};

const NO_SECTION = attachMessage({ en: 'Choose at least one section.', es: 'Elige al menos una sección.' });

const sectionListSchema = z.array(z.enum(REPORT_SECTIONS)).refine((sections) => sections.length > 0, NO_SECTION);

/** The query fields of every route that responds with a PDF. `language` defaults to the caller's. */
export const pdfOptionsSchema = z.object({ language: languageSchema.optional(), paper: paperSizeSchema.default('a4') });

/** The query fields of every route that responds with CSV. `language` defaults to the caller's. */
export const csvOptionsSchema = z.object({
  language: languageSchema.optional(),
  separator: csvSeparatorSchema.default('comma'),
});

const reportFieldsSchema = z.object({
  ...pdfOptionsSchema.shape,
  ...csvOptionsSchema.shape,
  from: allowBlank(calendarDateSchema),
  to: allowBlank(calendarDateSchema),
});

export const reportFormSchema = reportFieldsSchema
  .extend({ sections: sectionListSchema, output: z.enum(['print', 'pdf', 'csv']) })
  .refine(isOrderedRange, END_BEFORE_START);

export const reportQuerySchema = reportFieldsSchema
  .extend({
    format: z.enum(['pdf', 'csv']).default('pdf'),
    sections: z
      .string()
      .max(200)
      .optional()
      .transform((text) => (text ? text.split(',').map((name) => name.trim()) : [...SHARED_SECTIONS]))
      .pipe(sectionListSchema)
      .describe(`A comma-separated list of: ${REPORT_SECTIONS.join(', ')}`),
  })
  .refine(isOrderedRange, END_BEFORE_START);

export type ReportFormValues = z.output<typeof reportFormSchema>;
