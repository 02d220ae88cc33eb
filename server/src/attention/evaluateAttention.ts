import {
  ATTENTION_THRESHOLDS,
  type AttentionReason,
  listAttentionReasons,
  type PatientAttention,
} from '@mesura/domain/attention';
import { groupBy } from '@mesura/domain/collections';
import { addCalendarDays } from '@mesura/domain/dates';
import type { Database, Tables } from '../db/database';
import { listGoalsOfPatients } from '../goals/queries';
import { ApiError, NO_ACCESS } from '../http/errors';
import { listPatientIds } from '../patients/queries';
import { getPracticeDate } from '../practices/queries';
import { listActiveSnoozes, listMeasurementsSince, listPatientActivity } from './queries';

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

/** Runs the same queries for any number of `patientIds`. */
async function evaluateAttention(
  db: Database,
  nutritionistId: string,
  patientIds: string[],
  now: Date,
): Promise<PatientAttention[]> {
  const today = await getPracticeDate(db, nutritionistId, now);
  const [activities, goalsByPatient, measurementsByPatient, snoozesByPatient] = await Promise.all([
    listPatientActivity(db, patientIds, now),
    listGoalsOfPatients(db, patientIds).then(groupByPatient),
    listMeasurementsSince(db, patientIds, addCalendarDays(today, -ATTENTION_THRESHOLDS.trend.windowDays)).then(
      groupByPatient,
    ),
    listActiveSnoozes(db, patientIds, today).then(groupByPatient),
  ]);

  return activities.map(({ patientId, isArchived, ...activity }) => {
    const facts = {
      ...activity,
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
  const items = await evaluateAttention(db, nutritionistId, await listPatientIds(db, nutritionistId), now);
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
  const [attention] = await evaluateAttention(db, nutritionistId, [patientId], now);
  if (!attention) {
    throw new ApiError(NO_ACCESS);
  }
  return attention;
}
