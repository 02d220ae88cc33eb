import type { Language } from '@mesura/domain/language';
import type { Practice } from '@mesura/domain/practices';
import { type Batches, readInBatches } from '../csv/batches';
import { buildCsvRow, buildCsvTable, type CsvColumn, type CsvTable, getCsvHeader } from '../csv/csvTable';
import type { Database } from '../db/database';
import { listPracticeGoals } from '../goals/queries';
import {
  APPOINTMENT_COLUMNS,
  DATED_TEXT_COLUMNS,
  DIARY_ENTRY_COLUMNS,
  EVALUATION_COLUMNS,
  GOAL_COLUMNS,
  MEASUREMENT_COLUMNS,
  RECOMMENDATION_COLUMNS,
} from '../reports/csv/columns';
import { readDiaryEntries } from '../reports/diaryQueries';
import { AUDIT_COLUMNS, PATIENT_COLUMNS, PATIENT_KEY_COLUMNS, PRACTICE_COLUMNS, TARGET_COLUMNS } from './columns';
import { findCurrentPatientIds, listExportedPatients } from './queries';

interface ExportScope {
  nutritionistId: string;
  practice: Practice;
  language: Language;
}

/** Returns the tables of the export by file name. The large ones are read only as their rows are consumed. */
export async function listExportTables(
  db: Database,
  { nutritionistId, practice, language }: ExportScope,
): Promise<Record<string, CsvTable>> {
  const context = { language, timeZone: practice.timeZone };
  const patients = await listExportedPatients(db, nutritionistId);
  const patientsById = new Map(patients.map((patient) => [patient.id, patient]));
  const patientIds = [...patientsById.keys()];

  /** Builds a table whose rows start with their patient. It leaves out a patient who transfers during the download. */
  function buildRecordTable<Item extends { patientId: string }>(
    columns: CsvColumn<NoInfer<Item>>[],
    batches: Batches<Item>,
    patientColumns = PATIENT_KEY_COLUMNS,
  ): CsvTable {
    async function* generateRowBatches() {
      for await (const items of batches) {
        const batchIds = items.map(({ patientId }) => patientId);
        const currentIds = await findCurrentPatientIds(db, nutritionistId, batchIds);
        yield items.flatMap((item) => {
          const patient = currentIds.has(item.patientId) && patientsById.get(item.patientId);
          return patient
            ? [buildCsvRow(patientColumns, patient, context).concat(buildCsvRow(columns, item, context))]
            : [];
        });
      }
    }
    return { header: getCsvHeader([...patientColumns, ...columns], context), rowBatches: generateRowBatches() };
  }

  return {
    'practice.csv': buildCsvTable(PRACTICE_COLUMNS, [[practice]], context),
    'patients.csv': buildCsvTable(PATIENT_COLUMNS, [patients], context),
    // It has every detail of the patient, so that it can be imported without patients.csv.
    'measurements.csv': buildRecordTable(
      MEASUREMENT_COLUMNS,
      readInBatches(db.selectFrom('measurements').selectAll(), patientIds, ['date', 'entryOrder']),
      PATIENT_COLUMNS,
    ),
    'evaluations.csv': buildRecordTable(
      EVALUATION_COLUMNS,
      readInBatches(db.selectFrom('evaluations').selectAll(), patientIds, ['date', 'entryOrder']),
    ),
    'goals.csv': buildRecordTable(GOAL_COLUMNS, [await listPracticeGoals(db, nutritionistId)]),
    'diary.csv': buildRecordTable(DIARY_ENTRY_COLUMNS, readDiaryEntries(db, patientIds)),
    'diary-comments.csv': buildRecordTable(
      DATED_TEXT_COLUMNS,
      readInBatches(db.selectFrom('diaryComments').selectAll(), patientIds, ['date', 'entryOrder']),
    ),
    'targets.csv': buildRecordTable(
      TARGET_COLUMNS,
      readInBatches(db.selectFrom('planTargets').selectAll(), patientIds, ['startDate', 'entryOrder']),
    ),
    'recommendations.csv': buildRecordTable(
      RECOMMENDATION_COLUMNS,
      readInBatches(db.selectFrom('recommendations').selectAll(), patientIds, ['entryOrder']),
    ),
    'appointments.csv': buildRecordTable(
      APPOINTMENT_COLUMNS,
      readInBatches(db.selectFrom('appointments').selectAll(), patientIds, ['startsAt', 'id']),
    ),
    'visit-notes.csv': buildRecordTable(
      DATED_TEXT_COLUMNS,
      readInBatches(db.selectFrom('visitNotes').selectAll(), patientIds, ['date', 'entryOrder']),
    ),
    'audit-log.csv': buildRecordTable(
      AUDIT_COLUMNS,
      readInBatches(db.selectFrom('auditEntries').selectAll(), patientIds, ['entryOrder']),
    ),
  };
}
