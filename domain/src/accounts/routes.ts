import { ACCESS, defineRoute } from '../contract';
import {
  accountChangesSchema,
  accountDeletionSchema,
  accountSchema,
  passwordChangeSchema,
  passwordResetSchema,
  resetRequestSchema,
  sessionSchema,
  signInSchema,
  signUpSchema,
} from './schemas';

export const authRoutes = {
  signUp: defineRoute({
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account and, given an invite code, link it to its record',
    access: ACCESS.public,
    body: signUpSchema,
    response: sessionSchema,
    status: 201,
  }),
  signIn: defineRoute({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Start a session',
    access: ACCESS.public,
    body: signInSchema,
    response: sessionSchema,
  }),
  signOut: defineRoute({ method: 'POST', path: '/auth/sign-out', summary: 'End this session', access: ACCESS.anyRole }),
  requestPasswordReset: defineRoute({
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'Email a password reset code if the address has an account',
    access: ACCESS.public,
    body: resetRequestSchema,
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a password with a reset code, end every session and start a new one',
    access: ACCESS.public,
    body: passwordResetSchema,
    response: sessionSchema,
  }),
  changePassword: defineRoute({
    method: 'POST',
    path: '/auth/change-password',
    summary: 'Change the password, end every session and start a new one',
    access: ACCESS.anyRole,
    body: passwordChangeSchema,
    response: sessionSchema,
  }),
};

export const accountRoutes = {
  get: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'Get the account of the caller',
    access: ACCESS.anyRole,
    response: accountSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the name or language of the caller',
    access: ACCESS.anyRole,
    body: accountChangesSchema,
    response: accountSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account of the caller',
    access: ACCESS.anyRole,
    body: accountDeletionSchema,
  }),
};
