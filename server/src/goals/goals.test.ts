import { randomUUID } from 'node:crypto';
import { goalRoutes } from '@mesura/domain/goals';
import { measurementRoutes } from '@mesura/domain/measurements';
import { beforeEach, expect, test } from 'vitest';
import { createNutritionist, invitePatient, setUpTestServer } from '../../../dev/testing';
import { addMeasurement } from '../measurements/testing/addMeasurement';
import { addGoal, VALID_GOAL } from './testing/addGoal';

const server = setUpTestServer();
let nutritionist;
let patientId;

beforeEach(async () => {
  server.clock.set('2027-03-01T12:00:00Z');
  nutritionist = await createNutritionist(server.url);
  patientId = (await invitePatient(nutritionist)).id;
});

function addWeight(date, weightKg, otherValues) {
  return addMeasurement(nutritionist, patientId, { date, weightKg, ...otherValues });
}

function sendChanges({ id: goalId }, body) {
  return nutritionist.send(goalRoutes.update, { params: { id: patientId, goalId }, body });
}

async function fetchGoal() {
  return (await nutritionist.call(goalRoutes.list, { params: { id: patientId } })).items[0];
}

test('a goal whose metric was never measured has no progress', async () => {
  await addWeight('2027-02-01', 75);
  expect(await addGoal(nutritionist, patientId, { metric: 'waistCm' })).toMatchObject({
    status: 'active',
    progressPct: null,
  });
});

test('progress follows the newest date, then the later entry', async () => {
  await addWeight('2027-02-10', 76);
  await addWeight('2027-02-10', 75);
  await addWeight('2027-02-01', 79);
  expect(await addGoal(nutritionist, patientId)).toMatchObject({ latestValue: 75, progressPct: 50 });
});

test('progress skips a newer measurement in which the metric is blank', async () => {
  await addWeight('2027-02-01', 75, { bodyFatPct: 32 });
  await addWeight('2027-02-10', 75);
  const goal = await addGoal(nutritionist, patientId, { metric: 'bodyFatPct', startValue: 35, targetValue: 30 });
  expect(goal.progressPct).toBe(60);
});

test('a gain goal is achieved on its target', async () => {
  await addGoal(nutritionist, patientId, { metric: 'bmi', startValue: 18, targetValue: 22.9 });
  await addWeight('2027-03-01', 70);
  expect(await fetchGoal()).toMatchObject({ status: 'achieved', achievedDate: '2027-03-01', progressPct: 100 });
});

test('a regain keeps the goal achieved and lowers its progress', async () => {
  await addGoal(nutritionist, patientId);
  await addWeight('2027-02-01', 70);
  await addWeight('2027-02-20', 72);
  expect(await fetchGoal()).toMatchObject({ status: 'achieved', progressPct: 80 });
});

test('correcting the measurement that achieved a goal reopens it', async () => {
  await addGoal(nutritionist, patientId);
  const { id: measurementId } = await addWeight('2027-03-01', 57);
  await nutritionist.call(measurementRoutes.update, {
    params: { id: patientId, measurementId },
    body: { weightKg: 75 },
  });
  expect(await fetchGoal()).toMatchObject({ status: 'active', progressPct: 50 });
});

test('a weight from before the goal was set does not achieve it', async () => {
  await addWeight('2020-01-01', 68);
  await addWeight('2027-03-01', 80);
  expect((await addGoal(nutritionist, patientId)).status).toBe('active');
});

test('an old weight entered after the goal was set does not achieve it', async () => {
  await addWeight('2027-03-01', 80);
  await addGoal(nutritionist, patientId);
  await addWeight('2020-01-01', 68);
  expect((await fetchGoal()).status).toBe('active');
});

test.each([
  ['2019-06-01', 'active'],
  ['2027-01-29', 'active'],
  ['2027-01-30', 'achieved'],
])(
  "a target met on %s and entered before today's weight leaves a goal set on 1 March %s",
  async (date, expectedStatus) => {
    await addGoal(nutritionist, patientId);
    await addWeight(date, 68);
    await addWeight('2027-03-01', 80);
    expect((await fetchGoal()).status).toBe(expectedStatus);
  },
);

test('an old weight achieves a goal while it is the latest', async () => {
  await addGoal(nutritionist, patientId);
  await addWeight('2019-06-01', 68);
  expect(await fetchGoal()).toMatchObject({ status: 'achieved', progressPct: 100 });
});

test('old history imported in one transaction does not achieve a goal that had no data', async () => {
  await addGoal(nutritionist, patientId);
  await server.db
    .insertInto('measurements')
    .values([
      { patientId, date: '2020-01-01', weightKg: 68, heightCm: 175, bmi: 22.2 },
      { patientId, date: '2027-02-01', weightKg: 80, heightCm: 175, bmi: 26.1 },
    ])
    .execute();
  expect((await fetchGoal()).status).toBe('active');
});

test('a weight dated after the goal was set achieves it even when entered out of order', async () => {
  await addGoal(nutritionist, patientId);
  server.clock.set('2027-03-20T12:00:00Z');
  await addWeight('2027-03-20', 71);
  await addWeight('2027-03-10', 70);
  expect(await fetchGoal()).toMatchObject({ status: 'achieved', achievedDate: '2027-03-10' });
});

test.each([
  [{ targetValue: 72 }, 'active'],
  [{ deadline: '2027-06-01' }, 'achieved'],
])('after a regain, the edit %j leaves an achieved goal %s', async (changes, expectedStatus) => {
  const goal = await addGoal(nutritionist, patientId);
  await addWeight('2027-02-01', 70);
  await addWeight('2027-02-20', 74);
  expect((await sendChanges(goal, changes)).body).toMatchObject({ ...changes, status: expectedStatus });
});

test('a dropped goal stays dropped when its target is met', async () => {
  await sendChanges(await addGoal(nutritionist, patientId), { status: 'dropped' });
  await addWeight('2027-03-01', 70);
  expect((await fetchGoal()).status).toBe('dropped');
});

test('a dropped goal can be resumed', async () => {
  const goal = await addGoal(nutritionist, patientId);
  await sendChanges(goal, { status: 'dropped' });
  expect((await sendChanges(goal, { status: 'active' })).body).toEqual(goal);
});

const INVALID_VALUES = [
  [{ targetValue: 80 }, 'must differ'],
  [{ targetValue: 401 }, '2 to 400 kg'],
  [{ metric: 'bodyFatPct', targetValue: 81 }, '1 to 80 %'],
];

test.each(INVALID_VALUES)('a new goal with %j is refused', async (values, expectedMessage) => {
  const { body } = await nutritionist.send(goalRoutes.create, {
    params: { id: patientId },
    body: { ...VALID_GOAL, ...values },
  });
  expect(body.fields.targetValue).toContain(expectedMessage);
});

test.each(INVALID_VALUES)('an edit to %j is refused', async (values, expectedMessage) => {
  const { body } = await sendChanges(await addGoal(nutritionist, patientId), values);
  expect(body.fields.targetValue).toContain(expectedMessage);
});

test('a retry with the same id returns the same goal', async () => {
  const id = randomUUID();
  expect(await addGoal(nutritionist, patientId, { id })).toEqual(await addGoal(nutritionist, patientId, { id }));
});

test("another patient's goal cannot be edited through this record", async () => {
  const otherGoal = await addGoal(nutritionist, (await invitePatient(nutritionist)).id);
  expect((await sendChanges(otherGoal, { status: 'dropped' })).status).toBe(403);
});
