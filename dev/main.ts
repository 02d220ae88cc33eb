import { parseArgs } from 'node:util';
import { runEntryPoint } from '@mesura/server/runEntryPoint';
import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';
import { createServer as createViteServer } from 'vite';
import { DEV_PASSWORD } from './api/accounts';
import { DEMO_LOGINS } from './demo/people';
import { prepareDemo } from './demo/prepareDemo';
import { startInboxViewer } from './inbox/inboxViewer';
import { dropDatabase, getDevDatabaseUrl } from './server/database';
import { startDevServer } from './server/startDevServer';
import { DEV_WEB_CONFIG } from './webConfig';

const HOST = '127.0.0.1';

function findFreePort(preferredPort: number): Promise<number> {
  return getPort({ host: HOST, port: preferredPort });
}

await runEntryPoint(async () => {
  if (parseArgs({ options: { reset: { type: 'boolean' } } }).values.reset) {
    await dropDatabase(getDevDatabaseUrl());
  }
  const webPort = await findFreePort(5173);
  const webUrl = `http://${HOST}:${webPort}`;
  const server = await startDevServer({
    environment: { PORT: String(await findFreePort(3000)), PUBLIC_URL: webUrl, ...process.env },
  });
  const inboxUrl = await startInboxViewer(server.inbox, await findFreePort(8025));

  console.log('Preparing the demo practice…');
  const { transferCode } = await prepareDemo(server);

  const vite = await createViteServer({
    ...DEV_WEB_CONFIG,
    server: { host: HOST, port: webPort, strictPort: true, proxy: { '/api/v1': server.url } },
  });
  await vite.listen();
  closeWithGrace({ logger: false }, async () => {
    await Promise.all([vite.close(), server.stop()]);
  });

  console.log(`
Mesura is running. Press Ctrl-C to stop it.

  Web app  ${webUrl}
  API      ${server.url}/api/v1
  Inbox    ${inboxUrl}

Demo logins, all with the password ${DEV_PASSWORD}

${DEMO_LOGINS.map(({ email, description }) => `  ${email.padEnd(22)}${description}`).join('\n')}

To try a transfer, sign in as a patient, open Settings > Link nutritionist and enter ${transferCode}.
`);
});
