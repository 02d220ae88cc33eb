import { accountRoutes } from '@mesura/domain/accounts';
import { practiceRoutes } from '@mesura/domain/practices';
import { sql } from 'kysely';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  createNutritionist,
  DEV_PASSWORD,
  invitePatient,
  listMail,
  setUpTestServer,
  transferPatient,
} from '../../../dev/testing';
import { enqueueJob } from '../jobs/job';
import { enqueueDueRemindersJob } from './mailJobs';
import { LATER_START, PAST_START, sendCancellation, sendMove, setUpPractice } from './testing/setUpPractice';

const DAY_BEFORE_VISIT = '2027-03-03T09:00:00Z';

const POLL_OPTIONS = { timeout: 45_000, interval: 20 };

const server = setUpTestServer();
const practice = setUpPractice(server);
const { bookVisit } = practice;

async function listJobs() {
  return (await sql`select last_error from graphile_worker.jobs`.execute(server.db)).rows;
}

function waitForEmptyQueue() {
  return vi.waitUntil(async () => (await listJobs()).length === 0, POLL_OPTIONS);
}

/** Runs `action` while SMTP is down, and returns once a delivery has failed. */
async function runDuringOutage(action) {
  await waitForEmptyQueue();
  await server.inbox.stop();
  await action();
  await vi.waitUntil(async () => (await listJobs()).some(({ lastError }) => lastError), POLL_OPTIONS);
}

async function enqueueRemindersAt(instant) {
  server.clock.set(instant);
  await enqueueJob(server.db, enqueueDueRemindersJob, {});
}

function parseCalendarEvent({ content }) {
  const lines = Buffer.from(content)
    .toString()
    .replace(/\r?\n /g, '')
    .split(/\r?\n/);
  return Object.fromEntries(lines.map((line) => line.split(/:(.*)/)));
}

/** Returns the messages to `recipient` that have a calendar event, by sequence, once every job has run. */
async function listVisitMail(recipient) {
  await waitForEmptyQueue();
  return listMail(server.inbox, recipient.email)
    .filter(({ attachments }) => attachments.length > 0)
    .map((message) => ({ ...message, event: parseCalendarEvent(message.attachments[0]) }))
    .sort((first, second) => first.event.SEQUENCE - second.event.SEQUENCE);
}

async function listMethods(recipient) {
  return (await listVisitMail(recipient)).map(({ event }) => event.METHOD);
}

async function listReminderSubjects() {
  const messages = await listVisitMail(practice.patient.user);
  return messages.map(({ subject }) => subject).filter((subject) => subject.startsWith('Visit reminder'));
}

function deleteAccount(client) {
  return client.call(accountRoutes.delete, { body: { password: DEV_PASSWORD } });
}

afterEach(() => server.db.deleteFrom('appointments').execute());

test('booking, moving and cancelling update one calendar event', async () => {
  const visit = await bookVisit();
  await sendMove(practice.nutritionist, visit, LATER_START);
  await sendCancellation(practice.patient, visit);

  expect((await listVisitMail(practice.patient.user)).map(({ event }) => event)).toMatchObject([
    { UID: visit.id, SEQUENCE: '0', METHOD: 'REQUEST', DTSTART: '20270304T090000Z', DTEND: '20270304T093000Z' },
    { UID: visit.id, SEQUENCE: '1', METHOD: 'REQUEST', DTSTART: '20270305T090000Z' },
    { UID: visit.id, SEQUENCE: '2', METHOD: 'CANCEL', STATUS: 'CANCELLED' },
  ]);
});

test("a move is emailed in the patient's language, with the practice's time and zone", async () => {
  await practice.nutritionist.call(practiceRoutes.update, { body: { timeZone: 'America/Mexico_City' } });
  await practice.patient.call(accountRoutes.update, { body: { language: 'es' } });

  await sendMove(practice.nutritionist, await bookVisit({ startsAt: '2027-03-04T18:00:00Z' }), '2027-03-05T16:00:00Z');

  const [, { text }] = await listVisitMail(practice.patient.user);
  expect(text).toContain('Cita reprogramada: viernes 5 de marzo de 2027 · 10:00 (zona horaria America/Mexico_City)');
});

