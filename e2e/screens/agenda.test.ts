import { appointmentRoutes } from '@mesura/domain/appointments';
import { practiceRoutes } from '@mesura/domain/practices';
import { agenda } from '../../app/src/i18n/messages/agenda';
import { appointments } from '../../app/src/i18n/messages/appointments';
import { notices } from '../../app/src/i18n/messages/notices';
import { practice } from '../../app/src/i18n/messages/practice';
import { auditScreen, getButton, getText, invitePatient, test as base } from '../support';

/** A Tuesday, at 10:40 in Madrid. */
const NOW = '2027-01-12T09:40:00Z';

const test = base.extend({
  server: async ({ server }, provide) => {
    server.clock.set(NOW);
    await provide(server);
  },

  /** Books a week of visits, and opens pages whose clock is at `NOW`. */
  openScreen: async ({ openPage, nutritionist, patient }, provide) => {
    const body = { breaks: [['14:00', '15:00']], timeOff: [{ from: '2027-01-25', to: '2027-01-27' }] };
    await nutritionist.call(practiceRoutes.update, { body });
    const { id: otherId } = await invitePatient(nutritionist, { name: 'María de los Ángeles Fernández-Villaverde' });
    const bookVisit = (patientId, localTime, durationMin, note) =>
      nutritionist.call(appointmentRoutes.create, {
        body: { patientId, startsAt: `2027-01-${localTime}:00+01:00`, durationMin, note },
      });
    await bookVisit(otherId, '11T10:00', 45, null);
    const done = await bookVisit(patient.patientId, '12T09:00', 30, 'Follow-up');
    await bookVisit(otherId, '12T11:30', 60, 'First visit');
    await bookVisit(otherId, '15T09:30', 15, 'Weigh-in');
    const moved = await bookVisit(patient.patientId, '13T16:00', 30, 'Plan review');
    const cancelled = await bookVisit(patient.patientId, '20T16:00', 30, null);
    await nutritionist.call(appointmentRoutes.mark, { params: done, body: { status: 'done' } });
    await patient.call(appointmentRoutes.reschedule, { params: moved, body: { startsAt: '2027-01-14T11:00:00Z' } });
    await patient.call(appointmentRoutes.cancel, { params: cancelled });

    await provide(async (account, path) => {
      const page = await openPage(account, 'about:blank');
      await page.clock.setSystemTime(NOW);
      await page.goto(path);
      return page;
    });
  },
});

test('Agenda and its sheets', async ({ openScreen, nutritionist, language }) => {
  const page = await openScreen(nutritionist, '/agenda');
  await getText(page, 'First visit').waitFor();
  await auditScreen(page, 'agenda');
  await getButton(page, appointments.book[language]).click();
  await page.getByRole('radio', { name: '15:00' }).waitFor();
  await auditScreen(page, 'appointment-editor');
  await page.keyboard.press('Escape');
  await getButton(page, agenda.unmarkedCount_one[language].replace('{{count}}', '1')).click();
  await auditScreen(page, 'unmarked-visits');
  await page.getByRole('dialog').getByRole('button', { name: 'Fernández' }).click();
  await auditScreen(page, 'visit-actions');
});

test('Visits and Reschedule', async ({ openScreen, patient, language }) => {
  const page = await openScreen(patient, '/visits');
  await getText(page, appointments.history[language]).waitFor();
  await auditScreen(page, 'visits');
  await getButton(page, appointments.reschedule[language]).click();
  await getText(page, appointments.chooseTime[language]).waitFor();
  await auditScreen(page, 'reschedule');
});

test('Notices', async ({ openScreen, nutritionist, language }) => {
  const page = await openScreen(nutritionist, '/notices');
  await getText(page, notices.titles.appointmentMoved[language]).waitFor();
  await auditScreen(page, 'notices');
});

test('Practice settings', async ({ openScreen, nutritionist, language }) => {
  const page = await openScreen(nutritionist, '/settings/practice');
  await getText(page, practice.workHours[language]).waitFor();
  await auditScreen(page, 'practice');
  await getButton(page, practice.editWorkHours[language]).click();
  await auditScreen(page, 'work-hours');
  await page.keyboard.press('Escape');
  await getButton(page, practice.editGeneral[language]).click();
  await auditScreen(page, 'practice-form');
});
