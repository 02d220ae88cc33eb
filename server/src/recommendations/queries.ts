import type { Recommendation, RecommendationInput } from '@mesura/domain/recommendations';
import type { Actor } from '../audit/auditEntries';
import type { Database, DatabaseTransaction } from '../db/database';
import { createIdConflictError } from '../db/idempotentInsert';
import { ApiError, NO_ACCESS } from '../http/errors';
import { createNotice } from '../notices/createNotice';
import type { LockedPatient } from '../patients/patientAccess';

const COLUMNS = ['id', 'patientId', 'authorId', 'authorName', 'title', 'body', 'publishedAt', 'correctedAt'] as const;

interface Authorship {
  author: Actor;
  now: Date;
}

function selectRecommendations(db: Database, patientId: string) {
  return db.selectFrom('recommendations').select(COLUMNS).where('patientId', '=', patientId);
}

/** Lists the recommendations newest first. */
export function listRecommendations(db: Database, patientId: string): Promise<Recommendation[]> {
  return selectRecommendations(db, patientId).orderBy('publishedAt', 'desc').orderBy('entryOrder', 'desc').execute();
}

export function getRecommendation(db: Database, patientId: string, recommendationId: string): Promise<Recommendation> {
  return selectRecommendations(db, patientId)
    .where('id', '=', recommendationId)
    .executeTakeFirstOrThrow(() => new ApiError(NO_ACCESS));
}

/** Stores a recommendation and notifies the patient. A retry with the same `input.id` does neither again. */
export async function publishRecommendation(
  db: DatabaseTransaction,
  patient: LockedPatient,
  input: RecommendationInput & { id?: string },
  { author, now }: Authorship,
): Promise<Recommendation> {
  const existing =
    input.id && (await selectRecommendations(db, patient.id).where('id', '=', input.id).executeTakeFirst());
  if (existing) {
    return existing;
  }
  const recommendation = await db
    .insertInto('recommendations')
    .values({ ...input, patientId: patient.id, authorId: author.userId, authorName: author.name, publishedAt: now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(createIdConflictError);
  if (patient.userId) {
    await createNotice(db, {
      userId: patient.userId,
      patientId: patient.id,
      content: { kind: 'recommendationPublished', personName: author.name },
      dueAt: now,
    });
  }
  return recommendation;
}

/** Makes `author` the author, so that a former nutritionist's name never stands over someone else's text. */
export function correctRecommendation(
  db: Database,
  recommendationId: string,
  changes: Partial<RecommendationInput>,
  { author, now }: Authorship,
): Promise<Recommendation> {
  return db
    .updateTable('recommendations')
    .set({ ...changes, authorId: author.userId, authorName: author.name, correctedAt: now })
    .where('id', '=', recommendationId)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function deleteRecommendation(db: Database, recommendationId: string): Promise<void> {
  await db.deleteFrom('recommendations').where('id', '=', recommendationId).execute();
}
