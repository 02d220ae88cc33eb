import { expect, test } from 'vitest';
import { calculateEquationAge, estimateEnergy, formatTerms } from '.';

const DEFAULTS = { lifeStage: 'none', activityLevel: 'lowActive', activityFactor: 1 };
const MAN = { ...DEFAULTS, sex: 'male', ageYears: 40, weightKg: 80, heightCm: 180 };
const WOMAN = { ...DEFAULTS, sex: 'female', ageYears: 30, weightKg: 65, heightCm: 165 };
const PREGNANT_WOMAN = {
  ...WOMAN,
  weightKg: 71,
  lifeStage: 'pregnancy',
  gestationWeeks: 24,
  prePregnancyClass: 'normal',
};
const GIRL = { ...DEFAULTS, sex: 'female', ageYears: 10, weightKg: 32, heightCm: 138, activityLevel: 'active' };
const INFANT_BOY = { lifeStage: 'none', sex: 'male', ageYears: 0.75, weightKg: 9, heightCm: 72 };

test.each([
  ['mifflinStJeor', 'a man at rest', 1730, MAN],
  ['mifflinStJeor', 'a woman at rest', 1370.25, WOMAN],
  ['mifflinStJeor', 'a man at factor 1.55', 2681.5, { ...MAN, activityFactor: 1.55 }],
  ['harrisBenedict', 'a man at rest', 1796.9, MAN],
  ['harrisBenedict', 'a woman at rest', 1429.9, WOMAN],
  ['katchMcArdle', 'a man with 20% fat', 1752.4, { ...MAN, bodyFatPct: 20 }],
  ['nasem', 'a man', 2837.5, MAN],
  ['nasem', 'a woman', 2243.6, WOMAN],
  ['nasem', 'week 24 of pregnancy', 2721.6, PREGNANT_WOMAN],
  ['nasem', 'week 13 of pregnancy', 2243.6, { ...WOMAN, lifeStage: 'pregnancy', gestationWeeks: 13 }],
  ['nasem', 'exclusive breastfeeding', 2643.6, { ...WOMAN, lifeStage: 'exclusiveBreastfeeding' }],
  ['nasem', 'partial breastfeeding', 2623.6, { ...WOMAN, lifeStage: 'partialBreastfeeding' }],
  ['nasem', 'a girl', 1824.95, GIRL],
  ['nasem', 'an infant without an activity level', 721.4, INFANT_BOY],
])('%s estimates %s at %d kcal', (equation, _description, expectedKcal, inputs) => {
  expect(estimateEnergy(equation, inputs).totalKcal).toBeCloseTo(expectedKcal, 1);
});

test.each([
  ['mifflinStJeor', 'age 18', { ...MAN, ageYears: 18 }],
  ['mifflinStJeor', 'age 79', { ...MAN, ageYears: 79 }],
  ['mifflinStJeor', 'pregnancy', PREGNANT_WOMAN],
  ['harrisBenedict', 'a child', GIRL],
  ['harrisBenedict', 'an underweight adult', { ...WOMAN, weightKg: 45 }],
  ['katchMcArdle', 'a child', { ...GIRL, bodyFatPct: 20 }],
])('%s does not apply to %s', (equation, _description, inputs) => {
  expect(estimateEnergy(equation, inputs)).toEqual({ status: 'outsidePopulation' });
});

test.each([
  ['mifflinStJeor', ['sex', 'ageYears'], { ...MAN, sex: null, ageYears: null }],
  ['katchMcArdle', ['bodyFatPct'], MAN],
  ['nasem', ['activityLevel'], { ...MAN, activityLevel: null }],
  ['nasem', ['gestationWeeks', 'prePregnancyClass'], { ...WOMAN, lifeStage: 'pregnancy' }],
])('%s reports the missing inputs %j', (equation, inputNames, inputs) => {
  expect(estimateEnergy(equation, inputs)).toEqual({ status: 'missingInputs', inputNames });
});

test('the formatted terms show each coefficient with its input', () => {
  const { terms } = estimateEnergy('mifflinStJeor', WOMAN);
  expect(formatTerms(terms, 'en')).toBe('10 × 65 kg + 6.25 × 165 cm − 5 × 30 y − 161');
});

test.each([
  ['2026-04-08', 0.75],
  ['2024-01-08', 3],
  ['1990-05-14', 36],
])('the equation age for birth date %s is %d on 8 January 2027', (birthDate, expectedAge) => {
  expect(calculateEquationAge(birthDate, '2027-01-08')).toBe(expectedAge);
});
