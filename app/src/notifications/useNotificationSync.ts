import { type Inbox, listDeviceReminders, type Notice } from '@mesura/domain/notices';
import { useEffect } from 'react';
import { useSession } from '../auth/SessionProvider';
import { useAccount } from '../auth/useAccount';
import { storageKeys } from '../constants/storageKeys';
import { useLanguage } from '../i18n/LanguageProvider';
import type { KeyValueStorage } from '../platform/storage';
import { useServices } from '../platform/useServices';
import { getDeviceTimeZone } from '../utils/device';
import { toLocalNotification } from './describeNotice';

/** After a long absence, the older notices appear in the inbox only. */
const MAX_BATCH_SIZE = 3;

/**
 * Returns the unread notices that this device has neither shown nor scheduled, and records them as shown. The first
 * call for a user returns none.
 */
async function claimNewNotices(storage: KeyValueStorage, userId: string, inbox: Inbox): Promise<Notice[]> {
  const key = storageKeys.getShownNoticesKey(userId);
  const shownIds: string[] | null = JSON.parse((await storage.getItem(key)) ?? 'null');
  await storage.setItem(key, JSON.stringify([...inbox.items, ...inbox.reminders].map(({ id }) => id)));
  return shownIds ? inbox.items.filter(({ id, readAt }) => !readAt && !shownIds.includes(id)) : [];
}

/** Makes the device's notifications match `inbox` whenever it changes. Does nothing while it is `undefined`. */
export function useNotificationSync(inbox: Inbox | undefined): void {
  const { notifications, deviceStorage } = useServices();
  const { getLatestCredentials } = useSession();
  const language = useLanguage();
  const userId = useAccount().user.id;

  useEffect(() => {
    async function syncNotifications(latestInbox: Inbox) {
      const newNotices = await claimNewNotices(deviceStorage, userId, latestInbox);
      if (getLatestCredentials()?.userId !== userId) {
        return;
      }
      const options = { language, deviceTimeZone: getDeviceTimeZone() };
      await Promise.all([
        notifications.replaceScheduled(
          listDeviceReminders(latestInbox).map((notice) => toLocalNotification(notice, options)),
        ),
        ...newNotices
          .slice(0, MAX_BATCH_SIZE)
          .map((notice) => notifications.show(toLocalNotification(notice, options))),
      ]);
    }
    if (inbox) {
      syncNotifications(inbox).catch((error) => console.warn('Failed to synchronize notifications', error));
    }
  }, [inbox, language, userId, notifications, deviceStorage, getLatestCredentials]);
}
