import { LIVE_STATUSES } from '@mesura/domain/appointments';
import type { ReasonKind } from '@mesura/domain/attention';
import type { CalendarDate } from '@mesura/domain/dates';
import { WATER_SOURCE_ID } from '@mesura/domain/diary';
import { GOAL_METRICS } from '@mesura/domain/goals';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { matchAnyId } from '../db/matchAnyId';
import { lastVisitColumn } from '../patients/queries';

export function listPatientActivity(db: Database, patientIds: string[], now: Date) {
  return db
    .selectFrom('patients')
    .innerJoin('practices', 'practices.nutritionistId', 'patients.nutritionistId')
    .select([
      'patients.id as patientId',
      'birthDate',
      lastVisitColumn,
      sql<boolean>`user_id is not null`.as('isLinked'),
      sql<boolean>`exists (select from archived_patients where patient_id = patients.id)`.as('isArchived'),
      sql<CalendarDate | null>`(invite_expires_at at time zone time_zone)::date`.as('inviteExpiryDate'),
      sql<boolean>`(invite_expires_at < ${now}) is true`.as('isInviteExpired'),
      sql<CalendarDate | null>`(
        select max(date) from diary_entries
        where patient_id = patients.id
          and source_id is distinct from ${WATER_SOURCE_ID}
          -- The patient's time zone may be one day ahead of the practice's.
          and date <= (${now}::timestamptz at time zone time_zone)::date + 1
      )`.as('lastFoodDate'),
      sql<CalendarDate | null>`(
        select (max(starts_at) at time zone time_zone)::date from appointments
        where patient_id = patients.id and status = 'noShow' and appointments.nutritionist_id is not null
      )`.as('lastNoShowDate'),
      sql<boolean>`exists (
        select from appointments
        where patient_id = patients.id and status in (${sql.join(LIVE_STATUSES)}) and ends_at > ${now}
      )`.as('hasNextVisit'),
    ])
    .where('patients.id', '=', matchAnyId(patientIds))
    .execute();
}

export function listMeasurementsSince(db: Database, patientIds: string[], from: CalendarDate) {
  return db
    .selectFrom('measurements')
    .select(['patientId', 'date', ...GOAL_METRICS])
    .where('patientId', '=', matchAnyId(patientIds))
    .where('date', '>=', from)
    .orderBy('date')
    .orderBy('entryOrder')
    .execute();
}

export function listActiveSnoozes(db: Database, patientIds: string[], today: CalendarDate) {
  return db
    .selectFrom('attentionSnoozes')
    .selectAll()
    .where('patientId', '=', matchAnyId(patientIds))
    .where('snoozedUntil', '>', today)
    .execute();
}

export async function upsertSnooze(
  db: Database,
  patientId: string,
  kind: ReasonKind,
  snoozedUntil: CalendarDate,
): Promise<void> {
  await db
    .insertInto('attentionSnoozes')
    .values({ patientId, kind, snoozedUntil })
    .onConflict((conflict) => conflict.columns(['patientId', 'kind']).doUpdateSet({ snoozedUntil }))
    .execute();
}

export async function deleteSnooze(db: Database, patientId: string, kind: ReasonKind): Promise<void> {
  await db.deleteFrom('attentionSnoozes').where('patientId', '=', patientId).where('kind', '=', kind).execute();
}

export async function archivePatient(db: Database, patientId: string, now: Date): Promise<void> {
  await db
    .insertInto('archivedPatients')
    .values({ patientId, archivedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function restorePatient(db: Database, patientId: string): Promise<void> {
  await db.deleteFrom('archivedPatients').where('patientId', '=', patientId).execute();
}
