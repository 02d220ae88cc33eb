import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createNutritionist, invitePatient, setUpTestServer, waitForMail } from '../../../dev/testing';

const server = setUpTestServer();

async function countFailedJobs() {
  const { rows } = await sql`select 1 from graphile_worker.jobs where last_error is not null`.execute(server.db);
  return rows.length;
}

test('a message queued during an SMTP outage arrives when SMTP returns', async () => {
  const nutritionist = await createNutritionist(server.url);
  await server.inbox.stop();
  const { email, inviteCode } = await invitePatient(nutritionist);
  await expect.poll(countFailedJobs).toBe(1);

  await server.inbox.restart();

  const [message] = await waitForMail(server.inbox, email);
  expect(message.text).toContain(inviteCode);
});

test('markup in a name is escaped', async () => {
  const { email } = await invitePatient(await createNutritionist(server.url, { name: '<img src=x> Vega' }));
  const [message] = await waitForMail(server.inbox, email);
  expect(message.html).toContain('&lt;img src=x&gt; Vega');
});

test('a line break in a name adds no header', async () => {
  const { email } = await invitePatient(await createNutritionist(server.url, { name: 'Vega\r\nX-Injected: yes' }));
  const [message] = await waitForMail(server.inbox, email);
  expect(message.headers.map(({ key }) => key)).not.toContain('x-injected');
});
