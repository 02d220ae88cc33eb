import type { ImportedMeasurement, ImportSummary } from '@mesura/domain/imports';
import type { Patient } from '@mesura/domain/patients';
import type { ErrorDefinition } from '../http/errors';
import type { ProblemLog } from './problems';

export type PersonDetails = Pick<Patient, 'name' | 'email' | 'phone' | 'birthDate' | 'sex'>;

export interface Identity extends PersonDetails {
  /** The file's own identifier of the person. In a practice export it is the id of the record. */
  externalId: string | null;
  /** The name with its placeholder cells, and the phone even if it is zero. Set only when either differs. */
  verbatim?: Pick<PersonDetails, 'name' | 'phone'>;
}

/** The measurement of one row. It may still lack a height. */
export interface Reading extends Omit<ImportedMeasurement, 'heightCm' | 'bmi'> {
  rowNumber: number;
  secondOfDay: number;
  heightCm: number | null;
}

export interface ReadingSeries {
  /** In chronological order. */
  readings: Reading[];
  /** A height from a row that has no weight. */
  undatedHeightCm: number | null;
}

export interface Person extends ReadingSeries {
  /** The id that the person's record has if an import creates it. */
  recordId: string;
  /** The id derived from `identity.verbatim`. Stored records may have it, but no new record gets it. */
  legacyRecordId?: string;
  /** The id of the record if an import created it without readings, as happens when they all had problems. */
  emptyRecordId: string;
  /** The name as `normalizeSearchText` returns it. */
  nameKey: string;
  identity: Identity;
  rowNumber: number;
}

export interface ParsedFile extends Pick<ImportSummary, 'sheets' | 'sheet' | 'columns' | 'ambiguousDate'> {
  /** Empty in a scale import. */
  people: Person[];
  /** Set only in a scale import. */
  scaleSeries: ReadingSeries | null;
  log: ProblemLog;
  /** Set when the file cannot be saved until its columns are remapped. */
  mappingError: ErrorDefinition | null;
}
