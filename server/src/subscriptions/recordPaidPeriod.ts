import { tz } from '@date-fns/tz';
import type { Practice } from '@mesura/domain/practices';
import { PLAN_MONTH_COUNTS, type PlanId } from '@mesura/domain/subscriptions';
import { addMonths, max } from 'date-fns';
import type { Database } from '../db/database';
import { getPractice, lockPractice } from '../practices/queries';

export interface Payment {
  nutritionistId: string;
  planId: PlanId;
  /** The provider's unique id of the payment. Recording it again adds no time. */
  reference: string;
}

/** Extends the subscription by one period of the plan, from its current end or from `now`, whichever is later. */
export function recordPaidPeriod(db: Database, payment: Payment, now: Date): Promise<Practice> {
  const { nutritionistId, planId } = payment;
  return db.transaction().execute(async (transaction) => {
    const practice = await lockPractice(transaction, nutritionistId, now);
    const newPayment = await transaction
      .insertInto('payments')
      .values({ ...payment, recordedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('reference')
      .executeTakeFirst();
    if (!newPayment) {
      return practice;
    }
    const periodStart = max([now, practice.subscriptionEndsAt ?? now]);
    const periodEnd = addMonths(periodStart, PLAN_MONTH_COUNTS[planId], { in: tz('UTC') });
    await transaction
      .updateTable('practices')
      .set({ subscriptionPlan: planId, subscriptionEndsAt: periodEnd.toISOString() })
      .where('nutritionistId', '=', nutritionistId)
      .execute();
    return getPractice(transaction, nutritionistId, now);
  });
}
