import { expect, test } from 'vitest';
import { averageNutrients, formatNutrient, per100gSchema, scaleNutrients, sumNutrients } from '.';

const RICE = per100gSchema.parse({ kcal: 130, proteinG: 2.69 });

test('150 g of a 130 kcal food has 195 kcal', () => {
  expect(scaleNutrients(RICE, 150).kcal).toBe(195);
});

test('an unknown nutrient stays unknown when scaled', () => {
  expect(scaleNutrients(RICE, 150).fatG).toBeNull();
});

test('110.1 and 220.2 kcal sum to exactly 330.3', () => {
  expect(sumNutrients([{ kcal: 110.1 }, { kcal: 220.2 }]).kcal).toBe(330.3);
});

test('a sum has the known amounts, and null where none is known', () => {
  expect(sumNutrients([RICE, { kcal: 50, proteinG: null }])).toMatchObject({ kcal: 180, proteinG: 2.69, fatG: null });
});

test('an unknown amount does not lower an average', () => {
  expect(averageNutrients([RICE, per100gSchema.parse({ kcal: 70 })])).toMatchObject({ kcal: 100, proteinG: 2.69 });
});

test.each([
  ['kcal', 330.3, '330 kcal'],
  ['proteinG', 61.5, '62 g'],
  ['ironMg', 2.44, '2.4 mg'],
  ['fatG', null, '–'],
])('%s %s is shown as "%s"', (nutrient, amount, expectedText) => {
  expect(formatNutrient(nutrient, amount, 'en')).toBe(expectedText);
});
