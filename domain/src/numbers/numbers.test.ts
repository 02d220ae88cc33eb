import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  formatEditableNumber,
  formatNumber,
  formatShortNumber,
  formatSignedNumber,
  parseDecimal,
  roundHalfUp,
} from '.';

const WEIGHT_RANGE = { min: 2, max: 400, unit: 'kg' };
const ENERGY_RANGE = { min: 500, max: 10000 };
const GRAMS_RANGE = { min: 1, max: 5000 };

describe('parseDecimal', () => {
  test.each(['93,5', '93.5', ' 93.50 ', '93,5 KG', '93.500'])('parses the weight "%s" as 93.5', (text) => {
    expect(parseDecimal(text, WEIGHT_RANGE)).toEqual({ kind: 'number', value: 93.5 });
  });

  test.each(['1,200', '1.200', '1 200', '1.200,0', '1,200.0'])('parses the energy "%s" as 1200', (text) => {
    expect(parseDecimal(text, ENERGY_RANGE)).toEqual({ kind: 'number', value: 1200 });
  });

  test('reports ambiguity when both interpretations are in range', () => {
    expect(parseDecimal('1,200', GRAMS_RANGE)).toEqual({ kind: 'ambiguous', asDecimal: 1.2, asThousands: 1200 });
  });

  test('parses whitespace as blank, not as zero', () => {
    expect(parseDecimal('  ', GRAMS_RANGE)).toEqual({ kind: 'blank' });
  });

  test.each(['abc', '1,2,3', '7 0', '1e3', '.', '70 lb', 'kg'])('rejects "%s"', (text) => {
    expect(parseDecimal(text, WEIGHT_RANGE)).toEqual({ kind: 'invalid' });
  });

  test('inverts formatEditableNumber', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1000, max: 5_000_000 }), fc.constantFrom('en', 'es'), (thousandths, language) => {
        const value = thousandths / 1000;
        expect(parseDecimal(formatEditableNumber(value, language, GRAMS_RANGE), GRAMS_RANGE)).toEqual({
          kind: 'number',
          value,
        });
      }),
    );
  });
});

test('roundHalfUp agrees with integer arithmetic', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1_000_000 }), (hundredths) => {
      expect(roundHalfUp(hundredths / 100, 1)).toBe(Math.floor((hundredths + 5) / 10) / 10);
    }),
  );
});

test.each([
  ['en', '1,700.5'],
  ['es', '1\u00a0700,5'],
])('formatNumber uses the separators of %s', (language, expected) => {
  expect(formatNumber(1700.45, language, 1)).toBe(expected);
});

test('formatShortNumber omits trailing zeros', () => {
  expect(formatShortNumber(75.04, 'en')).toBe('75');
});

test('formatSignedNumber omits the sign of a value that rounds to zero', () => {
  expect(formatSignedNumber(-0.04, 'en')).toBe('0.0');
});
