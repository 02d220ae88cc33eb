import { type CalendarDate, getCalendarDate } from '@mesura/domain/dates';
import type { Practice, PracticeSettings } from '@mesura/domain/practices';
import { getSubscriptionStatus } from '@mesura/domain/subscriptions';
import type { Database, DatabaseTransaction } from '../db/database';
import { ApiError, defineFutureDateError } from '../http/errors';

function selectPractice(db: Database, nutritionistId: string) {
  return db
    .selectFrom('practices')
    .select(['practiceName', 'timeZone', 'slotMinutes', 'workHours', 'breaks', 'timeOff'])
    .select(['subscriptionPlan', 'subscriptionEndsAt'])
    .where('nutritionistId', '=', nutritionistId);
}

function toPractice(row: Omit<Practice, 'subscriptionStatus'>, now: Date): Practice {
  return { ...row, subscriptionStatus: getSubscriptionStatus(row.subscriptionEndsAt, now) };
}

export async function getPractice(db: Database, nutritionistId: string, now: Date): Promise<Practice> {
  return toPractice(await selectPractice(db, nutritionistId).executeTakeFirstOrThrow(), now);
}

/** Locks the practice's row. A transaction that also locks a patient must lock the patient first. */
export async function lockPractice(db: DatabaseTransaction, nutritionistId: string, now: Date): Promise<Practice> {
  return toPractice(await selectPractice(db, nutritionistId).forNoKeyUpdate().executeTakeFirstOrThrow(), now);
}

export async function updatePractice(
  db: Database,
  nutritionistId: string,
  changes: Partial<PracticeSettings>,
): Promise<void> {
  const { workHours, breaks, timeOff } = changes;
  await db
    .updateTable('practices')
    .set({
      ...changes,
      // Keeps the statement valid when `changes` is empty.
      nutritionistId,
      workHours: workHours && JSON.stringify(workHours),
      breaks: breaks && JSON.stringify(breaks),
      timeOff: timeOff && JSON.stringify(timeOff),
    })
    .where('nutritionistId', '=', nutritionistId)
    .execute();
}

/** Returns the current date in the practice's time zone. */
export async function getPracticeDate(db: Database, nutritionistId: string, now: Date): Promise<CalendarDate> {
  const { timeZone } = await getPractice(db, nutritionistId, now);
  return getCalendarDate(now, timeZone);
}

/** Refuses each value of `dates` that is after the practice's current date. The keys are request field names. */
export async function assertNoFutureDate(
  db: Database,
  nutritionistId: string,
  dates: Record<string, CalendarDate | null | undefined>,
  now: Date,
): Promise<void> {
  const today = await getPracticeDate(db, nutritionistId, now);
  for (const [field, date] of Object.entries(dates)) {
    if (date && date > today) {
      throw new ApiError(defineFutureDateError(field));
    }
  }
}
