import { splitIntoBatches } from '@mesura/domain/collections';
import type { ImportedMeasurement, ImportOptions, ImportSummary } from '@mesura/domain/imports';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import type { Caller } from '../http/caller';
import { ApiError, CONCURRENT_CHANGE } from '../http/errors';
import { DATE_ORDER_REQUIRED, HEIGHT_REQUIRED } from './errors';
import type { ParsedFile } from './parsedFile';
import { type ImportPlan, planImport } from './planImport';
import { publishProgress } from './progress';

const INSERT_BATCH_SIZE = 500;

function assertQuestionsAnswered(file: ParsedFile, summary: ImportSummary, options: ImportOptions): void {
  if (file.mappingError) {
    throw new ApiError(file.mappingError);
  }
  if (summary.ambiguousDate && !options.dateOrder) {
    throw new ApiError(DATE_ORDER_REQUIRED);
  }
  if (summary.needsHeight && !options.heightCm) {
    throw new ApiError(HEIGHT_REQUIRED);
  }
}

/** Creates the new records of `changes`, then locks them all and checks that none has been transferred meanwhile. */
async function savePatients(
  db: DatabaseTransaction,
  caller: Caller,
  changes: ImportPlan['changes'],
  now: Date,
): Promise<void> {
  const newRows = changes
    .filter(({ patient }) => patient.isNew)
    .map(({ patientId, patient: { name, email, phone, birthDate, sex } }) => ({
      id: patientId,
      nutritionistId: caller.userId,
      name,
      email,
      phone,
      birthDate,
      sex,
      createdAt: now,
    }));
  if (newRows.length > 0) {
    await db
      .insertInto('patients')
      .values(newRows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  const patientIds = changes.map(({ patientId }) => patientId);
  const lockedRows = await db
    .selectFrom('patients')
    .select('nutritionistId')
    .where('id', 'in', patientIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (lockedRows.filter(({ nutritionistId }) => nutritionistId === caller.userId).length !== patientIds.length) {
    throw new ApiError(CONCURRENT_CHANGE);
  }
}

/** Sends `batch` as one JSON parameter: compiling a VALUES list takes several times the time and memory. */
async function insertMeasurements(
  db: DatabaseTransaction,
  batch: { patientId: string; measurement: ImportedMeasurement }[],
): Promise<void> {
  const rows = batch.map(({ patientId, measurement }) => ({ patientId, ...measurement }));
  await sql`
    insert into measurements (patient_id, date, weight_kg, height_cm, bmi, waist_cm, hip_cm, body_fat_pct, source)
    select * from json_to_recordset(${JSON.stringify(rows)}) as (
      "patientId" uuid, date date, "weightKg" numeric, "heightCm" numeric, bmi numeric,
      "waistCm" numeric, "hipCm" numeric, "bodyFatPct" numeric, source text
    )
  `.execute(db);
}

export async function saveImport(
  db: DatabaseTransaction,
  caller: Caller,
  file: ParsedFile,
  options: ImportOptions,
  now: Date,
): Promise<ImportSummary> {
  // Serializes the imports of a practice, so that the second of two identical ones finds the rows of the first.
  await sql`select pg_advisory_xact_lock(hashtextextended(${`import ${caller.userId}`}, 0))`.execute(db);
  const { summary, changes } = await planImport(db, caller, file, options);
  assertQuestionsAnswered(file, summary, options);

  const measurements = changes.flatMap(({ patientId, patient }) =>
    patient.measurements.map((measurement) => ({ patientId, measurement })),
  );
  let savedRowCount = 0;
  function advanceProgress(rowCount: number): Promise<void> {
    savedRowCount += rowCount;
    return publishProgress(db, caller.userId, savedRowCount / (changes.length + measurements.length));
  }

  const details = JSON.stringify({ filename: options.filename });
  const auditEntry = { actorId: caller.userId, actorName: caller.name, action: 'imported', details, at: now } as const;
  for (const batch of splitIntoBatches(changes, INSERT_BATCH_SIZE)) {
    await savePatients(db, caller, batch, now);
    await db
      .insertInto('auditEntries')
      .values(batch.map(({ patientId }) => ({ patientId, ...auditEntry })))
      .execute();
    await advanceProgress(batch.length);
  }
  for (const batch of splitIntoBatches(measurements, INSERT_BATCH_SIZE)) {
    await insertMeasurements(db, batch);
    await advanceProgress(batch.length);
  }
  return summary;
}
