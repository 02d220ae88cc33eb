import { inviteRoutes } from '@mesura/domain/invites';
import { measurementRoutes } from '@mesura/domain/measurements';
import { patientRoutes } from '@mesura/domain/patients';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createLinkedPatient,
  createNutritionist,
  generateEmail,
  setUpTestServer,
  signUpUser,
  transferPatient,
} from '../../../dev/testing';
import { addEvaluation } from '../evaluations/testing/addEvaluation';
import { importFile, listMeasurements, listPatients, previewFile } from './testing/importFile';
import { HEADER, VISITS } from './testing/visitRows';

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
let nutritionist;

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
});

function addPatient(details) {
  return nutritionist.call(patientRoutes.create, { body: { name: 'Ana Ruiz', ...details } });
}

async function importFirstPatient(lines) {
  await importFile(nutritionist, lines);
  return (await listPatients(nutritionist))[0];
}

describe('importing a file again', () => {
  test('adds nothing', async () => {
    await importFile(nutritionist, VISITS);
    expect(await importFile(nutritionist, VISITS)).toMatchObject({
      patients: [],
      problems: [],
      existingPatientCount: 2,
      existingMeasurementCount: 3,
    });
  });

  test('at the same time adds it once', async () => {
    await Promise.all([1, 2, 3].map(() => importFile(nutritionist, VISITS)));
    const patients = await listPatients(nutritionist);
    expect(patients).toHaveLength(2);
    expect(await listMeasurements(nutritionist, patients[0].id)).toHaveLength(2);
  });

  test('with more rows adds only those', async () => {
    await importFile(nutritionist, VISITS);
    const { patients } = await importFile(nutritionist, [...VISITS, 'Tom Becker,,,2024-05-02,78,160']);
    expect(patients).toMatchObject([{ name: 'Tom Becker', isNew: false, measurements: [{ weightKg: 78 }] }]);
  });

  test.each([
    ['an earlier visit', [...VISITS, 'Tom Becker,,,2024-01-02,82,160']],
    ['an email', [HEADER, 'Tom Becker,tom@mesura.test,,2024-03-02,80,160']],
  ])('with %s for a person who had only a name creates no second record', async (_addition, lines) => {
    await importFile(nutritionist, VISITS);
    await importFile(nutritionist, lines);
    expect(await listPatients(nutritionist)).toHaveLength(2);
  });

  test('with a corrected weight adds it to the record that was created without it', async () => {
    await importFile(nutritionist, [HEADER, 'Tom Becker,,,2024-03-02,800,160']);
    const { patients } = await importFile(nutritionist, [HEADER, 'Tom Becker,,,2024-03-02,80,160']);
    expect(patients).toMatchObject([{ isNew: false, measurements: [{ weightKg: 80 }] }]);
  });

  test('adds nothing when it lists only names', async () => {
    await importFile(nutritionist, ['Name', 'Tom Becker']);
    expect((await importFile(nutritionist, ['Name', 'Tom Becker'])).patients).toEqual([]);
  });

  test('adds nothing after its namesakes were added to existing patients', async () => {
    await addPatient({});
    await importFile(nutritionist, VISITS, { namesakes: 'same' });
    expect(await importFile(nutritionist, VISITS)).toMatchObject({ patients: [], namesakes: [] });
  });

  test('adds nothing after a patient is renamed', async () => {
    const { id } = await importFirstPatient(VISITS);
    await nutritionist.call(patientRoutes.update, { params: { id }, body: { name: 'Ana Ruiz Soler' } });
    expect((await importFile(nutritionist, VISITS)).patients).toEqual([]);
  });

  test.each(['update', 'delete'])('does not undo the %s of a measurement', async (action) => {
    const { id } = await importFirstPatient(VISITS);
    const [{ id: measurementId }] = await listMeasurements(nutritionist, id);
    await nutritionist.call(measurementRoutes[action], { params: { id, measurementId }, body: { weightKg: 71 } });
    expect(await importFile(nutritionist, VISITS)).toMatchObject({
      patients: [],
      problems: [{ row: 2, message: expect.stringContaining('corrected or removed') }],
    });
  });

  test('adds nothing for a patient who has transferred out', async () => {
    const email = generateEmail();
    const lines = ['Name,Email', `Ana Ruiz,${email}`];
    const { id } = await importFirstPatient(lines);
    const { inviteCode } = await nutritionist.call(patientRoutes.invite, { params: { id } });
    await transferPatient(await signUpUser(server.url, { email, inviteCode }), await createNutritionist(server.url));

    expect(await importFile(nutritionist, lines)).toMatchObject({
      patients: [],
      problems: [{ row: 2, message: expect.stringContaining('left your practice') }],
    });
  });

  test('in another practice creates records of its own', async () => {
    await importFile(nutritionist, VISITS);
    const { patients } = await importFile(await createNutritionist(server.url), VISITS);
    expect(patients).toMatchObject([{ isNew: true }, { isNew: true }]);
  });
});

