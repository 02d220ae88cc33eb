import * as z from 'zod';
import { ALLERGENS } from '../allergens';
import { type Food, FOOD_GROUPS, type Portion } from '../foods/food';
import type { Language } from '../language';
import { formatShortNumber, type NumberRange, roundHalfUp } from '../numbers';
import { per100gSchema } from '../nutrients';
import { createNumberSchema, createRequiredTextSchema } from '../validation';

export const GRAMS_RANGE: NumberRange = { min: 1, max: 5000, unit: 'g' };

const DEFAULT_GRAMS = 100;

const QUARTER_GLYPHS = ['', '¼', '½', '¾'];

/** The relative difference within which a weight reads as a household quantity. */
const QUANTITY_TOLERANCE = 0.01;

export const gramsSchema = createNumberSchema(GRAMS_RANGE);

export const foodIdSchema = createRequiredTextSchema(100);

export const foodNameSchema = createRequiredTextSchema(200);

const localizedNameSchema = z.object({ en: foodNameSchema, es: foodNameSchema });

export const portionSchema = z.object({
  name: localizedNameSchema,
  pluralName: localizedNameSchema,
  grams: createNumberSchema({ min: 0.01, max: 20_000, unit: 'g' }),
  step: createNumberSchema({ min: 0.01, max: 100 }),
}) satisfies z.ZodType<Portion>;

/** A copy of a food, which a later change to the food table does not alter. */
export const foodSnapshotSchema = z.object({
  id: foodIdSchema,
  name: localizedNameSchema,
  group: z.enum(FOOD_GROUPS),
  per100g: per100gSchema,
  portions: z.array(portionSchema).max(12),
  allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length).nullable(),
}) satisfies z.ZodType<Food>;

/** An amount of a food. `grams` is the amount; `portion` is only the household unit in which it is shown. */
export const servingSchema = z.object({
  food: foodSnapshotSchema,
  grams: gramsSchema,
  portion: portionSchema.nullable(),
});

export type Serving = z.output<typeof servingSchema>;

export type ServingSize = Pick<Serving, 'grams' | 'portion'>;

/** Returns the weight of `quantity` portions, limited to `GRAMS_RANGE`. */
export function calculatePortionGrams(portion: Portion, quantity: number): number {
  return Math.min(GRAMS_RANGE.max, Math.max(GRAMS_RANGE.min, roundHalfUp(portion.grams * quantity, 2)));
}

/** Returns one of the food's first portion, or 100 g when it has none. */
export function createUsualServing(food: Food): Serving {
  const [portion = null] = food.portions;
  return { food, portion, grams: portion ? calculatePortionGrams(portion, 1) : DEFAULT_GRAMS };
}

/** Formats "1½ cups". Returns `null` without a portion, or when `grams` is not a multiple of a quarter of it. */
export function formatHouseholdQuantity({ grams, portion }: ServingSize, language: Language): string | null {
  if (!portion) {
    return null;
  }
  const exactQuarterCount = (4 * grams) / portion.grams;
  const quarterCount = Math.round(exactQuarterCount);
  if (Math.abs(exactQuarterCount - quarterCount) > quarterCount * QUANTITY_TOLERANCE) {
    return null;
  }
  const unit = quarterCount > 4 ? portion.pluralName : portion.name;
  return `${Math.floor(quarterCount / 4) || ''}${QUARTER_GLYPHS[quarterCount % 4]} ${unit[language]}`;
}

/** Formats "1½ cups · 234 g", or "150 g" when the weight is not a household quantity. */
export function formatServingSize(size: ServingSize, language: Language): string {
  const quantity = formatHouseholdQuantity(size, language);
  const maxDecimalCount = quantity && size.grams >= 10 ? 0 : 1;
  const weight = `${formatShortNumber(size.grams, language, maxDecimalCount)} g`;
  return quantity ? `${quantity} · ${weight}` : weight;
}

/** Returns the weight of the next (1) or previous (-1) multiple of `portion.step`, and of one step at least. */
export function stepPortionGrams(portion: Portion, grams: number, direction: 1 | -1): number {
  const stepCount = roundHalfUp(grams / (portion.grams * portion.step), 1);
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return calculatePortionGrams(portion, Math.max(1, nextStepCount) * portion.step);
}
