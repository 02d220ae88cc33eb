import type { Allergen } from '../allergens';
import type { LocalizedText } from '../language';
import { OPTIONAL_NUTRIENTS, type Nutrients } from '../nutrients';
import type { Food, FoodGroup } from './food';
import { createPortion, type Measure } from './portionUnits';
import type { NameIndex } from './search/nameIndex';
import type { TokenIndex } from './search/tokenIndex';

/** The generated table. A row stays encoded until it is needed, which keeps loading short. */
export interface FoodTable {
  /** Most common first. */
  everydayRows: string[];
  everydayIndex: NameIndex;
  /** Shortest description first. */
  usdaRows: string[];
  usdaIndex: TokenIndex;
}

export interface FoodRecord extends Omit<Food, 'portions'> {
  measures: Measure[];
}

type FoodTuple = [
  id: string,
  names: [en: string, es?: string],
  group: FoodGroup,
  kcal: number,
  amounts: (number | null)[],
  measures: Measure[],
  allergens: Allergen[] | null,
];

function encodeNames({ en, es }: LocalizedText): FoodTuple[1] {
  return en === es ? [en] : [en, es];
}

export function encodeFoodRow({ id, name, group, per100g, measures, allergens }: FoodRecord): string {
  const amounts = OPTIONAL_NUTRIENTS.map((nutrient) => per100g[nutrient]);
  return JSON.stringify([id, encodeNames(name), group, per100g.kcal, amounts, measures, allergens] satisfies FoodTuple);
}

export function decodeFoodRow(row: string): Food {
  const [id, [en, es = en], group, kcal, amounts, measures, allergens]: FoodTuple = JSON.parse(row);
  const amountEntries = OPTIONAL_NUTRIENTS.map((nutrient, index) => [nutrient, amounts[index]]);
  const per100g: Nutrients = { kcal, ...Object.fromEntries(amountEntries) };
  return { id, name: { en, es }, group, per100g, portions: measures.map(createPortion), allergens };
}

/** Reads the id without decoding the rest of `row`. */
export function readFoodId(row: string): string {
  const start = '["'.length;
  return row.slice(start, row.indexOf('"', start));
}
