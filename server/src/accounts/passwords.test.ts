import { accountRoutes, authRoutes } from '@mesura/domain/accounts';
import { describe, expect, test } from 'vitest';
import { DEV_PASSWORD, generateEmail, setUpTestServer, signInUser, signUpUser } from '../../../dev/testing';
import { requestResetCode } from './testing/resetCode';

const NEW_PASSWORD = 'a new password';

const server = setUpTestServer();

async function startReset() {
  const client = await signUpUser(server.url);
  const { email } = client.user;
  return { client, email, code: await requestResetCode(server, email) };
}

function sendReset(email, code) {
  return server.anonymous.send(authRoutes.resetPassword, { body: { email, code, password: NEW_PASSWORD } });
}

describe('password reset', () => {
  test('the emailed code sets the password, whatever its case', async () => {
    const { email, code } = await startReset();
    await sendReset(email, code.toLowerCase());
    expect((await server.anonymous.send(authRoutes.signIn, { body: { email, password: NEW_PASSWORD } })).status).toBe(
      200,
    );
  });

  test('ends the existing sessions', async () => {
    const { client, email, code } = await startReset();
    await sendReset(email, code);
    expect((await client.send(accountRoutes.get)).status).toBe(401);
  });

  test('a code works once', async () => {
    const { email, code } = await startReset();
    const responses = await Promise.all([sendReset(email, code), sendReset(email, code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test('a code expires after 30 minutes', async () => {
    server.clock.set('2027-03-01T10:00:00Z');
    const { email, code } = await startReset();
    server.clock.set('2027-03-01T10:30:01Z');
    expect((await sendReset(email, code)).status).toBe(422);
  });

  test('five wrong attempts invalidate the code', async () => {
    const { email, code } = await startReset();
    await Promise.all(Array.from({ length: 5 }, () => sendReset(email, 'WRONG')));
    expect((await sendReset(email, code)).status).toBe(422);
  });

  test('a request for an unknown address succeeds like any other', async () => {
    const response = await server.anonymous.send(authRoutes.requestPasswordReset, { body: { email: generateEmail() } });
    expect(response.status).toBe(204);
  });

  test('the sixth request for one address is throttled', async () => {
    const input = { body: { email: generateEmail() } };
    await Promise.all(Array.from({ length: 5 }, () => server.anonymous.call(authRoutes.requestPasswordReset, input)));
    expect((await server.anonymous.send(authRoutes.requestPasswordReset, input)).status).toBe(429);
  });
});

describe('password change', () => {
  test('ends the session of another device', async () => {
    const client = await signUpUser(server.url);
    const otherDevice = await signInUser(server.url, client.user.email);
    await client.call(authRoutes.changePassword, {
      body: { currentPassword: DEV_PASSWORD, newPassword: NEW_PASSWORD },
    });
    expect((await otherDevice.send(accountRoutes.get)).status).toBe(401);
  });

  test('a wrong current password gets 422 beside its field', async () => {
    const client = await signUpUser(server.url);
    const response = await client.send(authRoutes.changePassword, {
      body: { currentPassword: 'wrong', newPassword: NEW_PASSWORD },
    });
    expect(response).toMatchObject({
      status: 422,
      body: { fields: { currentPassword: 'The password is not correct.' } },
    });
  });
});
