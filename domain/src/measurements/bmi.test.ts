import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateBmi } from './bmi';

test.each([
  [70, 175, 22.9],
  [93.5, 175, 30.5],
  [80, 160, 31.3],
  [30, 135, 16.5],
  [34, 142, 16.9],
])('%d kg at %d cm is BMI %d', (weightKg, heightCm, expected) => {
  expect(calculateBmi(weightKg, heightCm)).toBe(expected);
});

test('calculateBmi agrees with exact rational arithmetic', () => {
  fc.assert(
    fc.property(fc.bigInt({ min: 20n, max: 4000n }), fc.bigInt({ min: 50n, max: 250n }), (hectograms, heightCm) => {
      const expectedTenths = (hectograms * 20_000n + heightCm ** 2n) / (2n * heightCm ** 2n);
      expect(calculateBmi(Number(hectograms) / 10, Number(heightCm))).toBe(Number(expectedTenths) / 10);
    }),
  );
});
