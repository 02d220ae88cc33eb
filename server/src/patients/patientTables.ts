import { sql } from 'kysely';
import type { Database, Tables } from '../db/database';

// Every table with a foreign key to `patients` is in exactly one of these lists; a test compares them with the schema.
// The exception is `formerPatients`, which `transferFile` handles itself.

/** Health data. It moves with the file, and its presence makes an invite check who redeems it. */
export const CLINICAL_TABLES = [
  'measurements',
  'goals',
  'evaluations',
  'recommendations',
  'diaryEntries',
  'planTargets',
  'mealPlans',
  'visitNotes',
  'diaryComments',
] as const satisfies (keyof Tables)[];

/** Other rows that move with the file. */
export const ADMINISTRATIVE_TABLES = [
  'appointments',
  'notices',
  'auditEntries',
  'transferLogs',
] as const satisfies (keyof Tables)[];

/** The working state of the current practice. It is deleted when the file leaves that practice. */
export const PRACTICE_ONLY_TABLES = [
  'planDrafts',
  'attentionSnoozes',
  'archivedPatients',
] as const satisfies (keyof Tables)[];

export async function hasClinicalData(db: Database, patientId: string): Promise<boolean> {
  const selectRows = (table: (typeof CLINICAL_TABLES)[number] | 'appointments') =>
    db.selectFrom(table).select('patientId').where('patientId', '=', patientId);
  const subqueries = [...CLINICAL_TABLES.map(selectRows), selectRows('appointments').where('note', 'is not', null)];
  const { hasRows } = await db
    .selectNoFrom((eb) => eb.or(subqueries.map((rows) => eb.exists(rows))).as('hasRows'))
    .executeTakeFirstOrThrow();
  return Boolean(hasRows);
}

export async function deletePracticeOnlyRows(db: Database, patientId: string): Promise<void> {
  for (const table of PRACTICE_ONLY_TABLES) {
    await sql`delete from ${sql.table(table)} where patient_id = ${patientId}`.execute(db);
  }
}

/** Reassigns every row of record `sourceId` to record `targetId`. */
export async function movePatientRows(db: Database, sourceId: string, targetId: string): Promise<void> {
  for (const table of [...CLINICAL_TABLES, ...ADMINISTRATIVE_TABLES, ...PRACTICE_ONLY_TABLES]) {
    await sql`update ${sql.table(table)} set patient_id = ${targetId} where patient_id = ${sourceId}`.execute(db);
  }
}
