import type { Serving } from '../diary';
import type { Allergies } from '../evaluations';
import { listAllergenFlags } from './allergenChecks';
import { mapFoods } from './editing';
import { listIngredientAllergens } from './ownFoods';
import type { PlanContent, PlanFood } from './schemas';

/** The current allergen data of one of the practice's products. */
export type AllergenCorrection = Pick<PlanFood, 'id' | 'allergens'>;

export function correctIngredients(ingredients: Serving[], corrections: AllergenCorrection[]): Serving[] {
  return ingredients.map((ingredient) => ({ ...ingredient, food: correctFood(ingredient.food, corrections) }));
}

function correctFood(food: PlanFood, corrections: AllergenCorrection[]): PlanFood {
  if (!food.recipe) {
    const correction = corrections.find(({ id }) => id === food.id);
    return correction ? { ...food, allergens: correction.allergens } : food;
  }
  const ingredients = correctIngredients(food.recipe.ingredients, corrections);
  return { ...food, allergens: listIngredientAllergens(ingredients), recipe: { ...food.recipe, ingredients } };
}

/** Applies each correction to every copy of its product among the items, the swaps and their ingredients. */
export function correctAllergens(content: PlanContent, corrections: AllergenCorrection[]): PlanContent {
  return mapFoods(content, (food) => correctFood(food, corrections));
}

/**
 * Removes from `reviewedAllergies` each allergen that flags a food of `correctedContent` in a way that nobody saw in
 * `reviewedContent`. `findAllergyAlert` then reports that allergen.
 */
export function revokeAllergyReview(
  reviewedAllergies: Allergies,
  reviewedContent: PlanContent,
  correctedContent: PlanContent,
): Allergies {
  const allergens = reviewedAllergies.allergens.filter((allergen) => {
    const allergy = { allergens: [allergen], freeText: null };
    const reviewedFlags = listAllergenFlags(reviewedContent, allergy);
    return listAllergenFlags(correctedContent, allergy).every(({ food, kind }) =>
      reviewedFlags.some((flag) => flag.food.id === food.id && flag.kind === kind),
    );
  });
  return { ...reviewedAllergies, allergens };
}
