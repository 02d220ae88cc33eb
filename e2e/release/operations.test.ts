import { measurementRoutes } from '@mesura/domain/measurements';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/database';
import { expect, signInUser } from '../support';
import { runCommand, test } from './support';

const MEASUREMENT = { date: '2024-03-01', weightKg: 70, heightCm: 175 };

test('a page has a Content-Security-Policy without unsafe or foreign sources', async ({ server }) => {
  const policy = (await fetch(`${server.url}/patients`)).headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/unsafe|\*|https?:/);
});

test('health data is excluded from HTTP caches', async ({ patient }) => {
  const { headers } = await patient.send(measurementRoutes.list, { params: { id: patient.patientId } });
  expect(headers.get('cache-control')).toBe('no-store');
});

test('SIGTERM completes the request in progress and exits with status 0', async ({
  server,
  databaseClient,
  nutritionist,
  patient,
}) => {
  await databaseClient.query('begin; lock table measurements');
  const response = nutritionist.send(measurementRoutes.create, {
    params: { id: patient.patientId },
    body: MEASUREMENT,
  });
  const countBlockedQueries = async () =>
    (await databaseClient.query("select from pg_locks where relation = 'measurements'::regclass and not granted"))
      .rowCount;
  await expect.poll(countBlockedQueries).toBe(1);

  const exitCode = server.stop('SIGTERM');
  await expect
    .poll(() =>
      fetch(server.url).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  await databaseClient.query('commit');

  expect((await response).status).toBe(201);
  expect(await exitCode).toBe(0);
});

test('a pg_dump backup restores to a working server', async ({ server, nutritionist, patient }, testInfo) => {
  const params = { id: patient.patientId };
  const measurement = await nutritionist.call(measurementRoutes.create, { params, body: MEASUREMENT });
  const dumpPath = testInfo.outputPath('mesura.dump');
  const restoredUrl = await createTemporaryDatabase();

  try {
    await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, server.databaseUrl]);
    await runCommand('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${restoredUrl}`, dumpPath]);

    const restoredServer = await server.startProcess({ DATABASE_URL: restoredUrl });
    const restoredPatient = await signInUser(restoredServer.url, patient.user.email);
    expect((await restoredPatient.call(measurementRoutes.list, { params })).items).toEqual([measurement]);
  } finally {
    await dropDatabase(restoredUrl);
  }
});
