import type { Serving, ServingSize } from '../diary';
import { getServingAmount } from './menus';

/** The step of a food that is served by weight. */
const WEIGHT_STEP_GRAMS = 5;

const NEGLIGIBLE_KCAL = 20;

/** Returns the weight of the smallest change that a person can serve. */
export function getStepGrams({ portion }: Pick<ServingSize, 'portion'>): number {
  return portion ? portion.grams * portion.step : WEIGHT_STEP_GRAMS;
}

/** True for black coffee, a pinch of salt or a few salad leaves, whose amount energy cannot decide. */
export function hasNegligibleEnergy(serving: Serving): boolean {
  return getServingAmount(serving, 'kcal') < NEGLIGIBLE_KCAL;
}
