import { attentionRoutes } from '@mesura/domain/attention';
import { REQUIRED_MESSAGE } from '@mesura/domain/validation';
import { diaryCommentRoutes, visitNoteRoutes, visitRoutes } from '@mesura/domain/visits';
import { attention } from '../../app/src/i18n/messages/attention';
import { common } from '../../app/src/i18n/messages/common';
import { subscription } from '../../app/src/i18n/messages/subscription';
import { visits } from '../../app/src/i18n/messages/visits';
import { recommendations } from '../../app/src/i18n/messages/recommendations';
import { expect, expireSubscription, getButton, getDialog, getField } from '../support';
import { bookVisitToday, seedPreviousVisit } from '../support/followUp';
import { interceptRoute, REFUSAL } from '../support/interceptRoute';
import { test } from '../support/screenStates';

const SHEETS = [
  {
    name: 'finish-visit',
    section: 'brief',
    route: visitRoutes.finish,
    title: visits.finish.title,
    checkbox: visits.finish.addRecommendation,
    requiredFields: [recommendations.title, recommendations.body],
    submit: visits.finish.submit,
  },
  {
    name: 'visit-note',
    section: 'brief',
    route: visitNoteRoutes.create,
    title: visits.notes.add,
    requiredFields: [visits.notes.label],
    submit: common.save,
  },
  {
    name: 'diary-comment',
    section: 'diary',
    route: diaryCommentRoutes.create,
    title: visits.comments.add,
    requiredFields: [visits.comments.label],
    submit: visits.comments.send,
  },
];

test('Attention: error and empty', async ({ openPage, auditState, nutritionist, patient }) => {
  const page = await openPage(nutritionist, '/icon.svg', { viewport: { width: 390, height: 844 } });
  const interception = await interceptRoute(page, attentionRoutes.list);
  interception.refuse();
  await page.goto('/patients');
  await page.getByText(patient.user.name).waitFor();
  await auditState(page, 'attention-error', attention.loadFailed);
  interception.restore();
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.reload();
  await auditState(page, 'attention-empty', attention.emptyTitle);
});

test('Attention: read-only and offline', async ({
  openPage,
  auditState,
  auditOffline,
  nutritionist,
  patient,
  language,
}) => {
  await seedPreviousVisit(nutritionist, patient);
  await expireSubscription(nutritionist);
  const page = await openPage(nutritionist, '/patients', { viewport: { width: 390, height: 844 } });
  await page.getByRole('radio', { name: attention.title[language] }).click();
  await auditState(page, 'attention-read-only', subscription.prompt.expired.banner);
  await auditOffline(page, 'attention');
  await expect(getButton(page, attention.actions.noNextVisit[language])).toBeDisabled();
});

test('Brief and notes: loading, error, first visit and offline', async ({
  auditLoadingAndError,
  auditState,
  auditOffline,
  nutritionist,
  patient,
  language,
}) => {
  await bookVisitToday(nutritionist, patient);
  const page = await auditLoadingAndError({
    name: 'notes',
    account: nutritionist,
    path: `/patients/${patient.patientId}/brief`,
    route: visitNoteRoutes.list,
  });
  await page.getByText(visits.notes.empty[language]).waitFor();
  await auditState(page, 'brief-first-visit', visits.brief.beforeFirstVisit);
  await auditOffline(page, 'brief');
  await expect(getButton(page, visits.notes.add[language])).toBeDisabled();
  await getButton(page, visits.brief.empty.Goals.action[language]).click();
  await expect(page).toHaveURL(`/patients/${patient.patientId}/goals`);
});

for (const { name, section, route, title, checkbox, requiredFields, submit } of SHEETS) {
  test(`${title.en}: validation error, offline and save error`, async ({
    openPage,
    auditState,
    auditOffline,
    nutritionist,
    patient,
    language,
  }) => {
    await bookVisitToday(nutritionist, patient);
    const page = await openPage(nutritionist, `/patients/${patient.patientId}/${section}`);
    const interception = await interceptRoute(page, route);
    interception.refuse();
    const submitButton = getButton(getDialog(page), submit[language]);
    await getButton(page, title[language]).click();
    if (checkbox) {
      await page.getByRole('checkbox', { name: checkbox[language] }).click();
    }
    await submitButton.click();
    await auditState(page, `${name}-invalid`, REQUIRED_MESSAGE);
    for (const label of requiredFields) {
      await getField(page, label[language]).fill('Protein at breakfast');
    }
    await auditOffline(page, name, common.offlineForm);
    await expect(submitButton).toBeDisabled();
    await page.context().setOffline(false);
    await submitButton.click();
    await auditState(page, `${name}-save-error`, REFUSAL.message);
  });
}
