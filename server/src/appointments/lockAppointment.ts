import type { Appointment } from '@mesura/domain/appointments';
import type { DatabaseTransaction } from '../db/database';
import type { Caller } from '../http/caller';
import { ApiError, NO_ACCESS } from '../http/errors';
import { type LockedPatient, lockPatient } from '../patients/patientAccess';
import { getAppointment } from './queries';

/** A visit of the current practice. The transaction holds its patient's row lock, which every change to it takes. */
export type LockedAppointment = Appointment & { nutritionistId: string };

/** Refuses a visit of another record, and one with a former practice, which is read-only history. */
export async function getLockedAppointment(
  db: DatabaseTransaction,
  patient: LockedPatient,
  appointmentId: string,
): Promise<LockedAppointment> {
  const { nutritionistId, ...appointment } = await getAppointment(db, appointmentId);
  if (appointment.patientId !== patient.id || !nutritionistId) {
    throw new ApiError(NO_ACCESS);
  }
  return { ...appointment, nutritionistId };
}

/** Locks the visit's patient, checks the caller's access, and reads the visit under that lock. */
export async function lockAppointment(
  db: DatabaseTransaction,
  caller: Caller,
  appointmentId: string,
): Promise<LockedAppointment> {
  const { patientId } = await getAppointment(db, appointmentId);
  return getLockedAppointment(db, await lockPatient(db, caller, patientId), appointmentId);
}
