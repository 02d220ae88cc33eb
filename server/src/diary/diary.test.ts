import { accountRoutes } from '@mesura/domain/accounts';
import { diaryRoutes, MAX_SYNC_BATCH_SIZE, WATER_SOURCE_ID } from '@mesura/domain/diary';
import { patientRoutes } from '@mesura/domain/patients';
import { diaryCommentRoutes } from '@mesura/domain/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createLinkedPatient,
  createNutritionist,
  expireSubscription,
  setUpTestServer,
  signUpUser,
  transferPatient,
} from '../../../dev/testing';
import { addComment } from '../visits/testing/visitFixtures';
import { buildEntry, fetchEntries, syncEntries } from './testing/diaryFixtures';

const LATER = '2024-03-02T09:00:00.000Z';

const server = setUpTestServer();
let nutritionist;
let patient;
let entry;

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
  patient = await createLinkedPatient(nutritionist);
  entry = buildEntry();
});

function buildEntries(count) {
  return Array.from({ length: count }, () => buildEntry());
}

describe('adding', () => {
  test('the nutritionist reads a free-text entry with its kcal and unknown macros', async () => {
    expect(await syncEntries(patient, [entry])).toEqual([{ id: entry.id, status: 'synced' }]);
    expect(await fetchEntries(nutritionist, patient.patientId)).toMatchObject([{ ...entry, proteinG: null }]);
  });

  test('the amounts of a table food are derived from its per-100 g values', async () => {
    await syncEntries(patient, [{ ...entry, kcal: 1, per100g: { kcal: 130, proteinG: 2.69 } }]);
    expect(await fetchEntries(patient)).toMatchObject([{ kcal: 195, proteinG: 4.035, fatG: null }]);
  });

  test('a dinner logged at 23:30 in Mexico City keeps its date', async () => {
    await syncEntries(patient, [{ ...entry, date: '2027-03-01', editedAt: '2027-03-01T23:30:00-06:00' }]);
    expect(await fetchEntries(nutritionist, patient.patientId)).toMatchObject([{ date: '2027-03-01' }]);
  });

  test('a repeated batch stores each entry once', async () => {
    await Promise.all([syncEntries(patient, [entry]), syncEntries(patient, [entry, entry])]);
    expect(await fetchEntries(patient)).toHaveLength(1);
  });

  test('the patient of an expired practice keeps writing', async () => {
    await expireSubscription(nutritionist);
    expect(await syncEntries(patient, [entry])).toMatchObject([{ status: 'synced' }]);
  });

  test('an account without a record gets 403, so its device keeps the entries', async () => {
    const account = await signUpUser(server.url);
    expect(await account.send(diaryRoutes.sync, { body: { entries: [entry] } })).toMatchObject({ status: 403 });
  });
});

describe('validation', () => {
  test.each([1, 5000])('%d g is accepted', async (grams) => {
    expect(await syncEntries(patient, [{ ...entry, grams }])).toMatchObject([{ status: 'synced' }]);
  });

  test.each([0.9, 5000.1])('%d g is refused with the limit', async (grams) => {
    expect(await syncEntries(patient, [{ ...entry, grams }])).toMatchObject([
      { id: entry.id, status: 'refused', reason: 'Enter a value from 1 to 5,000 g.' },
    ]);
  });

  test.each([
    ['null', null],
    ['a string', 'rice'],
    ['a malformed id', buildEntry({ id: 'rice' })],
    ['a missing kcal', buildEntry({ kcal: undefined })],
    ['an impossible date', buildEntry({ date: '2027-02-30' })],
    ['a NUL in the name', buildEntry({ foodName: 'ri\0ce' })],
    ['a non-boolean deleted', buildEntry({ deleted: 'yes' })],
  ])('%s is refused without blocking the rest of the batch', async (_description, invalidEntry) => {
    expect(await syncEntries(patient, [invalidEntry, entry])).toMatchObject([
      { status: 'refused' },
      { status: 'synced' },
    ]);
  });

  test('an edit time with an offset that PostgreSQL lacks is stored as UTC', async () => {
    await syncEntries(patient, [{ ...entry, editedAt: '2024-03-01T23:00:00+23:00' }]);
    expect(await fetchEntries(patient)).toMatchObject([{ editedAt: '2024-03-01T00:00:00.000Z' }]);
  });

  test.each([
    [MAX_SYNC_BATCH_SIZE, 200],
    [MAX_SYNC_BATCH_SIZE + 1, 422],
  ])('a batch of %d entries gets status %d', async (count, status) => {
    expect(await patient.send(diaryRoutes.sync, { body: { entries: buildEntries(count) } })).toMatchObject({ status });
  });
});

