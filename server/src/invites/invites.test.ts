import { authRoutes } from '@mesura/domain/accounts';
import { appointmentRoutes } from '@mesura/domain/appointments';
import { inviteRoutes } from '@mesura/domain/invites';
import { patientRoutes } from '@mesura/domain/patients';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createLinkedPatient,
  createNutritionist,
  DEV_PASSWORD,
  expireSubscription,
  generateEmail,
  invitePatient,
  setUpTestServer,
  signUpUser,
  waitForMail,
} from '../../../dev/testing';
import { addMeasurement } from '../measurements/testing/addMeasurement';

const server = setUpTestServer();
let nutritionist;

beforeEach(async () => {
  server.clock.set('2027-03-20T10:00:00Z');
  nutritionist = await createNutritionist(server.url);
});

function sendSignUp({ email = generateEmail(), inviteCode, birthDate }) {
  return server.anonymous.send(authRoutes.signUp, {
    body: { role: 'patient', name: 'Ana Ruiz', password: DEV_PASSWORD, email, inviteCode, birthDate },
  });
}

function getRecord({ id }) {
  return nutritionist.call(patientRoutes.get, { params: { id } });
}

describe('an invite code', () => {
  test('is emailed', async () => {
    const { email, inviteCode } = await invitePatient(nutritionist);
    const [message] = await waitForMail(server.inbox, email);
    expect(inviteCode).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    expect(message.text).toContain(inviteCode);
  });

  test('links whatever its case and spaces', async () => {
    const record = await invitePatient(nutritionist);
    await sendSignUp({ inviteCode: [...record.inviteCode.toLowerCase()].join(' ') });
    expect((await getRecord(record)).status).toBe('linked');
  });

  test.each([
    ['2027-04-03T10:00:00Z', 201],
    ['2027-04-03T10:00:01Z', 422],
  ])('lasts exactly 14 days: at %s sign-up gets %i', async (instant, expectedStatus) => {
    const record = await invitePatient(nutritionist);
    server.clock.set(instant);
    expect((await sendSignUp(record)).status).toBe(expectedStatus);
  });

  test('links one of two simultaneous sign-ups', async () => {
    const { inviteCode } = await invitePatient(nutritionist);
    const responses = await Promise.all([sendSignUp({ inviteCode }), sendSignUp({ inviteCode })]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  test('gets the response of an unknown code once it is used', async () => {
    const { inviteCode } = await invitePatient(nutritionist);
    await sendSignUp({ inviteCode });
    expect((await sendSignUp({ inviteCode })).body).toEqual((await sendSignUp({ inviteCode: '000000' })).body);
  });

  test('is revoked when it is reissued', async () => {
    const record = await invitePatient(nutritionist);
    const reissued = await nutritionist.call(patientRoutes.invite, { params: { id: record.id } });
    expect((await sendSignUp(record)).status).toBe(422);
    expect((await sendSignUp(reissued)).status).toBe(201);
  });

  test('is revoked when the invited address is corrected', async () => {
    const record = await invitePatient(nutritionist);
    await nutritionist.call(patientRoutes.update, { params: { id: record.id }, body: { email: generateEmail() } });
    expect((await sendSignUp(record)).status).toBe(422);
  });

  test('stays unused when its practice is inactive', async () => {
    const record = await invitePatient(nutritionist);
    await expireSubscription(nutritionist);
    expect((await sendSignUp(record)).body.code).toBe('practice_inactive');
    expect((await getRecord(record)).inviteCode).toBe(record.inviteCode);
  });

  test('stays unused when it comes from the current nutritionist', async () => {
    const patient = await createLinkedPatient(nutritionist);
    const record = await invitePatient(nutritionist);
    const response = await patient.send(inviteRoutes.redeem, {
      body: { code: record.inviteCode, confirmTransfer: true },
    });
    expect(response.body.code).toBe('already_linked');
    expect((await getRecord(record)).status).toBe('pending');
  });
});

test('a sign-up with an invalid code creates no account', async () => {
  const email = generateEmail();
  await sendSignUp({ email, inviteCode: '000000' });
  expect((await sendSignUp({ email })).status).toBe(201);
});

test('failed attempts are throttled by account', async () => {
  const { inviteCode } = await invitePatient(nutritionist);
  const patient = await signUpUser(server.url);
  await Promise.all(Array.from({ length: 10 }, () => patient.send(inviteRoutes.redeem, { body: { code: '000000' } })));
  expect((await patient.send(inviteRoutes.redeem, { body: { code: inviteCode } })).status).toBe(429);
});

test('failed attempts at sign-up are throttled by address', async () => {
  const { inviteCode } = await invitePatient(nutritionist);
  await Promise.all(Array.from({ length: 30 }, () => sendSignUp({ inviteCode: '000000' })));
  expect((await sendSignUp({ inviteCode })).status).toBe(429);
});

test('the nutritionist is told when an empty record links to another address', async () => {
  const { inviteCode } = await invitePatient(nutritionist);
  const email = generateEmail();
  await sendSignUp({ email, inviteCode });
  const notices = await server.db
    .selectFrom('notices')
    .select('content')
    .where('userId', '=', nutritionist.user.id)
    .execute();
  expect(notices).toMatchObject([{ content: { kind: 'patientLinked', accountEmail: email, isInvitedEmail: false } }]);
});

test('a record whose only data is the note of a visit refuses another address', async () => {
  const { id, inviteCode } = await invitePatient(nutritionist);
  const visit = { patientId: id, startsAt: '2027-03-22T10:00:00Z', durationMin: 30, note: 'Review insulin dose' };
  await nutritionist.call(appointmentRoutes.create, { body: visit });
  expect((await sendSignUp({ inviteCode })).body.code).toBe('invite_email_mismatch');
});

describe('a record with clinical data and a birth date', () => {
  let record;

  beforeEach(async () => {
    record = await invitePatient(nutritionist, { birthDate: '1990-05-14' });
    await addMeasurement(nutritionist, record.id);
  });

  test.each([
    ['another address', { email: 'someone.else@mesura.test' }, 'invite_email_mismatch'],
    ['a missing birth date', { birthDate: null }, 'birth_date_required'],
    ['a wrong birth date', { birthDate: '1990-05-15' }, 'birth_date_mismatch'],
  ])('refuses %s', async (_description, overrides, expectedCode) => {
    expect((await sendSignUp({ ...record, ...overrides })).body.code).toBe(expectedCode);
  });

  test('links the invited address with the correct birth date', async () => {
    expect((await sendSignUp(record)).status).toBe(201);
  });
});
