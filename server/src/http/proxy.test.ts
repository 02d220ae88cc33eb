import { authRoutes } from '@mesura/domain/accounts';
import { describe, expect, test } from 'vitest';
import { createApiClient, generateEmail, setUpTestServer } from '../../../dev/testing';

const RESET_LIMIT_PER_ADDRESS = 30;

/** Returns the status of the first request past the limit, when each request claims a different address. */
async function exceedLimitWithForwardedAddresses(server) {
  const requestReset = (index) =>
    createApiClient(server.url, { 'x-forwarded-for': `127.0.1.${index}` }).send(authRoutes.requestPasswordReset, {
      body: { email: generateEmail() },
    });
  await Promise.all(Array.from({ length: RESET_LIMIT_PER_ADDRESS }, (_, index) => requestReset(index)));
  return (await requestReset(RESET_LIMIT_PER_ADDRESS)).status;
}

describe('by default', () => {
  const server = setUpTestServer();

  test('X-Forwarded-For does not change the throttled address', async () => {
    expect(await exceedLimitWithForwardedAddresses(server)).toBe(429);
  });
});

describe('with TRUST_PROXY', () => {
  const server = setUpTestServer({ environment: { TRUST_PROXY: '127.0.0.1' } });

  test('each forwarded address has its own throttle', async () => {
    expect(await exceedLimitWithForwardedAddresses(server)).toBe(204);
  });
});
