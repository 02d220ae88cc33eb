import { measurementRoutes } from '@mesura/domain/measurements';
import { ownFoodRoutes, planDraftRoutes, planRoutes } from '@mesura/domain/plans';
import { addTarget } from '@mesura/server/diary/testing/diaryFixtures';
import { DRAFT_CONFLICT } from '@mesura/server/plans/errors';
import { addDraft, addPlan, VALID_PLAN } from '@mesura/server/plans/testing/planFixtures';
import { common } from '../../app/src/i18n/messages/common';
import { planEditor } from '../../app/src/i18n/messages/planEditor';
import { plans } from '../../app/src/i18n/messages/plans';
import { subscription } from '../../app/src/i18n/messages/subscription';
import { targets } from '../../app/src/i18n/messages/targets';
import { auditScreen, expect, expireSubscription, getButton, getDialog } from '../support';
import { interceptRoute } from '../support/interceptRoute';
import { test } from '../support/screenStates';

test('Plan overview: loading, error, empty and unpublished', async ({
  auditLoadingAndError,
  auditState,
  nutritionist,
  patient,
}) => {
  const page = await auditLoadingAndError({
    name: 'plan-overview',
    account: nutritionist,
    path: `/patients/${patient.patientId}/diary?view=plan`,
    route: planRoutes.getCurrent,
  });
  await auditState(page, 'plan-overview-empty', plans.emptyForNutritionist);
  await addDraft(nutritionist, patient.patientId);
  await page.reload();
  await auditState(page, 'plan-overview-unpublished', plans.unpublishedMessage);
});

test('Plan overview and draft: read-only and offline', async ({
  openPage,
  auditState,
  auditOffline,
  nutritionist,
  patient: { patientId },
  language,
}) => {
  await addPlan(nutritionist, patientId);
  await addDraft(nutritionist, patientId);
  await expireSubscription(nutritionist);
  for (const [name, section, action] of [
    ['plan-overview', 'diary?view=plan', plans.continueDraft],
    ['plan-draft', 'plan', planEditor.publish],
  ]) {
    const page = await openPage(nutritionist, `/patients/${patientId}/${section}`);
    await getButton(page, action[language]).waitFor();
    await auditState(page, `${name}-read-only`, subscription.prompt.expired.banner);
    await auditOffline(page, name);
    await expect(getButton(page, action[language])).toBeDisabled();
  }
});

test('Plan editor start: loading, error, no templates and offline', async ({
  auditLoadingAndError,
  auditState,
  auditOffline,
  nutritionist,
  patient,
  language,
}) => {
  // The editor waits for the own foods, so it shows their loading and error states in place of their sheet.
  const page = await auditLoadingAndError({
    name: 'own-foods',
    account: nutritionist,
    path: `/patients/${patient.patientId}/plan`,
    route: ownFoodRoutes.list,
  });
  await auditState(page, 'plan-start-empty', planEditor.start.noTemplates);
  await auditOffline(page, 'plan-start');
  await expect(page.getByRole('button', { name: planEditor.start.blank[language] })).toBeDisabled();
});

test('Blank draft and own foods: empty and offline', async ({
  openPage,
  auditState,
  auditOffline,
  nutritionist,
  patient,
  language,
}) => {
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/plan`);
  await page.getByRole('button', { name: planEditor.start.blank[language] }).click();
  await auditState(page, 'plan-draft-empty', planEditor.emptyMenu);
  await getButton(page, planEditor.moreActions[language]).click();
  await getButton(page, planEditor.ownFoods.title[language]).click();
  await auditState(page, 'own-foods-empty', planEditor.ownFoods.emptyTitle);
  await auditOffline(page, 'own-foods', planEditor.ownFoods.offline);
  await expect(getButton(page, planEditor.ownFoods.create.product[language])).toBeDisabled();
});

test('Unsaved draft: save error, offline and conflict', async ({
  openPage,
  auditState,
  auditOffline,
  nutritionist,
  patient: { patientId },
  language,
}) => {
  await addTarget(nutritionist, patientId);
  const { revision } = await addDraft(nutritionist, patientId);
  const page = await openPage(nutritionist, `/patients/${patientId}/plan`);
  const interception = await interceptRoute(page, planDraftRoutes.save);
  interception.refuse();
  await getButton(page, planEditor.fit[language]).click();
  await auditState(page, 'plan-draft-save-error', planEditor.keptOnDevice);
  await auditOffline(page, 'plan-draft-unsaved');
  await expect(getButton(page, common.retry[language])).toBeHidden();
  await addDraft(nutritionist, patientId, { baseRevision: revision });
  interception.restore();
  await page.context().setOffline(false);
  await auditState(page, 'plan-draft-conflict', DRAFT_CONFLICT.message);
});

test('Target sheet: loading, missing inputs and offline', async ({
  openPage,
  auditState,
  auditOffline,
  nutritionist,
  patient,
  language,
}) => {
  const page = await openPage(nutritionist, '/icon.svg');
  const interception = await interceptRoute(page, measurementRoutes.list);
  await addDraft(nutritionist, patient.patientId);
  await page.goto(`/patients/${patient.patientId}/plan`);
  await getButton(page, targets.set[language]).click();
  await expect(getDialog(page).getByRole('progressbar', { name: common.loading[language] })).toBeVisible();
  await auditScreen(page, 'plan-target-loading');
  interception.restore();
  await page.getByRole('radio', { name: targets.equations.katchMcArdle[language] }).click();
  await auditState(page, 'plan-target-missing-inputs', targets.missingInputs);
  await auditOffline(page, 'plan-target', common.offlineForm);
});

test("Patient's plan: empty, free day and offline", async ({
  openPage,
  auditState,
  auditOffline,
  nutritionist,
  patient,
  language,
}) => {
  const page = await openPage(patient, '/plan');
  await auditState(page, 'plan-empty', plans.emptyForPatient);
  await getButton(page, plans.openDiary[language]).click();
  await expect(page).toHaveURL('/diary');
  // Monday is the free day, because it is never in the future.
  const menus = VALID_PLAN.menus.map((menu) => ({ ...menu, weekdays: menu.weekdays.slice(1) }));
  await addPlan(nutritionist, patient.patientId, { content: { ...VALID_PLAN, menus } });
  await page.goto('/plan');
  const days = page.getByRole('radio', { name: plans.loggedMeals_other[language].replace('{{count}}', '0') });
  await days.first().click();
  await auditState(page, 'plan-free-day', plans.freeDayTitle);
  await days.last().click();
  await auditOffline(page, 'plan');
  await expect(getButton(page, plans.print[language])).toBeDisabled();
});
