import { expect, test } from 'vitest';
import { calculateMacroGrams, expressMacroGrams } from '.';

const PERCENT = { macroUnit: 'percent', dailyKcal: 1800, weightKg: null };
const GRAMS_PER_KG = { macroUnit: 'gramsPerKg', dailyKcal: 1800, weightKg: 60 };

function buildMacros([proteinG, carbsG, fatG]) {
  return { proteinG, carbsG, fatG };
}

test.each([
  ['three percentages', [20, 50, 30], PERCENT, [90, 225, 60]],
  ['one blank, which takes the rest', [20, null, 30], PERCENT, [90, 225, 60]],
  ['two blanks, which get no target', [20, null, null], PERCENT, [90, null, null]],
  ['grams per kilogram', [1.5, null, 1], GRAMS_PER_KG, [90, 225, 60]],
])('macro grams follow from %s', (_description, amounts, basis, expectedGrams) => {
  expect(calculateMacroGrams(buildMacros(amounts), basis)).toEqual(buildMacros(expectedGrams));
});

test.each([
  ['percentages that add up to 90', [20, 40, 30], PERCENT],
  ['two macros that exceed the energy', [4, null, 2], GRAMS_PER_KG],
  ['grams per kilogram without a weight', [1.5, null, 1], { ...GRAMS_PER_KG, weightKg: null }],
])('%s are inconsistent', (_description, amounts, basis) => {
  expect(calculateMacroGrams(buildMacros(amounts), basis)).toBeNull();
});

test('grams are expressed in the chosen unit, with carbs as the remainder', () => {
  expect(expressMacroGrams(buildMacros([90, 225, 60]), GRAMS_PER_KG)).toEqual(buildMacros([1.5, null, 1]));
});
