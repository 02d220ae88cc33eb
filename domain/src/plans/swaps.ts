import { createUsualServing, GRAMS_RANGE } from '../diary';
import type { Allergies } from '../evaluations';
import type { Portion } from '../foods';
import { KCAL_PER_GRAM, MACRONUTRIENTS } from '../nutrients';
import { roundHalfUp } from '../numbers';
import { findAllergenFlag } from './allergenChecks';
import { getServingAmount } from './menus';
import { getStepGrams, hasNegligibleEnergy } from './portionSteps';
import type { PlanFood, PlanServing } from './schemas';

/** The largest relative difference in energy between a serving and its swap. */
const SWAP_ENERGY_TOLERANCE = 0.15;

/** The largest share of energy that may come from a different macronutrient in the swap. */
const MAX_MACRO_DISTANCE = 0.35;

/** A swap takes at most this many times as many usual servings as the food that it replaces. */
const MAX_SERVING_RATIO = 3;

function roundServing(food: PlanFood, grams: number, portion: Portion | null): PlanServing {
  const stepGrams = getStepGrams({ portion });
  const roundedGrams = roundHalfUp(Math.max(1, Math.round(grams / stepGrams)) * stepGrams, 2);
  return { food, portion, grams: Math.min(Math.max(roundedGrams, GRAMS_RANGE.min), GRAMS_RANGE.max) };
}

function hasSameEnergy(serving: PlanServing, swap: PlanServing): boolean {
  return Math.abs(getServingAmount(swap, 'kcal') / getServingAmount(serving, 'kcal') - 1) <= SWAP_ENERGY_TOLERANCE;
}

/** Returns the amount of `food` with the energy of `serving`: in its usual unit if that is close, or else by weight. */
export function matchServing(serving: PlanServing, food: PlanFood): PlanServing {
  const usualServing = createUsualServing(food);
  if (food.per100g.kcal === 0 || (hasNegligibleEnergy(serving) && hasNegligibleEnergy(usualServing))) {
    return usualServing;
  }
  const grams = (100 * getServingAmount(serving, 'kcal')) / food.per100g.kcal;
  const householdServing = roundServing(food, grams, food.portions[0] ?? null);
  return hasSameEnergy(serving, householdServing) ? householdServing : roundServing(food, grams, null);
}

/** Returns 0 for two foods with the same macro split, and about 1 for two that share no macronutrient. */
function calculateMacroDistance(first: PlanFood, second: PlanFood): number {
  return MACRONUTRIENTS.reduce((distance, macronutrient) => {
    const getShare = ({ per100g }: PlanFood) =>
      ((per100g[macronutrient] ?? 0) * KCAL_PER_GRAM[macronutrient]) / Math.max(per100g.kcal, 1);
    return distance + Math.abs(getShare(first) - getShare(second)) / 2;
  }, 0);
}

function countUsualServings({ food, grams }: PlanServing): number {
  return grams / createUsualServing(food).grams;
}

function isEquivalent(serving: PlanServing, swap: PlanServing): boolean {
  if (hasNegligibleEnergy(serving) && hasNegligibleEnergy(createUsualServing(swap.food))) {
    return true;
  }
  return (
    hasSameEnergy(serving, swap) &&
    calculateMacroDistance(serving.food, swap.food) <= MAX_MACRO_DISTANCE &&
    countUsualServings(swap) <= MAX_SERVING_RATIO * countUsualServings(serving)
  );
}

/** Lists the equivalents of `serving` among `foods`, in their order. It omits every food that `allergies` flags. */
export function listSwapCandidates(serving: PlanServing, foods: PlanFood[], allergies: Allergies): PlanServing[] {
  const { id, group } = serving.food;
  return foods
    .filter((food) => food.group === group && group !== 'other' && food.id !== id && !findAllergenFlag(food, allergies))
    .map((food) => matchServing(serving, food))
    .filter((swap) => isEquivalent(serving, swap));
}
