import { randomUUID } from 'node:crypto';
import { patientRoutes } from '@mesura/domain/patients';
import { beforeEach, expect, test } from 'vitest';
import { createLinkedPatient, createNutritionist, invitePatient, setUpTestServer } from '../../../dev/testing';
import { addMeasurement } from '../measurements/testing/addMeasurement';

const server = setUpTestServer();
let nutritionist;

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
});

async function searchNames(q) {
  return (await nutritionist.call(patientRoutes.list, { query: { q } })).items.map(({ name }) => name);
}

test('a patient added without an email has no invite', async () => {
  expect(await nutritionist.call(patientRoutes.create, { body: { name: 'Tom Becker', email: '' } })).toMatchObject({
    status: 'unlinked',
    inviteCode: null,
  });
});

test('two records may share an email', async () => {
  await invitePatient(nutritionist, { name: 'Ana Ruiz', email: 'family@mesura.test' });
  await invitePatient(nutritionist, { name: 'Leo Ruiz', email: 'family@mesura.test' });
  expect(await searchNames('ruiz')).toEqual(['Ana Ruiz', 'Leo Ruiz']);
});

test('a retry with the same id returns the same record and code', async () => {
  const details = { id: randomUUID(), email: 'retry@mesura.test' };
  const firstResult = await invitePatient(nutritionist, details);
  expect(await invitePatient(nutritionist, details)).toEqual(firstResult);
});

test("the id of another practice's record is refused", async () => {
  const { id } = await invitePatient(await createNutritionist(server.url));
  expect((await nutritionist.send(patientRoutes.create, { body: { id, name: 'Tom Becker' } })).status).toBe(409);
});

test('a future birth date is refused', async () => {
  const response = await nutritionist.send(patientRoutes.create, {
    body: { name: 'Tom Becker', birthDate: '2099-01-01' },
  });
  expect(response.body.fields).toEqual({ birthDate: 'The date cannot be in the future.' });
});

test('the list is sorted by name whatever the accents', async () => {
  await Promise.all(['Zoe Lara', 'Álvaro Gil', 'begoña Muñoz'].map((name) => invitePatient(nutritionist, { name })));
  expect(await searchNames()).toEqual(['Álvaro Gil', 'begoña Muñoz', 'Zoe Lara']);
});

test.each([
  ['MUNOZ', ['Begoña Muñoz']],
  ['%', []],
])('the search "%s" finds %j', async (query, expectedNames) => {
  await Promise.all(['Ana Ruiz', 'Begoña Muñoz'].map((name) => invitePatient(nutritionist, { name })));
  expect(await searchNames(query)).toEqual(expectedNames);
});

test('the last visit ignores the readings of a home scale', async () => {
  const { id } = await invitePatient(nutritionist);
  await addMeasurement(nutritionist, id, { date: '2024-03-01' });
  const scaleReading = await addMeasurement(nutritionist, id, { date: '2024-04-01' });
  await server.db.updateTable('measurements').set({ source: 'scale' }).where('id', '=', scaleReading.id).execute();
  expect((await nutritionist.call(patientRoutes.get, { params: { id } })).lastVisit).toBe('2024-03-01');
});

test('an update keeps the details that it omits', async () => {
  const patient = await invitePatient(nutritionist, { birthDate: '1990-05-14' });
  const updated = await nutritionist.call(patientRoutes.update, {
    params: { id: patient.id },
    body: { sex: 'female' },
  });
  expect(updated).toEqual({ ...patient, sex: 'female' });
});

test('an unlinked account loses access to the record', async () => {
  const patient = await createLinkedPatient(nutritionist);
  const params = { id: patient.patientId };
  await nutritionist.call(patientRoutes.unlink, { params });
  expect((await patient.send(patientRoutes.get, { params })).status).toBe(403);
});
