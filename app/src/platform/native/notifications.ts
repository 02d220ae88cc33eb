import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { colors } from '../../constants/theme';
import { i18n } from '../../i18n';
import type { LocalNotification, NotificationService } from '../notifications';

const CHANNEL_ID = 'notices';

let pressListener: ((id: string) => void) | undefined;
let pendingPressId: string | undefined;
let lastOperation = Promise.resolve();

/** Runs operations one at a time, so that a sign-out cannot interleave with scheduling. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

function reportPress(id: string | undefined): void {
  pendingPressId = pressListener ? undefined : id;
  if (id) {
    pressListener?.(id);
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportPress(detail.notification?.id);
  }
}

// Registered at import, because the press that launches the app arrives before any component mounts.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);

function createChannel(): Promise<string> {
  return notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('notices.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

function toNotifeeNotification({ id, title, body }: LocalNotification): Notification {
  return {
    id,
    title,
    body,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: colors.accent,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function replaceTriggers(reminders: LocalNotification[]): Promise<void> {
  const scheduledIds = await notifee.getTriggerNotificationIds();
  for (const staleId of scheduledIds.filter((id) => !reminders.some((reminder) => reminder.id === id))) {
    await notifee.cancelTriggerNotification(staleId);
  }
  await createChannel();
  // Without the exact-alarm permission notifee drops an exact alarm silently. Its default, WorkManager, needs none.
  const { android } = await notifee.getNotificationSettings();
  const allowsExactAlarms = android.alarm === AndroidNotificationSetting.ENABLED;
  const alarmManager = allowsExactAlarms ? { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE } : undefined;
  for (const reminder of reminders) {
    const timestamp = Date.parse(reminder.dueAt);
    if (timestamp > Date.now()) {
      const trigger = { type: TriggerType.TIMESTAMP, timestamp, alarmManager } as const;
      await notifee.createTriggerNotification(toNotifeeNotification(reminder), trigger);
    }
  }
}

export const notifications: NotificationService = {
  async getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    return authorizationStatus === AuthorizationStatus.DENIED && Platform.OS === 'ios' ? 'denied' : 'undetermined';
  },
  async requestPermission() {
    await notifee.requestPermission();
  },
  show: (notification) =>
    enqueueOperation(async () => {
      await createChannel();
      await notifee.displayNotification(toNotifeeNotification(notification));
    }),
  replaceScheduled: (reminders) => enqueueOperation(() => replaceTriggers(reminders)),
  subscribeToPresses(listener) {
    pressListener = listener;
    reportPress(pendingPressId);
    if (Platform.OS === 'android') {
      notifee.getInitialNotification().then((initial) => reportPress(initial?.notification.id));
    }
    return () => {
      pressListener = undefined;
    };
  },
  clear: () => enqueueOperation(() => notifee.cancelAllNotifications()),
};
