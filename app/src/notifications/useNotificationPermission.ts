import { focusManager } from '@tanstack/react-query';
import { createContext, useCallback, useEffect, useMemo, useState } from 'react';
import { storageKeys } from '../constants/storageKeys';
import type { NotificationPermissionStatus } from '../platform/notifications';
import { useServices } from '../platform/useServices';
import { useRequiredContext } from '../utils/useRequiredContext';

interface PermissionState {
  /** `undefined` until the device has answered. */
  permission: NotificationPermissionStatus | undefined;
  requestPermission(): Promise<void>;
}

export const NotificationPermissionContext = createContext<PermissionState | null>(null);

export function useNotificationPermission(): PermissionState {
  return useRequiredContext(NotificationPermissionContext, 'NotificationProvider');
}

/** Reads the permission at launch and at each return to the app, since the system settings can change it. */
export function usePermissionState(): PermissionState {
  const { notifications, deviceStorage } = useServices();
  const [permission, setPermission] = useState<NotificationPermissionStatus>();

  const refreshPermission = useCallback(async () => {
    try {
      const status = await notifications.getPermission();
      const wasRefused =
        status === 'undetermined' && (await deviceStorage.getItem(storageKeys.notificationPermissionRequested));
      setPermission(wasRefused ? 'denied' : status);
    } catch (error) {
      console.warn('Failed to read the notification permission', error);
    }
  }, [notifications, deviceStorage]);

  const requestPermission = useCallback(async () => {
    await notifications.requestPermission();
    await deviceStorage.setItem(storageKeys.notificationPermissionRequested, 'true');
    await refreshPermission();
  }, [notifications, deviceStorage, refreshPermission]);

  useEffect(() => {
    refreshPermission();
    return focusManager.subscribe((isFocused) => isFocused && refreshPermission());
  }, [refreshPermission]);

  return useMemo(() => ({ permission, requestPermission }), [permission, requestPermission]);
}
