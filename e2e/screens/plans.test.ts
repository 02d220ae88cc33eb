import { MEAL_NAMES } from '@mesura/domain/diary';
import { common } from '../../app/src/i18n/messages/common';
import { foods } from '../../app/src/i18n/messages/foods';
import { planEditor } from '../../app/src/i18n/messages/planEditor';
import { plans } from '../../app/src/i18n/messages/plans';
import { targets } from '../../app/src/i18n/messages/targets';
import { MEDITERRANEAN_WEEK, OWN_FOODS } from '../../dev/demo/planMenus';
import { getTableFood } from '../../dev/plans/buildMenu';
import { addEvaluation } from '../../server/src/evaluations/testing/addEvaluation';
import { addMeasurement } from '../../server/src/measurements/testing/addMeasurement';
import { addDraft, addOwnFood, addPlan, addTemplate } from '../../server/src/plans/testing/planFixtures';
import { auditScreen, getButton, getDialog, getField, test } from '../support';

function openRow(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function closeDialog(page, language) {
  return getButton(getDialog(page), common.close[language]).click();
}

test('Plan editor: start, target, fit and publication', async ({
  openPage,
  nutritionist,
  patient: { patientId },
  language,
}) => {
  await addTemplate(nutritionist);
  await addEvaluation(nutritionist, patientId);
  await addMeasurement(nutritionist, patientId);
  const page = await openPage(nutritionist, `/patients/${patientId}/plan`);
  await page.getByText('Balanced day').waitFor();
  await auditScreen(page, 'plan-start');
  await openRow(page, 'Balanced day');
  await getButton(page, targets.set[language]).click();
  await page.getByText(targets.restingEnergy[language]).waitFor();
  await auditScreen(page, 'plan-target');
  await getButton(page, common.save[language]).click();
  await getButton(page, common.undo[language]).waitFor();
  await auditScreen(page, 'plan-editor');
  await getButton(page, planEditor.publish[language]).click();
  await auditScreen(page, 'plan-publish');
});

test('Plan editor: menu, food search and item', async ({
  openPage,
  nutritionist,
  patient: { patientId },
  language,
}) => {
  await addDraft(nutritionist, patientId, { content: MEDITERRANEAN_WEEK });
  await addEvaluation(nutritionist, patientId);
  const page = await openPage(nutritionist, `/patients/${patientId}/plan`);
  await getButton(page, planEditor.editMenu[language]).click();
  await auditScreen(page, 'plan-menu');
  await closeDialog(page, language);
  await getButton(page, foods.addToMeal[language].replace('{{meal}}', MEAL_NAMES.lunch[language])).click();
  await getField(page, foods.search[language]).fill(getTableFood('peanuts').name[language]);
  await auditScreen(page, 'plan-search');
  await closeDialog(page, language);
  await openRow(page, getTableFood('banana').name[language]);
  await auditScreen(page, 'plan-item');
});

test('Own foods and recipes', async ({ openPage, nutritionist, patient: { patientId }, language }) => {
  await addDraft(nutritionist, patientId);
  await Promise.all(OWN_FOODS.map(({ definition }) => addOwnFood(nutritionist, definition)));
  const page = await openPage(nutritionist, `/patients/${patientId}/plan`);
  await getButton(page, planEditor.moreActions[language]).click();
  await getButton(page, planEditor.ownFoods.title[language]).click();
  await auditScreen(page, 'own-foods');
  for (const { definition } of OWN_FOODS) {
    await openRow(getDialog(page), definition.name);
    await auditScreen(page, `own-${definition.kind}`);
    await closeDialog(page, language);
  }
});

test('Published plan with an allergy alert', async ({ openPage, nutritionist, patient: { patientId }, language }) => {
  await addPlan(nutritionist, patientId, { content: MEDITERRANEAN_WEEK });
  await addEvaluation(nutritionist, patientId, { clinicalHistory: { allergens: ['treeNuts'] } });
  const page = await openPage(nutritionist, `/patients/${patientId}/diary?view=plan`);
  await getButton(page, plans.edit[language]).waitFor();
  await auditScreen(page, 'plan-overview');
});

test("Patient's plan, swaps and shopping list", async ({ openPage, nutritionist, patient, language }) => {
  await addPlan(nutritionist, patient.patientId);
  const page = await openPage(patient, '/plan');
  await getButton(page, plans.print[language]).waitFor();
  await auditScreen(page, 'plan');
  await openRow(page, getTableFood('banana').name[language]);
  await auditScreen(page, 'plan-swaps');
  await closeDialog(page, language);
  await page.getByRole('radio', { name: plans.shoppingList[language] }).click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox', { checked: true }).waitFor();
  await auditScreen(page, 'plan-shopping');
});
