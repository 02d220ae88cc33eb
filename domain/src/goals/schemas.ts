import * as z from 'zod';
import type { LocalizedText } from '../language';
import { METRIC_RANGES } from '../measurements';
import { isInRange } from '../numbers';
import { attachMessage, calendarDateSchema, describeRange, idSchema } from '../validation';

export const GOAL_METRICS = ['weightKg', 'waistCm', 'bodyFatPct', 'bmi'] as const;

const GOAL_STATUSES = ['active', 'achieved', 'dropped'] as const;

export const GOAL_STATUS_NAMES: Record<Goal['status'], LocalizedText> = {
  active: { en: 'Active', es: 'Activa' },
  achieved: { en: 'Achieved', es: 'Lograda' },
  dropped: { en: 'Dropped', es: 'Descartada' },
};

const TARGET_EQUALS_START = {
  en: 'The target must differ from the start value.',
  es: 'La meta debe ser distinta del valor inicial.',
};

const goalFieldsSchema = z.object({
  metric: z.enum(GOAL_METRICS),
  startValue: z.number(),
  targetValue: z.number(),
  deadline: calendarDateSchema.nullish(),
});

export const goalInputSchema = goalFieldsSchema
  .superRefine((goal, context) => {
    const range = METRIC_RANGES[goal.metric];
    for (const field of ['startValue', 'targetValue'] as const) {
      if (!isInRange(goal[field], range)) {
        context.addIssue({ code: 'custom', path: [field], params: { message: describeRange(range) } });
      }
    }
  })
  .refine((goal) => goal.startValue !== goal.targetValue, attachMessage(TARGET_EQUALS_START, ['targetValue']));

/** The goal that results from the changes must satisfy `goalInputSchema`. */
export const goalChangesSchema = goalFieldsSchema.extend({ status: z.enum(['active', 'dropped']) }).partial();

export const goalSchema = goalFieldsSchema.extend({
  id: idSchema,
  patientId: idSchema,
  deadline: calendarDateSchema.nullable(),
  status: z.enum(GOAL_STATUSES),
  /** The day on which the current target was set. */
  startDate: calendarDateSchema,
  /** The date of the first measurement that met the target. */
  achievedDate: calendarDateSchema.nullable(),
  latestValue: z.number().nullable(),
  progressPct: z.number().nullable(),
});

export type GoalMetric = (typeof GOAL_METRICS)[number];

export type GoalInput = z.output<typeof goalInputSchema>;

export type GoalChanges = z.output<typeof goalChangesSchema>;

export type Goal = z.output<typeof goalSchema>;
