import { addMinutes } from 'date-fns';
import { sql } from 'kysely';
import { hashSecret } from '../crypto/secrets';
import type { Database, DatabaseTransaction } from '../db/database';
import { ApiError, TOO_MANY_ATTEMPTS } from '../http/errors';

const WINDOW_MINUTES = 15;

export interface Throttle {
  key: string;
  /** The number of attempts allowed in one window. */
  limit: number;
}

/** A wrong password, code or birth date. `runThrottled` counts it as a failed attempt. */
export class FailedAttemptError extends ApiError {}

async function assertBelowLimits(db: Database, throttles: Throttle[], now: Date): Promise<void> {
  const exhaustedThrottle = await db
    .selectFrom('throttles')
    .select('keyHash')
    .where('expiresAt', '>', now.toISOString())
    .where((eb) =>
      eb.or(throttles.map(({ key, limit }) => eb('keyHash', '=', hashSecret(key)).and('attemptCount', '>=', limit))),
    )
    .executeTakeFirst();
  if (exhaustedThrottle) {
    throw new ApiError(TOO_MANY_ATTEMPTS);
  }
}

/** Counts one attempt against each throttle, and throws if that exceeds a limit. */
export async function recordAttempt(db: Database, throttles: Throttle[], now: Date): Promise<void> {
  const isExpired = sql`throttles.expires_at <= ${now}`;
  for (const { key, limit } of throttles) {
    const { attemptCount } = await db
      .insertInto('throttles')
      .values({ keyHash: hashSecret(key), attemptCount: 1, expiresAt: addMinutes(now, WINDOW_MINUTES) })
      .onConflict((conflict) =>
        conflict.column('keyHash').doUpdateSet({
          attemptCount: sql`case when ${isExpired} then 1 else throttles.attempt_count + 1 end`,
          expiresAt: sql`case when ${isExpired} then excluded.expires_at else throttles.expires_at end`,
        }),
      )
      .returning('attemptCount')
      .executeTakeFirstOrThrow();
    if (attemptCount > limit) {
      throw new ApiError(TOO_MANY_ATTEMPTS);
    }
  }
}

export async function clearThrottle(db: Database, { key }: Throttle): Promise<void> {
  await db.deleteFrom('throttles').where('keyHash', '=', hashSecret(key)).execute();
}

/**
 * Runs `verify` unless a throttle is exhausted, and counts each `FailedAttemptError`. Attempts that share the first
 * throttle's key run one at a time on every server, so a burst of parallel guesses cannot exceed its limit.
 */
export async function runThrottled<Result>(
  db: Database,
  throttles: [Throttle, ...Throttle[]],
  now: Date,
  verify: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  const outcome = await db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${throttles[0].key}, 0))`.execute(transaction);
    await assertBelowLimits(transaction, throttles, now);
    await sql`savepoint attempt`.execute(transaction);
    try {
      return { result: await verify(transaction) };
    } catch (error) {
      if (!(error instanceof FailedAttemptError)) {
        throw error;
      }
      // The writes of the attempt are undone, while its count is committed.
      await sql`rollback to savepoint attempt`.execute(transaction);
      await recordAttempt(transaction, throttles, now);
      return { error };
    }
  });
  if (outcome.error) {
    throw outcome.error;
  }
  return outcome.result;
}