describe('conflicts', () => {
  test('a later edit replaces the entry', async () => {
    await syncEntries(patient, [entry]);
    await syncEntries(patient, [{ ...entry, meal: 'dinner', editedAt: LATER }]);
    expect(await fetchEntries(patient)).toMatchObject([{ meal: 'dinner' }]);
  });

  test('an earlier edit that arrives last changes nothing', async () => {
    await syncEntries(patient, [{ ...entry, meal: 'dinner', editedAt: LATER }]);
    expect(await syncEntries(patient, [entry])).toMatchObject([{ status: 'synced' }]);
    expect(await fetchEntries(patient)).toMatchObject([{ meal: 'dinner' }]);
  });

  test('a deletion is final, even against a later edit', async () => {
    await syncEntries(patient, [entry]);
    await syncEntries(patient, [{ ...entry, deleted: true }]);
    await syncEntries(patient, [{ ...entry, editedAt: LATER }]);
    expect(await fetchEntries(patient)).toEqual([]);
  });

  test('a deletion that races the add of its entry wins', async () => {
    const changes = buildEntries(20).flatMap((added) => [{ id: added.id, deleted: true }, added]);
    await Promise.all(changes.map((change) => syncEntries(patient, [change])));
    expect(await fetchEntries(patient)).toEqual([]);
  });

  test.each([
    ['edit', { grams: 1, editedAt: LATER }],
    ['delete', { deleted: true }],
  ])('another patient cannot %s an entry by its id', async (_action, change) => {
    await syncEntries(patient, [entry]);
    const otherPatient = await createLinkedPatient(nutritionist);
    expect(await syncEntries(otherPatient, [{ ...entry, ...change }])).toMatchObject([{ status: 'refused' }]);
    expect(await fetchEntries(patient)).toMatchObject([entry]);
  });
});

describe('when the record changes holder', () => {
  test('entries that race a transfer all reach the new nutritionist', async () => {
    const newNutritionist = await createNutritionist(server.url);
    const entries = buildEntries(30);
    const transfer = transferPatient(patient, newNutritionist);
    for (const concurrentEntry of entries) {
      await syncEntries(patient, [concurrentEntry]);
    }
    await transfer;
    expect(await fetchEntries(newNutritionist, patient.patientId)).toMatchObject(entries);
  });

  test('an unlinked account takes its entries to a record of its own', async () => {
    await syncEntries(patient, [entry]);
    await nutritionist.call(patientRoutes.unlink, { params: { id: patient.patientId } });
    const { patientId: ownRecordId } = await patient.call(accountRoutes.get);
    expect(await fetchEntries(nutritionist, patient.patientId)).toEqual([]);
    expect(await fetchEntries(patient, ownRecordId)).toMatchObject([entry]);
  });

  test("the comments on an unlinked account's entries leave the record", async () => {
    const params = { id: patient.patientId };
    await syncEntries(patient, [entry]);
    await addComment(nutritionist, patient.patientId, { date: entry.date });
    await nutritionist.call(patientRoutes.unlink, { params });
    expect((await nutritionist.call(diaryCommentRoutes.list, { params })).items).toEqual([]);
  });
});

describe('reading', () => {
  test('a range includes both ends', async () => {
    await syncEntries(
      patient,
      ['2024-03-04', '2024-03-03', '2024-03-02', '2024-03-01'].map((date) => buildEntry({ date })),
    );
    const entries = await fetchEntries(patient, patient.patientId, { from: '2024-03-02', to: '2024-03-03' });
    expect(entries.map(({ date }) => date)).toEqual(['2024-03-02', '2024-03-03']);
  });

  test('a range that ends before it starts is refused', async () => {
    const input = { params: { id: patient.patientId }, query: { from: '2024-03-02', to: '2024-03-01' } };
    expect(await patient.send(diaryRoutes.list, input)).toMatchObject({ status: 422 });
  });

  test('the recent list has the latest entry of each food, without water', async () => {
    const latestRice = buildEntry({ date: '2024-03-05', grams: 200 });
    await syncEntries(patient, [entry, latestRice, buildEntry({ sourceId: WATER_SOURCE_ID })]);
    const { items } = await patient.call(diaryRoutes.listRecent, { params: { id: patient.patientId } });
    expect(items).toMatchObject([latestRice]);
  });
});
