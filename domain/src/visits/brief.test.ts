import { describe, expect, test } from 'vitest';
import { addCalendarDays } from '../dates';
import { listMetricChanges, summarizeDiary } from '.';

describe('the earlier change of a metric', () => {
  const FIRST_VISIT = { date: '2027-02-01', weightKg: 80, source: 'visit' };
  const LAST_VISIT = { date: '2027-03-01', weightKg: 78.2, source: 'visit' };

  function getEarlierChange(measurements) {
    return listMetricChanges(measurements, LAST_VISIT.date)[0].earlierChange;
  }

  test('spans the last two visits when nothing was measured since', () => {
    expect(getEarlierChange([FIRST_VISIT, LAST_VISIT])).toEqual({ from: '2027-02-01', change: -1.8 });
  });

  test("does not start at a home scale's reading", () => {
    const scaleReading = { date: '2027-02-28', weightKg: 78, source: 'scale' };
    expect(getEarlierChange([FIRST_VISIT, scaleReading, LAST_VISIT]).from).toBe('2027-02-01');
  });

  test('is null after a single visit', () => {
    expect(getEarlierChange([LAST_VISIT])).toBeNull();
  });

  test('is null when there is a reading since the last visit', () => {
    const scaleReading = { date: '2027-03-05', weightKg: 78, source: 'scale' };
    expect(getEarlierChange([FIRST_VISIT, LAST_VISIT, scaleReading])).toBeNull();
  });
});

describe('a habitually skipped meal', () => {
  const RANGE = { from: '2027-03-01', to: '2027-03-14' };
  const THREE_MEALS = { breakfast: 400, lunch: 900, dinner: 800 };
  const NO_BREAKFAST = { lunch: 900, dinner: 700 };
  const LUNCH_ONLY = { lunch: 500 };

  function repeatDay(kcalByMeal, dayCount) {
    return Array(dayCount).fill(kcalByMeal);
  }

  function summarizeDays(days) {
    const entries = days.flatMap((kcalByMeal, index) => {
      const date = addCalendarDays(RANGE.from, index);
      return Object.entries(kcalByMeal).map(([meal, kcal]) => ({ date, meal, kcal, foodName: 'Rice', grams: 100 }));
    });
    return summarizeDiary(entries, [], RANGE);
  }

  test('is not required of a complete day', () => {
    // (8 × 1600 + 2 × 2100) / 10
    expect(summarizeDays([...repeatDay(NO_BREAKFAST, 8), ...repeatDay(THREE_MEALS, 2)])).toMatchObject({
      skippedMeal: 'breakfast',
      averageKcal: 1700,
    });
  });

  test('leaves a day that lacks another main meal out of the average', () => {
    expect(summarizeDays([...repeatDay(NO_BREAKFAST, 4), LUNCH_ONLY])).toMatchObject({
      partialDayCount: 1,
      averageKcal: 1600,
    });
  });

  test.each([
    ['fewer than five days', repeatDay(NO_BREAKFAST, 4)],
    ['less than 80% of the days', [...repeatDay(NO_BREAKFAST, 7), ...repeatDay(THREE_MEALS, 2)]],
    ['days that lack two main meals', repeatDay(LUNCH_ONLY, 10)],
  ])('is not inferred from %s', (_description, days) => {
    expect(summarizeDays(days).skippedMeal).toBeNull();
  });
});
