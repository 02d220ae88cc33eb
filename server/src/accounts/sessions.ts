import { differenceInMinutes, subHours } from 'date-fns';
import { generateToken, hashSecret } from '../crypto/secrets';
import type { Database } from '../db/database';
import { type BindValue, precompileQuery } from '../db/precompileQuery';
import type { Caller } from '../http/caller';
import type { PatientHolders } from '../patients/patientAccess';

const IDLE_TIMEOUT_HOURS = 30 * 24;

/** `lastUsedAt` is written at most this often, so that most reads cause no write. */
const RENEWAL_INTERVAL_MINUTES = 10;

interface SessionLookup {
  token: string;
  /** The record that the request addresses. Its holders are read in the same query. */
  patientId: string | undefined;
  now: Date;
}

/** Returns the earliest `lastUsedAt` of a session that is still valid at `now`. */
export function getIdleCutoff(now: Date): string {
  return subHours(now, IDLE_TIMEOUT_HOURS).toISOString();
}

export async function createSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashSecret(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

const selectSession = precompileQuery(
  (db, bind: BindValue<{ tokenHash: Buffer; patientId: string | null; idleCutoff: string }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin('practices', 'practices.nutritionistId', 'users.id')
      .leftJoin('patients', (join) => join.on('patients.id', '=', bind('patientId')))
      .select(['sessions.userId', 'users.role', 'users.name', 'users.email', 'users.language', 'subscriptionEndsAt'])
      .select(['lastUsedAt', 'patients.nutritionistId', 'patients.userId as patientUserId'])
      .where('tokenHash', '=', bind('tokenHash'))
      .where('lastUsedAt', '>=', bind('idleCutoff')),
);

export async function findSession(
  db: Database,
  { token, patientId, now }: SessionLookup,
): Promise<{ caller: Caller; patientHolders: PatientHolders } | undefined> {
  const tokenHash = hashSecret(token);
  const [row] = (await selectSession(db, { tokenHash, patientId: patientId ?? null, idleCutoff: getIdleCutoff(now) }))
    .rows;
  if (!row) {
    return undefined;
  }
  const { lastUsedAt, nutritionistId, patientUserId, ...user } = row;
  if (differenceInMinutes(now, lastUsedAt) >= RENEWAL_INTERVAL_MINUTES) {
    await db.updateTable('sessions').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash).execute();
  }
  return { caller: { ...user, tokenHash }, patientHolders: { nutritionistId, userId: patientUserId } };
}

export async function deleteSession(db: Database, tokenHash: Buffer): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
