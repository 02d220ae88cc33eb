import { formatServingSize, type Meal, MEAL_NAMES, MEALS, type Serving } from '@mesura/domain/diary';
import { type Allergies, describeAllergies } from '@mesura/domain/evaluations';
import type { Language } from '@mesura/domain/language';
import {
  describeAllergenFlag,
  describePlanVersion,
  describeTotals,
  findAllergenFlag,
  formatShortSize,
  formatWeekdays,
  listMealItems,
  listPlanRecipes,
  type MealPlan,
  type Menu,
  type PlanFood,
  preventLineBreaks,
} from '@mesura/domain/plans';
import { drawParagraph, drawSubheading, drawTable, type Pdf, type TableCell } from '../pdf';

/** The usual height of a table row, used to keep a table on one page. */
export const ROW_HEIGHT = 21;

const TEXTS = {
  meal: { en: 'Meal', es: 'Comida' },
  food: { en: 'Food', es: 'Alimento' },
  portion: { en: 'Portion', es: 'Porción' },
  swaps: { en: 'Or instead', es: 'O en su lugar' },
  allergyAlert: {
    en: 'Have this plan reviewed. Since it was published, there is new information about an allergy:',
    es: 'Pide que revisen este plan. Desde que se publicó hay información nueva sobre una alergia:',
  },
};

/** Lets "2 slices · 64 g" break only between the household quantity and the weight. */
export function bindAmountUnits(amount: string): string {
  return amount.split(' · ').map(preventLineBreaks).join(' · ');
}

function formatServingList(servings: Serving[], language: Language): string {
  return servings
    .map((serving) => `${serving.food.name[language]} (${preventLineBreaks(formatShortSize(serving, language))})`)
    .join('; ');
}

function buildFoodCell(food: PlanFood, allergies: Allergies, language: Language): TableCell {
  const flag = findAllergenFlag(food, allergies);
  return flag
    ? { text: food.name[language], style: 'warning', caption: describeAllergenFlag(flag, language) }
    : food.name[language];
}

function buildMealRows(menu: Menu, meal: Meal, allergies: Allergies, language: Language): TableCell[][] {
  const rows = listMealItems(menu, meal).map((item): TableCell[] => [
    buildFoodCell(item.food, allergies, language),
    bindAmountUnits(formatServingSize(item, language)),
    { text: formatServingList(item.swaps, language), style: 'caption' },
  ]);
  const note = menu.mealNotes[meal];
  if (note) {
    rows.push([{ text: note, style: 'muted' }]);
  }
  return rows.map((cells, index) => [
    { text: index === 0 ? MEAL_NAMES[meal][language] : '', style: 'strong' },
    ...cells,
  ]);
}

function drawMenu(pdf: Pdf, menu: Menu, allergies: Allergies): void {
  const { language } = pdf;
  const rows = MEALS.flatMap((meal) => buildMealRows(menu, meal, allergies, language));
  const hasSwaps = menu.items.some(({ swaps }) => swaps.length > 0);
  drawSubheading(pdf, `${menu.name} · ${formatWeekdays(menu.weekdays, language)}`, (rows.length + 2) * ROW_HEIGHT);
  drawParagraph(pdf, describeTotals(menu.items, language), 'muted');
  drawTable(pdf, {
    columns: [
      { header: TEXTS.meal[language], width: 68 },
      { header: TEXTS.food[language] },
      { header: TEXTS.portion[language], width: 146 },
      ...(hasSwaps ? [{ header: TEXTS.swaps[language] }] : []),
    ],
    rows,
  });
}

function drawRecipe(pdf: Pdf, { name, portions, recipe }: PlanFood): void {
  const { language } = pdf;
  if (recipe) {
    drawSubheading(
      pdf,
      `${name[language]} · ${formatServingSize({ grams: recipe.totalGrams, portion: portions[0] ?? null }, language)}`,
    );
    drawParagraph(pdf, formatServingList(recipe.ingredients, language));
    drawParagraph(pdf, recipe.instructions, 'muted');
  }
}

/** Draws the plan's date, notes, menus and recipes, without a heading of its own. */
export function drawPlan(pdf: Pdf, plan: MealPlan): void {
  const { content, allergies, allergyAlert } = plan;
  const { language } = pdf;
  drawParagraph(pdf, describePlanVersion(plan, language), 'muted');
  if (allergyAlert) {
    drawParagraph(pdf, `${TEXTS.allergyAlert[language]} ${describeAllergies(allergyAlert, language)}`, 'warning');
  }
  if (content.notes) {
    drawParagraph(pdf, content.notes);
  }
  for (const menu of content.menus) {
    drawMenu(pdf, menu, allergies);
  }
  for (const food of listPlanRecipes(content)) {
    drawRecipe(pdf, food);
  }
}
