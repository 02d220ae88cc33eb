import { SECTION_NAMES } from '@mesura/domain/reports';
import { reports } from '../../app/src/i18n/messages/reports';
import { addMeasurement } from '../../server/src/measurements/testing/addMeasurement';
import { auditScreen, getButton, test } from '../support';

test('Reports', async ({ openPage, nutritionist, patient, language }) => {
  await addMeasurement(nutritionist, patient.patientId);
  const page = await openPage(nutritionist, `/patients/${patient.patientId}/reports`);
  await getButton(page, reports.printMatrix[language]).waitFor();
  await auditScreen(page, 'reports');
  await page.getByRole('radio', { name: reports.periods.last3Months[language] }).click();
  await page.getByRole('radio', { name: reports.periods.custom[language] }).click();
  await page.getByRole('checkbox', { name: SECTION_NAMES.visitNotes[language] }).click();
  await getButton(page, reports.exportPdf[language]).scrollIntoViewIfNeeded();
  await auditScreen(page, 'reports-private-notes');
  await page.getByRole('button', { name: reports.format[language] }).click();
  await auditScreen(page, 'reports-format');
});

test("A patient's export", async ({ openPage, patient, language }) => {
  const page = await openPage(patient, '/file/export');
  await getButton(page, reports.exportPdf[language]).waitFor();
  await auditScreen(page, 'patient-report');
});
