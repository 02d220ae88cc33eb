import { type CalendarDate, listWeekDates } from '../dates';
import type { Meal, Serving } from '../diary';
import { type Nutrient, type Nutrients, scaleNutrients, sumNutrients } from '../nutrients';
import { type Weekday, WEEKDAYS } from '../practices';
import type { Menu, PlanContent, PlanFood, PlanItem } from './schemas';

export function findMenuOnDate({ menus }: PlanContent, date: CalendarDate): Menu | undefined {
  const weekday = WEEKDAYS[listWeekDates(date).indexOf(date)];
  return weekday && menus.find(({ weekdays }) => weekdays.includes(weekday));
}

export function listMealItems({ items }: Menu, meal: Meal): PlanItem[] {
  return items.filter((item) => item.meal === meal);
}

export function hasFoods({ menus }: PlanContent): boolean {
  return menus.some(({ items }) => items.length > 0);
}

/** Only a menu with a weekday and a food reaches the patient. */
export function isServedMenu({ weekdays, items }: Menu): boolean {
  return weekdays.length > 0 && items.length > 0;
}

export function listUnassignedWeekdays(menus: Menu[]): Weekday[] {
  return WEEKDAYS.filter((weekday) => !menus.some(({ weekdays }) => weekdays.includes(weekday)));
}

/** Lists each recipe among the plan's foods and swaps once. */
export function listPlanRecipes({ menus }: PlanContent): PlanFood[] {
  const servings = menus.flatMap(({ items }) => items).flatMap((item) => [item, ...item.swaps]);
  return [...new Map(servings.filter(({ food }) => food.recipe).map(({ food }) => [food.id, food])).values()];
}

/** Returns the amount of `nutrient` in a serving, counting an unknown amount as 0. */
export function getServingAmount({ food, grams }: Serving, nutrient: Nutrient): number {
  return ((food.per100g[nutrient] ?? 0) * grams) / 100;
}

export function sumServingAmounts(servings: Serving[], nutrient: Nutrient): number {
  return servings.reduce((sum, serving) => sum + getServingAmount(serving, nutrient), 0);
}

export function sumServings(servings: Serving[]): Nutrients {
  return sumNutrients(servings.map(({ food, grams }) => scaleNutrients(food.per100g, grams)));
}

/** Returns the mean energy of the weekdays that have a menu. */
export function calculateAverageKcal({ menus }: PlanContent): number {
  const dailyKcal = menus
    .filter(isServedMenu)
    .flatMap(({ weekdays, items }) => weekdays.map(() => sumServingAmounts(items, 'kcal')));
  return dailyKcal.reduce((sum, kcal) => sum + kcal / dailyKcal.length, 0);
}
