import { ACCESS, defineRoute } from '../contract';
import { createListSchema, idSchema } from '../validation';
import { goalChangesSchema, goalInputSchema, goalSchema } from './schemas';

export const goalRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/patients/:id/goals',
    summary: 'List goals with their status and progress, oldest first',
    access: ACCESS.anyRole,
    response: createListSchema(goalSchema),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/patients/:id/goals',
    summary: 'Set a goal',
    access: ACCESS.subscribedNutritionist,
    body: goalInputSchema.safeExtend({ id: idSchema.optional() }),
    response: goalSchema,
    status: 201,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/patients/:id/goals/:goalId',
    summary: 'Edit, drop or resume a goal',
    access: ACCESS.subscribedNutritionist,
    body: goalChangesSchema,
    response: goalSchema,
  }),
};
