import * as z from 'zod';
import { GOAL_METRICS } from '../goals';
import { calendarDateSchema, idSchema } from '../validation';

/** Ordered by priority, highest first. */
export const REASON_KINDS = [
  'rapidWeightChange',
  'missedVisit',
  'diaryQuiet',
  'goalReversing',
  'goalOverdue',
  'noNextVisit',
  'inviteExpiring',
  'goalReached',
] as const;

export type ReasonKind = (typeof REASON_KINDS)[number];

const metric = z.enum(GOAL_METRICS);

/** `date` is the day that the reason refers to: a visit, a baseline, a deadline, an expiry or an achievement. */
const attentionReasonSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('rapidWeightChange'), metric, change: z.number(), dayCount: z.number() }),
  z.object({ kind: z.literal('missedVisit'), date: calendarDateSchema }),
  z.object({ kind: z.literal('diaryQuiet'), dayCount: z.number() }),
  z.object({ kind: z.literal('goalReversing'), metric, change: z.number(), date: calendarDateSchema }),
  z.object({ kind: z.literal('goalOverdue'), metric, date: calendarDateSchema }),
  z.object({ kind: z.literal('noNextVisit'), date: calendarDateSchema }),
  z.object({ kind: z.literal('inviteExpiring'), date: calendarDateSchema, isExpired: z.boolean() }),
  z.object({ kind: z.literal('goalReached'), metric, date: calendarDateSchema }),
]);

export const snoozeInputSchema = z.object({ kind: z.enum(REASON_KINDS) });

export const patientAttentionSchema = z.object({
  patientId: idSchema,
  /** An archived patient has no reasons. */
  isArchived: z.boolean(),
  /** Highest priority first. */
  reasons: z.array(attentionReasonSchema),
  snoozedReasons: z.array(z.object({ reason: attentionReasonSchema, snoozedUntil: calendarDateSchema })),
});

export type AttentionReason = z.output<typeof attentionReasonSchema>;

export type PatientAttention = z.output<typeof patientAttentionSchema>;
