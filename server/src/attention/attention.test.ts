import { accountRoutes } from '@mesura/domain/accounts';
import { appointmentRoutes } from '@mesura/domain/appointments';
import { attentionRoutes } from '@mesura/domain/attention';
import { addCalendarDays, getCalendarDate } from '@mesura/domain/dates';
import { WATER_SOURCE_ID } from '@mesura/domain/diary';
import { inviteRoutes } from '@mesura/domain/invites';
import { patientRoutes } from '@mesura/domain/patients';
import { addDays } from 'date-fns';
import { beforeEach, describe, expect, test } from 'vitest';
import { bookVisitInHours } from '../../../dev/api/appointments';
import {
  createLinkedPatient,
  createNutritionist,
  DEV_PASSWORD,
  invitePatient,
  setUpTestServer,
  transferPatient,
} from '../../../dev/testing';
import { buildEntry, syncEntries } from '../diary/testing/diaryFixtures';
import { addMeasurement } from '../measurements/testing/addMeasurement';
import { listPracticeAttention } from './evaluateAttention';

const NO_NEXT_VISIT = { kind: 'noNextVisit', date: '2024-03-01' };

const server = setUpTestServer();
let nutritionist;
let patient;
let params;

beforeEach(async () => {
  // At noon, a daylight saving change during `advanceDays` cannot shift the practice's date.
  server.clock.set(`${getCalendarDate(new Date(), 'UTC')}T12:00:00Z`);
  nutritionist = await createNutritionist(server.url);
  patient = await createLinkedPatient(nutritionist);
  params = { id: patient.patientId };
});

function getDate(dayOffset) {
  return addCalendarDays(getCalendarDate(server.clock.now(), 'Europe/Madrid'), dayOffset);
}

function advanceDays(dayCount) {
  server.clock.set(addDays(server.clock.now(), dayCount));
}

function fetchAttention(client = nutritionist, id = patient.patientId) {
  return client.call(attentionRoutes.get, { params: { id } });
}

async function recordNoShow() {
  const { id } = await bookVisitInHours(nutritionist, patient.patientId, -48);
  await nutritionist.call(appointmentRoutes.mark, { params: { id }, body: { status: 'noShow' } });
}

async function snoozeAndArchive(client, id) {
  await client.call(attentionRoutes.snooze, { params: { id }, body: { kind: 'noNextVisit' } });
  await client.call(attentionRoutes.archive, { params: { id } });
}

describe('reasons', () => {
  test('the list has only the patients with a reason', async () => {
    await createLinkedPatient(nutritionist);
    await addMeasurement(nutritionist, patient.patientId);
    const { items } = await nutritionist.call(attentionRoutes.list);
    expect(items).toEqual([
      { patientId: patient.patientId, isArchived: false, reasons: [NO_NEXT_VISIT], snoozedReasons: [] },
    ]);
  });

  test('a no-show is a missed visit', async () => {
    await recordNoShow();
    expect((await fetchAttention()).reasons).toMatchObject([{ kind: 'missedVisit' }]);
  });

  test('a booking resolves a missed visit and a missing next visit', async () => {
    await addMeasurement(nutritionist, patient.patientId);
    await recordNoShow();
    await bookVisitInHours(nutritionist, patient.patientId, 48);
    expect((await fetchAttention()).reasons).toEqual([]);
  });

  test('a cancelled visit is not a next visit', async () => {
    await addMeasurement(nutritionist, patient.patientId);
    const { id } = await bookVisitInHours(nutritionist, patient.patientId, 48);
    await patient.call(appointmentRoutes.cancel, { params: { id } });
    expect((await fetchAttention()).reasons).toEqual([NO_NEXT_VISIT]);
  });

  test('water does not count as diary activity', async () => {
    const water = buildEntry({ date: getDate(0), meal: 'snack', sourceId: WATER_SOURCE_ID, kcal: 0 });
    await syncEntries(patient, [buildEntry({ date: getDate(-9) }), water]);
    expect((await fetchAttention()).reasons).toEqual([{ kind: 'diaryQuiet', dayCount: 9 }]);
  });

  test.each([
    [12, false],
    [15, true],
  ])('an invite that is %i days old has isExpired %s', async (dayCount, isExpired) => {
    const { id } = await invitePatient(nutritionist);
    advanceDays(dayCount);
    expect((await fetchAttention(nutritionist, id)).reasons).toMatchObject([{ kind: 'inviteExpiring', isExpired }]);
  });
});

describe('a snooze', () => {
  beforeEach(async () => {
    await addMeasurement(nutritionist, patient.patientId);
    await nutritionist.call(attentionRoutes.snooze, { params, body: { kind: 'noNextVisit' } });
  });

  test('hides its reason for 14 days', async () => {
    advanceDays(13);
    expect(await fetchAttention()).toMatchObject({
      reasons: [],
      snoozedReasons: [{ reason: NO_NEXT_VISIT, snoozedUntil: getDate(1) }],
    });
  });

  test('ends after 14 days', async () => {
    advanceDays(14);
    expect((await fetchAttention()).reasons).toEqual([NO_NEXT_VISIT]);
  });

  test('can be renewed after it ends', async () => {
    advanceDays(14);
    await nutritionist.call(attentionRoutes.snooze, { params, body: { kind: 'noNextVisit' } });
    expect((await fetchAttention()).reasons).toEqual([]);
  });

  test('can be undone', async () => {
    await nutritionist.call(attentionRoutes.unsnooze, { params, body: { kind: 'noNextVisit' } });
    expect((await fetchAttention()).reasons).toEqual([NO_NEXT_VISIT]);
  });

  test('does not hide other reasons', async () => {
    await recordNoShow();
    expect((await fetchAttention()).reasons).toMatchObject([{ kind: 'missedVisit' }]);
  });
});

