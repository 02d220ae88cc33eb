import { patientRoutes } from '@mesura/domain/patients';
import { reportRoutes } from '@mesura/domain/reports';
import { unzipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { createNutritionist, setUpTestServer } from '../../../dev/testing';
import { addMeasurement } from '../measurements/testing/addMeasurement';
import { importFile, listMeasurements, listPatients } from './testing/importFile';

const PATIENTS = [
  {
    details: {
      name: 'Begoña "Bego" Muñoz; Jr., III',
      email: 'bego@mesura.test',
      phone: '+34 600 000 000',
      birthDate: '1985-03-04',
      sex: 'female',
    },
    measurements: [
      { weightKg: 70.125, waistCm: 82.5, hipCm: 99, bodyFatPct: 1.234 },
      { weightKg: 69 },
      { weightKg: 69 },
    ],
  },
  {
    details: { name: '=SUM(A1)', phone: '0034600000000', sex: 'other' },
    measurements: [{ weightKg: 400, heightCm: 50 }],
  },
  { details: { name: '-Tom', sex: 'male' }, measurements: [] },
  { details: { name: 'Media' }, measurements: [] },
  { details: { name: 'Ana Ruiz' }, measurements: [{ weightKg: 60 }] },
  { details: { name: 'Ana Ruiz' }, measurements: [{ weightKg: 90 }] },
  { details: { name: 'Ana Ruiz' }, measurements: [] },
];

const server = setUpTestServer();
let sourcePractice;

beforeAll(async () => {
  sourcePractice = await createNutritionist(server.url);
  for (const { details, measurements } of PATIENTS) {
    const { id } = await sourcePractice.call(patientRoutes.create, { body: details });
    for (const measurement of measurements) {
      await addMeasurement(sourcePractice, id, measurement);
    }
  }
  const { id: patientId } = await sourcePractice.call(patientRoutes.create, { body: { name: '@Noor' } });
  await importFile(sourcePractice, ['Date,Weight (kg)', '2024-03-02,68'], { patientId, heightCm: 170 });
});

/** Returns each patient's details and measurements as JSON without ids, sorted. */
async function serializePractice(nutritionist) {
  const patients = [];
  for (const { id } of await listPatients(nutritionist)) {
    const { name, email, phone, birthDate, sex } = await nutritionist.call(patientRoutes.get, { params: { id } });
    const patient = { name, email, phone, birthDate, sex, measurements: await listMeasurements(nutritionist, id) };
    patients.push(JSON.stringify(patient, (key, value) => (['id', 'patientId'].includes(key) ? undefined : value)));
  }
  return patients.sort();
}

function exportPractice(query = {}) {
  return sourcePractice.call(reportRoutes.exportPractice, { query });
}

test.each([
  { language: 'en', separator: 'comma' },
  { language: 'es', separator: 'semicolon' },
])('a practice export in $language imports into a new practice unchanged', async (query) => {
  const newPractice = await createNutritionist(server.url);
  const { problems } = await importFile(newPractice, await exportPractice(query));
  expect(problems).toEqual([]);
  expect(await serializePractice(newPractice)).toEqual(await serializePractice(sourcePractice));
});

test.each([
  ['patients.csv', 'measurements.csv'],
  ['measurements.csv', 'patients.csv'],
])('importing %s and then %s gives the same practice', async (...fileNames) => {
  const newPractice = await createNutritionist(server.url);
  const entries = unzipSync(await exportPractice());
  for (const fileName of fileNames) {
    await importFile(newPractice, entries[fileName]);
  }
  expect(await serializePractice(newPractice)).toEqual(await serializePractice(sourcePractice));
});

test('a practice export adds nothing to its own practice', async () => {
  expect(await importFile(sourcePractice, await exportPractice())).toMatchObject({ patients: [], problems: [] });
});
