import { appointmentRoutes } from '@mesura/domain/appointments';
import { practiceRoutes } from '@mesura/domain/practices';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openAllHours } from '../../../dev/api/appointments';
import { expireSubscription, setUpTestServer } from '../../../dev/testing';
import {
  LATER_START,
  listNoticeKinds,
  PAST_START,
  sendCancellation,
  sendMove,
  setUpPractice,
  VISIT_START,
} from './testing/setUpPractice';

const server = setUpTestServer();
const practice = setUpPractice(server);
const { bookVisit, sendBooking } = practice;

async function listSlots(client, query) {
  return (await client.call(appointmentRoutes.listSlots, { query })).items.map(({ startsAt }) => startsAt);
}

describe.each([
  ['cancel', sendCancellation],
  ['move', (client, visit) => sendMove(client, visit, '2027-03-30T08:00:00Z')],
])('a request to %s a visit at 09:00 in Madrid on the day the clocks change', (_action, sendChange) => {
  async function sendChangeAt(instant, role) {
    await openAllHours(practice.nutritionist);
    const visit = await bookVisit({ startsAt: '2027-03-28T09:00:00+02:00' });
    server.clock.set(instant);
    return sendChange(practice[role], visit);
  }

  test('is accepted from the patient at 20:00 the day before', async () => {
    expect((await sendChangeAt('2027-03-27T20:00:00+01:00', 'patient')).status).toBe(200);
  });

  test('is refused from the patient a millisecond later', async () => {
    expect((await sendChangeAt('2027-03-27T20:00:00.001+01:00', 'patient')).body.code).toBe('change_deadline_passed');
  });

  test('is accepted from the nutritionist a minute before the start', async () => {
    expect((await sendChangeAt('2027-03-28T08:59:00+02:00', 'nutritionist')).status).toBe(200);
  });

  test('notifies once when it is repeated', async () => {
    const { body: visit } = await sendChangeAt('2027-03-20T12:00:00Z', 'patient');
    const expectedKinds = await listNoticeKinds(practice.nutritionist);

    expect((await sendChange(practice.patient, visit)).body).toEqual(visit);
    expect(await listNoticeKinds(practice.nutritionist)).toEqual(expectedKinds);
  });
});

test('a visit moves over its own time, and keeps its id and length', async () => {
  const visit = await bookVisit({ durationMin: 60 });
  const startsAt = '2027-03-04T09:30:00.000Z';
  const { body } = await sendMove(practice.patient, visit, startsAt);
  expect(body).toEqual({ ...visit, startsAt, status: 'rescheduled', changedBy: 'patient' });
});

test('a patient cannot change the length or the note while moving', async () => {
  const { id } = await bookVisit();
  const body = { startsAt: LATER_START, durationMin: 120, note: 'Longer' };
  const moved = await practice.patient.call(appointmentRoutes.reschedule, { params: { id }, body });
  expect(moved).toMatchObject({ durationMin: 30, note: null });
});

test.each([
  ['in the past', PAST_START],
  ['between slots', '2027-03-05T09:10:00Z'],
  ['31 days ahead', '2027-04-01T08:00:00Z'],
])('a patient cannot move a visit to a time %s', async (_case, startsAt) => {
  expect((await sendMove(practice.patient, await bookVisit(), startsAt)).body.code).toBe('slot_not_offered');
});

test('a nutritionist can move a visit to a time between slots', async () => {
  expect((await sendMove(practice.nutritionist, await bookVisit(), '2027-03-05T09:10:00Z')).status).toBe(200);
});

test('a slot that was taken meanwhile gets the overlap error', async () => {
  await bookVisit({ startsAt: LATER_START });
  expect((await sendMove(practice.patient, await bookVisit(), LATER_START)).body.code).toBe('overlap');
});

test('the patient of an expired practice can cancel but not move', async () => {
  const visit = await bookVisit();
  await expireSubscription(practice.nutritionist);
  expect((await sendMove(practice.patient, visit, LATER_START)).body.code).toBe('practice_inactive');
  expect((await sendCancellation(practice.patient, visit)).status).toBe(200);
});

test('the slots of a move include its own time and omit other visits', async () => {
  const { id } = await bookVisit();
  await bookVisit({ startsAt: LATER_START });
  const slots = await listSlots(practice.patient, { appointmentId: id });
  expect(slots).toContain(VISIT_START);
  expect(slots).not.toContain(LATER_START);
});

test('slots run from now to the end of the 30th day', async () => {
  server.clock.set('2027-03-01T10:10:00Z');
  const slots = await listSlots(practice.nutritionist, { durationMin: 60 });
  expect([slots[0], slots.at(-1)]).toEqual(['2027-03-01T10:30:00.000Z', '2027-03-31T15:00:00.000Z']);
});

test.each(['2027-03-26T08:00:00.000Z', '2027-03-29T07:00:00.000Z'])(
  'a Madrid practice that opens at 09:00 offers and accepts %s first',
  async (startsAt) => {
    const slots = await listSlots(practice.nutritionist, { durationMin: 30 });
    expect(slots.find((slot) => slot.startsWith(startsAt.slice(0, 10)))).toBe(startsAt);
    expect((await sendBooking({ startsAt })).status).toBe(201);
  },
);

test('any offered slot can be booked, as the settings change and the agenda fills', async () => {
  await openAllHours(practice.nutritionist);
  const settingsArbitrary = fc.record({
    timeZone: fc.constantFrom('Europe/Madrid', 'America/St_Johns', 'America/Havana', 'Asia/Kathmandu'),
    slotMinutes: fc.integer({ min: 15, max: 120 }),
    breaks: fc.subarray([
      ['02:30', '03:15'],
      ['13:10', '14:00'],
      ['23:00', '24:00'],
    ]),
  });
  await fc.assert(
    fc.asyncProperty(
      settingsArbitrary,
      fc.integer({ min: 15, max: 120 }),
      fc.nat(),
      async (body, durationMin, index) => {
        await practice.nutritionist.call(practiceRoutes.update, { body });
        const slots = await listSlots(practice.nutritionist, { durationMin });
        expect((await sendBooking({ startsAt: slots[index % slots.length], durationMin })).status).toBe(201);
      },
    ),
    { numRuns: 30 },
  );
});
