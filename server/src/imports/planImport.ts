import { splitIntoBatches } from '@mesura/domain/collections';
import type { ImportedPatient, ImportOptions, ImportSummary } from '@mesura/domain/imports';
import type { Database } from '../db/database';
import type { Caller } from '../http/caller';
import { matchPatients, type MatchResult } from './matchPatients';
import type { ParsedFile } from './parsedFile';
import { planMeasurements } from './planMeasurements';
import { getPatientRecord, loadMeasurementHistories } from './queries';

/** Bounds the histories in memory, and the time between two turns of the event loop. */
const PATIENT_BATCH_SIZE = 200;

export interface ImportPlan {
  summary: ImportSummary;
  /** The items of `summary.patients`, each with the id of its record. */
  changes: { patientId: string; patient: ImportedPatient }[];
}

async function findTargets(
  db: Database,
  caller: Caller,
  file: ParsedFile,
  options: ImportOptions,
): Promise<MatchResult> {
  if (options.patientId === undefined) {
    return matchPatients(db, caller.userId, file, options.namesakes);
  }
  const record = await getPatientRecord(db, caller, options.patientId);
  return { targets: file.scaleSeries ? [{ record, isNew: false, series: file.scaleSeries }] : [], namesakes: [] };
}

/** Compares `file` with the practice's records, and returns what importing it adds. It writes nothing. */
export async function planImport(
  db: Database,
  caller: Caller,
  file: ParsedFile,
  options: ImportOptions,
): Promise<ImportPlan> {
  const { sheets, sheet, columns, ambiguousDate, log } = file;
  const isScaleImport = options.patientId !== undefined;
  const enteredHeightCm = isScaleImport ? options.heightCm : undefined;
  const { targets, namesakes } = await findTargets(db, caller, file, options);
  const changes: ImportPlan['changes'] = [];
  const totals = { existingPatientCount: 0, existingMeasurementCount: 0, inferredHeightCount: 0, needsHeight: false };

  for (const batch of splitIntoBatches(targets, PATIENT_BATCH_SIZE)) {
    const getHistory = await loadMeasurementHistories(
      db,
      batch.map(({ record }) => record.id),
    );
    for (const { record, isNew, series } of batch) {
      const { id: patientId, name, email, phone, birthDate, sex } = record;
      const plan = planMeasurements(series, getHistory(patientId), enteredHeightCm, log);
      if (isNew || plan.measurements.length > 0) {
        changes.push({
          patientId,
          patient: { name, email, phone, birthDate, sex, isNew, measurements: plan.measurements },
        });
      }
      totals.existingPatientCount += isNew ? 0 : 1;
      totals.existingMeasurementCount += plan.existingCount;
      totals.inferredHeightCount += plan.inferredHeightCount;
      totals.needsHeight ||= isScaleImport && plan.needsHeight;
    }
  }

  const patients = changes.map(({ patient }) => patient);
  const problems = log.problems.toSorted((first, second) => first.row - second.row);
  const { problemCount } = log;
  return {
    changes,
    summary: { patients, problems, problemCount, sheets, sheet, columns, ambiguousDate, namesakes, ...totals },
  };
}
