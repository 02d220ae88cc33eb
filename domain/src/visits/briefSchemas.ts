import * as z from 'zod';
import { MEALS } from '../diary';
import { goalSchema } from '../goals';
import { METRICS } from '../measurements';
import { calendarDateSchema } from '../validation';

const datedValueSchema = z.object({ date: calendarDateSchema, value: z.number() });

const metricChangeSchema = z.object({
  metric: z.enum(METRICS),
  /** The latest value on the day of the last visit. */
  previous: datedValueSchema.nullable(),
  latest: datedValueSchema,
  /** `null` unless the metric has both a `previous` value and a newer one. */
  change: z.number().nullable(),
  /** Set only when `change` is `null`: the change from the visit on `from` to `latest`. */
  earlierChange: z.object({ from: calendarDateSchema, change: z.number() }).nullable(),
});

const goalChangeSchema = z.object({
  goal: goalSchema,
  /** The progress on the day of the last visit; `null` for a goal set after it. */
  previousProgressPct: z.number().nullable(),
});

const diarySummarySchema = z.object({
  dayCount: z.number(),
  completeDayCount: z.number(),
  partialDayCount: z.number(),
  /** The main meal that the patient habitually skips, which a complete day does not need. */
  skippedMeal: z.enum(MEALS).nullable(),
  /** The mean of the complete days. */
  averageKcal: z.number().nullable(),
  /** The means of the complete days that have a target. */
  target: z.object({ dayCount: z.number(), averageKcal: z.number(), differenceKcal: z.number() }).nullable(),
  /** The number of logged days that lack each main meal, highest first. */
  missedMeals: z.array(z.object({ meal: z.enum(MEALS), dayCount: z.number() })),
  /** The foods with the most energy over all logged days, highest first. */
  topFoods: z.array(
    z.object({
      foodId: z.string(),
      foodName: z.string(),
      entryCount: z.number(),
      kcal: z.number(),
      sharePct: z.number(),
    }),
  ),
});

export const briefSchema = z.object({
  /** The last visit before today, so that the brief does not reset while today's visit is being recorded. */
  lastVisit: calendarDateSchema.nullable(),
  metrics: z.array(metricChangeSchema),
  goals: z.array(goalChangeSchema),
  diary: diarySummarySchema,
});

export type MetricChange = z.output<typeof metricChangeSchema>;

export type GoalChange = z.output<typeof goalChangeSchema>;

export type DiarySummary = z.output<typeof diarySummarySchema>;

export type Brief = z.output<typeof briefSchema>;
