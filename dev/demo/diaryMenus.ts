import type { Meal } from '@mesura/domain/diary';

/** Grams by food id. */
export type Dish = Record<string, number>;

/** One dish of each meal adds up to about `MENU_KCAL`. The lists differ in length, so that days seldom repeat. */
export const DISHES: Record<Meal, Dish[]> = {
  breakfast: [
    { 'porridge-with-milk': 240, banana: 118, 'black-coffee': 240 },
    { 'whole-wheat-toast': 60, avocado: 50, 'boiled-egg': 50, 'coffee-with-milk': 220 },
    { 'greek-yogurt-low-fat': 170, granola: 40, blueberries: 75, 'green-tea': 240 },
    { baguette: 60, tomato: 60, 'olive-oil': 10, 'coffee-with-milk': 220, orange: 130 },
    { 'scrambled-eggs': 120, 'corn-tortilla': 52, papaya: 145, 'black-coffee': 240 },
  ],
  lunch: [
    { 'grilled-chicken-breast': 140, 'rice-white-cooked': 158, 'broccoli-cooked': 156, 'olive-oil': 13 },
    { 'lentils-cooked': 300, carrot: 60, 'whole-wheat-bread': 32, 'olive-oil': 13 },
    { 'pasta-cooked': 210, 'canned-tuna-in-water': 80, tomato: 123, parmesan: 10, 'olive-oil': 13 },
    { 'beef-steak-cooked': 130, 'boiled-potato': 200, 'green-beans-cooked': 125, pear: 178 },
    { 'chickpeas-cooked': 205, 'spinach-cooked': 135, 'boiled-egg': 50, 'olive-oil': 13 },
    { 'roast-chicken': 150, 'baked-sweet-potato': 170, lettuce: 70, 'olive-oil': 10 },
    { 'black-beans-cooked': 172, 'rice-brown-cooked': 150, 'queso-fresco': 30, avocado: 70 },
    { 'pork-loin-cooked': 130, 'couscous-cooked': 157, 'red-pepper': 119, melon: 160, 'olive-oil': 7 },
  ],
  dinner: [
    { 'salmon-cooked': 140, 'quinoa-cooked': 140, 'asparagus-cooked': 120 },
    { omelette: 130, 'whole-wheat-bread': 64, mushrooms: 70, 'plain-yogurt': 125 },
    { 'hake-cooked': 170, 'boiled-potato': 170, 'zucchini-cooked': 180, 'olive-oil': 13 },
    { 'whole-wheat-bread': 64, 'sliced-turkey': 60, mozzarella: 56, tomato: 123, kiwi: 69 },
    { 'shrimp-cooked': 140, 'rice-white-cooked': 158, 'red-pepper': 119, 'olive-oil': 10 },
    { hummus: 90, 'flour-tortilla': 49, cucumber: 150, 'cottage-cheese': 113 },
    { tofu: 150, 'whole-wheat-pasta-cooked': 140, 'cauliflower-cooked': 124, 'olive-oil': 7 },
  ],
  snack: [
    { apple: 182, almonds: 28 },
    { 'plain-yogurt': 125, walnuts: 20, strawberries: 150 },
    { mandarin: 176, 'dark-chocolate-70-85': 20 },
  ],
};

export const MENU_KCAL = 1700;
