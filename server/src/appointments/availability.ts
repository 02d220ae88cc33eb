import {
  getSlotRange,
  getVisitPeriod,
  isWithinWorkHours,
  listFreeSlots,
  resolveClockTime,
  type VisitTime,
} from '@mesura/domain/appointments';
import type { Instant } from '@mesura/domain/dates';
import { addMinutes } from 'date-fns';
import type { Database, DatabaseTransaction } from '../db/database';
import { ApiError } from '../http/errors';
import { getPractice, lockPractice } from '../practices/queries';
import { OUTSIDE_WORK_HOURS, OVERLAP } from './errors';
import { listOverlappingVisits } from './queries';

/** A visit to place in a practice's agenda. A stored visit with this `id` does not block it. */
interface VisitRequest {
  id?: string;
  nutritionistId: string;
  durationMin: number;
}

export async function listSlots(db: Database, visit: VisitRequest, now: Date): Promise<Instant[]> {
  const { id, nutritionistId, durationMin } = visit;
  const practice = await getPractice(db, nutritionistId, now);
  const range = getSlotRange(now, practice.timeZone);
  const end = addMinutes(resolveClockTime(range.to, '24:00', practice.timeZone), durationMin).getTime();
  const bookedVisits = await listOverlappingVisits(db, nutritionistId, { start: now.getTime(), end }, id);
  return listFreeSlots(practice, { ...range, durationMin, bookedVisits, now });
}

/**
 * Checks that the time is open and free, and returns its column values. The practice's row lock keeps it free until
 * the transaction ends; without that lock, concurrent writes deadlock on the exclusion constraint.
 */
export async function reserveTime(db: DatabaseTransaction, visit: VisitRequest & VisitTime, now: Date) {
  const period = getVisitPeriod(visit);
  const practice = await lockPractice(db, visit.nutritionistId, now);
  if (!isWithinWorkHours(practice, visit)) {
    throw new ApiError(OUTSIDE_WORK_HOURS);
  }
  const overlappingVisits = await listOverlappingVisits(db, visit.nutritionistId, period, visit.id);
  if (overlappingVisits.length > 0) {
    throw new ApiError(OVERLAP);
  }
  return { startsAt: new Date(period.start), endsAt: new Date(period.end), durationMin: visit.durationMin };
}