describe('an archived patient', () => {
  beforeEach(async () => {
    await addMeasurement(nutritionist, patient.patientId);
    await nutritionist.call(attentionRoutes.archive, { params });
  });

  test('is listed without reasons', async () => {
    expect((await nutritionist.call(attentionRoutes.list)).items).toMatchObject([{ isArchived: true, reasons: [] }]);
  });

  test('can be archived again by a retry', async () => {
    expect((await nutritionist.send(attentionRoutes.archive, { params })).status).toBe(204);
  });

  test('keeps access to their file', async () => {
    expect(await patient.call(patientRoutes.get, { params })).toMatchObject({ status: 'linked' });
  });

  test('has their reasons again when restored', async () => {
    await nutritionist.call(attentionRoutes.restore, { params });
    expect(await fetchAttention()).toMatchObject({ isArchived: false, reasons: [NO_NEXT_VISIT] });
  });
});

describe('a transfer', () => {
  let newNutritionist;

  beforeEach(async () => {
    newNutritionist = await createNutritionist(server.url);
    await addMeasurement(nutritionist, patient.patientId);
    await snoozeAndArchive(nutritionist, patient.patientId);
  });

  async function transferIntoSnoozedAndArchivedRecord() {
    const { id, inviteCode } = await invitePatient(newNutritionist, { email: patient.user.email });
    await snoozeAndArchive(newNutritionist, id);
    await patient.call(inviteRoutes.redeem, { body: { code: inviteCode, confirmTransfer: true } });
  }

  test("does not move the old practice's snooze, archiving or no-show", async () => {
    await recordNoShow();
    await transferPatient(patient, newNutritionist);
    expect(await fetchAttention(newNutritionist)).toMatchObject({ isArchived: false, reasons: [NO_NEXT_VISIT] });
  });

  test("removes the patient from the old practice's list", async () => {
    await transferPatient(patient, newNutritionist);
    expect((await nutritionist.call(attentionRoutes.list)).items).toEqual([]);
  });

  test("keeps the new practice's archiving when both records are archived", async () => {
    await transferIntoSnoozedAndArchivedRecord();
    expect(await fetchAttention(newNutritionist)).toMatchObject({ isArchived: true });
  });

  test("keeps the new practice's snooze when both records have one of that kind", async () => {
    await transferIntoSnoozedAndArchivedRecord();
    await newNutritionist.call(attentionRoutes.restore, { params });
    expect((await fetchAttention(newNutritionist)).snoozedReasons).toMatchObject([{ reason: NO_NEXT_VISIT }]);
  });

  test('merges both records after the old practice was deleted', async () => {
    await nutritionist.call(accountRoutes.delete, { body: { password: DEV_PASSWORD } });
    await transferIntoSnoozedAndArchivedRecord();
    expect(await fetchAttention(newNutritionist)).toMatchObject({ isArchived: true });
  });
});

describe('query count', () => {
  async function createPracticeOfSize(patientCount) {
    const nutritionistId = (await createNutritionist(server.url)).user.id;
    const createdAt = new Date();
    const records = await server.db
      .insertInto('patients')
      .values(Array.from({ length: patientCount }, () => ({ nutritionistId, name: 'Ana Ruiz', createdAt })))
      .returning('id as patientId')
      .execute();
    const insertForEachPatient = (table, row) =>
      server.db
        .insertInto(table)
        .values(records.map((record) => ({ ...record, ...row })))
        .execute();
    await insertForEachPatient('measurements', { date: getDate(-7), weightKg: 82, heightCm: 175, bmi: 26.8 });
    await insertForEachPatient('goals', {
      metric: 'weightKg',
      startValue: 80,
      targetValue: 70,
      startDate: getDate(-30),
      createdAt,
    });
    await insertForEachPatient('attentionSnoozes', { kind: 'noNextVisit', snoozedUntil: getDate(7) });
    return nutritionistId;
  }

  async function measureList(patientCount) {
    const nutritionistId = await createPracticeOfSize(patientCount);
    let queryCount = 0;
    const countingDb = server.db.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        queryCount += 1;
        return result;
      },
    });
    const items = await listPracticeAttention(countingDb, nutritionistId, server.clock.now());
    return { queryCount, reasonCount: items.flatMap(({ reasons }) => reasons).length };
  }

  test.each([15, 1500])('the list of %i patients with its reasons takes 6 queries', async (patientCount) => {
    expect(await measureList(patientCount)).toEqual({ queryCount: 6, reasonCount: patientCount });
  });
});
