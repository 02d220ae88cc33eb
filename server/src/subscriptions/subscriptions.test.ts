import { accountRoutes } from '@mesura/domain/accounts';
import { beforeEach, expect, test } from 'vitest';
import { createNutritionist, setUpTestServer } from '../../../dev/testing';
import { grantSubscription, parseGrantArguments } from '../admin/grantSubscription';
import { recordPaidPeriod } from './recordPaidPeriod';

const server = setUpTestServer();
let nutritionist;

beforeEach(async () => {
  server.clock.set('2027-01-31T10:00:00Z');
  nutritionist = await createNutritionist(server.url, { subscription: 'none' });
});

function recordMonthlyPayment(paymentNumber) {
  const nutritionistId = nutritionist.user.id;
  return recordPaidPeriod(
    server.db,
    { nutritionistId, planId: 'monthly', reference: `${nutritionistId}:${paymentNumber}` },
    server.clock.now(),
  );
}

test.each([
  ['2027-02-28T09:59:59Z', 'active'],
  ['2027-02-28T10:00:00Z', 'expired'],
])('a month paid on 31 January is, at %s, %s', async (instant, expectedStatus) => {
  await recordMonthlyPayment(1);
  server.clock.set(instant);
  expect((await nutritionist.call(accountRoutes.get)).practice.subscriptionStatus).toBe(expectedStatus);
});

test('a repeated payment reference adds no time', async () => {
  await recordMonthlyPayment(1);
  expect((await recordMonthlyPayment(1)).subscriptionEndsAt).toBe('2027-02-28T10:00:00.000Z');
});

test('an early renewal starts at the end of the current period', async () => {
  await recordMonthlyPayment(1);
  expect((await recordMonthlyPayment(2)).subscriptionEndsAt).toBe('2027-03-28T10:00:00.000Z');
});

test('the operator grants a period by email', async () => {
  const grant = parseGrantArguments(['grant-subscription', nutritionist.user.email.toUpperCase(), 'annual']);
  expect(await grantSubscription(server.db, grant, server.clock.now())).toBe('2028-01-31T10:00:00.000Z');
});

test('a grant to an unknown address names that address', async () => {
  const grant = parseGrantArguments(['grant-subscription', 'nobody@mesura.test', 'annual']);
  await expect(grantSubscription(server.db, grant, server.clock.now())).rejects.toThrow('nobody@mesura.test');
});
