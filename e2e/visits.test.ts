import { appointmentRoutes, resolveClockTime } from '@mesura/domain/appointments';
import { measurementRoutes } from '@mesura/domain/measurements';
import { recommendationRoutes } from '@mesura/domain/recommendations';
import { visitNoteRoutes } from '@mesura/domain/visits';
import { expect, fillFields, getButton, getField, getText, test } from './support';
import { bookVisitToday, getPracticeDate, seedPreviousVisit } from './support/followUp';

/** Runs in the page. An action is a click, or the first input into a field. */
function startCountingActions() {
  window.userActions = new Set();
  document.addEventListener('click', (event) => window.userActions.add(event), true);
  document.addEventListener('input', (event) => window.userActions.add(event.target), true);
}

async function openFinishVisit(page) {
  await page
    .getByRole('button', { name: /^Actions for Ana Ruiz/ })
    .first()
    .click();
  await page.getByRole('button', { name: /^Finish visit/ }).click();
}

async function listRecords(client, route, { patientId }) {
  return (await client.call(route, { params: { id: patientId } })).items;
}

test.beforeEach(({ nutritionist, patient }) => seedPreviousVisit(nutritionist, patient));

test('a routine follow-up takes at most 8 actions from the agenda', async ({ openPage, nutritionist, patient }) => {
  await bookVisitToday(nutritionist, patient);
  const page = await openPage(nutritionist, '/agenda');
  await page.evaluate(startCountingActions);

  await openFinishVisit(page);
  await fillFields(page, { 'Weight (kg)': '75,2', 'Visit note': 'Sleeps better.' });
  await page.getByRole('checkbox', { name: 'Book the next visit' }).click();
  await page.getByRole('radio', { name: '+4 weeks' }).click();
  await page.getByRole('radio', { name: '10:30' }).click();
  await getButton(page, 'Save and mark done').click();

  await expect(getText(page, 'Visit finished')).toBeVisible();
  expect(await page.evaluate(() => window.userActions.size)).toBe(8);
  expect(await listRecords(nutritionist, appointmentRoutes.listForPatient, patient)).toMatchObject([
    { status: 'done' },
    { startsAt: resolveClockTime(getPracticeDate(28), '10:30', 'Europe/Madrid').toISOString() },
  ]);
  expect(await listRecords(nutritionist, measurementRoutes.list, patient)).toMatchObject([
    { weightKg: 76 },
    { weightKg: 75.2, heightCm: 165 },
  ]);
  expect(await listRecords(nutritionist, visitNoteRoutes.list, patient)).toMatchObject([{ body: 'Sleeps better.' }]);
});

test('a refused booking keeps the form, which saves once corrected', async ({ openPage, nutritionist, patient }) => {
  await bookVisitToday(nutritionist, patient);
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/goals`);
  await getButton(page, 'Finish visit').click();
  await page.getByRole('checkbox', { name: 'Send a recommendation' }).click();
  await page.getByRole('checkbox', { name: 'Book the next visit' }).click();
  await fillFields(page, { Title: 'Protein', Body: 'Add an egg.', Date: getPracticeDate(0), 'Start time': '12:15' });

  await getButton(page, 'Save and mark done').click();
  await expect(page.getByRole('alert')).toContainText('overlaps another appointment');
  await getField(page, 'Start time').fill('13:00');
  await getButton(page, 'Save and mark done').click();

  await expect(getText(page, 'Visit finished')).toBeVisible();
  expect(await listRecords(patient, recommendationRoutes.list, patient)).toMatchObject([{ title: 'Protein' }]);
});

test('Finish visit asks for the weight, then questions a mistyped one', async ({ openPage, nutritionist, patient }) => {
  await bookVisitToday(nutritionist, patient);
  const page = await openPage(nutritionist, '/agenda');
  await openFinishVisit(page);

  await getField(page, 'Waist (cm)').fill('87');
  await getButton(page, 'Save and mark done').click();
  await expect(getField(page, 'Weight (kg)')).toHaveAttribute('aria-invalid', 'true');
  await getField(page, 'Weight (kg)').fill('57');
  await getButton(page, 'Save and mark done').click();

  await expect(getText(page, 'Is this large change right?')).toBeVisible();
});

test('a note starts from the brief and keeps what was typed', async ({ openPage, nutritionist, patient }) => {
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/goals`);
  await getButton(page, 'Brief and notes').click();
  await getButton(page, 'Add note').click();
  await getField(page, 'Visit note').fill('Sleeps better.');

  await getButton(page, 'Start from the brief').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Edit note')).toBeVisible();
  const [{ body }] = await listRecords(nutritionist, visitNoteRoutes.list, patient);
  expect(body.split('\n').slice(-7)).toEqual([
    '• Weight goal (70 kg): 40%',
    '• Days logged: 2 fully and 1 partly, of 14',
    '• Average of fully logged days: 1,800 kcal. −200 kcal a day against a target of 2,000, over 2 days',
    '• Meals most often missed: Lunch (1 day), Dinner (1 day)',
    '• Foods that bring the most energy: Chicken and rice (40%); Oatmeal with milk (30%); Lentil soup (30%)',
    '',
    'Sleeps better.',
  ]);
});

test('the patient sees a comment on its diary day', async ({ openPage, nutritionist, patient }) => {
  const date = getPracticeDate(-10);
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/diary?date=${date}`);
  await getButton(page, 'Comment on this day').click();
  await getField(page, 'Comment').fill('A <b>good</b> day.');
  await getButton(page, 'Send comment').click();
  await getButton(page, 'Delete comment').waitFor();

  const patientPage = await openPage(patient, `/diary?date=${date}`);

  await expect(getText(patientPage, 'A <b>good</b> day.')).toBeVisible();
});
