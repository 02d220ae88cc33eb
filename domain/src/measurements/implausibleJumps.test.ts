import { expect, test } from 'vitest';
import { findImplausibleJumps } from './implausibleJumps';

const MEASUREMENTS = [
  { date: '2026-03-01', weightKg: 100, heightCm: 175, waistCm: 105 },
  { date: '2027-03-01', weightKg: 80, heightCm: 175, waistCm: null },
];

test.each([
  ['a usual loss', { date: '2027-03-15', weightKg: 78 }, []],
  ['a mistyped weight', { date: '2027-03-15', weightKg: 97 }, ['weightKg']],
  ['a weight in pounds, years later', { date: '2031-03-01', weightKg: 176 }, ['weightKg']],
  ['a large loss over a year', { date: '2028-03-01', weightKg: 65 }, []],
  ['transposed digits of the height', { date: '2027-03-15', heightCm: 157 }, ['heightCm']],
  ['a waist in inches, after a blank', { date: '2027-03-15', waistCm: 38 }, ['waistCm']],
  ['a backdated weight that fits its date', { date: '2026-03-08', weightKg: 99 }, []],
  ['a weight that predates and contradicts the first', { date: '2026-02-25', weightKg: 70 }, ['weightKg']],
])('%s: %j is flagged for %j', (_name, reading, expected) => {
  expect(findImplausibleJumps(reading, MEASUREMENTS).map(({ metric }) => metric)).toEqual(expected);
});

test('a first measurement is never a jump', () => {
  expect(findImplausibleJumps({ date: '2027-03-01', weightKg: 400 }, [])).toEqual([]);
});
