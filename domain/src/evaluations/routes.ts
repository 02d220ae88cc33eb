import { ACCESS, defineRoute } from '../contract';
import { createListSchema, idSchema } from '../validation';
import { evaluationInputSchema, evaluationSchema } from './schemas';

export const evaluationRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/patients/:id/evaluations',
    summary: 'List the versions of the evaluation, newest first; the first is in force',
    access: ACCESS.anyRole,
    response: createListSchema(evaluationSchema),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/patients/:id/evaluations',
    summary: 'Add a version; an omitted answer is copied from the previous version, and null clears it',
    access: ACCESS.subscribedNutritionist,
    body: evaluationInputSchema.partial({ habits: true, clinicalHistory: true }).extend({ id: idSchema.optional() }),
    response: evaluationSchema,
    status: 201,
  }),
};
