import { patientRoutes } from '@mesura/domain/patients';
import { listFileEvents, recordAuditEntry } from '../audit/auditEntries';
import { assertStored } from '../db/assertStored';
import { createIdConflictError, keepExistingRow } from '../db/idempotentInsert';
import { implementRoute } from '../http/endpoint';
import { issueInvite, NO_INVITE } from '../invites/issueInvite';
import { assertNoFutureDate } from '../practices/queries';
import { getPatient, listPatients } from './queries';
import { unlinkAccount } from './unlinkAccount';

export const patientEndpoints = [
  implementRoute(patientRoutes.list, async ({ db, caller, query }) => ({
    items: await listPatients(db, caller.userId, query.q),
  })),

  implementRoute(patientRoutes.create, ({ db, caller, body, publicUrl, now }) =>
    db.transaction().execute(async (transaction) => {
      await assertNoFutureDate(transaction, caller.userId, { birthDate: body.birthDate }, now);
      const patient = await transaction
        .insertInto('patients')
        .values({ ...body, nutritionistId: caller.userId, createdAt: now })
        .onConflict(keepExistingRow('patients', 'nutritionistId'))
        .returningAll()
        .executeTakeFirstOrThrow(createIdConflictError);
      assertStored(patient, body);
      // On a retry the record already has its invite or its account.
      if (patient.email && !patient.inviteCode && !patient.userId) {
        await issueInvite(transaction, patient, { caller, publicUrl, now });
      }
      return getPatient(transaction, patient.id);
    }),
  ),

  implementRoute(patientRoutes.get, ({ db, params }) => getPatient(db, params.id)),

  implementRoute(patientRoutes.update, async ({ db, caller, patient, body, now }) => {
    await assertNoFutureDate(db, caller.userId, { birthDate: body.birthDate }, now);
    const { name, email, phone, birthDate, sex } = patient;
    const previous = { name, email, phone, birthDate, sex };
    const details = { ...previous, ...body };
    await db
      .updateTable('patients')
      .set(details.email === previous.email ? details : { ...details, ...NO_INVITE })
      .where('id', '=', patient.id)
      .execute();
    await recordAuditEntry(db, {
      patientId: patient.id,
      actor: caller,
      action: 'detailsCorrected',
      details: { previous },
      at: now,
    });
    return getPatient(db, patient.id);
  }),

  implementRoute(patientRoutes.invite, async ({ db, caller, patient, publicUrl, now }) => {
    await issueInvite(db, patient, { caller, publicUrl, now });
    return getPatient(db, patient.id);
  }),

  implementRoute(patientRoutes.unlink, async ({ db, caller, patient, now }) => {
    await unlinkAccount(db, patient, caller, now);
    return getPatient(db, patient.id);
  }),

  implementRoute(patientRoutes.listHistory, async ({ db, params }) => ({ items: await listFileEvents(db, params.id) })),
];
