import { formatHouseholdQuantity, MEAL_NAMES, MEALS } from '@mesura/domain/diary';
import type { Language } from '@mesura/domain/language';
import { ENERGY_AND_MACROS, NUTRIENT_NAMES, NUTRIENT_UNITS, scaleNutrients } from '@mesura/domain/nutrients';
import { roundHalfUp } from '@mesura/domain/numbers';
import { describeServing, formatWeekdays, listMealItems, type PlanContent, type PlanItem } from '@mesura/domain/plans';
import type { CsvRow } from '../csv/csvTable';

const LEADING_HEADERS = {
  en: ['Menu', 'Days', 'Meal', 'Food', 'Portion', 'Weight (g)'],
  es: ['Menú', 'Días', 'Comida', 'Alimento', 'Porción', 'Peso (g)'],
};

const TRAILING_HEADERS = { en: ['Swaps', 'Notes'], es: ['Equivalencias', 'Notas'] };

export function buildPlanCsvHeader(language: Language): string[] {
  const nutrientHeaders = ENERGY_AND_MACROS.map(
    (name) => `${NUTRIENT_NAMES[name][language]} (${NUTRIENT_UNITS[name]})`,
  );
  return [...LEADING_HEADERS[language], ...nutrientHeaders, ...TRAILING_HEADERS[language]];
}

function buildItemCells(item: PlanItem, language: Language): CsvRow {
  const nutrients = scaleNutrients(item.food.per100g, item.grams);
  return [
    item.food.name[language],
    formatHouseholdQuantity(item, language),
    item.grams,
    ...ENERGY_AND_MACROS.map((name) => nutrients[name] && roundHalfUp(nutrients[name], 1)),
    item.swaps.map((swap) => describeServing(swap, language)).join('; '),
  ];
}

/** Builds a row for each food, for each meal's note and for the plan's notes. */
export function buildPlanCsvRows({ menus, notes }: PlanContent, language: Language): CsvRow[] {
  const noteIndex = buildPlanCsvHeader(language).length - 1;

  function buildRow(cells: CsvRow, note: string | null = null): CsvRow {
    return [...Array.from({ length: noteIndex }, (_, index) => cells[index] ?? null), note];
  }

  const menuRows = menus.flatMap((menu) =>
    MEALS.flatMap((meal) => {
      const mealCells = [menu.name, formatWeekdays(menu.weekdays, language), MEAL_NAMES[meal][language]];
      const itemRows = listMealItems(menu, meal).map((item) =>
        buildRow([...mealCells, ...buildItemCells(item, language)]),
      );
      return menu.mealNotes[meal] ? [...itemRows, buildRow(mealCells, menu.mealNotes[meal])] : itemRows;
    }),
  );
  return notes ? [...menuRows, buildRow([], notes)] : menuRows;
}
