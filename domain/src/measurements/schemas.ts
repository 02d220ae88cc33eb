import * as z from 'zod';
import { calendarDateSchema, createNumberSchema, idSchema } from '../validation';
import { METRIC_RANGES } from './metrics';

/** `scale` marks a reading imported from a home scale, which does not count as a visit. */
const MEASUREMENT_SOURCES = ['visit', 'scale'] as const;

export const measurementInputSchema = z.object({
  date: calendarDateSchema,
  weightKg: createNumberSchema(METRIC_RANGES.weightKg),
  heightCm: createNumberSchema(METRIC_RANGES.heightCm),
  waistCm: createNumberSchema(METRIC_RANGES.waistCm).nullish(),
  hipCm: createNumberSchema(METRIC_RANGES.hipCm).nullish(),
  bodyFatPct: createNumberSchema(METRIC_RANGES.bodyFatPct).nullish(),
});

export const measurementSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  date: calendarDateSchema,
  weightKg: z.number(),
  heightCm: z.number(),
  bmi: z.number(),
  waistCm: z.number().nullable(),
  hipCm: z.number().nullable(),
  bodyFatPct: z.number().nullable(),
  source: z.enum(MEASUREMENT_SOURCES),
});

export type MeasurementInput = z.output<typeof measurementInputSchema>;

export type Measurement = z.output<typeof measurementSchema>;
