import { accountRoutes } from '@mesura/domain/accounts';
import { createApiClient } from '../../app/src/api/apiClient';
import type { Services } from '../../app/src/platform/services';
import { devSubscriptionRoute } from '../subscriptionRoute';

/** Adds a `SubscriptionService` that activates a plan through the dev server, without a payment. */
export function attachLocalSubscriptions(services: Services): Services {
  async function createClient() {
    const credentials = await services.credentialStore.load();
    return createApiClient({ serverUrl: services.serverUrl, token: credentials?.token });
  }

  async function fetchStatus() {
    const { practice } = await (await createClient()).call(accountRoutes.get, {});
    return practice?.subscriptionStatus ?? 'none';
  }

  return {
    ...services,
    subscriptions: {
      getPlans: async () => [
        { id: 'monthly', price: '€19' },
        { id: 'annual', price: '€190' },
      ],
      async purchase(planId) {
        await (await createClient()).call(devSubscriptionRoute, { body: { planId } });
        return 'purchased';
      },
      async restore() {
        // The dev server is the only record of local purchases, so there is nothing to send to it.
        await fetchStatus();
      },
      status: fetchStatus,
    },
  };
}
