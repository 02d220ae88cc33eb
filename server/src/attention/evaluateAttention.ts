import {
  ATTENTION_THRESHOLDS,
  type AttentionReason,
  listAttentionReasons,
  type PatientAttention,
} from '@mesura/domain/attention';
import { groupBy } from '@mesura/domain/collections';
import { addCalendarDays } from '@mesura/domain/dates';
import type { Goal } from '@mesura/domain/goals';
import type { Patient } from '@mesura/domain/patients';
import type { Database, Tables } from '../db/database';
import { listGoals, listPracticeGoals } from '../goals/queries';
import { ApiError, NO_ACCESS } from '../http/errors';
import { getPatient, listPatients } from '../patients/queries';
import { getPracticeDate } from '../practices/queries';
import { listActiveSnoozes, listMeasurementsSince, listPatientActivity } from './queries';

interface AttentionScope {
  nutritionistId: string;
  patients: Pick<Patient, 'id' | 'lastVisit'>[];
  goals: Goal[];
}

function groupByPatient<Row extends { patientId: string }>(rows: Row[]): Map<string, Row[]> {
  return groupBy(rows, ({ patientId }) => patientId);
}

function applySnoozes(reasons: AttentionReason[], snoozes: Tables['attentionSnoozes'][] = []) {
  const findSnooze = (reason: AttentionReason) => snoozes.find(({ kind }) => kind === reason.kind);
  return {
    reasons: reasons.filter((reason) => !findSnooze(reason)),
    snoozedReasons: reasons.flatMap((reason) => {
      const snooze = findSnooze(reason);
      return snooze ? [{ reason, snoozedUntil: snooze.snoozedUntil }] : [];
    }),
  };
}

/** Runs the same queries for any number of `patients`. */
async function evaluateAttention(
  db: Database,
  { nutritionistId, patients, goals }: AttentionScope,
  now: Date,
): Promise<PatientAttention[]> {
  const today = await getPracticeDate(db, nutritionistId, now);
  const patientIds = patients.map(({ id }) => id);
  const [activities, measurementsByPatient, snoozesByPatient] = await Promise.all([
    listPatientActivity(db, patientIds, now),
    listMeasurementsSince(db, patientIds, addCalendarDays(today, -ATTENTION_THRESHOLDS.trend.windowDays)).then(
      groupByPatient,
    ),
    listActiveSnoozes(db, patientIds, today).then(groupByPatient),
  ]);
  const goalsByPatient = groupByPatient(goals);
  const lastVisitsByPatient = new Map(patients.map(({ id, lastVisit }) => [id, lastVisit]));

  return activities.map(({ patientId, isArchived, ...activity }) => {
    const facts = {
      ...activity,
      lastVisit: lastVisitsByPatient.get(patientId) ?? null,
      goals: goalsByPatient.get(patientId) ?? [],
      measurements: measurementsByPatient.get(patientId) ?? [],
    };
    const reasons = isArchived ? [] : listAttentionReasons(facts, today);
    return { patientId, isArchived, ...applySnoozes(reasons, snoozesByPatient.get(patientId)) };
  });
}

export async function listPracticeAttention(
  db: Database,
  nutritionistId: string,
  now: Date,
): Promise<PatientAttention[]> {
  const [rows, goals] = await Promise.all([listPatients(db, nutritionistId), listPracticeGoals(db, nutritionistId)]);
  const patients = rows.filter((row) => row.status !== 'transferred');
  const items = await evaluateAttention(db, { nutritionistId, patients, goals }, now);
  return items.filter(
    ({ isArchived, reasons, snoozedReasons }) => isArchived || reasons.length + snoozedReasons.length > 0,
  );
}

export async function getPatientAttention(
  db: Database,
  nutritionistId: string,
  patientId: string,
  now: Date,
): Promise<PatientAttention> {
  const [patient, goals] = await Promise.all([getPatient(db, patientId), listGoals(db, patientId)]);
  const [attention] = await evaluateAttention(db, { nutritionistId, patients: [patient], goals }, now);
  if (!attention) {
    throw new ApiError(NO_ACCESS);
  }
  return attention;
}
