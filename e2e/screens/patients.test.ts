import { addEvaluation } from '@mesura/server/evaluations/testing/addEvaluation';
import { addMeasurement } from '@mesura/server/measurements/testing/addMeasurement';
import { addComment, addVisitNote } from '@mesura/server/visits/testing/visitFixtures';
import { attention } from '../../app/src/i18n/messages/attention';
import { common } from '../../app/src/i18n/messages/common';
import { patients } from '../../app/src/i18n/messages/patients';
import { visits } from '../../app/src/i18n/messages/visits';
import { auditScreen, createLinkedPatient, fillFields, getButton, getText, invitePatient, test } from '../support';
import { bookVisitToday, getPracticeDate, seedPreviousVisit } from '../support/followUp';

const LONG_NAME = 'María de los Ángeles Fernández-Villaverde';

test('Patient list without patients', async ({ openPage, nutritionist, language }) => {
  const page = await openPage(nutritionist, '/patients');
  await getText(page, patients.emptyTitle[language]).waitFor();
  await auditScreen(page, 'patients-empty');
});

test('Patient list and invite', async ({ openPage, nutritionist, patient, language }) => {
  await invitePatient(nutritionist, { name: LONG_NAME });
  const page = await openPage(nutritionist, '/patients');
  await getText(page, patient.user.name).waitFor();
  await auditScreen(page, 'patients');
  await getButton(page, patients.invite[language]).click();
  await auditScreen(page, 'invite');
  await fillFields(page, { [common.fullName[language]]: 'Tom Becker', [common.email[language]]: 'tom@mesura.test' });
  await getButton(page, patients.sendInvite[language]).click();
  await getButton(page, patients.openFile[language]).waitFor();
  await auditScreen(page, 'invite-code');
  await getButton(page, patients.openFile[language]).click();
  await auditScreen(page, 'profile');
});

test('Patient details', async ({ openPage, nutritionist, language }) => {
  const { id } = await invitePatient(nutritionist, { birthDate: '1990-05-14' });
  const page = await openPage(nutritionist, `/patients/${id}/details`);
  await getButton(page, common.edit[language]).waitFor();
  await auditScreen(page, 'details');
  await getButton(page, common.edit[language]).click();
  await auditScreen(page, 'details-form');
});

test('Needs attention', async ({ openPage, nutritionist, patient, language }) => {
  await seedPreviousVisit(nutritionist, patient);
  await addMeasurement(nutritionist, patient.patientId, { date: getPracticeDate(0), weightKg: 72.5 });
  await seedPreviousVisit(nutritionist, await createLinkedPatient(nutritionist, { name: LONG_NAME }));
  const page = await openPage(nutritionist, '/patients', { viewport: { width: 390, height: 844 } });
  await page.getByRole('radio', { name: attention.title[language] }).click();
  await auditScreen(page, 'attention');
});

test('Profile header, its menu and Finish visit', async ({ openPage, nutritionist, language }) => {
  const patient = await createLinkedPatient(nutritionist, { name: LONG_NAME, birthDate: '1990-05-14', sex: 'female' });
  await addEvaluation(nutritionist, patient.patientId, {
    clinicalHistory: { allergies: 'Kiwi', allergens: ['peanut', 'milk', 'sesame'] },
  });
  await seedPreviousVisit(nutritionist, patient);
  await bookVisitToday(nutritionist, patient);
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/measurements`);
  await getButton(page, visits.finish.title[language]).waitFor();
  await auditScreen(page, 'profile-header');
  await getButton(page, patients.moreActions[language]).click();
  await auditScreen(page, 'profile-menu');
  await getButton(page, common.close[language]).click();
  await getButton(page, visits.finish.title[language]).click();
  await page.getByRole('checkbox', { name: visits.finish.bookNextVisit[language] }).click();
  await auditScreen(page, 'finish-visit');
});

test('Brief and notes', async ({ openPage, nutritionist, patient, language }) => {
  await seedPreviousVisit(nutritionist, patient);
  await addMeasurement(nutritionist, patient.patientId, { date: getPracticeDate(0), weightKg: 75, heightCm: 165 });
  await addVisitNote(nutritionist, patient.patientId);
  await bookVisitToday(nutritionist, patient);
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/brief`);
  await getButton(page, visits.notes.edit[language]).waitFor();
  await auditScreen(page, 'brief');
  await getButton(page, visits.notes.edit[language]).click();
  await getButton(page, visits.notes.insertBrief[language]).click();
  await auditScreen(page, 'visit-note');
});

test('Diary comment', async ({ openPage, nutritionist, patient, language }) => {
  await addComment(nutritionist, patient.patientId, { date: getPracticeDate(0) });
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/diary`);
  await getButton(page, visits.comments.add[language]).click();
  await auditScreen(page, 'diary-comment');
});
