import type { Role } from '@mesura/domain/contract';
import type { AppointmentNoticeKind } from '@mesura/domain/notices';
import type { DatabaseTransaction } from '../db/database';
import { createVisitNotice } from './createVisitNotice';
import { enqueueChangeMail } from './mailJobs';
import { getVisitParticipants } from './participants';
import { replaceReminders } from './reminders';

interface Change {
  kind: AppointmentNoticeKind;
  changedBy: Role;
  now: Date;
}

/**
 * Notifies the other participant of a stored change, and replaces the reminders. The author is emailed too when their
 * calendar holds the event, which would otherwise keep the old time.
 */
export async function notifyChange(
  db: DatabaseTransaction,
  appointmentId: string,
  { kind, changedBy, now }: Change,
): Promise<void> {
  if (changedBy === 'patient') {
    await db
      .updateTable('appointments')
      .set({ isInNutritionistCalendar: true })
      .where('id', '=', appointmentId)
      .execute();
  }
  const participants = await getVisitParticipants(db, appointmentId);
  const { visit, nutritionist, patient } = participants;
  await createVisitNotice(db, visit, changedBy === 'patient' ? nutritionist : patient, { kind, dueAt: now });
  await replaceReminders(db, participants, now);
  await enqueueChangeMail(db, kind, visit, patient);
  if (visit.isInNutritionistCalendar) {
    await enqueueChangeMail(db, kind, visit, nutritionist);
  }
}
