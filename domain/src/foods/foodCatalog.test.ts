import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { foodTable } from '../../generated/foodTable';
import { foodSnapshotSchema } from '../diary';
import { createFoodCatalog } from './createFoodCatalog';
import { decodeFoodRow } from './foodTable';

const catalog = createFoodCatalog(foodTable);

function searchIds(language, query, options = {}) {
  return catalog.searchFoods(query, { language, ...options }).map((food) => food.id);
}

describe('findFood', () => {
  test('returns an everyday food with portions in both languages', () => {
    expect(catalog.findFood('boiled-egg')).toMatchObject({
      name: { en: 'Boiled egg', es: 'Huevo cocido' },
      group: 'eggs',
      per100g: { kcal: 155, proteinG: 12.58 },
      portions: [{ name: { en: 'egg', es: 'huevo' }, pluralName: { en: 'eggs', es: 'huevos' }, grams: 50, step: 1 }],
      allergens: ['egg'],
    });
  });

  test('returns a USDA row without allergen data', () => {
    expect(catalog.findFood('usda-01001')).toMatchObject({ name: { es: 'Butter, salted' }, allergens: null });
  });

  test('returns undefined for an unknown id', () => {
    expect(catalog.findFood('constructor')).toBeUndefined();
  });
});

test('listEverydayFoods lists common foods first', () => {
  const ids = catalog.listEverydayFoods().map((food) => food.id);
  expect(ids.indexOf('water')).toBeLessThan(ids.indexOf('quince'));
});

test('every food of the table can be copied into a diary entry or a plan', () => {
  const foods = [...foodTable.everydayRows, ...foodTable.usdaRows].map(decodeFoodRow);
  expect(foods.filter((food) => !foodSnapshotSchema.safeParse(food).success).map((food) => food.id)).toEqual([]);
});

describe('searchFoods', () => {
  test.each([
    ['the food as eaten', 'en', 'rice', 'rice-white-cooked'],
    ['the food as eaten', 'en', 'egg', 'boiled-egg'],
    ['the food as eaten', 'es', 'pollo', 'grilled-chicken-breast'],
    ['the food as eaten', 'es', 'lentejas', 'lentils-cooked'],
    ['the raw food on request', 'en', 'raw chicken breast', 'chicken-breast-raw'],
    ['case and accents', 'es', 'PLATANO', 'banana'],
    ['a singular', 'en', 'strawberry', 'strawberries'],
    ['a singular', 'es', 'nuez', 'walnuts'],
    ['word order', 'en', 'rice brown', 'rice-brown-cooked'],
    ['the head noun', 'en', 'chocolate milk', 'chocolate-milk'],
    ['the head noun', 'en', 'milk chocolate', 'milk-chocolate'],
    ['an unfinished word', 'en', 'brocc', 'broccoli-cooked'],
    ['a wrong letter', 'en', 'avacado', 'avocado'],
    ['swapped letters', 'en', 'mlik', 'whole-milk'],
    ['a phonetic spelling', 'es', 'sanaoria', 'carrot'],
    ['a final s for z', 'es', 'arros blanco', 'rice-white-cooked'],
    ['a diminutive', 'es', 'juguito de naranja', 'orange-juice'],
    ['an extra space', 'en', 'pine apple', 'pineapple'],
    ['a missing space', 'en', 'chickenbreast', 'grilled-chicken-breast'],
    ['a regional word', 'es', 'zumo de manzana', 'apple-juice'],
    ['a quantity', 'en', '2 eggs', 'boiled-egg'],
    ['filler words', 'es', 'un vaso de leche', 'whole-milk'],
    ['a number in a name', 'es', 'tres leches', 'tres-leches-cake'],
    ['a percentage', 'en', '1% milk', 'low-fat-milk-1'],
    ['a negation', 'es', 'café sin azúcar', 'black-coffee'],
    ['an unknown extra word', 'es', 'yogur natural hacendado', 'plain-yogurt'],
    ["the user's language", 'en', 'tuna', 'canned-tuna-in-water'],
    ["the user's language", 'es', 'tuna', 'prickly-pear'],
    ['the other language', 'en', 'manzana', 'apple'],
  ])('handles %s: %s "%s"', (_, language, query, expectedId) => {
    expect(searchIds(language, query)[0]).toBe(expectedId);
  });

  test.each(['', '  ', '?!', '123', 'xyzzy', 'asdfgh qwerty', 'zzzzzz'])('finds nothing for "%s"', (query) => {
    expect(searchIds('en', query)).toEqual([]);
  });

  test('does not treat a known word as a typo', () => {
    expect(searchIds('en', 'beet')).not.toContain('beef-steak-cooked');
  });

  test('offers each food of a combination that the list lacks', () => {
    expect(searchIds('en', 'mango and cashews').slice(0, 2).sort()).toEqual(['cashews', 'mango']);
  });

  test('keeps the words of each food of a combination together', () => {
    expect(searchIds('en', 'sweet potato and black beans', { limit: 3 })).toEqual(
      expect.arrayContaining(['baked-sweet-potato', 'black-beans-cooked']),
    );
  });

  test('does not offer a food that shares only an adjective with the query', () => {
    expect(searchIds('en', 'red wine')).not.toContain('grapes');
  });

  test('ranks USDA rows after everyday foods', () => {
    expect(searchIds('en', 'kumquat')).toEqual(['kumquat', 'usda-09149']);
  });

  test('finds a food that only USDA has', () => {
    expect(searchIds('en', 'roasted moose')[0]).toBe('usda-17173');
  });

  describe("with the patient's own foods", () => {
    const ownFood = { ...catalog.findFood('apple'), id: 'own', name: { en: "Mum's rice", es: "Mum's rice" } };

    test('ranks a matching own food first', () => {
      expect(searchIds('en', 'rice', { ownFoods: [ownFood], limit: 2 })).toEqual(['own', 'rice-white-cooked']);
    });

    test('omits an own food that does not match', () => {
      expect(searchIds('en', 'brown rice', { ownFoods: [ownFood] })).not.toContain('own');
    });

    test('ranks an own food first when the query is one of its aliases', () => {
      expect(searchIds('en', 'chips', { ownFoods: [catalog.findFood('french-fries')] })[0]).toBe('french-fries');
    });
  });

  test('returns distinct foods within the limit for any text', () => {
    const word = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('rice', 'con', 'sin', 'free', 'p', '2%'));
    fc.assert(
      fc.property(fc.array(word), fc.constantFrom('en', 'es'), fc.nat(30), (words, language, limit) => {
        const ids = searchIds(language, words.join(' '), { limit });
        expect(ids).toEqual([...new Set(ids)].slice(0, limit));
      }),
    );
  });

  test.each(['en', 'es'])('finds every everyday food in the top three by its %s name', (language) => {
    const missedNames = catalog
      .listEverydayFoods()
      .filter(({ id, name }) => !searchIds(language, name[language], { limit: 3 }).includes(id))
      .map(({ name }) => name[language]);
    expect(missedNames).toEqual([]);
  });

  test('finds the expected food in the top three for every regression query', () => {
    const missedLines = readFileSync(new URL('../../data/queries.tsv', import.meta.url), 'utf8')
      .trim()
      .split(/\r?\n/)
      .filter((line) => {
        const [language, query, expectedId] = line.split('\t');
        return !searchIds(language, query, { limit: 3 }).includes(expectedId);
      });
    expect(missedLines).toEqual([]);
  });
});
