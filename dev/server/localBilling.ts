import type { BillingPlugin } from '@mesura/server/app';
import { implementRoute, registerEndpoint } from '@mesura/server/http/endpoint';
import { getPractice } from '@mesura/server/practices/queries';
import { recordPaidPeriod } from '@mesura/server/subscriptions/recordPaidPeriod';
import { devSubscriptionRoute } from '../subscriptionRoute';

const subscriptionEndpoint = implementRoute(devSubscriptionRoute, async ({ db, caller, body, now }) => {
  const nutritionistId = caller.userId;
  const practice = await getPractice(db, nutritionistId, now);
  if ('expired' in body) {
    await db
      .updateTable('practices')
      .set({ subscriptionPlan: practice.subscriptionPlan ?? 'monthly', subscriptionEndsAt: now })
      .where('nutritionistId', '=', nutritionistId)
      .execute();
    return getPractice(db, nutritionistId, now);
  }
  // As in an app store, buying the plan that is already active is a retry.
  if (practice.subscriptionStatus === 'active' && practice.subscriptionPlan === body.planId) {
    return practice;
  }
  const reference = `local:${nutritionistId}:${practice.subscriptionEndsAt}`;
  return recordPaidPeriod(db, { nutritionistId, planId: body.planId, reference }, now);
});

export const localBillingPlugin: BillingPlugin = async (api, { services }) => {
  registerEndpoint(api, subscriptionEndpoint, services);
};
