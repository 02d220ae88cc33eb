import { formatHouseholdQuantity, type Serving } from '../diary';
import { FOOD_GROUPS, type FoodGroup } from '../foods';
import type { Language } from '../language';
import { formatShortNumber, roundHalfUp } from '../numbers';
import type { PlanContent, PlanServing } from './schemas';

export const SHOPPING_LIST_TEXTS = {
  title: { en: 'Shopping list', es: 'Lista de compras' },
  hint: {
    en: 'For one week. Amounts are as served, without peel or bone: a cooked food is listed at its cooked weight.',
    es: 'Para una semana. Las cantidades son las del plato, sin piel ni hueso: lo cocinado figura con su peso ya cocinado.',
  },
};

export interface ShoppingSection {
  group: FoodGroup;
  items: { foodId: string; name: string; amount: string }[];
}

/** Lists the ingredients in a serving of a recipe. Any other food is its own only ingredient. */
export function listIngredients(serving: PlanServing): Serving[] {
  const { recipe } = serving.food;
  return recipe
    ? recipe.ingredients.map((ingredient) => ({
        ...ingredient,
        grams: (ingredient.grams * serving.grams) / recipe.totalGrams,
      }))
    : [serving];
}

/** Formats "7 medium · 1.27 kg". The household quantity is rounded up to whole units. */
function formatShoppingAmount({ grams, portion }: Serving, language: Language): string {
  const weight =
    grams >= 1000 ? `${formatShortNumber(grams / 1000, language, 2)} kg` : `${Math.max(1, roundHalfUp(grams))} g`;
  if (!portion) {
    return weight;
  }
  const unitCount = Math.max(1, Math.ceil(roundHalfUp(grams / portion.grams, 1)));
  return `${formatHouseholdQuantity({ grams: unitCount * portion.grams, portion }, language)} · ${weight}`;
}

/** Totals one week of the plan by food, with recipes broken into their ingredients. Swaps are not counted. */
export function buildShoppingList({ menus }: PlanContent, language: Language): ShoppingSection[] {
  const weekServings = menus.flatMap(({ weekdays, items }) => weekdays.flatMap(() => items.flatMap(listIngredients)));
  const totalsByFoodId = new Map<string, Serving>();
  for (const serving of weekServings) {
    const total = totalsByFoodId.get(serving.food.id);
    totalsByFoodId.set(serving.food.id, total ? { ...total, grams: total.grams + serving.grams } : serving);
  }
  const totals = [...totalsByFoodId.values()];
  return FOOD_GROUPS.map((group) => ({
    group,
    items: totals
      .filter(({ food }) => food.group === group)
      .map((total) => ({
        foodId: total.food.id,
        name: total.food.name[language],
        amount: formatShoppingAmount(total, language),
      }))
      .sort((first, second) => first.name.localeCompare(second.name, language)),
  })).filter(({ items }) => items.length > 0);
}

function countRows(sections: ShoppingSection[]): number {
  return sections.reduce((count, { items }) => count + 1 + items.length, 0);
}

/** Splits `sections` into two columns of similar length. The first is never the shorter. */
export function splitShoppingList(sections: ShoppingSection[]): [ShoppingSection[], ShoppingSection[]] {
  const lastLeftIndex = sections.findIndex(
    (_, index) => countRows(sections.slice(0, index + 1)) >= countRows(sections) / 2,
  );
  return [sections.slice(0, lastLeftIndex + 1), sections.slice(lastLeftIndex + 1)];
}
