import { LIVE_STATUSES } from '@mesura/domain/appointments';
import type { Role } from '@mesura/domain/contract';
import type { Database, DatabaseTransaction } from '../db/database';
import { recordCancellation } from './changeAppointment';

interface Cancellation {
  patientId: string;
  changedBy: Role;
  now: Date;
}

export function listFutureAppointments(db: Database, patientId: string, now: Date) {
  return db
    .selectFrom('appointments')
    .selectAll()
    .where('patientId', '=', patientId)
    .where('status', 'in', LIVE_STATUSES)
    .where('startsAt', '>', now.toISOString())
    .orderBy('startsAt')
    .execute();
}

/** Cancels the visits that have not started, and notifies. The transaction must hold the patient's row lock. */
export async function cancelFutureAppointments(
  db: DatabaseTransaction,
  { patientId, changedBy, now }: Cancellation,
): Promise<void> {
  for (const { id } of await listFutureAppointments(db, patientId, now)) {
    await recordCancellation(db, id, { changedBy, now });
  }
}
