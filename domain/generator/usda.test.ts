import { describe, expect, test } from 'vitest';
import { readUsdaFoods } from './usda';
import { parseUsdaMeasures } from './usdaMeasures';

describe('readUsdaFoods', () => {
  const usdaFoods = readUsdaFoods();

  test('reads all of SR28', () => {
    expect(usdaFoods.size).toBe(8789);
  });

  test('reads each nutrient from its column', () => {
    expect(usdaFoods.get('09040').per100g).toEqual({
      kcal: 89,
      proteinG: 1.09,
      carbsG: 22.84,
      fatG: 0.33,
      fibreG: 2.6,
      sugarsG: 12.23,
      saturatedFatG: 0.112,
      sodiumMg: 1,
      potassiumMg: 358,
      calciumMg: 5,
      ironMg: 0.26,
    });
  });

  test('reads a blank amount as unknown', () => {
    expect(usdaFoods.get('09523').per100g.fibreG).toBeNull();
  });
});

describe('parseUsdaMeasures', () => {
  test.each([
    ['.5 cup, chopped', 78, ['cup', 156, 'chopped']],
    ['3 oz', 85, ['ounce', 28.35]],
    ['8 fl oz', 240, ['fluidOunce', 30]],
    ['2 tablespoons', 30, ['tbsp', 15]],
    ['1 cup, (1 NLEA serving)', 28, ['cup', 28]],
    ['1 patty', 71, ['whole', 71, 'patty']],
  ])('converts "%s" to one unit', (description, grams, expected) => {
    expect(parseUsdaMeasures([{ description, grams }])).toEqual([expected]);
  });

  test.each(['', '1 unit, (yield from 1 lb ready-to-cook chicken)'])('skips "%s"', (description) => {
    expect(parseUsdaMeasures([{ description, grams: 50 }])).toEqual([]);
  });

  test('keeps one of two measures with the same name', () => {
    const measures = parseUsdaMeasures([
      { description: '1 cup', grams: 232 },
      { description: '.5 cup', grams: 115 },
    ]);
    expect(measures).toEqual([['cup', 232]]);
  });
});
