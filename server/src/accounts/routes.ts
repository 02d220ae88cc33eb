import { accountRoutes, authRoutes } from '@mesura/domain/accounts';
import { implementRoute } from '../http/endpoint';
import { deleteAccount } from './deleteAccount';
import { defineWrongPasswordError, INVALID_CREDENTIALS } from './errors';
import { requestPasswordReset, resetPassword } from './passwordReset';
import { replacePassword, runWithPassword } from './passwords';
import { createSession, deleteSession } from './sessions';
import { signUpUser } from './signUp';
import { getAccount, getUser } from './users';

export const accountEndpoints = [
  implementRoute(authRoutes.signUp, ({ db, body, language, clientAddress, now }) =>
    signUpUser(db, body, { language, clientAddress, now }),
  ),

  implementRoute(authRoutes.signIn, ({ db, body, clientAddress, now }) =>
    runWithPassword(db, { ...body, clientAddress, now, failure: INVALID_CREDENTIALS }, async (transaction, userId) => ({
      token: await createSession(transaction, userId, now),
      user: await getUser(transaction, userId),
    })),
  ),

  implementRoute(authRoutes.signOut, ({ db, caller }) => deleteSession(db, caller.tokenHash)),

  implementRoute(authRoutes.requestPasswordReset, ({ db, body, clientAddress, now }) =>
    requestPasswordReset(db, body.email, clientAddress, now),
  ),

  implementRoute(authRoutes.resetPassword, ({ db, body, now }) => resetPassword(db, body, now)),

  implementRoute(authRoutes.changePassword, ({ db, caller, body, clientAddress, now }) => {
    const failure = defineWrongPasswordError('currentPassword');
    const attempt = { email: caller.email, password: body.currentPassword, clientAddress, now, failure };
    return runWithPassword(db, attempt, (transaction) =>
      replacePassword(transaction, caller.userId, body.newPassword, now),
    );
  }),

  implementRoute(accountRoutes.get, async ({ db, caller, supportEmail, now }) => ({
    ...(await getAccount(db, caller.userId, now)),
    supportEmail,
  })),

  implementRoute(accountRoutes.update, async ({ db, caller, body, supportEmail, now }) => {
    const { name = caller.name, language = caller.language } = body;
    await db.updateTable('users').set({ name, language }).where('id', '=', caller.userId).execute();
    return { ...(await getAccount(db, caller.userId, now)), supportEmail };
  }),

  implementRoute(accountRoutes.delete, ({ db, caller, body, clientAddress, now }) => {
    const failure = defineWrongPasswordError('password');
    const attempt = { email: caller.email, password: body.password, clientAddress, now, failure };
    return runWithPassword(db, attempt, (transaction) => deleteAccount(transaction, caller, now));
  }),
];
