import type { DateRange } from '../appointments';
import { countDaysBetween } from '../dates';
import {
  averageLoggedDays,
  type DiaryDay,
  type DiaryEntry,
  findTargetOnDate,
  getEntryFoodId,
  listLoggedDays,
  type Meal,
  type PlanTarget,
} from '../diary';
import { averageValues, sumValues } from '../numbers';
import type { DiarySummary } from './briefSchemas';

/** A day is complete when it has a food in each of these, except the habitually skipped one. */
const MAIN_MEALS = ['breakfast', 'lunch', 'dinner'] as const;

const SKIPPED_MEAL_THRESHOLDS = { minDayCount: 5, minSharePct: 80 };

const TOP_FOOD_COUNT = 5;

function hasMeal({ foodEntries }: DiaryDay, meal: Meal): boolean {
  return foodEntries.some((entry) => entry.meal === meal);
}

function compareWithTargets(completeDays: DiaryDay[], targets: readonly PlanTarget[]): DiarySummary['target'] {
  const days = completeDays.flatMap(({ date, totals }) => {
    const target = findTargetOnDate(targets, date);
    return target ? [{ intakeKcal: totals.kcal, targetKcal: target.dailyKcal }] : [];
  });
  if (days.length === 0) {
    return null;
  }
  return {
    dayCount: days.length,
    averageKcal: averageValues(days.map(({ targetKcal }) => targetKcal)),
    differenceKcal: averageValues(days.map(({ intakeKcal, targetKcal }) => intakeKcal - targetKcal)),
  };
}

function countMissedMeals(loggedDays: DiaryDay[]): DiarySummary['missedMeals'] {
  return MAIN_MEALS.map((meal) => ({ meal, dayCount: loggedDays.filter((day) => !hasMeal(day, meal)).length }))
    .filter(({ dayCount }) => dayCount > 0)
    .sort((first, second) => second.dayCount - first.dayCount);
}

/** Returns the one main meal that nearly every logged day lacks. Two such meals indicate partial logging instead. */
function findSkippedMeal(missedMeals: DiarySummary['missedMeals'], loggedDayCount: number): Meal | null {
  const { minDayCount, minSharePct } = SKIPPED_MEAL_THRESHOLDS;
  const [first, second] = missedMeals.filter(({ dayCount }) => dayCount * 100 >= loggedDayCount * minSharePct);
  return first && !second && first.dayCount >= minDayCount ? first.meal : null;
}

function listTopFoods(loggedDays: DiaryDay[]): DiarySummary['topFoods'] {
  const entries = loggedDays.flatMap(({ foodEntries }) => foodEntries).filter(({ kcal }) => kcal > 0);
  const totalKcal = sumValues(entries.map(({ kcal }) => kcal));
  const totalsByFoodId = new Map<string, { foodName: string; entryCount: number; kcal: number }>();
  for (const entry of entries) {
    const foodId = getEntryFoodId(entry);
    const { entryCount, kcal } = totalsByFoodId.get(foodId) ?? { entryCount: 0, kcal: 0 };
    totalsByFoodId.set(foodId, { foodName: entry.foodName, entryCount: entryCount + 1, kcal: kcal + entry.kcal });
  }
  return [...totalsByFoodId]
    .map(([foodId, totals]) => ({ foodId, ...totals, sharePct: (totals.kcal * 100) / totalKcal }))
    .sort((first, second) => second.kcal - first.kcal)
    .slice(0, TOP_FOOD_COUNT);
}

/** Summarizes `entries`, which must all fall in `range`. Partial days are counted, but excluded from every mean. */
export function summarizeDiary(
  entries: readonly DiaryEntry[],
  targets: readonly PlanTarget[],
  range: DateRange,
): DiarySummary {
  const loggedDays = listLoggedDays(entries);
  const missedMeals = countMissedMeals(loggedDays);
  const skippedMeal = findSkippedMeal(missedMeals, loggedDays.length);
  const requiredMeals = MAIN_MEALS.filter((meal) => meal !== skippedMeal);
  const completeDays = loggedDays.filter((day) => requiredMeals.every((meal) => hasMeal(day, meal)));
  return {
    dayCount: countDaysBetween(range.from, range.to) + 1,
    completeDayCount: completeDays.length,
    partialDayCount: loggedDays.length - completeDays.length,
    skippedMeal,
    averageKcal: averageLoggedDays(completeDays)?.kcal ?? null,
    target: compareWithTargets(completeDays, targets),
    missedMeals,
    topFoods: listTopFoods(loggedDays),
  };
}
