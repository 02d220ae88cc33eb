import { randomUUID } from 'node:crypto';
import type { DraftSave, PlanDraft } from '@mesura/domain/plans';
import type { Database } from '../db/database';
import { ApiError } from '../http/errors';
import { DRAFT_CONFLICT } from './errors';

export function findDraft(db: Database, patientId: string): Promise<PlanDraft | undefined> {
  return db
    .selectFrom('planDrafts')
    .select(['content', 'revision', 'updatedAt'])
    .where('patientId', '=', patientId)
    .executeTakeFirst();
}

/** Refuses a save that would overwrite changes that the editor has not seen. */
export function saveDraft(
  db: Database,
  patientId: string,
  { content, baseRevision, editorId }: DraftSave,
  now: Date,
): Promise<Pick<PlanDraft, 'revision'>> {
  const draft = { content: JSON.stringify(content), revision: randomUUID(), editorId, updatedAt: now };
  return db
    .insertInto('planDrafts')
    .values({ ...draft, patientId })
    .onConflict((conflict) =>
      conflict
        .column('patientId')
        .doUpdateSet(draft)
        .where((eb) =>
          eb.or([
            eb('planDrafts.revision', '=', baseRevision),
            eb('planDrafts.editorId', '=', editorId),
            eb('planDrafts.content', '=', eb.ref('excluded.content')),
          ]),
        ),
    )
    .returning('revision')
    .executeTakeFirstOrThrow(() => new ApiError(DRAFT_CONFLICT));
}

export async function deleteDraftRevision(db: Database, patientId: string, revision: string): Promise<void> {
  await db.deleteFrom('planDrafts').where('patientId', '=', patientId).where('revision', '=', revision).execute();
}
