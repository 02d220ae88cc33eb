import { measurementRoutes } from '@mesura/domain/measurements';
import { beforeEach, expect, test } from 'vitest';
import { createNutritionist, invitePatient, setUpTestServer } from '../../../dev/testing';
import { addMeasurement } from '../measurements/testing/addMeasurement';
import { importFile, listMeasurements, previewFile, sendImport } from './testing/importFile';

const READINGS = ['Date,Weight (kg)', '2024-03-01,30', '2024-11-01,34'];

const server = setUpTestServer();
let nutritionist;
let patientId;

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
  patientId = (await invitePatient(nutritionist)).id;
});

async function importReadings(lines) {
  await importFile(nutritionist, lines, { patientId, heightCm: 160 });
  return listMeasurements(nutritionist, patientId);
}

test.each([
  [
    'openScale 2',
    'bone,dateTime,fat,hip,visceralFat,waist,weight',
    '3.1,2024-03-01 08:30,25.0,0.0,7.0,0.0,80.0',
    '0.0,2024-03-02 08:30,0.0,0.0,0.0,0.0,80.0',
  ],
  ['openScale 3', 'DATE,TIME,BODY_FAT,HIPS,WAIST,WEIGHT', '2024-03-01,08:30,25,,,80', '2024-03-02,08:30,,,,80'],
  [
    'Withings',
    'Date,"Weight (kg)","Fat mass (kg)",Comments',
    '"2024-03-02 08:30:00",80,,',
    '"2024-03-01 08:30:00",80,20,',
  ],
  [
    'Renpho in kilograms',
    'Time of Measurement,Weight(kg),BMI,Body Fat(%),Fat-free Body Weight(kg)',
    '"Mar 1, 2024 8:30:00 AM",80,31.3,25,60',
    '"Mar 2, 2024 8:30:00 AM",80,31.3,--,--',
  ],
  ['Renpho in pounds', 'Date, Weight(lb), Body Fat(%)', '2024.03.01, 176.37, 25', '2024.03.02, 176.37, --'],
  [
    'InBody',
    'Date,Weight(kg),Body Fat Mass(kg),Percent Body Fat(%)',
    '20240301083000,80,19.9,25',
    '20240302083000,80,-,-',
  ],
])('reads an export of %s', async (_scale, ...lines) => {
  const expected = { weightKg: 80, bmi: 31.3, waistCm: null, hipCm: null, source: 'scale' };
  expect(await importReadings(lines)).toMatchObject([
    { ...expected, date: '2024-03-01', bodyFatPct: 25 },
    { ...expected, date: '2024-03-02', bodyFatPct: null },
  ]);
});

test('the readings of one day are stored in the order of their times', async () => {
  const lines = ['Date,Weight (kg)', '2024-03-01 8:10 PM,81', '2024-03-01 9:30 AM,80'];
  expect(await importReadings(lines)).toMatchObject([{ weightKg: 80 }, { weightKg: 81 }]);
});

test('each reading takes the nearest height on file', async () => {
  await addMeasurement(nutritionist, patientId, { date: '2024-01-01', weightKg: 29, heightCm: 135 });
  await addMeasurement(nutritionist, patientId, { date: '2024-12-01', weightKg: 35, heightCm: 142 });
  expect(await previewFile(nutritionist, READINGS, { patientId })).toMatchObject({
    needsHeight: false,
    patients: [{ measurements: [{ heightCm: 135 }, { heightCm: 142 }] }],
  });
});

test('the preview asks for a height when there is none on file', async () => {
  expect(await previewFile(nutritionist, READINGS, { patientId })).toMatchObject({ needsHeight: true, patients: [] });
});

test('readings cannot be saved without a height', async () => {
  expect(await sendImport(nutritionist, READINGS, { patientId })).toMatchObject({
    status: 422,
    body: { fields: { heightCm: expect.any(String) } },
  });
});

test('importing again adds nothing, even after a new height is recorded', async () => {
  await importReadings(READINGS);
  await addMeasurement(nutritionist, patientId, { date: '2024-11-01', heightCm: 161 });
  expect((await importFile(nutritionist, READINGS, { patientId })).patients).toEqual([]);
});

test('a removed reading is not added back after a new height is recorded', async () => {
  const [, { id: measurementId }] = await importReadings(READINGS);
  await nutritionist.call(measurementRoutes.delete, { params: { id: patientId, measurementId } });
  await addMeasurement(nutritionist, patientId, { date: '2024-11-01', heightCm: 161 });
  expect((await importFile(nutritionist, READINGS, { patientId })).patients).toEqual([]);
});

test('a file that names several people is refused', async () => {
  const lines = ['Name,Date,Weight', 'Ana,2024-03-01,70', 'Tom,2024-03-01,90'];
  const { body } = await sendImport(nutritionist, lines, { patientId, heightCm: 160 });
  expect(body.message).toContain('names several people');
});

test.each([previewFile, importFile])('%o refuses the record of another practice', async (uploadFile) => {
  const otherNutritionist = await createNutritionist(server.url);
  await expect(uploadFile(otherNutritionist, READINGS, { patientId, heightCm: 160 })).rejects.toThrow('no_access');
});
