import type { CalendarDate } from '@mesura/domain/dates';
import type { PlanTarget, TargetInput } from '@mesura/domain/diary';
import type { Database } from '../db/database';
import { createIdConflictError, keepExistingRow } from '../db/idempotentInsert';
import { ApiError, type ErrorDefinition, NO_ACCESS } from '../http/errors';

const COLUMNS = ['id', 'patientId', 'startDate', 'dailyKcal', 'proteinG', 'carbsG', 'fatG', 'setBy'] as const;

const TARGET_STARTED: ErrorDefinition = {
  status: 409,
  code: 'target_started',
  message: {
    en: 'This target has already started. Set a new one to replace it.',
    es: 'Este objetivo ya ha empezado. Fija uno nuevo para sustituirlo.',
  },
};

function selectTargets(db: Database, patientId: string) {
  return db.selectFrom('planTargets').select(COLUMNS).where('patientId', '=', patientId);
}

export function listTargets(db: Database, patientId: string): Promise<PlanTarget[]> {
  return selectTargets(db, patientId).orderBy('startDate').orderBy('entryOrder').execute();
}

export function insertTarget(
  db: Database,
  patientId: string,
  input: TargetInput & { id?: string; setBy: string },
): Promise<PlanTarget> {
  return db
    .insertInto('planTargets')
    .values({ ...input, patientId })
    .onConflict(keepExistingRow('planTargets', 'patientId'))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(createIdConflictError);
}

export async function cancelTarget(
  db: Database,
  patientId: string,
  targetId: string,
  today: CalendarDate,
): Promise<void> {
  const { startDate } = await selectTargets(db, patientId)
    .where('id', '=', targetId)
    .executeTakeFirstOrThrow(() => new ApiError(NO_ACCESS));
  if (startDate <= today) {
    throw new ApiError(TARGET_STARTED);
  }
  await db.deleteFrom('planTargets').where('id', '=', targetId).execute();
}
