import { type CalendarDate, getCalendarDate } from '@mesura/domain/dates';
import type { Database } from '../db/database';
import { ApiError, NO_ACCESS } from '../http/errors';

export interface Letterhead {
  patientName: string;
  /** Both names are `null` when no practice holds the record. */
  practiceName: string | null;
  nutritionistName: string | null;
  /** The practice's time zone, or UTC without a practice. */
  timeZone: string;
  /** The current date in `timeZone`. */
  date: CalendarDate;
}

export async function loadLetterhead(db: Database, patientId: string, now: Date): Promise<Letterhead> {
  const row = await db
    .selectFrom('patients')
    .leftJoin('practices', 'practices.nutritionistId', 'patients.nutritionistId')
    .leftJoin('users', 'users.id', 'patients.nutritionistId')
    .select(['patients.name as patientName', 'practiceName', 'users.name as nutritionistName', 'practices.timeZone'])
    .where('patients.id', '=', patientId)
    .executeTakeFirstOrThrow(() => new ApiError(NO_ACCESS));
  const timeZone = row.timeZone ?? 'UTC';
  return { ...row, timeZone, date: getCalendarDate(now, timeZone) };
}