describe('importing a file again after a transfer replaced its record', () => {
  let patient;

  beforeEach(async () => {
    patient = await createLinkedPatient(await createNutritionist(server.url));
  });

  async function importAndTransfer(lines) {
    const { id } = await importFirstPatient(lines);
    const { inviteCode } = await nutritionist.call(patientRoutes.invite, { params: { id } });
    await patient.call(inviteRoutes.redeem, { body: { code: inviteCode, confirmTransfer: true } });
  }

  test('adds nothing', async () => {
    const lines = [HEADER, `Ana Ruiz López,${patient.user.email},,2024-03-01,70,175`];
    await importAndTransfer(lines);
    expect(await importFile(nutritionist, lines)).toMatchObject({ patients: [], existingMeasurementCount: 1 });
  });

  test('adds nothing once the patient has transferred out', async () => {
    const lines = ['Name,Email', `Ana Ruiz López,${patient.user.email}`];
    await importAndTransfer(lines);
    await transferPatient(patient, await createNutritionist(server.url));
    expect((await importFile(nutritionist, lines)).patients).toEqual([]);
  });

  test('creates a separate record when another address used the invite', async () => {
    const lines = ['Name,Email', `Leo Ruiz,${generateEmail()}`];
    await importAndTransfer(lines);
    expect((await importFile(nutritionist, lines)).patients).toMatchObject([{ name: 'Leo Ruiz', isNew: true }]);
  });
});

describe('people in one file', () => {
  test.each([
    ['emails', 'Name,Email', 'Ana Ruiz,a@mesura.test', 'Ana Ruiz,b@mesura.test'],
    ['birth dates', 'Name,Email,DOB', 'Ana Ruiz,a@mesura.test,1960-01-20', 'Ana Ruiz,a@mesura.test,1990-01-20'],
    ['sexes', 'Name,Sex', 'Alex Ruiz,F', 'Alex Ruiz,M'],
    ['phones and nothing in common', 'Name,Phone', 'Ana Ruiz,600 000 001', 'Ana Ruiz,600 000 002'],
    ['middle names', 'First name,Middle name,Last name', 'Ana,María,Ruiz', 'Ana,Lucía,Ruiz'],
    ['ids', 'Patient ID,Name', '1,Ana Ruiz', '2,Ana Ruiz'],
    ['names and one email', 'Name,Email', 'Ana Ruiz,home@mesura.test', 'Eva Ruiz,home@mesura.test'],
  ])('with different %s stay apart', async (_difference, ...lines) => {
    expect((await importFile(nutritionist, lines)).patients).toHaveLength(2);
  });

  test('are one person when only the first row has the details and the height', async () => {
    const preview = await previewFile(nutritionist, [HEADER, VISITS[1], 'ANA  RUÍZ,,,2024-04-01,69,']);
    expect(preview).toMatchObject({
      patients: [{ name: 'Ana Ruiz', email: 'ana@mesura.test', measurements: [{ weightKg: 70 }, { heightCm: 175 }] }],
      inferredHeightCount: 1,
    });
  });

  test('get no row that could belong to either of two', async () => {
    const { patients, problems } = await previewFile(nutritionist, [
      HEADER,
      'Ana Ruiz,,,2024-03-01,70,175',
      'Ana Ruiz,a@mesura.test,,,,',
      'Ana Ruiz,b@mesura.test,,,,',
    ]);
    expect(patients).toMatchObject([{ measurements: [] }, { measurements: [] }]);
    expect(problems[0]).toEqual({ row: 2, message: expect.stringContaining('Several people have this name') });
  });

  test('with only a name and very different heights give a problem', async () => {
    const lines = [HEADER, 'Ana Ruiz,,,2024-03-01,55,155', 'Ana Ruiz,,,2024-04-01,90,180'];
    const { problems } = await previewFile(nutritionist, lines);
    expect(problems).toEqual([{ row: 3, message: expect.stringContaining('If this is someone else') }]);
  });

  test('listed twice are added once, with a problem', async () => {
    expect(await previewFile(nutritionist, ['Name', 'Ana Ruiz', 'Ana Ruiz'])).toMatchObject({
      patients: [{ name: 'Ana Ruiz' }],
      problems: [{ row: 3, message: expect.stringContaining('added once') }],
    });
  });
});

