import { readFile } from 'node:fs/promises';
import { addMeasurement } from '../server/src/measurements/testing/addMeasurement';
import { readPdfText } from '../server/src/pdf/testing/readPdf';
import { expect, fillFields, getButton, getDialog, getText, test } from './support';

async function downloadFile(button) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('the exported PDF holds the three measurement dates', async ({ openPage, nutritionist, patient }) => {
  for (const date of ['2024-01-15', '2024-02-12', '2024-03-11']) {
    await addMeasurement(nutritionist, patient.patientId, { date });
  }
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/reports`);

  const { bytes } = await downloadFile(getButton(page, 'Export PDF'));

  expect(await readPdfText(bytes)).toMatch(/15 Jan 2024.*12 Feb 2024.*11 Mar 2024/);
});

test('a patient in Spain exports their file with semicolons', async ({ openPage, nutritionist, patient }) => {
  await addMeasurement(nutritionist, patient.patientId, { weightKg: 70.5 });
  const page = await openPage(patient, '/file/export', { locale: 'es-ES' });

  const { bytes } = await downloadFile(page.getByRole('button', { name: /CSV$/ }));

  expect(bytes.toString()).toContain('2024-03-01;70,5;');
});

test('printing and exporting need no scrolling', async ({ openPage, nutritionist, patient }) => {
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/reports`);
  for (const name of ['Export PDF', 'Export CSV', 'Print']) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
  }
});

test('a range that ends before it starts is refused beside the field', async ({ openPage, nutritionist, patient }) => {
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/reports`);
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await fillFields(page, { From: '2024-03-02', To: '2024-03-01' });
  await getButton(page, 'Export PDF').click();
  await expect(getText(page, 'The end cannot be before the start.')).toBeVisible();
});

test('a preset replaces the chosen dates', async ({ openPage, nutritionist, patient }) => {
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/reports`);
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await fillFields(page, { From: '2024-03-02', To: '2024-03-01' });
  await page.getByRole('radio', { name: 'All dates' }).click();

  const { bytes } = await downloadFile(getButton(page, 'Export CSV'));

  expect(bytes.toString()).toContain('all dates');
});

test('the practice can be exported from the account deletion sheet', async ({ openPage, nutritionist }) => {
  const page = await openPage(nutritionist, '/settings');
  await getButton(page, 'Delete account').click();

  const { name } = await downloadFile(getDialog(page).getByRole('button', { name: 'Export the practice' }));

  expect(name).toMatch(/^mesura-vega-nutrition-[\d-]+\.zip$/);
});
