import { isLive, isUpcoming } from '@mesura/domain/appointments';
import { subHours } from 'date-fns';
import type { DatabaseTransaction } from '../db/database';
import { createVisitNotice } from './createVisitNotice';
import { getVisitParticipants, type VisitParticipants } from './participants';
import { listPatientAppointments } from './queries';

const FIRST_REMINDER_HOURS = 24;
const LAST_REMINDER_HOURS = 2;

/** Deletes the visit's reminders and, if it is live, schedules those that fall after `now`. */
export async function replaceReminders(
  db: DatabaseTransaction,
  { visit, nutritionist, patient }: VisitParticipants,
  now: Date,
): Promise<void> {
  const last = { dueAt: subHours(visit.startsAt, LAST_REMINDER_HOURS), expiresAt: new Date(visit.startsAt) };
  const first = { dueAt: subHours(visit.startsAt, FIRST_REMINDER_HOURS), expiresAt: last.dueAt };
  const reminders = isLive(visit) ? [first, last].filter(({ dueAt }) => dueAt > now) : [];

  await db.deleteFrom('notices').where('appointmentId', '=', visit.id).where('expiresAt', 'is not', null).execute();
  for (const reminder of reminders) {
    await createVisitNotice(db, visit, nutritionist, { ...reminder, kind: 'appointmentReminder' });
    await createVisitNotice(db, visit, patient, { ...reminder, kind: 'appointmentReminder' });
  }
  await db
    .updateTable('appointments')
    .set({ reminderMailDueAt: reminders.includes(first) ? first.dueAt : null })
    .where('id', '=', visit.id)
    .execute();
}

/** Gives an account that has just been linked the reminders of the visits that were booked before. */
export async function schedulePatientReminders(db: DatabaseTransaction, patientId: string, now: Date): Promise<void> {
  for (const appointment of await listPatientAppointments(db, patientId)) {
    if (isUpcoming(appointment, now)) {
      await replaceReminders(db, await getVisitParticipants(db, appointment.id), now);
    }
  }
}
