import { getCalendarDate } from '@mesura/domain/dates';
import { cancelFutureAppointments } from '../appointments/cancelFutureAppointments';
import { recordAuditEntry } from '../audit/auditEntries';
import type { DatabaseTransaction } from '../db/database';
import { mergeTargets } from '../diary/mergeTargets';
import { mergeEvaluations } from '../evaluations/mergeEvaluations';
import { mergeGoals } from '../goals/mergeGoals';
import type { Invite, PatientUser } from '../invites/lockInvite';
import { createNotice } from '../notices/createNotice';
import { deletePatientNotices } from '../notices/deleteNotices';
import type { LockedPatient } from '../patients/patientAccess';
import { deletePracticeOnlyRows, movePatientRows } from '../patients/patientTables';
import { mergePlans } from '../plans/mergePlans';

type Transfer = Invite & { ownRecord: LockedPatient };

/** Removes the patient from the old practice, which keeps one list row and one notice. */
async function leavePractice(db: DatabaseTransaction, record: LockedPatient, now: Date): Promise<void> {
  const { id: patientId, name, nutritionistId } = record;
  if (!nutritionistId) {
    return;
  }
  await cancelFutureAppointments(db, { patientId, changedBy: 'patient', now });
  await db.updateTable('appointments').set({ nutritionistId: null }).where('patientId', '=', patientId).execute();
  await deletePracticeOnlyRows(db, patientId);
  await deletePatientNotices(db, nutritionistId, patientId);
  await db.insertInto('formerPatients').values({ nutritionistId, patientId, name }).execute();
  await createNotice(db, {
    userId: nutritionistId,
    patientId: null,
    content: { kind: 'patientTransferredOut', personName: name },
    dueAt: now,
  });
}

/** Moves the invited record into the patient's own record, and deletes it. */
async function mergeRecords(db: DatabaseTransaction, transfer: Transfer, now: Date): Promise<void> {
  const { ownRecord, invitedRecord } = transfer;
  const merge = {
    ownRecordId: ownRecord.id,
    invitedRecordId: invitedRecord.id,
    newNutritionistId: transfer.nutritionistId,
    today: getCalendarDate(now, transfer.practice.timeZone),
    now,
  };
  await mergeEvaluations(db, merge);
  await mergeGoals(db, merge);
  await mergeTargets(db, merge);
  await mergePlans(db, merge);
  await movePatientRows(db, invitedRecord.id, ownRecord.id);
  // The invited record has former practices if it arrived by transfer under an account that was since deleted.
  await db
    .updateTable('formerPatients')
    .set({ patientId: ownRecord.id })
    .where('patientId', '=', invitedRecord.id)
    .where(
      'nutritionistId',
      'not in',
      db.selectFrom('formerPatients').select('nutritionistId').where('patientId', '=', ownRecord.id),
    )
    .execute();
  await db.deleteFrom('patients').where('id', '=', invitedRecord.id).execute();
}

async function joinPractice(
  db: DatabaseTransaction,
  { ownRecord, invitedRecord, nutritionistId }: Transfer,
  accountEmail: string,
  now: Date,
): Promise<void> {
  await db
    .updateTable('patients')
    .set({
      nutritionistId,
      arrivedByTransfer: true,
      linkedAt: now,
      email: ownRecord.email ?? invitedRecord.email,
      phone: ownRecord.phone ?? invitedRecord.phone,
      birthDate: ownRecord.birthDate ?? invitedRecord.birthDate,
      sex: ownRecord.sex ?? invitedRecord.sex,
    })
    .where('id', '=', ownRecord.id)
    .execute();
  await db
    .deleteFrom('formerPatients')
    .where('nutritionistId', '=', nutritionistId)
    .where('patientId', '=', ownRecord.id)
    .execute();
  const emailMismatch =
    invitedRecord.email === accountEmail ? undefined : { invitedName: invitedRecord.name, accountEmail };
  await createNotice(db, {
    userId: nutritionistId,
    patientId: ownRecord.id,
    content: { kind: 'patientTransferredIn', personName: ownRecord.name, emailMismatch },
    dueAt: now,
  });
}

/** Moves the patient's file to the inviting practice. The transaction must hold the locks of both records. */
export async function transferFile(
  db: DatabaseTransaction,
  transfer: Transfer,
  user: PatientUser,
  now: Date,
): Promise<void> {
  const { ownRecord, invitedRecord, nutritionistId } = transfer;
  const { practiceName } = transfer.practice;
  await leavePractice(db, ownRecord, now);
  await mergeRecords(db, transfer, now);
  await joinPractice(db, transfer, user.email, now);
  await db
    .insertInto('transferLogs')
    .values({
      patientId: ownRecord.id,
      fromNutritionistId: ownRecord.nutritionistId,
      toNutritionistId: nutritionistId,
      at: now,
    })
    .execute();
  // An invite to another address may describe someone else, whose imported rows must not reach this file.
  const mergedRecordId = invitedRecord.email === user.email ? invitedRecord.id : undefined;
  await recordAuditEntry(db, {
    patientId: ownRecord.id,
    actor: user,
    action: 'transferred',
    details: { practiceName, mergedRecordId },
    at: now,
  });
}
