import { GRAMS_RANGE, MEALS, type TargetInput } from '../diary';
import { type Macronutrient, MACRONUTRIENTS } from '../nutrients';
import { roundHalfUp } from '../numbers';
import { resizeItem } from './editing';
import { listMealItems, sumServingAmounts } from './menus';
import { getStepGrams, hasNegligibleEnergy } from './portionSteps';
import type { Menu, PlanContent, PlanItem } from './schemas';
import { solveSteps, type StepVariable } from './solveSteps';

const ENERGY_TOLERANCE = 0.03;
const MACRO_TOLERANCE = 0.1;
const MIN_MACRO_TOLERANCE_GRAMS = 1;

/** How far a meal may move from its share of the day's energy, as a fraction of that energy. */
const MEAL_SHARE_TOLERANCE = 0.05;

/** When not every goal can be met, energy comes first, then the balance of meals, then the macros. */
const MAX_WEIGHTS = { kcal: 10_000, mealShare: 40, proteinG: 10, carbsG: 10, fatG: 10 };

/** A fit multiplies or divides a portion by at most this factor. */
const MAX_PORTION_FACTOR = 2.5;

export type DailyTarget = Omit<TargetInput, 'startDate'>;

export interface TargetComparison {
  nutrient: 'kcal' | Macronutrient;
  amount: number;
  targetAmount: number;
  tolerance: number;
}

export interface PlanFit {
  content: PlanContent;
  changeCount: number;
  /** The nutrients that are still out of tolerance in any menu that has foods. */
  missedNutrients: TargetComparison['nutrient'][];
}

/** With `meal`, the goal covers only the items of that meal. */
type FitGoal = TargetComparison & { meal?: PlanItem['meal'] };

/** Lists the macros whose total is incomplete because a food of `menu` has no value for them. */
export function listUnknownMacros({ items }: Menu): Macronutrient[] {
  return MACRONUTRIENTS.filter((macronutrient) =>
    items.some((item) => item.food.per100g[macronutrient] === null && !hasNegligibleEnergy(item)),
  );
}

function compareWithTarget(menu: Menu, target: DailyTarget): TargetComparison[] {
  const unknownMacros = listUnknownMacros(menu);
  const energyGoal = {
    nutrient: 'kcal' as const,
    targetAmount: target.dailyKcal,
    tolerance: target.dailyKcal * ENERGY_TOLERANCE,
  };
  const macroGoals = MACRONUTRIENTS.flatMap((nutrient) => {
    const targetAmount = target[nutrient];
    return typeof targetAmount === 'number' && !unknownMacros.includes(nutrient)
      ? { nutrient, targetAmount, tolerance: Math.max(targetAmount * MACRO_TOLERANCE, MIN_MACRO_TOLERANCE_GRAMS) }
      : [];
  });
  return [energyGoal, ...macroGoals].map((goal) => ({ ...goal, amount: sumServingAmounts(menu.items, goal.nutrient) }));
}

/** Lists energy if it is more than 3% from its target, and each macro that is more than 10% from its own. */
export function listTargetMisses(menu: Menu, target: DailyTarget): TargetComparison[] {
  return compareWithTarget(menu, target).filter(
    ({ amount, targetAmount, tolerance }) => Math.abs(amount - targetAmount) > tolerance,
  );
}

function listMealGoals(menu: Menu, { dailyKcal }: DailyTarget): FitGoal[] {
  const scale = dailyKcal / sumServingAmounts(menu.items, 'kcal');
  return MEALS.map((meal) => {
    const amount = sumServingAmounts(listMealItems(menu, meal), 'kcal');
    return {
      meal,
      nutrient: 'kcal',
      amount,
      targetAmount: amount * scale,
      tolerance: dailyKcal * MEAL_SHARE_TOLERANCE,
    };
  });
}

function createVariable(item: PlanItem, goals: FitGoal[]): StepVariable {
  const stepGrams = getStepGrams(item);
  const initialSteps = roundHalfUp(item.grams / stepGrams, 6);
  const minSteps = Math.ceil(Math.max(initialSteps / MAX_PORTION_FACTOR, GRAMS_RANGE.min / stepGrams));
  const maxSteps = Math.floor(Math.min(initialSteps * MAX_PORTION_FACTOR, GRAMS_RANGE.max / stepGrams));
  const effects = goals.map(({ meal = item.meal, nutrient, tolerance }) =>
    meal === item.meal ? ((item.food.per100g[nutrient] ?? 0) * stepGrams) / 100 / tolerance : 0,
  );
  return { initialSteps, minSteps, maxSteps, effects };
}

/** An amount below one step, such as 3 g of oil, is deliberate. */
function isAdjustable(item: PlanItem): boolean {
  return !item.isLocked && !hasNegligibleEnergy(item) && item.grams >= roundHalfUp(getStepGrams(item), 2);
}

/**
 * Changes the portions of `menu` as little as possible to meet `target`, in whole portion steps, and keeps each meal
 * near its share of the energy. When the target is out of reach it returns the nearest menu that it finds.
 */
export function fitMenu(menu: Menu, target: DailyTarget): Menu {
  const adjustableItems = menu.items.filter(isAdjustable);
  if (adjustableItems.length === 0 || listTargetMisses(menu, target).length === 0) {
    return menu;
  }
  const goals: FitGoal[] = [...compareWithTarget(menu, target), ...listMealGoals(menu, target)];
  const stepCounts = solveSteps(
    adjustableItems.map((item) => createVariable(item, goals)),
    goals.map(({ meal, nutrient, amount, targetAmount, tolerance }) => ({
      initialError: (amount - targetAmount) / tolerance,
      maxWeight: MAX_WEIGHTS[meal ? 'mealShare' : nutrient],
    })),
  );
  const items = menu.items.map((item) => {
    const stepCount = stepCounts[adjustableItems.indexOf(item)];
    const grams = stepCount === undefined ? item.grams : roundHalfUp(stepCount * getStepGrams(item), 2);
    return grams === item.grams ? item : resizeItem(item, { grams, portion: item.portion });
  });
  return { ...menu, items };
}

/** Fits every menu of `content` to the same target. */
export function fitPlan(content: PlanContent, target: DailyTarget): PlanFit {
  const previousItems = new Set(content.menus.flatMap(({ items }) => items));
  const menus = content.menus.map((menu) => fitMenu(menu, target));
  const misses = menus.filter(({ items }) => items.length > 0).flatMap((menu) => listTargetMisses(menu, target));
  return {
    content: { ...content, menus },
    changeCount: menus.flatMap(({ items }) => items).filter((item) => !previousItems.has(item)).length,
    missedNutrients: [...new Set(misses.map(({ nutrient }) => nutrient))],
  };
}
