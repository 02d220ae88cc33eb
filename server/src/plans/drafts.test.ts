import { randomUUID } from 'node:crypto';
import { ownFoodRoutes, planDraftRoutes, planTemplateRoutes } from '@mesura/domain/plans';
import { beforeEach, expect, test } from 'vitest';
import { createLinkedPatient, createNutritionist, setUpTestServer, transferPatient } from '../../../dev/testing';
import { addDraft, addOwnFood, addPlan, addTemplate, VALID_PLAN } from './testing/planFixtures';

const EDITED_PLAN = { ...VALID_PLAN, notes: 'Edited' };

const server = setUpTestServer();
let nutritionist;
let patient;
let params;

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
  patient = await createLinkedPatient(nutritionist);
  params = { id: patient.patientId };
});

function sendEdit(overrides) {
  return nutritionist.send(planDraftRoutes.save, {
    params,
    body: { content: EDITED_PLAN, editorId: randomUUID(), ...overrides },
  });
}

async function getDraftContent(client = nutritionist) {
  return (await client.call(planDraftRoutes.get, { params })).draft?.content;
}

test('an edit of the current revision replaces the draft', async () => {
  const { revision } = await addDraft(nutritionist, params.id);
  await sendEdit({ baseRevision: revision });
  expect(await getDraftContent()).toEqual(EDITED_PLAN);
});

test("an edit that has not seen another editor's revision is refused", async () => {
  await addDraft(nutritionist, params.id);
  expect(await sendEdit()).toMatchObject({ status: 409, body: { code: 'draft_conflict' } });
});

test('an editor that lost a response does not conflict with itself', async () => {
  const editorId = randomUUID();
  await addDraft(nutritionist, params.id, { editorId });
  expect(await sendEdit({ editorId })).toMatchObject({ status: 200 });
});

test('identical content from another editor is no conflict', async () => {
  await addDraft(nutritionist, params.id, { content: EDITED_PLAN });
  expect(await sendEdit()).toMatchObject({ status: 200 });
});

test('publishing deletes the published draft', async () => {
  const { revision } = await addDraft(nutritionist, params.id);
  await addPlan(nutritionist, params.id, { draftRevision: revision });
  expect(await getDraftContent()).toBeUndefined();
});

test("publishing keeps another editor's later draft", async () => {
  const { revision } = await addDraft(nutritionist, params.id);
  await sendEdit({ baseRevision: revision });
  await addPlan(nutritionist, params.id, { draftRevision: revision });
  expect(await getDraftContent()).toEqual(EDITED_PLAN);
});

test('a draft does not move in a transfer', async () => {
  await addDraft(nutritionist, params.id);
  const newNutritionist = await createNutritionist(server.url);
  await transferPatient(patient, newNutritionist);
  expect(await getDraftContent(newNutritionist)).toBeUndefined();
});

test.each([
  ['templates', addTemplate, planTemplateRoutes.list],
  ['own foods', addOwnFood, ownFoodRoutes.list],
])('%s stay with the practice in a transfer', async (_subject, addRecord, listRoute) => {
  const record = await addRecord(nutritionist);
  const newNutritionist = await createNutritionist(server.url);
  await transferPatient(patient, newNutritionist);
  expect([await nutritionist.call(listRoute), await newNutritionist.call(listRoute)]).toEqual([
    { items: [record] },
    { items: [] },
  ]);
});
