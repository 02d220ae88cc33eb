import { importRoutes } from '@mesura/domain/imports';
import { sql } from 'kysely';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { createNutritionist, setUpTestServer } from '../../../dev/testing';
import { importFile, listMeasurements, listPatients, previewFile, sendImport } from './testing/importFile';
import { HEADER, VISITS } from './testing/visitRows';

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
let nutritionist;

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
});

async function importFirstPatient(lines) {
  await importFile(nutritionist, lines);
  return (await listPatients(nutritionist))[0];
}

describe('saving', () => {
  test('a preview saves nothing', async () => {
    await previewFile(nutritionist, VISITS);
    expect(await listPatients(nutritionist)).toEqual([]);
  });

  test('an import adds what its preview shows', async () => {
    const preview = await previewFile(nutritionist, VISITS);
    expect(await importFile(nutritionist, VISITS)).toEqual(preview);
  });

  test('the rows of one person become one record with their measurements', async () => {
    const { id } = await importFirstPatient(VISITS);
    expect(await listMeasurements(nutritionist, id)).toMatchObject([
      { date: '2024-03-01', weightKg: 70, bmi: 22.9, source: 'visit' },
      { date: '2024-04-01', weightKg: 69, bmi: 22.5, source: 'visit' },
    ]);
  });

  test('nobody is invited', async () => {
    expect(await importFirstPatient(VISITS)).toMatchObject({ status: 'unlinked', inviteCode: null });
  });

  test('a failure on a measurement leaves no patient behind', async () => {
    await sql`alter table measurements add constraint refuse_weight check (weight_kg <> 123.4)`.execute(server.db);
    await sendImport(nutritionist, [...VISITS, 'Iker Sanz,,,2024-03-02,123.4,190']);
    expect(await listPatients(nutritionist)).toEqual([]);
  });

  test('progress is visible before the transaction commits, and ends with it', async () => {
    const readProgress = async () => (await nutritionist.call(importRoutes.getProgress)).progress;
    const blocker = await server.db.startTransaction().execute();
    onTestFinished(() => blocker.isCommitted || blocker.rollback().execute());
    await sql`lock table measurements in share mode`.execute(blocker);

    const pendingImport = importFile(nutritionist, VISITS);
    await expect.poll(readProgress).toBe(0.4);
    await blocker.commit().execute();
    await pendingImport;

    expect(await readProgress()).toBeNull();
  });
});

describe('dates that read both ways', () => {
  const AMBIGUOUS_VISITS = [HEADER, 'Ana Ruiz,,,03/04/2024,70,175'];

  test('are asked about, and none is guessed', async () => {
    expect(await previewFile(nutritionist, AMBIGUOUS_VISITS)).toMatchObject({
      ambiguousDate: { text: '03/04/2024', dayFirst: '2024-04-03', monthFirst: '2024-03-04' },
      patients: [{ measurements: [] }],
      problems: [{ row: 2, message: expect.stringContaining('day or the month') }],
    });
  });

  test('cannot be saved without an answer', async () => {
    expect(await sendImport(nutritionist, AMBIGUOUS_VISITS)).toMatchObject({
      status: 422,
      body: { fields: { dateOrder: expect.any(String) } },
    });
  });

  test.each([
    ['dayFirst', '2024-04-03'],
    ['monthFirst', '2024-03-04'],
  ])('follow the answer %s', async (dateOrder, date) => {
    const { patients } = await importFile(nutritionist, AMBIGUOUS_VISITS, { dateOrder });
    expect(patients[0].measurements).toMatchObject([{ date }]);
  });

  test('follow the order that another date proves', async () => {
    const { patients } = await importFile(nutritionist, [...AMBIGUOUS_VISITS, 'Ana Ruiz,,,03/25/2024,69,175']);
    expect(patients[0].measurements).toMatchObject([{ date: '2024-03-04' }, { date: '2024-03-25' }]);
  });

  test('are asked about when other dates prove both orders', async () => {
    const lines = [...AMBIGUOUS_VISITS, 'Ana Ruiz,,,03/25/2024,69,175', 'Ana Ruiz,,,26/03/2024,69,175'];
    expect((await previewFile(nutritionist, lines)).ambiguousDate).not.toBeNull();
  });
});
