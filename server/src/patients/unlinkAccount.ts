import { getUser } from '../accounts/users';
import { type Actor, recordAuditEntry } from '../audit/auditEntries';
import type { DatabaseTransaction } from '../db/database';
import { ApiError } from '../http/errors';
import { deletePatientNotices } from '../notices/deleteNotices';
import { TRANSFERRED_FILE } from './errors';
import type { LockedPatient } from './patientAccess';

/** Moves the entries of `userId`, and the comments on them, to a record that the next linked account cannot read. */
async function detachDiary(db: DatabaseTransaction, patientId: string, userId: string, now: Date): Promise<void> {
  const entry = await db
    .selectFrom('diaryEntries')
    .select('id')
    .where('patientId', '=', patientId)
    .where('authorId', '=', userId)
    .limit(1)
    .executeTakeFirst();
  if (!entry) {
    return;
  }
  const { name, email } = await getUser(db, userId);
  const ownRecord = await db
    .insertInto('patients')
    .values({ userId, name, email, linkedAt: now, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .updateTable('diaryEntries')
    .set({ patientId: ownRecord.id })
    .where('patientId', '=', patientId)
    .where('authorId', '=', userId)
    .execute();
  await db
    .updateTable('diaryComments')
    .set({ patientId: ownRecord.id })
    .where('patientId', '=', patientId)
    .where('date', 'in', db.selectFrom('diaryEntries').select('date').where('patientId', '=', ownRecord.id))
    .execute();
}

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
