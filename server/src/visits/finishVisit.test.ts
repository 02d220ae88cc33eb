import { randomUUID } from 'node:crypto';
import { appointmentRoutes } from '@mesura/domain/appointments';
import { getCalendarDate } from '@mesura/domain/dates';
import { measurementRoutes } from '@mesura/domain/measurements';
import { noticeRoutes } from '@mesura/domain/notices';
import { recommendationRoutes } from '@mesura/domain/recommendations';
import { visitNoteRoutes, visitRoutes } from '@mesura/domain/visits';
import { beforeEach, expect, test } from 'vitest';
import { bookVisitInHours, getSlotInHours } from '../../../dev/api/appointments';
import { createLinkedPatient, createNutritionist, invitePatient, setUpTestServer } from '../../../dev/testing';
import { buildOutcome } from './testing/visitFixtures';

const server = setUpTestServer();
let nutritionist;
let patient;
let appointment;

beforeEach(async () => {
  nutritionist = await createNutritionist(server.url);
  patient = await createLinkedPatient(nutritionist);
  appointment = await bookVisitInHours(nutritionist, patient.patientId, -48);
});

function sendOutcome(body, appointmentId = appointment.id) {
  return nutritionist.send(visitRoutes.finish, { params: { id: patient.patientId, appointmentId }, body });
}

async function fetchFile() {
  const listItems = async (route) => (await nutritionist.call(route, { params: { id: patient.patientId } })).items;
  return {
    appointments: await listItems(appointmentRoutes.listForPatient),
    measurements: await listItems(measurementRoutes.list),
    notes: await listItems(visitNoteRoutes.list),
    recommendations: await listItems(recommendationRoutes.list),
    notices: await patient.call(noticeRoutes.list),
  };
}

async function bookOtherPatient(hourOffset) {
  const otherPatient = await invitePatient(nutritionist);
  return bookVisitInHours(nutritionist, otherPatient.id, hourOffset);
}

test('finishing a visit marks it done and stores every part', async () => {
  const outcome = buildOutcome();
  await sendOutcome(outcome);
  expect(await fetchFile()).toMatchObject({
    appointments: [{ status: 'done' }, { status: 'scheduled', ...outcome.nextVisit }],
    measurements: [outcome.measurement],
    notes: [{ body: outcome.note }],
    recommendations: [outcome.recommendation],
  });
});

test('the measurement and the note take the date of the visit', async () => {
  const date = getCalendarDate(appointment.startsAt, 'Europe/Madrid');
  await sendOutcome(buildOutcome());
  expect(await fetchFile()).toMatchObject({ measurements: [{ date }], notes: [{ date }] });
});

test('every part is optional', async () => {
  await sendOutcome({ note: ' ' });
  expect(await fetchFile()).toMatchObject({ appointments: [{ status: 'done' }], measurements: [], notes: [] });
});

test('an overlapping next visit rolls back every part', async () => {
  const { startsAt } = await bookOtherPatient(72);
  const previousFile = await fetchFile();

  const response = await sendOutcome(buildOutcome({ nextVisit: { startsAt, durationMin: 30 } }));

  expect(response).toMatchObject({ status: 409, body: { code: 'overlap' } });
  expect(await fetchFile()).toEqual(previousFile);
});

test('an invalid weight is reported at its field', async () => {
  const { body } = await sendOutcome(buildOutcome({ measurement: { weightKg: 401, heightCm: 165 } }));
  expect(body.fields).toEqual({ 'measurement.weightKg': 'Enter a value from 2 to 400 kg.' });
});

test('a retry stores and notifies nothing again', async () => {
  const outcome = buildOutcome({ id: randomUUID() });
  await sendOutcome(outcome);
  const previousFile = await fetchFile();

  expect((await sendOutcome(outcome)).status).toBe(200);
  expect(await fetchFile()).toEqual(previousFile);
});

test.each([
  ['measurement', { weightKg: 75.4, heightCm: 165 }],
  ['note', 'Sleeps better. Stopped smoking.'],
  ['recommendation', { title: 'Protein at breakfast', body: 'Add two eggs.' }],
  ['nextVisit', { startsAt: getSlotInHours(21 * 24), durationMin: 30 }],
])('a retry with an edited %s is refused', async (part, value) => {
  const outcome = buildOutcome({ id: randomUUID() });
  await sendOutcome(outcome);
  expect(await sendOutcome({ ...outcome, [part]: value })).toMatchObject({
    status: 409,
    body: { code: 'already_saved' },
  });
});

test('the start of the next visit may have a UTC offset', async () => {
  const startsAt = getSlotInHours(72).replace('.000Z', '+01:00');
  expect((await sendOutcome({ nextVisit: { startsAt, durationMin: 30 } })).status).toBe(200);
});

test("another patient's visit cannot be finished through this record", async () => {
  const { id } = await bookOtherPatient(-72);
  expect(await sendOutcome(buildOutcome(), id)).toMatchObject({ status: 403, body: { code: 'no_access' } });
});

test('a visit on a later day cannot be finished', async () => {
  const { id } = await bookVisitInHours(nutritionist, patient.patientId, 48);
  expect((await sendOutcome(buildOutcome(), id)).body.code).toBe('appointment_not_started');
});

test('a cancelled visit cannot be finished', async () => {
  await nutritionist.call(appointmentRoutes.cancel, { params: { id: appointment.id } });
  expect((await sendOutcome(buildOutcome())).status).toBe(409);
});
