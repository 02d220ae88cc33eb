import type { Food, FoodCatalog } from './food';
import { decodeFoodRow, readFoodId, type FoodTable } from './foodTable';
import { buildNameIndex, type NameIndex } from './search/nameIndex';
import { parseQuery, splitPhrases } from './search/parseQuery';
import { findComponents, rankFoods } from './search/rankFoods';
import { repairSpacing } from './search/repairSpacing';
import { findCommonDocuments, hasPrefix, hasToken } from './search/tokenIndex';
import { splitWords, type Word } from './search/tokenize';

const DEFAULT_LIMIT = 20;
const MAX_QUERY_LENGTH = 200;

/** Partial everyday matches fill this many positions ahead of USDA rows, which are often obscure branded products. */
const LEADING_RESULT_COUNT = 2;

const NO_FOODS: Food[] = [];

function pickItems<Item>(items: Item[], indexes: number[]): Item[] {
  return indexes.map((index) => items[index]).filter((item) => item !== undefined);
}

function indexRowsById(rows: string[]): Map<string, string> {
  return new Map(rows.map((row) => [readFoodId(row), row]));
}

export function createFoodCatalog({ everydayRows, everydayIndex, usdaRows, usdaIndex }: FoodTable): FoodCatalog {
  const everydayRowsById = indexRowsById(everydayRows);
  // This index is large and rarely needed, so it is built on first use.
  let usdaRowsById: Map<string, string> | undefined;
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
      const row = everydayRowsById.get(id) ?? (usdaRowsById ??= indexRowsById(usdaRows)).get(id);
      return row === undefined ? undefined : getFood(row);
    },

    listEverydayFoods: () => everydayRows.map(getFood),

    searchFoods(query, { language, ownFoods = NO_FOODS, limit = DEFAULT_LIMIT }) {
      const ownIndex = getOwnIndex(ownFoods);
      const isKnownWord = (word: Word) =>
        hasPrefix(everydayIndex, word) || hasPrefix(ownIndex, word) || hasToken(usdaIndex, word);
      const texts = repairSpacing(splitWords(query.slice(0, MAX_QUERY_LENGTH)), everydayIndex, isKnownWord);
      const terms = parseQuery(texts, language, isKnownWord);
      const ownMatches = pickItems(ownFoods, rankFoods(ownIndex, terms, language).complete);
      const results = new Map(ownMatches.map((food) => [food.id, food]));

      function fillResults(rows: string[], maxSize: number) {
        for (const row of rows) {
          if (results.size >= maxSize) return;
          const id = readFoodId(row);
          if (!results.has(id)) results.set(id, getFood(row));
        }
      }

      const { complete, partial } = rankFoods(everydayIndex, terms, language);
      const completeRows = pickItems(everydayRows, complete.slice(0, limit));
      const partialRows = pickItems(everydayRows, partial.slice(0, limit));
      const bestRows = completeRows.length > 0 ? completeRows : partialRows.slice(0, 1);
      const phrases = splitPhrases(texts).map((phrase) => parseQuery(phrase, language, isKnownWord));
      const componentRows = pickItems(everydayRows, findComponents(everydayIndex, phrases, language));
      const ownIds = new Set(ownFoods.map((food) => food.id));
      // An own food carries only its displayed name; the table knows its aliases.
      const ownRows = completeRows.filter((row) => ownIds.has(readFoodId(row)));

      fillResults([...ownRows, ...bestRows, ...componentRows], limit);
      fillResults(partialRows, LEADING_RESULT_COUNT);
      if (results.size < limit) fillResults(pickItems(usdaRows, findCommonDocuments(usdaIndex, terms)), limit);
      fillResults(partialRows, limit);
      return [...results.values()].slice(0, limit);
    },
  };
}
