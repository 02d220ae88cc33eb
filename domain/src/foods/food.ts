import type { Allergen } from '../allergens';
import type { Language, LocalizedText } from '../language';
import type { Nutrients } from '../nutrients';

export const FOOD_GROUPS = [
  'fruit',
  'vegetables',
  'starches',
  'bread',
  'cereals',
  'legumes',
  'meat',
  'fish',
  'eggs',
  'milk',
  'cheese',
  'nuts',
  'fats',
  'sweets',
  'snacks',
  'condiments',
  'drinks',
  'alcohol',
  'soups',
  'dishes',
  'other',
] as const;

export type FoodGroup = (typeof FOOD_GROUPS)[number];

/** One household unit of a food, such as a cup or a slice. */
export interface Portion {
  /** The unit without a quantity: "cup", "medium". */
  name: LocalizedText;
  pluralName: LocalizedText;
  grams: number;
  /** The smallest quantity of this unit that a person can serve: 1 for an egg, 0.25 for a cup. */
  step: number;
}

export interface Food {
  id: string;
  name: LocalizedText;
  group: FoodGroup;
  per100g: Nutrients;
  /** The first portion is the usual serving. The list may be empty. */
  portions: Portion[];
  /** `null` when the food has no allergen data. */
  allergens: Allergen[] | null;
}

export interface FoodCatalog {
  findFood(id: string): Food | undefined;
  /** Lists the everyday foods, most common first. */
  listEverydayFoods(): Food[];
  /** Ranks matches among `ownFoods` first, then everyday foods, then the rest of the table. */
  searchFoods(query: string, options: { language: Language; ownFoods?: Food[]; limit?: number }): Food[];
}
