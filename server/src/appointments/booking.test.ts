import { randomUUID } from 'node:crypto';
import { appointmentRoutes } from '@mesura/domain/appointments';
import { practiceRoutes } from '@mesura/domain/practices';
import { expect, test } from 'vitest';
import { invitePatient, setUpTestServer } from '../../../dev/testing';
import {
  LATER_START,
  listAgenda,
  listVisits,
  PAST_START,
  sendCancellation,
  sendEdit,
  sendMark,
  sendMove,
  setUpPractice,
  VISIT_START,
} from './testing/setUpPractice';

const server = setUpTestServer();
const practice = setUpPractice(server);
const { bookVisit, sendBooking } = practice;

function updatePractice(body) {
  return practice.nutritionist.call(practiceRoutes.update, { body });
}

test('a booking is returned in UTC with the name of its patient', async () => {
  expect(await sendBooking({ startsAt: '2027-03-04T10:00:00+01:00' })).toMatchObject({
    status: 201,
    body: { startsAt: VISIT_START, patientName: 'Ana Ruiz', status: 'scheduled', note: null },
  });
});

test.each([15, 120])('a length of %i minutes is accepted', async (durationMin) => {
  expect((await sendBooking({ durationMin })).status).toBe(201);
});

test.each([14, 121])('a length of %i minutes is refused with the limits', async (durationMin) => {
  expect((await sendBooking({ durationMin })).body.fields.durationMin).toContain('15 to 120 min');
});

test.each([
  ['08:30', 201],
  ['08:31', 409],
  ['09:15', 409],
  ['09:30', 201],
])('beside a visit from 09:00 to 09:30 UTC, a booking at %s gets %i', async (time, expectedStatus) => {
  await bookVisit();
  expect((await sendBooking({ startsAt: `2027-03-04T${time}:00Z` })).status).toBe(expectedStatus);
});

test.each([
  ['starts before opening', '2027-03-04T08:45'],
  ['ends after closing', '2027-03-04T17:45'],
  ['runs into a break', '2027-03-04T13:45'],
  ['falls on time off', '2027-03-09T10:00'],
  ['falls on a closed weekday', '2027-03-06T10:00'],
])('a visit that %s is refused', async (_case, localTime) => {
  await updatePractice({ breaks: [['14:00', '15:00']], timeOff: [{ from: '2027-03-08', to: '2027-03-09' }] });
  expect((await sendBooking({ startsAt: `${localTime}:00+01:00` })).body.code).toBe('outside_work_hours');
});

test('of 200 simultaneous bookings of one slot, one succeeds and the rest get the overlap error', async () => {
  const patients = await Promise.all(Array.from({ length: 10 }, () => invitePatient(practice.nutritionist)));

  const responses = await Promise.all(
    Array.from({ length: 200 }, (_, index) => sendBooking({ patientId: patients[index % 10].id })),
  );

  const outcomes = responses.map(({ status, body }) => `${status} ${body.code ?? body.status}`).sort();
  expect(outcomes).toEqual(['201 scheduled', ...Array(199).fill('409 overlap')]);
});

test('the database refuses an overlap that bypasses the route', async () => {
  await bookVisit();
  const { id } = await bookVisit({ startsAt: LATER_START });
  const update = server.db.updateTable('appointments').set({ startsAt: VISIT_START, endsAt: '2027-03-04T09:30:00Z' });
  await expect(update.where('id', '=', id).execute()).rejects.toThrow('appointments_no_overlap');
});

test('a retry with the same id returns the same visit', async () => {
  const id = randomUUID();
  const [first, second] = await Promise.all([bookVisit({ id }), bookVisit({ id })]);
  expect(second).toEqual(first);
});

test('a retry with another time returns the first visit, for the client to update', async () => {
  const visit = await bookVisit();
  expect(await bookVisit({ id: visit.id, startsAt: LATER_START })).toEqual(visit);
});

test("the id of another patient's visit is a conflict", async () => {
  const { id } = await bookVisit();
  const otherPatient = await invitePatient(practice.nutritionist);
  expect((await sendBooking({ id, patientId: otherPatient.id })).body.code).toBe('conflict');
});

test('a cancelled visit frees its time', async () => {
  await sendCancellation(practice.nutritionist, await bookVisit());
  expect((await sendBooking()).status).toBe(201);
});

test("a cancelled visit leaves the agenda and stays in the patient's list", async () => {
  await sendCancellation(practice.patient, await bookVisit());
  expect(await listAgenda(practice.nutritionist)).toEqual([]);
  expect(await listVisits(practice.patient)).toMatchObject([{ status: 'cancelled', changedBy: 'patient' }]);
});

test('a cancelled visit cannot be moved', async () => {
  const visit = await bookVisit();
  await sendCancellation(practice.nutritionist, visit);
  expect((await sendMove(practice.nutritionist, visit, LATER_START)).status).toBe(409);
});

test('a visit cannot be lengthened into the next one', async () => {
  const visit = await bookVisit();
  await bookVisit({ startsAt: '2027-03-04T09:30:00Z' });
  expect((await sendEdit(practice.nutritionist, visit, { durationMin: 45 })).body.code).toBe('overlap');
});

test('a visit on a day that has since closed keeps its time and can be annotated', async () => {
  const visit = await bookVisit();
  await updatePractice({ workHours: {}, timeZone: 'Asia/Tokyo' });
  const { body } = await sendEdit(practice.nutritionist, visit, { note: 'Online' });
  expect(body).toMatchObject({ startsAt: VISIT_START, status: 'scheduled', note: 'Online' });
});

test('the agenda defaults to today and the next 14 days, by start', async () => {
  const starts = ['2027-03-16T08:00:00.000Z', '2027-03-15T16:30:00.000Z', '2027-03-01T08:00:00.000Z', PAST_START];
  for (const startsAt of starts) {
    await bookVisit({ startsAt });
  }
  expect((await listAgenda(practice.nutritionist)).map(({ startsAt }) => startsAt)).toEqual([starts[2], starts[1]]);
});

test.each([
  [{ from: '2027-03-03', to: '2027-03-03' }, 1],
  [{ from: '2027-03-04', to: '2027-03-04' }, 0],
  [{ from: VISIT_START, to: LATER_START }, 1],
])('in Honolulu, the range %j holds %i visits that start at 09:00 UTC on 4 March', async (query, expectedCount) => {
  await bookVisit();
  await updatePractice({ timeZone: 'Pacific/Honolulu' });
  expect(await listAgenda(practice.nutritionist, query)).toHaveLength(expectedCount);
});

test.each(['done', 'noShow'])('a past visit is listed until it is marked %s', async (status) => {
  const listUnmarkedVisits = async () => (await practice.nutritionist.call(appointmentRoutes.listUnmarked)).items;
  await bookVisit();
  const visit = await bookVisit({ startsAt: PAST_START });
  expect(await listUnmarkedVisits()).toEqual([visit]);

  await sendMark(practice.nutritionist, visit, status);

  expect(await listUnmarkedVisits()).toEqual([]);
});

test.each([
  ['done', '2027-03-01T15:00:00Z', 200],
  ['done', '2027-03-02T08:00:00Z', 422],
  ['noShow', '2027-03-01T15:00:00Z', 422],
])('on the morning of 1 March, marking %s a visit at %s gets %i', async (status, startsAt, expectedStatus) => {
  expect((await sendMark(practice.nutritionist, await bookVisit({ startsAt }), status)).status).toBe(expectedStatus);
});
