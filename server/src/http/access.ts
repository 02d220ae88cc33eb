import { isPatientRoute, type Route } from '@mesura/domain/contract';
import { getSubscriptionStatus } from '@mesura/domain/subscriptions';
import { idSchema } from '@mesura/domain/validation';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { findSession } from '../accounts/sessions';
import { assertPatientAccess } from '../patients/patientAccess';
import { ApiError, NO_ACCESS, SUBSCRIPTION_REQUIRED, UNAUTHENTICATED } from './errors';
import type { Services } from './services';

declare module 'fastify' {
  interface FastifyContextConfig {
    route?: Route;
  }
}

async function authorizeRequest(request: FastifyRequest, { db, clock }: Services): Promise<void> {
  const { route } = request.routeOptions.config;
  if (!route) {
    throw new ApiError(NO_ACCESS);
  }
  if (route.access === 'public') {
    return;
  }

  const now = clock.now();
  const params = request.params as Record<string, string>;
  const hasValidIds = Object.values(params).every((id) => idSchema.safeParse(id).success);
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const patientId = hasValidIds && isPatientRoute(route) ? params.id : undefined;
  const session = token ? await findSession(db, { token, patientId, now }) : undefined;
  if (!session) {
    throw new ApiError(UNAUTHENTICATED);
  }

  const { caller } = session;
  request.caller = caller;
  if (!hasValidIds || !route.access.roles.includes(caller.role)) {
    throw new ApiError(NO_ACCESS);
  }
  if (isPatientRoute(route)) {
    assertPatientAccess(caller, session.patientHolders);
  }
  const needsSubscription = route.access.requiresSubscription && caller.role === 'nutritionist';
  if (needsSubscription && getSubscriptionStatus(caller.subscriptionEndsAt, now) !== 'active') {
    throw new ApiError(SUBSCRIPTION_REQUIRED);
  }
}

/** Denies by default: a route of `api` without an access rule fails at registration. */
export function enforceAccess(api: FastifyInstance, services: Services): void {
  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.route?.access) {
      throw new Error(`Route ${method} ${url} declares no access rule`);
    }
  });
  api.addHook('onRequest', (request, reply) => {
    reply.header('cache-control', 'no-store');
    return authorizeRequest(request, services);
  });
}
