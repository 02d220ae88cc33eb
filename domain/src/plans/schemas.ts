import * as z from 'zod';
import { ALLERGENS } from '../allergens';
import { foodIdSchema, foodSnapshotSchema, MEALS, servingSchema } from '../diary';
import type { Allergies } from '../evaluations';
import { WEEKDAYS } from '../practices';
import {
  attachMessage,
  calendarDateSchema,
  createNumberSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../validation';

export const MAX_MENU_COUNT = WEEKDAYS.length;

export const MAX_MENU_ITEM_COUNT = 50;

export const MAX_SWAP_COUNT = 6;

export const MAX_INGREDIENT_COUNT = 30;

/** Keeps a plan within one request body and within one entry of the offline cache. */
const MAX_CONTENT_JSON_LENGTH = 600_000;

const WEEKDAY_REPEATED = { en: 'A weekday can have only one menu.', es: 'Cada día solo puede tener un menú.' };

const PLAN_TOO_LARGE = {
  en: 'This plan is too large. Remove some foods or swaps.',
  es: 'Este plan es demasiado grande. Quita algunos alimentos o equivalencias.',
};

function hasUniqueValues(values: string[]): boolean {
  return new Set(values).size === values.length;
}

function hasUniqueIds(records: { id: string }[]): boolean {
  return hasUniqueValues(records.map(({ id }) => id));
}

export const planNoteSchema = createTextSchema(2000);

export const noteFormSchema = z.object({ note: planNoteSchema });

const planFoodSchema = foodSnapshotSchema.extend({
  /** `ingredients` make `totalGrams` of the food. */
  recipe: z
    .object({
      ingredients: z.array(servingSchema).max(MAX_INGREDIENT_COUNT),
      totalGrams: createNumberSchema({ min: 1, max: 150_000, unit: 'g' }),
      instructions: planNoteSchema,
    })
    .optional(),
});

const planServingSchema = servingSchema.extend({ food: planFoodSchema });

const planItemSchema = planServingSchema.extend({
  id: idSchema,
  meal: z.enum(MEALS),
  /** A fit does not change a locked item. */
  isLocked: z.boolean().default(false),
  swaps: z.array(planServingSchema).max(MAX_SWAP_COUNT).default([]),
});

export const menuDetailsSchema = z.object({
  name: createRequiredTextSchema(40),
  weekdays: z.array(z.enum(WEEKDAYS)).max(WEEKDAYS.length),
});

const menuSchema = menuDetailsSchema.extend({
  id: idSchema,
  items: z.array(planItemSchema).max(MAX_MENU_ITEM_COUNT).refine(hasUniqueIds),
  mealNotes: z.partialRecord(z.enum(MEALS), planNoteSchema).default({}),
});

export const planContentSchema = z
  .object({
    notes: planNoteSchema.default(''),
    menus: z.array(menuSchema).min(1).max(MAX_MENU_COUNT).refine(hasUniqueIds),
  })
  .refine(({ menus }) => hasUniqueValues(menus.flatMap(({ weekdays }) => weekdays)), attachMessage(WEEKDAY_REPEATED))
  .refine((content) => JSON.stringify(content).length <= MAX_CONTENT_JSON_LENGTH, attachMessage(PLAN_TOO_LARGE));

// `freeText` is only compared with the stored text, and never stored itself.
const allergiesSchema = z.object({
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length),
  freeText: z.string().nullable(),
}) satisfies z.ZodType<Allergies>;

export const planDraftSchema = z.object({ content: planContentSchema, revision: idSchema, updatedAt: instantSchema });

export const draftSaveSchema = z.object({
  content: planContentSchema,
  /** The revision that `content` is an edit of, or `null` for a new draft. */
  baseRevision: idSchema.nullable().default(null),
  /** Identifies one open editor. Its saves never conflict with each other, even after a lost response. */
  editorId: idSchema,
});

export const publicationSchema = z.object({
  id: idSchema.optional(),
  content: planContentSchema,
  /** The allergies that the nutritionist saw. They must include every allergy in the file. */
  reviewedAllergies: allergiesSchema.default({ allergens: [], freeText: null }),
  /** Must list every food that carries one of the patient's allergens. */
  confirmedFoodIds: z
    .array(foodIdSchema)
    .max(MAX_MENU_COUNT * MAX_MENU_ITEM_COUNT)
    .default([]),
  /** The draft is deleted if this is still its revision. */
  draftRevision: idSchema.nullish(),
});

export const planVersionSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  startDate: calendarDateSchema,
  publishedAt: instantSchema,
  authorName: z.string(),
});

export const mealPlanSchema = planVersionSchema.extend({
  /** Has no swap that `allergies` rules out. */
  content: planContentSchema,
  /** The patient's current allergies. */
  allergies: allergiesSchema,
  /** The allergies that the plan was not reviewed for, or `null` when none of them concerns it. */
  allergyAlert: allergiesSchema.nullable(),
});

export const templateDetailsSchema = z.object({ name: createRequiredTextSchema(80) });

export const templateSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  menuCount: z.number(),
  averageKcal: z.number(),
});

export type PlanFood = z.output<typeof planFoodSchema>;

export type PlanServing = z.output<typeof planServingSchema>;

export type PlanItem = z.output<typeof planItemSchema>;

export type Menu = z.output<typeof menuSchema>;

export type PlanContent = z.output<typeof planContentSchema>;

export type PlanDraft = z.output<typeof planDraftSchema>;

export type DraftSave = z.output<typeof draftSaveSchema>;

export type Publication = z.output<typeof publicationSchema>;

export type PlanVersion = z.output<typeof planVersionSchema>;

export type MealPlan = z.output<typeof mealPlanSchema>;

export type TemplateSummary = z.output<typeof templateSummarySchema>;
