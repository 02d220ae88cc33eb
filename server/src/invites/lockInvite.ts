import type { Practice } from '@mesura/domain/practices';
import type { Actor } from '../audit/auditEntries';
import type { Database, DatabaseTransaction } from '../db/database';
import { ApiError } from '../http/errors';
import type { LockedPatient } from '../patients/patientAccess';
import { getPractice } from '../practices/queries';
import { FailedAttemptError, runThrottled } from '../throttles/throttle';
import { ALREADY_LINKED, INVALID_INVITE, PRACTICE_INACTIVE } from './errors';

export interface PatientUser extends Actor {
  email: string;
}

export interface Invite {
  /** The record that holds the code. */
  invitedRecord: LockedPatient;
  /** The record that the user already has. */
  ownRecord: LockedPatient | undefined;
  nutritionistId: string;
  practice: Practice;
}

/** Runs `attempt` under the invite throttles. The address comes first because a sign-up chooses its own email. */
export function runInviteAttempt<Result>(
  db: Database,
  { email, clientAddress, now }: { email: string; clientAddress: string; now: Date },
  attempt: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  const addressThrottle = { key: `invite:address:${clientAddress}`, limit: 30 };
  const accountThrottle = { key: `invite:account:${email}`, limit: 10 };
  return runThrottled(db, [addressThrottle, accountThrottle], now, attempt);
}

/** Locks the invited record and the user's own record, and checks that the user can join that practice. */
export async function lockInvite(db: DatabaseTransaction, userId: string, code: string, now: Date): Promise<Invite> {
  // Serializes the redemptions of one user, who may have no record to lock yet.
  await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const records = await db
    .selectFrom('patients')
    .selectAll()
    .where((eb) =>
      eb('userId', '=', userId).or(eb('inviteCode', '=', code).and('inviteExpiresAt', '>=', now.toISOString())),
    )
    .orderBy('id')
    .forUpdate()
    .execute();
  const invitedRecord = records.find((record) => record.inviteCode === code);
  const ownRecord = records.find((record) => record.userId === userId);
  if (!invitedRecord?.nutritionistId) {
    throw new FailedAttemptError(INVALID_INVITE);
  }
  const { nutritionistId } = invitedRecord;
  if (nutritionistId === ownRecord?.nutritionistId) {
    throw new ApiError(ALREADY_LINKED);
  }
  const practice = await getPractice(db, nutritionistId, now);
  if (practice.subscriptionStatus !== 'active') {
    throw new ApiError(PRACTICE_INACTIVE);
  }
  return { invitedRecord, ownRecord, nutritionistId, practice };
}
