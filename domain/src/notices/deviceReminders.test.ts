import { expect, test } from 'vitest';
import { listDeviceReminders } from './deviceReminders';

const DUE_REMINDER = { content: { kind: 'appointmentReminder' }, readAt: null };

test('a due reminder stays scheduled while it is unread', () => {
  expect(listDeviceReminders({ items: [DUE_REMINDER], reminders: [] })).toEqual([DUE_REMINDER]);
});

test.each([
  ['a read reminder', { ...DUE_REMINDER, readAt: '2027-03-01T07:00:00.000Z' }],
  ['a booking notice', { ...DUE_REMINDER, content: { kind: 'appointmentBooked' } }],
])('%s is not scheduled', (_description, notice) => {
  expect(listDeviceReminders({ items: [notice], reminders: [] })).toEqual([]);
});
