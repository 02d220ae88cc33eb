import { groupBy } from '@mesura/domain/collections';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { matchAnyId } from '../db/matchAnyId';
import type { Caller } from '../http/caller';
import { assertPatientAccess } from '../patients/patientAccess';
import { CLINICAL_TABLES } from '../patients/patientTables';
import type { PersonDetails } from './parsedFile';
import type { KnownMeasurement, MeasurementHistory } from './planMeasurements';

const RECORD_COLUMNS = ['id', 'name', 'email', 'phone', 'birthDate', 'sex'] as const;

export interface PatientRecord extends PersonDetails {
  id: string;
}

type DatedWeight = Pick<KnownMeasurement, 'date' | 'weightKg'>;

export interface PracticeRecords {
  records: PatientRecord[];
  /** The ids of the records that were transferred out. */
  formerIds: Set<string>;
  /** Maps the id of each record that a transfer merged to the id of the record that survived. */
  survivingIds: Map<string, string>;
}

export async function getPatientRecord(db: Database, caller: Caller, patientId: string): Promise<PatientRecord> {
  const patient = await db
    .selectFrom('patients')
    .select([...RECORD_COLUMNS, 'nutritionistId', 'userId'])
    .where('id', '=', patientId)
    .executeTakeFirst();
  assertPatientAccess(caller, patient);
  return patient;
}

async function loadSurvivingIds(db: Database, patientIds: string[]): Promise<Map<string, string>> {
  const mergedRecordId = sql<string>`details ->> 'mergedRecordId'`;
  const rows = await db
    .selectFrom('auditEntries')
    .select(['patientId', mergedRecordId.as('mergedId')])
    .where('patientId', '=', matchAnyId(patientIds))
    .where('action', '=', 'transferred')
    .where(mergedRecordId, 'is not', null)
    .execute();
  return new Map(rows.map(({ mergedId, patientId }) => [mergedId, patientId]));
}

export async function listPracticeRecords(db: Database, nutritionistId: string): Promise<PracticeRecords> {
  const records = await db
    .selectFrom('patients')
    .select(RECORD_COLUMNS)
    .where('nutritionistId', '=', nutritionistId)
    .execute();
  const formerRows = await db
    .selectFrom('formerPatients')
    .select('patientId')
    .where('nutritionistId', '=', nutritionistId)
    .execute();
  const formerIds = new Set(formerRows.map(({ patientId }) => patientId));
  const survivingIds = await loadSurvivingIds(db, [...records.map(({ id }) => id), ...formerIds]);
  return { records, formerIds, survivingIds };
}

/** Returns those of `patientIds` that have no email, account or clinical data. */
export async function findEmptyRecordIds(db: Database, patientIds: string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom('patients')
    .select('id')
    .where('id', '=', matchAnyId(patientIds))
    .where('email', 'is', null)
    .where('userId', 'is', null)
    .where((eb) =>
      eb.and(
        CLINICAL_TABLES.map(
          (table) => sql<boolean>`not exists (select from ${sql.table(table)} where patient_id = patients.id)`,
        ),
      ),
    )
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** Loads the weights of `patientIds`, and returns a function that tells whether a record has a weight on a date. */
export async function loadDatedWeights(
  db: Database,
  patientIds: string[],
): Promise<(patientId: string, weight: DatedWeight) => boolean> {
  const getKey = (patientId: string, { date, weightKg }: DatedWeight) => `${patientId} ${date} ${weightKg}`;
  const rows = await db
    .selectFrom('measurements')
    .select(['patientId', 'date', 'weightKg'])
    .where('patientId', '=', matchAnyId(patientIds))
    .execute();
  const keys = new Set(rows.map((row) => getKey(row.patientId, row)));
  return (patientId, weight) => keys.has(getKey(patientId, weight));
}

/** Loads the measurement histories of `patientIds`, and returns a function that looks one up. */
export async function loadMeasurementHistories(
  db: Database,
  patientIds: string[],
): Promise<(patientId: string) => MeasurementHistory> {
  const measurements = await db
    .selectFrom('measurements')
    .select(['patientId', 'date', 'weightKg', 'heightCm', 'waistCm', 'hipCm', 'bodyFatPct'])
    .where('patientId', 'in', patientIds)
    .orderBy('entryOrder')
    .execute();
  const revisions = await db
    .selectFrom('auditEntries')
    .select(['patientId', sql<KnownMeasurement>`details -> 'previous'`.as('previous')])
    .where('patientId', 'in', patientIds)
    .where('action', 'in', ['measurementCorrected', 'measurementRemoved'])
    .execute();
  const measurementsByPatient = groupBy(measurements, ({ patientId }) => patientId);
  const revisionsByPatient = groupBy(revisions, ({ patientId }) => patientId);
  return (patientId) => ({
    current: measurementsByPatient.get(patientId) ?? [],
    revised: revisionsByPatient.get(patientId)?.map(({ previous }) => previous) ?? [],
  });
}
