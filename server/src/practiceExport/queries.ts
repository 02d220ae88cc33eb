import type { Instant } from '@mesura/domain/dates';
import type { Patient } from '@mesura/domain/patients';
import { sql } from 'kysely';
import type { Actor } from '../audit/auditEntries';
import type { Database } from '../db/database';

export interface ExportedPatient extends Pick<Patient, 'id' | 'name' | 'email' | 'phone' | 'birthDate' | 'sex'> {
  archivedAt: Instant | null;
}

function selectCurrentPatients(db: Database, nutritionistId: string) {
  return db.selectFrom('patients').where('nutritionistId', '=', nutritionistId);
}

export function listExportedPatients(db: Database, nutritionistId: string): Promise<ExportedPatient[]> {
  return selectCurrentPatients(db, nutritionistId)
    .leftJoin('archivedPatients', 'patientId', 'id')
    .select(['id', 'name', 'email', 'phone', 'birthDate', 'sex', 'archivedAt'])
    .orderBy('name')
    .orderBy('id')
    .execute();
}

/** Returns those of `patientIds` whose record the practice holds now. */
export async function findCurrentPatientIds(
  db: Database,
  nutritionistId: string,
  patientIds: string[],
): Promise<Set<string>> {
  const rows = await selectCurrentPatients(db, nutritionistId)
    .select('id')
    .where('id', '=', (eb) => eb.fn.any(eb.val([...new Set(patientIds)])))
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** Adds an `exported` entry to the file of every current patient, in one statement. */
export async function recordPracticeExport(db: Database, { userId, name }: Actor, now: Date): Promise<void> {
  await sql`
    insert into audit_entries (patient_id, actor_id, actor_name, action, details, at)
    select id, nutritionist_id, ${name}, 'exported', '{}', ${now} from patients where nutritionist_id = ${userId}
    for key share
  `.execute(db);
}
