import { formatServingSize, type Meal, MEAL_NAMES, MEALS } from '@mesura/domain/diary';
import { type Allergies, describeAllergies } from '@mesura/domain/evaluations';
import type { Language } from '@mesura/domain/language';
import {
  describeAllergenFlag,
  describePlanVersion,
  describeServing,
  describeTotals,
  findAllergenFlag,
  formatWeekdays,
  listMealItems,
  listPlanRecipes,
  type MealPlan,
  type Menu,
  type PlanFood,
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
    en: 'Have this plan reviewed. An allergy was recorded after it was published:',
    es: 'Pide que revisen este plan. Se registró una alergia después de publicarlo:',
  },
};

function buildFoodCell(food: PlanFood, allergies: Allergies, language: Language): TableCell {
  const flag = findAllergenFlag(food, allergies);
  return flag
    ? { text: food.name[language], style: 'warning', caption: describeAllergenFlag(flag, language) }
    : food.name[language];
}

function buildMealRows(menu: Menu, meal: Meal, allergies: Allergies, language: Language): TableCell[][] {
  const rows = listMealItems(menu, meal).map((item): TableCell[] => [
    buildFoodCell(item.food, allergies, language),
    formatServingSize(item, language),
    { text: item.swaps.map((swap) => describeServing(swap, language)).join('; '), style: 'caption' },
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
      { header: TEXTS.portion[language], width: 128 },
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
    drawParagraph(pdf, recipe.ingredients.map((ingredient) => describeServing(ingredient, language)).join('; '));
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
