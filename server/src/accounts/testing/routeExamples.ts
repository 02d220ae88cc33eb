import { accountRoutes, authRoutes } from '@mesura/domain/accounts';
import { DEV_PASSWORD, generateEmail, signUpUser } from '../../../../dev/testing';
import { EVERYONE, SIGNED_IN_USERS } from '../../http/testing/callers';
import { requestResetCode } from './resetCode';

const password = DEV_PASSWORD;

export const routeExamples = [
  {
    route: authRoutes.signUp,
    allowed: EVERYONE,
    createInput: () => ({ body: { role: 'patient', name: 'Tom Becker', email: generateEmail(), password } }),
  },
  {
    route: authRoutes.signIn,
    allowed: EVERYONE,
    createInput: ({ nutritionist }) => ({ body: { email: nutritionist.user.email, password } }),
  },
  { route: authRoutes.signOut, allowed: SIGNED_IN_USERS },
  {
    route: authRoutes.requestPasswordReset,
    allowed: EVERYONE,
    createInput: () => ({ body: { email: generateEmail() } }),
  },
  {
    route: authRoutes.resetPassword,
    allowed: EVERYONE,
    async createInput({ server }) {
      const { email } = (await signUpUser(server.url)).user;
      return { body: { email, code: await requestResetCode(server, email), password } };
    },
  },
  {
    route: authRoutes.changePassword,
    allowed: SIGNED_IN_USERS,
    createInput: () => ({ body: { currentPassword: password, newPassword: password } }),
  },
  { route: accountRoutes.get, allowed: SIGNED_IN_USERS },
  { route: accountRoutes.update, allowed: SIGNED_IN_USERS, createInput: () => ({ body: { language: 'es' } }) },
  { route: accountRoutes.delete, allowed: SIGNED_IN_USERS, createInput: () => ({ body: { password } }) },
];
