import { addCalendarDays, formatDate } from '../dates';
import { formatHouseholdQuantity, formatServingSize, type Serving } from '../diary';
import type { Language } from '../language';
import { formatNutrient, type Macronutrient, MACRONUTRIENTS, NUTRIENT_NAMES, type Nutrients } from '../nutrients';
import { type Weekday, WEEKDAYS } from '../practices';
import type { TargetComparison } from './fitMenu';
import { sumServings } from './menus';
import type { PlanVersion } from './schemas';

const REFERENCE_MONDAY = '2024-01-01';

const TEXTS = {
  everyDay: { en: 'Every day', es: 'Todos los días' },
  from: { en: 'From', es: 'Desde el' },
  short: { en: 'short', es: 'de menos' },
  over: { en: 'over', es: 'de más' },
};

export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

export function formatWeekday(weekday: Weekday, language: Language): string {
  return formatDate(addCalendarDays(REFERENCE_MONDAY, WEEKDAYS.indexOf(weekday)), language, 'shortWeekday');
}

/** Formats `weekdays` in week order: "Mon, Wed, Fri". */
export function formatWeekdays(weekdays: Weekday[], language: Language): string {
  if (weekdays.length === WEEKDAYS.length) {
    return TEXTS.everyDay[language];
  }
  return WEEKDAYS.filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, language))
    .join(', ');
}

/** Formats "1 medium", or "150 g" for a food that is served by weight. */
export function formatShortSize(serving: Serving, language: Language): string {
  return formatHouseholdQuantity(serving, language) ?? formatServingSize(serving, language);
}

/** Formats "Apple (1 medium)". */
export function describeServing(serving: Serving, language: Language): string {
  return `${serving.food.name[language]} (${formatShortSize(serving, language)})`;
}

/** Formats "From 8 Jan 2027 · Laura Vega". */
export function describePlanVersion({ startDate, authorName }: PlanVersion, language: Language): string {
  return `${TEXTS.from[language]} ${formatDate(startDate, language)} · ${authorName}`;
}

/** Formats "Protein: 23 g short". */
export function describeTargetMiss({ nutrient, amount, targetAmount }: TargetComparison, language: Language): string {
  const difference = formatNutrient(nutrient, Math.abs(amount - targetAmount), language);
  return `${NUTRIENT_NAMES[nutrient][language]}: ${difference} ${TEXTS[amount < targetAmount ? 'short' : 'over'][language]}`;
}

/** Formats "Protein 105 g · Carbs 190 g · Fat 57 g". A line can break only between two macros. */
export function describeMacros(grams: Pick<Nutrients, Macronutrient>, language: Language): string {
  return MACRONUTRIENTS.map(
    (name) => `${NUTRIENT_NAMES[name][language]} ${formatNutrient(name, grams[name], language)}`,
  )
    .map(preventLineBreaks)
    .join(' · ');
}

/** Formats the energy of `servings`, then their macros. */
export function describeTotals(servings: Serving[], language: Language): string {
  const totals = sumServings(servings);
  return `${formatNutrient('kcal', totals.kcal, language)} · ${describeMacros(totals, language)}`;
}
