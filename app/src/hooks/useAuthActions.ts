import { accountRoutes, authRoutes, type SignUp } from '@mesura/domain/accounts';
import type { Language } from '@mesura/domain/language';
import { useApi } from '../api/ApiProvider';
import { useApiMutation } from '../api/useApiMutation';
import { useSession } from '../auth/SessionProvider';

/** The calls that start, replace or end a session. */
export function useAuthActions() {
  const api = useApi();
  const { startSession, endSession } = useSession();
  return {
    async signIn(body: { email: string; password: string }, options: { staySignedIn: boolean; entryPath?: string }) {
      await startSession(await api.call(authRoutes.signIn, { body }), options);
    },
    async signUp(body: SignUp, options: { staySignedIn: boolean; entryPath?: string }) {
      await startSession(await api.call(authRoutes.signUp, { body }), options);
    },
    async signOut() {
      // Sign-out also works offline. The device forgets the token, which then expires on the server.
      api.call(authRoutes.signOut, {}).catch((error) => console.warn('Failed to revoke the session token', error));
      await endSession();
    },
    requestPasswordReset: (email: string) => api.call(authRoutes.requestPasswordReset, { body: { email } }),
    async resetPassword(body: { email: string; code: string; password: string }) {
      await startSession(await api.call(authRoutes.resetPassword, { body }));
    },
    async changePassword(body: { currentPassword: string; newPassword: string }) {
      await startSession(await api.call(authRoutes.changePassword, { body }));
    },
    async deleteAccount(password: string, endMessage: string) {
      await api.call(accountRoutes.delete, { body: { password } });
      await endSession(endMessage);
    },
  };
}

export function useUpdateLanguage() {
  return useApiMutation((api, language: Language) => api.call(accountRoutes.update, { body: { language } }));
}
