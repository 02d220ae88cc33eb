import { diaryRoutes, MEAL_NAMES } from '@mesura/domain/diary';
import { MAX_MENU_ITEM_COUNT, planDraftRoutes, planRoutes, sumServingAmounts } from '@mesura/domain/plans';
import { buildMenu } from '../dev/plans/buildMenu';
import { addTarget } from '../server/src/diary/testing/diaryFixtures';
import { addEvaluation } from '../server/src/evaluations/testing/addEvaluation';
import { addDraft, addPlan, addTemplate, VALID_PLAN } from '../server/src/plans/testing/planFixtures';
import { expect, fillFields, getButton, getDialog, getField, getText, openTab, test } from './support';

function openEditor(openPage, nutritionist, patient) {
  return openPage(nutritionist, `/patients/${patient.patientId}/plan`);
}

function getRow(scope, name) {
  return scope.getByRole('button', { name: new RegExp(`^${name}`) });
}

async function editNotes(page, note) {
  await getButton(page, 'Edit plan notes').click();
  await getField(page, 'Note').fill(note);
  await getButton(page, 'Save').click();
}

async function getDraftNotes(nutritionist, { patientId }) {
  return (await nutritionist.call(planDraftRoutes.get, { params: { id: patientId } })).draft.content.notes;
}

async function listPublishedItems(patient) {
  return (await patient.call(planRoutes.getCurrent, { params: { id: patient.patientId } })).plan.content.menus[0].items;
}

async function listDiaryFoodIds(patient) {
  const { items } = await patient.call(diaryRoutes.list, { params: { id: patient.patientId } });
  return items.map(({ sourceId }) => sourceId).sort();
}

