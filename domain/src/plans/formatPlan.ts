import { addCalendarDays, formatDate } from '../dates';
import { formatHouseholdQuantity, formatServingSize, type Serving } from '../diary';
import type { Language } from '../language';
import { formatNutrient, MACRONUTRIENTS, NUTRIENT_NAMES } from '../nutrients';
import { type Weekday, WEEKDAYS } from '../practices';
import { sumServings } from './menus';

const REFERENCE_MONDAY = '2024-01-01';

const EVERY_DAY = { en: 'Every day', es: 'Todos los días' };

export function formatWeekday(weekday: Weekday, language: Language): string {
  return formatDate(addCalendarDays(REFERENCE_MONDAY, WEEKDAYS.indexOf(weekday)), language, 'shortWeekday');
}

/** Formats `weekdays` in week order: "Mon, Wed, Fri". */
export function formatWeekdays(weekdays: Weekday[], language: Language): string {
  if (weekdays.length === WEEKDAYS.length) {
    return EVERY_DAY[language];
  }
  return WEEKDAYS.filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, language))
    .join(', ');
}

/** Formats "Apple (1 medium)", or "Hake (150 g)" for a food that is served by weight. */
export function describeServing(serving: Serving, language: Language): string {
  const size = formatHouseholdQuantity(serving, language) ?? formatServingSize(serving, language);
  return `${serving.food.name[language]} (${size})`;
}

/** Formats "1,700 kcal · Protein 105 g · Carbs 190 g · Fat 57 g". */
export function describeTotals(servings: Serving[], language: Language): string {
  const totals = sumServings(servings);
  const macros = MACRONUTRIENTS.map(
    (name) => `${NUTRIENT_NAMES[name][language]} ${formatNutrient(name, totals[name], language)}`,
  );
  return [formatNutrient('kcal', totals.kcal, language), ...macros].join(' · ');
}
