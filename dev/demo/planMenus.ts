import { randomUUID } from 'node:crypto';
import { per100gSchema } from '@mesura/domain/nutrients';
import { buildOwnFood, type OwnFood, type PlanContent } from '@mesura/domain/plans';
import { buildMenu, buildServing, type ItemSpec, type MenuSpec } from '../plans/buildMenu';

const SKYR: OwnFood = {
  id: randomUUID(),
  definition: {
    kind: 'product',
    name: 'Farm skyr, plain',
    group: 'milk',
    per100g: per100gSchema.parse({ kcal: 63, proteinG: 11, carbsG: 4, fatG: 0.2 }),
    servingGrams: 150,
    allergens: ['milk'],
  },
};

const LENTIL_STEW: OwnFood = {
  id: randomUUID(),
  definition: {
    kind: 'recipe',
    name: "Laura's lentil stew",
    group: 'dishes',
    servingCount: 4,
    ingredients: [
      buildServing(['lentils-cooked', 4]),
      buildServing(['carrot', 2]),
      buildServing(['onion', 1]),
      buildServing(['tomato', 2]),
      buildServing(['spinach', 4]),
      buildServing(['olive-oil', 2]),
    ],
    instructions:
      'Soften the onion and carrot in the oil. Add the tomato and lentils, simmer for 15 minutes, and stir in the spinach.',
  },
};

export const OWN_FOODS = [SKYR, LENTIL_STEW];

const OAT_BREAKFAST: ItemSpec[] = [
  ['rolled-oats-dry', '40 g', ['corn-flakes']],
  ['semi-skimmed-milk-2', 1, ['soy-milk-unsweetened', 'plain-yogurt']],
  ['banana', 1, ['apple', 'pear', 'grapes']],
];

const TOAST_BREAKFAST: ItemSpec[] = [
  ['whole-wheat-bread', 2, ['corn-tortilla']],
  ['boiled-egg', 2],
  ['tomato', 1],
  ['coffee-with-milk', 1],
];

const CHICKEN_DAY: MenuSpec = {
  breakfast: OAT_BREAKFAST,
  lunch: [
    ['grilled-chicken-breast', '110 g', ['roast-turkey-breast', 'pork-loin-cooked']],
    ['rice-brown-cooked', 1, ['whole-wheat-pasta-cooked', 'quinoa-cooked']],
    ['broccoli-cooked', 1, ['green-beans-cooked']],
    ['olive-oil', 1],
  ],
  dinner: [
    ['salmon-cooked', '110 g', ['sardines-in-oil']],
    ['boiled-potato', 1, ['baked-sweet-potato']],
    ['lettuce', 2],
    ['tomato', 1],
    ['olive-oil', 0.5],
  ],
  snack: [
    [buildOwnFood(SKYR), 1, ['greek-yogurt-nonfat']],
    ['walnuts', 0.5, ['almonds']],
    ['orange', 1, ['peach']],
  ],
};

const LENTIL_DAY: MenuSpec = {
  breakfast: TOAST_BREAKFAST,
  lunch: [
    [buildOwnFood(LENTIL_STEW), 1],
    ['queso-fresco', '40 g', ['mozzarella']],
    ['apple', 1, ['pear', 'mandarin']],
  ],
  dinner: [
    ['hake-cooked', 1, ['cod-cooked', 'tilapia-cooked']],
    ['couscous-cooked', 1, ['rice-white-cooked']],
    ['zucchini-cooked', 1],
    ['olive-oil', 1],
  ],
  snack: [
    ['greek-yogurt-low-fat', 1],
    ['strawberries', 1, ['melon', 'kiwi']],
  ],
};

const PASTA_DAY: MenuSpec = {
  breakfast: [
    ['whole-wheat-toast', 2],
    ['avocado', 1],
    ['sliced-turkey', 3, ['cooked-ham']],
    ['coffee-with-milk', 1],
  ],
  lunch: [
    ['whole-wheat-pasta-cooked', 1.5, ['rice-brown-cooked']],
    ['lean-ground-beef-cooked', '100 g', ['chicken-thigh-cooked']],
    ['tomato', 2],
    ['parmesan', 1],
  ],
  dinner: [
    ['chickpeas-cooked', 0.75, ['white-beans-cooked']],
    ['canned-tuna-in-water', 1],
    ['red-pepper', 1],
    ['olive-oil', 1],
  ],
  snack: [
    ['plain-yogurt', 1],
    ['pear', 1, ['banana', 'mango']],
  ],
};

const VEGETARIAN_DAY: MenuSpec = {
  breakfast: OAT_BREAKFAST,
  lunch: [
    ['chickpeas-cooked', 1, ['lentils-cooked', 'black-beans-cooked']],
    ['quinoa-cooked', 1],
    ['spinach-cooked', 1],
    ['olive-oil', 1],
  ],
  dinner: [
    ['tofu', '150 g'],
    ['baked-sweet-potato', 1],
    ['green-beans-cooked', 1],
    ['olive-oil', 0.5],
  ],
  snack: [
    ['greek-yogurt-low-fat', 1],
    ['almonds', 1, ['walnuts']],
    ['blueberries', 0.5],
  ],
};

export const MEDITERRANEAN_WEEK: PlanContent = {
  notes: 'Drink water with every meal. Season freely with herbs, lemon and vinegar, and measure the oil with a spoon.',
  menus: [
    buildMenu('Chicken and salmon', CHICKEN_DAY, {
      weekdays: ['mon', 'wed', 'fri'],
      mealNotes: { breakfast: 'Soak the oats in the milk the night before.' },
    }),
    buildMenu('Lentils and hake', LENTIL_DAY, {
      weekdays: ['tue', 'thu'],
      mealNotes: { lunch: 'Cook the stew on Tuesday and freeze the rest.' },
    }),
    buildMenu('Weekend', PASTA_DAY, { weekdays: ['sat', 'sun'] }),
  ],
};

export const TEMPLATES: Record<string, PlanContent> = {
  'Mediterranean week': MEDITERRANEAN_WEEK,
  'Vegetarian day': { notes: '', menus: [buildMenu('Vegetarian', VEGETARIAN_DAY)] },
  'Training day': {
    notes: 'Have the snack about an hour before training.',
    menus: [
      buildMenu('Training', {
        ...CHICKEN_DAY,
        breakfast: [...TOAST_BREAKFAST, ['orange-juice', 1]],
        snack: [
          ['rice-cake', 3],
          ['peanut-butter', 1],
          ['banana', 1],
          ['greek-yogurt-low-fat', 1],
        ],
      }),
    ],
  },
};
