import * as z from 'zod';
import { ACCESS, defineRoute } from '../contract';
import { pdfOptionsSchema } from '../reports';
import { createListSchema, idSchema } from '../validation';
import { ownFoodDefinitionSchema, ownFoodSchema } from './ownFoods';
import {
  draftSaveSchema,
  mealPlanSchema,
  planContentSchema,
  planDraftSchema,
  planVersionSchema,
  publicationSchema,
  templateDetailsSchema,
  templateSummarySchema,
} from './schemas';

export const planRoutes = {
  getCurrent: defineRoute({
    method: 'GET',
    path: '/patients/:id/plan',
    summary: 'Get the meal plan in force, checked against the current allergies',
    access: ACCESS.anyRole,
    response: z.object({ plan: mealPlanSchema.nullable() }),
  }),
  listVersions: defineRoute({
    method: 'GET',
    path: '/patients/:id/plans',
    summary: 'List the published meal plans, newest first',
    access: ACCESS.anyRole,
    response: createListSchema(planVersionSchema),
  }),
  publish: defineRoute({
    method: 'POST',
    path: '/patients/:id/plans',
    summary: 'Publish a meal plan from today, and notify the patient',
    access: ACCESS.subscribedNutritionist,
    body: publicationSchema,
    response: mealPlanSchema,
    status: 201,
  }),
  getPdf: defineRoute({
    method: 'GET',
    path: '/patients/:id/plans/:planId/pdf',
    summary: 'Export a published meal plan and its shopping list as PDF',
    access: ACCESS.anyRole,
    query: pdfOptionsSchema,
    response: 'file',
  }),
};

export const planDraftRoutes = {
  get: defineRoute({
    method: 'GET',
    path: '/patients/:id/plan-draft',
    summary: 'Get the unpublished meal plan',
    access: ACCESS.nutritionist,
    response: z.object({ draft: planDraftSchema.nullable() }),
  }),
  save: defineRoute({
    method: 'PUT',
    path: '/patients/:id/plan-draft',
    summary: "Save the draft. A save that would overwrite another editor's changes gets 409 draft_conflict",
    access: ACCESS.subscribedNutritionist,
    body: draftSaveSchema,
    response: planDraftSchema.pick({ revision: true }),
  }),
  discard: defineRoute({
    method: 'DELETE',
    path: '/patients/:id/plan-draft/:revision',
    summary: 'Delete the draft, unless it has changed since this revision',
    access: ACCESS.subscribedNutritionist,
  }),
};

export const planTemplateRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/plan-templates',
    summary: "List the practice's meal plan templates by name",
    access: ACCESS.nutritionist,
    response: createListSchema(templateSummarySchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/plan-templates/:templateId',
    summary: 'Get a template with its menus',
    access: ACCESS.nutritionist,
    response: templateSummarySchema.extend({ content: planContentSchema }),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/plan-templates',
    summary: 'Save a meal plan as a template',
    access: ACCESS.subscribedNutritionist,
    body: templateDetailsSchema.extend({ id: idSchema.optional(), content: planContentSchema }),
    response: templateSummarySchema,
    status: 201,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/plan-templates/:templateId',
    summary: 'Delete a template',
    access: ACCESS.subscribedNutritionist,
  }),
};

export const ownFoodRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/own-foods',
    summary: "List the practice's own foods and recipes by name",
    access: ACCESS.nutritionist,
    response: createListSchema(ownFoodSchema),
  }),
  save: defineRoute({
    method: 'PUT',
    path: '/own-foods/:foodId',
    summary:
      'Create or replace an own food or recipe. Of its changes, only the allergens of a product reach published plans',
    access: ACCESS.subscribedNutritionist,
    body: ownFoodDefinitionSchema,
    response: ownFoodSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/own-foods/:foodId',
    summary: 'Delete an own food or recipe. Plans and templates keep their copy of it',
    access: ACCESS.subscribedNutritionist,
  }),
};
