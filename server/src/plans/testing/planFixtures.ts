import { randomUUID } from 'node:crypto';
import { ownFoodRoutes, planDraftRoutes, planRoutes, planTemplateRoutes } from '@mesura/domain/plans';
import { buildMenu } from '../../../../dev/plans/buildMenu';

export const PEANUT_ALLERGY = { allergens: ['peanut'], freeText: null };

export const VALID_PLAN = {
  notes: 'Drink water with meals.',
  menus: [
    buildMenu('Everyday', {
      breakfast: [
        ['whole-wheat-bread', 2],
        ['peanut-butter', 1, ['almonds']],
        ['banana', 1, ['apple']],
      ],
      lunch: [
        ['grilled-chicken-breast', '120 g'],
        ['rice-white-cooked', 1, ['pasta-cooked']],
        ['olive-oil', 1],
      ],
      dinner: [
        ['salmon-cooked', '120 g'],
        ['boiled-potato', 1],
        ['broccoli-cooked', 1],
      ],
      snack: [
        ['plain-yogurt', 1],
        ['walnuts', 0.5, ['peanuts', 'almonds']],
        ['orange', 1],
      ],
    }),
  ],
};

export const VALID_PRODUCT = {
  kind: 'product',
  name: 'Skyr',
  group: 'milk',
  per100g: { kcal: 63, proteinG: 11, carbsG: 4, fatG: 0.2 },
  servingGrams: 150,
  allergens: ['milk'],
};

export function addPlan(nutritionist, patientId, overrides = {}) {
  return nutritionist.call(planRoutes.publish, {
    params: { id: patientId },
    body: { content: VALID_PLAN, ...overrides },
  });
}

export function addDraft(nutritionist, patientId, overrides = {}) {
  return nutritionist.call(planDraftRoutes.save, {
    params: { id: patientId },
    body: { content: VALID_PLAN, editorId: randomUUID(), ...overrides },
  });
}

export function addTemplate(nutritionist, overrides = {}) {
  return nutritionist.call(planTemplateRoutes.create, {
    body: { name: 'Balanced day', content: VALID_PLAN, ...overrides },
  });
}

export function addOwnFood(nutritionist, definition = VALID_PRODUCT) {
  return nutritionist.call(ownFoodRoutes.save, { params: { foodId: randomUUID() }, body: definition });
}
