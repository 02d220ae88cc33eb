import * as z from 'zod';
import { ALLERGENS } from '../allergens';
import {
  allowBlank,
  calendarDateSchema,
  createNumberSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../validation';

export const ACTIVITY_LEVELS = ['inactive', 'lowActive', 'active', 'veryActive'] as const;

const ALCOHOL_FREQUENCIES = ['never', 'occasional', 'weekly', 'daily'] as const;

const SMOKING_STATUSES = ['never', 'former', 'occasional', 'daily'] as const;

export const HABIT_RANGES = {
  mealsPerDay: { min: 1, max: 12 },
  waterLitres: { min: 0, max: 15, unit: 'L' },
  sleepHours: { min: 0, max: 24, unit: 'h' },
};

const answerTextSchema = allowBlank(createTextSchema(4000));

const habitsSchema = z.object({
  mealsPerDay: createNumberSchema(HABIT_RANGES.mealsPerDay).int().nullish(),
  waterLitres: createNumberSchema(HABIT_RANGES.waterLitres).nullish(),
  sleepHours: createNumberSchema(HABIT_RANGES.sleepHours).nullish(),
  activityLevel: z.enum(ACTIVITY_LEVELS).nullish(),
  alcohol: z.enum(ALCOHOL_FREQUENCIES).nullish(),
  smoking: z.enum(SMOKING_STATUSES).nullish(),
  notes: answerTextSchema,
});

const clinicalHistorySchema = z.object({
  conditions: answerTextSchema,
  medications: answerTextSchema,
  allergies: answerTextSchema,
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length).optional(),
  notes: answerTextSchema,
});

export const evaluationInputSchema = z.object({
  date: calendarDateSchema,
  habits: habitsSchema,
  clinicalHistory: clinicalHistorySchema,
});

/** A transfer joins two answers, so a stored text may be longer than the input limit. */
const storedTextSchema = z.string().nullish();

export const evaluationSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  authorId: idSchema.nullable(),
  authorName: z.string(),
  date: calendarDateSchema,
  habits: habitsSchema.extend({ notes: storedTextSchema }),
  clinicalHistory: clinicalHistorySchema.extend({
    conditions: storedTextSchema,
    medications: storedTextSchema,
    allergies: storedTextSchema,
    notes: storedTextSchema,
  }),
  /** True for the version in which a transfer joined the evaluations of two practices. */
  isTransferMerge: z.boolean(),
  createdAt: instantSchema,
});

export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];

export type Habits = z.output<typeof habitsSchema>;

export type ClinicalHistory = z.output<typeof clinicalHistorySchema>;

export type EvaluationInput = z.output<typeof evaluationInputSchema>;

export type EvaluationAnswers = Omit<EvaluationInput, 'date'>;

export type Evaluation = z.output<typeof evaluationSchema>;
