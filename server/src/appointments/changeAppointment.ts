import {
  type Appointment,
  type AppointmentDetails,
  canMarkDone,
  canPatientChange,
  hasStarted,
  isLive,
  type StatusChange,
} from '@mesura/domain/appointments';
import type { Role } from '@mesura/domain/contract';
import type { Instant } from '@mesura/domain/dates';
import { isEqual } from 'date-fns';
import type { DatabaseTransaction } from '../db/database';
import { ApiError } from '../http/errors';
import { getPractice } from '../practices/queries';
import { listSlots, reserveTime } from './availability';
import {
  APPOINTMENT_CLOSED,
  APPOINTMENT_NOT_STARTED,
  CHANGE_DEADLINE_PASSED,
  RESCHEDULING_UNAVAILABLE,
  SLOT_NOT_OFFERED,
} from './errors';
import type { LockedAppointment } from './lockAppointment';
import { notifyChange } from './notifyChange';
import { getVisitParticipants } from './participants';
import { updateAppointment } from './queries';
import { replaceReminders } from './reminders';

interface ChangeContext {
  changedBy: Role;
  now: Date;
}

function assertChangeable(appointment: Appointment, { changedBy, now }: ChangeContext): void {
  if (!isLive(appointment)) {
    throw new ApiError(APPOINTMENT_CLOSED);
  }
  if (changedBy === 'patient' && !canPatientChange(appointment, now)) {
    throw new ApiError(CHANGE_DEADLINE_PASSED);
  }
}

async function assertOfferedToPatient(
  db: DatabaseTransaction,
  appointment: LockedAppointment,
  startsAt: Instant,
  now: Date,
): Promise<void> {
  const { subscriptionStatus } = await getPractice(db, appointment.nutritionistId, now);
  if (subscriptionStatus !== 'active') {
    throw new ApiError(RESCHEDULING_UNAVAILABLE);
  }
  const slots = await listSlots(db, appointment, now);
  if (!slots.some((slot) => isEqual(slot, startsAt))) {
    throw new ApiError(SLOT_NOT_OFFERED);
  }
}

/** Changes the start, length or note. A request that changes nothing notifies nobody, so a retry is safe. */
export async function editAppointment(
  db: DatabaseTransaction,
  previous: LockedAppointment,
  changes: Partial<AppointmentDetails>,
  context: ChangeContext,
): Promise<Appointment> {
  const { changedBy, now } = context;
  const next = { ...previous, ...changes };
  const isMoved = !isEqual(next.startsAt, previous.startsAt);
  const hasNewTime = isMoved || next.durationMin !== previous.durationMin;
  if (isLive(previous) && !hasNewTime && next.note === previous.note) {
    return previous;
  }
  assertChangeable(previous, context);
  // An unchanged time is not checked again, because the work hours may have changed since the booking.
  const time = hasNewTime ? await reserveTime(db, next, now) : {};
  if (changedBy === 'patient') {
    await assertOfferedToPatient(db, previous, next.startsAt, now);
  }
  const status = isMoved ? 'rescheduled' : previous.status;
  const updated = await updateAppointment(db, previous.id, { ...time, note: next.note, status, changedBy });
  if (!hasStarted(previous, now) || !hasStarted(next, now)) {
    await notifyChange(db, previous.id, { ...context, kind: isMoved ? 'appointmentMoved' : 'appointmentUpdated' });
  }
  return updated;
}

/** Cancels without checking the patient's deadline. The transaction must hold the patient's row lock. */
export async function recordCancellation(
  db: DatabaseTransaction,
  appointmentId: string,
  context: ChangeContext,
): Promise<Appointment> {
  const cancelled = await updateAppointment(db, appointmentId, { status: 'cancelled', changedBy: context.changedBy });
  if (!hasStarted(cancelled, context.now)) {
    await notifyChange(db, appointmentId, { ...context, kind: 'appointmentCancelled' });
  }
  return cancelled;
}

export async function cancelAppointment(
  db: DatabaseTransaction,
  appointment: LockedAppointment,
  context: ChangeContext,
): Promise<Appointment> {
  if (appointment.status === 'cancelled') {
    return appointment;
  }
  assertChangeable(appointment, context);
  return recordCancellation(db, appointment.id, context);
}

/** Marks a visit done or no-show. A live `status` undoes the mark. */
export async function markAppointment(
  db: DatabaseTransaction,
  appointment: LockedAppointment,
  status: StatusChange['status'],
  now: Date,
): Promise<Appointment> {
  if (appointment.status === 'cancelled') {
    throw new ApiError(APPOINTMENT_CLOSED);
  }
  const { timeZone } = await getPractice(db, appointment.nutritionistId, now);
  const isTooEarly =
    (status === 'done' && !canMarkDone(appointment, now, timeZone)) ||
    (status === 'noShow' && !hasStarted(appointment, now));
  if (isTooEarly) {
    throw new ApiError(APPOINTMENT_NOT_STARTED);
  }
  const marked = await updateAppointment(db, appointment.id, { status, changedBy: 'nutritionist' });
  await replaceReminders(db, await getVisitParticipants(db, appointment.id), now);
  return marked;
}
