import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  averageLoggedDays,
  createFreeTextEntry,
  createServingEntry,
  createWaterEntry,
  getEntryServing,
  listLoggedDays,
  rankRecentEntries,
  suggestNextMeal,
  summarizeDay,
} from '.';

const SLOT = { date: '2027-03-01', meal: 'lunch' };

function buildEntry(overrides = {}) {
  const food = { foodName: 'rice', grams: 150, kcal: 195, proteinG: null, carbsG: 42, fatG: null };
  return { ...createFreeTextEntry(food, SLOT), editedAt: '2027-03-01T13:00:00.000Z', ...overrides };
}

test('a free-text food logged again has exactly the amounts that were typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5000 }), fc.nat(500_000), (grams, kcalTenths) => {
      const entry = buildEntry({ grams, kcal: kcalTenths / 10 });
      expect(entry).toMatchObject(createServingEntry(getEntryServing(entry), SLOT, 'en'));
    }),
  );
});

describe('days', () => {
  test('water is totalled apart from the foods', () => {
    const glass = createWaterEntry(SLOT.date, 'Water');
    expect(summarizeDay([glass, buildEntry(), glass], SLOT.date)).toMatchObject({
      waterMl: 500,
      foodEntries: [buildEntry()],
    });
  });

  test('days without a food stay out of the average', () => {
    const entries = [
      buildEntry({ kcal: 1500 }),
      createWaterEntry('2027-03-02', 'Water'),
      buildEntry({ date: '2027-03-07', kcal: 1900 }),
    ];
    expect(averageLoggedDays(listLoggedDays(entries)).kcal).toBe(1700);
  });

  test('there is no average without a logged day', () => {
    expect(averageLoggedDays([])).toBeNull();
  });
});

describe('suggestions', () => {
  test.each([
    [8, [], 'breakfast'],
    [13, [], 'lunch'],
    [13, ['lunch'], 'dinner'],
    [22, ['dinner'], 'snack'],
  ])('at %d:00 with %j logged, the next meal is %s', (hour, meals, expectedMeal) => {
    const entries = meals.map((meal) => buildEntry({ meal }));
    expect(suggestNextMeal(entries, hour)).toBe(expectedMeal);
  });

  test('a recent food appears once, in its latest size', () => {
    const latestEntry = buildEntry({ date: '2027-03-02', foodName: 'Rice', grams: 200 });
    expect(rankRecentEntries([buildEntry(), latestEntry], 'lunch')).toEqual([latestEntry]);
  });

  test('the foods of the same meal come before newer ones', () => {
    const toast = buildEntry({ date: '2027-02-01', meal: 'breakfast', foodName: 'toast' });
    expect(rankRecentEntries([buildEntry(), toast], 'breakfast')).toEqual([toast, buildEntry()]);
  });
});
