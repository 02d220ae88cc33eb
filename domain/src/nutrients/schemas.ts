import * as z from 'zod';
import type { NumberRange } from '../numbers';
import { createNumberSchema } from '../validation';
import type { Nutrients } from './nutrients';

export const PER_100G_KCAL_RANGE: NumberRange = { min: 0, max: 1000, unit: 'kcal' };

export const PER_100G_GRAMS_RANGE: NumberRange = { min: 0, max: 100, unit: 'g' };

const gramsSchema = createNumberSchema(PER_100G_GRAMS_RANGE).nullable().default(null);

const milligramsSchema = createNumberSchema({ min: 0, max: 100_000, unit: 'mg' }).nullable().default(null);

/** The nutrients in 100 g of a food. An omitted nutrient is unknown. */
export const per100gSchema = z.object({
  kcal: createNumberSchema(PER_100G_KCAL_RANGE),
  proteinG: gramsSchema,
  carbsG: gramsSchema,
  fatG: gramsSchema,
  fibreG: gramsSchema,
  sugarsG: gramsSchema,
  saturatedFatG: gramsSchema,
  sodiumMg: milligramsSchema,
  potassiumMg: milligramsSchema,
  calciumMg: milligramsSchema,
  ironMg: milligramsSchema,
}) satisfies z.ZodType<Nutrients>;
