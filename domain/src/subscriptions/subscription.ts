import type { Instant } from '../dates';

export const PLAN_IDS = ['monthly', 'annual'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export const PLAN_MONTH_COUNTS: Record<PlanId, number> = { monthly: 1, annual: 12 };

export const SUBSCRIPTION_STATUSES = ['none', 'active', 'expired'] as const;

export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export function getSubscriptionStatus(periodEnd: Instant | null, now: Date): SubscriptionStatus {
  if (periodEnd === null) {
    return 'none';
  }
  return new Date(periodEnd) > now ? 'active' : 'expired';
}
