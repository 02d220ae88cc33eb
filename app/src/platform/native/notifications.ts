import type { NotificationService } from '../notifications';

export const notifications: NotificationService = { async clear() {} };
