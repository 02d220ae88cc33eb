import type { Inbox, Notice } from './schemas';

/**
 * Returns the reminders that a device keeps scheduled. One that is due stays until it is read, because an inexact
 * alarm or a slow device clock fires after the server has moved it to `items`.
 */
export function listDeviceReminders({ items, reminders }: Inbox): Notice[] {
  const dueReminders = items.filter(({ content, readAt }) => content.kind === 'appointmentReminder' && !readAt);
  return [...dueReminders, ...reminders];
}
