import type { Session } from '@mesura/domain/accounts';
import { createContext, type PropsWithChildren, useEffect, useMemo, useRef, useState } from 'react';
import { storageKeys } from '../constants/storageKeys';
import { i18n } from '../i18n';
import type { Services } from '../platform/services';
import type { Credentials } from '../platform/storage';
import { useServices } from '../platform/useServices';
import { useRequiredContext } from '../utils/useRequiredContext';

interface SessionState {
  credentials: Credentials | null;
  /** The path to open after a sign-in or a sign-out. It is absent at launch, when the launch URL applies. */
  entryPath?: string;
  /** Why the previous session ended, for the sign-in screen. */
  endMessage?: string;
}

interface SessionActions {
  startSession(session: Session, options?: { staySignedIn?: boolean; entryPath?: string }): Promise<void>;
  /** Clears the credentials, read cache, exported files and reminders. Pending diary entries remain. */
  endSession(endMessage?: string): Promise<void>;
  /** For asynchronous code, whose closure may hold outdated `credentials`. */
  getLatestCredentials(): Credentials | null;
}

const SessionContext = createContext<(SessionState & SessionActions) | null>(null);

async function restoreSession({ credentialStore, deviceStorage }: Services): Promise<Credentials | null> {
  try {
    await i18n.changeLanguage((await deviceStorage.getItem(storageKeys.language)) ?? i18n.language);
    return await credentialStore.load();
  } catch (error) {
    console.warn('Failed to restore the session', error);
    return null;
  }
}

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [state, setState] = useState<SessionState | null>(null);
  const latestCredentials = useRef<Credentials | null>(null);

  useEffect(() => {
    restoreSession(services).then((credentials) => {
      latestCredentials.current = credentials;
      setState({ credentials });
    });
  }, [services]);

  const actions = useMemo<SessionActions>(
    () => ({
      async startSession({ token, user }, { staySignedIn, entryPath = '/' } = {}) {
        const credentials = { userId: user.id, role: user.role, token };
        latestCredentials.current = credentials;
        await services.credentialStore.save(credentials, staySignedIn);
        setState({ credentials, entryPath });
      },
      async endSession(endMessage) {
        const { cacheStorage, credentialStore, files, notifications } = services;
        latestCredentials.current = null;
        try {
          await Promise.all([cacheStorage.clear(), credentialStore.clear(), files.clear(), notifications.clear()]);
        } finally {
          setState({ credentials: null, entryPath: '/', endMessage });
        }
      },
      getLatestCredentials: () => latestCredentials.current,
    }),
    [services],
  );

  useEffect(
    () =>
      services.credentialStore.subscribeToChanges?.((credentials) => {
        if (credentials) {
          // Keeping a replaced token would cause a 401, which ends the session in every tab.
          latestCredentials.current = credentials;
          setState({ credentials, entryPath: '/' });
        } else {
          actions.endSession();
        }
      }),
    [services, actions],
  );

  const value = useMemo(() => state && { ...state, ...actions }, [state, actions]);
  return value && <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionState & SessionActions {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
