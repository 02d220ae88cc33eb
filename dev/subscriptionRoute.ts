import { ACCESS, defineRoute } from '@mesura/domain/contract';
import { practiceSchema } from '@mesura/domain/practices';
import { PLAN_IDS } from '@mesura/domain/subscriptions';
import * as z from 'zod';

export const devSubscriptionRoute = defineRoute({
  method: 'POST',
  path: '/dev/subscription',
  summary: 'Start or expire the subscription without a payment',
  access: ACCESS.nutritionist,
  body: z.union([z.object({ expired: z.literal(true) }), z.object({ planId: z.enum(PLAN_IDS) })]),
  response: practiceSchema,
});
