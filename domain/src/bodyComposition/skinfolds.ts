import * as z from 'zod';
import { METRIC_RANGES } from '../measurements';
import { isInRange, roundHalfUp, sumValues } from '../numbers';
import type { Sex } from '../patients';
import { attachMessage, createNumberSchema } from '../validation';
import { DENSITY_EQUATIONS, type DensityEquation } from './densityEquations';

export type { DensityEquation };

export const SKINFOLD_RANGE = { min: 2, max: 80, unit: 'mm' };

const BEYOND_EQUATION = {
  en: 'These skinfolds are outside what this equation can estimate.',
  es: 'Estos pliegues quedan fuera de lo que esta ecuación puede estimar.',
};

/** Lists the equations that were derived for people of this `sex` and `age`. */
export function listDensityEquations(sex: Sex, age: number): DensityEquation[] {
  return DENSITY_EQUATIONS.filter((equation) => equation.sex === sex && isInRange(age, equation.ageRange));
}

/** Applies Siri's equation. Returns `null` when the result is not a body fat percentage that can be recorded. */
export function estimateBodyFat(equation: DensityEquation, sumMm: number, age: number): number | null {
  const density = equation.calculateDensity(sumMm, age);
  if (density === null) {
    return null;
  }
  const bodyFatPct = roundHalfUp(495 / density - 450, 1);
  return isInRange(bodyFatPct, METRIC_RANGES.bodyFatPct) ? bodyFatPct : null;
}

/** Parses the thickness at each site of `equation` into their sum and the estimate. */
export function createSkinfoldSchema(equation: DensityEquation, age: number) {
  const thicknessSchema = createNumberSchema(SKINFOLD_RANGE);
  return z
    .object(Object.fromEntries(equation.sites.map((site) => [site, thicknessSchema])))
    .transform((thicknessBySite) => {
      const sumMm = sumValues(Object.values(thicknessBySite));
      return { sumMm, bodyFatPct: estimateBodyFat(equation, sumMm, age) };
    })
    .refine(({ bodyFatPct }) => bodyFatPct !== null, attachMessage(BEYOND_EQUATION));
}
