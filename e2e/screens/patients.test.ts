import { common } from '../../app/src/i18n/messages/common';
import { patients } from '../../app/src/i18n/messages/patients';
import { auditScreen, fillFields, getButton, getText, invitePatient, test } from '../support';

test('Patient list without patients', async ({ openPage, nutritionist, language }) => {
  const page = await openPage(nutritionist, '/patients');
  await getText(page, patients.emptyTitle[language]).waitFor();
  await auditScreen(page, 'patients-empty');
});

test('Patient list and invite', async ({ openPage, nutritionist, patient, language }) => {
  await invitePatient(nutritionist, { name: 'María de los Ángeles Fernández-Villaverde' });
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
