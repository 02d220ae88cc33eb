import type { CalendarDate } from '@mesura/domain/dates';
import type { Patient, PatientRow } from '@mesura/domain/patients';
import { createNameMatcher } from '@mesura/domain/text';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { ApiError, NO_ACCESS } from '../http/errors';

const nameCollator = new Intl.Collator('es', { sensitivity: 'base' });

const statusColumn = sql<Patient['status']>`
  case when patients.user_id is not null then 'linked' when invite_code is not null then 'pending' else 'unlinked' end
`.as('status');

export const lastVisitColumn = sql<CalendarDate | null>`
  greatest(
    (select max(date) from measurements where patient_id = patients.id and source = 'visit'),
    (
      select (max(starts_at) at time zone coalesce(practices.time_zone, 'UTC'))::date
      from appointments where patient_id = patients.id and status = 'done'
    )
  )
`.as('lastVisit');

function selectPatientRows(db: Database) {
  return db
    .selectFrom('patients')
    .leftJoin('practices', 'practices.nutritionistId', 'patients.nutritionistId')
    .select(['patients.id', 'patients.name', 'inviteCode', statusColumn, lastVisitColumn]);
}

export async function listPatients(db: Database, nutritionistId: string, query = ''): Promise<PatientRow[]> {
  const currentRows = await selectPatientRows(db).where('patients.nutritionistId', '=', nutritionistId).execute();
  const formerRows = await db
    .selectFrom('formerPatients')
    .select(['patientId as id', 'name', sql.lit('transferred' as const).as('status')])
    .where('nutritionistId', '=', nutritionistId)
    .execute();
  const matchesQuery = createNameMatcher(query);
  return [...currentRows, ...formerRows]
    .filter(({ name }) => query === '' || matchesQuery(name))
    .sort((first, second) => nameCollator.compare(first.name, second.name));
}

export async function listPatientIds(db: Database, nutritionistId: string): Promise<string[]> {
  const rows = await db.selectFrom('patients').select('id').where('nutritionistId', '=', nutritionistId).execute();
  return rows.map(({ id }) => id);
}

export function getPatient(db: Database, patientId: string): Promise<Patient> {
  return selectPatientRows(db)
    .leftJoin('users', 'users.id', 'patients.userId')
    .select(['patients.email', 'phone', 'birthDate', 'sex', 'inviteExpiresAt', 'arrivedByTransfer'])
    .select('users.email as accountEmail')
    .where('patients.id', '=', patientId)
    .executeTakeFirstOrThrow(() => new ApiError(NO_ACCESS));
}
