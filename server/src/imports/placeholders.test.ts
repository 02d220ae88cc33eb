import { createHash } from 'node:crypto';
import { patientRoutes } from '@mesura/domain/patients';
import { beforeEach, expect, test } from 'vitest';
import { createNutritionist, setUpTestServer } from '../../../dev/testing';
import { importFile, previewFile } from './testing/importFile';

const NAME_HEADER = 'Nombre,Primer apellido,Segundo apellido';

const server = setUpTestServer();
let nutritionist;

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
});

/** Creates a record whose id is the import hash of `name` and `phone`, placeholders included. */
function addVerbatimRecord({ name, phone = null }) {
  const id = createHash('sha256')
    .update(nutritionist.user.id + name.toLowerCase() + JSON.stringify([null, null, phone, null, null]))
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
  return nutritionist.call(patientRoutes.create, { body: { id, name, phone } });
}

test.each(['-', '—', 'N/A', 's/d', 'No tiene', '0'])('the surname %s is blank', async (surname) => {
  const { patients } = await previewFile(nutritionist, [NAME_HEADER, `Tom,Smith,${surname}`]);
  expect(patients).toMatchObject([{ name: 'Tom Smith' }]);
});

test.each(['No', 'Null', 'Na'])('the surname %s is kept', async (surname) => {
  const { patients } = await previewFile(nutritionist, [NAME_HEADER, `Kim,${surname},`]);
  expect(patients).toMatchObject([{ name: `Kim ${surname}` }]);
});

test('rows that differ only by a placeholder are one person', async () => {
  const { patients } = await previewFile(nutritionist, [NAME_HEADER, 'Ana,Ruiz,-', 'Ana,Ruiz,']);
  expect(patients).toMatchObject([{ name: 'Ana Ruiz' }]);
});

test('a row whose whole name is a placeholder is skipped', async () => {
  expect(await previewFile(nutritionist, [NAME_HEADER, 'n/a,,'])).toMatchObject({
    patients: [],
    problems: [{ row: 2 }],
  });
});

test.each([
  ['Email', '0'],
  ['Phone', '0'],
  ['Phone', '000 000 000'],
  ['Birth date', '0'],
  ['Birth date', '0000-00-00'],
])('%s %s is blank', async (header, zero) => {
  expect(await previewFile(nutritionist, [`Name,${header}`, `Ana Ruiz,${zero}`])).toMatchObject({
    patients: [{ email: null, phone: null, birthDate: null }],
    problems: [],
  });
});

test('the ID 0 keeps namesakes apart', async () => {
  const { patients } = await previewFile(nutritionist, ['Patient ID,Name', '0,Ana Ruiz', '1,Ana Ruiz']);
  expect(patients).toHaveLength(2);
});

test.each([
  [{ name: 'Tom Smith N/A' }, 'Tom,Smith,N/A,'],
  [{ name: 'Tom Smith', phone: '0' }, 'Tom,Smith,,0'],
  [{ name: 'Tom Smith -', phone: '600 111 222' }, 'Tom,Smith,-,600 111 222'],
  [{ name: 'Tom Smith -' }, 'Tom,Smith,-,-'],
])('a record that was imported as %j is not added again', async (details, line) => {
  await addVerbatimRecord(details);
  expect(await importFile(nutritionist, [`${NAME_HEADER},Teléfono`, line])).toMatchObject({
    patients: [],
    existingPatientCount: 1,
  });
});
