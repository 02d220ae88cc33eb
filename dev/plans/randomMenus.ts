import { calculatePortionGrams, MEALS } from '@mesura/domain/diary';
import type { Food } from '@mesura/domain/foods';
import { KCAL_PER_GRAM, MACRONUTRIENTS } from '@mesura/domain/nutrients';
import { createPlanItem, type DailyTarget, type Menu, sumServingAmounts } from '@mesura/domain/plans';
import fc from 'fast-check';

const SEED = 8;

export interface FitCase {
  menu: Menu;
  target: DailyTarget;
}

function createItemArbitrary(foods: Food[]) {
  return fc
    .record({
      id: fc.uuid(),
      food: fc.constantFrom(...foods),
      meal: fc.constantFrom(...MEALS),
      quantity: fc.constantFrom(1, 1, 2),
      lockDraw: fc.integer({ min: 1, max: 10 }),
    })
    .map(({ id, food, meal, quantity, lockDraw }) => {
      const [portion = null] = food.portions;
      const grams = portion ? calculatePortionGrams(portion, quantity) : 100 * quantity;
      return { ...createPlanItem(id, meal, { food, grams, portion }), isLocked: lockDraw === 1 };
    });
}

/**
 * Generates seeded menus of 10 to 25 of `foods`, with one item in ten locked. Each target is its menu's own totals
 * moved by up to 25%, after which up to `maxShiftPercent` of the energy moves from carbs to protein.
 */
export function generateFitCases(foods: Food[], caseCount: number, maxShiftPercent = 0): FitCase[] {
  const arbitrary = fc.record({
    id: fc.uuid(),
    items: fc.array(createItemArbitrary(foods), { minLength: 10, maxLength: 25, size: 'max' }),
    energyPercent: fc.integer({ min: 75, max: 125 }),
    shiftPercent: fc.integer({ min: 0, max: maxShiftPercent }),
  });
  const samples = fc.sample(arbitrary, { seed: SEED, numRuns: caseCount, unbiased: true });
  return samples.map(({ id, items, energyPercent, shiftPercent }) => {
    const scaleTotal = (nutrient: 'kcal' | 'proteinG' | 'carbsG' | 'fatG') =>
      (sumServingAmounts(items, nutrient) * energyPercent) / 100;
    const shiftKcal = (scaleTotal('kcal') * shiftPercent) / 100;
    return {
      menu: { id, name: 'Random menu', weekdays: [], items, mealNotes: {} },
      target: {
        dailyKcal: Math.round(scaleTotal('kcal')),
        proteinG: scaleTotal('proteinG') + shiftKcal / KCAL_PER_GRAM.proteinG,
        carbsG: scaleTotal('carbsG') - shiftKcal / KCAL_PER_GRAM.carbsG,
        fatG: scaleTotal('fatG'),
      },
    };
  });
}

/** True within 3% of the energy and 10% of each macro. It does not depend on the fit's own check. */
export function isOnTarget({ menu, target }: FitCase): boolean {
  const isWithinTolerance = (amount: number, targetAmount: number, tolerance: number) =>
    Math.abs(amount - targetAmount) <= targetAmount * tolerance;
  return (
    isWithinTolerance(sumServingAmounts(menu.items, 'kcal'), target.dailyKcal, 0.03) &&
    MACRONUTRIENTS.every((name) => isWithinTolerance(sumServingAmounts(menu.items, name), target[name] ?? 0, 0.1))
  );
}
