import type { CalendarDate } from '@mesura/domain/dates';
import { calculateGoalProgress, type Goal, type GoalInput } from '@mesura/domain/goals';
import { type InferResult, sql, type Updateable } from 'kysely';
import type { Database } from '../db/database';
import { createIdConflictError, keepExistingRow } from '../db/idempotentInsert';
import { matchAnyId } from '../db/matchAnyId';
import { ApiError, NO_ACCESS } from '../http/errors';
import { achievedDate, latestValue } from './goalProgress';
import type { GoalTables } from './tables';

function selectGoals(db: Database) {
  return db
    .selectFrom('goals')
    .select(['id', 'patientId', 'metric', 'startValue', 'targetValue', 'startDate', 'deadline', 'droppedAt'])
    .select([latestValue.as('latestValue'), achievedDate.as('achievedDate')])
    .orderBy('entryOrder');
}

function toGoal({ droppedAt, ...row }: InferResult<ReturnType<typeof selectGoals>>[number]): Goal {
  const measuredStatus = row.achievedDate ? 'achieved' : 'active';
  return {
    ...row,
    status: droppedAt ? 'dropped' : measuredStatus,
    progressPct: row.latestValue === null ? null : calculateGoalProgress(row, row.latestValue),
  };
}

export async function listGoals(db: Database, patientId: string): Promise<Goal[]> {
  const rows = await selectGoals(db).where('patientId', '=', patientId).execute();
  return rows.map(toGoal);
}

export async function listGoalsOfPatients(db: Database, patientIds: string[]): Promise<Goal[]> {
  const rows = await selectGoals(db).where('patientId', '=', matchAnyId(patientIds)).execute();
  return rows.map(toGoal);
}

export async function getGoal(db: Database, patientId: string, goalId: string): Promise<Goal> {
  const row = await selectGoals(db)
    .where('patientId', '=', patientId)
    .where('id', '=', goalId)
    .executeTakeFirstOrThrow(() => new ApiError(NO_ACCESS));
  return toGoal(row);
}

export async function insertGoal(
  db: Database,
  patientId: string,
  input: GoalInput & { id?: string; startDate: CalendarDate; createdAt: Date },
): Promise<Goal> {
  const { id } = await db
    .insertInto('goals')
    .values({ ...input, patientId })
    .onConflict(keepExistingRow('goals', 'patientId'))
    .returning('id')
    .executeTakeFirstOrThrow(createIdConflictError);
  return getGoal(db, patientId, id);
}

export async function updateGoal(
  db: Database,
  goalId: string,
  changes: Updateable<GoalTables['goals']>,
): Promise<void> {
  await db.updateTable('goals').set(changes).where('id', '=', goalId).execute();
}

/** Treats the goal as newly set, so that past measurements cannot achieve it. */
export async function restartGoal(db: Database, goalId: string, startDate: CalendarDate): Promise<void> {
  await db
    .updateTable('goals')
    .set({ startDate, recordedAt: sql`default` })
    .where('id', '=', goalId)
    .execute();
}
