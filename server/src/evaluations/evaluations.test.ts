import { randomUUID } from 'node:crypto';
import { evaluationRoutes } from '@mesura/domain/evaluations';
import { beforeEach, expect, test } from 'vitest';
import { createNutritionist, invitePatient, setUpTestServer } from '../../../dev/testing';
import { addEvaluation, VALID_EVALUATION } from './testing/addEvaluation';

const server = setUpTestServer();
let nutritionist;
let params;
let firstVersion;

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
  params = { id: (await invitePatient(nutritionist)).id };
  firstVersion = await addEvaluation(nutritionist, params.id);
});

function sendVersion(overrides) {
  return nutritionist.send(evaluationRoutes.create, { params, body: { date: VALID_EVALUATION.date, ...overrides } });
}

async function listVersions() {
  return (await nutritionist.call(evaluationRoutes.list, { params })).items;
}

test('a new version of the same date comes first and leaves the earlier one unchanged', async () => {
  const { body: secondVersion } = await sendVersion({ habits: { mealsPerDay: 5 } });
  expect(await listVersions()).toEqual([secondVersion, firstVersion]);
});

test('a backdated version does not replace the one in force', async () => {
  await sendVersion({ date: '2023-01-01' });
  expect((await listVersions())[0]).toEqual(firstVersion);
});

test('an omitted answer is copied from the previous version', async () => {
  const { body } = await sendVersion({ clinicalHistory: { medications: 'Iron' } });
  expect(body.clinicalHistory).toEqual({ ...VALID_EVALUATION.clinicalHistory, medications: 'Iron' });
});

test('a blank answer clears the previous one', async () => {
  const { body } = await sendVersion({ clinicalHistory: { allergies: ' ', allergens: [] } });
  expect(body.clinicalHistory).toMatchObject({ allergies: null, allergens: [] });
});

test.each([
  [{ date: '2099-01-01' }, 'date'],
  [{ habits: { sleepHours: 25 } }, 'habits.sleepHours'],
  [{ habits: { mealsPerDay: 2.5 } }, 'habits.mealsPerDay'],
  [{ clinicalHistory: { allergens: ['kiwi'] } }, 'clinicalHistory.allergens.0'],
])('%j is refused at %s', async (overrides, expectedField) => {
  expect(Object.keys((await sendVersion(overrides)).body.fields)).toEqual([expectedField]);
});

test('a retry with the same id stores one version', async () => {
  const id = randomUUID();
  await Promise.all([sendVersion({ id }), sendVersion({ id })]);
  expect(await listVersions()).toHaveLength(2);
});
