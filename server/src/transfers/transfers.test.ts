import { accountRoutes } from '@mesura/domain/accounts';
import { inviteRoutes } from '@mesura/domain/invites';
import { measurementRoutes } from '@mesura/domain/measurements';
import { noticeRoutes } from '@mesura/domain/notices';
import { patientRoutes } from '@mesura/domain/patients';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import {
  createLinkedPatient,
  createNutritionist,
  expireSubscription,
  invitePatient,
  setUpTestServer,
  transferPatient,
} from '../../../dev/testing';
import { addMeasurement, VALID_MEASUREMENT } from '../measurements/testing/addMeasurement';
import { ADMINISTRATIVE_TABLES, CLINICAL_TABLES, PRACTICE_ONLY_TABLES } from '../patients/patientTables';

const server = setUpTestServer();
let oldNutritionist;
let newNutritionist;
let patient;
let params;

beforeEach(async () => {
  oldNutritionist = await createNutritionist(server.url);
  newNutritionist = await createNutritionist(server.url, { name: 'Diego Sol', practiceName: 'Clínica Sol' });
  patient = await createLinkedPatient(oldNutritionist, { birthDate: '1990-05-14' });
  params = { id: patient.patientId };
  await addMeasurement(oldNutritionist, patient.patientId, { weightKg: 80 });
});

function inviteToNewPractice(details) {
  return invitePatient(newNutritionist, { email: patient.user.email, ...details });
}

function confirmTransfer({ inviteCode }) {
  return patient.send(inviteRoutes.redeem, { body: { code: inviteCode, confirmTransfer: true } });
}

async function listWeights(client) {
  return (await client.call(measurementRoutes.list, { params })).items.map(({ weightKg }) => weightKg);
}

async function listPatients(nutritionist) {
  return (await nutritionist.call(patientRoutes.list)).items;
}

async function listNoticeContents(nutritionist) {
  return (await nutritionist.call(noticeRoutes.list)).items.map(({ content }) => content);
}

function listTransferLogs() {
  return server.db.selectFrom('transferLogs').selectAll().where('patientId', '=', patient.patientId).execute();
}

test('nothing moves until the patient confirms', async () => {
  const { inviteCode } = await inviteToNewPractice();
  const response = await patient.send(inviteRoutes.redeem, { body: { code: inviteCode } });
  expect(response).toMatchObject({ status: 409, body: { code: 'transfer_unconfirmed' } });
  expect(await listWeights(oldNutritionist)).toEqual([80]);
});

test('the preview names the new practice and nothing of the invited record', async () => {
  const { inviteCode } = await inviteToNewPractice({ name: 'Leo Ruiz', birthDate: '2015-01-01' });
  expect(await patient.call(inviteRoutes.preview, { body: { code: inviteCode } })).toEqual({
    nutritionistName: 'Diego Sol',
    practiceName: 'Clínica Sol',
    cancelledVisits: [],
  });
});

test('the new nutritionist reads the history together with what they entered before', async () => {
  const invitedRecord = await inviteToNewPractice();
  await addMeasurement(newNutritionist, invitedRecord.id, { weightKg: 78 });
  await confirmTransfer(invitedRecord);
  expect(await listWeights(newNutritionist)).toEqual([80, 78]);
});

test("the patient's own record replaces the invited one in the new list", async () => {
  await confirmTransfer(await inviteToNewPractice());
  expect(await listPatients(newNutritionist)).toMatchObject([{ id: patient.patientId, status: 'linked' }]);
});

test('the old nutritionist keeps only the name at the time of the transfer', async () => {
  await confirmTransfer(await inviteToNewPractice());
  await newNutritionist.call(patientRoutes.update, { params, body: { name: 'Ana Ruiz Soler' } });
  expect(await listPatients(oldNutritionist)).toEqual([
    { id: patient.patientId, name: 'Ana Ruiz', status: 'transferred' },
  ]);
});

test('the transfer is logged', async () => {
  await confirmTransfer(await inviteToNewPractice());
  expect(await listTransferLogs()).toMatchObject([
    { fromNutritionistId: oldNutritionist.user.id, toNutritionistId: newNutritionist.user.id },
  ]);
});

test("the transfer appears in the file's history", async () => {
  await confirmTransfer(await inviteToNewPractice());
  expect((await patient.call(patientRoutes.listHistory, { params })).items).toMatchObject([
    { action: 'transferred', actorName: 'Ana Ruiz', practiceName: 'Clínica Sol' },
    { action: 'linked', practiceName: 'Vega Nutrition' },
  ]);
});

