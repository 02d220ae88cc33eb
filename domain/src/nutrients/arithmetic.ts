import { averageValues, roundHalfUp, sumValues } from '../numbers';
import { type Nutrient, type Nutrients, OPTIONAL_NUTRIENTS } from './nutrients';

/** Enough decimals to keep a product of table values exact, and few enough to discard floating-point error. */
const STORED_DECIMAL_COUNT = 7;

function buildNutrients(calculateAmount: (nutrient: Nutrient) => number | null): Nutrients {
  const nutrients = { kcal: roundHalfUp(calculateAmount('kcal') ?? 0, STORED_DECIMAL_COUNT) } as Nutrients;
  for (const nutrient of OPTIONAL_NUTRIENTS) {
    const amount = calculateAmount(nutrient);
    nutrients[nutrient] = amount === null ? null : roundHalfUp(amount, STORED_DECIMAL_COUNT);
  }
  return nutrients;
}

function listKnownAmounts(items: readonly Partial<Nutrients>[], nutrient: Nutrient): number[] {
  return items.map((item) => item[nutrient]).filter((amount) => typeof amount === 'number');
}

/** Returns the nutrients in `grams` of a food. */
export function scaleNutrients(per100g: Nutrients, grams: number): Nutrients {
  return buildNutrients((nutrient) => {
    const amount = per100g[nutrient];
    return amount === null ? null : (amount * grams) / 100;
  });
}

/** Sums the known amounts of each nutrient. A nutrient that no item knows is `null`. */
export function sumNutrients(items: readonly Partial<Nutrients>[]): Nutrients {
  return buildNutrients((nutrient) => {
    const amounts = listKnownAmounts(items, nutrient);
    return amounts.length > 0 ? sumValues(amounts) : null;
  });
}

/** Averages each nutrient over the items that know it. Returns `null` when `items` is empty. */
export function averageNutrients(items: readonly Nutrients[]): Nutrients | null {
  if (items.length === 0) {
    return null;
  }
  return buildNutrients((nutrient) => {
    const amounts = listKnownAmounts(items, nutrient);
    return amounts.length > 0 ? averageValues(amounts) : null;
  });
}
