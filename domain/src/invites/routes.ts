import * as z from 'zod';
import { ACCESS, defineRoute } from '../contract';
import { idSchema } from '../validation';
import { invitePreviewSchema, inviteRedemptionSchema } from './schemas';

export const inviteRoutes = {
  preview: defineRoute({
    method: 'POST',
    path: '/invites/preview',
    summary: 'Describe the transfer that an invite code would cause',
    access: ACCESS.patient,
    body: inviteRedemptionSchema.pick({ code: true }),
    response: invitePreviewSchema,
  }),
  redeem: defineRoute({
    method: 'POST',
    path: '/invites/redeem',
    summary: 'Link the caller to the invited record, or transfer their file to its practice',
    access: ACCESS.patient,
    body: inviteRedemptionSchema,
    response: z.object({ patientId: idSchema }),
  }),
};
