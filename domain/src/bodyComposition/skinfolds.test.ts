import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { validateInput } from '../validation';
import { DENSITY_EQUATIONS } from './densityEquations';
import { createSkinfoldSchema, estimateBodyFat, listDensityEquations } from './skinfolds';

function findEquation(method, sex) {
  return DENSITY_EQUATIONS.find((equation) => equation.method === method && equation.sex === sex);
}

describe.each([
  ['durninWomersley', 'male', 40, 50, 1.04307, 24.6],
  ['durninWomersley', 'female', 30, 60, 1.02992, 30.6],
  ['jacksonPollock3', 'male', 40, 60, 1.05524, 19.1],
  ['jacksonPollock3', 'female', 30, 60, 1.04402, 24.1],
  ['jacksonPollock7', 'male', 40, 120, 1.05619, 18.7],
  ['jacksonPollock7', 'female', 30, 120, 1.04485, 23.8],
])('%s, %s, %i years, %i mm', (method, sex, age, sumMm, expectedDensity, expectedBodyFatPct) => {
  test(`the density is ${expectedDensity}`, () => {
    expect(findEquation(method, sex).calculateDensity(sumMm, age)).toBeCloseTo(expectedDensity, 5);
  });

  test(`body fat is ${expectedBodyFatPct}%`, () => {
    expect(estimateBodyFat(findEquation(method, sex), sumMm, age)).toBe(expectedBodyFatPct);
  });
});

test.each([
  ['male', 16, 0],
  ['male', 17, 1],
  ['male', 18, 3],
  ['male', 61, 3],
  ['male', 62, 1],
  ['male', 73, 0],
  ['female', 15, 0],
  ['female', 16, 1],
  ['female', 55, 3],
  ['female', 56, 1],
  ['female', 69, 0],
  ['other', 30, 0],
])('sex %s at %i years has %i equations', (sex, age, expectedCount) => {
  expect(listDensityEquations(sex, age)).toHaveLength(expectedCount);
});

test('thicker skinfolds never give less body fat', () => {
  fc.assert(
    fc.property(fc.constantFrom(...DENSITY_EQUATIONS), fc.integer({ min: 6, max: 540 }), (equation, sumMm) => {
      const thinner = estimateBodyFat(equation, sumMm, 35) ?? -Infinity;
      const thicker = estimateBodyFat(equation, sumMm + 20, 35) ?? Infinity;
      expect(thicker).toBeGreaterThanOrEqual(thinner);
    }),
  );
});

test('a blank site is an error, not 0 mm', () => {
  const schema = createSkinfoldSchema(findEquation('jacksonPollock3', 'male'), 40);
  expect(validateInput(schema, { chest: 20, abdomen: 20, thigh: null }, 'en').fields).toEqual({
    thigh: 'This field is required.',
  });
});

test('skinfolds that give no possible body fat are refused', () => {
  const schema = createSkinfoldSchema(findEquation('jacksonPollock3', 'male'), 18);
  expect(validateInput(schema, { chest: 2, abdomen: 2, thigh: 2 }, 'en').fields['']).toContain('outside');
});
