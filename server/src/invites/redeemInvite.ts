import type { CalendarDate } from '@mesura/domain/dates';
import type { InviteRedemption } from '@mesura/domain/invites';
import { schedulePatientReminders } from '../appointments/reminders';
import { recordAuditEntry } from '../audit/auditEntries';
import type { DatabaseTransaction } from '../db/database';
import { ApiError } from '../http/errors';
import { createNotice } from '../notices/createNotice';
import { attachDiary, isDetachedDiary } from '../patients/detachedDiary';
import { hasClinicalData } from '../patients/patientTables';
import { FailedAttemptError } from '../throttles/throttle';
import { transferFile } from '../transfers/transferFile';
import {
  BIRTH_DATE_CONFLICT,
  BIRTH_DATE_MISMATCH,
  BIRTH_DATE_REQUIRED,
  INVITE_EMAIL_MISMATCH,
  TRANSFER_UNCONFIRMED,
} from './errors';
import { type Invite, lockInvite, type PatientUser } from './lockInvite';
import { NO_INVITE } from './issueInvite';

/** Protects a record from an invite that reached the wrong person. */
async function verifyIdentity(
  db: DatabaseTransaction,
  { invitedRecord, ownRecord }: Invite,
  claim: { email: string; birthDate: CalendarDate | null | undefined },
): Promise<void> {
  if (invitedRecord.birthDate && ownRecord?.birthDate && invitedRecord.birthDate !== ownRecord.birthDate) {
    throw new FailedAttemptError(BIRTH_DATE_CONFLICT);
  }
  if (!(await hasClinicalData(db, invitedRecord.id))) {
    return;
  }
  if (invitedRecord.email !== claim.email) {
    throw new FailedAttemptError(INVITE_EMAIL_MISMATCH);
  }
  const birthDate = ownRecord?.birthDate ?? claim.birthDate;
  if (invitedRecord.birthDate && invitedRecord.birthDate !== birthDate) {
    throw birthDate ? new FailedAttemptError(BIRTH_DATE_MISMATCH) : new ApiError(BIRTH_DATE_REQUIRED);
  }
}

async function linkAccount(db: DatabaseTransaction, invite: Invite, user: PatientUser, now: Date): Promise<void> {
  const { id: patientId, name, email } = invite.invitedRecord;
  const { practiceName } = invite.practice;
  await db
    .updateTable('patients')
    .set({ userId: user.userId, linkedAt: now, arrivedByTransfer: false, ...NO_INVITE })
    .where('id', '=', patientId)
    .execute();
  await recordAuditEntry(db, { patientId, actor: user, action: 'linked', details: { practiceName }, at: now });
  await createNotice(db, {
    userId: invite.nutritionistId,
    patientId,
    content: {
      kind: 'patientLinked',
      personName: name,
      accountEmail: user.email,
      isInvitedEmail: email === user.email,
    },
    dueAt: now,
  });
}

/** Transfers the file that `user` has from a practice, or else links them to the invited record. */
async function applyInvite(db: DatabaseTransaction, invite: Invite, user: PatientUser, now: Date): Promise<string> {
  const { ownRecord, invitedRecord } = invite;
  if (ownRecord && !(await isDetachedDiary(db, ownRecord))) {
    await transferFile(db, { ...invite, ownRecord }, user, now);
    return ownRecord.id;
  }
  if (ownRecord) {
    await attachDiary(db, ownRecord.id, invitedRecord.id);
  }
  await linkAccount(db, invite, user, now);
  return invitedRecord.id;
}

/** Returns the id of the record that `user` has afterwards. */
export async function redeemInvite(
  db: DatabaseTransaction,
  user: PatientUser,
  { code, confirmTransfer, birthDate }: InviteRedemption,
  now: Date,
): Promise<string> {
  const invite = await lockInvite(db, user.userId, code, now);
  if (invite.ownRecord && !confirmTransfer) {
    throw new ApiError(TRANSFER_UNCONFIRMED);
  }
  await verifyIdentity(db, invite, { email: user.email, birthDate });
  const patientId = await applyInvite(db, invite, user, now);
  await schedulePatientReminders(db, patientId, now);
  return patientId;
}
