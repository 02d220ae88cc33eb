import { randomUUID } from 'node:crypto';
import { measurementRoutes } from '@mesura/domain/measurements';
import { beforeEach, expect, test } from 'vitest';
import { createNutritionist, invitePatient, setUpTestServer } from '../../../dev/testing';
import { addMeasurement, VALID_MEASUREMENT } from './testing/addMeasurement';

const server = setUpTestServer();
let nutritionist;
let patientId;

beforeEach(async () => {
  // It is already 2 March in Auckland.
  server.clock.set('2027-03-01T12:00:00Z');
  nutritionist = await createNutritionist(server.url, { timeZone: 'Pacific/Auckland' });
  patientId = (await invitePatient(nutritionist)).id;
});

function sendMeasurement(overrides) {
  return nutritionist.send(measurementRoutes.create, {
    params: { id: patientId },
    body: { ...VALID_MEASUREMENT, ...overrides },
  });
}

async function listMeasurements() {
  return (await nutritionist.call(measurementRoutes.list, { params: { id: patientId } })).items;
}

function listAuditEntries() {
  return server.db.selectFrom('auditEntries').selectAll().where('patientId', '=', patientId).execute();
}

test('a measurement is returned with its date, its BMI and null blanks', async () => {
  expect(await sendMeasurement({ date: '2027-03-01' })).toMatchObject({
    status: 201,
    body: { date: '2027-03-01', bmi: 22.9, waistCm: null },
  });
});

test.each([{ weightKg: 2 }, { weightKg: 400 }, { heightCm: 50 }, { heightCm: 250 }])(
  'the limit %j is accepted',
  async (values) => {
    expect((await sendMeasurement(values)).status).toBe(201);
  },
);

test.each([
  [{ weightKg: 1.99 }, '2 to 400 kg'],
  [{ weightKg: 400.01 }, '2 to 400 kg'],
  [{ heightCm: 49.9 }, '50 to 250 cm'],
  [{ heightCm: 250.1 }, '50 to 250 cm'],
])('%j is refused with a message that names the limit', async (values, expectedLimit) => {
  expect(await sendMeasurement(values)).toMatchObject({
    status: 422,
    body: { message: expect.stringContaining(expectedLimit) },
  });
});

test.each([
  ['2027-03-02', 201],
  ['2027-03-03', 422],
])('the date %s is judged in the time zone of the practice and gets %i', async (date, expectedStatus) => {
  expect((await sendMeasurement({ date })).status).toBe(expectedStatus);
});

test('a retry with the same id stores one measurement', async () => {
  const id = randomUUID();
  await Promise.all([addMeasurement(nutritionist, patientId, { id }), addMeasurement(nutritionist, patientId, { id })]);
  expect(await listMeasurements()).toHaveLength(1);
});

test('a retry with an edited value is refused rather than reported as saved', async () => {
  const { id } = await addMeasurement(nutritionist, patientId);
  expect(await sendMeasurement({ id, weightKg: 71 })).toMatchObject({ status: 409, body: { code: 'already_saved' } });
});

test("the id of another patient's measurement is refused", async () => {
  const otherMeasurement = await addMeasurement(nutritionist, (await invitePatient(nutritionist)).id);
  expect((await sendMeasurement({ id: otherMeasurement.id })).status).toBe(409);
});

test("another practice's measurement cannot be removed through one's own patient", async () => {
  const otherNutritionist = await createNutritionist(server.url);
  const { id: measurementId } = await addMeasurement(otherNutritionist, (await invitePatient(otherNutritionist)).id);
  expect((await nutritionist.send(measurementRoutes.delete, { params: { id: patientId, measurementId } })).status).toBe(
    403,
  );
});

test('the list is ordered by date, then by entry', async () => {
  await sendMeasurement({ date: '2027-02-10', weightKg: 72 });
  await sendMeasurement({ date: '2027-02-01', weightKg: 73 });
  await sendMeasurement({ date: '2027-02-10', weightKg: 71 });
  expect((await listMeasurements()).map(({ weightKg }) => weightKg)).toEqual([73, 72, 71]);
});

test('a correction recalculates BMI and keeps the other values', async () => {
  const { id: measurementId } = await addMeasurement(nutritionist, patientId, { waistCm: 90 });
  const corrected = await nutritionist.call(measurementRoutes.update, {
    params: { id: patientId, measurementId },
    body: { weightKg: 93.5 },
  });
  expect(corrected).toMatchObject({ bmi: 30.5, waistCm: 90 });
});

test('a correction is audited with the previous values', async () => {
  const { id: measurementId } = await addMeasurement(nutritionist, patientId);
  await nutritionist.call(measurementRoutes.update, {
    params: { id: patientId, measurementId },
    body: { weightKg: 71 },
  });
  expect(await listAuditEntries()).toMatchObject([
    { action: 'measurementCorrected', details: { previous: { weightKg: 70 } } },
  ]);
});

test('a removed measurement remains only in the audit trail', async () => {
  const { id: measurementId } = await addMeasurement(nutritionist, patientId);
  await nutritionist.call(measurementRoutes.delete, { params: { id: patientId, measurementId } });
  expect(await listMeasurements()).toEqual([]);
  expect(await listAuditEntries()).toMatchObject([
    { action: 'measurementRemoved', details: { previous: { weightKg: 70 } } },
  ]);
});
