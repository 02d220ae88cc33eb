import { patientRoutes } from '@mesura/domain/patients';
import { reportRoutes } from '@mesura/domain/reports';
import { unzipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import { bookVisitInHours } from '../../../dev/api/appointments';
import { createLinkedPatient, createNutritionist, setUpTestServer, transferPatient } from '../../../dev/testing';
import { parseCsv } from '../csv/testing/parseCsv';
import { addTarget, buildEntry, syncEntries } from '../diary/testing/diaryFixtures';
import { addEvaluation } from '../evaluations/testing/addEvaluation';
import { addGoal } from '../goals/testing/addGoal';
import { addMeasurement, VALID_MEASUREMENT } from '../measurements/testing/addMeasurement';
import { addDraft, addOwnFood, addPlan, addTemplate } from '../plans/testing/planFixtures';
import { getPractice } from '../practices/queries';
import { addRecommendation, VALID_RECOMMENDATION } from '../recommendations/testing/addRecommendation';
import { addComment, addVisitNote, VALID_COMMENT, VALID_NOTE } from '../visits/testing/visitFixtures';
import { listExportTables } from './listExportTables';

const server = setUpTestServer();
let nutritionist;
let patient;

const RECORD_CASES = [
  ['meal-plans.csv', addPlan, { Author: 'Laura Vega', Menu: 'Everyday' }],
  ['plan-drafts.csv', addDraft, { Menu: 'Everyday', Meal: 'Breakfast' }],
  ['measurements.csv', addMeasurement, { 'Weight (kg)': '70', Source: 'Visit' }],
  ['evaluations.csv', addEvaluation, { Conditions: 'Hypothyroidism', 'Water a day (L)': '1.5' }],
  ['goals.csv', addGoal, { Metric: 'Weight (kg)', Goal: '70' }],
  ['diary.csv', () => syncEntries(patient, [buildEntry()]), { Food: 'rice', 'Energy (kcal)': '195', 'Fat (g)': '' }],
  ['diary-comments.csv', addComment, { Text: VALID_COMMENT.body }],
  ['targets.csv', addTarget, { 'Target (kcal)': '2000' }],
  ['recommendations.csv', addRecommendation, { Title: VALID_RECOMMENDATION.title }],
  ['appointments.csv', (client, patientId) => bookVisitInHours(client, patientId, -48), { 'Length (min)': '30' }],
  ['visit-notes.csv', addVisitNote, { Text: VALID_NOTE.body }],
];

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
  patient = await createLinkedPatient(nutritionist, { name: 'Begoña Muñoz', birthDate: '1990-05-14', sex: 'female' });
});

/** Returns the rows of each file of the zip, keyed by header. */
async function fetchExport(query = {}, delimiter = ',') {
  const files = unzipSync(await nutritionist.call(reportRoutes.exportPractice, { query }));
  return Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [name, parseCsv(bytes, { header: true, delimiter })]),
  );
}

test("practice.csv has the practice's settings", async () => {
  expect((await fetchExport())['practice.csv']).toMatchObject([
    { Practice: 'Vega Nutrition', Mon: '09:00 – 18:00', Sun: '' },
  ]);
});

test("patients.csv has each patient's details", async () => {
  expect((await fetchExport())['patients.csv']).toMatchObject([
    { Name: 'Begoña Muñoz', Email: patient.user.email, 'Birth date': '1990-05-14', Sex: 'Female' },
  ]);
});

test.each(RECORD_CASES)('%s has each record under its patient', async (fileName, addRecord, expectedCells) => {
  await addRecord(nutritionist, patient.patientId);
  expect((await fetchExport())[fileName][0]).toMatchObject({ 'Patient ID': patient.patientId, ...expectedCells });
});

test.each([
  ['plan-templates.csv', addTemplate, { Template: 'Balanced day', Menu: 'Everyday' }],
  ['own-foods.csv', addOwnFood, { Food: 'Skyr', 'Amount (g)': '100', 'Energy (kcal)': '63', Allergens: 'Milk' }],
])("%s has the practice's own records", async (fileName, addRecord, expectedCells) => {
  await addRecord(nutritionist);
  expect((await fetchExport())[fileName][0]).toMatchObject(expectedCells);
});

test('the requested language and separator apply', async () => {
  await addMeasurement(nutritionist, patient.patientId, { weightKg: 70.5 });
  const files = await fetchExport({ language: 'es', separator: 'semicolon' }, ';');
  expect(files['measurements.csv']).toMatchObject([{ Fecha: '2024-03-01', 'Peso (kg)': '70,5' }]);
});

test('a value is exported without rounding', async () => {
  await addMeasurement(nutritionist, patient.patientId, { weightKg: 70.456 });
  expect((await fetchExport())['measurements.csv']).toMatchObject([{ 'Weight (kg)': '70.456' }]);
});

test('nothing of a transferred patient is exported', async () => {
  for (const [, addRecord] of RECORD_CASES) {
    await addRecord(nutritionist, patient.patientId);
  }
  await transferPatient(patient, await createNutritionist(server.url));

  const files = await fetchExport();

  expect(Object.keys(files).filter((name) => files[name].length > 0)).toEqual(['practice.csv']);
});

test('a patient who transfers during the download is left out of the tables that remain', async () => {
  await addMeasurement(nutritionist, patient.patientId);
  const nutritionistId = nutritionist.user.id;
  const practice = await getPractice(server.db, nutritionistId, new Date());
  const tables = await listExportTables(server.db, { nutritionistId, practice, language: 'en' });

  await transferPatient(patient, await createNutritionist(server.url));

  expect(await tables['measurements.csv'].rowBatches.next()).toEqual({ done: false, value: [] });
});

test('every row is exported once across batches of patients and of rows', async () => {
  const newPatient = { nutritionistId: nutritionist.user.id, name: 'Ana Ruiz', createdAt: new Date() };
  const patients = await server.db.insertInto('patients').values(Array(60).fill(newPatient)).returning('id').execute();
  const measurements = patients.flatMap(({ id }) =>
    Array.from({ length: 23 }, (_, index) => ({ ...VALID_MEASUREMENT, patientId: id, weightKg: 60 + index, bmi: 22 })),
  );
  await server.db.insertInto('measurements').values(measurements).execute();

  const rows = (await fetchExport())['measurements.csv'];

  expect(rows.map((row) => `${row['Patient ID']} ${row['Weight (kg)']}`).sort()).toEqual(
    measurements.map(({ patientId, weightKg }) => `${patientId} ${weightKg}`).sort(),
  );
});

test('the export appears in the history that the patient sees', async () => {
  await fetchExport();
  const { items } = await patient.call(patientRoutes.listHistory, { params: { id: patient.patientId } });
  expect(items[0]).toMatchObject({ action: 'exported', actorName: 'Laura Vega' });
});
