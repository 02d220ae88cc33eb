import * as z from 'zod';
import { calendarDateSchema, idSchema } from '../validation';

export const GOAL_METRICS = ['weightKg', 'waistCm', 'bodyFatPct', 'bmi'] as const;

export const goalSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  metric: z.enum(GOAL_METRICS),
  startValue: z.number(),
  targetValue: z.number(),
  deadline: calendarDateSchema.nullable(),
  status: z.enum(['active', 'achieved', 'dropped']),
  latestValue: z.number().nullable(),
  progressPct: z.number().nullable(),
});

export type Goal = z.output<typeof goalSchema>;
