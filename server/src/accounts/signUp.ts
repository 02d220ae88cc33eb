import type { Session, SignUp } from '@mesura/domain/accounts';
import type { Language } from '@mesura/domain/language';
import type { Database, DatabaseTransaction } from '../db/database';
import { ApiError } from '../http/errors';
import { runInviteAttempt } from '../invites/lockInvite';
import { redeemInvite } from '../invites/redeemInvite';
import { EMAIL_TAKEN, INVITE_FOR_PATIENTS } from './errors';
import { hashPassword } from './passwords';
import { createSession } from './sessions';
import { USER_COLUMNS } from './users';

interface SignUpContext {
  language: Language;
  clientAddress: string;
  now: Date;
}

/** Creates the account, its practice or its link to a record, and its first session in one transaction. */
export async function signUpUser(
  db: Database,
  input: SignUp,
  { language, clientAddress, now }: SignUpContext,
): Promise<Session> {
  const { role, name, email, inviteCode, birthDate } = input;
  if (inviteCode && role !== 'patient') {
    throw new ApiError(INVITE_FOR_PATIENTS);
  }
  const passwordHash = await hashPassword(input.password);

  async function createAccount(transaction: DatabaseTransaction): Promise<Session> {
    const user = await transaction
      .insertInto('users')
      .values({ role, name, email, passwordHash, language: input.language ?? language, createdAt: now })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow(() => new ApiError(EMAIL_TAKEN));
    if (role === 'nutritionist') {
      await transaction
        .insertInto('practices')
        .values({
          nutritionistId: user.id,
          practiceName: input.practiceName ?? name,
          timeZone: input.timeZone ?? 'UTC',
        })
        .execute();
    }
    if (inviteCode) {
      await redeemInvite(transaction, { userId: user.id, name, email }, { code: inviteCode, birthDate }, now);
    }
    return { token: await createSession(transaction, user.id, now), user };
  }

  return inviteCode
    ? runInviteAttempt(db, { email, clientAddress, now }, createAccount)
    : db.transaction().execute(createAccount);
}
