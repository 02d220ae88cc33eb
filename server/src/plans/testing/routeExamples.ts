import { randomUUID } from 'node:crypto';
import { ownFoodRoutes, planDraftRoutes, planRoutes, planTemplateRoutes } from '@mesura/domain/plans';
import { buildMenu } from '../../../../dev/plans/buildMenu';
import {
  NUTRITIONISTS,
  RECORD_PRACTICE,
  RECORD_READERS,
  RECORD_WRITERS,
  SUBSCRIBED_NUTRITIONISTS,
} from '../../http/testing/callers';
import { addDraft, addOwnFood, addPlan, addTemplate, VALID_PRODUCT } from './planFixtures';

const content = { notes: '', menus: [buildMenu('Everyday', { breakfast: [['banana', 1]] })] };

async function createTemplateInput({ nutritionist }) {
  return { params: { templateId: (await addTemplate(nutritionist)).id } };
}

async function createOwnFoodInput({ nutritionist }) {
  return { params: { foodId: (await addOwnFood(nutritionist)).id } };
}

export const routeExamples = [
  { route: planRoutes.getCurrent, allowed: RECORD_READERS },
  { route: planRoutes.listVersions, allowed: RECORD_READERS },
  { route: planRoutes.publish, allowed: RECORD_WRITERS, createInput: () => ({ body: { content } }) },
  {
    route: planRoutes.getPdf,
    allowed: RECORD_READERS,
    createInput: async ({ nutritionist, params }) => ({
      params: { ...params, planId: (await addPlan(nutritionist, params.id)).id },
    }),
  },
  { route: planDraftRoutes.get, allowed: RECORD_PRACTICE },
  {
    route: planDraftRoutes.save,
    allowed: RECORD_WRITERS,
    createInput: () => ({ body: { content, editorId: randomUUID() } }),
  },
  {
    route: planDraftRoutes.discard,
    allowed: RECORD_WRITERS,
    createInput: async ({ nutritionist, params }) => ({
      params: { ...params, ...(await addDraft(nutritionist, params.id)) },
    }),
  },
  { route: planTemplateRoutes.list, allowed: NUTRITIONISTS },
  { route: planTemplateRoutes.get, allowed: RECORD_PRACTICE, createInput: createTemplateInput },
  {
    route: planTemplateRoutes.create,
    allowed: SUBSCRIBED_NUTRITIONISTS,
    createInput: () => ({ body: { name: 'Light day', content } }),
  },
  { route: planTemplateRoutes.delete, allowed: RECORD_WRITERS, createInput: createTemplateInput },
  { route: ownFoodRoutes.list, allowed: NUTRITIONISTS },
  {
    route: ownFoodRoutes.save,
    allowed: RECORD_WRITERS,
    createInput: async (scenario) => ({ ...(await createOwnFoodInput(scenario)), body: VALID_PRODUCT }),
  },
  { route: ownFoodRoutes.delete, allowed: RECORD_WRITERS, createInput: createOwnFoodInput },
];
