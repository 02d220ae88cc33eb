import { LIVE_STATUSES } from '@mesura/domain/appointments';
import type { Database, DatabaseTransaction } from '../db/database';
import { recordCancellation } from './changeAppointment';

interface Cancellation {
  patientId: string;
  reason: 'transfer' | 'patientAccountDeleted' | 'practiceClosed';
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
  { patientId, reason, now }: Cancellation,
): Promise<void> {
  const changedBy = reason === 'practiceClosed' ? 'nutritionist' : 'patient';
  for (const { id } of await listFutureAppointments(db, patientId, now)) {
    await recordCancellation(db, id, { changedBy, now });
  }
}
