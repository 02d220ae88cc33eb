import { appointmentRoutes } from '@mesura/domain/appointments';
import type { Database, DatabaseTransaction } from '../db/database';
import type { Caller } from '../http/caller';
import { implementRoute } from '../http/endpoint';
import { ApiError, NO_ACCESS } from '../http/errors';
import { lockPatient } from '../patients/patientAccess';
import { getPractice } from '../practices/queries';
import { resolveAgendaPeriod } from './agendaPeriod';
import { listSlots } from './availability';
import { bookAppointment } from './bookAppointment';
import { cancelAppointment, editAppointment, markAppointment } from './changeAppointment';
import { lockAppointment, type LockedAppointment } from './lockAppointment';
import { listAgendaAppointments, listPatientAppointments, listUnmarkedAppointments } from './queries';

function runWithAppointment<Result>(
  db: Database,
  caller: Caller,
  appointmentId: string,
  action: (transaction: DatabaseTransaction, appointment: LockedAppointment) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .execute(async (transaction) => action(transaction, await lockAppointment(transaction, caller, appointmentId)));
}

export const appointmentEndpoints = [
  implementRoute(appointmentRoutes.list, async ({ db, caller, query, now }) => {
    const { timeZone } = await getPractice(db, caller.userId, now);
    return { items: await listAgendaAppointments(db, caller.userId, resolveAgendaPeriod(query, timeZone, now)) };
  }),

  implementRoute(appointmentRoutes.listUnmarked, async ({ db, caller, now }) => ({
    items: await listUnmarkedAppointments(db, caller.userId, now),
  })),

  implementRoute(appointmentRoutes.listForPatient, async ({ db, params }) => ({
    items: await listPatientAppointments(db, params.id),
  })),

  implementRoute(appointmentRoutes.listSlots, async ({ db, caller, query: { appointmentId, durationMin }, now }) => {
    if (!appointmentId && caller.role === 'patient') {
      throw new ApiError(NO_ACCESS);
    }
    const slots = appointmentId
      ? await runWithAppointment(db, caller, appointmentId, (transaction, visit) => listSlots(transaction, visit, now))
      : await listSlots(db, { nutritionistId: caller.userId, durationMin }, now);
    return { items: slots.map((startsAt) => ({ startsAt })) };
  }),

  implementRoute(appointmentRoutes.create, ({ db, caller, body, now }) =>
    db.transaction().execute(async (transaction) => {
      const patient = await lockPatient(transaction, caller, body.patientId);
      return bookAppointment(transaction, patient, body, now);
    }),
  ),

  ...[appointmentRoutes.update, appointmentRoutes.reschedule].map((route) =>
    implementRoute(route, ({ db, caller, params, body, now }) =>
      runWithAppointment(db, caller, params.id, (transaction, appointment) =>
        editAppointment(transaction, appointment, body, { changedBy: caller.role, now }),
      ),
    ),
  ),

  implementRoute(appointmentRoutes.cancel, ({ db, caller, params, now }) =>
    runWithAppointment(db, caller, params.id, (transaction, appointment) =>
      cancelAppointment(transaction, appointment, { changedBy: caller.role, now }),
    ),
  ),

  implementRoute(appointmentRoutes.mark, ({ db, caller, params, body, now }) =>
    runWithAppointment(db, caller, params.id, (transaction, appointment) =>
      markAppointment(transaction, appointment, body.status, now),
    ),
  ),
];
