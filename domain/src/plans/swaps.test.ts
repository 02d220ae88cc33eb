import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeServing, getServingAmount, listSwapCandidates, matchServing } from '.';
import { buildServing, getTableFood } from '../../../dev/plans/buildMenu';
import { ALLERGENS } from '../allergens';
import { createUsualServing } from '../diary';
import { loadFoodCatalog } from '../foods';

const NO_ALLERGIES = { allergens: [], freeText: null };

const foods = (await loadFoodCatalog()).listEverydayFoods();
const servingArbitrary = fc.constantFrom(...foods).map(createUsualServing);

test('a swap has the group of its item, and its energy within 15%', () => {
  fc.assert(
    fc.property(servingArbitrary, (serving) => {
      const kcal = getServingAmount(serving, 'kcal');
      fc.pre(kcal >= 20);
      return listSwapCandidates(serving, foods, NO_ALLERGIES).every(
        (swap) => swap.food.group === serving.food.group && Math.abs(getServingAmount(swap, 'kcal') / kcal - 1) <= 0.15,
      );
    }),
  );
});

test("no swap carries one of the patient's allergens", () => {
  fc.assert(
    fc.property(servingArbitrary, fc.constantFrom(...ALLERGENS), (serving, allergen) =>
      listSwapCandidates(serving, foods, { allergens: [allergen], freeText: null }).every(
        ({ food }) => !food.allergens.includes(allergen),
      ),
    ),
  );
});

test.each([
  [1, NO_ALLERGIES],
  [0, { allergens: ['fish'], freeText: null }],
  [0, { allergens: [], freeText: 'Kiwi' }],
])('a food without allergen data gives %i swaps for allergies %j', (expectedCount, allergies) => {
  const uncheckedPear = { ...getTableFood('pear'), allergens: null };
  expect(listSwapCandidates(buildServing(['apple', 1]), [uncheckedPear], allergies)).toHaveLength(expectedCount);
});

test('a swap is in its household unit when that matches the energy', () => {
  expect(describeServing(matchServing(buildServing(['banana', 1]), getTableFood('pear')), 'en')).toBe(
    'Pear (1 medium)',
  );
});

test('a swap is by weight when no household quantity matches the energy', () => {
  expect(describeServing(matchServing(buildServing(['orange', 1]), getTableFood('apple')), 'en')).toBe('Apple (120 g)');
});

test('the swap of a pinch of nuts is not a full serving', () => {
  expect(matchServing(buildServing(['walnuts', '2 g']), getTableFood('almonds')).grams).toBe(5);
});
