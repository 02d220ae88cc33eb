import type { Goal } from '@mesura/domain/goals';
import type { DatabaseTransaction } from '../db/database';
import type { RecordMerge } from '../transfers/recordMerge';
import { listGoals, restartGoal, updateGoal } from './queries';

async function listActiveGoals(db: DatabaseTransaction, patientId: string): Promise<Goal[]> {
  return (await listGoals(db, patientId)).filter(({ status }) => status === 'active');
}

/** Drops each active goal of the patient's own record for whose metric the new nutritionist has an active goal. */
export async function mergeGoals(db: DatabaseTransaction, merge: RecordMerge): Promise<void> {
  const newGoals = await listActiveGoals(db, merge.invitedRecordId);
  for (const ownGoal of await listActiveGoals(db, merge.ownRecordId)) {
    if (newGoals.some(({ metric }) => metric === ownGoal.metric)) {
      await updateGoal(db, ownGoal.id, { droppedAt: merge.now });
    }
  }
  // Otherwise the old practice's last measurement could count as having been the latest since a new goal was set.
  for (const newGoal of newGoals) {
    await restartGoal(db, newGoal.id, newGoal.startDate);
  }
}
