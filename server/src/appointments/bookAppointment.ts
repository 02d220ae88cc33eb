import { type Appointment, type AppointmentDetails, hasStarted } from '@mesura/domain/appointments';
import type { DatabaseTransaction } from '../db/database';
import { createIdConflictError } from '../db/idempotentInsert';
import { ApiError, NO_ACCESS } from '../http/errors';
import type { LockedPatient } from '../patients/patientAccess';
import { reserveTime } from './availability';
import { notifyChange } from './notifyChange';
import { findAppointment, getAppointment } from './queries';

/** Books a visit with the patient's current practice. A retry with the same `id` returns the stored visit. */
export async function bookAppointment(
  db: DatabaseTransaction,
  { id: patientId, nutritionistId }: LockedPatient,
  details: AppointmentDetails & { id?: string },
  now: Date,
): Promise<Appointment> {
  if (!nutritionistId) {
    throw new ApiError(NO_ACCESS);
  }
  const stored = details.id ? await findAppointment(db, details.id) : undefined;
  if (stored?.patientId === patientId) {
    return stored;
  }
  const time = await reserveTime(db, { ...details, nutritionistId }, now);
  const { id } = await db
    .insertInto('appointments')
    .values({ ...time, id: details.id, note: details.note, patientId, nutritionistId, status: 'scheduled' })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(createIdConflictError);
  if (!hasStarted(details, now)) {
    await notifyChange(db, id, { kind: 'appointmentBooked', changedBy: 'nutritionist', now });
  }
  return getAppointment(db, id);
}
