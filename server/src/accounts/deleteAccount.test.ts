import { accountRoutes } from '@mesura/domain/accounts';
import { measurementRoutes } from '@mesura/domain/measurements';
import { patientRoutes } from '@mesura/domain/patients';
import { describe, expect, test } from 'vitest';
import {
  createLinkedPatient,
  createNutritionist,
  DEV_PASSWORD,
  invitePatient,
  setUpTestServer,
  signUpUser,
  transferPatient,
  waitForMail,
} from '../../../dev/testing';
import { addMeasurement } from '../measurements/testing/addMeasurement';

const server = setUpTestServer();

async function createMeasuredPatient() {
  const nutritionist = await createNutritionist(server.url);
  const patient = await createLinkedPatient(nutritionist);
  await addMeasurement(nutritionist, patient.patientId);
  return { nutritionist, patient, params: { id: patient.patientId } };
}

function deleteAccount(client) {
  return client.call(accountRoutes.delete, { body: { password: DEV_PASSWORD } });
}

function findRecord(patientId) {
  return server.db.selectFrom('patients').select('id').where('id', '=', patientId).executeTakeFirst();
}

test('a wrong password gets 422 and keeps the session', async () => {
  const client = await signUpUser(server.url);
  expect((await client.send(accountRoutes.delete, { body: { password: 'wrong' } })).status).toBe(422);
  expect((await client.send(accountRoutes.get)).status).toBe(200);
});

describe('deleting a patient', () => {
  test('ends their session', async () => {
    const { patient } = await createMeasuredPatient();
    await deleteAccount(patient);
    expect((await patient.send(accountRoutes.get)).status).toBe(401);
  });

  test('leaves the unlinked record with the nutritionist', async () => {
    const { nutritionist, patient, params } = await createMeasuredPatient();
    await deleteAccount(patient);
    expect((await nutritionist.call(patientRoutes.get, { params })).status).toBe('unlinked');
    expect((await nutritionist.call(measurementRoutes.list, { params })).items).toHaveLength(1);
  });

  test('does not relink a new account with the same address', async () => {
    const { patient } = await createMeasuredPatient();
    await deleteAccount(patient);
    const newAccount = await signUpUser(server.url, { email: patient.user.email });
    expect((await newAccount.call(accountRoutes.get)).patientId).toBeUndefined();
  });

  test('deletes a record that no practice holds', async () => {
    const { nutritionist, patient } = await createMeasuredPatient();
    await deleteAccount(nutritionist);
    await deleteAccount(patient);
    expect(await findRecord(patient.patientId)).toBeUndefined();
  });
});

describe('deleting a nutritionist', () => {
  test('leaves each linked patient their file', async () => {
    const { nutritionist, patient, params } = await createMeasuredPatient();
    await deleteAccount(nutritionist);
    expect((await patient.call(measurementRoutes.list, { params })).items).toHaveLength(1);
  });

  test('emails each linked patient', async () => {
    const { nutritionist, patient } = await createMeasuredPatient();
    await deleteAccount(nutritionist);
    const messages = await waitForMail(server.inbox, patient.user.email, 2);
    expect(messages.map(({ subject }) => subject)).toContain('Laura Vega no longer uses Mesura');
  });

  test('lets a patient take the file to another nutritionist', async () => {
    const { nutritionist, patient, params } = await createMeasuredPatient();
    const newNutritionist = await createNutritionist(server.url);
    await deleteAccount(nutritionist);
    await transferPatient(patient, newNutritionist);
    expect((await newNutritionist.call(measurementRoutes.list, { params })).items).toHaveLength(1);
  });

  test('deletes the records that no account holds', async () => {
    const nutritionist = await createNutritionist(server.url);
    const invitedRecord = await invitePatient(nutritionist);
    await deleteAccount(nutritionist);
    expect(await findRecord(invitedRecord.id)).toBeUndefined();
  });
});
