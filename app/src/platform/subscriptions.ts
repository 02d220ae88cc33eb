import type { PlanId, SubscriptionStatus } from '@mesura/domain/subscriptions';

export interface SubscriptionPlan {
  id: PlanId;
  /** The price of one period, formatted by the store. */
  price: string;
}

/** A store's billing. Each call resolves after the server has recorded its result, and rejects on failure. */
export interface SubscriptionService {
  getPlans(): Promise<SubscriptionPlan[]>;
  purchase(planId: PlanId): Promise<'purchased' | 'cancelled'>;
  restore(): Promise<void>;
  status(): Promise<SubscriptionStatus>;
}
