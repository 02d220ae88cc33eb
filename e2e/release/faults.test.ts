import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { authRoutes } from '@mesura/domain/accounts';
import { appointmentRoutes } from '@mesura/domain/appointments';
import { diaryRoutes } from '@mesura/domain/diary';
import { inviteRoutes } from '@mesura/domain/invites';
import { createApiClient, createLinkedPatient, createSignedInClient, expect, invitePatient } from '../support';
import { createGrantedNutritionist, test } from './support';

const CLIENT_COUNT = 8;
const MAX_ATTEMPT_COUNT = 60;
const RETRY_DELAY_MS = 100;
const SLOT_COUNT = 30;
const ENTRIES_PER_PATIENT = 40;

/** Sends a request to each server in turn until one of them gives a final response, as a client behind a balancer does. */
async function sendWithRetry(serverUrls, requestIndex, { account, route, input }) {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const client = createSignedInClient(serverUrls[(requestIndex + attempt) % serverUrls.length], account);
    const response = await client.send(route, input).catch(() => undefined);
    if (response && response.status < 500 && response.body.code !== 'conflict') {
      return { ...response, retryCount: attempt };
    }
    await delay(RETRY_DELAY_MS);
  }
  throw new Error(`${route.method} ${route.path} got no final response in ${MAX_ATTEMPT_COUNT} attempts`);
}

/**
 * Sends `requests` concurrently to two servers. Meanwhile SMTP stops, every database connection is dropped twice, and
 * one server is killed. Returns the final responses in request order, with SMTP running again.
 */
async function sendUnderFaults({ server, databaseClient }, requests) {
  const secondServer = await server.startProcess();
  const dropConnections = () =>
    databaseClient.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`);
  const faults = [server.inbox.stop, dropConnections, () => secondServer.stop('SIGKILL'), dropConnections];
  const faultInterval = Math.ceil(requests.length / (faults.length + 1));
  const responses = [];
  const remainingRequests = requests.entries();

  async function runClient() {
    for (const [index, request] of remainingRequests) {
      if (index > 0 && index % faultInterval === 0) {
        await faults.shift()();
      }
      responses[index] = await sendWithRetry([server.url, secondServer.url], index, request);
    }
  }

  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  await server.inbox.restart();
  expect(faults, 'faults that were not injected').toEqual([]);
  expect(
    responses.some(({ retryCount }) => retryCount > 0),
    'a fault interrupted a request',
  ).toBe(true);
  return responses;
}

/** Builds two competing bookings for each of the practice's last free slots. */
async function buildCompetingBookings(nutritionist, patient) {
  const slots = (await nutritionist.call(appointmentRoutes.listSlots, { query: { durationMin: 30 } })).items.slice(
    -SLOT_COUNT,
  );
  return slots
    .flatMap((slot) => [slot, slot])
    .map(({ startsAt }) => ({
      account: nutritionist,
      route: appointmentRoutes.create,
      input: { body: { id: randomUUID(), patientId: patient.patientId, startsAt, durationMin: 30 } },
    }));
}

function buildSync(patient) {
  const entry = {
    id: randomUUID(),
    date: '2024-03-01',
    meal: 'lunch',
    foodName: 'rice',
    grams: 150,
    kcal: 195,
    editedAt: new Date().toISOString(),
  };
  return { account: patient, route: diaryRoutes.sync, input: { body: { entries: [entry] } } };
}

function listSortedIds(records) {
  return records.map(({ id }) => id).sort();
}

test('under faults, each slot holds exactly the one booking that was acknowledged', async ({
  server,
  databaseClient,
  nutritionist,
  patient,
}) => {
  const responses = await sendUnderFaults(
    { server, databaseClient },
    await buildCompetingBookings(nutritionist, patient),
  );

  const acknowledged = responses.filter(({ status }) => status === 201).map(({ body }) => body);
  const { rows: stored } = await databaseClient.query('select id from appointments');
  expect(listSortedIds(stored)).toEqual(listSortedIds(acknowledged));
  expect(acknowledged).toHaveLength(SLOT_COUNT);
  expect(new Set(acknowledged.map(({ startsAt }) => startsAt)).size).toBe(SLOT_COUNT);
});

test('under faults, the email of every acknowledged booking is delivered', async ({
  server,
  databaseClient,
  nutritionist,
  patient,
}) => {
  const responses = await sendUnderFaults(
    { server, databaseClient },
    await buildCompetingBookings(nutritionist, patient),
  );

  const listUndeliveredIds = () => {
    const calendarText = server.inbox.messages
      .flatMap(({ attachments }) => attachments.map(({ content }) => Buffer.from(content)))
      .join();
    return responses
      .filter(({ status, body }) => status === 201 && !calendarText.includes(body.id))
      .map(({ body }) => body.id);
  };
  await expect.poll(listUndeliveredIds, { timeout: 150_000 }).toEqual([]);
});

test('under faults, every synced entry follows its patient through exactly one transfer', async ({
  server,
  databaseClient,
  nutritionist,
}) => {
  const newNutritionist = await createGrantedNutritionist(server);
  const patients = await Promise.all(Array.from({ length: 5 }, () => createLinkedPatient(nutritionist)));
  const requests = [];
  for (const patient of patients) {
    const { inviteCode } = await invitePatient(newNutritionist);
    const transfer = {
      account: patient,
      route: inviteRoutes.redeem,
      input: { body: { code: inviteCode, confirmTransfer: true } },
    };
    // The transfer is in flight when the next fault is injected.
    requests.push(...Array.from({ length: ENTRIES_PER_PATIENT }, () => buildSync(patient)).toSpliced(-3, 0, transfer));
  }

  await sendUnderFaults({ server, databaseClient }, requests);

  const { rows } = await databaseClient.query(`
    select nutritionist_id as "nutritionistId",
      (select count(*)::int from diary_entries where patient_id = patients.id) as "entryCount",
      (select count(*)::int from transfer_logs where patient_id = patients.id) as "transferCount"
    from patients`);
  expect(rows).toEqual(
    patients.map(() => ({
      nutritionistId: newNutritionist.user.id,
      entryCount: ENTRIES_PER_PATIENT,
      transferCount: 1,
    })),
  );
});

test('the sign-in throttle holds across two servers', async ({ server, nutritionist }) => {
  const clients = [server, await server.startProcess()].map(({ url }) => createApiClient(url));
  const body = { email: nutritionist.user.email, password: 'wrong password' };

  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => clients[index % 2].send(authRoutes.signIn, { body })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), ...Array(10).fill(429)]);
});
