import * as z from 'zod';
import { ACCESS, defineRoute } from '../contract';
import { createListSchema } from '../validation';
import { practiceSchema, practiceSettingsSchema } from './schemas';

export const practiceRoutes = {
  update: defineRoute({
    method: 'PATCH',
    path: '/practice',
    summary: 'Change the settings of the practice',
    access: ACCESS.nutritionist,
    body: practiceSettingsSchema.partial(),
    response: practiceSchema,
  }),
  listTimeZones: defineRoute({
    method: 'GET',
    path: '/time-zones',
    summary: 'List the IANA time zones that a practice can use',
    access: ACCESS.nutritionist,
    response: createListSchema(z.string()),
  }),
};
