import { randomUUID } from 'node:crypto';
import { inviteRoutes } from '@mesura/domain/invites';
import { planRoutes } from '@mesura/domain/plans';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildMenu } from '../../../dev/plans/buildMenu';
import {
  createLinkedPatient,
  createNutritionist,
  invitePatient,
  setUpTestServer,
  transferPatient,
} from '../../../dev/testing';
import { addEvaluation } from '../evaluations/testing/addEvaluation';
import { readPdfText } from '../pdf/testing/readPdf';
import { addPlan, PEANUT_ALLERGY, VALID_PLAN } from './testing/planFixtures';

const server = setUpTestServer();
let nutritionist;
let patient;
let params;

beforeEach(async () => {
  // It is already 2 March in Auckland.
  server.clock.set('2027-03-01T12:00:00Z');
  nutritionist = await createNutritionist(server.url, { timeZone: 'Pacific/Auckland' });
  patient = await createLinkedPatient(nutritionist);
  params = { id: patient.patientId };
});

function sendPlan(overrides) {
  return nutritionist.send(planRoutes.publish, { params, body: { content: VALID_PLAN, ...overrides } });
}

function recordAllergies(clinicalHistory) {
  return addEvaluation(nutritionist, params.id, { clinicalHistory });
}

async function getCurrentPlan(client = patient) {
  return (await client.call(planRoutes.getCurrent, { params })).plan;
}

async function listVersionIds() {
  return (await patient.call(planRoutes.listVersions, { params })).items.map(({ id }) => id);
}

async function readPlanPdf({ id: planId }, query = {}) {
  return readPdfText(await patient.call(planRoutes.getPdf, { params: { ...params, planId }, query }));
}

describe('publishing', () => {
  test("dates the plan in the practice's time zone", async () => {
    await sendPlan();
    expect(await getCurrentPlan()).toMatchObject({ startDate: '2027-03-02', content: VALID_PLAN });
  });

  test('keeps the earlier version in history', async () => {
    const first = await addPlan(nutritionist, params.id);
    const second = await addPlan(nutritionist, params.id);
    expect(await listVersionIds()).toEqual([second.id, first.id]);
  });

  test('notifies the patient once when it is retried', async () => {
    const id = randomUUID();
    await Promise.all([addPlan(nutritionist, params.id, { id }), addPlan(nutritionist, params.id, { id })]);
    const notices = await server.db
      .selectFrom('notices')
      .select('content')
      .where('userId', '=', patient.user.id)
      .execute();
    expect(notices).toEqual([{ content: { kind: 'planPublished', personName: 'Laura Vega' } }]);
  });

  test('refuses a retry with edited content', async () => {
    const { id } = await addPlan(nutritionist, params.id);
    const response = await sendPlan({ id, content: { ...VALID_PLAN, notes: 'Edited' } });
    expect(response).toMatchObject({ status: 409, body: { code: 'already_saved' } });
  });

  test('accepts an unchanged retry after an allergy is recorded', async () => {
    const { id } = await addPlan(nutritionist, params.id);
    await recordAllergies({ allergens: ['peanut'] });
    expect(await sendPlan({ id })).toMatchObject({ status: 201, body: { id, allergyAlert: PEANUT_ALLERGY } });
  });

  test("refuses the id of another patient's plan", async () => {
    const { id } = await addPlan(nutritionist, (await invitePatient(nutritionist)).id);
    expect(await sendPlan({ id })).toMatchObject({ status: 409, body: { code: 'conflict' } });
  });

  test('refuses a plan without foods', async () => {
    expect(await sendPlan({ content: { menus: [buildMenu('Empty', {})] } })).toMatchObject({ status: 422 });
  });
});

describe('for a patient with an allergy', () => {
  const REFUSAL = { status: 409, body: { code: 'allergens_unconfirmed' } };

  test('an unconfirmed food with the allergen is refused', async () => {
    await recordAllergies({ allergens: ['peanut'] });
    expect(await sendPlan({ reviewedAllergies: PEANUT_ALLERGY })).toMatchObject(REFUSAL);
  });

  test('free text that the nutritionist has not seen is refused', async () => {
    await recordAllergies({ allergies: 'Kiwi' });
    expect(await sendPlan()).toMatchObject(REFUSAL);
  });

  test('a confirmed food is published without an alert', async () => {
    await recordAllergies({ allergens: ['peanut'] });
    await sendPlan({ reviewedAllergies: PEANUT_ALLERGY, confirmedFoodIds: ['peanut-butter'] });
    expect(await getCurrentPlan()).toMatchObject({ allergies: PEANUT_ALLERGY, allergyAlert: null });
  });
});

describe('an allergy recorded after publication', () => {
  test.each([
    ['an allergen of the plan', { allergens: ['peanut'] }, PEANUT_ALLERGY],
    ['an allergen that the plan lacks', { allergens: ['molluscs'] }, null],
    ['free text', { allergies: 'Kiwi' }, { allergens: [], freeText: 'Kiwi' }],
  ])('as %s decides the alert', async (_description, clinicalHistory, expectedAlert) => {
    await sendPlan();
    await recordAllergies(clinicalHistory);
    expect((await getCurrentPlan()).allergyAlert).toEqual(expectedAlert);
  });

  test('removes the swaps that carry it', async () => {
    await sendPlan();
    await recordAllergies({ allergens: ['peanut'] });
    const walnuts = (await getCurrentPlan()).content.menus[0].items.find(({ food }) => food.id === 'walnuts');
    expect(walnuts.swaps.map(({ food }) => food.id)).toEqual(['almonds']);
  });

  test('is printed on the PDF', async () => {
    const plan = await addPlan(nutritionist, params.id);
    await recordAllergies({ allergens: ['peanut'] });
    expect(await readPlanPdf(plan)).toMatch(/Have this plan reviewed.*Peanut butter Contains peanut/);
  });
});

test.each([
  ['en', /Breakfast Whole wheat bread 2 slices.*Apple \(1 medium\).*Shopping list.*Banana 7 medium/],
  ['es', /Desayuno .* 2 rebanadas.*Lista de compras/],
])('the PDF in "%s" has the meals and the shopping list', async (language, expectedText) => {
  expect(await readPlanPdf(await addPlan(nutritionist, params.id), { language })).toMatch(expectedText);
});

test("the PDF of another patient's plan is refused", async () => {
  const { id: planId } = await addPlan(nutritionist, (await invitePatient(nutritionist)).id);
  expect(await patient.send(planRoutes.getPdf, { params: { ...params, planId } })).toMatchObject({ status: 403 });
});

describe('in a transfer', () => {
  test('the plan reaches the new nutritionist unchanged', async () => {
    const plan = await addPlan(nutritionist, params.id);
    const newNutritionist = await createNutritionist(server.url);
    await transferPatient(patient, newNutritionist);
    expect(await getCurrentPlan(newNutritionist)).toEqual(plan);
  });

  test("the new nutritionist's plan applies even when it is older", async () => {
    const newNutritionist = await createNutritionist(server.url);
    const invite = await invitePatient(newNutritionist, { email: patient.user.email });
    const newPlan = await addPlan(newNutritionist, invite.id);
    const oldPlan = await addPlan(nutritionist, params.id);

    await patient.call(inviteRoutes.redeem, { body: { code: invite.inviteCode, confirmTransfer: true } });

    expect(await listVersionIds()).toEqual([newPlan.id, oldPlan.id]);
  });
});
