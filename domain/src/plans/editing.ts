import {
  type DiaryEntry,
  formatHouseholdQuantity,
  getEntryServing,
  isWaterEntry,
  type Meal,
  type ServingSize,
  servingSchema,
} from '../diary';
import type { Allergies } from '../evaluations';
import { findAllergenFlag } from './allergenChecks';
import { isServedMenu } from './menus';
import {
  MAX_MENU_ITEM_COUNT,
  type Menu,
  type PlanContent,
  type PlanFood,
  type PlanItem,
  type PlanServing,
} from './schemas';
import { matchServing } from './swaps';

function mapItems(content: PlanContent, transform: (item: PlanItem) => PlanItem): PlanContent {
  return { ...content, menus: content.menus.map((menu) => ({ ...menu, items: menu.items.map(transform) })) };
}

/** Transforms the food of each item and of each swap. */
export function mapFoods(content: PlanContent, transform: (food: PlanFood) => PlanFood): PlanContent {
  return mapItems(content, (item) => ({
    ...item,
    food: transform(item.food),
    swaps: item.swaps.map((swap) => ({ ...swap, food: transform(swap.food) })),
  }));
}

function upsertById<Value extends { id: string }>(values: Value[], value: Value): Value[] {
  const isNew = !values.some(({ id }) => id === value.id);
  return isNew ? [...values, value] : values.map((other) => (other.id === value.id ? value : other));
}

/** A weight that is no household quantity loses its unit, so that a fit steps it by weight. */
function normalizeSize({ grams, portion }: ServingSize): ServingSize {
  return { grams, portion: formatHouseholdQuantity({ grams, portion }, 'en') === null ? null : portion };
}

export function createPlanItem(id: string, meal: Meal, serving: PlanServing): PlanItem {
  return { id, meal, food: serving.food, ...normalizeSize(serving), isLocked: false, swaps: [] };
}

/** Converts a day of the diary. It omits water, and free text whose energy is impossible for its weight. */
export function convertDiaryEntries(entries: DiaryEntry[]): PlanItem[] {
  return entries
    .filter((entry) => !isWaterEntry(entry))
    .map((entry) => createPlanItem(entry.id, entry.meal, getEntryServing(entry)))
    .filter((item) => servingSchema.safeParse(item).success)
    .slice(0, MAX_MENU_ITEM_COUNT);
}

function matchSwaps(item: PlanItem): PlanItem {
  return { ...item, swaps: item.swaps.map(({ food }) => matchServing(item, food)) };
}

/** Sets the amount of `item`, and matches its swaps to that amount. */
export function resizeItem(item: PlanItem, size: ServingSize): PlanItem {
  return matchSwaps({ ...item, ...normalizeSize(size) });
}

export function upsertItem(menu: Menu, item: PlanItem): Menu {
  return { ...menu, items: upsertById(menu.items, item) };
}

export function removeItem(menu: Menu, itemId: string): Menu {
  return { ...menu, items: menu.items.filter(({ id }) => id !== itemId) };
}

/** Adds or replaces `menu`, and takes its weekdays from the other menus. */
export function upsertMenu(content: PlanContent, menu: Menu): PlanContent {
  const menus = content.menus.map((other) => ({
    ...other,
    weekdays: other.weekdays.filter((weekday) => !menu.weekdays.includes(weekday)),
  }));
  return { ...content, menus: upsertById(menus, menu) };
}

export function removeMenu(content: PlanContent, menuId: string): PlanContent {
  return { ...content, menus: content.menus.filter(({ id }) => id !== menuId) };
}

/** Replaces each food snapshot with its current version. A food that `findFood` does not know keeps its snapshot. */
export function refreshFoods(content: PlanContent, findFood: (id: string) => PlanFood | undefined): PlanContent {
  const refreshedContent = mapFoods(content, (food) => findFood(food.id) ?? food);
  return mapItems(refreshedContent, matchSwaps);
}

export function removeFlaggedSwaps(content: PlanContent, allergies: Allergies): PlanContent {
  return mapItems(content, (item) => ({
    ...item,
    swaps: item.swaps.filter(({ food }) => !findAllergenFlag(food, allergies)),
  }));
}

export function removeUnservedMenus(content: PlanContent): PlanContent {
  return { ...content, menus: content.menus.filter(isServedMenu) };
}
