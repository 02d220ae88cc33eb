import { type Actor, recordAuditEntry } from '../audit/auditEntries';
import type { DatabaseTransaction } from '../db/database';
import { ApiError } from '../http/errors';
import { deletePatientNotices } from '../notices/deleteNotices';
import { detachDiary } from './detachedDiary';
import { TRANSFERRED_FILE } from './errors';
import type { LockedPatient } from './patientAccess';

export async function unlinkAccount(
  db: DatabaseTransaction,
  patient: LockedPatient,
  actor: Actor,
  now: Date,
): Promise<void> {
  if (!patient.userId) {
    return;
  }
  if (patient.arrivedByTransfer) {
    throw new ApiError(TRANSFERRED_FILE);
  }
  await db.updateTable('patients').set({ userId: null, linkedAt: null }).where('id', '=', patient.id).execute();
  await detachDiary(db, patient.id, patient.userId, now);
  await deletePatientNotices(db, patient.userId, patient.id);
  await recordAuditEntry(db, { patientId: patient.id, actor, action: 'unlinked', at: now });
}
