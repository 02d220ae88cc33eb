import type { DiaryComment, DiaryCommentInput } from '@mesura/domain/visits';
import { sql } from 'kysely';
import type { Actor } from '../audit/auditEntries';
import type { Database, DatabaseTransaction } from '../db/database';
import { createIdConflictError, keepExistingRow } from '../db/idempotentInsert';
import { ApiError, NO_ACCESS } from '../http/errors';
import { createNotice } from '../notices/createNotice';
import type { LockedPatient } from '../patients/patientAccess';
import { assertStored } from '../db/assertStored';

const COLUMNS = ['id', 'patientId', 'authorId', 'authorName', 'date', 'body'] as const;

function selectComments(db: Database, patientId: string) {
  return db.selectFrom('diaryComments').select(COLUMNS).where('patientId', '=', patientId);
}

export function listDiaryComments(db: Database, patientId: string): Promise<DiaryComment[]> {
  return selectComments(db, patientId).orderBy('date').orderBy('entryOrder').execute();
}

export function getDiaryComment(db: Database, patientId: string, commentId: string): Promise<DiaryComment> {
  return selectComments(db, patientId)
    .where('id', '=', commentId)
    .executeTakeFirstOrThrow(() => new ApiError(NO_ACCESS));
}

/** Stores the comment and notifies the patient. A retry with the same `input.id` does neither again. */
export async function addDiaryComment(
  db: DatabaseTransaction,
  patient: LockedPatient,
  input: DiaryCommentInput & { id?: string },
  { author, now }: { author: Actor; now: Date },
): Promise<DiaryComment> {
  const storedComment =
    input.id && (await selectComments(db, patient.id).where('id', '=', input.id).executeTakeFirst());
  if (storedComment) {
    assertStored(storedComment, { date: input.date, body: input.body });
    return storedComment;
  }
  if (patient.userId) {
    await createNotice(db, {
      userId: patient.userId,
      patientId: patient.id,
      content: { kind: 'diaryCommented', personName: author.name, date: input.date },
      dueAt: now,
    });
  }
  return db
    .insertInto('diaryComments')
    .values({ ...input, patientId: patient.id, authorId: author.userId, authorName: author.name })
    .onConflict(keepExistingRow('diaryComments', 'patientId'))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(createIdConflictError);
}

/** Deletes the comment and, if its day has no other comment, the notices that lead to that day. */
export async function deleteDiaryComment(
  db: DatabaseTransaction,
  { id, patientId, date }: DiaryComment,
): Promise<void> {
  await db.deleteFrom('diaryComments').where('id', '=', id).execute();
  await db
    .deleteFrom('notices')
    .where('patientId', '=', patientId)
    .where(sql<boolean>`content @> ${JSON.stringify({ kind: 'diaryCommented', date })}`)
    .where(({ not, exists }) => not(exists(selectComments(db, patientId).where('date', '=', date))))
    .execute();
}
