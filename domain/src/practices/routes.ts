import { ACCESS, defineRoute } from '../contract';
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
};
