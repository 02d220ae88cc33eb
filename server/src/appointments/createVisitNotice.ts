import type { AppointmentNoticeKind } from '@mesura/domain/notices';
import type { Database } from '../db/database';
import { createNotice, type NewNotice } from '../notices/createNotice';
import type { Participant, VisitParticipants } from './participants';

/** Does nothing for a `recipient` without an account. */
export async function createVisitNotice(
  db: Database,
  { id, patientId, startsAt, timeZone }: VisitParticipants['visit'],
  recipient: Participant,
  { kind, ...timing }: Pick<NewNotice, 'dueAt' | 'expiresAt'> & { kind: AppointmentNoticeKind },
): Promise<void> {
  if (recipient.userId) {
    const content = { kind, personName: recipient.counterpartName, startsAt, timeZone };
    await createNotice(db, { ...timing, userId: recipient.userId, patientId, appointmentId: id, content });
  }
}
