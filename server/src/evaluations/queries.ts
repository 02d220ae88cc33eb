import type { CalendarDate } from '@mesura/domain/dates';
import { type Allergies, type Evaluation, getAllergies } from '@mesura/domain/evaluations';
import type { Database } from '../db/database';
import { createIdConflictError, keepExistingRow } from '../db/idempotentInsert';

const COLUMNS = [
  'id',
  'patientId',
  'authorId',
  'authorName',
  'date',
  'habits',
  'clinicalHistory',
  'isTransferMerge',
  'createdAt',
] as const;

function selectEvaluations(db: Database, patientId: string) {
  return db
    .selectFrom('evaluations')
    .select(COLUMNS)
    .where('patientId', '=', patientId)
    .orderBy('date', 'desc')
    .orderBy('entryOrder', 'desc');
}

/** Lists the versions newest first. */
export function listEvaluations(db: Database, patientId: string): Promise<Evaluation[]> {
  return selectEvaluations(db, patientId).execute();
}

/** Returns the version in force on `date`, or the newest version when `date` is omitted. */
export function findEvaluationInForce(
  db: Database,
  patientId: string,
  date?: CalendarDate,
): Promise<Evaluation | undefined> {
  const query = selectEvaluations(db, patientId).limit(1);
  return (date ? query.where('date', '<=', date) : query).executeTakeFirst();
}

export async function getPatientAllergies(db: Database, patientId: string): Promise<Allergies> {
  const evaluation = await findEvaluationInForce(db, patientId);
  return getAllergies(evaluation?.clinicalHistory ?? {});
}

export function insertEvaluation(
  db: Database,
  { habits, clinicalHistory, ...evaluation }: Omit<Evaluation, 'id' | 'createdAt'> & { id?: string; createdAt: Date },
): Promise<Evaluation> {
  return db
    .insertInto('evaluations')
    .values({ ...evaluation, habits: JSON.stringify(habits), clinicalHistory: JSON.stringify(clinicalHistory) })
    .onConflict(keepExistingRow('evaluations', 'patientId'))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(createIdConflictError);
}
