import { ACCESS, defineRoute } from '../contract';
import { createListSchema } from '../validation';
import { patientAttentionSchema, snoozeInputSchema } from './schemas';
import { SNOOZE_DAYS } from './thresholds';

export const attentionRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/attention',
    summary: 'List the patients of the practice who have a reason for attention or are archived',
    access: ACCESS.nutritionist,
    response: createListSchema(patientAttentionSchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/patients/:id/attention',
    summary: 'Get the reasons for attention and the archive state of a patient',
    access: ACCESS.nutritionist,
    response: patientAttentionSchema,
  }),
  snooze: defineRoute({
    method: 'POST',
    path: '/patients/:id/snooze',
    summary: `Hide one kind of reason for ${SNOOZE_DAYS} days`,
    access: ACCESS.subscribedNutritionist,
    body: snoozeInputSchema,
  }),
  unsnooze: defineRoute({
    method: 'POST',
    path: '/patients/:id/unsnooze',
    summary: 'Show a snoozed kind of reason again',
    access: ACCESS.subscribedNutritionist,
    body: snoozeInputSchema,
  }),
  archive: defineRoute({
    method: 'POST',
    path: '/patients/:id/archive',
    summary: 'Archive a patient who has finished; their file, visits and access do not change',
    access: ACCESS.subscribedNutritionist,
  }),
  restore: defineRoute({
    method: 'POST',
    path: '/patients/:id/restore',
    summary: 'Restore an archived patient',
    access: ACCESS.subscribedNutritionist,
  }),
};
