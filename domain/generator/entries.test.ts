import { describe, expect, test } from 'vitest';
import { normalizeSearchText } from '../src/text';
import { readEntries } from './entries';
import { resolveEntries } from './resolveEntries';
import { readUsdaFoods } from './usda';

const usdaFoods = readUsdaFoods();
const entries = readEntries();
const foods = resolveEntries(entries, usdaFoods).map((food, index) => ({ ...food, source: entries[index].source }));
const recipes = foods.filter(({ source }) => 'ingredients' in source);
const usdaBackedFoods = foods.filter(({ source }) => 'usdaNumber' in source);

const listIds = (items) => items.map(({ id }) => id);
const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);
const isOutOfRange = (value, [min, max]) => value < min || value > max;

describe('the everyday list', () => {
  test('has at least 1,300 foods', () => {
    expect(foods.length).toBeGreaterThanOrEqual(1300);
  });

  test('has at least 250 recipes', () => {
    expect(recipes.length).toBeGreaterThanOrEqual(250);
  });

  test('has unique ids', () => {
    expect(listDuplicates(listIds(foods))).toEqual([]);
  });

  test.each(['en', 'es'])('has unique displayed names in %s', (language) => {
    expect(listDuplicates(foods.map(({ name }) => normalizeSearchText(name[language])))).toEqual([]);
  });

  test('has usual servings of at most 700 g and 1,500 kcal', () => {
    const oversized = foods.filter(
      ({ measures: [[, grams]], per100g }) => grams > 700 || (grams * per100g.kcal) / 100 > 1500,
    );
    expect(listIds(oversized)).toEqual([]);
  });

  test.each([
    ['tsp', [1, 7]],
    ['tbsp', [1, 21]],
    ['cup', [8, 260]],
    ['glass', [120, 410]],
  ])('has a plausible weight for each %s', (unit, range) => {
    const outliers = foods.filter(({ measures }) =>
      measures.some(([measureUnit, grams]) => measureUnit === unit && isOutOfRange(grams, range)),
    );
    expect(listIds(outliers)).toEqual([]);
  });
});

describe('USDA numbers', () => {
  const descriptions = [...usdaFoods]
    .map(([usdaNumber, { name }]) => ({ usdaNumber, text: name.en, words: name.en.toLowerCase().match(/[a-z0-9]+/g) }))
    .sort((first, second) => first.text.length - second.text.length || first.usdaNumber - second.usdaNumber);

  function containsInOrder(words, keywords) {
    let nextIndex = 0;
    return keywords.every((keyword) => {
      nextIndex = words.indexOf(keyword, nextIndex) + 1;
      return nextIndex > 0;
    });
  }

  // The keywords select exactly one row, so no other number can pass.
  test("each is the row with the shortest description that has the entry's keywords", () => {
    const mismatches = usdaBackedFoods.filter(({ source: { usdaNumber, keywords } }) => {
      return descriptions.find(({ words }) => containsInOrder(words, keywords))?.usdaNumber !== usdaNumber;
    });
    expect(listIds(mismatches)).toEqual([]);
  });
});

describe('recipes', () => {
  test('weigh between 40% and 100% of their ingredients once cooked', () => {
    const outliers = recipes.filter(({ source: { ingredients, cookedGrams } }) => {
      const rawGrams = ingredients.reduce((sum, { grams }) => sum + grams, 0);
      return isOutOfRange(cookedGrams, [0.4 * rawGrams, Math.ceil(rawGrams)]);
    });
    expect(listIds(outliers)).toEqual([]);
  });

  test.each([
    ['drinks', [0, 150]],
    ['alcohol', [25, 225]],
    ['soups', [15, 140]],
    ['vegetables', [15, 120]],
    ['eggs', [60, 270]],
    ['dishes', [55, 450]],
    ['bread', [160, 450]],
    ['sweets', [80, 550]],
  ])('in %s have a plausible energy density', (group, range) => {
    const outliers = recipes.filter((food) => food.group === group && isOutOfRange(food.per100g.kcal, range));
    expect(listIds(outliers)).toEqual([]);
  });

  test('have at most 100 g of macronutrients in 100 g', () => {
    const outliers = recipes.filter(({ per100g }) => per100g.proteinG + per100g.carbsG + per100g.fatG > 100);
    expect(listIds(outliers)).toEqual([]);
  });
});

describe('allergens', () => {
  /** Phrases that contain a keyword but not its allergen. */
  const HARMLESS_PHRASES = [
    /.*gluten-free.*/,
    /(peanut|nut|almond|cashew|sesame|seed) butter|dairy-free ice cream|butter beans|cream of wheat/,
    /salad cream|vegan cheese|peanut marzipan|cream style|no broth/,
    /(soy|almond|cashew|oat|rice|coconut) (milk latte|milk|latte|yogurt)/,
    /rice (cake|noodle)s?|corn cakes?|pancake syrup|blends, pancake|burrito bowl|almond flour bread|bread \(pandebono\)|root beer/,
    /chickpea pasta|spaghetti squash|winter, spaghetti|sauce, pasta, spaghetti/,
    /oyster mushrooms|mushrooms, oyster|includes oyster|without peanuts|no cheese/,
  ];
  const HARMLESS_PATTERN = new RegExp(HARMLESS_PHRASES.map(({ source }) => source).join('|'), 'g');

  function describeFood({ name, source }) {
    const description = usdaFoods.get(source.usdaNumber)?.name.en ?? '';
    return `${name.en} ${description}`.toLowerCase().replace(HARMLESS_PATTERN, '');
  }

  test.each([
    [
      'gluten',
      'wheat|barley|rye|oat|oatmeal|spelt|bread|breaded|battered|toast|sandwich|bagel|baguette|pasta|spaghetti|noodle|couscous|pizza|cake|cookie|biscuit|cracker|muffin|pastry|croissant|doughnut|pancake|waffle|pretzel|beer|malt|burrito',
    ],
    ['crustaceans', 'crustacean|shrimp|prawn|crab|lobster|crayfish|seafood'],
    ['egg', 'egg|omelette|mayonnaise|meringue|custard|quiche|flan|cake'],
    ['fish', 'fish|salmon|tuna|cod|hake|anchovy|anchovies|sardine|surimi|caesar|worcestershire'],
    ['peanut', 'peanut|satay|snickers'],
    ['soy', 'soy|soybean|soymilk|tofu|tempeh|miso|edamame|teriyaki|meatless'],
    ['milk', 'milk|cheese|queso|cheeseburger|yogurt|butter|buttermilk|cream|whey|latte|cappuccino|pizza|ghee'],
    ['treeNuts', 'almond|walnut|pecan|cashew|pistachio|hazelnut|macadamia|brazilnut|pesto|marzipan'],
    ['celery', 'celery|celeriac|broth|stock|bouillon'],
    ['mustard', 'mustard|mayonnaise'],
    ['sesame', 'sesame|tahini|hummus'],
    ['sulphites', 'wine|sulfured|raisin|cider'],
    ['lupin', 'lupin'],
    ['molluscs', 'mollusk|clam|mussel|oyster|scallop|squid|calamari|octopus|cuttlefish|snail|seafood'],
  ])('%s is listed wherever a name or USDA description implies it', (allergen, keywords) => {
    const pattern = new RegExp(`\\b(${keywords})s?\\b`);
    const unlabelled = foods.filter((food) => pattern.test(describeFood(food)) && !food.allergens.includes(allergen));
    expect(listIds(unlabelled)).toEqual([]);
  });
});
