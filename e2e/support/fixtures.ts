import { resolveLanguage } from '@mesura/domain/language';
import { test as base, expect } from '@playwright/test';
import getPort from 'get-port';
import { createLinkedPatient, createNutritionist } from '../../dev/api/accounts';
import { createTemporaryDatabase, dropDatabase } from '../../dev/server/database';
import { startDevServer } from '../../dev/server/startDevServer';
import { WEB_BUILD_DIRECTORY } from './buildWebApp';

/** Chromium logs every refused or unreachable request; the app shows those to the user. */
const EXPECTED_CONSOLE_ERROR =
  /^Failed to load resource: (net::|the server responded with a status of (40[139]|413|42[29]|503))/;

function collectFailures(context, serverUrl, failures) {
  context.on('weberror', (webError) => failures.push(`Uncaught error: ${webError.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(message.text())) {
      failures.push(`Console error: ${message.text()}`);
    }
  });
  context.on('request', (request) => {
    if (/^https?:/.test(request.url()) && new URL(request.url()).origin !== serverUrl) {
      failures.push(`Request to another origin: ${request.url()}`);
    }
  });
}

export const test = base.extend({
  /** The language of the project's locale. The `nutritionist` and `patient` accounts use it. */
  language: ({ locale }, provide) => provide(resolveLanguage(locale)),

  /** A server with its own database. `stop()` closes its port, and `restart()` opens it again. */
  server: async ({}, provide) => {
    const databaseUrl = await createTemporaryDatabase();
    const port = await getPort({ host: '127.0.0.1' });
    const options = {
      environment: {
        DATABASE_URL: databaseUrl,
        DATABASE_POOL_SIZE: '8',
        PORT: String(port),
        PUBLIC_URL: `http://127.0.0.1:${port}`,
        LOG_LEVEL: 'error',
      },
      webDirectory: WEB_BUILD_DIRECTORY,
    };
    let runningServer;
    const controls = {
      async stop() {
        await runningServer?.stop();
        runningServer = undefined;
      },
      async restart() {
        runningServer = await startDevServer(options);
        Object.assign(server, runningServer, controls, { db: runningServer.services.db });
      },
    };
    const server = {};
    await controls.restart();
    await provide(server);
    await controls.stop();
    await dropDatabase(databaseUrl);
  },

  nutritionist: async ({ server, language }, provide) => provide(await createNutritionist(server.url, { language })),

  patient: async ({ nutritionist, language }, provide) =>
    provide(await createLinkedPatient(nutritionist, { birthDate: '1990-05-14', sex: 'female', language })),

  /**
   * `openPage(account, path, contextOptions)` opens a new browser context, signed in as `account` unless it is null.
   * The test fails on any console error, uncaught error or request to another origin.
   */
  openPage: async ({ browser, server }, provide) => {
    const contexts = [];
    const failures = [];
    await provide(async (account, path = '/', contextOptions = {}) => {
      const credentials = account && { userId: account.user.id, role: account.user.role, token: account.token };
      const localStorage = account ? [{ name: 'mesura.credentials', value: JSON.stringify(credentials) }] : [];
      const context = await browser.newContext({
        baseURL: server.url,
        serviceWorkers: 'block',
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      collectFailures(context, server.url, failures);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(failures).toEqual([]);
  },
});
