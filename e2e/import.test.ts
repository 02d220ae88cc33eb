import { measurementRoutes } from '@mesura/domain/measurements';
import { sql } from 'kysely';
import { expect, fillFields, getButton, getDialog, getText, readBrowserStorage, test } from './support';
import { chooseFile } from './support/chooseFile';

const VISITS = 'Name,Date,Weight,Height\nTom Becker,2024-03-01,154,175\n';

async function openPreview(openPage, nutritionist, content, path = '/import') {
  const page = await openPage(nutritionist, path);
  await chooseFile(page, 'Choose a file', content);
  return page;
}

test('an import shows its progress, then its patients are in the list', async ({ openPage, nutritionist, server }) => {
  const page = await openPreview(openPage, nutritionist, VISITS);

  await server.db.transaction().execute(async (blocker) => {
    await sql`lock table measurements in share mode`.execute(blocker);
    await getButton(page, 'Import').click();
    await expect(getText(page, 'Saving… 50%')).toBeVisible();
  });
  await getButton(page, 'View patients').click();

  await expect(getText(page, 'Tom Becker').first()).toBeVisible();
});

test('the preview follows the chosen date order and a remapped column', async ({ openPage, nutritionist }) => {
  const page = await openPreview(openPage, nutritionist, VISITS.replace('2024-03-01', '03/04/2024'));

  await page.getByRole('radio', { name: '4 Mar 2024 (month first)' }).click();
  await page.getByRole('button', { name: /^Weight/ }).click();
  await page.getByRole('radio', { name: 'Weight (lb)' }).click();
  await page.getByRole('button', { name: /^Tom Becker/ }).click();

  await expect(getDialog(page)).toContainText(/4 Mar 2024.*69\.9\skg/);
});

test('a scale import asks for the missing height', async ({ openPage, nutritionist, patient }) => {
  const path = `/import?patientId=${patient.patientId}`;
  const page = await openPreview(openPage, nutritionist, 'dateTime,weight\n2024-03-01 08:30,70\n', path);

  await fillFields(page, { 'Height (cm)': '175' });
  await getButton(page, 'Use this height').click();
  await getButton(page, 'Import').click();
  await getButton(page, 'View measurements').click();

  const { items } = await patient.call(measurementRoutes.list, { params: { id: patient.patientId } });
  expect(items).toMatchObject([{ date: '2024-03-01', bmi: 22.9, source: 'scale' }]);
});

test('a refused file names the cause, and its corrected version is read anew', async ({ openPage, nutritionist }) => {
  const page = await openPreview(openPage, nutritionist, 'Name\n"Tom Becker\n');
  await expect(page.getByText('Row 2 has a misplaced or unclosed quotation mark')).toBeVisible();

  await chooseFile(page, 'Change file', VISITS);

  await expect(getButton(page, 'Import')).toBeEnabled();
});

test('a preview is not stored in the browser', async ({ openPage, nutritionist }) => {
  const page = await openPreview(openPage, nutritionist, VISITS);
  await getText(page, 'Preview').waitFor();
  expect(await readBrowserStorage(page)).not.toContain('Tom Becker');
});
