import { ALLERGENS, type Allergen } from '../src/allergens';
import type { FoodRecord } from '../src/foods/foodTable';
import { OPTIONAL_NUTRIENTS, type Nutrients } from '../src/nutrients';
import { roundHalfUp } from '../src/numbers/roundHalfUp';
import type { Entry } from './entries';

interface Composition {
  per100g: Nutrients;
  allergens: Allergen[];
}

/** A nutrient that is unknown for one ingredient is unknown for the recipe. */
function calculateRecipeNutrients(
  ingredients: { per100g: Nutrients; grams: number }[],
  cookedGrams: number,
): Nutrients {
  const calculateAmountPer100g = (nutrient: keyof Nutrients) =>
    ingredients.reduce((sum, { per100g, grams }) => sum + (per100g[nutrient] ?? 0) * grams, 0) / cookedGrams;
  const amountEntries = OPTIONAL_NUTRIENTS.map((nutrient) => {
    const isKnown = ingredients.every(({ per100g }) => per100g[nutrient] !== null);
    return [nutrient, isKnown ? roundHalfUp(calculateAmountPer100g(nutrient), 2) : null];
  });
  return { kcal: roundHalfUp(calculateAmountPer100g('kcal')), ...Object.fromEntries(amountEntries) };
}

/** Gives each entry the nutrients of its USDA row or its recipe. A recipe also inherits its ingredients' allergens. */
export function resolveEntries(entries: Entry[], usdaFoods: Map<string, FoodRecord>): FoodRecord[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));

  function getComposition({ id, source, allergens }: Entry): Composition {
    if ('usdaNumber' in source) {
      const usdaFood = usdaFoods.get(source.usdaNumber);
      if (!usdaFood) throw new Error(`Food ${id} has unknown USDA number ${source.usdaNumber}`);
      return { per100g: usdaFood.per100g, allergens };
    }
    const ingredients = source.ingredients.map((ingredient) => {
      const entry = entriesById.get(ingredient.id);
      if (!entry) throw new Error(`Recipe ${id} has unknown ingredient ${ingredient.id}`);
      return { ...getComposition(entry), grams: ingredient.grams };
    });
    return {
      per100g: calculateRecipeNutrients(ingredients, source.cookedGrams),
      allergens: [...allergens, ...ingredients.flatMap((ingredient) => ingredient.allergens)],
    };
  }

  return entries.map((entry) => {
    const { per100g, allergens } = getComposition(entry);
    return {
      id: entry.id,
      name: { en: entry.en[0], es: entry.es[0] },
      group: entry.group,
      per100g,
      measures: entry.portions,
      allergens: ALLERGENS.filter((allergen) => allergens.includes(allergen)),
    };
  });
}
