import { expect, test } from 'vitest';
import { addCalendarDays } from '../dates';
import { buildProgressMatrix, formatMatrixCell } from './progressMatrix';

function createDailyReadings(metric, values) {
  return values.map((value, dayIndex) => ({ date: addCalendarDays('2027-03-01', dayIndex), [metric]: value }));
}

function formatRow(measurements, metric) {
  const { cells } = buildProgressMatrix(measurements).rows.find((row) => row.metric === metric);
  return cells.map((cell) => Object.values(formatMatrixCell(cell, 'en')).join(' ').trim());
}

const TWELVE_WEIGHTS = createDailyReadings('weightKg', [92, 91, 90, 89, 88, 87, 86, 85, 84, 83, 82, 81]);

test('the columns are the latest ten dates, oldest first', () => {
  expect(buildProgressMatrix(TWELVE_WEIGHTS).dates).toEqual(TWELVE_WEIGHTS.slice(2).map(({ date }) => date));
});

test('change counts from the first column, not from an older measurement', () => {
  expect(formatRow(TWELVE_WEIGHTS, 'weightKg').at(-1)).toBe('81.0 −9.0');
});

test('a row that starts blank counts change from its first value', () => {
  const readings = createDailyReadings('waistCm', [null, 92, null, 93]);
  expect(formatRow(readings, 'waistCm')).toEqual(['–', '92.0', '–', '93.0 +1.0']);
});

test("a day's last reading fills its column", () => {
  const readings = [80, 79].map((weightKg) => ({ date: '2027-03-01', weightKg }));
  expect(formatRow(readings, 'weightKg')).toEqual(['79.0']);
});

test('a blank in a later entry does not hide a value of the same day', () => {
  const readings = [92, null].map((waistCm) => ({ date: '2027-03-01', waistCm }));
  expect(formatRow(readings, 'waistCm')).toEqual(['92.0']);
});

test('a change of exactly 0.05 rounds up', () => {
  expect(formatRow(createDailyReadings('weightKg', [300.1, 300.15]), 'weightKg')).toEqual(['300.1', '300.2 +0.1']);
});
