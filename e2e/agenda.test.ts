import { appointmentRoutes } from '@mesura/domain/appointments';
import { addCalendarDays, formatDate } from '@mesura/domain/dates';
import { bookVisitInHours, openAllHours } from '../dev/api/appointments';
import {
  expect,
  expireSubscription,
  fillFields,
  getButton,
  getDialog,
  getField,
  getText,
  readBrowserStorage,
  test,
} from './support';
import { getPracticeDate } from './support/followUp';
import { swipeHorizontally } from './support/swipeHorizontally';

async function listVisits(patient) {
  return (await patient.call(appointmentRoutes.listForPatient, { params: { id: patient.patientId } })).items;
}

function getFreeTimes(page) {
  return page.getByRole('radiogroup', { name: 'Free times' }).getByRole('radio');
}

async function submitBooking(page, startTime) {
  await getButton(page, 'Book visit').click();
  await getDialog(page).getByRole('radio', { name: 'Ana Ruiz' }).click();
  await fillFields(page, { Date: getPracticeDate(3), 'Start time': startTime });
  await getButton(page, 'Save').click();
}

test('booking 10:15 over a visit at 10:00 shows the overlap and saves nothing', async ({
  openPage,
  nutritionist,
  patient,
}) => {
  await openAllHours(nutritionist);
  const page = await openPage(nutritionist);
  await submitBooking(page, '10:00');
  await expect(getText(page, 'Scheduled')).toBeVisible();

  await submitBooking(page, '10:15');

  await expect(getDialog(page).getByRole('alert')).toContainText('overlaps another appointment');
  expect(await listVisits(patient)).toHaveLength(1);
});

test('a visit that the patient cancels 2 days ahead leaves the agenda', async ({ openPage, nutritionist, patient }) => {
  await bookVisitInHours(nutritionist, patient.patientId, 48);
  const page = await openPage(patient);

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel visit').click();

  await getButton(page, 'All visits').click();
  await expect(getText(page, 'Cancelled')).toBeVisible();
  await expect(getText(await openPage(nutritionist), 'No upcoming appointments')).toBeVisible();
});

test('6 hours ahead, Cancel and Reschedule are disabled with the explanation', async ({
  openPage,
  nutritionist,
  patient,
}) => {
  await bookVisitInHours(nutritionist, patient.patientId, 6);
  const page = await openPage(patient);
  await expect(getButton(page, 'Cancel')).toBeDisabled();
  await expect(getButton(page, 'Reschedule')).toBeDisabled();
  await expect(page.getByText('until 12 hours before the visit. Contact your nutritionist.')).toBeVisible();
});

test('an expired practice sees its agenda and is asked to renew before booking', async ({
  openPage,
  nutritionist,
  patient,
}) => {
  await bookVisitInHours(nutritionist, patient.patientId, 48, { note: 'Plan review' });
  await expireSubscription(nutritionist);
  const page = await openPage(nutritionist);
  await expect(getText(page, 'Plan review')).toBeVisible();

  await getButton(page, 'Book visit').click();
  await getDialog(page).getByRole('button', { name: 'Renew' }).click();

  await expect(page).toHaveURL('/subscription');
});

test('a follow-up is booked from the profile in four taps', async ({ openPage, nutritionist, patient }) => {
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/measurements`);

  await getButton(page, 'Book visit').last().click();
  await page.getByRole('radio', { name: '+2 weeks' }).click();
  await getFreeTimes(page).first().click();
  await getButton(page, 'Save').click();

  await expect(page.getByText(/^Visit booked: .* 09:00$/)).toBeVisible();
});

test('a patient moves a visit to a free slot', async ({ openPage, nutritionist, patient }) => {
  await bookVisitInHours(nutritionist, patient.patientId, 48);
  const date = getPracticeDate(30);
  const page = await openPage(patient);

  await getButton(page, 'Reschedule').click();
  await page.getByRole('radio', { name: formatDate(date, 'en', 'full') }).click();
  await getFreeTimes(page).getByText('11:30').click();
  await getButton(page, 'Move visit').click();

  await expect(getText(page, `${formatDate(date, 'en', 'weekdayDayMonth')} · 11:30`)).toBeVisible();
});

test('a swipe to the left over a visit shows the next day', async ({ openPage, nutritionist, patient }) => {
  await bookVisitInHours(nutritionist, patient.patientId, 120, { note: 'Plan review' });
  const date = getPracticeDate(2);
  const page = await openPage(nutritionist, `/agenda?date=${date}`, { hasTouch: true });

  await swipeHorizontally(getText(page, 'Plan review'), -90);

  await expect(page).toHaveURL(`/agenda?date=${addCalendarDays(date, 1)}`);
});

test('a click on free time in the week grid opens the editor at that time', async ({ openPage, nutritionist }) => {
  await openAllHours(nutritionist);
  const date = getPracticeDate(7);
  const page = await openPage(nutritionist, `/agenda?date=${date}`, { viewport: { width: 1000, height: 800 } });

  await page.getByRole('radio', { name: 'Week', exact: true }).click();
  await getButton(page, `Book ${formatDate(date, 'en', 'weekdayDayMonth')} at 10:30`).click();

  await expect(getField(page, 'Date')).toHaveValue(date);
  await expect(getField(page, 'Start time')).toHaveValue('10:30');
});

test('work hours can close one day and run another until midnight', async ({ openPage, nutritionist }) => {
  const page = await openPage(nutritionist, '/settings/practice');

  await getButton(page, 'Edit work hours').click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await fillFields(page, { 'Friday: end': '00:00' });
  await getButton(page, 'Save').click();

  await expect(getText(page, '09:00–24:00')).toBeVisible();
  await expect(getText(page, 'Closed')).toHaveCount(3);
});

test('an open page shows a reminder through the Notification API', async ({ openPage, nutritionist, patient }) => {
  await bookVisitInHours(nutritionist, patient.patientId, 6);
  const page = await openPage(patient, 'about:blank');
  // Headless Chromium has no notification centre to read from.
  await page.addInitScript(() => {
    window.shownTitles = [];
    window.Notification = class {
      static permission = 'granted';
      constructor(title) {
        window.shownTitles.push(title);
      }
    };
  });
  await page.clock.install();
  await page.goto('/');
  await expect.poll(() => readBrowserStorage(page)).toContain('shownNotices');

  await page.clock.fastForward('05:00:00');

  await expect.poll(() => page.evaluate(() => window.shownTitles)).toEqual(['Visit reminder']);
});