describe('rows without a name', () => {
  const [, ANA_VISIT, TOM_VISIT] = VISITS;
  const UNNAMED_VISITS = [',,,2024-05-01,68,', ',,,2024-06-01,67,'];

  test('belong to the person above when the file names each person once', async () => {
    const lines = [HEADER, ANA_VISIT, ...UNNAMED_VISITS, TOM_VISIT, ',,,2024-05-02,79,'];
    expect(await previewFile(nutritionist, lines)).toMatchObject({
      patients: [
        { name: 'Ana Ruiz', measurements: [{ weightKg: 70 }, { weightKg: 68 }, { weightKg: 67 }] },
        { name: 'Tom Becker', measurements: [{ weightKg: 80 }, { weightKg: 79 }] },
      ],
      problems: [{ row: 3, message: expect.stringContaining('the patient above') }],
    });
  });

  test.each([
    ['there is only one', [ANA_VISIT, UNNAMED_VISITS[0]]],
    ['other visits repeat the name', [ANA_VISIT, ANA_VISIT, ...UNNAMED_VISITS]],
    ['an empty row precedes them', [ANA_VISIT, '', ...UNNAMED_VISITS]],
    ['they have a detail of their own', [ANA_VISIT, ',eva@mesura.test,,2024-05-01,68,', ...UNNAMED_VISITS]],
  ])('are skipped when %s', async (_condition, lines) => {
    const { patients } = await previewFile(nutritionist, [HEADER, ...lines]);
    expect(patients.flatMap(({ measurements }) => measurements.map(({ weightKg }) => weightKg))).not.toContain(68);
  });
});

describe('a person with the name of an existing patient', () => {
  const ANA_VISIT = VISITS.slice(0, 2);

  test('is that patient when they share a detail', async () => {
    await addPatient({ birthDate: '1990-05-14' });
    expect((await previewFile(nutritionist, ANA_VISIT)).patients).toMatchObject([{ isNew: false }]);
  });

  test('does not change the details on file, and says so', async () => {
    const { id } = await addPatient({ birthDate: '1990-05-14' });
    const { problems } = await importFile(nutritionist, ANA_VISIT);
    expect(problems).toEqual([{ row: 2, message: expect.stringContaining('Email: An import does not change') }]);
    expect(await nutritionist.call(patientRoutes.get, { params: { id } })).toMatchObject({ email: null });
  });

  test('is someone else when a detail differs, whatever the answer about namesakes', async () => {
    await addPatient({ birthDate: '1960-01-01' });
    const { patients } = await previewFile(nutritionist, ANA_VISIT, { namesakes: 'same' });
    expect(patients).toMatchObject([{ isNew: true }]);
  });

  test.each([
    [undefined, true],
    ['different', true],
    ['same', false],
  ])('and nothing to compare follows the answer %s', async (namesakes, isNew) => {
    await addPatient({});
    expect(await previewFile(nutritionist, ANA_VISIT, { namesakes })).toMatchObject({
      namesakes: ['Ana Ruiz'],
      patients: [{ isNew }],
    });
  });

  test('is someone else when an earlier file gave only that name, with other visits', async () => {
    await importFile(nutritionist, [HEADER, 'Ana Ruiz,,,2024-03-01,55,155']);
    expect(await importFile(nutritionist, [HEADER, 'Ana Ruiz,,,2024-04-01,90,180'])).toMatchObject({
      namesakes: ['Ana Ruiz'],
      patients: [{ isNew: true }],
    });
  });

  test('is someone else when a record imported by that name alone has gained an evaluation', async () => {
    const { id } = await importFirstPatient(['Name', 'Ana Ruiz']);
    await addEvaluation(nutritionist, id);
    const { patients } = await previewFile(nutritionist, [HEADER, 'Ana Ruiz,,,2024-04-01,90,180']);
    expect(patients).toMatchObject([{ isNew: true }]);
  });

  test('is skipped when two records match', async () => {
    await addPatient({ birthDate: '1990-05-14' });
    await addPatient({ birthDate: '1990-05-14' });
    expect(await previewFile(nutritionist, ANA_VISIT)).toMatchObject({ patients: [], problems: [{ row: 2 }] });
  });

  test('is skipped when another person of the file matches the same record', async () => {
    await addPatient({ email: 'ana@mesura.test' });
    const lines = [...ANA_VISIT, 'Ana Ruiz,ana@mesura.test,1960-01-20,2024-03-01,80,160'];
    expect((await previewFile(nutritionist, lines)).patients).toEqual([]);
  });
});
