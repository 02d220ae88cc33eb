import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import type { RecordMerge } from '../transfers/recordMerge';
import { listPlanVersions } from './publishedPlans';

/** When both records have a plan, the new nutritionist's applies from `today`, and the other stays in history. */
export async function mergePlans(
  db: DatabaseTransaction,
  { ownRecordId, invitedRecordId, today }: RecordMerge,
): Promise<void> {
  const [ownPlan] = await listPlanVersions(db, ownRecordId);
  const [invitedPlan] = await listPlanVersions(db, invitedRecordId);
  if (ownPlan && invitedPlan) {
    await db
      .updateTable('mealPlans')
      .set({ startDate: today, entryOrder: sql`default` })
      .where('id', '=', invitedPlan.id)
      .execute();
  }
}
