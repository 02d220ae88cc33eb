import * as z from 'zod';
import { PLAN_IDS, SUBSCRIPTION_STATUSES } from '../subscriptions';
import {
  attachMessage,
  calendarDateSchema,
  createNumberSchema,
  createRequiredTextSchema,
  instantSchema,
  timeZoneSchema,
} from '../validation';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

export type Weekday = (typeof WEEKDAYS)[number];

/** A wall-clock time as `HH:mm`, from `00:00` to `24:00`. String order equals chronological order. */
export type ClockTime = string;

export type TimeRange = [start: ClockTime, end: ClockTime];

export const MAX_BREAK_COUNT = 6;

export const SLOT_MINUTES_RANGE = { min: 5, max: 120, unit: 'min' };

const END_AFTER_START = { en: 'The end must be after the start.', es: 'El final debe ser posterior al inicio.' };

export const clockTimeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

export const timeRangeSchema = z
  .tuple([clockTimeSchema, clockTimeSchema])
  .refine(([start, end]) => start < end, attachMessage(END_AFTER_START));

export const timeOffSchema = z
  .object({ from: calendarDateSchema, to: calendarDateSchema })
  .refine(({ from, to }) => from <= to, attachMessage(END_AFTER_START, ['to']));

export const practiceNameSchema = createRequiredTextSchema(120);

export const practiceSettingsSchema = z.object({
  practiceName: practiceNameSchema,
  timeZone: timeZoneSchema,
  slotMinutes: createNumberSchema(SLOT_MINUTES_RANGE).int(),
  /** A weekday without an entry is closed. */
  workHours: z.partialRecord(z.enum(WEEKDAYS), timeRangeSchema),
  /** Breaks apply to every open day. */
  breaks: z.array(timeRangeSchema).max(MAX_BREAK_COUNT),
  /** Both ends of a range are included. */
  timeOff: z.array(timeOffSchema).max(200),
});

export const practiceSchema = practiceSettingsSchema.extend({
  subscriptionStatus: z.enum(SUBSCRIPTION_STATUSES),
  subscriptionPlan: z.enum(PLAN_IDS).nullable(),
  subscriptionEndsAt: instantSchema.nullable(),
});

export type PracticeSettings = z.output<typeof practiceSettingsSchema>;

export type Practice = z.output<typeof practiceSchema>;
