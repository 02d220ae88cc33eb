import { findTargetOnDate, targetRoutes } from '@mesura/domain/diary';
import { inviteRoutes } from '@mesura/domain/invites';
import { beforeEach, describe, expect, test } from 'vitest';
import { createLinkedPatient, createNutritionist, invitePatient, setUpTestServer } from '../../../dev/testing';
import { listTargets } from './targets';
import { addTarget } from './testing/diaryFixtures';

const TODAY = '2024-03-20';

const server = setUpTestServer();
let nutritionist;
let patient;

beforeEach(async () => {
  server.clock.set(`${TODAY}T12:00:00Z`);
  nutritionist = await createNutritionist(server.url);
  patient = await createLinkedPatient(nutritionist);
  await setTarget('2024-03-01', 2000);
});

function setTarget(startDate, dailyKcal) {
  return addTarget(nutritionist, patient.patientId, { startDate, dailyKcal });
}

function sendCancellation({ id, patientId }) {
  return nutritionist.send(targetRoutes.cancel, { params: { id: patientId, targetId: id } });
}

async function getDailyKcal(date) {
  return findTargetOnDate(await listTargets(server.db, patient.patientId), date)?.dailyKcal;
}

test.each([
  ['2024-02-29', undefined],
  ['2024-03-10', 2000],
  ['2024-03-15', 1700],
])('with 2,000 from 1 March and 1,700 from the 15th, the target on %s is %s', async (date, expectedKcal) => {
  await setTarget('2024-03-15', 1700);
  expect(await getDailyKcal(date)).toBe(expectedKcal);
});

test('the later of two targets with one start date applies', async () => {
  await setTarget('2024-03-01', 1800);
  expect(await getDailyKcal(TODAY)).toBe(1800);
});

test('a cancelled target never applies', async () => {
  await sendCancellation(await setTarget('2024-03-21', 1500));
  expect(await getDailyKcal('2024-03-21')).toBe(2000);
});

test('a target that has started cannot be cancelled', async () => {
  expect(await sendCancellation(await setTarget(TODAY, 1500))).toMatchObject({ status: 409 });
});

describe('after a transfer', () => {
  async function transferWithTargets(targets) {
    const newNutritionist = await createNutritionist(server.url);
    const { id, inviteCode } = await invitePatient(newNutritionist, { email: patient.user.email });
    for (const target of targets) {
      await addTarget(newNutritionist, id, target);
    }
    await patient.call(inviteRoutes.redeem, { body: { code: inviteCode, confirmTransfer: true } });
  }

  test('the old target applies when the new nutritionist set none', async () => {
    await transferWithTargets([]);
    expect(await getDailyKcal(TODAY)).toBe(2000);
  });

  test("the new nutritionist's current target replaces a more recent old one", async () => {
    await setTarget(TODAY, 1900);
    await transferWithTargets([
      { startDate: '2024-03-10', dailyKcal: 1600 },
      { startDate: '2024-03-05', dailyKcal: 1500 },
    ]);
    expect(await getDailyKcal(TODAY)).toBe(1600);
  });

  test('earlier days keep the old target', async () => {
    await transferWithTargets([{ startDate: '2024-03-10', dailyKcal: 1600 }]);
    expect(await getDailyKcal('2024-03-19')).toBe(2000);
  });

  test('a target that the old practice scheduled is cancelled when the new nutritionist has set none yet', async () => {
    await setTarget('2024-04-01', 2200);
    await transferWithTargets([]);
    expect(await getDailyKcal('2024-04-01')).toBe(2000);
  });

  test('a target that the old practice scheduled does not replace the new one', async () => {
    await setTarget('2024-04-01', 2200);
    await transferWithTargets([{ startDate: TODAY, dailyKcal: 1600 }]);
    expect(await getDailyKcal('2024-04-01')).toBe(1600);
  });
});
