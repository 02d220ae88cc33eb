import type { PlanId } from '@mesura/domain/subscriptions';
import type { Timestamp } from '../db/columns';

export interface SubscriptionTables {
  payments: { reference: string; nutritionistId: string | null; planId: PlanId; recordedAt: Timestamp };
}
