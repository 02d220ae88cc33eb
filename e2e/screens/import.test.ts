import { imports } from '../../app/src/i18n/messages/imports';
import { auditScreen, getButton, getText, invitePatient, test } from '../support';
import { chooseFile } from '../support/chooseFile';

const VISITS = `Nombre;Correo;Fecha;Peso;Talla (m);Observaciones
María de los Ángeles Fernández-Villaverde;angeles.fernandez@mesura.test;03/04/2024;70,5;1,65;Primera consulta
María de los Ángeles Fernández-Villaverde;;02/05/2024;69,2;;
Ana Ruiz;;05/04/2024;82;1,70;
José Peña;jose@mesura.test;05/04/2024;935;1,75;`;

const SCALE_READINGS = `Date,Weight(kg),Percent Body Fat(%)
20240301083000,80.4,31.2
20240308081500,79.6,30.8`;

test('Import of patients', async ({ openPage, nutritionist, language }) => {
  await invitePatient(nutritionist, { name: 'Ana Ruiz' });
  const page = await openPage(nutritionist, '/import');
  await getButton(page, imports.chooseFile[language]).waitFor();
  await auditScreen(page, 'import');
  await chooseFile(page, imports.chooseFile[language], VISITS, 'Pacientes 2024.csv');
  await page.getByRole('radio').first().waitFor();
  await auditScreen(page, 'import-questions');
  await page.getByRole('radio').first().click();
  await page.getByRole('radio', { name: imports.namesakePolicies.same[language] }).click();
  await getText(page, imports.preview[language]).scrollIntoViewIfNeeded();
  await auditScreen(page, 'import-preview');
  await page.getByRole('button', { name: /^Observaciones/ }).click();
  await auditScreen(page, 'import-column');
  await page.keyboard.press('Escape');
  await getButton(page, imports.title[language]).click();
  await getText(page, imports.complete[language]).waitFor();
  await auditScreen(page, 'import-result');
});

test('Import from a scale', async ({ openPage, nutritionist, patient, language }) => {
  const page = await openPage(nutritionist, `/import?patientId=${patient.patientId}`);
  await chooseFile(page, imports.chooseFile[language], SCALE_READINGS, 'InBody.csv');
  await page.getByRole('textbox').fill('168');
  await auditScreen(page, 'import-height');
  await getButton(page, imports.useHeight[language]).click();
  await getText(page, imports.preview[language]).waitFor();
  await auditScreen(page, 'import-scale');
});
