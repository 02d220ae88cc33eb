import type { Food, FoodCatalog } from './food';
import { decodeFoodRow, readFoodId, type FoodTable } from './foodTable';
import { buildNameIndex, rankFoods, type NameIndex } from './search/nameIndex';
import { parseQuery } from './search/parseQuery';
import { findCommonDocuments, hasPrefix, hasToken } from './search/tokenIndex';

const DEFAULT_LIMIT = 20;
const NO_FOODS: Food[] = [];

/** Returns a look-up by id that builds its map on first use. */
function createRowFinder(rows: string[]): (id: string) => string | undefined {
  let rowsById: Map<string, string> | undefined;
  return (id) => {
    rowsById ??= new Map(rows.map((row) => [readFoodId(row), row]));
    return rowsById.get(id);
  };
}

export function createFoodCatalog({ everydayRows, everydayIndex, usdaRows, usdaIndex }: FoodTable): FoodCatalog {
  const findEverydayRow = createRowFinder(everydayRows);
  const findUsdaRow = createRowFinder(usdaRows);
  const foodsByRow = new Map<string, Food>();
  const ownIndexes = new WeakMap<Food[], NameIndex>();

  function getFood(row: string): Food {
    const food = foodsByRow.get(row) ?? decodeFoodRow(row);
    foodsByRow.set(row, food);
    return food;
  }

  function getOwnIndex(ownFoods: Food[]): NameIndex {
    const ownIndex =
      ownIndexes.get(ownFoods) ??
      buildNameIndex(ownFoods.map(({ name }) => ({ names: { en: [name.en], es: [name.es] }, commonness: 0 })));
    ownIndexes.set(ownFoods, ownIndex);
    return ownIndex;
  }

  return {
    findFood(id) {
      const row = findEverydayRow(id) ?? findUsdaRow(id);
      return row === undefined ? undefined : getFood(row);
    },

    listEverydayFoods: () => everydayRows.map(getFood),

    searchFoods(query, { language, ownFoods = NO_FOODS, limit = DEFAULT_LIMIT }) {
      const ownIndex = getOwnIndex(ownFoods);
      const terms = parseQuery(
        query,
        language,
        (word) => hasPrefix(everydayIndex, word) || hasPrefix(ownIndex, word) || hasToken(usdaIndex, word),
      );
      const ownMatches = rankFoods(ownIndex, terms, language);
      const everydayMatches = rankFoods(everydayIndex, terms, language);

      const results = new Map<string, Food>();
      function addResults<Item>(items: Item[], positions: number[], toFood: (item: Item) => Food) {
        for (const position of positions) {
          const item = items[position];
          if (item === undefined || results.size >= limit) return;
          const food = toFood(item);
          if (!results.has(food.id)) results.set(food.id, food);
        }
      }

      addResults(ownFoods, ownMatches.complete, (food) => food);
      addResults(everydayRows, everydayMatches.complete, getFood);
      if (results.size < limit) addResults(usdaRows, findCommonDocuments(usdaIndex, terms), getFood);
      addResults(everydayRows, everydayMatches.partial, getFood);
      return [...results.values()];
    },
  };
}
