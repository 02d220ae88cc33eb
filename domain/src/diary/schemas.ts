import * as z from 'zod';
import type { NumberRange } from '../numbers';
import { per100gSchema } from '../nutrients';
import {
  calendarDateSchema,
  createNumberSchema,
  END_BEFORE_START,
  idSchema,
  instantSchema,
  isOrderedRange,
} from '../validation';
import { MEALS } from './meals';
import { foodIdSchema, foodNameSchema, GRAMS_RANGE, gramsSchema, portionSchema } from './servings';

export const MAX_SYNC_BATCH_SIZE = 500;

export const ENTRY_KCAL_RANGE: NumberRange = { min: 0, max: 50_000, unit: 'kcal' };

export const ENTRY_MACRO_RANGE: NumberRange = { ...GRAMS_RANGE, min: 0 };

const macroSchema = createNumberSchema(ENTRY_MACRO_RANGE).nullable().default(null);

/** What a patient types for a food that is not in the table. The amounts are for the whole of `grams`. */
export const freeTextFoodSchema = z.object({
  foodName: foodNameSchema,
  grams: gramsSchema,
  kcal: createNumberSchema(ENTRY_KCAL_RANGE),
  proteinG: macroSchema,
  carbsG: macroSchema,
  fatG: macroSchema,
});

export const diaryEntrySchema = z.object({
  id: idSchema,
  date: calendarDateSchema,
  meal: z.enum(MEALS),
  ...freeTextFoodSchema.shape,
  sourceId: foodIdSchema.nullable().default(null),
  /** Copied from a table food. When it is present, the server derives `kcal` and the macros from it. */
  per100g: per100gSchema.nullable().default(null),
  portion: portionSchema.nullable().default(null),
  editedAt: instantSchema,
});

export const entryUpsertSchema = diaryEntrySchema.extend({ deleted: z.literal(false).nullish() });

export const entryDeletionSchema = z.object({ id: idSchema, deleted: z.literal(true) });

export const syncResultSchema = z.object({
  /** `null` when the change had no string `id`. */
  id: z.string().nullable(),
  status: z.enum(['synced', 'refused']),
  /** Why the change was refused, in the caller's language. */
  reason: z.string().optional(),
  fields: z.record(z.string(), z.string()).optional(),
});

/** Both ends are included, and an omitted end is open. */
export const diaryRangeSchema = z
  .object({ from: calendarDateSchema.optional(), to: calendarDateSchema.optional() })
  .refine(isOrderedRange, END_BEFORE_START);

export type FreeTextFood = z.output<typeof freeTextFoodSchema>;

export type DiaryEntry = z.output<typeof diaryEntrySchema>;

export type DiaryChange = z.output<typeof entryUpsertSchema | typeof entryDeletionSchema>;

export type DiaryChangeInput = z.input<typeof entryUpsertSchema | typeof entryDeletionSchema>;

export type SyncResult = z.output<typeof syncResultSchema>;

export type DiaryRange = z.output<typeof diaryRangeSchema>;
