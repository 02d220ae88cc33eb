import { mergeAnswers } from '@mesura/domain/evaluations';
import type { DatabaseTransaction } from '../db/database';
import type { RecordMerge } from '../transfers/recordMerge';
import { findEvaluationInForce, insertEvaluation } from './queries';

/** When both records have an evaluation, adds a version that joins them, so that neither hides the other's allergies. */
export async function mergeEvaluations(db: DatabaseTransaction, merge: RecordMerge): Promise<void> {
  const own = await findEvaluationInForce(db, merge.ownRecordId);
  const invited = await findEvaluationInForce(db, merge.invitedRecordId);
  if (!own || !invited) {
    return;
  }
  const [older, newer] = own.date > invited.date ? [invited, own] : [own, invited];
  const author = await db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('id', '=', merge.newNutritionistId)
    .executeTakeFirstOrThrow();
  await insertEvaluation(db, {
    ...mergeAnswers(older, newer),
    patientId: merge.ownRecordId,
    authorId: author.id,
    authorName: author.name,
    // The old practice's time zone may be a day ahead, and this version must be the one in force.
    date: newer.date > merge.today ? newer.date : merge.today,
    isTransferMerge: true,
    createdAt: merge.now,
  });
}
