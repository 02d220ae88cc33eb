import { buildRouteUrl, systemRoutes } from '@mesura/domain/contract';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, useContext, useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../platform/useServices';
import { createApiClient } from './apiClient';

const PROBE_INTERVAL_MS = 3000;

const OfflineContext = createContext(false);

export function reportReachability(isReachable: boolean): void {
  onlineManager.setOnline(isReachable);
}

async function probeServer(serverUrl: string): Promise<void> {
  try {
    await createApiClient({ serverUrl }).call(systemRoutes.getHealth, {});
    reportReachability(true);
  } catch {
    reportReachability(false);
  }
}

/** The app is offline when the device has no network, or when the last request did not reach the server. */
export function ConnectionProvider({ children }: PropsWithChildren) {
  const { serverUrl } = useServices();
  const isOffline = useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());

  useEffect(() => {
    // By default NetInfo polls a Google address.
    NetInfo.configure({
      reachabilityUrl: serverUrl + buildRouteUrl(systemRoutes.getHealth),
      reachabilityShouldRun: () => false,
    });
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) {
        reportReachability(false);
      } else if (!onlineManager.isOnline()) {
        probeServer(serverUrl);
      }
    });
  }, [serverUrl]);

  useEffect(() => {
    if (!isOffline) {
      return undefined;
    }
    const timer = setInterval(() => probeServer(serverUrl), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline, serverUrl]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return <OfflineContext value={isOffline}>{children}</OfflineContext>;
}

export function useIsOffline(): boolean {
  return useContext(OfflineContext);
}
