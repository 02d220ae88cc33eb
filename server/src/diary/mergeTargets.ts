import { findTargetOnDate } from '@mesura/domain/diary';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import type { RecordMerge } from '../transfers/recordMerge';
import { listTargets } from './targets';

/** When both records have targets, the new nutritionist's apply from `today`, and earlier days keep their target. */
export async function mergeTargets(
  db: DatabaseTransaction,
  { ownRecordId, invitedRecordId, today }: RecordMerge,
): Promise<void> {
  // A target that the old practice scheduled would later replace the new nutritionist's.
  await db.deleteFrom('planTargets').where('patientId', '=', ownRecordId).where('startDate', '>', today).execute();

  const ownTargets = await listTargets(db, ownRecordId);
  const currentTarget = findTargetOnDate(await listTargets(db, invitedRecordId), today);
  if (ownTargets.length === 0 || !currentTarget) {
    return;
  }
  await db
    .updateTable('planTargets')
    .set({ startDate: today })
    .where('patientId', '=', invitedRecordId)
    .where('startDate', '<', today)
    .execute();
  // Among the targets that start on one date, the highest `entryOrder` applies.
  await db
    .updateTable('planTargets')
    .set({ entryOrder: sql`default` })
    .where('id', '=', currentTarget.id)
    .execute();
}
