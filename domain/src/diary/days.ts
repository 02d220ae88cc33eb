import { groupBy } from '../collections';
import type { CalendarDate } from '../dates';
import { averageNutrients, type Nutrients, sumNutrients } from '../nutrients';
import { getEntryNutrients, isWaterEntry } from './entries';
import type { Meal } from './meals';
import type { DiaryEntry } from './schemas';

export interface DiaryDay<Entry extends DiaryEntry = DiaryEntry> {
  date: CalendarDate;
  foodEntries: Entry[];
  waterEntries: Entry[];
  /** The sum of `foodEntries`. */
  totals: Nutrients;
  waterMl: number;
}

/** Totals those of `entries` that are dated `date`. */
export function summarizeDay<Entry extends DiaryEntry>(entries: readonly Entry[], date: CalendarDate): DiaryDay<Entry> {
  const dayEntries = entries.filter((entry) => entry.date === date);
  const foodEntries = dayEntries.filter((entry) => !isWaterEntry(entry));
  const waterEntries = dayEntries.filter(isWaterEntry);
  return {
    date,
    foodEntries,
    waterEntries,
    totals: sumNutrients(foodEntries.map(getEntryNutrients)),
    waterMl: waterEntries.reduce((total, { grams }) => total + grams, 0),
  };
}

/** Totals each day that has a food, oldest first. A day with only water says nothing about intake, so it is omitted. */
export function listLoggedDays<Entry extends DiaryEntry>(entries: readonly Entry[]): DiaryDay<Entry>[] {
  return [...groupBy(entries, ({ date }) => date)]
    .map(([date, dayEntries]) => summarizeDay(dayEntries, date))
    .filter(({ foodEntries }) => foodEntries.length > 0)
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** Returns the mean daily intake, or `null` when `loggedDays` is empty. */
export function averageLoggedDays(loggedDays: readonly DiaryDay[]): Nutrients | null {
  return averageNutrients(loggedDays.map(({ totals }) => totals));
}

export function summarizeMeal<Entry extends DiaryEntry>(
  day: DiaryDay<Entry>,
  meal: Meal,
): { entries: Entry[]; kcal: number } {
  const entries = day.foodEntries.filter((entry) => entry.meal === meal);
  return { entries, kcal: sumNutrients(entries).kcal };
}
