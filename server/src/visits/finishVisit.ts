import type { Appointment } from '@mesura/domain/appointments';
import { getCalendarDate } from '@mesura/domain/dates';
import type { VisitOutcome } from '@mesura/domain/visits';
import { bookAppointment } from '../appointments/bookAppointment';
import { markAppointment } from '../appointments/changeAppointment';
import { getLockedAppointment } from '../appointments/lockAppointment';
import type { Actor } from '../audit/auditEntries';
import type { DatabaseTransaction } from '../db/database';
import { insertMeasurement } from '../measurements/queries';
import type { LockedPatient } from '../patients/patientAccess';
import { getPractice } from '../practices/queries';
import { publishRecommendation } from '../recommendations/queries';
import { assertStored } from '../db/assertStored';
import { insertVisitNote } from './visitNotes';

/** Marks the visit done and stores each part of its outcome. A refusal of any part rolls back transaction `db`. */
export async function finishVisit(
  db: DatabaseTransaction,
  patient: LockedPatient,
  { appointmentId, id, measurement, note, recommendation, nextVisit }: VisitOutcome & { appointmentId: string },
  { author, now }: { author: Actor; now: Date },
): Promise<Appointment> {
  const appointment = await getLockedAppointment(db, patient, appointmentId);
  const finishedAppointment = await markAppointment(db, appointment, 'done', now);
  const { timeZone } = await getPractice(db, appointment.nutritionistId, now);
  const date = getCalendarDate(appointment.startsAt, timeZone);
  if (measurement) {
    assertStored(await insertMeasurement(db, patient.id, { ...measurement, id, date }), measurement);
  }
  if (note) {
    await insertVisitNote(db, patient.id, author, { id, date, body: note });
  }
  if (recommendation) {
    assertStored(await publishRecommendation(db, patient, { ...recommendation, id }, { author, now }), recommendation);
  }
  if (nextVisit) {
    const details = { ...nextVisit, startsAt: new Date(nextVisit.startsAt).toISOString() };
    assertStored(await bookAppointment(db, patient, { ...details, id }, now), details);
  }
  return finishedAppointment;
}
