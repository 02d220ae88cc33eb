import { recommendationRoutes } from '@mesura/domain/recommendations';
import { beforeEach, expect, test } from 'vitest';
import {
  createLinkedPatient,
  createNutritionist,
  invitePatient,
  setUpTestServer,
  transferPatient,
} from '../../../dev/testing';
import { addRecommendation, VALID_RECOMMENDATION } from './testing/addRecommendation';

const server = setUpTestServer();
let nutritionist;
let patient;
let params;

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
  patient = await createLinkedPatient(nutritionist);
  params = { id: patient.patientId, recommendationId: (await addRecommendation(nutritionist, patient.patientId)).id };
});

function sendRecommendation(overrides, id = params.id) {
  return nutritionist.send(recommendationRoutes.create, {
    params: { id },
    body: { ...VALID_RECOMMENDATION, ...overrides },
  });
}

async function listAsPatient() {
  return (await patient.call(recommendationRoutes.list, { params })).items;
}

function listPatientNotices() {
  return server.db.selectFrom('notices').select('content').where('userId', '=', patient.user.id).execute();
}

test('the patient reads recommendations newest first', async () => {
  await sendRecommendation({ title: 'Eating out' });
  expect((await listAsPatient()).map(({ title }) => title)).toEqual(['Eating out', VALID_RECOMMENDATION.title]);
});

test('publishing gives the patient a notice without the text', async () => {
  expect(await listPatientNotices()).toEqual([
    { content: { kind: 'recommendationPublished', personName: 'Laura Vega' } },
  ]);
});

test('a retry with the same id publishes and notifies once', async () => {
  await addRecommendation(nutritionist, params.id, { id: params.recommendationId });
  expect(await listAsPatient()).toHaveLength(1);
  expect(await listPatientNotices()).toHaveLength(1);
});

test('a patient without an account can be given a recommendation', async () => {
  expect((await sendRecommendation({}, (await invitePatient(nutritionist)).id)).status).toBe(201);
});

test("the id of another patient's recommendation is refused", async () => {
  const otherPatient = await invitePatient(nutritionist);
  expect((await sendRecommendation({ id: params.recommendationId }, otherPatient.id)).status).toBe(409);
});

const LIMITS = [
  ['title', 80],
  ['body', 2000],
];

test.each(LIMITS)('a %s of %i characters is accepted', async (field, limit) => {
  expect((await sendRecommendation({ [field]: '🥑'.repeat(limit) })).status).toBe(201);
});

test.each(LIMITS)('a %s over %i characters is refused with a message that names the limit', async (field, limit) => {
  const { body } = await sendRecommendation({ [field]: 'a'.repeat(limit + 1) });
  expect(body.fields[field]).toContain(String(limit));
});

test('a correction reaches the patient, marked as corrected', async () => {
  await nutritionist.call(recommendationRoutes.update, { params, body: { body: 'Add two eggs.' } });
  expect(await listAsPatient()).toMatchObject([
    { title: VALID_RECOMMENDATION.title, body: 'Add two eggs.', correctedAt: expect.any(String) },
  ]);
});

test('a correction after a transfer is attributed to the new nutritionist', async () => {
  const newNutritionist = await createNutritionist(server.url, { name: 'Diego Sol' });
  await transferPatient(patient, newNutritionist);
  await newNutritionist.call(recommendationRoutes.update, { params, body: { body: 'Add two eggs.' } });
  expect(await listAsPatient()).toMatchObject([{ authorName: 'Diego Sol' }]);
});

test('a withdrawn recommendation remains only in the audit trail', async () => {
  await nutritionist.call(recommendationRoutes.delete, { params });
  const auditEntries = await server.db
    .selectFrom('auditEntries')
    .select('details')
    .where('patientId', '=', params.id)
    .where('action', '=', 'recommendationRemoved')
    .execute();
  expect(await listAsPatient()).toEqual([]);
  expect(auditEntries).toMatchObject([{ details: { previous: VALID_RECOMMENDATION } }]);
});

test('a recommendation cannot be withdrawn through another record', async () => {
  const { id } = await invitePatient(nutritionist);
  expect((await nutritionist.send(recommendationRoutes.delete, { params: { ...params, id } })).status).toBe(403);
});
