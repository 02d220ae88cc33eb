import { ACCESS, defineRoute } from '../contract';
import { createListSchema, idSchema } from '../validation';
import { measurementInputSchema, measurementSchema } from './schemas';

export const measurementRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/patients/:id/measurements',
    summary: 'List measurements by date, oldest first, and in entry order within a date',
    access: ACCESS.anyRole,
    response: createListSchema(measurementSchema),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/patients/:id/measurements',
    summary: 'Record a measurement',
    access: ACCESS.subscribedNutritionist,
    body: measurementInputSchema.extend({ id: idSchema.optional() }),
    response: measurementSchema,
    status: 201,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/patients/:id/measurements/:measurementId',
    summary: 'Correct a measurement',
    access: ACCESS.subscribedNutritionist,
    body: measurementInputSchema.partial(),
    response: measurementSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/patients/:id/measurements/:measurementId',
    summary: 'Remove a measurement',
    access: ACCESS.subscribedNutritionist,
  }),
};
