import * as z from 'zod';
import { type Allergen, ALLERGENS } from '../allergens';
import { gramsSchema, type Serving, servingSchema } from '../diary';
import { FOOD_GROUPS, type Portion } from '../foods';
import { type Nutrients, OPTIONAL_NUTRIENTS, per100gSchema, scaleNutrients } from '../nutrients';
import { type NumberRange, roundHalfUp } from '../numbers';
import { attachMessage, createNumberSchema, createRequiredTextSchema, idSchema } from '../validation';
import { sumServings } from './menus';
import { MAX_INGREDIENT_COUNT, type PlanFood, planNoteSchema } from './schemas';

export const SERVING_COUNT_RANGE: NumberRange = { min: 1, max: 50 };

const SERVING_UNIT = { name: { en: 'serving', es: 'porción' }, pluralName: { en: 'servings', es: 'porciones' } };

const MACROS_EXCEED_WEIGHT = {
  en: 'Protein, carbs and fat add up to more than 100 g.',
  es: 'Las proteínas, los hidratos y las grasas suman más de 100 g.',
};

const NO_INGREDIENT = { en: 'Add at least one ingredient.', es: 'Añade al menos un ingrediente.' };

const ownFoodBaseSchema = z.object({ name: createRequiredTextSchema(120), group: z.enum(FOOD_GROUPS) });

export const productSchema = ownFoodBaseSchema
  .extend({
    kind: z.literal('product'),
    per100g: per100gSchema,
    servingGrams: gramsSchema.nullable().default(null),
    /** `null` when nobody has checked the food's allergens. */
    allergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length).nullable().default(null),
  })
  .refine(
    ({ per100g }) => roundHalfUp((per100g.proteinG ?? 0) + (per100g.carbsG ?? 0) + (per100g.fatG ?? 0)) <= 100,
    attachMessage(MACROS_EXCEED_WEIGHT),
  );

export const recipeSchema = ownFoodBaseSchema.extend({
  kind: z.literal('recipe'),
  servingCount: createNumberSchema(SERVING_COUNT_RANGE),
  ingredients: z
    .array(servingSchema)
    .max(MAX_INGREDIENT_COUNT)
    .refine((ingredients) => ingredients.length > 0, attachMessage(NO_INGREDIENT)),
  instructions: planNoteSchema.default(''),
});

export const ownFoodDefinitionSchema = z.discriminatedUnion('kind', [productSchema, recipeSchema]);

export const ownFoodSchema = z.object({ id: idSchema, definition: ownFoodDefinitionSchema });

export type Product = z.output<typeof productSchema>;

export type Recipe = z.output<typeof recipeSchema>;

export type OwnFood = z.output<typeof ownFoodSchema>;

function createServingPortion(grams: number, step: number): Portion {
  return { ...SERVING_UNIT, grams: roundHalfUp(grams, 2), step };
}

function buildProductFood(id: string, { name, group, per100g, servingGrams, allergens }: Product): PlanFood {
  const portions = servingGrams === null ? [] : [createServingPortion(servingGrams, 0.5)];
  return { id, name: { en: name, es: name }, group, per100g, portions, allergens };
}

/** A nutrient that any ingredient lacks is unknown for the recipe. */
function calculateRecipePer100g(ingredients: Serving[], totalGrams: number): Nutrients {
  const per100g = scaleNutrients(sumServings(ingredients), (100 / totalGrams) * 100);
  for (const nutrient of OPTIONAL_NUTRIENTS) {
    if (ingredients.some(({ food }) => food.per100g[nutrient] === null)) {
      per100g[nutrient] = null;
    }
  }
  return per100g;
}

export function listIngredientAllergens(ingredients: Serving[]): Allergen[] {
  return ALLERGENS.filter((allergen) => ingredients.some(({ food }) => food.allergens?.includes(allergen)));
}

function buildRecipeFood(id: string, { name, group, servingCount, ingredients, instructions }: Recipe): PlanFood {
  const totalGrams = ingredients.reduce((sum, { grams }) => sum + grams, 0);
  return {
    id,
    name: { en: name, es: name },
    group,
    per100g: calculateRecipePer100g(ingredients, totalGrams),
    portions: [createServingPortion(totalGrams / servingCount, 0.25)],
    allergens: listIngredientAllergens(ingredients),
    recipe: { ingredients, totalGrams, instructions },
  };
}

export function buildOwnFood({ id, definition }: OwnFood): PlanFood {
  return definition.kind === 'product' ? buildProductFood(id, definition) : buildRecipeFood(id, definition);
}

/** Builds the foods of a practice. A recipe uses the current values of the practice's products among its ingredients. */
export function buildOwnFoods(ownFoods: OwnFood[]): PlanFood[] {
  const products = ownFoods.filter(({ definition }) => definition.kind === 'product').map(buildOwnFood);

  function refreshIngredient(ingredient: Serving): Serving {
    return { ...ingredient, food: products.find(({ id }) => id === ingredient.food.id) ?? ingredient.food };
  }

  return ownFoods.map(({ id, definition }) =>
    definition.kind === 'product'
      ? buildProductFood(id, definition)
      : buildRecipeFood(id, { ...definition, ingredients: definition.ingredients.map(refreshIngredient) }),
  );
}
