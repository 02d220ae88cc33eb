import {
  type Appointment,
  DURATION_RANGE,
  LIVE_STATUSES,
  type Period,
  type VisitTime,
} from '@mesura/domain/appointments';
import { subMinutes } from 'date-fns';
import type { Updateable } from 'kysely';
import type { Database } from '../db/database';
import { ApiError, NO_ACCESS } from '../http/errors';
import type { AppointmentTables } from './tables';

function selectAppointments(db: Database) {
  return db
    .selectFrom('appointments')
    .innerJoin('patients', 'patients.id', 'appointments.patientId')
    .select(['appointments.id', 'appointments.nutritionistId', 'patientId', 'patients.name as patientName'])
    .select(['startsAt', 'durationMin', 'note', 'status', 'changedBy'])
    .orderBy('startsAt');
}

export function findAppointment(db: Database, appointmentId: string): Promise<Appointment | undefined> {
  return selectAppointments(db).where('appointments.id', '=', appointmentId).executeTakeFirst();
}

export function getAppointment(db: Database, appointmentId: string): Promise<Appointment> {
  return selectAppointments(db)
    .where('appointments.id', '=', appointmentId)
    .executeTakeFirstOrThrow(() => new ApiError(NO_ACCESS));
}

/** Lists every visit of the record, oldest first. */
export function listPatientAppointments(db: Database, patientId: string): Promise<Appointment[]> {
  return selectAppointments(db).where('patientId', '=', patientId).execute();
}

/** Lists the visits that start in `period` and are not cancelled. */
export function listAgendaAppointments(db: Database, nutritionistId: string, period: Period): Promise<Appointment[]> {
  return selectAppointments(db)
    .where('appointments.nutritionistId', '=', nutritionistId)
    .where('status', '<>', 'cancelled')
    .where('startsAt', '>=', new Date(period.start).toISOString())
    .where('startsAt', '<', new Date(period.end).toISOString())
    .execute();
}

export function listUnmarkedAppointments(db: Database, nutritionistId: string, now: Date): Promise<Appointment[]> {
  return selectAppointments(db)
    .where('appointments.nutritionistId', '=', nutritionistId)
    .where('status', 'in', LIVE_STATUSES)
    .where('endsAt', '<=', now.toISOString())
    .execute();
}

/** Lists the visits that occupy part of `period`, except visit `ignoredId`. */
export async function listOverlappingVisits(
  db: Database,
  nutritionistId: string,
  period: Period,
  ignoredId?: string,
): Promise<VisitTime[]> {
  const visits = await db
    .selectFrom('appointments')
    .select(['id', 'startsAt', 'durationMin'])
    .where('nutritionistId', '=', nutritionistId)
    .where('status', '<>', 'cancelled')
    // Implied by the condition on `endsAt`; it bounds the index scan.
    .where('startsAt', '>', subMinutes(period.start, DURATION_RANGE.max).toISOString())
    .where('startsAt', '<', new Date(period.end).toISOString())
    .where('endsAt', '>', new Date(period.start).toISOString())
    .execute();
  return visits.filter(({ id }) => id !== ignoredId);
}

/** Applies `changes` and increments the revision. */
export async function updateAppointment(
  db: Database,
  appointmentId: string,
  changes: Updateable<AppointmentTables['appointments']>,
): Promise<Appointment> {
  await db
    .updateTable('appointments')
    .set((eb) => ({ ...changes, revision: eb('revision', '+', 1) }))
    .where('id', '=', appointmentId)
    .execute();
  return getAppointment(db, appointmentId);
}
