import { type CalendarDate, getCalendarDate } from '@mesura/domain/dates';
import {
  type Brief,
  getBriefDiaryRange,
  listGoalChanges,
  listMetricChanges,
  summarizeDiary,
} from '@mesura/domain/visits';
import { listPatientAppointments } from '../appointments/queries';
import type { Database } from '../db/database';
import { listDiaryEntries } from '../diary/queries';
import { listTargets } from '../diary/targets';
import { listGoals } from '../goals/queries';
import { listMeasurements } from '../measurements/queries';
import { getPractice } from '../practices/queries';

function findLatestDateBefore(dates: CalendarDate[], today: CalendarDate): CalendarDate | null {
  const pastDates = dates.filter((date) => date < today);
  return pastDates.sort().at(-1) ?? null;
}

export async function getBrief(db: Database, nutritionistId: string, patientId: string, now: Date): Promise<Brief> {
  const [{ timeZone }, measurements, appointments, goals, targets] = await Promise.all([
    getPractice(db, nutritionistId, now),
    listMeasurements(db, patientId),
    listPatientAppointments(db, patientId),
    listGoals(db, patientId),
    listTargets(db, patientId),
  ]);
  const today = getCalendarDate(now, timeZone);
  const visitDates = [
    ...measurements.filter(({ source }) => source === 'visit').map(({ date }) => date),
    ...appointments
      .filter(({ status }) => status === 'done')
      .map(({ startsAt }) => getCalendarDate(startsAt, timeZone)),
  ];
  const lastVisit = findLatestDateBefore(visitDates, today);
  const metrics = listMetricChanges(measurements, lastVisit);
  const diaryRange = getBriefDiaryRange(lastVisit, today);
  return {
    lastVisit,
    metrics,
    goals: listGoalChanges(goals, metrics, lastVisit),
    diary: summarizeDiary(await listDiaryEntries(db, patientId, diaryRange), targets, diaryRange),
  };
}
