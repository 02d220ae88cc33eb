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

export const ALCOHOL_FREQUENCIES = ['never', 'occasional', 'weekly', 'daily'] as const;

export const SMOKING_STATUSES = ['never', 'former', 'occasional', 'daily'] as const;

export const HABIT_RANGES = {
  mealsPerDay: { min: 1, max: 12 },
  waterLitres: { min: 0, max: 15, unit: 'L' },
  sleepHours: { min: 0, max: 24, unit: 'h' },
};

const answerTextSchema = allowBlank(createTextSchema(4000));

export const habitsSchema = z.object({
  mealsPerDay: createNumberSchema(HABIT_RANGES.mealsPerDay).int().nullish(),
  waterLitres: createNumberSchema(HABIT_RANGES.waterLitres).nullish(),
  sleepHours: createNumberSchema(HABIT_RANGES.sleepHours).nullish(),
  activityLevel: z.enum(ACTIVITY_LEVELS).nullish(),
  alcohol: z.enum(ALCOHOL_FREQUENCIES).nullish(),
  smoking: z.enum(SMOKING_STATUSES).nullish(),
  notes: answerTextSchema,
});

export const clinicalHistorySchema = z.object({
  conditions: answerTextSchema,
  medications: answerTextSchema,
  allergies: answerTextSchema,
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length).optional(),
  notes: answerTextSchema,
});

export const evaluationSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  authorId: idSchema.nullable(),
  authorName: z.string(),
  date: calendarDateSchema,
  habits: habitsSchema,
  clinicalHistory: clinicalHistorySchema,
  createdAt: instantSchema,
});

export type ActivityLevel = (typeof ACTIVITY_LEVELS)[number];

export type Habits = z.output<typeof habitsSchema>;

export type ClinicalHistory = z.output<typeof clinicalHistorySchema>;

export type Evaluation = z.output<typeof evaluationSchema>;
