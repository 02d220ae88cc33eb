import { AndroidNotificationSetting, AuthorizationStatus, EventType } from '@notifee/react-native/jest-mock';
import { Platform } from 'react-native';

export * from '@notifee/react-native/jest-mock';

const foregroundListeners = new Set();

/** The state of the simulated phone, which tests read and change. */
export const device = {};

export function resetDevice() {
  Object.assign(device, {
    authorizationStatus: Platform.OS === 'ios' ? AuthorizationStatus.NOT_DETERMINED : AuthorizationStatus.DENIED,
    permissionAnswer: AuthorizationStatus.AUTHORIZED,
    alarm: AndroidNotificationSetting.ENABLED,
    displayed: [],
    triggers: new Map(),
  });
}

export function emitPress(notification) {
  foregroundListeners.forEach((listener) => listener({ type: EventType.PRESS, detail: { notification } }));
}

resetDevice();

export default {
  getNotificationSettings: async () => ({
    authorizationStatus: device.authorizationStatus,
    android: { alarm: device.alarm },
  }),
  async requestPermission() {
    device.authorizationStatus = device.permissionAnswer;
  },
  createChannel: async ({ id }) => id,
  async displayNotification(notification) {
    device.displayed.push(notification);
  },
  async createTriggerNotification(notification, trigger) {
    // Like notifee on Android, it drops an alarm that the app has no permission for.
    if (!trigger.alarmManager || device.alarm === AndroidNotificationSetting.ENABLED) {
      device.triggers.set(notification.id, { notification, trigger });
    }
  },
  getTriggerNotificationIds: async () => [...device.triggers.keys()],
  async cancelTriggerNotification(id) {
    device.triggers.delete(id);
  },
  async cancelAllNotifications() {
    device.displayed = [];
    device.triggers.clear();
  },
  getInitialNotification: async () => null,
  onForegroundEvent(listener) {
    foregroundListeners.add(listener);
    return () => foregroundListeners.delete(listener);
  },
  onBackgroundEvent() {},
};
