import { calculateMacroGrams, getDefaultMacroPercentages } from '@mesura/domain/energy';
import { fitPlan } from '@mesura/domain/plans';
import { expect, test } from 'vitest';
import { TEMPLATES } from './planMenus';

const ADULT_AGE_YEARS = 30;

const DEFAULT_TARGETS = Array.from({ length: 14 }, (_, index) => {
  const dailyKcal = 1300 + 100 * index;
  const basis = { macroUnit: 'percent', dailyKcal, weightKg: null };
  return { dailyKcal, ...calculateMacroGrams(getDefaultMacroPercentages(ADULT_AGE_YEARS), basis) };
});

test.each(Object.entries(TEMPLATES))('"%s" fits the default macros from 1,300 to 2,600 kcal', (_name, content) => {
  expect(DEFAULT_TARGETS.filter((target) => fitPlan(content, target).missedNutrients.length > 0)).toEqual([]);
});
