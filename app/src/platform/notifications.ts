export interface NotificationService {
  /** Removes every shown and scheduled notification. */
  clear(): Promise<void>;
}
