import type { Batches } from '../csv/batches';
import { buildCsvRow, type CsvContext, type CsvRow, type CsvTable, getCsvHeader } from '../csv/csvTable';
import type { Database } from '../db/database';
import { PATIENT_KEY_COLUMNS } from './columns';
import { type ExportedPatient, findCurrentPatientIds } from './queries';

export interface ExportContext extends CsvContext {
  db: Database;
  nutritionistId: string;
  patientsById: Map<string, ExportedPatient>;
}

interface RecordTableDefinition<Item> {
  header: string[];
  batches: Batches<Item>;
  buildRows(item: Item): CsvRow[];
  patientColumns?: typeof PATIENT_KEY_COLUMNS;
}

/** Builds a table whose rows start with their patient. It leaves out a patient who transfers during the download. */
export function buildRecordTable<Item extends { patientId: string }>(
  context: ExportContext,
  { header, batches, buildRows, patientColumns = PATIENT_KEY_COLUMNS }: RecordTableDefinition<Item>,
): CsvTable {
  const { db, nutritionistId, patientsById } = context;

  function buildPatientRows(item: Item): CsvRow[] {
    const patient = patientsById.get(item.patientId);
    return patient ? buildRows(item).map((row) => buildCsvRow(patientColumns, patient, context).concat(row)) : [];
  }

  async function* generateRowBatches() {
    for await (const items of batches) {
      const patientIds = items.map(({ patientId }) => patientId);
      const currentIds = await findCurrentPatientIds(db, nutritionistId, patientIds);
      yield items.filter(({ patientId }) => currentIds.has(patientId)).flatMap(buildPatientRows);
    }
  }

  return { header: [...getCsvHeader(patientColumns, context), ...header], rowBatches: generateRowBatches() };
}
