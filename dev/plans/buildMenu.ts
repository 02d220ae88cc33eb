import { randomUUID } from 'node:crypto';
import { calculatePortionGrams, type Meal, MEALS } from '@mesura/domain/diary';
import { loadFoodCatalog } from '@mesura/domain/foods';
import { createPlanItem, matchServing, type Menu, type PlanFood, type PlanServing } from '@mesura/domain/plans';
import { WEEKDAYS } from '@mesura/domain/practices';

const catalog = await loadFoodCatalog();

/** A count of the food's usual unit, or a weight. */
type Amount = number | `${number} g`;

export type ItemSpec = [food: string | PlanFood, amount: Amount, swapFoodIds?: string[]];

export type MenuSpec = Partial<Record<Meal, ItemSpec[]>>;

export function getTableFood(foodId: string): PlanFood {
  const food = catalog.findFood(foodId);
  if (!food) {
    throw new Error(`The food table has no food with id "${foodId}"`);
  }
  return food;
}

export function buildServing([foodOrId, amount]: ItemSpec): PlanServing {
  const food = typeof foodOrId === 'string' ? getTableFood(foodOrId) : foodOrId;
  if (typeof amount === 'string') {
    return { food, grams: parseFloat(amount), portion: null };
  }
  const [portion] = food.portions;
  if (!portion) {
    throw new Error(`Food "${food.id}" has no portion, so its amount must be a weight`);
  }
  return { food, grams: calculatePortionGrams(portion, amount), portion };
}

/** Builds a menu for every weekday, unless `overrides` says otherwise. */
export function buildMenu(name: string, specsByMeal: MenuSpec, overrides: Partial<Menu> = {}): Menu {
  const items = MEALS.flatMap((meal) =>
    (specsByMeal[meal] ?? []).map(([food, amount, swapFoodIds = []]) => {
      const item = createPlanItem(randomUUID(), meal, buildServing([food, amount]));
      return { ...item, swaps: swapFoodIds.map((foodId) => matchServing(item, getTableFood(foodId))) };
    }),
  );
  return { id: randomUUID(), name, weekdays: [...WEEKDAYS], items, mealNotes: {}, ...overrides };
}
