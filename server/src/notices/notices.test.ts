import { accountRoutes } from '@mesura/domain/accounts';
import { appointmentRoutes } from '@mesura/domain/appointments';
import { noticeRoutes } from '@mesura/domain/notices';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createNutritionist,
  DEV_PASSWORD,
  invitePatient,
  setUpTestServer,
  signUpUser,
  transferPatient,
} from '../../../dev/testing';
import {
  getInbox,
  LATER_START,
  listAgenda,
  listNoticeKinds,
  listVisits,
  PAST_START,
  sendCancellation,
  sendEdit,
  sendMark,
  sendMove,
  setUpPractice,
  VISIT_START,
} from '../appointments/testing/setUpPractice';
import { deleteExpiredNoticesJob } from './jobs';

const FIRST_REMINDER = '2027-03-03T09:00:00.000Z';
const LAST_REMINDER = '2027-03-04T07:00:00.000Z';

const server = setUpTestServer();
const practice = setUpPractice(server);
const { bookVisit } = practice;

async function listReminderTimes(client) {
  return (await getInbox(client)).reminders.map(({ dueAt }) => dueAt);
}

async function countUnread(client) {
  return (await getInbox(client)).unreadCount;
}

test('each change notifies the other party only, newest first', async () => {
  const visit = await bookVisit();
  await sendEdit(practice.nutritionist, visit, { durationMin: 45 });
  await sendMove(practice.patient, visit, LATER_START);
  await sendCancellation(practice.nutritionist, visit);

  expect(await listNoticeKinds(practice.patient)).toEqual([
    'appointmentCancelled',
    'appointmentUpdated',
    'appointmentBooked',
  ]);
  expect(await listNoticeKinds(practice.nutritionist)).toEqual(['appointmentMoved', 'patientLinked']);
});

test('recording a past visit makes no notice', async () => {
  await bookVisit({ startsAt: PAST_START });
  expect(await getInbox(practice.patient)).toEqual({ items: [], unreadCount: 0, reminders: [] });
});

describe.each(['nutritionist', 'patient'])("the %s's reminders", (role) => {
  test('fall 24 and 2 hours before the visit', async () => {
    await bookVisit();
    expect(await listReminderTimes(practice[role])).toEqual([FIRST_REMINDER, LAST_REMINDER]);
  });

  test('move with the visit', async () => {
    await sendMove(practice.patient, await bookVisit({ startsAt: LATER_START }), VISIT_START);
    expect(await listReminderTimes(practice[role])).toEqual([FIRST_REMINDER, LAST_REMINDER]);
  });

  test('are deleted when the visit is cancelled', async () => {
    await sendCancellation(practice.patient, await bookVisit());
    expect(await listReminderTimes(practice[role])).toEqual([]);
  });

  test("are deleted with the other party's account", async () => {
    await bookVisit();
    const otherParty = role === 'patient' ? practice.nutritionist : practice.patient;
    await otherParty.call(accountRoutes.delete, { body: { password: DEV_PASSWORD } });
    expect(await listReminderTimes(practice[role])).toEqual([]);
  });
});

test('a visit that is finished early loses its reminder', async () => {
  await sendMark(practice.nutritionist, await bookVisit({ startsAt: '2027-03-01T15:00:00Z' }), 'done');
  expect(await listReminderTimes(practice.patient)).toEqual([]);
});

test('a patient who links after the booking gets its reminders', async () => {
  const { id, email, inviteCode } = await invitePatient(practice.nutritionist);
  await bookVisit({ patientId: id });
  expect(await listReminderTimes(await signUpUser(server.url, { email, inviteCode }))).toEqual([
    FIRST_REMINDER,
    LAST_REMINDER,
  ]);
});

test.each([
  [FIRST_REMINDER, ['appointmentReminder', 'appointmentBooked']],
  [LAST_REMINDER, ['appointmentReminder', 'appointmentBooked']],
  [VISIT_START, ['appointmentBooked']],
])('at %s the inbox holds %j', async (instant, expectedKinds) => {
  await bookVisit();
  server.clock.set(instant);
  expect(await listNoticeKinds(practice.patient)).toEqual(expectedKinds);
});

test('the cleanup job deletes expired reminders only', async () => {
  await bookVisit();
  server.clock.set('2027-03-04T08:00:00Z');

  await deleteExpiredNoticesJob.run({}, server.services);

  const rows = await server.db
    .selectFrom('notices')
    .select('expiresAt')
    .where('userId', '=', practice.patient.user.id)
    .orderBy('dueAt')
    .execute();
  expect(rows).toEqual([{ expiresAt: null }, { expiresAt: VISIT_START }]);
});

test.each([
  ['patient', 1],
  ['nutritionist', 2],
])("when the %s marks one of the patient's two notices, %i stay unread", async (role, expectedCount) => {
  await sendCancellation(practice.nutritionist, await bookVisit());
  const [{ id }] = (await getInbox(practice.patient)).items;
  await practice[role].call(noticeRoutes.markRead, { body: { id } });
  expect(await countUnread(practice.patient)).toBe(expectedCount);
});

test('marking all as read leaves a later reminder unread', async () => {
  await bookVisit();
  await practice.patient.call(noticeRoutes.markRead, { body: {} });
  server.clock.set(FIRST_REMINDER);
  expect(await countUnread(practice.patient)).toBe(1);
});

describe('after a transfer', () => {
  let newNutritionist;
  let pastVisit;

  beforeEach(async () => {
    pastVisit = await bookVisit({ startsAt: PAST_START });
    await sendMove(practice.patient, await bookVisit(), LATER_START);
    newNutritionist = await createNutritionist(server.url);
    await transferPatient(practice.patient, newNutritionist);
  });

  test("the old nutritionist's agenda is empty", async () => {
    expect(await listAgenda(practice.nutritionist, { from: '2027-01-01', to: '2027-12-31' })).toEqual([]);
    expect(await practice.nutritionist.call(appointmentRoutes.listUnmarked)).toEqual({ items: [] });
  });

  test("the old nutritionist's inbox holds only the notice that the patient left", async () => {
    expect(await getInbox(practice.nutritionist)).toMatchObject({
      items: [{ patientId: null, content: { kind: 'patientTransferredOut' } }],
      reminders: [],
    });
  });

  test('the future visit is cancelled with its reminders, and the past one stays in the file', async () => {
    expect(await listVisits(practice.patient)).toMatchObject([{ id: pastVisit.id }, { status: 'cancelled' }]);
    expect(await listReminderTimes(practice.patient)).toEqual([]);
  });

  test("the new nutritionist cannot change the old practice's visit", async () => {
    expect((await sendMark(newNutritionist, pastVisit, 'done')).body.code).toBe('no_access');
  });
});