test('the new nutritionist is notified of the transfer', async () => {
  await confirmTransfer(await inviteToNewPractice());
  expect(await listNoticeContents(newNutritionist)).toEqual([{ kind: 'patientTransferredIn', personName: 'Ana Ruiz' }]);
});

test('the notice names the invite and the account when the address is not the invited one', async () => {
  await confirmTransfer(await inviteToNewPractice({ name: 'Leo Ruiz', email: 'leo@mesura.test' }));
  expect(await listNoticeContents(newNutritionist)).toMatchObject([
    { personName: 'Ana Ruiz', emailMismatch: { invitedName: 'Leo Ruiz', accountEmail: patient.user.email } },
  ]);
});

test('existing details win and blanks are filled', async () => {
  await confirmTransfer(await inviteToNewPractice({ name: 'Anita', phone: '600 111 222' }));
  expect(await newNutritionist.call(patientRoutes.get, { params })).toMatchObject({
    name: 'Ana Ruiz',
    birthDate: '1990-05-14',
    phone: '600 111 222',
  });
});

test('different birth dates refuse the transfer', async () => {
  const response = await confirmTransfer(await inviteToNewPractice({ birthDate: '2015-01-01' }));
  expect(response.body.code).toBe('birth_date_conflict');
  expect(await listTransferLogs()).toEqual([]);
});

test('a patient who returns is one live row with the whole history', async () => {
  await transferPatient(patient, newNutritionist);
  await addMeasurement(newNutritionist, patient.patientId, { weightKg: 78 });
  await transferPatient(patient, oldNutritionist);
  expect(await listPatients(oldNutritionist)).toMatchObject([{ status: 'linked' }]);
  expect(await listWeights(oldNutritionist)).toEqual([80, 78]);
});

test('a patient can leave an expired practice', async () => {
  await expireSubscription(oldNutritionist);
  expect((await confirmTransfer(await inviteToNewPractice())).status).toBe(200);
});

test('a repeated confirmation changes nothing', async () => {
  const invitedRecord = await inviteToNewPractice();
  await Promise.all([confirmTransfer(invitedRecord), confirmTransfer(invitedRecord)]);
  expect(await listTransferLogs()).toHaveLength(1);
});

test('two codes confirmed at once leave the file with exactly one practice', async () => {
  const thirdNutritionist = await createNutritionist(server.url, { name: 'Marta Ríos' });
  const invitedRecords = [await inviteToNewPractice(), await invitePatient(thirdNutritionist)];

  await Promise.all(invitedRecords.map(confirmTransfer));

  const { nutritionist: currentNutritionist } = await patient.call(accountRoutes.get);
  for (const nutritionist of [oldNutritionist, newNutritionist, thirdNutritionist]) {
    const expectedStatus = nutritionist.user.name === currentNutritionist.name ? 'linked' : 'transferred';
    expect(await listPatients(nutritionist)).toMatchObject([{ status: expectedStatus }]);
  }
});

test('a write that races the transfer is either stored or refused', async () => {
  const invitedRecord = await inviteToNewPractice();
  const writeUntilRefused = async (nutritionist, id) => {
    const statuses = [];
    while (statuses.length < 200 && !statuses.includes(403)) {
      statuses.push(
        (await nutritionist.send(measurementRoutes.create, { params: { id }, body: VALID_MEASUREMENT })).status,
      );
    }
    return statuses;
  };

  const writes = [
    writeUntilRefused(oldNutritionist, patient.patientId),
    writeUntilRefused(newNutritionist, invitedRecord.id),
  ];
  await confirmTransfer(invitedRecord);

  const statuses = (await Promise.all(writes)).flat();
  const storedCount = (await listWeights(patient)).length - 1;
  expect(statuses.sort()).toEqual([...Array(storedCount).fill(201), 403, 403]);
});

test('a file that arrived by transfer cannot be unlinked', async () => {
  await transferPatient(patient, newNutritionist);
  expect((await newNutritionist.send(patientRoutes.unlink, { params })).status).toBe(409);
});

test('a transfer handles every foreign key to patients', async () => {
  const { rows } = await sql`
    select replace(conrelid::regclass::text, '_', '') || '.' || attname as reference
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any (conkey)
    where contype = 'f' and confrelid = 'patients'::regclass
  `.execute(server.db);
  const handledTables = [...CLINICAL_TABLES, ...ADMINISTRATIVE_TABLES, ...PRACTICE_ONLY_TABLES, 'formerPatients'];
  expect(rows.map(({ reference }) => reference).sort()).toEqual(
    handledTables.map((table) => `${table.toLowerCase()}.patient_id`).sort(),
  );
});
