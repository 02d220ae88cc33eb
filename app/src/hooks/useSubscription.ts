import type { PlanId } from '@mesura/domain/subscriptions';
import { useQuery } from '@tanstack/react-query';
import { useApiMutation } from '../api/useApiMutation';
import type { SubscriptionService } from '../platform/subscriptions';

export function useSubscriptionPlans(service: SubscriptionService) {
  return useQuery({ queryKey: ['subscriptionPlans'], queryFn: () => service.getPlans() });
}

export function usePurchasePlan(service: SubscriptionService) {
  return useApiMutation((_api, planId: PlanId) => service.purchase(planId));
}

export function useRestorePurchase(service: SubscriptionService) {
  return useApiMutation(async () => {
    await service.restore();
    return service.status();
  });
}
