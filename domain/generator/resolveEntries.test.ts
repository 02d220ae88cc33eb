import { expect, test } from 'vitest';
import { parseEntries } from './entries';
import { resolveEntries } from './resolveEntries';
import { readUsdaFoods } from './usda';

const usdaFoods = readUsdaFoods();

const DATA_FILE = `id|commonness|en|es|portions|allergens|source
egg|5|Egg|Huevo|egg 50|egg|01123 egg raw
butter|5|Butter|Mantequilla|tsp 5|milk|01001 butter
lemon-juice|3|Lemon juice|Jugo de limón|tbsp 15|-|09523 lemon juice`;

function resolveLine(line) {
  return resolveEntries(parseEntries('dishes.test.psv', `${DATA_FILE}\n${line}`), usdaFoods).at(-1);
}

const resolveRecipe = (recipe, allergens = '-') => resolveLine(`dish|3|Dish|Plato|serving 100|${allergens}|${recipe}`);

test('a recipe spreads its nutrients over the cooked weight', () => {
  // (143 kcal of egg + 71.7 kcal of butter) / 80 g
  expect(resolveRecipe('egg 100, butter 10 = 80').per100g.kcal).toBe(268);
});

test('a nutrient that is unknown for one ingredient is unknown for the recipe', () => {
  expect(resolveRecipe('egg 100, lemon-juice 10 = 110').per100g.fibreG).toBeNull();
});

test("a recipe adds its ingredients' allergens to its own", () => {
  expect(resolveRecipe('egg 100, butter 10 = 100', 'celery').allergens).toEqual(['egg', 'milk', 'celery']);
});

test('an unknown ingredient is rejected', () => {
  expect(() => resolveRecipe('eggs 100 = 100')).toThrow('Recipe dish has unknown ingredient eggs');
});

test('an unknown USDA number is rejected', () => {
  expect(() => resolveRecipe('99999 egg')).toThrow('Food dish has unknown USDA number 99999');
});

test.each([
  ['blank allergens', 'dish|3|Dish|Plato|serving 100||01123 egg'],
  ['an unknown allergen', 'dish|3|Dish|Plato|serving 100|dairy|01123 egg'],
  ['an unknown unit', 'dish|3|Dish|Plato|bucket 100|-|01123 egg'],
  ['no Spanish name', 'dish|3|Dish||serving 100|-|01123 egg'],
  ['no cooked weight', 'dish|3|Dish|Plato|serving 100|-|egg 100'],
])('a line with %s is rejected with its position', (_, line) => {
  expect(() => resolveLine(line)).toThrow('dishes.test.psv, line 5');
});
