import type { CalendarDate } from '../dates';
import { type DiaryEntry, getEntryFoodId } from '../diary';
import type { PlanItem, PlanServing, PlanVersion } from './schemas';

/** Lists the planned serving, then its swaps. */
export function listItemOptions(item: PlanItem): PlanServing[] {
  return [item, ...item.swaps];
}

/** Returns the option of `item` whose food is already in that meal among `dayEntries`. */
export function findLoggedOption(item: PlanItem, dayEntries: DiaryEntry[]): PlanServing | undefined {
  const loggedFoodIds = dayEntries.filter(({ meal }) => meal === item.meal).map(getEntryFoodId);
  return listItemOptions(item).find(({ food }) => loggedFoodIds.includes(food.id));
}

/** `today` always qualifies, because `startDate` is in the practice's time zone, which may be ahead of the patient's. */
export function isLoggableDate({ startDate }: PlanVersion, date: CalendarDate, today: CalendarDate): boolean {
  return date === today || (date >= startDate && date < today);
}
