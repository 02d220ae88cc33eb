import { ACCESS, defineRoute } from '../contract';
import { createListSchema, idSchema } from '../validation';
import { recommendationInputSchema, recommendationSchema } from './schemas';

export const recommendationRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/patients/:id/recommendations',
    summary: 'List recommendations, newest first',
    access: ACCESS.anyRole,
    response: createListSchema(recommendationSchema),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/patients/:id/recommendations',
    summary: 'Publish a recommendation and notify the patient',
    access: ACCESS.subscribedNutritionist,
    body: recommendationInputSchema.extend({ id: idSchema.optional() }),
    response: recommendationSchema,
    status: 201,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/patients/:id/recommendations/:recommendationId',
    summary: 'Correct a recommendation',
    access: ACCESS.subscribedNutritionist,
    body: recommendationInputSchema.partial(),
    response: recommendationSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/patients/:id/recommendations/:recommendationId',
    summary: 'Withdraw a recommendation',
    access: ACCESS.subscribedNutritionist,
  }),
};
