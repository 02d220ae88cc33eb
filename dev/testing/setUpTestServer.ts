import { afterAll, afterEach, beforeAll } from 'vitest';
import { createApiClient } from '../api/apiClient';
import { createTemporaryDatabase, dropDatabase } from '../server/database';
import { startDevServer } from '../server/startDevServer';

/**
 * Runs a server with its own database and SMTP inbox for the current test file.
 * The returned object has `url`, `databaseUrl`, `db`, `services`, `clock`, `inbox` and `anonymous` once tests start.
 */
export function setUpTestServer({ environment, ...options } = {}) {
  const server = {};

  beforeAll(async () => {
    const databaseUrl = await createTemporaryDatabase();
    const devServer = await startDevServer({
      environment: {
        DATABASE_URL: databaseUrl,
        DATABASE_POOL_SIZE: '8',
        PORT: '0',
        LOG_LEVEL: 'error',
        ...environment,
      },
      ...options,
    });
    Object.assign(server, devServer, {
      databaseUrl,
      db: devServer.services.db,
      anonymous: createApiClient(devServer.url),
    });
  });

  afterEach(async () => {
    server.clock.reset();
    await server.db.deleteFrom('throttles').execute();
  });

  afterAll(async () => {
    if (server.url) {
      await server.stop();
      await dropDatabase(server.databaseUrl);
    }
  });

  return server;
}
