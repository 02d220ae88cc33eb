import { calculateBmi, type Measurement, type MeasurementInput } from '@mesura/domain/measurements';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { createIdConflictError, keepExistingRow } from '../db/idempotentInsert';
import { ApiError, NO_ACCESS } from '../http/errors';

const COLUMNS = [
  'id',
  'patientId',
  'date',
  'weightKg',
  'heightCm',
  'bmi',
  'waistCm',
  'hipCm',
  'bodyFatPct',
  'source',
] as const;

const JSON_FIELDS = sql.join(COLUMNS.map((column) => sql`${sql.ref(column)} as "${sql.raw(column)}"`));

/** Has PostgreSQL return one JSON array, which costs the server less than hundreds of rows. */
export async function readMeasurementsJson(db: Database, patientId: string): Promise<string> {
  const { rows } = await sql<{ items: string | null }>`
    select json_agg(measurement)::text as items
    from (select ${JSON_FIELDS} from measurements where patient_id = ${patientId} order by date, entry_order) measurement
  `.execute(db);
  return rows[0]?.items ?? '[]';
}

export async function listMeasurements(db: Database, patientId: string): Promise<Measurement[]> {
  return JSON.parse(await readMeasurementsJson(db, patientId)) as Measurement[];
}

export function getMeasurement(db: Database, patientId: string, measurementId: string): Promise<Measurement> {
  return db
    .selectFrom('measurements')
    .select(COLUMNS)
    .where('patientId', '=', patientId)
    .where('id', '=', measurementId)
    .executeTakeFirstOrThrow(() => new ApiError(NO_ACCESS));
}

export function insertMeasurement(
  db: Database,
  patientId: string,
  input: MeasurementInput & { id?: string },
): Promise<Measurement> {
  return db
    .insertInto('measurements')
    .values({ ...input, patientId, bmi: calculateBmi(input.weightKg, input.heightCm) })
    .onConflict(keepExistingRow('measurements', 'patientId'))
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(createIdConflictError);
}

export function updateMeasurement(
  db: Database,
  previous: Measurement,
  changes: Partial<MeasurementInput>,
): Promise<Measurement> {
  const { weightKg, heightCm } = { ...previous, ...changes };
  return db
    .updateTable('measurements')
    .set({ ...changes, bmi: calculateBmi(weightKg, heightCm) })
    .where('id', '=', previous.id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function deleteMeasurement(db: Database, measurementId: string): Promise<void> {
  await db.deleteFrom('measurements').where('id', '=', measurementId).execute();
}
