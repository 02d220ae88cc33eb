import { createHash } from 'node:crypto';
import { groupBy } from '@mesura/domain/collections';
import { findImplausibleJumps } from '@mesura/domain/measurements';
import { normalizeSearchText } from '@mesura/domain/text';
import { ApiError } from '../../http/errors';
import { TOO_MANY_NAMESAKES } from '../errors';
import { MAX_NAMESAKE_COUNT } from '../limits';
import { compareNamesakes, countConfirmingDetails, PATIENT_DETAILS } from '../identity';
import type { Identity, Person, Reading } from '../parsedFile';
import { CAUSES, describeCell, logProblem, OUTCOMES, type ProblemLog } from '../problems';
import { collectMeasurements, type RowMeasurement } from './parseReading';

export interface ParsedRow extends RowMeasurement {
  rowNumber: number;
  identity: Identity;
  hasDate: boolean;
}

/** Rows that describe one person. */
interface RowGroup {
  identity: Identity;
  rowNumber: number;
  rows: ParsedRow[];
}

function isNameOnly(identity: Identity): boolean {
  return countConfirmingDetails(identity) === 0;
}

function serializeDetails({ externalId, email, phone, birthDate, sex }: Identity): string {
  return JSON.stringify([externalId, email, phone, birthDate, sex]);
}

/**
 * The id is a hash, so a later import finds the record even after its details are edited or it is transferred.
 * A name does not identify a person, so without a confirming detail the hash also covers the first reading.
 */
function deriveRecordId(nutritionistId: string, nameKey: string, identity: Identity, firstReading?: Reading): string {
  const readingKey = firstReading && isNameOnly(identity) ? `${firstReading.date} ${firstReading.weightKg}` : '';
  const hash = createHash('sha256')
    .update(nutritionistId + nameKey + serializeDetails(identity) + readingKey)
    .digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}

function deriveLegacyRecordId(nutritionistId: string, identity: Identity, firstReading?: Reading): string | undefined {
  if (!identity.verbatim) {
    return undefined;
  }
  const { name, phone } = identity.verbatim;
  return deriveRecordId(nutritionistId, normalizeSearchText(name), { ...identity, phone }, firstReading);
}

function scoreDetails(identity: Identity): number {
  return 2 * countConfirmingDetails(identity) + (identity.sex ? 1 : 0);
}

function mergeGroup(target: RowGroup, { identity, rowNumber, rows }: RowGroup, log: ProblemLog): void {
  target.rows = target.rows.concat(rows);
  for (const key of [...PATIENT_DETAILS, 'externalId'] as const) {
    const value = identity[key];
    if (!target.identity[key]) {
      target.identity = { ...target.identity, [key]: value };
    } else if (value && value !== target.identity[key]) {
      logProblem(log, rowNumber, describeCell(key, value), CAUSES.conflictingDetail, OUTCOMES.valueSkipped);
    }
  }
}

/** Splits the rows of one name into people. Rows with only the name join the one person whom they can describe. */
function separateNamesakes(namesakeRows: ParsedRow[], log: ProblemLog): RowGroup[] {
  const variants = [...groupBy(namesakeRows, ({ identity }) => serializeDetails(identity)).values()]
    .map((rows) => ({ identity: rows[0].identity, rowNumber: rows[0].rowNumber, rows }))
    .sort((first, second) => scoreDetails(second.identity) - scoreDetails(first.identity));
  if (variants.length > MAX_NAMESAKE_COUNT) {
    throw new ApiError(TOO_MANY_NAMESAKES);
  }

  const people: RowGroup[] = [];
  for (const variant of variants) {
    const requiredResult = isNameOnly(variant.identity) ? 'unknown' : 'same';
    const [match, ...otherMatches] = people.filter(
      ({ identity }) => compareNamesakes(identity, variant.identity) === requiredResult,
    );
    if (otherMatches.length > 0) {
      variant.rows.forEach(({ rowNumber }) => logProblem(log, rowNumber, CAUSES.ambiguousPerson, OUTCOMES.rowSkipped));
    } else if (match) {
      mergeGroup(match, variant, log);
    } else {
      if (people.length > 0 && !variant.identity.externalId) {
        logProblem(
          log,
          variant.rowNumber,
          describeCell('name', variant.identity.name),
          CAUSES.namesake,
          OUTCOMES.addedSeparately,
        );
      }
      people.push(variant);
    }
  }
  return people;
}

/** Logs each reading whose height suggests that the rows of one name describe two people. */
function logHeightJumps(readings: Reading[], log: ProblemLog): void {
  const heights = readings.flatMap(({ rowNumber, date, heightCm }) => (heightCm ? { rowNumber, date, heightCm } : []));
  for (const [index, height] of heights.entries()) {
    const previous = heights[index - 1];
    if (previous && previous.heightCm !== height.heightCm && findImplausibleJumps(height, [previous]).length > 0) {
      logProblem(log, height.rowNumber, CAUSES.conflictingHeight, OUTCOMES.addedOnce);
    }
  }
}

export function groupPeople(parsedRows: ParsedRow[], nutritionistId: string, log: ProblemLog): Person[] {
  const rowsByName = groupBy(parsedRows, ({ identity }) => normalizeSearchText(identity.name));
  return [...rowsByName].flatMap(([nameKey, namesakeRows]) =>
    separateNamesakes(namesakeRows, log).map(({ identity, rowNumber, rows }) => {
      // Without a date a row is not a visit, so a second such row may be another person.
      for (const repeatedRow of rows.filter(({ hasDate }) => !hasDate).slice(1)) {
        logProblem(log, repeatedRow.rowNumber, CAUSES.repeatedPerson, OUTCOMES.addedOnce);
      }
      const series = collectMeasurements(rows);
      if (isNameOnly(identity)) {
        logHeightJumps(series.readings, log);
      }
      const recordId = deriveRecordId(nutritionistId, nameKey, identity, series.readings[0]);
      const emptyRecordId = deriveRecordId(nutritionistId, nameKey, identity);
      const legacyRecordId = deriveLegacyRecordId(nutritionistId, identity, series.readings[0]);
      return { recordId, emptyRecordId, legacyRecordId, nameKey, identity, rowNumber, ...series };
    }),
  );
}
