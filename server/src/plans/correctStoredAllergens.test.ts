import { randomUUID } from 'node:crypto';
import { buildOwnFood, ownFoodRoutes, planDraftRoutes, planRoutes, planTemplateRoutes } from '@mesura/domain/plans';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildMenu, buildServing } from '../../../dev/plans/buildMenu';
import { createLinkedPatient, createNutritionist, setUpTestServer, transferPatient } from '../../../dev/testing';
import { addEvaluation } from '../evaluations/testing/addEvaluation';
import { addDraft, addOwnFood, addPlan, addTemplate, PEANUT_ALLERGY, VALID_PRODUCT } from './testing/planFixtures';

const CORRECTED_ALLERGENS = ['milk', 'peanut'];

const server = setUpTestServer();
let nutritionist;
let patient;
let params;
let product;

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
  patient = await createLinkedPatient(nutritionist);
  params = { id: patient.patientId };
  product = buildOwnFood(await addOwnFood(nutritionist));
  await addEvaluation(nutritionist, params.id, { clinicalHistory: { allergens: ['peanut'] } });
});

function buildContent(food, swaps = []) {
  const menu = buildMenu('Everyday', { snack: [[food, 1]] });
  return { menus: [{ ...menu, items: [{ ...menu.items[0], swaps }] }] };
}

function buildRecipe() {
  const ingredients = [buildServing([product, 1]), buildServing(['banana', 1])];
  return { kind: 'recipe', name: 'Shake', group: 'drinks', servingCount: 1, ingredients, instructions: '' };
}

function publishContent(content, confirmedFoodIds = []) {
  return addPlan(nutritionist, params.id, { content, confirmedFoodIds, reviewedAllergies: PEANUT_ALLERGY });
}

function correctProduct(allergens = CORRECTED_ALLERGENS) {
  const body = { ...VALID_PRODUCT, allergens };
  return nutritionist.call(ownFoodRoutes.save, { params: { foodId: product.id }, body });
}

async function getCurrentPlan() {
  return (await patient.call(planRoutes.getCurrent, { params })).plan;
}

function getFirstItem({ content }) {
  return content.menus[0].items[0];
}

describe("adding the patient's allergen to an own product", () => {
  test('raises the alert of a plan that serves it', async () => {
    await publishContent(buildContent(product));
    await correctProduct();
    expect((await getCurrentPlan()).allergyAlert).toEqual(PEANUT_ALLERGY);
  });

  test('raises the alert of a plan that has it in a recipe', async () => {
    await publishContent(buildContent(buildOwnFood({ id: randomUUID(), definition: buildRecipe() })));
    await correctProduct();
    expect((await getCurrentPlan()).allergyAlert).toEqual(PEANUT_ALLERGY);
  });

  test('removes it from the published swaps', async () => {
    await publishContent(buildContent('plain-yogurt', [buildServing([product, 1])]));
    await correctProduct();
    expect(getFirstItem(await getCurrentPlan()).swaps).toEqual([]);
  });

  test('corrects a draft', async () => {
    await addDraft(nutritionist, params.id, { content: buildContent(product) });
    await correctProduct();
    const { draft } = await nutritionist.call(planDraftRoutes.get, { params });
    expect(getFirstItem(draft).food.allergens).toEqual(CORRECTED_ALLERGENS);
  });

  test('corrects a template', async () => {
    const { id: templateId } = await addTemplate(nutritionist, { content: buildContent(product) });
    await correctProduct();
    const template = await nutritionist.call(planTemplateRoutes.get, { params: { templateId } });
    expect(getFirstItem(template).food.allergens).toEqual(CORRECTED_ALLERGENS);
  });

  test('corrects an own recipe', async () => {
    const recipe = await addOwnFood(nutritionist, buildRecipe());
    await correctProduct();
    const { items } = await nutritionist.call(ownFoodRoutes.list, {});
    expect(buildOwnFood(items.find(({ id }) => id === recipe.id)).allergens).toContain('peanut');
  });

  test('refuses the publication of a stale copy', async () => {
    await correctProduct();
    const body = { content: buildContent(product), reviewedAllergies: PEANUT_ALLERGY };
    expect(await nutritionist.send(planRoutes.publish, { params, body })).toMatchObject({
      status: 409,
      body: { code: 'allergens_unconfirmed' },
    });
  });

  test('does not change the plan of a patient who has transferred', async () => {
    const plan = await publishContent(buildContent(product));
    await transferPatient(patient, await createNutritionist(server.url));
    await correctProduct();
    expect(await getCurrentPlan()).toEqual(plan);
  });
});

test('adding another allergen to a confirmed product raises no alert', async () => {
  await correctProduct(['peanut']);
  await publishContent(buildContent(product), [product.id]);
  await correctProduct(['milk', 'peanut']);
  expect((await getCurrentPlan()).allergyAlert).toBeNull();
});
