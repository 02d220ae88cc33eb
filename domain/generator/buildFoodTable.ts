import { encodeFoodRow, type FoodRecord, type FoodTable } from '../src/foods/foodTable';
import { buildNameIndex } from '../src/foods/search/nameIndex';
import { buildTokenIndex } from '../src/foods/search/tokenIndex';
import { listTokens } from '../src/foods/search/tokenize';
import type { Entry } from './entries';
import { resolveEntries } from './resolveEntries';

const AS_EATEN_SUFFIX = /, (cooked|cocid[oa]s?|cocinad[oa]s?)$/;

/** Adds "Lentils" for "Lentils, cooked", so that the plain word finds the food as eaten before the raw one. */
function addPlainNames(names: string[]): string[] {
  return [...new Set([...names, ...names.map((name) => name.replace(AS_EATEN_SUFFIX, ''))])];
}

export function buildFoodTable(entries: Entry[], usdaFoods: Map<string, FoodRecord>): FoodTable {
  const sortedUsdaFoods = [...usdaFoods.values()].sort((first, second) => first.name.en.length - second.name.en.length);
  return {
    everydayRows: resolveEntries(entries, usdaFoods).map(encodeFoodRow),
    everydayIndex: buildNameIndex(
      entries.map(({ en, es, commonness }) => ({
        names: { en: addPlainNames(en), es: addPlainNames(es) },
        commonness,
      })),
    ),
    usdaRows: sortedUsdaFoods.map(encodeFoodRow),
    usdaIndex: buildTokenIndex(sortedUsdaFoods.map((food) => listTokens(food.name.en))),
  };
}
