import type { VisitNote, VisitNoteInput } from '@mesura/domain/visits';
import type { Actor } from '../audit/auditEntries';
import type { Database } from '../db/database';
import { createIdConflictError, keepExistingRow } from '../db/idempotentInsert';
import { ApiError, NO_ACCESS } from '../http/errors';
import { assertStored } from '../db/assertStored';

const COLUMNS = ['id', 'patientId', 'authorId', 'authorName', 'date', 'body', 'correctedAt'] as const;

/** Lists the notes newest first. The result must never reach the patient. */
export function listVisitNotes(db: Database, patientId: string): Promise<VisitNote[]> {
  return db
    .selectFrom('visitNotes')
    .select(COLUMNS)
    .where('patientId', '=', patientId)
    .orderBy('date', 'desc')
    .orderBy('entryOrder', 'desc')
    .execute();
}

export function getVisitNote(db: Database, patientId: string, noteId: string): Promise<VisitNote> {
  return db
    .selectFrom('visitNotes')
    .select(COLUMNS)
    .where('patientId', '=', patientId)
    .where('id', '=', noteId)
    .executeTakeFirstOrThrow(() => new ApiError(NO_ACCESS));
}

export async function insertVisitNote(
  db: Database,
  patientId: string,
  author: Actor,
  { id, ...input }: VisitNoteInput & { id?: string },
): Promise<VisitNote> {
  const note = await db
    .insertInto('visitNotes')
    .values({ ...input, id, patientId, authorId: author.userId, authorName: author.name })
    .onConflict(keepExistingRow('visitNotes', 'patientId'))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(createIdConflictError);
  assertStored(note, input);
  return note;
}

export function updateVisitNote(
  db: Database,
  noteId: string,
  changes: Partial<VisitNoteInput>,
  now: Date,
): Promise<VisitNote> {
  return db
    .updateTable('visitNotes')
    .set({ ...changes, correctedAt: now })
    .where('id', '=', noteId)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function deleteVisitNote(db: Database, noteId: string): Promise<void> {
  await db.deleteFrom('visitNotes').where('id', '=', noteId).execute();
}
