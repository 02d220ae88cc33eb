import { isPatientRoute } from '@mesura/domain/contract';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { useSession } from '../auth/SessionProvider';
import { useServices } from '../platform/useServices';
import { useRequiredContext } from '../utils/useRequiredContext';
import { type ApiClient, createApiClient } from './apiClient';
import { reportReachability } from './ConnectionProvider';
import { purgePatients, refetchRecordIndexes } from './purgePatients';
import { createReadCache, type ReadCache } from './readCache';

const ANONYMOUS_USER = { userId: 'anonymous', role: 'patient', token: undefined } as const;

const ApiContext = createContext<{ api: ApiClient; readCache: ReadCache } | null>(null);

function UserApiProvider({ children }: PropsWithChildren) {
  const { serverUrl, cacheStorage, files } = useServices();
  const { credentials, getLatestCredentials, endSession } = useSession();
  const { userId, role, token } = credentials ?? ANONYMOUS_USER;
  const [readCache] = useState(() =>
    createReadCache({
      storage: cacheStorage,
      userId,
      role,
      isWritable: () => getLatestCredentials()?.userId === userId,
    }),
  );

  useEffect(() => {
    readCache.restore();
    files.prune?.();
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (isFocused) {
        readCache.prune();
        files.prune?.();
      }
    });
    return () => {
      unsubscribe();
      readCache.queryClient.clear();
    };
  }, [readCache, files]);

  const value = useMemo(() => {
    const api = createApiClient({
      serverUrl,
      token,
      onReachabilityChange: reportReachability,
      async onRefusal({ body }, route, { params }) {
        // A late 401 for a replaced token must not end the session that replaced it.
        if (body.code === 'unauthenticated' && getLatestCredentials()?.token === token) {
          await endSession(body.message);
        }
        if (body.code === 'no_access' && isPatientRoute(route) && params?.id) {
          // With a second parameter, only that row may be missing. The refetched indexes reveal a lost record.
          if (Object.keys(params).length === 1) {
            await purgePatients(readCache, [params.id]);
          }
          refetchRecordIndexes(readCache);
        }
      },
    });
    return { api, readCache };
  }, [serverUrl, token, readCache, getLatestCredentials, endSession]);

  return (
    <ApiContext value={value}>
      <QueryClientProvider client={readCache.queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}

/** Remounts its subtree for each user, so that no state of one user reaches the next. */
export function ApiProvider({ children }: PropsWithChildren) {
  return <UserApiProvider key={useSession().credentials?.userId}>{children}</UserApiProvider>;
}

export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiProvider').api;
}

export function useReadCache(): ReadCache {
  return useRequiredContext(ApiContext, 'ApiProvider').readCache;
}
