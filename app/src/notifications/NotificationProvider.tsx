import type { Inbox } from '@mesura/domain/notices';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { usePolledInbox } from '../hooks/useNotices';
import { useServices } from '../platform/useServices';
import { NotificationPermissionContext, usePermissionState } from './useNotificationPermission';
import { useNotificationSync } from './useNotificationSync';
import { useOpenNotice } from './useOpenNotice';

/** Opens the notice of a pressed notification as soon as `inbox` contains it. */
function useOpenPressedNotice(inbox: Inbox | undefined): void {
  const { notifications } = useServices();
  const openNotice = useOpenNotice();
  const [pressedId, setPressedId] = useState<string>();
  const pressedNotice = inbox && [...inbox.items, ...inbox.reminders].find(({ id }) => id === pressedId);

  useEffect(() => notifications.subscribeToPresses(setPressedId), [notifications]);

  useEffect(() => {
    if (pressedNotice) {
      setPressedId(undefined);
      openNotice(pressedNotice);
    }
  }, [pressedNotice, openNotice]);
}

/** The inbox is fetched at launch, foreground and reconnect, and on a timer; the device's reminders follow it. */
export function NotificationProvider({ children }: PropsWithChildren) {
  const { data: inbox } = usePolledInbox();
  const permissionState = usePermissionState();
  useNotificationSync(permissionState.permission === 'granted' ? inbox : undefined);
  useOpenPressedNotice(inbox);
  return <NotificationPermissionContext value={permissionState}>{children}</NotificationPermissionContext>;
}
