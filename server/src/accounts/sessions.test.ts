import { accountRoutes, authRoutes } from '@mesura/domain/accounts';
import { describe, expect, test } from 'vitest';
import { DEV_PASSWORD, generateEmail, setUpTestServer, signUpUser } from '../../../dev/testing';
import { deleteExpiredRowsJob } from './deleteExpiredRows';

const server = setUpTestServer();

function sendSignUp(overrides) {
  const body = { role: 'patient', name: 'Ana Ruiz', email: generateEmail(), password: DEV_PASSWORD, ...overrides };
  return server.anonymous.send(authRoutes.signUp, { body });
}

function sendSignIn(email, password) {
  return server.anonymous.send(authRoutes.signIn, { body: { email, password } });
}

describe('sign-up', () => {
  test('an email address is unique whatever its case and padding', async () => {
    await sendSignUp({ email: 'ana@mesura.test' });
    expect(await sendSignUp({ email: ' ANA@mesura.test ' })).toMatchObject({
      status: 409,
      body: { code: 'email_taken' },
    });
  });

  test.each([
    [9, 422],
    [10, 201],
    [128, 201],
    [129, 422],
  ])('a password of %i characters gets status %i', async (length, expectedStatus) => {
    expect((await sendSignUp({ password: 'p'.repeat(length) })).status).toBe(expectedStatus);
  });

  test('the password is stored as an Argon2id hash', async () => {
    const { user } = await signUpUser(server.url);
    const row = await server.db.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirst();
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test('a new practice has the default hours, the given time zone and no subscription', async () => {
    const nutritionist = await signUpUser(server.url, { role: 'nutritionist', timeZone: 'America/Mexico_City' });
    expect((await nutritionist.call(accountRoutes.get)).practice).toMatchObject({
      timeZone: 'America/Mexico_City',
      slotMinutes: 30,
      workHours: { mon: ['09:00', '18:00'], fri: ['09:00', '18:00'] },
      subscriptionStatus: 'none',
    });
  });
});

describe('sign-in', () => {
  test('a wrong password and an unknown address get the same response', async () => {
    const { user } = await signUpUser(server.url);
    const { status, body } = await sendSignIn(user.email, 'wrong password');
    expect(await sendSignIn(generateEmail(), 'wrong password')).toMatchObject({ status, body });
  });

  test('parallel guesses cannot exceed the limit of 10 failures', async () => {
    const { user } = await signUpUser(server.url);
    const responses = await Promise.all(Array.from({ length: 25 }, () => sendSignIn(user.email, 'wrong password')));
    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect((await sendSignIn(user.email, DEV_PASSWORD)).status).toBe(429);
  });

  test('the throttle expires after 15 minutes', async () => {
    server.clock.set('2027-03-01T10:00:00Z');
    const { user } = await signUpUser(server.url);
    await Promise.all(Array.from({ length: 10 }, () => sendSignIn(user.email, 'wrong password')));
    server.clock.set('2027-03-01T10:15:00Z');
    expect((await sendSignIn(user.email, DEV_PASSWORD)).status).toBe(200);
  });
});

describe('a session', () => {
  test('is stored without its token', async () => {
    const { user, token } = await signUpUser(server.url);
    const row = await server.db.selectFrom('sessions').selectAll().where('userId', '=', user.id).executeTakeFirst();
    expect([row.tokenHash.toString(), row.tokenHash.toString('base64url')]).not.toContain(token);
  });

  test('ends at sign-out', async () => {
    const client = await signUpUser(server.url);
    await client.call(authRoutes.signOut);
    expect((await client.send(accountRoutes.get)).status).toBe(401);
  });

  test('ends after 30 idle days', async () => {
    server.clock.set('2027-03-01T10:00:00Z');
    const client = await signUpUser(server.url);
    server.clock.set('2027-03-31T10:00:01Z');
    expect((await client.send(accountRoutes.get)).status).toBe(401);
  });

  test('is extended by use', async () => {
    server.clock.set('2027-03-01T10:00:00Z');
    const client = await signUpUser(server.url);
    server.clock.set('2027-03-30T10:00:00Z');
    await client.call(accountRoutes.get);
    server.clock.set('2027-04-20T10:00:00Z');
    expect((await client.send(accountRoutes.get)).status).toBe(200);
  });

  test('is deleted by the daily job once it has expired', async () => {
    server.clock.set('2020-01-01T10:00:00Z');
    const idleClient = await signUpUser(server.url);
    server.clock.set('2020-03-01T10:00:00Z');
    const activeClient = await signUpUser(server.url);

    await deleteExpiredRowsJob.run(null, server.services);

    const userIds = [idleClient.user.id, activeClient.user.id];
    const rows = await server.db.selectFrom('sessions').select('userId').where('userId', 'in', userIds).execute();
    expect(rows).toEqual([{ userId: activeClient.user.id }]);
  });
});
