import { randomUUID } from 'node:crypto';
import type { Instant } from '@mesura/domain/dates';
import { PLAN_IDS, type PlanId } from '@mesura/domain/subscriptions';
import { emailSchema } from '@mesura/domain/validation';
import * as z from 'zod';
import { findUserByEmail } from '../accounts/users';
import type { Database } from '../db/database';
import { UsageError } from '../runEntryPoint';
import { recordPaidPeriod } from '../subscriptions/recordPaidPeriod';

const USAGE = 'Usage: npm run admin -- grant-subscription <email> <monthly|annual> [payment-reference]';

const argumentsSchema = z.tuple([
  z.literal('grant-subscription'),
  emailSchema,
  z.enum(PLAN_IDS),
  z.string().optional(),
]);

interface Grant {
  email: string;
  planId: PlanId;
  reference: string;
}

export function parseGrantArguments(commandArguments: string[]): Grant {
  const result = argumentsSchema.safeParse(commandArguments);
  if (!result.success) {
    throw new UsageError(USAGE);
  }
  const [, email, planId, reference = randomUUID()] = result.data;
  return { email, planId, reference };
}

/** Records a paid period for the nutritionist with `email`, and returns the end of their subscription. */
export async function grantSubscription(
  db: Database,
  { email, planId, reference }: Grant,
  now: Date,
): Promise<Instant | null> {
  const user = await findUserByEmail(db, email);
  if (user?.role !== 'nutritionist') {
    throw new UsageError(`No nutritionist account has the email ${email}`);
  }
  const payment = { nutritionistId: user.id, planId, reference: `operator:${user.id}:${reference}` };
  const practice = await recordPaidPeriod(db, payment, now);
  return practice.subscriptionEndsAt;
}
