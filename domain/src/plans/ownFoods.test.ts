import { expect, test } from 'vitest';
import {
  buildOwnFood,
  buildOwnFoods,
  buildShoppingList,
  findAllergenFlag,
  getServingAmount,
  productSchema,
  sumServingAmounts,
} from '.';
import { buildMenu, buildServing } from '../../../dev/plans/buildMenu';

const SAUCE = {
  id: 'sauce',
  definition: productSchema.parse({
    kind: 'product',
    name: 'House sauce',
    group: 'condiments',
    per100g: { kcal: 200 },
  }),
};

const INGREDIENTS = [buildServing(['pasta-cooked', '400 g']), buildServing([buildOwnFood(SAUCE), '100 g'])];

const PASTA_DISH = {
  id: 'pasta-dish',
  definition: {
    kind: 'recipe',
    name: 'Pasta dish',
    group: 'dishes',
    servingCount: 2,
    ingredients: INGREDIENTS,
    instructions: '',
  },
};

test("a serving of a recipe has its share of the ingredients' energy", () => {
  const serving = buildServing([buildOwnFood(PASTA_DISH), 1]);
  expect(getServingAmount(serving, 'kcal')).toBeCloseTo(sumServingAmounts(INGREDIENTS, 'kcal') / 2);
});

test('a nutrient that one ingredient lacks is unknown for the recipe', () => {
  expect(buildOwnFood(PASTA_DISH).per100g.proteinG).toBeNull();
});

test.each([
  ['gluten', 'conflict'],
  ['peanut', 'unchecked'],
])('for a %s allergy, a recipe of pasta and an unchecked sauce is flagged as %s', (allergen, expectedKind) => {
  expect(findAllergenFlag(buildOwnFood(PASTA_DISH), { allergens: [allergen], freeText: null }).kind).toBe(expectedKind);
});

test('an allergen added to a product reaches the recipes that contain it', () => {
  const editedSauce = { ...SAUCE, definition: { ...SAUCE.definition, allergens: ['peanut'] } };
  expect(buildOwnFoods([PASTA_DISH, editedSauce])[0].allergens).toContain('peanut');
});

test('a product cannot have more than 100 g of macros in 100 g', () => {
  const per100g = { kcal: 500, proteinG: 50, carbsG: 50, fatG: 10 };
  expect(productSchema.safeParse({ ...SAUCE.definition, per100g }).success).toBe(false);
});

test('the shopping list has the ingredients of a recipe', () => {
  const menu = buildMenu('Day', { lunch: [[buildOwnFood(PASTA_DISH), 1]] }, { weekdays: ['mon', 'tue', 'wed'] });
  expect(buildShoppingList({ menus: [menu] }, 'en').flatMap(({ items }) => items)).toMatchObject([
    { name: 'Pasta, cooked', amount: '600 g' },
    { name: 'House sauce', amount: '150 g' },
  ]);
});
