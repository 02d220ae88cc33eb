import type { Instant } from '@mesura/domain/dates';

export type NotificationPermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  dueAt: Instant;
}

export interface NotificationService {
  /** Android reports a refusal as `undetermined`, because it does not tell the two apart. */
  getPermission(): Promise<NotificationPermissionStatus>;
  /** A browser requires a user gesture. */
  requestPermission(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Makes `reminders` the only scheduled notifications. Those that are already due are skipped. */
  replaceScheduled(reminders: LocalNotification[]): Promise<void>;
  /** Reports the id of each pressed notification, including one that launched the app. Returns the unsubscriber. */
  subscribeToPresses(listener: (id: string) => void): () => void;
  /** Removes every shown and scheduled notification. */
  clear(): Promise<void>;
}
