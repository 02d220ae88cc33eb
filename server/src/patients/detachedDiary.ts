import { getUser } from '../accounts/users';
import type { Database, DatabaseTransaction } from '../db/database';
import type { LockedPatient } from './patientAccess';
import { movePatientRows } from './patientTables';

/** Moves the entries of `userId`, and the comments on them, to a record that the next linked account cannot read. */
export async function detachDiary(
  db: DatabaseTransaction,
  patientId: string,
  userId: string,
  now: Date,
): Promise<void> {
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

/** Tells whether `detachDiary` created `record`. Unlike the file of a closed practice, it never joined a practice. */
export async function isDetachedDiary(db: Database, record: LockedPatient): Promise<boolean> {
  if (record.nutritionistId) {
    return false;
  }
  const joinEntry = await db
    .selectFrom('auditEntries')
    .select('id')
    .where('patientId', '=', record.id)
    .where('action', 'in', ['linked', 'transferred'])
    .limit(1)
    .executeTakeFirst();
  return !joinEntry;
}

/** Moves the rows of record `diaryRecordId` to record `patientId`, and deletes the emptied record. */
export async function attachDiary(db: DatabaseTransaction, diaryRecordId: string, patientId: string): Promise<void> {
  await movePatientRows(db, diaryRecordId, patientId);
  await db.deleteFrom('patients').where('id', '=', diaryRecordId).execute();
}
