import type { Account, User } from '@mesura/domain/accounts';
import type { Database } from '../db/database';
import { getPractice } from '../practices/queries';

export const USER_COLUMNS = ['id', 'role', 'email', 'name', 'language', 'createdAt'] as const;

export function getUser(db: Database, userId: string): Promise<User> {
  return db.selectFrom('users').select(USER_COLUMNS).where('id', '=', userId).executeTakeFirstOrThrow();
}

export function findUserByEmail(db: Database, email: string): Promise<User | undefined> {
  return db.selectFrom('users').select(USER_COLUMNS).where('email', '=', email).executeTakeFirst();
}

async function getPatientLink(
  db: Database,
  userId: string,
  now: Date,
): Promise<Pick<Account, 'patientId' | 'nutritionist'>> {
  const patient = await db
    .selectFrom('patients')
    .select(['id', 'nutritionistId'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!patient?.nutritionistId) {
    return { patientId: patient?.id };
  }
  const { name } = await getUser(db, patient.nutritionistId);
  const { practiceName, timeZone, subscriptionStatus } = await getPractice(db, patient.nutritionistId, now);
  return {
    patientId: patient.id,
    nutritionist: { name, practiceName, timeZone, isActive: subscriptionStatus === 'active' },
  };
}

export async function getAccount(db: Database, userId: string, now: Date): Promise<Omit<Account, 'supportEmail'>> {
  const user = await getUser(db, userId);
  return user.role === 'nutritionist'
    ? { user, practice: await getPractice(db, userId, now) }
    : { user, ...(await getPatientLink(db, userId, now)) };
}
