import type { Language } from '@mesura/domain/language';
import type { Practice } from '@mesura/domain/practices';
import { type Batches, readInBatches } from '../csv/batches';
import { buildCsvRow, buildCsvTable, type CsvColumn, type CsvTable, getCsvHeader } from '../csv/csvTable';
import type { Database } from '../db/database';
import { listGoalsOfPatients } from '../goals/queries';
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
import { ARCHIVED_COLUMN, AUDIT_COLUMNS, PATIENT_COLUMNS, PRACTICE_COLUMNS, TARGET_COLUMNS } from './columns';
import { listPlanTables } from './listPlanTables';
import { listExportedPatients } from './queries';
import { buildRecordTable } from './recordTable';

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
  const patients = await listExportedPatients(db, nutritionistId);
  const patientsById = new Map(patients.map((patient) => [patient.id, patient]));
  const patientIds = [...patientsById.keys()];
  const context = { db, nutritionistId, patientsById, language, timeZone: practice.timeZone };

  function buildTable<Item extends { patientId: string }>(
    columns: CsvColumn<NoInfer<Item>>[],
    batches: Batches<Item>,
    patientColumns?: typeof PATIENT_COLUMNS,
  ): CsvTable {
    const buildRows = (item: Item) => [buildCsvRow(columns, item, context)];
    return buildRecordTable(context, { header: getCsvHeader(columns, context), batches, buildRows, patientColumns });
  }

  return {
    'practice.csv': buildCsvTable(PRACTICE_COLUMNS, [[practice]], context),
    'patients.csv': buildCsvTable([...PATIENT_COLUMNS, ARCHIVED_COLUMN], [patients], context),
    // It has every detail of the patient, so that it can be imported without patients.csv.
    'measurements.csv': buildTable(
      MEASUREMENT_COLUMNS,
      readInBatches(db.selectFrom('measurements').selectAll(), patientIds, ['date', 'entryOrder']),
      PATIENT_COLUMNS,
    ),
    'evaluations.csv': buildTable(
      EVALUATION_COLUMNS,
      readInBatches(db.selectFrom('evaluations').selectAll(), patientIds, ['date', 'entryOrder']),
    ),
    'goals.csv': buildTable(GOAL_COLUMNS, [await listGoalsOfPatients(db, patientIds)]),
    'diary.csv': buildTable(DIARY_ENTRY_COLUMNS, readDiaryEntries(db, patientIds)),
    'diary-comments.csv': buildTable(
      DATED_TEXT_COLUMNS,
      readInBatches(db.selectFrom('diaryComments').selectAll(), patientIds, ['date', 'entryOrder']),
    ),
    'targets.csv': buildTable(
      TARGET_COLUMNS,
      readInBatches(db.selectFrom('planTargets').selectAll(), patientIds, ['startDate', 'entryOrder']),
    ),
    'recommendations.csv': buildTable(
      RECOMMENDATION_COLUMNS,
      readInBatches(db.selectFrom('recommendations').selectAll(), patientIds, ['entryOrder']),
    ),
    'appointments.csv': buildTable(
      APPOINTMENT_COLUMNS,
      readInBatches(db.selectFrom('appointments').selectAll(), patientIds, ['startsAt', 'id']),
    ),
    'visit-notes.csv': buildTable(
      DATED_TEXT_COLUMNS,
      readInBatches(db.selectFrom('visitNotes').selectAll(), patientIds, ['date', 'entryOrder']),
    ),
    ...(await listPlanTables(context)),
    'audit-log.csv': buildTable(
      AUDIT_COLUMNS,
      readInBatches(db.selectFrom('auditEntries').selectAll(), patientIds, ['entryOrder']),
    ),
  };
}
