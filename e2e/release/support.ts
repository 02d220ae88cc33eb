import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import pg from 'pg';
import { startInbox } from '../../dev/inbox/inbox';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/database';
import { startProductionServer } from '../../dev/server/productionProcess';
import { test as browserTest, createNutritionist } from '../support';

export const runCommand = promisify(execFile);

export function grantSubscription({ databaseUrl }, email) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return runCommand(process.execPath, ['server/dist/admin.js', 'grant-subscription', email, 'annual'], { env });
}

export async function createGrantedNutritionist(server) {
  const nutritionist = await createNutritionist(server.url, { subscription: 'none' });
  await grantSubscription(server, nutritionist.user.email);
  return nutritionist;
}

export const test = browserTest.extend({
  /** The production build. `startProcess(environment)` starts a further process, on the same database by default. */
  server: async ({}, provide) => {
    const databaseUrl = await createTemporaryDatabase();
    const inbox = await startInbox();
    const serverProcesses = [];
    async function startProcess(environment) {
      const serverProcess = await startProductionServer({
        DATABASE_URL: databaseUrl,
        SMTP_URL: inbox.smtpUrl,
        ...environment,
      });
      serverProcesses.push(serverProcess);
      return serverProcess;
    }

    await provide({ ...(await startProcess()), databaseUrl, inbox, startProcess });

    await Promise.all(serverProcesses.map(({ stop }) => stop('SIGKILL')));
    await inbox.stop();
    await dropDatabase(databaseUrl);
  },

  nutritionist: async ({ server }, provide) => provide(await createGrantedNutritionist(server)),

  databaseClient: async ({ server }, provide) => {
    const client = new pg.Client(server.databaseUrl);
    await client.connect();
    await provide(client);
    await client.end();
  },
});
