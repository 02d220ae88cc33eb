import { groupBy } from '@mesura/domain/collections';
import type { ImportOptions } from '@mesura/domain/imports';
import { normalizeSearchText } from '@mesura/domain/text';
import type { Database } from '../db/database';
import { compareNamesakes, PATIENT_DETAILS } from './identity';
import type { ParsedFile, Person, ReadingSeries } from './parsedFile';
import { CAUSES, describeAttribute, describeCell, logProblem, OUTCOMES, type ProblemLog } from './problems';
import {
  findEmptyRecordIds,
  listPracticeRecords,
  loadDatedWeights,
  type PatientRecord,
  type PracticeRecords,
} from './queries';

/** A record, existing or to be created, and the readings that the file has for it. */
export interface ImportTarget {
  record: PatientRecord;
  isNew: boolean;
  series: ReadingSeries;
}

export interface MatchResult {
  targets: ImportTarget[];
  /** The names of the people whose only link to a record is the name. */
  namesakes: string[];
}

interface Candidates {
  person: Person;
  records: PatientRecord[];
  isNameOnly: boolean;
}

/** Lists the ids that the person's record may have, in order of precedence. */
function listRecordIds({ identity, recordId, legacyRecordId }: Person, { survivingIds }: PracticeRecords): string[] {
  return [identity.externalId, recordId, legacyRecordId]
    .flatMap((id) => id ?? [])
    .map((id) => survivingIds.get(id) ?? id);
}

/** Finds each person's possible records: by id, or else by name and a shared detail, or else by name alone. */
function findCandidates(people: Person[], practice: PracticeRecords): Candidates[] {
  const { records } = practice;
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const findById = (person: Person) =>
    listRecordIds(person, practice)
      .map((id) => recordsById.get(id))
      .find(Boolean);
  const claimedRecords = new Set(people.map(findById));
  const unclaimedByName = groupBy(
    records.filter((record) => !claimedRecords.has(record)),
    ({ name }) => normalizeSearchText(name),
  );

  return people.map((person) => {
    const ownRecord = findById(person);
    if (ownRecord) {
      return { person, records: [ownRecord], isNameOnly: false };
    }
    const namesakes = groupBy(unclaimedByName.get(person.nameKey) ?? [], (record) =>
      compareNamesakes(record, person.identity),
    );
    const confirmedRecords = namesakes.get('same');
    const possibleRecords = namesakes.get('unknown');
    return {
      person,
      records: confirmedRecords ?? possibleRecords ?? [],
      isNameOnly: !confirmedRecords && Boolean(possibleRecords),
    };
  });
}

/**
 * Confirms a match by name alone when the record has the date and weight of one of the person's readings, or when an
 * import created it from the same details and it is still empty.
 */
async function confirmNameMatches(db: Database, candidates: Candidates[]): Promise<Candidates[]> {
  const unconfirmedRecords = new Set(candidates.flatMap(({ records, isNameOnly }) => (isNameOnly ? records : [])));
  const unconfirmedIds = [...unconfirmedRecords].map(({ id }) => id);
  const hasDatedWeight = await loadDatedWeights(db, unconfirmedIds);
  const emptyIds = await findEmptyRecordIds(db, unconfirmedIds);
  const isOwnRecord = ({ readings, emptyRecordId }: Person, { id }: PatientRecord) =>
    readings.some((reading) => hasDatedWeight(id, reading)) || (id === emptyRecordId && emptyIds.has(id));

  return candidates.map((candidate) => {
    const { person, records, isNameOnly } = candidate;
    const confirmedRecords = isNameOnly ? records.filter((record) => isOwnRecord(person, record)) : [];
    return confirmedRecords.length > 0 ? { person, records: confirmedRecords, isNameOnly: false } : candidate;
  });
}

function logUnchangedDetails({ identity, rowNumber }: Person, record: PatientRecord, log: ProblemLog): void {
  for (const key of PATIENT_DETAILS) {
    const value = identity[key];
    if (value && value !== record[key]) {
      logProblem(log, rowNumber, describeAttribute(key), CAUSES.existingDetail, OUTCOMES.valueSkipped);
    }
  }
}

export async function matchPatients(
  db: Database,
  nutritionistId: string,
  { people, log }: ParsedFile,
  namesakePolicy: ImportOptions['namesakes'],
): Promise<MatchResult> {
  const practice = await listPracticeRecords(db, nutritionistId);
  const candidates = (await confirmNameMatches(db, findCandidates(people, practice))).map((candidate) =>
    candidate.isNameOnly && namesakePolicy !== 'same' ? { ...candidate, records: [] } : candidate,
  );
  const claimsByRecord = groupBy(
    candidates.flatMap((candidate) => candidate.records),
    ({ id }) => id,
  );

  const targets: ImportTarget[] = [];
  for (const candidate of candidates) {
    const { person, isNameOnly } = candidate;
    const [record, ...otherRecords] = candidate.records;
    const { recordId, rowNumber } = person;
    const { name, email, phone, birthDate, sex } = person.identity;
    const nameCell = describeCell('name', name);
    if (otherRecords.length > 0 || (record && claimsByRecord.get(record.id)?.length !== 1)) {
      logProblem(log, rowNumber, nameCell, CAUSES.ambiguousPerson, OUTCOMES.patientSkipped);
    } else if (record) {
      logUnchangedDetails(person, record, log);
      targets.push({ record, isNew: false, series: person });
    } else if (listRecordIds(person, practice).some((id) => practice.formerIds.has(id))) {
      logProblem(log, rowNumber, nameCell, CAUSES.transferred, OUTCOMES.patientSkipped);
    } else {
      if (isNameOnly && !namesakePolicy) {
        logProblem(log, rowNumber, nameCell, CAUSES.namesake, OUTCOMES.addedSeparately);
      }
      targets.push({ record: { id: recordId, name, email, phone, birthDate, sex }, isNew: true, series: person });
    }
  }
  const namesakes = candidates.filter(({ isNameOnly }) => isNameOnly).map(({ person }) => person.identity.name);
  return { targets, namesakes };
}