test('a template is fitted to a new target and published in at most 10 actions', async ({
  openPage,
  nutritionist,
  patient,
}) => {
  await addTemplate(nutritionist);
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/evaluation`);
  const actions = [
    () => openTab(page, 'Diary'),
    () => page.getByRole('radio', { name: 'Plan', exact: true }).click(),
    () => getButton(page, 'Create plan').click(),
    () => getRow(page, 'Balanced day').click(),
    () => getButton(page, 'Fit to target').click(),
    () => getField(page, 'Daily energy (kcal)').fill('1900'),
    () => getButton(page, 'Save').click(),
    () => getButton(page, 'Publish').click(),
    () => getButton(page, 'Publish plan').click(),
  ];

  for (const performAction of actions) {
    await performAction();
  }

  await expect(getText(page, 'Plan published')).toBeVisible();
  expect(actions.length).toBeLessThanOrEqual(10);
  expect(Math.abs(sumServingAmounts(await listPublishedItems(patient), 'kcal') / 1900 - 1)).toBeLessThanOrEqual(0.03);
});

test('a day eaten as planned is logged in 4 actions', async ({ openPage, nutritionist, patient }) => {
  await addPlan(nutritionist, patient.patientId);
  const page = await openPage(patient, '/plan');

  for (const mealName of Object.values(MEAL_NAMES)) {
    await getButton(page, `Ate as planned: ${mealName.en}`).click();
  }

  await expect(getText(page, 'In your diary')).toHaveCount(4);
  await expect
    .poll(() => listDiaryFoodIds(patient))
    .toEqual(VALID_PLAN.menus[0].items.map(({ food }) => food.id).sort());
});

test('a swap is chosen and logged offline', async ({ openPage, nutritionist, patient }) => {
  await addPlan(nutritionist, patient.patientId);
  const page = await openPage(patient, '/plan');
  await getRow(page, 'Banana').click();
  await page.context().setOffline(true);

  await page.getByRole('radio', { name: /^Apple/ }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Ate as planned: Breakfast').dblclick();
  await getText(page, 'In your diary').waitFor();
  await page.context().setOffline(false);

  await expect.poll(() => listDiaryFoodIds(patient)).toEqual(['apple', 'peanut-butter', 'whole-wheat-bread']);
});

test('a fit shows what changed and can be undone', async ({ openPage, nutritionist, patient }) => {
  await addDraft(nutritionist, patient.patientId);
  await addTarget(nutritionist, patient.patientId, { dailyKcal: 2800 });
  const page = await openEditor(openPage, nutritionist, patient);

  await getButton(page, 'Fit to target').click();
  await expect(getRow(page, 'Salmon')).toContainText('was 120 g');
  await getButton(page, 'Undo').click();

  await expect(getText(getRow(page, 'Salmon'), '120 g')).toBeVisible();
});

test('a food with an allergen is published only after its confirmation', async ({
  openPage,
  nutritionist,
  patient,
}) => {
  await addDraft(nutritionist, patient.patientId);
  await addEvaluation(nutritionist, patient.patientId);
  const page = await openEditor(openPage, nutritionist, patient);
  await getButton(page, 'Publish').click();
  await expect(getText(getDialog(page), 'Peanut · Kiwi')).toBeVisible();

  await getButton(page, 'Publish plan').click();
  await expect(getDialog(page).getByRole('alert')).toContainText('Confirm or remove each food');
  await page.getByRole('checkbox', { name: 'Peanut butter · Contains peanut' }).click();
  await getButton(page, 'Publish plan').click();

  await expect(getText(page, 'Plan published')).toBeVisible();
});

test('a full menu refuses a food and keeps the search open', async ({ openPage, nutritionist, patient }) => {
  const menu = buildMenu('Full', { lunch: Array(MAX_MENU_ITEM_COUNT).fill(['pear', 1]) });
  await addDraft(nutritionist, patient.patientId, { content: { menus: [menu] } });
  const page = await openEditor(openPage, nutritionist, patient);

  await getButton(page, 'Add to Snacks').click();
  await getField(page, 'Search foods').fill('apple');
  await getButton(page, 'Add Apple').click();

  await expect(getText(page, 'A menu holds at most 50 foods.')).toBeVisible();
  await expect(getButton(page, 'Add Apple')).toBeVisible();
});

test('an edit that failed to save survives a reload', async ({ openPage, nutritionist, patient }) => {
  await addDraft(nutritionist, patient.patientId);
  const page = await openEditor(openPage, nutritionist, patient);
  await page.route('**/plan-draft', (route) => (route.request().method() === 'PUT' ? route.abort() : route.continue()));
  await editNotes(page, 'No salt');
  await getText(page, 'Your changes are kept on this device.').waitFor();

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goBack();

  await expect.poll(() => getDraftNotes(nutritionist, patient)).toBe('No salt');
});

test("a second window overwrites the first one's edit only by choice", async ({ openPage, nutritionist, patient }) => {
  const { revision } = await addDraft(nutritionist, patient.patientId);
  const page = await openEditor(openPage, nutritionist, patient);
  await getButton(page, 'Publish').waitFor();
  await addDraft(nutritionist, patient.patientId, {
    baseRevision: revision,
    content: { ...VALID_PLAN, notes: 'First' },
  });

  await editNotes(page, 'Second');
  await getButton(page, 'Keep this version').waitFor();
  expect(await getDraftNotes(nutritionist, patient)).toBe('First');
  await getButton(page, 'Keep this version').click();

  await expect.poll(() => getDraftNotes(nutritionist, patient)).toBe('Second');
});

test("a blank plan is built with the practice's own recipe", async ({ openPage, nutritionist, patient }) => {
  const page = await openEditor(openPage, nutritionist, patient);
  await getRow(page, 'Blank plan').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'My foods and recipes').click();
  await getButton(page, 'New recipe').click();
  await fillFields(page, { Name: 'Baked apple', Servings: '1' });
  await getButton(page, 'Add ingredients').click();
  await getField(page, 'Search foods').fill('apple');
  await getButton(page, 'Add Apple').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
  await getButton(page, 'Close').click();

  await getButton(page, 'Add to Snacks').click();
  await page.getByRole('radio', { name: 'My foods and recipes' }).click();
  await getButton(page, 'Add Baked apple').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish plan').click();

  await getText(page, 'Plan published').waitFor();
  expect(await listPublishedItems(patient)).toMatchObject([
    { meal: 'snack', food: { recipe: { ingredients: [{ food: { id: 'apple' } }] } } },
  ]);
});
