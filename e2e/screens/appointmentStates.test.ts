import { appointmentRoutes } from '@mesura/domain/appointments';
import { practiceRoutes } from '@mesura/domain/practices';
import { appointments } from '../../app/src/i18n/messages/appointments';
import { common } from '../../app/src/i18n/messages/common';
import { bookVisitInHours } from '../../dev/api/appointments';
import { expect, expireSubscription, getButton, getText } from '../support';
import { bookVisitToday, getPracticeDate } from '../support/followUp';
import { test } from '../support/screenStates';

test('Visits: loading, error and empty', async ({ auditLoadingAndError, auditState, patient }) => {
  const page = await auditLoadingAndError({
    name: 'visits',
    account: patient,
    path: '/visits',
    route: appointmentRoutes.listForPatient,
  });
  await auditState(page, 'visits-empty', appointments.askToBook);
});

test('Visits: offline, inactive practice and within 12 hours', async ({
  openPage,
  auditState,
  auditOffline,
  nutritionist,
  patient,
  language,
}) => {
  await bookVisitInHours(nutritionist, patient.patientId, 6);
  await bookVisitInHours(nutritionist, patient.patientId, 48);
  const page = await openPage(patient, '/visits');
  await auditState(page, 'visits-within-12-hours', appointments.changesClosed);
  await auditOffline(page, 'visits', appointments.reconnectToChange);
  await expect(getButton(page, common.cancel[language]).last()).toBeDisabled();
  await expireSubscription(nutritionist);
  await auditState(await openPage(patient, '/visits'), 'visits-inactive-practice', appointments.practiceInactive);
});

test('Reschedule: loading, error and offline', async ({
  auditLoadingAndError,
  auditOffline,
  nutritionist,
  patient,
  language,
}) => {
  const { id } = await bookVisitInHours(nutritionist, patient.patientId, 48);
  const page = await auditLoadingAndError({
    name: 'reschedule',
    account: patient,
    path: `/visits/${id}/reschedule`,
    route: appointmentRoutes.listSlots,
  });
  await getText(page, appointments.chooseTime[language]).waitFor();
  await auditOffline(page, 'reschedule', appointments.reconnectToChange);
});

test('Reschedule: no slots and unavailable', async ({ openPage, auditState, nutritionist, patient, language }) => {
  const visit = await bookVisitInHours(nutritionist, patient.patientId, 48);
  await nutritionist.call(practiceRoutes.update, {
    body: { timeOff: [{ from: getPracticeDate(0), to: getPracticeDate(60) }] },
  });
  const page = await openPage(patient, `/visits/${visit.id}/reschedule`);
  await auditState(page, 'reschedule-no-slots', appointments.noSlotsTitle);
  await nutritionist.call(appointmentRoutes.cancel, { params: visit });
  await page.reload();
  await auditState(page, 'reschedule-unavailable', appointments.notUpcoming);
  await getButton(page, appointments.seeVisits[language]).click();
  await expect(page).toHaveURL('/visits');
});

test('Agenda: empty and offline', async ({ openPage, auditState, auditOffline, nutritionist, patient, language }) => {
  const page = await openPage(nutritionist, '/agenda');
  await auditState(page, 'agenda-empty', appointments.noUpcoming);
  await bookVisitToday(nutritionist, patient);
  await page.reload();
  await getText(page, patient.user.name).first().waitFor();
  await auditOffline(page, 'agenda');
  await expect(getButton(page, appointments.book[language])).toBeDisabled();
});
