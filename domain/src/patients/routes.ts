import * as z from 'zod';
import { ACCESS, defineRoute } from '../contract';
import { createListSchema, createTextSchema, idSchema } from '../validation';
import { fileEventSchema, patientDetailsSchema, patientRowSchema, patientSchema } from './schemas';

export const patientRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/patients',
    summary: 'List the patients of the practice by name',
    access: ACCESS.nutritionist,
    query: z.object({ q: createTextSchema(120).optional() }),
    response: createListSchema(patientRowSchema),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/patients',
    summary: 'Add a patient and, given an email address, invite them',
    access: ACCESS.subscribedNutritionist,
    body: patientDetailsSchema.extend({ id: idSchema.optional() }),
    response: patientSchema,
    status: 201,
  }),
  get: defineRoute({
    method: 'GET',
    path: '/patients/:id',
    summary: 'Get the details of a patient',
    access: ACCESS.anyRole,
    response: patientSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/patients/:id',
    summary: 'Change the details of a patient; a new email address revokes the open invite',
    access: ACCESS.subscribedNutritionist,
    body: patientDetailsSchema.partial(),
    response: patientSchema,
  }),
  invite: defineRoute({
    method: 'POST',
    path: '/patients/:id/invite',
    summary: 'Email a new invite code and revoke the previous one',
    access: ACCESS.subscribedNutritionist,
    response: patientSchema,
  }),
  unlink: defineRoute({
    method: 'POST',
    path: '/patients/:id/unlink',
    summary: 'Detach the account that redeemed the invite',
    access: ACCESS.nutritionist,
    response: patientSchema,
  }),
  listHistory: defineRoute({
    method: 'GET',
    path: '/patients/:id/history',
    summary: 'List who linked, transferred or exported the file, newest first',
    access: ACCESS.anyRole,
    response: createListSchema(fileEventSchema),
  }),
};
