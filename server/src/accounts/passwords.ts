import type { Session } from '@mesura/domain/accounts';
import { hash, verify } from '@node-rs/argon2';
import { generateToken } from '../crypto/secrets';
import type { Database, DatabaseTransaction } from '../db/database';
import type { ErrorDefinition } from '../http/errors';
import { clearThrottle, FailedAttemptError, runThrottled, type Throttle } from '../throttles/throttle';
import { createSession } from './sessions';
import { getUser } from './users';

/** Verified when an address has no account, so that the response time does not reveal it. */
const DUMMY_PASSWORD_HASH = await hashPassword(generateToken());

export interface PasswordAttempt {
  email: string;
  password: string;
  clientAddress: string;
  now: Date;
  /** The error that a wrong email or password raises. */
  failure: ErrorDefinition;
}

function getAccountThrottle(email: string): Throttle {
  return { key: `password:account:${email}`, limit: 10 };
}

/** Hashes with Argon2id at the library's default cost: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Verifies the password under the sign-in throttles, then runs `action` in the same transaction. */
export function runWithPassword<Result>(
  db: Database,
  { email, password, clientAddress, now, failure }: PasswordAttempt,
  action: (transaction: DatabaseTransaction, userId: string) => Promise<Result>,
): Promise<Result> {
  const addressThrottle = { key: `password:address:${clientAddress}`, limit: 100 };
  return runThrottled(db, [getAccountThrottle(email), addressThrottle], now, async (transaction) => {
    // The lock makes a concurrent password reset wait, so that it also ends the session that `action` creates.
    const user = await transaction
      .selectFrom('users')
      .select(['id', 'passwordHash'])
      .where('email', '=', email)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const isCorrect = await verify(user?.passwordHash ?? DUMMY_PASSWORD_HASH, password);
    if (!user || !isCorrect) {
      throw new FailedAttemptError(failure);
    }
    return action(transaction, user.id);
  });
}

/** Sets the password, ends every session and reset code of the user, and starts a new session. */
export async function replacePassword(
  db: DatabaseTransaction,
  userId: string,
  password: string,
  now: Date,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await db.deleteFrom('passwordResets').where('userId', '=', userId).execute();
  const user = await getUser(db, userId);
  await clearThrottle(db, getAccountThrottle(user.email));
  return { token: await createSession(db, userId, now), user };
}
