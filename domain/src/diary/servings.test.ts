import { expect, test } from 'vitest';
import { foodTable } from '../../generated/foodTable';
import { loadFoodCatalog } from '../foods';
import { decodeFoodRow } from '../foods/foodTable';
import { createUsualServing, formatServingSize, servingSchema, stepPortionGrams, WATER_SOURCE_ID } from '.';

const CUP = { name: { en: 'cup', es: 'taza' }, pluralName: { en: 'cups', es: 'tazas' }, grams: 156, step: 0.25 };

const catalog = await loadFoodCatalog();

test.each([
  [234, 'en', '1½ cups · 234 g'],
  [156, 'es', '1 taza · 156 g'],
  [39, 'en', '¼ cup · 39 g'],
  [234.5, 'en', '1½ cups · 235 g'],
  [150.5, 'en', '150.5 g'],
  [1.5, 'es', '1,5 g'],
])('%d g of a food with a 156 g cup reads in %s as "%s"', (grams, language, expectedText) => {
  expect(formatServingSize({ grams, portion: CUP }, language)).toBe(expectedText);
});

test.each([
  [156, 1, 195],
  [156, -1, 117],
  [140, 1, 156],
  [39, -1, 39],
  [4992, 1, 5000],
])('from %d g, a step in direction %d gives %d g', (grams, direction, expectedGrams) => {
  expect(stepPortionGrams(CUP, grams, direction)).toBe(expectedGrams);
});

test('the usual serving of every food in the table is valid', () => {
  const foods = [...foodTable.everydayRows, ...foodTable.usdaRows].map(decodeFoodRow);
  expect(foods.filter((food) => !servingSchema.safeParse(createUsualServing(food)).success)).toEqual([]);
});

test("the table's water has the id that the diary counts as water", () => {
  expect(catalog.findFood(WATER_SOURCE_ID)).toMatchObject({ per100g: { kcal: 0 } });
});
