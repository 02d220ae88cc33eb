import { addEvaluation } from '../server/src/evaluations/testing/addEvaluation';
import { addMeasurement } from '../server/src/measurements/testing/addMeasurement';
import { expect, fillFields, getButton, getDialog, getField, getText, invitePatient, test } from './support';

function getChart(page, name) {
  return page.getByRole('img', { name });
}

test('70 kg at 175 cm shows BMI 22.9 and one point to both people', async ({ openPage, nutritionist, patient }) => {
  const nutritionistPage = await openPage(nutritionist, `/patients/${patient.patientId}/measurements`);
  await getButton(nutritionistPage, 'Add measurement').click();
  await fillFields(nutritionistPage, { 'Weight (kg)': '70', 'Height (cm)': '175' });
  await getButton(nutritionistPage, 'Save').click();
  await expect(getDialog(nutritionistPage)).toBeHidden();

  for (const page of [nutritionistPage, await openPage(patient, '/file')]) {
    await expect(getText(page, '22.9').first()).toBeVisible();
    await expect(getChart(page, 'Weight chart, 1 point').locator('circle[r="4"]')).toHaveCount(1);
  }
});

test('a goal from 80 to 70 kg shows 50% at 75 kg to both people', async ({ openPage, nutritionist, patient }) => {
  await addMeasurement(nutritionist, patient.patientId, { weightKg: 75 });
  const nutritionistPage = await openPage(nutritionist, `/patients/${patient.patientId}/goals`);
  await getButton(nutritionistPage, 'Add goal').click();
  await expect(getField(nutritionistPage, 'Start value (kg)')).toHaveValue('75');
  await fillFields(nutritionistPage, { 'Start value (kg)': '80', 'Target value (kg)': '70' });
  await getButton(nutritionistPage, 'Save').click();
  await expect(getDialog(nutritionistPage)).toBeHidden();

  for (const page of [nutritionistPage, await openPage(patient, '/home')]) {
    await expect(page.getByRole('progressbar', { name: 'Weight goal' })).toHaveAttribute('aria-valuenow', '50');
    await expect(getText(page, '50%')).toBeVisible();
  }
});

test('a measurement keeps its date in Mexico City and in Auckland', async ({ openPage, nutritionist, patient }) => {
  await addMeasurement(nutritionist, patient.patientId, { date: '2024-03-01' });
  for (const timezoneId of ['America/Mexico_City', 'Pacific/Auckland']) {
    const page = await openPage(patient, '/file', { timezoneId });
    await expect(getChart(page, 'Weight chart')).toContainText('1 Mar 2024');
    await expect(page.getByRole('img', { name: 'Weight (kg); 1 Mar 2024: 70.0' })).toBeVisible();
    await expect(page.getByText(/29 Feb 2024|2 Mar 2024/)).toHaveCount(0);
  }
});

test('the chart reads out the value under the pointer', async ({ openPage, nutritionist, patient }) => {
  await addMeasurement(nutritionist, patient.patientId, { date: '2024-03-01', weightKg: 80 });
  await addMeasurement(nutritionist, patient.patientId, { date: '2024-04-01', weightKg: 78 });
  const page = await openPage(patient, '/file');
  await getChart(page, 'Weight chart').hover({ position: { x: 50, y: 50 } });
  await expect(getText(page, '80.0 kg · 1 Mar 2024')).toBeVisible();
});

test('a new version of the evaluation starts from the last and shows what changed', async ({
  openPage,
  nutritionist,
  patient,
}) => {
  await addEvaluation(nutritionist, patient.patientId);
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/evaluation`);
  await getButton(page, 'Update evaluation').click();
  await page.getByRole('checkbox', { name: 'Sesame' }).click();
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Allergies: Peanut, Sesame · Kiwi').first()).toBeVisible();
  await expect(page.getByText(/^Before:/)).toHaveText(['Before: Peanut · Kiwi']);
});

test("one patient's allergies never show under another while the reply is slow", async ({
  openPage,
  nutritionist,
  patient,
}) => {
  await addEvaluation(nutritionist, patient.patientId);
  const otherPatient = await invitePatient(nutritionist, { name: 'Tom Becker' });
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/evaluation`, {
    viewport: { width: 1440, height: 900 },
  });
  await expect(getText(page, 'Allergies: Peanut · Kiwi')).toBeVisible();
  await page.route(`**/patients/${otherPatient.id}/evaluations`, () => {});

  await page
    .getByRole('button', { name: /^Tom Becker/ })
    .first()
    .click();

  await expect(getText(page, 'Allergies: Loading')).toBeVisible();
  await expect(page.getByText('Peanut').filter({ visible: true })).toHaveCount(0);
});

test("a published recommendation shows on the patient's Home as plain text", async ({
  openPage,
  nutritionist,
  patient,
}) => {
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/recommendations`);
  await getButton(page, 'Write recommendation').click();
  await fillFields(page, { Title: 'Less salt', Body: 'Aim for <b>5 g</b> a day.' });
  await getButton(page, 'Publish').click();
  await expect(getDialog(page)).toBeHidden();

  await expect(getText(await openPage(patient, '/home'), 'Aim for <b>5 g</b> a day.')).toBeVisible();
});
