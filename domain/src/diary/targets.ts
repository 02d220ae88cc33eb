import * as z from 'zod';
import type { CalendarDate } from '../dates';
import { type NumberRange, roundHalfUp } from '../numbers';
import { calendarDateSchema, createNumberSchema, idSchema } from '../validation';

export const TARGET_KCAL_RANGE: NumberRange = { min: 300, max: 10_000, unit: 'kcal' };

const TARGET_MACRO_RANGE: NumberRange = { min: 0, max: 2500, unit: 'g' };

const macroSchema = createNumberSchema(TARGET_MACRO_RANGE).nullish();

export const targetInputSchema = z.object({
  startDate: calendarDateSchema,
  dailyKcal: createNumberSchema(TARGET_KCAL_RANGE).int(),
  proteinG: macroSchema,
  carbsG: macroSchema,
  fatG: macroSchema,
});

export const planTargetSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  startDate: calendarDateSchema,
  dailyKcal: z.number(),
  proteinG: z.number().nullable(),
  carbsG: z.number().nullable(),
  fatG: z.number().nullable(),
  setBy: idSchema.nullable(),
});

export type TargetInput = z.output<typeof targetInputSchema>;

export type PlanTarget = z.output<typeof planTargetSchema>;

/** Returns the target that applies on `date`. `targets` is ordered by start date, then by entry order. */
export function findTargetOnDate(targets: readonly PlanTarget[], date: CalendarDate): PlanTarget | undefined {
  return targets.findLast(({ startDate }) => startDate <= date);
}

/** Negative when `kcal` exceeds the target. It uses the rounded intake, so that the two figures on screen add up. */
export function calculateRemainingKcal({ dailyKcal }: PlanTarget, kcal: number): number {
  return dailyKcal - roundHalfUp(kcal);
}