test("an email omits the visit's note", async () => {
  await bookVisit({ note: 'Review insulin dose' });
  const [message] = await listVisitMail(practice.patient.user);
  expect(JSON.stringify(message)).not.toContain('insulin');
});

test("a line break in the practice's name adds no calendar property", async () => {
  await practice.nutritionist.call(practiceRoutes.update, { body: { practiceName: 'Vega\r\nX-INJECTED:yes' } });
  await bookVisit();
  const [{ event }] = await listVisitMail(practice.patient.user);
  expect(event).not.toHaveProperty('X-INJECTED');
});

test('a nutritionist is emailed from the first change that the patient makes', async () => {
  const visit = await bookVisit();
  await sendMove(practice.patient, visit, LATER_START);
  await sendCancellation(practice.nutritionist, visit);
  expect(await listMethods(practice.nutritionist.user)).toEqual(['REQUEST', 'CANCEL']);
});

test('an invited patient without an account is emailed the booking', async () => {
  const invitedPatient = await invitePatient(practice.nutritionist);
  await bookVisit({ patientId: invitedPatient.id });
  expect(await listMethods(invitedPatient)).toEqual(['REQUEST']);
});

test('recording a past visit sends no email', async () => {
  await bookVisit({ startsAt: PAST_START });
  expect(await listVisitMail(practice.patient.user)).toEqual([]);
});

test('with SMTP down a booking succeeds, and its email arrives when SMTP returns', async () => {
  await runDuringOutage(bookVisit);
  await server.inbox.restart();
  expect(await listMethods(practice.patient.user)).toEqual(['REQUEST']);
});

test.each([
  ['cancelled', sendCancellation],
  ['moved', sendMove],
])('a booking email that an SMTP outage delays says so when its visit was %s', async (_change, sendChange) => {
  await runDuringOutage(async () => sendChange(practice.nutritionist, await bookVisit(), LATER_START));

  await server.inbox.restart();

  const messages = await listVisitMail(practice.patient.user);
  expect(messages.map(({ text }) => text.includes('This email was delayed'))).toEqual([true, false]);
});

test.each([
  ['a transfer', 'nutritionist', async () => transferPatient(practice.patient, await createNutritionist(server.url))],
  ["the patient's deletion", 'nutritionist', () => deleteAccount(practice.patient)],
  ["the nutritionist's deletion", 'patient', () => deleteAccount(practice.nutritionist)],
])('%s emails the cancellation to the %s', async (_cause, role, leavePractice) => {
  await bookVisit();
  await leavePractice();
  expect((await listMethods(practice[role].user)).at(-1)).toBe('CANCEL');
});

describe('the day-before email', () => {
  test('is not sent earlier', async () => {
    await bookVisit();
    await enqueueRemindersAt('2027-03-03T08:59:00Z');
    expect(await listReminderSubjects()).toEqual([]);
  });

  test('is sent once', async () => {
    await bookVisit();
    await Promise.all([enqueueRemindersAt(DAY_BEFORE_VISIT), enqueueRemindersAt(DAY_BEFORE_VISIT)]);
    expect(await listReminderSubjects()).toEqual(['Visit reminder: Thu 4 Mar · 10:00']);
  });

  test('follows a moved visit', async () => {
    await sendMove(practice.patient, await bookVisit(), LATER_START);
    await enqueueRemindersAt(DAY_BEFORE_VISIT);
    expect(await listReminderSubjects()).toEqual([]);

    await enqueueRemindersAt('2027-03-04T09:00:00Z');

    expect(await listReminderSubjects()).toEqual(['Visit reminder: Fri 5 Mar · 10:00']);
  });

  test.each([
    ['cancelled', sendCancellation],
    ['moved', sendMove],
  ])('is dropped when its visit is %s during an SMTP outage', async (_change, sendChange) => {
    const visit = await bookVisit();
    await runDuringOutage(() => enqueueRemindersAt(DAY_BEFORE_VISIT));

    await sendChange(practice.nutritionist, visit, LATER_START);
    await server.inbox.restart();

    expect(await listReminderSubjects()).toEqual([]);
  });
});
