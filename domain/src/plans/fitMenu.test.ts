import { describe, expect, test } from 'vitest';
import {
  createPlanItem,
  fitMenu,
  fitPlan,
  getServingAmount,
  listMealItems,
  listTargetMisses,
  sumServingAmounts,
} from '.';
import { buildMenu, buildServing, getTableFood } from '../../../dev/plans/buildMenu';
import { generateFitCases, isOnTarget } from '../../../dev/plans/randomMenus';
import { MEALS } from '../diary';
import { loadFoodCatalog } from '../foods';

const DAY = buildMenu('Day', {
  breakfast: [
    ['rolled-oats-dry', '50 g'],
    ['whole-milk', 1],
  ],
  lunch: [
    ['grilled-chicken-breast', '120 g'],
    ['rice-white-cooked', 1.5, ['pasta-cooked']],
    ['olive-oil', '10 g'],
  ],
  dinner: [
    ['salmon-cooked', '120 g'],
    ['boiled-potato', '200 g'],
    ['lettuce', 1],
  ],
});

const DAY_KCAL = sumServingAmounts(DAY.items, 'kcal');

const everydayFoods = (await loadFoodCatalog()).listEverydayFoods();

function findItem({ items }, foodId) {
  return items.find(({ food }) => food.id === foodId);
}

function getMealShare(menu, meal) {
  return sumServingAmounts(listMealItems(menu, meal), 'kcal') / sumServingAmounts(menu.items, 'kcal');
}

describe('on seeded random menus', () => {
  const cases = generateFitCases(everydayFoods, 300).map(({ menu, target }) => ({
    originalMenu: menu,
    menu: fitMenu(menu, target),
    target,
  }));
  const changedItems = cases.flatMap(({ originalMenu, menu }) =>
    menu.items.filter(({ grams }, index) => grams !== originalMenu.items[index].grams),
  );

  test('at least 95% of fits are within 3% of energy and 10% of each macro', () => {
    expect(cases.filter(isOnTarget).length / cases.length).toBeGreaterThanOrEqual(0.95);
  });

  test('no fit changes a locked item', () => {
    expect(changedItems.filter(({ isLocked }) => isLocked)).toEqual([]);
  });

  test('every changed amount is a positive whole number of portion steps', () => {
    const stepCounts = changedItems.map(({ grams, portion }) => grams / (portion ? portion.grams * portion.step : 5));
    expect(stepCounts.filter((count) => count < 0.99 || Math.abs(count - Math.round(count)) > 0.01)).toEqual([]);
  });
});

test('a menu that is on target is unchanged', () => {
  expect(fitMenu(DAY, { dailyKcal: DAY_KCAL * 1.02 })).toBe(DAY);
});

test('an increase is spread over several foods', () => {
  const { items } = fitMenu(DAY, { dailyKcal: DAY_KCAL * 1.25 });
  expect(Math.max(...items.map(({ grams }, index) => grams / DAY.items[index].grams))).toBeLessThanOrEqual(1.5);
});

test.each(MEALS)('%s keeps its share of the energy', (meal) => {
  expect(getMealShare(fitMenu(DAY, { dailyKcal: DAY_KCAL * 0.75 }), meal)).toBeCloseTo(getMealShare(DAY, meal), 1);
});

test('an unreachable macro does not override the balance of meals', () => {
  const menu = fitMenu(DAY, { dailyKcal: DAY_KCAL, proteinG: 300 });
  expect(getMealShare(DAY, 'breakfast') - getMealShare(menu, 'breakfast')).toBeLessThan(0.06);
});

test('a swap follows the fitted amount of its item', () => {
  const rice = findItem(fitMenu(DAY, { dailyKcal: DAY_KCAL * 1.8 }), 'rice-white-cooked');
  expect(getServingAmount(rice.swaps[0], 'kcal') / getServingAmount(rice, 'kcal')).toBeGreaterThan(0.85);
});

test('a food with negligible energy keeps its amount', () => {
  expect(findItem(fitMenu(DAY, { dailyKcal: 9000 }), 'lettuce')).toBe(findItem(DAY, 'lettuce'));
});

test('a typed weight moves in steps of 5 g rather than in household units', () => {
  const item = createPlanItem('item', 'lunch', { ...buildServing(['salmon-cooked', 1]), grams: 130 });
  const dailyKcal = getServingAmount({ ...item, grams: 100 }, 'kcal');
  expect(fitMenu({ ...DAY, items: [item] }, { dailyKcal }).items[0].grams).toBe(100);
});

test('an unreachable macro is reported while energy is still met', () => {
  const fit = fitPlan({ notes: '', menus: [DAY] }, { dailyKcal: DAY_KCAL, proteinG: 300 });
  expect(fit.missedNutrients).toEqual(['proteinG']);
});

test('a plan whose items are all locked reports the miss and no change', () => {
  const menu = { ...DAY, items: DAY.items.map((item) => ({ ...item, isLocked: true })) };
  expect(fitPlan({ notes: '', menus: [menu] }, { dailyKcal: 3000 })).toMatchObject({
    changeCount: 0,
    missedNutrients: ['kcal'],
  });
});

test('a macro that a food has no value for is not compared with its target', () => {
  const apple = getTableFood('apple');
  const menu = buildMenu('Day', { snack: [[{ ...apple, per100g: { ...apple.per100g, proteinG: null } }, '100 g']] });
  expect(listTargetMisses(menu, { dailyKcal: apple.per100g.kcal, proteinG: 100 })).toEqual([]);
});
