import type { LocalNotification, NotificationService } from '../notifications';

/** `setTimeout` fires at once when its delay exceeds a signed 32-bit integer. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

const shownNotifications = new Set<Notification>();
let timers: ReturnType<typeof setTimeout>[] = [];
let pressListener: ((id: string) => void) | undefined;

async function showThroughServiceWorker(title: string, options: NotificationOptions): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  await registration?.showNotification(title, options);
  for (const notification of (await registration?.getNotifications({ tag: options.tag })) ?? []) {
    shownNotifications.add(notification);
  }
}

async function show({ id, title, body }: LocalNotification): Promise<void> {
  // Several open tabs show one notification, because they use the same tag.
  const options = { body, tag: id };
  try {
    const notification = new Notification(title, options);
    shownNotifications.add(notification);
    notification.onclose = () => shownNotifications.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      pressListener?.(id);
    };
  } catch {
    // The constructor throws in mobile browsers.
    await showThroughServiceWorker(title, options);
  }
}

/** A browser has no scheduled notifications, so a reminder shows only while the page is open. */
async function replaceScheduled(reminders: LocalNotification[]): Promise<void> {
  timers.forEach((timer) => clearTimeout(timer));
  timers = reminders.flatMap((reminder) => {
    const delayMs = Date.parse(reminder.dueAt) - Date.now();
    return delayMs > 0 && delayMs <= MAX_TIMEOUT_MS ? [setTimeout(() => show(reminder), delayMs)] : [];
  });
}

export const notifications: NotificationService = {
  async getPermission() {
    if (!('Notification' in window)) {
      return 'denied';
    }
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },
  async requestPermission() {
    await Notification.requestPermission();
  },
  show,
  replaceScheduled,
  subscribeToPresses(listener) {
    pressListener = listener;
    return () => {
      pressListener = undefined;
    };
  },
  async clear() {
    await replaceScheduled([]);
    shownNotifications.forEach((notification) => notification.close());
    shownNotifications.clear();
  },
};
