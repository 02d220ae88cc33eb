import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import type { Sheet, SheetRow } from './sheet';
import { unzipEntries } from './unzipEntries';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** The XML parts of a workbook, and the two importable files of a practice export. */
const IMPORTED_ENTRY = /\.(xml|rels)$|^(patients|measurements)\.csv$/;

/** Both files of a practice export begin with the patient's id, name, email, phone, birth date and sex. */
const SHARED_COLUMN_COUNT = 6;

/** Returns the measurement rows, followed by a row for each patient who has none. */
function joinExportRows(patientRows: SheetRow[], measurementRows: SheetRow[]): SheetRow[] {
  const measuredIds = new Set(measurementRows.map(({ cells }) => cells[0]));
  const unmeasuredRows = patientRows
    .slice(1)
    .filter(({ cells }) => !measuredIds.has(cells[0]))
    .map(({ number, cells }) => ({ number, cells: cells.slice(0, SHARED_COLUMN_COUNT) }));
  return [...measurementRows, ...unmeasuredRows];
}

/** Reads a CSV file, an .xlsx workbook or a practice export. The content decides which, not the file name. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  if (!ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    return [{ name: '', rows: readCsv(bytes) }];
  }
  const entries = unzipEntries(bytes, IMPORTED_ENTRY);
  const patients = entries.get('patients.csv');
  const measurements = entries.get('measurements.csv');
  return patients && measurements
    ? [{ name: '', rows: joinExportRows(readCsv(patients), readCsv(measurements)) }]
    : readWorkbook(entries);
}
