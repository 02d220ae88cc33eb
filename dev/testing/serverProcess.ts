import { once } from 'node:events';
import { runEntryPoint } from '@mesura/server/runEntryPoint';
import { createTemporaryDatabase, dropDatabase } from '../server/database';
import { startDevServer } from '../server/startDevServer';

// Sends its URL to the parent process, and runs until the parent disconnects.
await runEntryPoint(async () => {
  const databaseUrl = await createTemporaryDatabase();
  const server = await startDevServer({ environment: { DATABASE_URL: databaseUrl, PORT: '0', LOG_LEVEL: 'error' } });
  process.send(server.url);
  await once(process, 'disconnect');
  await server.stop();
  await dropDatabase(databaseUrl);
});
