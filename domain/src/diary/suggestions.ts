import { getEntryFoodId, isWaterEntry } from './entries';
import type { Meal } from './meals';
import type { DiaryEntry } from './schemas';

/** The hour from which each main meal is no longer suggested. */
const MEAL_END_HOURS: [Meal, number][] = [
  ['breakfast', 12],
  ['lunch', 17],
  ['dinner', 24],
];

/** Returns the first main meal that is still due at `hour` and has no entry, or else `snack`. */
export function suggestNextMeal(dayEntries: readonly DiaryEntry[], hour: number): Meal {
  const isLogged = (meal: Meal) => dayEntries.some((entry) => entry.meal === meal);
  return MEAL_END_HOURS.find(([meal, endHour]) => hour < endHour && !isLogged(meal))?.[0] ?? 'snack';
}

/** Returns one entry for each food, newest first. Foods that were eaten at `meal` come before the others. */
export function rankRecentEntries(entries: readonly DiaryEntry[], meal: Meal): DiaryEntry[] {
  const newestFirst = entries
    .filter((entry) => !isWaterEntry(entry))
    .sort((first, second) => (first.date + first.editedAt < second.date + second.editedAt ? 1 : -1));
  const entriesByFoodId = new Map<string, DiaryEntry>();
  for (const entry of [...newestFirst.filter((candidate) => candidate.meal === meal), ...newestFirst]) {
    const foodId = getEntryFoodId(entry);
    entriesByFoodId.set(foodId, entriesByFoodId.get(foodId) ?? entry);
  }
  return [...entriesByFoodId.values()];
}
