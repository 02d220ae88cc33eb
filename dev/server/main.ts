import { runEntryPoint } from '@mesura/server/runEntryPoint';
import closeWithGrace from 'close-with-grace';
import { startInboxViewer } from '../inbox/inboxViewer';
import { startDevServer } from './startDevServer';

await runEntryPoint(async () => {
  const server = await startDevServer({ environment: process.env });
  const inboxUrl = await startInboxViewer(server.inbox, 0);
  closeWithGrace(() => server.stop());
  console.log(`API    ${server.url}/api/v1\nInbox  ${inboxUrl}`);
});
